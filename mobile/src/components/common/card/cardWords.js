import { GENDER_LABELS } from '@left-leaning-dating/rules';

const CM_PER_INCH = 2.54;

export function heightInWords(cm) {
  const inches = Math.round(cm / CM_PER_INCH);
  return `${cm} cm (${Math.floor(inches / 12)}′${inches % 12}″)`;
}

export const genderInWords = ({ gender, genderLabel }) =>
  [GENDER_LABELS[gender], genderLabel].filter(Boolean).join(' · ');

export function placeInWords({ stateName, distanceBand }) {
  if (!distanceBand) return stateName;
  return `${stateName} · ${distanceBand.replace('<', 'under ')} km away`;
}
