import { LIMITS, MINUTE } from '@left-leaning-dating/rules';
import { appealForm } from '@left-leaning-dating/rules/schemas';
import { useAccount, useAppealMutation, usePreference } from '../../store';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText, Field } from '../common/field';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { useForm } from '../common/useForm';
import { AccountPanel } from './accountPanel';

const TITLE = 'Account suspended';

const APPEAL_STATES = {
  open: 'Your appeal is with our moderators. Their answer will appear here.',
  dismissed: 'A moderator read your appeal, and the suspension stays.',
};

function AppealForm() {
  const [appeal] = useAppealMutation();
  const [draft, setDraft] = usePreference('appealDraft', { text: '' });
  const form = useForm({
    initial: draft,
    schema: appealForm,
    onChange: setDraft,
    onSubmit: appeal,
  });
  const send = async () => (await form.submit()) && setDraft(undefined);
  return (
    <>
      <Field
        multiline
        label="Why should we look again?"
        hint="You can appeal once."
        max={LIMITS.note}
        {...form.field('text')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button label="Send appeal" busy={form.busy} onPress={send} />
    </>
  );
}

export default function SuspendedScreen({ account: { email, suspension } }) {
  // A suspended member has no socket to hear of a reversal.
  useAccount({ pollingInterval: MINUTE });
  const appealState = APPEAL_STATES[suspension?.appeal];
  useAnnounce(appealState ?? TITLE);
  return (
    <Screen title={TITLE} back={false}>
      <AppText tone="soft">
        A moderator suspended your account. Your profile is hidden and your conversations are
        closed.
      </AppText>
      {suspension?.note ? (
        <Notice tone="danger" title="The reason">
          {suspension.note}
        </Notice>
      ) : null}
      <Panel title="Appeal">
        {appealState ? <AppText tone="soft">{appealState}</AppText> : <AppealForm />}
      </Panel>
      <AccountPanel email={email} />
    </Screen>
  );
}
