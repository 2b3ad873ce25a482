import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { swallowStrayClick } from './strayClick';
import { actionOnRelease, SIDES } from './swipeRules';

const SPRING_BACK = { damping: 20, stiffness: 240, mass: 0.9 };
const OFF_SCREEN = 1.45;
const THROWN = { duration: 200, easing: Easing.out(Easing.quad) };
// From a button the card starts slowly, so that its stamp can be read and teaches the side.
const SENT = { duration: 340, easing: Easing.in(Easing.cubic) };
const RESTED_MS = 80;

function createSwipe({ width, onGone, tick, thud, share, lift, gone, armed, movedAt }) {
  const leave = (action, motion) => {
    'worklet';
    if (gone.get()) return;
    gone.set(true);
    scheduleOnRN(thud);
    // Called also when the animation is cut short, so that a decision is never lost.
    share.set(withTiming(SIDES[action] * OFF_SCREEN, motion, () => scheduleOnRN(onGone, action)));
  };

  const comeBack = () => {
    'worklet';
    gone.set(false);
    share.set(withSpring(0, SPRING_BACK));
    lift.set(withSpring(0, SPRING_BACK));
  };

  const gesture = Gesture.Pan()
    .withTestId('swipe')
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .failOffsetY([-16, 16])
    .onUpdate((event) => {
      'worklet';
      if (gone.get()) return;
      const dragged = event.translationX / width;
      if (dragged !== share.get()) movedAt.set(Date.now());
      share.set(dragged);
      lift.set(event.translationY * 0.25);
      const wouldDecide = actionOnRelease(dragged, 0) !== null;
      if (wouldDecide !== armed.get()) scheduleOnRN(tick);
      armed.set(wouldDecide);
    })
    .onEnd((event, released) => {
      'worklet';
      scheduleOnRN(swallowStrayClick);
      if (gone.get()) return;
      armed.set(false);
      // A browser reports the last speed that it saw, however long the finger has rested since.
      const speed = Date.now() - movedAt.get() > RESTED_MS ? 0 : event.velocityX;
      const action = released && actionOnRelease(event.translationX / width, speed);
      if (action) leave(action, THROWN);
      else comeBack();
    });

  return { gesture, share, lift, comeBack, send: (action) => leave(action, SENT) };
}

/**
 * The drag of one card, all on the UI thread. `share` is how far it has gone, in card widths.
 * `onGone(action)` is called once, after it has left, unless `comeBack` returns it.
 */
export function useSwipe({ width, onGone, haptics }) {
  const share = useSharedValue(0);
  const lift = useSharedValue(0);
  const gone = useSharedValue(false);
  const armed = useSharedValue(false);
  const movedAt = useSharedValue(0);
  const { tick, thud } = haptics;

  return useMemo(
    () => createSwipe({ width, onGone, tick, thud, share, lift, gone, armed, movedAt }),
    [width, onGone, tick, thud, share, lift, gone, armed, movedAt],
  );
}
