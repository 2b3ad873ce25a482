import { StyleSheet, Text } from 'react-native';
import { colors, type } from '../../theme';

const HEADING_LEVELS = { title: 1, heading: 2 };

// Display type starts large, so it grows less than body text and long words still fit.
const HEADING_SCALE = 1.5;

export function AppText({ variant = 'body', tone = 'text', bold, center, style, ...rest }) {
  const level = HEADING_LEVELS[variant];
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level, maxFontSizeMultiplier: HEADING_SCALE })}
      style={[
        type[variant],
        { color: colors[tone] },
        bold && !level && styles.bold,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
