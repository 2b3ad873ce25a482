// The profile as its forms hold it.
import { CM_IN_AN_INCH } from '@left-leaning-dating/rules';
import { formatList, t, usesFeet } from '../../language';

export const BLANK_PROFILE = {
  displayName: '',
  gender: null,
  genderLabel: '',
  pronouns: '',
  heightCm: '',
  state: '',
  modes: { dating: true, friendship: false },
  intentions: [],
  bio: '',
  causes: [],
  answers: [],
  lifestyle: [],
};

function typedHeight(cm) {
  const inches = Math.round(cm / CM_IN_AN_INCH);
  return usesFeet() ? `${Math.floor(inches / 12)}'${inches % 12}"` : String(cm);
}

export const formValues = (profile) => ({
  ...Object.fromEntries(
    Object.entries(BLANK_PROFILE).map(([name, blank]) => [name, profile[name] ?? blank]),
  ),
  heightCm: typedHeight(profile.heightCm),
});

/** One line for beside the button, since the field with the error may be scrolled out of sight. */
export function formTrouble({ problem, errors }) {
  const names = Object.keys(BLANK_PROFILE)
    .filter((name) => errors[name])
    .map((name) => t(`profile.toCheck.${name === 'genderLabel' ? 'gender' : name}`));
  if (problem || !names.length) return problem;
  return t('profile.check', { fields: formatList([...new Set(names)]) });
}
