import { shownText } from '@left-leaning-dating/rules';
import { Platform, StyleSheet, Text } from 'react-native';
import { type, useTheme } from '../../theme';
import { scaledText } from './textScale';

// These start large, and stop where one word still fits a small phone, or a card on it.
const ROLES = {
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.6 },
  heading: { role: 'heading', 'aria-level': 2, maxFontSizeMultiplier: 1.7 },
};

export function AppText({ variant = 'body', tone = 'text', bold, center, style, ...rest }) {
  const { colors } = useTheme();
  const props = { ...ROLES[variant], ...rest };
  // What was stored before the server tidied text is drawn by the same rule.
  if (typeof props.children === 'string') props.children = shownText(props.children);
  return (
    <Text
      {...props}
      style={[
        type[variant],
        scaledText(type[variant], props),
        { color: colors[tone] },
        styles.fitting,
        styles.clipped,
        bold && !ROLES[variant] && styles.bold,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A phone breaks a word that is wider than its line; a browser needs telling.
  fitting: { maxWidth: '100%', minWidth: 0 },
  // A pile of combining marks is drawn far above and below its line, over other people's words.
  clipped: Platform.select({ web: { overflowY: 'clip' }, default: { overflow: 'hidden' } }),
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
