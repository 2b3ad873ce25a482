import { useState } from 'react';
import { useSelector } from 'react-redux';
import { currentLanguage } from '../../language';
import { notificationsApi } from '../api/notifications';
import { useRead } from './reads';

const { notifications, mailPreview, permission, askPermission } = notificationsApi.endpoints;

export const useUnseen = () => useRead(notifications);

export const useMailPreview = (options) => useRead(mailPreview, currentLanguage(), options);

export const useInFront = () => useSelector((state) => state.connection.inFront);

/** `[standing, ask]`. The standing is undefined until it is known, and `unavailable` in a browser. */
export const usePhonePermission = () => [useRead(permission).data, askPermission.useMutation()[0]];

const isLike = ({ type, action }) => type === 'swipe' && action === 'like';

/** Whether the member has liked someone since this launch, and the like has left the outbox. */
export function useJustLiked() {
  const liking = useSelector((state) => state.outbox.items.some(isLike));
  // A like left over from an earlier launch is not one.
  const [stage, setStage] = useState(liking ? 'leftOver' : 'none');
  if (stage === 'leftOver' && !liking) setStage('none');
  if (stage === 'none' && liking) setStage('liked');
  return stage === 'liked' && !liking;
}
