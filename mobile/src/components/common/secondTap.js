// The second half of a double tap lands on whatever the first put under the finger: the next
// step's button, the next row, a sheet's scrim. So it is known by place and time, not by control.
const WITHIN_MS = 450;
const WITHIN_POINTS = 32;

let first = null;

/** Notes a press, and tells whether it only repeats the one before. Keys never do. */
export function isSecondTap(event, { repeats } = {}) {
  const { pageX: x, pageY: y, pointerType, detail } = event?.nativeEvent ?? {};
  const at = performance.now();
  const near = first && Math.hypot(x - first.x, y - first.y) < WITHIN_POINTS;
  // The system counts a mouse's clicks itself, by its user's own setting, however late they are handled.
  if (near && (pointerType === 'mouse' ? detail > 1 : detail !== 0 && at - first.at < WITHIN_MS))
    return true;
  first = repeats ? null : { x, y, at };
  return false;
}
