import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../../../language';
import { COLUMN_WIDTH, space } from '../../../theme';
import { showToast } from '../toast';
import { Card } from './card';
import { Stamp } from './stamp';
import { SIDES } from './swipeRules';
import { useSwipe } from './useSwipe';

export const CARD_MARGIN = space.md;

const TILT_DEGREES = 14;

/**
 * A card that can be dragged away, or sent away with `ref.current.send(action)`.
 * `onDecide(action)` resolves to `{error}` if the decision could not be kept, and the card returns.
 */
export function SwipeCard({ ref, card, haptics, onDecide, onFlag }) {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * CARD_MARGIN;
  const tilt = useReducedMotion() ? 0 : TILT_DEGREES;

  // The gesture must outlive renders, or one in the middle of a drag would restart it.
  const finish = useRef(null);
  const onGone = useCallback((action) => finish.current(action), []);
  const { gesture, share, lift, send, comeBack } = useSwipe({ width, onGone, haptics });
  useImperativeHandle(ref, () => ({ send }), [send]);
  useEffect(() => {
    finish.current = async (action) => {
      const { error } = await onDecide(action);
      if (!error) return;
      comeBack();
      showToast(error.message, { tone: 'danger' });
    };
  });

  const arrival = useSharedValue(0);
  useEffect(() => arrival.set(withTiming(1, { duration: 220 })), [arrival]);

  const motion = useAnimatedStyle(() => ({
    opacity: arrival.get(),
    transform: [
      { translateX: share.get() * width },
      { translateY: lift.get() },
      { rotate: `${share.get() * tilt}deg` },
      { scale: 0.96 + 0.04 * arrival.get() },
    ],
  }));

  const nameProps = {
    accessibilityActions: Object.keys(SIDES).map((name) => ({
      name,
      label: t(`swipes.actions.${name}`),
    })),
    onAccessibilityAction: ({ nativeEvent }) => send(nativeEvent.actionName),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.moving, motion]}>
          <Card card={card} onFlag={onFlag} nameProps={nameProps} />
          <Stamp action="like" share={share} />
          <Stamp action="pass" share={share} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  moving: { flex: 1, willChange: 'transform' },
});
