import { DAY, LIFETIMES, MINUTE } from '@left-leaning-dating/rules';
import { t } from '../../language';
import { usePreference, useVerifyEmailChangeMutation } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { CheckRow } from '../common/checkRow';
import { CodeField } from '../common/codeField';
import { ErrorText } from '../common/field';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { showToast, toastOutcome } from '../common/toast';
import { useForm } from '../common/useForm';

const DAYS = LIFETIMES.emailChange / DAY;

/** The second step of changing email: a code from each address, or from the new one and a wait. */
export function EmailCodes({ email, current, onResend, onBack, onDone }) {
  const [verify] = useVerifyEmailChangeMutation();
  const [, markKnown] = usePreference('emailChangeKnown');

  const form = useForm({
    initial: { code: '', currentCode: '', lost: false },
    async onSubmit({ code, currentCode, lost }) {
      const answer = await verify({ email, code, ...(!lost && { currentCode }) });
      if (answer.error) return answer;
      if (answer.data.dueAt) markKnown(answer.data.dueAt);
      else showToast(t('emailChange.changed', { email }));
      onDone(answer.data);
      return {};
    },
  });
  const { lost } = form.values;

  async function resend() {
    if (!(await toastOutcome(onResend(), t('emailChange.resent')))) return;
    form.set('code', '');
    form.set('currentCode', '');
  }

  return (
    <Screen title={t('emailChange.title')} onBack={onBack}>
      <AppText tone="soft">
        {t('emailChange.codesAbout', { minutes: LIFETIMES.code / MINUTE })}
      </AppText>
      <CodeField label={t('emailChange.newCode')} hint={email} autoFocus {...form.field('code')} />
      {!lost && (
        <CodeField
          label={t('emailChange.currentCode')}
          hint={current}
          onSubmitEditing={form.submit}
          {...form.field('currentCode')}
        />
      )}
      <CheckRow label={t('emailChange.lost')} {...form.choice('lost')} />
      {lost && <Notice icon="time-outline">{t('emailChange.lostText', { days: DAYS })}</Notice>}
      <ErrorText>{form.problem}</ErrorText>
      <Button
        label={lost ? t('emailChange.confirmLater', { days: DAYS }) : t('emailChange.confirm')}
        busy={form.busy}
        onPress={form.submit}
      />
      <Button kind="ghost" label={t('emailChange.resend')} onPress={resend} />
    </Screen>
  );
}
