// The native picker draws nothing in a browser.
import { calendarDate, dateParts } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { Button } from './button';
import { MONTH_NAMES } from './dateWords';
import { Select } from './select';
import { Sheet } from './sheet';

const option = (number, label = String(number)) => ({ value: String(number), label });
const numbered = (length, numberAt) => Array.from({ length }, (_, at) => option(numberAt(at)));

export function DatePicker({ title, value, earliest, latest, onPick, onClose }) {
  const [parts, setParts] = useState(value ? dateParts(value).map(String) : ['', '', '']);
  const [[firstYear], [lastYear]] = [earliest, latest].map(dateParts);
  const part = (at) => ({
    placeholder: 'Choose',
    value: parts[at],
    onChange: (chosen) => setParts(parts.map((old, place) => (place === at ? chosen : old))),
  });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Select
        label="Month"
        options={MONTH_NAMES.map((name, at) => option(at + 1, name))}
        {...part(1)}
      />
      <Select label="Day" options={numbered(31, (at) => at + 1)} {...part(2)} />
      <Select
        label="Year"
        options={numbered(lastYear - firstYear + 1, (at) => lastYear - at)}
        {...part(0)}
      />
      <Button
        label="Use this date"
        disabled={parts.includes('')}
        onPress={() => onPick(calendarDate(...parts))}
      />
    </Sheet>
  );
}
