import { MODE_LABELS, MODES } from '@left-leaning-dating/rules';
import { ErrorText } from './field';
import { SwitchRow } from './switchRow';

const ICONS = { dating: 'heart-outline', friendship: 'people-outline' };

const HINTS = {
  dating: 'Meet people to date.',
  friendship: 'A separate space, only for friends.',
};

export function ModeSwitches({ value, error, onChange }) {
  return (
    <>
      {MODES.map((mode) => (
        <SwitchRow
          key={mode}
          icon={ICONS[mode]}
          label={MODE_LABELS[mode]}
          hint={HINTS[mode]}
          value={value[mode]}
          onChange={(on) => onChange({ ...value, [mode]: on })}
        />
      ))}
      <ErrorText>{error}</ErrorText>
    </>
  );
}
