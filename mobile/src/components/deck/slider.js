import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TOUCH, useTheme } from '../../theme';

/**
 * Whole numbers from `min` to `max`. `valueText` is what a screen reader says for the value.
 * The track is coloured up to the thumb, or with `isLowEnd` from it.
 */
export function Slider({ label, valueText, min, max, value, disabled, isLowEnd, onChange }) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      step={1}
      value={value}
      disabled={Boolean(disabled)}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={isLowEnd ? colors.hairline : colors.brand}
      maximumTrackTintColor={isLowEnd ? colors.brand : colors.hairline}
      thumbTintColor={colors.brand}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH },
});
