import { AppState } from 'react-native';

/** Calls `listener(inFront)` when the member leaves the app or returns to it. */
export function watchForeground(listener) {
  // iOS is `inactive` under a permission dialog or the app switcher, which is not leaving.
  let inFront = AppState.currentState !== 'background';
  if (!inFront) listener(false);
  const subscription = AppState.addEventListener('change', (state) => {
    if (inFront === (state !== 'background')) return;
    inFront = !inFront;
    listener(inFront);
  });
  return () => subscription?.remove();
}
