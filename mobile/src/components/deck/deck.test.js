import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fill, openApp, openAppOnLine, tap } from '../../../test/app';
import { serverForFile } from '../../../test/server';
import { actionOnRelease } from '../common/card/swipeRules';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const world = serverForFile();
const made = [];

// Hidden afterwards, so that no later test is dealt them.
afterEach(() => Promise.all(made.splice(0).map((it) => it.patch('/profile', { hidden: true }))));

async function member(displayName, fields) {
  made.push(await world.member({ displayName, ...fields }));
  return made.at(-1);
}

const read = async (who, path) => (await who.get(path)).body;
const namesIn = async (who, path) =>
  (await read(who, path)).items.map((item) => (item.person ?? item).displayName);
const cardOf = (name) => screen.findByRole('heading', { name: new RegExp(`^${name}, \\d+$`) });

function dragBy(share, state = State.END) {
  const at = (part) => ({
    translationX: part * Dimensions.get('window').width,
    translationY: 0,
    velocityX: 0,
  });
  return act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      at(0),
      at(share / 2),
      at(share),
      { ...at(share), state },
    ]),
  );
}

function answerLocation(status) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
}

test.each([
  ['a third of the way left', -1 / 3, 0, null],
  ['half way left', -0.5, 0, 'like'],
  ['half way right', 0.5, 0, 'pass'],
  ['a short, fast flick left', -0.2, -1500, 'like'],
  ['a fast twitch', 0.05, 1500, null],
  ['far left, then flicked back', -0.6, 1500, null],
])('letting go after %s', (_, share, speed, action) => {
  expect(actionOnRelease(share, speed)).toBe(action);
});

test('only a full, released drag decides; a pass is undone, and a screen reader can like', async () => {
  const cleo = await member('Cleo');
  const viewer = await member('Viewer');
  await openApp(world, viewer);
  await cardOf('Cleo');
  await dragBy(-0.1);
  await dragBy(-0.8, State.CANCELLED);
  await dragBy(0.8);
  await screen.findByText('No one new right now');
  expect(await namesIn(viewer, '/passes?mode=dating')).toEqual(['Cleo']);

  await tap('Undo passes');
  await tap('Undo pass on Cleo');
  await tap('Back to the deck');
  await screen.findByLabelText('2 of 5 profiles today');
  fireEvent(await cardOf('Cleo'), 'accessibilityAction', { nativeEvent: { actionName: 'like' } });
  await screen.findByText('No one new right now');
  expect(await namesIn(cleo, '/likes?mode=dating')).toEqual(['Viewer']);
});

test('a slip is undone from its toast, and a like is withdrawn from Likes sent', async () => {
  const cleo = await member('Cleo');
  await openApp(world, await member('Viewer'));
  await cardOf('Cleo');
  await dragBy(-0.8);
  await tap('Undo');
  await cardOf('Cleo');
  expect(await namesIn(cleo, '/likes?mode=dating')).toEqual([]);

  await dragBy(-0.8);
  await screen.findByText('No one new right now');
  await tap(/^Likes/, /button|tab/);
  await tap('Likes sent');
  await tap('Withdraw like for Cleo');
  await screen.findByText('No likes out');
  expect(await namesIn(cleo, '/likes?mode=dating')).toEqual([]);
});

test('a phone that denies location leaves the position that another device gave', async () => {
  const viewer = await member('Viewer');
  await viewer.put('/location', { lat: 45.52, lng: -122.68 });
  answerLocation('denied');
  await openApp(world, viewer);
  await tap('Filters');
  await tap('Update my location');
  await tap('Allow location');
  await screen.findByText(/the one you saved earlier stays/);
  expect((await read(viewer, '/account')).profile.geoLat).toBe(45.52);
});

test('a swipe that the phone cannot store says so, and the card can be decided again', async () => {
  await member('Cleo');
  const viewer = await member('Viewer');
  const phone = await openApp(world, viewer);
  await cardOf('Cleo');
  const { setItem } = phone.disk;
  phone.disk.setItem = () => Promise.reject(new Error('full'));
  await dragBy(-0.8);
  await screen.findByText(/couldn't save that on this device/);
  phone.disk.setItem = setItem;
  await dragBy(0.8);
  await screen.findByText('No one new right now');
  expect(await namesIn(viewer, '/passes?mode=dating')).toEqual(['Cleo']);
});

test('a swipe that the server keeps failing on can be skipped, and its card returns', async () => {
  await member('Cleo');
  const { line } = await openAppOnLine(world, await member('Viewer'));
  line.answer = ({ path }) =>
    path === '/swipes' && { error: { code: 'internal', message: 'Oops' } };
  await cardOf('Cleo');
  await dragBy(-0.8);
  await tap('Skip it');
  await screen.findByText('Your like for Cleo was not sent. You chose to skip it.');
  await cardOf('Cleo');
});

test('filters are saved for their mode; the position is rounded, and erased once revoked', async () => {
  const viewer = await member('Viewer');
  const phone = await openApp(world, viewer);
  const slider = (name) => screen.getByRole('adjustable', { name });
  const slide = (name, value) =>
    fireEvent(within(slider(name)).UNSAFE_getByType(NativeSlider), 'valueChange', value);
  const adjust = (name, actionName) =>
    fireEvent(slider(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await tap('Friendship', 'tab');
  await tap('Filters');
  await tap('New in town', 'checkbox');
  expect(slider('Greatest distance')).toBeDisabled();

  answerLocation('denied');
  await tap('Turn on location');
  await tap('Allow location');
  await screen.findByRole('button', { name: 'Open settings' });
  answerLocation('granted');
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('off'));
  await tap('Allow location');
  await screen.findByText(/couldn't find your position/);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 45.523064, longitude: -122.676483 },
  });
  await tap('Allow location');

  await screen.findByRole('button', { name: 'Update my location' });
  slide('Greatest distance', 2);
  slide('Tallest height', 75);
  for (const step of ['decrement', 'increment', 'increment']) adjust('Youngest age', step);
  adjust('Tallest height', 'decrement');
  expect(slider('Tallest height')).toHaveAccessibilityValue({ text: '6 ft 2 in' });
  expect(slider('Greatest distance')).toHaveAccessibilityValue({ text: 'Up to 25 km (16 mi)' });
  await tap('1 a day', 'radio');
  await tap('Save');
  await screen.findByRole('button', { name: 'Undo passes' });
  expect(await read(viewer, '/filters?mode=friendship')).toMatchObject({
    intentions: ['new_in_town'],
    distanceKm: 25,
    heightMin: null,
    heightMax: 189,
    ageMin: 20,
  });
  expect(await read(viewer, '/filters?mode=dating')).toMatchObject({ heightMax: null });
  const profile = async () => (await read(viewer, '/account')).profile;
  expect(await profile()).toMatchObject({ geoLat: 45.52, geoLng: -122.68, dailyLimit: 1 });

  act(() => phone.setInFront(false));
  answerLocation('denied');
  act(() => phone.setInFront(true));
  await waitFor(async () => expect(await profile()).toMatchObject({ geoLat: null, geoLng: null }));
});

test('from Likes, one person is reported and blocked, and another becomes a match', async () => {
  const viewer = await member('Viewer');
  for (const name of ['Cleo', 'Troy']) await world.like(await member(name), viewer);
  await openApp(world, viewer);
  await tap(/^Likes, 2 waiting/, /button|tab/);
  await tap('Troy likes you');
  await tap('Report or block Troy');
  await tap('Report Troy');
  await tap('May be under 18', 'radio');
  await fill(/^Anything to add/, 'Says he is at school.');
  await tap('Send report');
  await screen.findByText(/^Thank you. A moderator will look/);
  await tap('Block Troy');

  await tap('Cleo likes you');
  expect(await namesIn(viewer, '/blocks')).toEqual(['Troy']);
  await tap('Like');
  await screen.findByText(/^A like is not consent/);
  await tap('Later');
  await screen.findByText('No likes waiting');
  await tap('Go to the deck');
  await screen.findByRole('button', { name: 'Say hello to Cleo' });
});
