import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { watched } from '../../deviceSettings';
import { localNotifications } from '../../gateways/localNotifications';
import { currentLanguage } from '../../language';
import { notificationsApi } from '../api/notifications';
import { useRead } from './reads';

const { notifications, mailPreview } = notificationsApi.endpoints;

export const useUnseen = () => useRead(notifications);

export const useMailPreview = (options) => useRead(mailPreview, currentLanguage(), options);

export const useInFront = () => useSelector((state) => state.connection.inFront);

const permission = watched(null);

/**
 * `[standing, ask]`. The standing is null until it is known, and `unavailable` in a browser. It is
 * read again on each return to the app, since the system's settings may have changed it.
 */
export function usePhonePermission() {
  const inFront = useInFront();
  useEffect(() => {
    if (inFront) localNotifications.permission().then(permission.set);
  }, [inFront]);
  return [permission.useValue(), () => localNotifications.askPermission().then(permission.set)];
}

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
