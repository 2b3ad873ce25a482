import { View } from 'react-native';
import { t } from '../../language';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';

export function DayCounter({ shown, limit }) {
  const styles = useStyles();
  // A lowered limit can be under what the day has already dealt.
  const used = Math.min(shown, limit);
  return (
    <View
      accessible
      role="img"
      aria-label={t('deck.countSpoken', { used, count: limit })}
      style={styles.counter}
    >
      <View style={styles.dots}>
        {Array.from({ length: limit }, (_, index) => (
          <View key={index} style={[styles.dot, index < used && styles.used]} />
        ))}
      </View>
      <AppText variant="label" tone="soft" bold maxFontSizeMultiplier={1.3}>
        {t('deck.count', { used, limit })}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  counter: { alignItems: 'center', gap: space.xs, minWidth: 56 },
  dots: { flexDirection: 'row', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.hairline },
  used: { backgroundColor: colors.brand },
}));
