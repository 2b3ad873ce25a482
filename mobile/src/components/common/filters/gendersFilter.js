import { GENDERS } from '@left-leaning-dating/rules';
import { t } from '../../../language';
import { Chips } from '../chips';

/** Each filter control takes all the `filters`, and gives `onChange` the fields that it changed. */
export const GendersFilter = ({ filters, errors, hint, onChange }) => (
  <Chips
    label={t('filters.showMe')}
    hint={hint}
    options={GENDERS.map((value) => ({ value, label: t(`filters.genders.${value}`) }))}
    value={filters.genders}
    error={errors?.genders}
    onChange={(genders) => onChange({ genders })}
  />
);
