import { LIFETIMES, readEmail } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { formatDateTime, t } from '../../language';
import {
  useAskEmailChangeMutation,
  useCancelEmailChangeMutation,
  usePreference,
} from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { EmailField } from '../common/emailField';
import { ErrorText } from '../common/field';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { toastOutcome } from '../common/toast';
import { useForm } from '../common/useForm';
import { EmailCodes } from './emailCodes';

function Waiting({ change: { email, dueAt } }) {
  const [cancel, cancelling] = useCancelEmailChangeMutation();
  return (
    <Notice icon="time-outline" title={t('emailChange.waitingTitle')}>
      <AppText variant="label" tone="soft">
        {t('emailChange.waitingText', { email, when: formatDateTime(dueAt, 'long') })}
      </AppText>
      <Button
        compact
        label={t('emailChange.cancel')}
        busy={cancelling.isLoading}
        onPress={() => toastOutcome(cancel(), t('emailChange.cancelled'))}
      />
    </Notice>
  );
}

export default function ChangeEmailScreen({ account, navigation }) {
  const [askEmailChange] = useAskEmailChangeMutation();
  // Kept on the device, since fetching two codes takes the member out of the app.
  const [asked, setAsked] = usePreference('emailAsked', null);
  const [openedAt] = useState(Date.now);

  async function ask(email) {
    const answer = await askEmailChange({ email });
    if (!answer.error) setAsked({ email: readEmail(email), at: Date.now() });
    return answer;
  }

  const form = useForm({
    initial: { email: asked?.email ?? '' },
    onSubmit: ({ email }) => ask(email),
  });

  function finish({ status }) {
    setAsked(null);
    form.set('email', '');
    if (status === 'changed' && navigation.isFocused()) navigation.goBack();
  }

  if (asked?.at + LIFETIMES.code > openedAt) {
    return (
      <EmailCodes
        email={asked.email}
        current={account.email}
        onResend={() => ask(asked.email)}
        onBack={() => setAsked(null)}
        onDone={finish}
      />
    );
  }

  return (
    <Screen title={t('emailChange.title')}>
      {account.emailChange && <Waiting change={account.emailChange} />}
      <AppText tone="soft">{t('emailChange.about', { email: account.email })}</AppText>
      <EmailField
        label={t('emailChange.field')}
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button
        kind={account.emailChange ? 'secondary' : 'primary'}
        label={t('emailChange.send')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Screen>
  );
}
