import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { reader, t } from '../../language';
import { useTheme } from '../../theme';
import { Button } from './button';
import { Sheet } from './sheet';

// The picker deals in instants. At noon in UTC no clock change or date line can shift the day.
const atNoon = (date) => new Date(`${date}T12:00:00Z`);
const dateOf = (instant) => instant.toISOString().slice(0, 10);

// Not the library's component, which turns the open dialog back to `value` whenever it renders.
function AndroidDialog({ wheels, onPick, onClose }) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...wheels,
      onValueChange: (_, instant) => onPick(dateOf(instant)),
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** Open while it is mounted. Dates are `YYYY-MM-DD`; with no `value` it starts at `latest`. */
export function DatePicker({ title, value, earliest, latest, onPick, onClose }) {
  const { dark } = useTheme();
  const [turnedTo, setTurnedTo] = useState(value);
  const wheels = {
    mode: 'date',
    display: 'spinner',
    timeZoneName: 'UTC',
    value: atNoon(turnedTo ?? latest),
    // Android stops at 1970 unless it is told otherwise.
    minimumDate: atNoon(earliest),
    maximumDate: atNoon(latest),
  };
  if (Platform.OS === 'android') return <AndroidDialog {...{ wheels, onPick, onClose }} />;
  return (
    <Sheet visible title={title} onClose={onClose}>
      <DateTimePicker
        {...wheels}
        themeVariant={dark ? 'dark' : 'light'}
        locale={reader().locale}
        onValueChange={(_, instant) => setTurnedTo(dateOf(instant))}
      />
      <Button label={t('controls.useDate')} disabled={!turnedTo} onPress={() => onPick(turnedTo)} />
    </Sheet>
  );
}
