import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { shade } from '../../../theme';
import { useLargeText } from '../largeText';

// Eased, since a straight ramp shows an edge where it begins.
const STOPS = [0, 0.1, 0.22, 0.38, 0.6, 1];
// Large words fill more of the shade, so it darkens sooner.
const EARLY_STOPS = [0, 0.04, 0.09, 0.15, 0.24, 1];
const SHADES = [0, 0.05, 0.2, 0.48, 0.68, 0.84].map(shade);

/** Darkens the foot of a photo so that white words can be read on any picture. Taps pass through. */
export function Shade({ style, children }) {
  const stops = useLargeText() ? EARLY_STOPS : STOPS;
  return (
    <LinearGradient colors={SHADES} locations={stops} style={[styles.shade, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  shade: { pointerEvents: 'none' },
});
