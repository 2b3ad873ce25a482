import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { TOUCH, useTheme } from '../../../theme';

const STEPS = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

/**
 * Whole numbers from `min` to `max`. `valueText` is what a screen reader says for the value.
 * The track is coloured up to the thumb, or with `isLowEnd` from it.
 */
export function Slider({
  label,
  valueText,
  min,
  max,
  value,
  disabled = false,
  isLowEnd,
  onChange,
}) {
  const { colors } = useTheme();

  function adjust({ nativeEvent }) {
    const next = value + STEPS[nativeEvent.actionName];
    if (!disabled && next >= min && next <= max) onChange(next);
  }

  // The library's iOS view has no handler for VoiceOver's swipes up and down, so the frame is the control.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityState={{ disabled }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjust}
    >
      <NativeSlider
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        disabled={disabled}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={isLowEnd ? colors.hairline : colors.brand}
        maximumTrackTintColor={isLowEnd ? colors.brand : colors.hairline}
        thumbTintColor={colors.brand}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH },
});
