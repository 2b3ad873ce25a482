import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { shade } from '../../../theme';

// Eased, since a straight ramp shows an edge where it begins.
const STOPS = [0, 0.1, 0.22, 0.38, 0.6, 1];
const SHADES = [0, 0.05, 0.2, 0.48, 0.68, 0.84].map(shade);

/** Darkens the foot of a photo so that white words can be read on any picture. Taps pass through. */
export function Shade({ style, children }) {
  return (
    <LinearGradient colors={SHADES} locations={STOPS} style={[styles.shade, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  shade: { pointerEvents: 'none' },
});
