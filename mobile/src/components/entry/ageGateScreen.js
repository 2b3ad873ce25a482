import { birthdayAt, LIMITS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { deviceToday } from '../../gateways/calendar';
import { dateOrder, formatDate, t } from '../../language';
import { signOut } from '../../store';
import { Button } from '../common/button';
import { DatePicker } from '../common/datePicker';
import { Field } from '../common/field';
import { Screen } from '../common/screen';
import { Confirm } from '../common/sheet';
import { ConsentStep } from './consentStep';
import { Intro } from './intro';
import { readBirthDate } from './typedDate';

// Nothing here hints at the cut-off, and only the server decides: a hint teaches what to type.
export default function AgeGateScreen() {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState('');
  const [reading, setReading] = useState({});
  const [picking, setPicking] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const today = deviceToday();

  function change(text) {
    setTyped(text);
    setReading({});
  }

  function pick(date) {
    setPicking(false);
    change(formatDate(date));
  }

  function choose(date) {
    setTyped(formatDate(date));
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
      onBack={() => setLeaving(true)}
      footer={<Button label={t('common.continue')} onPress={proceed} />}
    >
      <Intro title={t('gate.title')}>{t('gate.intro')}</Intro>
      <Field
        label={t('gate.field')}
        hint={t('gate.hint')}
        placeholder={t(dateOrder()[0] === 'month' ? 'gate.monthFirst' : 'gate.dayFirst')}
        autoComplete={Platform.OS === 'web' ? 'bday' : 'birthdate-full'}
        autoCorrect={false}
        enterKeyHint="next"
        value={typed}
        error={reading.problem}
        onChangeText={change}
        onSubmitEditing={proceed}
      />
      {reading.choices?.map((date) => (
        <Button key={date} kind="secondary" label={formatDate(date)} onPress={() => choose(date)} />
      ))}
      <Button
        kind={reading.choices ? 'ghost' : 'secondary'}
        icon="calendar-outline"
        label={t('gate.choose')}
        onPress={openPicker}
      />
      {picking && (
        <DatePicker
          title={t('gate.pickerTitle')}
          value={readBirthDate(typed, today).date}
          earliest={birthdayAt(today, -LIMITS.ageMax - 1)}
          latest={today}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
      <Confirm
        visible={leaving}
        title={t('gate.leave.title')}
        text={t('gate.leave.text')}
        confirmLabel={t('gate.leave.yes')}
        cancelLabel={t('gate.leave.no')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}
