import { formatDistance, t } from '../../../language';

export const genderInWords = ({ gender, genderLabel }) =>
  [t(`profile.genders.${gender}`), genderLabel].filter(Boolean).join(' · ');

export function placeInWords({ stateName, distanceBand }) {
  if (!distanceBand) return stateName;
  const distance = formatDistance(Number(distanceBand.replace(/\D/g, '')));
  const key = distanceBand.startsWith('<') ? 'card.under' : 'card.over';
  return `${stateName} · ${t(key, { distance })}`;
}
