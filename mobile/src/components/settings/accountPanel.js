import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { saveJson } from '../../gateways/files';
import { signOut, useExportAccountMutation } from '../../store';
import { AppText } from '../common/appText';
import { ListRow } from '../common/listRow';
import { Panel } from '../common/panel';
import { Confirm } from '../common/sheet';
import { toastOutcome } from '../common/toast';

const NOT_SAVED = { message: "Your data couldn't be saved on this device. Try again." };

/** What every member can do with their account, suspended or not. */
export function AccountPanel({ email }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [exportAccount, exporting] = useExportAccountMutation();
  const [leaving, setLeaving] = useState(false);

  async function download() {
    const answer = await exportAccount();
    if (answer.error) return answer;
    return saveJson('my-data.json', answer.data).then(
      () => ({}),
      () => ({ error: NOT_SAVED }),
    );
  }

  return (
    <Panel title="Account">
      <AppText variant="label" tone="muted">
        Signed in as {email}
      </AppText>
      <ListRow
        icon="download-outline"
        title="Export my data"
        text={
          exporting.isLoading ? 'Gathering it now' : 'Everything we hold about you, in one file.'
        }
        right={null}
        disabled={exporting.isLoading}
        onPress={() => toastOutcome(download())}
      />
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        right={null}
        onPress={() => setLeaving(true)}
      />
      <ListRow
        danger
        icon="trash-outline"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Confirm
        visible={leaving}
        title="Sign out?"
        text="This device forgets your account, and anything that has not been sent yet."
        confirmLabel="Yes, sign out"
        onConfirm={() => dispatch(signOut())}
        onClose={() => setLeaving(false)}
      />
    </Panel>
  );
}
