import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { saveZip } from '../../gateways/files';
import { t } from '../../language';
import { signOut, useExportAccountMutation } from '../../store';
import { AppText } from '../common/appText';
import { ListRow } from '../common/listRow';
import { Panel } from '../common/panel';
import { Confirm } from '../common/sheet';
import { toastOutcome } from '../common/toast';

/** What every member can do with their account, suspended or not. */
export function AccountPanel({ email }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [exportAccount, exporting] = useExportAccountMutation();
  const [leaving, setLeaving] = useState(false);

  const download = () => exportAccount((response) => saveZip('my-data.zip', response));

  return (
    <Panel title={t('settings.account.title')}>
      <AppText variant="label" tone="muted">
        {t('settings.account.signedInAs', { email })}
      </AppText>
      <ListRow
        icon="download-outline"
        title={t('settings.account.export')}
        text={
          exporting.isLoading ? t('settings.account.exporting') : t('settings.account.exportHint')
        }
        right={null}
        disabled={exporting.isLoading}
        onPress={() => toastOutcome(download())}
      />
      <ListRow
        icon="log-out-outline"
        title={t('settings.account.signOut')}
        right={null}
        onPress={() => setLeaving(true)}
      />
      <ListRow
        danger
        icon="trash-outline"
        title={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Confirm
        visible={leaving}
        title={t('settings.account.signOutTitle')}
        text={t('settings.account.signOutText')}
        confirmLabel={t('settings.account.signOutYes')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setLeaving(false)}
      />
    </Panel>
  );
}
