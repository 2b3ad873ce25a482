import { LIFETIMES, LIMITS, MINUTE } from '@left-leaning-dating/rules';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t, tParts } from '../../language';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { CodeField } from '../common/codeField';
import { ErrorText } from '../common/field';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { toastOutcome } from '../common/toast';
import { useForm } from '../common/useForm';
import { useCountdown } from './hooks/useCountdown';
import { Intro } from './intro';

const RESEND_AFTER_SECONDS = 30;

/** Whether no typing can save this code any more. */
const isSpent = (error) => error.code === 'expired_code' || error.triesLeft === 0;

const isAboutCode = (error) => ['wrong_code', 'expired_code'].includes(error.code);

/** `sent` is false where the request seemed to fail, and its mail may have come all the same. */
export function CodeStep({ email, askedAt, sent, demo, onResent, onChangeEmail }) {
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, resending] = useRequestCodeMutation();
  const secondsLeft = useCountdown(RESEND_AFTER_SECONDS, askedAt);
  const [spent, setSpent] = useState(false);
  // The server answers every wrong guess alike, so the tries are counted here too.
  const wrongTries = useRef(0);
  const wait = spent || !sent ? 0 : secondsLeft;

  const form = useForm({
    initial: { code: '' },
    async onSubmit({ code }) {
      const { error } = await verifyCode({ email, code });
      if (!error) return {};
      if (!isAboutCode(error)) return { error };
      const usedUp = error.code === 'wrong_code' && ++wrongTries.current >= LIMITS.codeTries;
      if (usedUp || isSpent(error)) setSpent(true);
      return { error: { fields: { code: usedUp ? t('signIn.tooManyTries') : error.message } } };
    },
  });

  async function resend() {
    if (!(await toastOutcome(requestCode({ email }), t('signIn.code.resent')))) return;
    onResent();
    setSpent(false);
    wrongTries.current = 0;
    form.set('code', '');
  }

  const values = { digits: LIMITS.codeDigits, minutes: LIFETIMES.code / MINUTE };
  const address = { email: () => <AppText bold>{email}</AppText> };

  return (
    <Screen onBack={onChangeEmail}>
      <Intro title={t('signIn.code.title')}>
        {tParts(sent ? 'signIn.code.sent' : 'signIn.code.maybeSent', address, values)}
      </Intro>
      {demo && <Notice icon="flask-outline">{t('signIn.demo.code', { code: demo.code })}</Notice>}
      <CodeField
        label={t('signIn.code.field')}
        autoFocus
        onWhole={form.submit}
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button label={t('common.continue')} busy={form.busy} onPress={form.submit} />
      <View>
        {wait > 0 ? (
          <AppText tone="muted" center style={styles.wait}>
            {t('signIn.code.wait', { seconds: wait })}
          </AppText>
        ) : (
          <Button
            kind="ghost"
            label={t('signIn.code.resend')}
            busy={resending.isLoading}
            onPress={resend}
          />
        )}
        <Button kind="ghost" label={t('signIn.code.otherEmail')} onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ wait: { paddingVertical: space.md } });
