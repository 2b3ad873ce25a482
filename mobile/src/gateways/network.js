import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(connected)` when the phone gains, loses or changes its network. */
export function watchNetwork(listener) {
  // Left on, NetInfo probes a Google address. Our own socket tells whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let known = null;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    if (isConnected === null) return;
    const now = isConnected ? type : 'none';
    if (now !== known && (known !== null || !isConnected)) listener(isConnected);
    known = now;
  });
}
