import { textLength } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { radius, space, themedStyles, type, useTheme } from '../../theme';
import { useAnnounce } from './announce';
import { AppText } from './appText';
import { Icon } from './icon';
import { useLargeText } from './largeText';
import { scaledText, useTextScale } from './textScale';

const MULTILINE_HEIGHT = 120;

export function ErrorText({ children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  // A browser announces the alert role by itself; a phone does not.
  useAnnounce(Platform.OS === 'web' ? null : children);
  if (!children) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <AppText role="alert" variant="label" tone="danger" style={styles.grow}>
        {children}
      </AppText>
    </View>
  );
}

/** The label, hint and error around any control. */
export function Labelled({ label, hint, error, aside, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.labelled, style]}>
      <View style={styles.top}>
        <AppText variant="label" bold style={styles.grow}>
          {label}
        </AppText>
        {aside}
      </View>
      {children}
      {hint && !error ? (
        <AppText variant="label" tone="muted">
          {hint}
        </AppText>
      ) : null}
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

/** `max` counts and warns but does not cut, so pasted text is never lost. */
export function Field({ label, hint, placeholder, error, max, style, inputStyle, ...input }) {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const scale = useTextScale();
  const large = useLargeText();
  // One line of large text would cut the example short, so it goes where it can wrap.
  const exampleBelow = large && !hint && !input.multiline;
  const length = textLength(input.value ?? '');
  const counter = max && (
    <AppText variant="caption" tone={length > max ? 'danger' : 'muted'} style={styles.counter}>
      {length} / {max}
    </AppText>
  );
  return (
    <Labelled
      label={label}
      hint={exampleBelow ? placeholder : hint}
      error={error}
      aside={!large && counter}
      style={style}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholder={exampleBelow ? undefined : placeholder}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          input.onBlur?.();
        }}
        style={[
          inputBox(colors),
          styles.input,
          input.multiline && [
            styles.multiline,
            { minHeight: MULTILINE_HEIGHT * Math.min(scale, 1.5) },
          ],
          focused && styles.focused,
          error && styles.invalid,
          inputStyle,
          scaledText({ fontSize: inputStyle?.fontSize ?? type.body.fontSize }, input),
        ]}
      />
      {large && counter}
    </Labelled>
  );
}

/** The outline that text fields and pickers share. */
export const inputBox = (colors) => ({
  minHeight: 50,
  paddingHorizontal: space.md,
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.control,
  backgroundColor: colors.card,
});

const useStyles = themedStyles((colors) => ({
  labelled: { gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  grow: { flex: 1 },
  error: { flexDirection: 'row', gap: space.xs },
  input: {
    paddingVertical: space.md,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineColor: colors.brand,
  },
  multiline: { textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
  focused: { borderColor: colors.brand, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
