import { Text, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { t } from '../../../language';
import { DISPLAY_FONT, radius, shadow, space, themedStyles, useTheme } from '../../../theme';
import { Icon } from '../icon';
import { SIDES } from './swipeRules';

const ICONS = { like: 'heart', pass: 'close' };

/** Says what a drag will do. It sits on the side of the card that stays in view. */
export function Stamp({ action, share }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const side = SIDES[action];
  const appearing = useAnimatedStyle(() => {
    const outwards = share.get() * side;
    return {
      opacity: interpolate(outwards, [0.02, 0.14], [0, 1], 'clamp'),
      transform: [
        { rotate: `${side * -12}deg` },
        { scale: interpolate(outwards, [0, 0.4], [0.8, 1.1], 'clamp') },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      testID={`stamp-${action}`}
      style={[styles.spot, styles[action], appearing]}
    >
      <View style={styles.row}>
        <Icon name={ICONS[action]} size={30} color={colors.onBrand} />
        <Text allowFontScaling={false} style={styles.word}>
          {t(`swipes.stamps.${action}`)}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  spot: {
    position: 'absolute',
    top: 88,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.card,
    pointerEvents: 'none',
    willChange: 'transform, opacity',
    ...shadow.dialog,
  },
  like: { right: space.xxl, backgroundColor: colors.brand },
  pass: { left: space.xxl, backgroundColor: colors.text },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  word: {
    fontFamily: DISPLAY_FONT,
    fontSize: 32,
    lineHeight: 52,
    letterSpacing: 2,
    color: colors.onBrand,
  },
}));
