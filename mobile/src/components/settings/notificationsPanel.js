import { localNotifications } from '../../gateways/localNotifications';
import { t } from '../../language';
import { useMailPreview, usePhonePermission } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { MailChoice } from '../common/mailChoice';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { SwitchRow } from '../common/switchRow';
import { useProfileSetting } from './hooks/useProfileSetting';

function PhonePermission() {
  const [permission, ask] = usePhonePermission();
  if (permission !== 'unasked' && permission !== 'denied') return null;
  return (
    <Notice icon="notifications-off-outline">
      <AppText variant="label" tone="soft">
        {t('notifications.phone.off')}
      </AppText>
      <Button
        compact
        kind="ghost"
        label={t(`notifications.phone.${permission}`)}
        onPress={() => (permission === 'denied' ? localNotifications.openSettings() : ask())}
      />
    </Notice>
  );
}

export function NotificationsPanel({ profile }) {
  const { error, ...all } = useProfileSetting(profile, 'notifications');
  const mail = useProfileSetting(profile, 'mail');
  const preview = useMailPreview();
  return (
    <Panel title={t('notifications.panel')}>
      <SwitchRow
        icon="notifications-outline"
        label={t('notifications.title')}
        hint={t('notifications.hint')}
        {...all}
      />
      <ErrorText>{error}</ErrorText>
      {all.value && <PhonePermission />}
      <MailChoice
        {...mail}
        value={Boolean(mail.value)}
        hint={all.value ? undefined : t('notifications.mail.stopped')}
        preview={preview}
      />
    </Panel>
  );
}
