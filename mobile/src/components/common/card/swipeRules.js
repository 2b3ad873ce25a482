// Left is like and right is pass. Everything that depends on a side reads it from here.
export const SIDES = { like: -1, pass: 1 };

const FAR_ENOUGH = 0.4;
const FLICK_DISTANCE = 0.15;
const FLICK_SPEED = 900;

/**
 * What letting go does, or null to spring back. `share` is the drag as a signed share of the
 * card's width, and `speed` is in points a second. A flick back towards the middle always cancels.
 */
export function actionOnRelease(share, speed) {
  'worklet';
  const side = Math.sign(share);
  const outwards = speed * side;
  const needed = outwards > FLICK_SPEED ? FLICK_DISTANCE : FAR_ENOUGH;
  if (outwards < -FLICK_SPEED || Math.abs(share) < needed) return null;
  return side === SIDES.like ? 'like' : 'pass';
}
