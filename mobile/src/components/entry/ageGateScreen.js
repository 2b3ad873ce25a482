import { birthdayAt, LIMITS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { deviceToday } from '../../gateways/calendar';
import { signOut } from '../../store';
import { Button } from '../common/button';
import { DatePicker } from '../common/datePicker';
import { dateInWords } from '../common/dateWords';
import { Field } from '../common/field';
import { Screen } from '../common/screen';
import { ConsentStep } from './consentStep';
import { Intro } from './intro';
import { readBirthDate } from './typedDate';

// Nothing here hints at the cut-off, and only the server decides: a hint teaches what to type.
export default function AgeGateScreen() {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState('');
  const [reading, setReading] = useState({});
  const [picking, setPicking] = useState(false);
  const today = deviceToday();

  function change(text) {
    setTyped(text);
    setReading({});
  }

  function pick(date) {
    setPicking(false);
    change(dateInWords(date));
  }

  function choose(date) {
    setTyped(dateInWords(date));
    setReading({ date });
  }

  function openPicker() {
    Keyboard.dismiss();
    setPicking(true);
  }

  const proceed = () => setReading(readBirthDate(typed, today));

  if (reading.date) {
    return (
      <ConsentStep
        birthDate={reading.date}
        today={today}
        onChangeDate={(problem) => setReading({ problem })}
      />
    );
  }

  return (
    <Screen
      onBack={() => dispatch(signOut())}
      footer={<Button label="Continue" onPress={proceed} />}
    >
      <Intro title="When were you born?">
        Your profile shows your age, never your date of birth.
      </Intro>
      <Field
        label="Date of birth"
        hint="Type it in words or numbers, or choose it below."
        placeholder="Month, day, year"
        autoComplete={Platform.OS === 'web' ? 'bday' : 'birthdate-full'}
        autoCorrect={false}
        enterKeyHint="next"
        value={typed}
        error={reading.problem}
        onChangeText={change}
        onSubmitEditing={proceed}
      />
      {reading.choices?.map((date) => (
        <Button
          key={date}
          kind="secondary"
          label={dateInWords(date)}
          onPress={() => choose(date)}
        />
      ))}
      <Button
        kind={reading.choices ? 'ghost' : 'secondary'}
        icon="calendar-outline"
        label="Choose the date"
        onPress={openPicker}
      />
      {picking && (
        <DatePicker
          title="Your date of birth"
          value={readBirthDate(typed, today).date}
          earliest={birthdayAt(today, -LIMITS.ageMax - 1)}
          latest={today}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
