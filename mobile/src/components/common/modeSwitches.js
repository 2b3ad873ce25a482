import { MODES } from '@left-leaning-dating/rules';
import { t } from '../../language';
import { ErrorText } from './field';
import { SwitchRow } from './switchRow';

const ICONS = { dating: 'heart-outline', friendship: 'people-outline' };

export function ModeSwitches({ value, error, onChange }) {
  return (
    <>
      {MODES.map((mode) => (
        <SwitchRow
          key={mode}
          icon={ICONS[mode]}
          label={t(`profile.modes.${mode}`)}
          hint={t(`profile.modeHints.${mode}`)}
          value={value[mode]}
          onChange={(on) => onChange({ ...value, [mode]: on })}
        />
      ))}
      <ErrorText>{error}</ErrorText>
    </>
  );
}
