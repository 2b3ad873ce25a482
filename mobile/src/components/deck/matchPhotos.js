import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { radius, shadow, space, themedStyles, useTheme } from '../../theme';
import { Avatar } from '../common/avatar';
import { Icon } from '../common/icon';

const PHOTO = 120;
const BADGE = 48;
const BOUNCE = { damping: 13, stiffness: 140, mass: 0.9 };
const SPARKS = Array.from({ length: 14 }, (_, index) => ({
  angle: (index / 14) * 2 * Math.PI + 0.2,
  reach: index % 2 ? 1 : 0.88,
  size: 5 + ((index * 5) % 3) * 2,
  tone: index % 3 ? 'brand' : 'pink',
}));

function useArrival(delay) {
  const arrival = useSharedValue(0);
  useEffect(() => arrival.set(withDelay(delay, withSpring(1, BOUNCE))), [arrival, delay]);
  return arrival;
}

function Photo({ uri, side }) {
  const styles = useStyles();
  const arrival = useArrival(0);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: side * 48 * (1 - arrival.get()) }],
  }));
  return (
    <Animated.View style={[styles.photo, sliding]}>
      <Avatar uri={uri} size={PHOTO} ring />
    </Animated.View>
  );
}

function Spark({ angle, reach, size, tone }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const style = {
    width: size,
    height: size,
    backgroundColor: colors[tone],
    transform: [
      { translateX: Math.cos(angle) * reach * 134 },
      { translateY: Math.sin(angle) * reach * 84 },
    ],
  };
  return <View style={[styles.spark, style]} />;
}

/** Two photos that meet, and a burst between them. With reduced motion they are simply there. */
export function MatchPhotos({ mine, theirs, icon }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const burst = useArrival(180);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: burst.get() }] }));
  return (
    <View aria-hidden style={styles.stage}>
      <Animated.View style={[styles.sparks, growing]}>
        {SPARKS.map((spark) => (
          <Spark key={spark.angle} {...spark} />
        ))}
      </Animated.View>
      <View style={styles.pair}>
        <Photo uri={mine} side={-1} />
        <Photo uri={theirs} side={1} />
      </View>
      <Animated.View style={[styles.badge, growing]}>
        <Icon name={icon} size={24} color={colors.onBrand} />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { alignItems: 'center', justifyContent: 'center', paddingVertical: space.huge },
  sparks: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  spark: { position: 'absolute', borderRadius: radius.round, opacity: 0.7 },
  pair: { flexDirection: 'row' },
  photo: {
    marginHorizontal: -space.sm - 2,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  badge: {
    position: 'absolute',
    bottom: space.xl,
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.round,
    backgroundColor: colors.pink,
    ...shadow.floating,
  },
}));
