import { View } from 'react-native';
import { t } from '../../language';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Icon } from '../common/icon';

export function StepBand({ name, current, count }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const spoken = t('setup.step', { number: current + 1, total: count, name });
  useAnnounce(spoken);
  return (
    <View accessible role="img" aria-label={spoken} style={styles.band}>
      <View style={styles.steps}>
        {Array.from({ length: count }, (_, at) => (
          <View key={at} style={[styles.step, at > 0 && styles.joined]}>
            {at > 0 && <View style={[styles.line, at <= current && styles.reached]} />}
            <View style={[styles.circle, at <= current && styles.reached]}>
              {at < current ? (
                <Icon name="checkmark" size={18} color={colors.onBrand} />
              ) : (
                <AppText
                  variant="label"
                  bold
                  tone={at === current ? 'onBrand' : 'soft'}
                  allowFontScaling={false}
                >
                  {at + 1}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </View>
      <AppText center bold tone="brandDark" maxFontSizeMultiplier={1.5}>
        {name}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  steps: { flexDirection: 'row' },
  step: { flexDirection: 'row', alignItems: 'center' },
  joined: { flex: 1 },
  line: { flex: 1, height: 2, backgroundColor: colors.card },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  reached: { backgroundColor: colors.brand },
}));
