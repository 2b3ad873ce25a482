import { LIMITS, MINUTE } from '@left-leaning-dating/rules';
import { appealForm } from '@left-leaning-dating/rules/schemas';
import { t } from '../../language';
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
        label={t('suspended.why')}
        hint={t('suspended.once')}
        max={LIMITS.note}
        {...form.field('text')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button label={t('suspended.send')} busy={form.busy} onPress={send} />
    </>
  );
}

export default function SuspendedScreen({ account: { email, suspension, notices } }) {
  // A suspended member has no socket to hear of a reversal.
  useAccount({ pollingInterval: MINUTE });
  const appealState = suspension?.appeal && t(`suspended.appealState.${suspension.appeal}`);
  useAnnounce(appealState ?? t('suspended.title'));
  return (
    <Screen title={t('suspended.title')} back={false}>
      <AppText tone="soft">{t('suspended.text')}</AppText>
      {notices.some(({ kind }) => kind === 'granted') && <Notice>{t('suspended.another')}</Notice>}
      {suspension?.note ? (
        <Notice tone="danger" title={t('suspended.reason')}>
          {suspension.note}
        </Notice>
      ) : null}
      <Panel title={t('suspended.appeal')}>
        {appealState ? <AppText tone="soft">{appealState}</AppText> : <AppealForm />}
      </Panel>
      <AccountPanel email={email} />
    </Screen>
  );
}
