/**
 * Behind the lock the app counts as not in front, so nothing is dealt, read or seen. Gives the
 * device's `watchForeground` with that in it, and `setLocked`.
 */
export function withLock(watchForeground) {
  let shown = true;
  let locked = false;
  let tell = () => {};
  return {
    watchForeground(listener) {
      tell = () => listener(shown && !locked);
      return watchForeground((inFront) => {
        shown = inFront;
        tell();
      });
    },
    setLocked(now) {
      if (now === locked) return;
      locked = now;
      tell();
    },
  };
}

export const setLocked = (locked) => (dispatch, getState, device) => device.setLocked(locked);
