import { LIMITS } from '@left-leaning-dating/rules';
import { formatNumber, t } from '../../../language';
import { RangeFilter } from './rangeFilter';

export const AgeFilter = ({ filters, errors, onChange }) => (
  <RangeFilter
    label={t('filters.names.age')}
    names={[t('filters.youngest'), t('filters.oldest')]}
    min={LIMITS.ageMin}
    max={LIMITS.ageFilterMax}
    low={filters.ageMin}
    high={filters.ageMax}
    inWords={(age) => formatNumber(age)}
    error={errors?.ageMin ?? errors?.ageMax}
    onChange={(ageMin, ageMax) => onChange({ ageMin, ageMax })}
  />
);
