// The native picker draws nothing in a browser.
import { calendarDate, dateParts } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { dateOrder, formatDate, t } from '../../language';
import { Button } from './button';
import { Select } from './select';
import { Sheet } from './sheet';

const option = (number, label = String(number)) => ({ value: String(number), label });
const numbered = (length, numberAt) => Array.from({ length }, (_, at) => option(numberAt(at)));

export function DatePicker({ title, value, earliest, latest, onPick, onClose }) {
  const [parts, setParts] = useState(value ? dateParts(value).map(String) : ['', '', '']);
  const [[firstYear], [lastYear]] = [earliest, latest].map(dateParts);
  const part = (at) => ({
    value: parts[at],
    onChange: (chosen) => setParts(parts.map((old, place) => (place === at ? chosen : old))),
  });
  const months = numbered(12, (at) => at + 1).map(({ value: month }) =>
    option(month, formatDate(calendarDate(2000, month, 1), 'month')),
  );
  const years = numbered(lastYear - firstYear + 1, (at) => lastYear - at);
  const selects = {
    year: { label: t('controls.year'), options: years, ...part(0) },
    month: { label: t('controls.month'), options: months, ...part(1) },
    day: { label: t('controls.day'), options: numbered(31, (at) => at + 1), ...part(2) },
  };
  return (
    <Sheet visible title={title} onClose={onClose}>
      {dateOrder().map((name) => (
        <Select key={name} placeholder={t('controls.choose')} {...selects[name]} />
      ))}
      <Button
        label={t('controls.useDate')}
        disabled={parts.includes('')}
        onPress={() => onPick(calendarDate(...parts))}
      />
    </Sheet>
  );
}
