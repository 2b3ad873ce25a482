// Two things that the app asks once each, at a quiet moment on the tabs.
import { useState } from 'react';
import { t } from '../../language';
import {
  useAccount,
  useChangeProfileMutation,
  useJustLiked,
  useMailPreview,
  usePhonePermission,
  usePreference,
  useUnseenMatch,
} from '../../store';
import { MailPreview } from '../common/mailChoice';
import { Confirm } from '../common/sheet';
import { useIsOffering } from '../common/toast';
import { useIsStacked } from '../common/rootNavigation';

/** For members who joined when mail meant sign-in codes only. Closing the sheet is a no. */
function MailQuestion({ onPutOff }) {
  const preview = useMailPreview();
  const [changeProfile, { isLoading, originalArgs, error }] = useChangeProfileMutation();
  // A no that cannot be saved changes nothing, so it need not keep the member here.
  const decline = async () => {
    onPutOff();
    await changeProfile({ mail: false });
  };
  return (
    <Confirm
      visible={Boolean(preview.data)}
      title={t('notifications.mailQuestion.title')}
      text={t('notifications.mailQuestion.text')}
      confirmLabel={t('notifications.mailQuestion.yes')}
      cancelLabel={t('notifications.mailQuestion.no')}
      busy={isLoading && originalArgs.mail}
      error={error?.message}
      onConfirm={() => changeProfile({ mail: true })}
      onClose={decline}
    >
      <MailPreview preview={preview} />
    </Confirm>
  );
}

function PermissionQuestion({ onAnswered, ask }) {
  return (
    <Confirm
      visible
      title={t('notifications.permissionQuestion.title')}
      text={t('notifications.permissionQuestion.text')}
      confirmLabel={t('common.continue')}
      cancelLabel={t('notifications.permissionQuestion.no')}
      onConfirm={() => ask().then(onAnswered)}
      onClose={onAnswered}
    />
  );
}

export default function NotificationQuestions({ paused = false }) {
  const profile = useAccount().data?.profile;
  const [permission, ask] = usePhonePermission();
  const [permissionAsked, setPermissionAsked] = usePreference('permissionAsked', false);
  const [mailPutOff, setMailPutOff] = useState(false);
  const justLiked = useJustLiked();
  // A first like is the likeliest to be a slip, and a sheet would cover its Undo.
  const offering = useIsOffering();
  const stacked = useIsStacked();
  const celebrating = useUnseenMatch();

  if (paused || stacked || celebrating || !profile?.notifications) return null;
  // A copy of the account that an earlier version saved does not say.
  if (profile.mailAsked === false && !mailPutOff)
    return <MailQuestion onPutOff={() => setMailPutOff(true)} />;
  if (justLiked && !offering && permission === 'unasked' && !permissionAsked)
    return <PermissionQuestion ask={ask} onAnswered={() => setPermissionAsked(true)} />;
  return null;
}
