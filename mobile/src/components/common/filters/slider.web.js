// The community slider's web build has no keyboard and tells a screen reader no value. This is the
// browser's own, unseen, over a track drawn like the phone's.
import { useState } from 'react';
import { View } from 'react-native';
import { dimmed, radius, shadow, themedStyles, TOUCH } from '../../../theme';

const THUMB = 26;
const INPUT = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: TOUCH,
  margin: 0,
  opacity: 0,
  cursor: 'pointer',
};

export function Slider({ label, valueText, isLowEnd, onChange, ...range }) {
  const styles = useStyles();
  const [ringed, setRinged] = useState(false);
  const percent = (100 * (range.value - range.min)) / (range.max - range.min);
  const filled = isLowEnd ? { left: `${percent}%`, right: 0 } : { left: 0, width: `${percent}%` };
  return (
    <View style={[styles.slider, range.disabled && dimmed]}>
      <View style={styles.track}>
        {!range.disabled && <View style={[styles.fill, filled]} />}
        <View
          style={[
            styles.thumb,
            { left: `${percent}%` },
            range.disabled && styles.off,
            ringed && styles.ringed,
          ]}
        />
      </View>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        onFocus={(event) => setRinged(event.target.matches(':focus-visible'))}
        onBlur={() => setRinged(false)}
        style={INPUT}
        {...range}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: { height: TOUCH, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  fill: {
    position: 'absolute',
    height: '100%',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...shadow.floating,
  },
  off: { borderColor: colors.border },
  ringed: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.text, outlineOffset: 2 },
}));
