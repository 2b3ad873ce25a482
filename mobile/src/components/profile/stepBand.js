import { View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Icon } from '../common/icon';

export function StepBand({ names, current }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const spoken = `Step ${current + 1} of ${names.length}: ${names[current]}`;
  useAnnounce(spoken);
  return (
    <View accessible role="img" aria-label={spoken} style={styles.band}>
      {names.map((name, at) => (
        <View key={name} style={styles.step}>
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
          <AppText
            variant="caption"
            center
            bold={at === current}
            tone={at === current ? 'brandDark' : 'soft'}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    flexDirection: 'row',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  step: { flex: 1, alignItems: 'center', gap: space.xs },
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
