import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fill, launchApp, openApp, tap } from '../../../test/app';
import { layLine } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';
import { readBirthDate } from './typedDate';

const DEMO = {
  code: '123456',
  accounts: [{ email: 'sample@example.org', name: 'Sample Sam', about: 'Has likes waiting' }],
};

const world = serverForFile({ demo: DEMO });

async function reachGate(email) {
  const phone = await openApp(world);
  await tap('Sign up');
  await fill('Email', email);
  await tap('Send code');
  expect((await screen.findByLabelText('Code')).props.autoComplete).toBe('one-time-code');
  await fill('Code', '123-456');
  await screen.findByText('When were you born?');
  return phone;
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

test('a 17-year-old is blocked, and the phone keeps no token', async () => {
  const phone = await reachGate('teen@example.org');
  await fill('Date of birth', `1 January ${new Date().getFullYear() - 17}`);
  await tap('Continue');
  await agree();
  await screen.findByText("We can't make you an account");
  expect(phone.token).toBeNull();
  await tap('Back to the start');
  await screen.findByRole('button', { name: 'Sign up' });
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

describe('a typed date', () => {
  const read = (typed) => readBirthDate(typed, '2027-01-06');

  test.each([
    '1990-04-23',
    '23/04/1990',
    '4/23/1990',
    ' 23.4.1990 ',
    '23 04 1990',
    '04231990',
    '23041990',
    '19900423',
    'April 23rd, 1990',
    'the 23rd of apr. 1990',
    '23-APR-1990',
    '1990 April 23',
    '23 de abril de 1990',
    '１９９０／０４／２３',
  ])('reads %s', (typed) => expect(read(typed)).toEqual({ date: '1990-04-23' }));

  test('asks only where two different days fit', () => {
    expect(read('3/4/1990').choices).toEqual(['1990-03-04', '1990-04-03']);
    expect(read('4/4/1990')).toEqual({ date: '1990-04-04' });
  });

  test.each([
    [' ', /Enter your date/],
    ['23/04/90', /four digits/],
    ['April 23, 90', /four digits/],
    ['29/02/2001', /does not exist/],
    ['13/13/1990', /does not exist/],
    ['23/04/2090', /future/],
    ['23/04/1890', /too long ago/],
    ['April 1990', /month, day and year/],
    ['Smarch 3 1990', /month, day and year/],
  ])('names what is wrong with "%s"', (typed, cause) => expect(read(typed).problem).toMatch(cause));
});
