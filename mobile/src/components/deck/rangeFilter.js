import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Labelled } from '../common/field';
import { Slider } from './slider';

export const Summary = ({ children }) => (
  <AppText variant="label" tone="brandDark" bold style={styles.summary}>
    {children}
  </AppText>
);

function summarize({ low, high, min, max, inWords }) {
  if (low === min && high === max) return 'Any';
  if (high === max) return `${inWords(low)} and over`;
  if (low === min) return `Up to ${inWords(high)}`;
  return low === high ? inWords(low) : `${inWords(low)} to ${inWords(high)}`;
}

/** Two sliders. Either pushes the other along, so the range can never be upside down. */
export function RangeFilter({ label, names, error, onChange, ...range }) {
  const { low, high, min, max, inWords } = range;
  const ends = [
    { side: 'From', value: low, move: (next) => onChange(next, Math.max(next, high)) },
    { side: 'To', value: high, move: (next) => onChange(Math.min(next, low), next) },
  ];
  return (
    <Labelled label={label} error={error} aside={<Summary>{summarize(range)}</Summary>}>
      <View>
        {ends.map(({ side, value, move }, index) => (
          <View key={side} style={styles.end}>
            <AppText aria-hidden variant="label" tone="muted" style={styles.side}>
              {side}
            </AppText>
            <View style={styles.track}>
              <Slider
                label={names[index]}
                valueText={inWords(value)}
                min={min}
                max={max}
                value={value}
                isLowEnd={index === 0}
                onChange={move}
              />
            </View>
          </View>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '75%', textAlign: 'right' },
  end: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  side: { minWidth: 40 },
  track: { flex: 1 },
});
