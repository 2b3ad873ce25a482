import { LIFETIMES, LIMITS, MINUTE, TOO_MANY_TRIES, readCode } from '@left-leaning-dating/rules';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store';
import { DISPLAY_FONT, space } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText, Field } from '../common/field';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { toastOutcome } from '../common/toast';
import { useForm } from '../common/useForm';
import { useCountdown } from './hooks/useCountdown';
import { Intro } from './intro';

const RESEND_AFTER_SECONDS = 30;

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${LIMITS.codeDigits}})(?!\\d)`);

/** Whether no typing can save this code any more. */
const isSpent = (error) => error.code === 'expired_code' || error.triesLeft === 0;

const isAboutCode = (error) => ['wrong_code', 'expired_code'].includes(error.code);

export function CodeStep({ email, demo, onChangeEmail }) {
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, resending] = useRequestCodeMutation();
  const [secondsLeft, restartCountdown] = useCountdown(RESEND_AFTER_SECONDS);
  const [spent, setSpent] = useState(false);
  // The server answers every wrong guess alike, so the tries are counted here too.
  const wrongTries = useRef(0);
  const wait = spent ? 0 : secondsLeft;

  const form = useForm({
    initial: { code: '' },
    async onSubmit({ code }) {
      const { error } = await verifyCode({ email, code });
      if (!error) return {};
      if (!isAboutCode(error)) return { error };
      const usedUp = error.code === 'wrong_code' && ++wrongTries.current >= LIMITS.codeTries;
      if (usedUp || isSpent(error)) setSpent(true);
      return { error: { fields: { code: usedUp ? TOO_MANY_TRIES : error.message } } };
    },
  });

  // A paste may bring spaces, a dash or the sentence around the code.
  function enter(typed) {
    const whole = WHOLE_CODE.exec(readCode(typed))?.[1];
    const isNew = whole !== form.values.code;
    form.set('code', whole ?? typed);
    if (whole && isNew) form.submit();
  }

  async function resend() {
    if (!(await toastOutcome(requestCode({ email }), 'A new code is on its way.'))) return;
    restartCountdown();
    setSpent(false);
    wrongTries.current = 0;
    form.set('code', '');
  }

  return (
    <Screen onBack={onChangeEmail}>
      <Intro title="Check your email">
        We sent a {LIMITS.codeDigits}-digit code to <AppText bold>{email}</AppText>. It works for{' '}
        {LIFETIMES.code / MINUTE} minutes.
      </Intro>
      {demo && (
        <Notice icon="flask-outline">{`The demo sends no mail. Its code is ${demo.code}.`}</Notice>
      )}
      <Field
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.5}
        onSubmitEditing={form.submit}
        inputStyle={styles.code}
        {...form.field('code')}
        onChangeText={enter}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button label="Continue" busy={form.busy} onPress={form.submit} />
      <View>
        {wait > 0 ? (
          <AppText tone="muted" center style={styles.wait}>
            You can ask for a new code in {wait} s
          </AppText>
        ) : (
          <Button
            kind="ghost"
            label="Send a new code"
            busy={resending.isLoading}
            onPress={resend}
          />
        )}
        <Button kind="ghost" label="Use a different email" onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wait: { paddingVertical: space.md },
  code: { fontFamily: DISPLAY_FONT, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});
