import { HOUR } from '@left-leaning-dating/rules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fill, goBack, launchApp, openApp, openAppOnLine, tap } from '../../../test/app';
import { layLine } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { ageRange } from '../../../test/phoneParts';
import { serverForFile } from '../../../test/server';

const DEMO = {
  code: '123456',
  accounts: [{ email: 'sample@example.org', name: 'Sample Sam', about: 'Has likes waiting' }],
};

const world = serverForFile({ demo: DEMO });

async function giveCode(email) {
  await tap('Sign up');
  await fill('Email', email);
  await tap('Send code');
  expect((await screen.findByLabelText('Code')).props.autoComplete).toBe('one-time-code');
  await fill('Code', '123-456');
}

async function reachGate(email) {
  const phone = await openApp(world);
  await giveCode(email);
  await screen.findByText('When were you born?');
  return phone;
}

async function declare(date) {
  await fill('Date of birth', date);
  await tap('Continue');
  await agree();
}

async function agree() {
  await tap(/^I accept the terms/, 'checkbox');
  await tap(/^I agree to the storing/, 'checkbox');
  await tap('Confirm and continue');
}

async function openPicker() {
  DateTimePickerAndroid.open.mockClear();
  await tap('Choose the date');
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType('DateTimePicker').props;
  // Opened a second time, as for this render, Android's dialog would lose what was turned to.
  await fill('Date of birth', ' ');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker reaches back before 1970, keeps the day, and its date makes the account', async () => {
  await launchApp(await reachGate('elder@example.org'));

  for (const hour of ['00:30', '23:30']) {
    await fill('Date of birth', '');
    const picker = await openPicker();
    expect(picker.timeZoneName).toBe('UTC');
    expect(picker.minimumDate.getUTCFullYear()).toBeLessThan(1920);
    expect(picker.value).toEqual(picker.maximumDate);
    act(() => picker.onValueChange({}, new Date(`1958-03-09T${hour}:00Z`)));
    if (Platform.OS === 'ios') await tap('Use this date');
    await screen.findByDisplayValue('March 9, 1958');
  }
  await tap('Continue');
  await agree();
  await screen.findByText('Born March 9, 1958');
});

test('a 17-year-old is blocked, and that phone refuses another email for a day', async () => {
  const phone = await reachGate('teen@example.org');
  await declare(`1 January ${new Date().getFullYear() - 17}`);
  await screen.findByText(/Thank you for being honest/);
  expect(phone.token).toBeNull();
  expect(phone.memory).not.toContain('teen');
  await tap('Back to the start');

  await launchApp(phone);
  await giveCode('older@example.org');
  await screen.findByText(/recently tried to join on this device/);
  expect(phone.token).toBeNull();

  const { gateOpensAt, ...memory } = JSON.parse(phone.memory);
  expect((gateOpensAt - Date.now()) / HOUR).toBeCloseTo(24, 1);
  phone.memory = JSON.stringify({ ...memory, gateOpensAt: Date.now() });
  await launchApp(phone);
  await giveCode('older@example.org');
  await screen.findByText('When were you born?');
});

test('an under-18 date that never reached the server still uses up the try', async () => {
  const { line } = await openAppOnLine(world);
  await giveCode('sly@example.org');
  line.loses = ({ path }) => path === '/auth/birthdate';
  await declare(`1 January ${new Date().getFullYear() - 15}`);
  await screen.findByText(/We can't reach the server/);
  line.loses = () => false;
  await tap('Change the date');
  await declare('1 January 1990');
  await screen.findByText(/recently tried to join on this device/);
});

test("the store's word that this is a minor blocks an adult's date, and holds the email", async () => {
  ageRange.requestAgeSignalsAccessAsync.mockResolvedValueOnce('SHARED');
  ageRange.requestAgeRangeAsync.mockResolvedValueOnce({ lowerBound: null, upperBound: 17 });
  await reachGate('claims30@example.org');
  await declare('1 January 1990');
  await screen.findByText(/app store says that its account belongs to someone younger/);
  expect(await world.signIn('claims30@example.org')).toEqual({ status: 'blocked' });
});

test('the code outlasts a restart and a lost answer, Back asks first, and a lost Confirm is repeated', async () => {
  const { phone, line } = await openAppOnLine(world);
  await tap('Sign up');
  await fill('Email', 'unlucky@example.org');
  await tap('Send code');
  await screen.findByLabelText('Code');
  await launchApp(phone, line.adapt);
  await screen.findByText('unlucky@example.org');

  // The line is asked twice about each call: on the way out, and on the way back.
  function loseAnswerTo(lost) {
    let asked = 0;
    line.loses = ({ path }) => path === lost && ++asked === 2;
  }
  loseAnswerTo('/auth/verify');
  await fill('Code', DEMO.code);
  await screen.findByText(/We can't reach the server/);
  await tap('Continue');
  await screen.findByText('When were you born?');

  await goBack();
  await tap('Keep going');
  loseAnswerTo('/auth/birthdate');
  await declare('9 March 1988');
  await screen.findByText(/We can't reach the server/);
  await tap('Confirm and continue');
  await screen.findByText('Born March 9, 1988');
  expect(phone.memory).not.toContain('unlucky');
});

test('a ready account of the demo signs in with one tap', async () => {
  await openApp(world);
  await tap('Sign in');
  await tap(/^Sample Sam/);
  await screen.findByText('When were you born?');
});

test('with no account on the device and no server, the app says so and opens when it can', async () => {
  const phone = createPhone(world.url, await world.member());
  const line = Object.assign(layLine(phone), { down: true });
  await launchApp(phone, line.adapt);
  await screen.findByRole('button', { name: 'Sign out' });
  line.mend();
  await screen.findByLabelText('Rooms');
});
