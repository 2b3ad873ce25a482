import { StyleSheet, View } from 'react-native';
import { t } from '../../../language';
import { space } from '../../../theme';
import { AppText } from '../appText';
import { Labelled } from '../field';
import { useLargeText } from '../largeText';
import { useTextScale } from '../textScale';
import { Slider } from './slider';

/** A label with what is chosen beside it or, with large text, under it. */
export function Summarized({ summary, children, ...labelling }) {
  const large = useLargeText();
  const words = (
    <AppText variant="label" tone="brandDark" bold style={!large && styles.summary}>
      {summary}
    </AppText>
  );
  return (
    <Labelled {...labelling} aside={!large && words}>
      {large && words}
      {children}
    </Labelled>
  );
}

function summarize({ low, high, min, max, inWords }) {
  const ends = { low: inWords(low), high: inWords(high) };
  if (low === min && high === max) return t('filters.any');
  if (high === max) return t('filters.range.andOver', ends);
  if (low === min) return t('filters.range.upTo', ends);
  return low === high ? ends.low : t('filters.range.between', ends);
}

/** Two sliders. Either pushes the other along, so the range can never be upside down. */
export function RangeFilter({ label, names, error, onChange, ...range }) {
  const { low, high, min, max, inWords } = range;
  // The same for both words, so that the two tracks line up.
  const sideWidth = { minWidth: 40 * useTextScale() };
  const ends = [
    {
      side: t('filters.range.from'),
      value: low,
      move: (next) => onChange(next, Math.max(next, high)),
    },
    {
      side: t('filters.range.to'),
      value: high,
      move: (next) => onChange(Math.min(next, low), next),
    },
  ];
  return (
    <Summarized label={label} error={error} summary={summarize(range)}>
      <View>
        {ends.map(({ side, value, move }, index) => (
          <View key={side} style={styles.end}>
            <AppText aria-hidden variant="label" tone="muted" style={sideWidth}>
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
    </Summarized>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '75%', textAlign: 'right' },
  end: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { flex: 1 },
});
