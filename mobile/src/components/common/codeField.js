import { LIMITS, readCode } from '@left-leaning-dating/rules';
import { StyleSheet } from 'react-native';
import { DISPLAY_FONT } from '../../theme';
import { Field } from './field';

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${LIMITS.codeDigits}})(?!\\d)`);

/** For a code from a mail. `onWhole` is called when a new one is complete. */
export function CodeField({ onChangeText, onWhole, ...field }) {
  // A paste may bring spaces, a dash or the sentence around the code.
  function enter(typed) {
    const whole = WHOLE_CODE.exec(readCode(typed))?.[1];
    onChangeText(whole ?? typed);
    if (whole && whole !== field.value) onWhole?.();
  }

  return (
    <Field
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={1.5}
      inputStyle={styles.code}
      {...field}
      onChangeText={enter}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: DISPLAY_FONT, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});
