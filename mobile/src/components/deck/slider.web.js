import { colors, TOUCH } from '../../theme';

const STYLE = { height: TOUCH, width: '100%', margin: 0, accentColor: colors.brand };

// The community slider's web build has no keyboard and tells a screen reader no value.
export function Slider({ label, valueText, onChange, ...range }) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={STYLE}
      {...range}
    />
  );
}
