import { StyleSheet, View } from 'react-native';
import { watched } from '../../deviceSettings';

/** `open`, `locked`, or `away`: hidden until the app is back and knows how long it was gone. */
export const lockState = watched('open');

export const useIsLocked = () => lockState.useValue() !== 'open';

/** Keeps its children, and what was typed in them, from eyes, fingers and screen readers. */
export function BehindLock({ children }) {
  const locked = useIsLocked();
  return (
    // Were it flattened away while open, locking would move its children to another native view.
    <View collapsable={false} aria-hidden={locked} style={[styles.fill, locked && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
