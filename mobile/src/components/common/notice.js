import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { AppText } from './appText';
import { Icon } from './icon';
import { useLargeText } from './largeText';

const GROUNDS = { brand: 'tint', danger: 'dangerTint', success: 'successTint' };

export function Notice({ tone = 'brand', icon, title, style, children }) {
  const { colors } = useTheme();
  const large = useLargeText();
  const tones = { borderLeftColor: colors[tone], backgroundColor: colors[GROUNDS[tone]] };
  return (
    <View style={[styles.notice, tones, style]}>
      {icon && !large && <Icon name={icon} size={20} color={colors[tone]} />}
      <View style={styles.words}>
        {title && (
          <AppText variant="label" bold>
            {title}
          </AppText>
        )}
        {typeof children === 'string' ? (
          <AppText variant="label" tone="soft">
            {children}
          </AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderLeftWidth: 4,
    borderRadius: radius.control,
  },
  words: { flex: 1, gap: space.xs + 2 },
});
