import { DAY, LIFETIMES } from '@left-leaning-dating/rules';
import { deletionFormFor } from '@left-leaning-dating/rules/schemas';
import { t } from '../../language';
import { useEraseAccountMutation } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText, Field } from '../common/field';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { showToast } from '../common/toast';
import { useForm } from '../common/useForm';

const whatStays = () => [
  t('settings.deletion.messagesStay', { name: t('names.deleted') }),
  t('settings.deletion.evidenceStays', { days: LIFETIMES.evidence / DAY }),
  t('settings.deletion.hashStays', { days: LIFETIMES.deletedEmailHash / DAY }),
];

export default function DeleteAccountScreen() {
  const [eraseAccount] = useEraseAccountMutation();
  const word = t('settings.deletion.word');
  const form = useForm({
    initial: { confirm: '' },
    schema: deletionFormFor(word),
    async onSubmit(confirmation) {
      const answer = await eraseAccount(confirmation);
      if (!answer.error) showToast(t('settings.deletion.done'));
      return answer;
    },
  });

  return (
    <Screen title={t('settings.deletion.title')}>
      <Notice tone="danger" icon="warning-outline" title={t('settings.deletion.warning')}>
        {t('settings.deletion.erased')}
      </Notice>
      <Panel title={t('settings.deletion.stays')}>
        {whatStays().map((line) => (
          <AppText key={line} variant="label" tone="soft">
            {line}
          </AppText>
        ))}
      </Panel>
      <Field
        label={t('settings.deletion.type', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('confirm')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button
        kind="danger"
        label={t('settings.deletion.button')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Screen>
  );
}
