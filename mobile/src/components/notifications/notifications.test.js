import { DAY, MINUTE } from '@left-leaning-dating/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Text } from 'react-native';
import { launchApp, openApp, tap } from '../../../test/app';
import { createPhone } from '../../../test/phone';
import { backgroundTasks, notifications } from '../../../test/phoneParts';
import { serverForFile } from '../../../test/server';
import { defineBackgroundCheck, onceOpened } from '../../gateways/backgroundCheck';
import { localNotifications } from '../../gateways/localNotifications';
import { tokenVault } from '../../gateways/token';
import { pickLanguage } from '../../language';
import { signOut } from '../../store';
// Compiled now, and not while a test waits for it.
import '../chats/conversationScreen';

const world = serverForFile();

const unseenKinds = async (member) =>
  (await member.get('/notifications')).body.items.map(({ kind }) => kind);
const permit = (answer) => notifications.getPermissionsAsync.mockResolvedValue(answer);
const expectBadge = (count) =>
  waitFor(() => expect(notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(count));

/** A phone on which the app has been used, and is now closed. */
async function closedPhoneOf(member) {
  defineBackgroundCheck(world.url);
  await tokenVault.write(member.token);
  await localNotifications.startChecks();
  return createPhone(world.url, member);
}

beforeEach(async () => {
  await localNotifications.stopChecks();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  permit({ granted: true });
});

test('a closed app raises one neutral notification and the badge, and a tap opens the conversation from cold', async () => {
  const [ana, ben] = [await world.member(), await world.member({ displayName: 'Ben' })];
  const phone = await closedPhoneOf(ana);
  await backgroundTasks.run();
  expect(notifications.tray.size).toBe(0);

  const matchId = await world.match(ana, ben);
  await ben.say({ matchId }, 'Secret words', 'And more');
  await backgroundTasks.run();
  await backgroundTasks.run();
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect([...notifications.tray.values()].map(({ content }) => content)).toEqual([
    { title: 'Something is waiting for you', sound: true, data: { kind: 'message', matchId } },
  ]);
  await expectBadge(2);

  notifications.tap();
  await launchApp(phone);
  await screen.findByLabelText(/^Ben: Secret words/);
  await expectBadge(0);
  expect(await unseenKinds(ana)).toEqual([]);

  // A reminder is seen by opening the conversation, though nothing in it is unread.
  await tap('Back');
  await world.advance(3 * DAY + MINUTE);
  await world.runJobs();
  await expectBadge(1);
  await tap('Someone is waiting for your reply. Open');
  await expectBadge(0);

  await act(() => phone.store.dispatch(signOut()));
  expect(backgroundTasks.registered.size).toBe(0);
});

test("a like leads to Likes in its own mode, in the reader's language, and the tab's count does not see it", async () => {
  const [ana, ben] = [await world.member(), await world.member({ displayName: 'Ben' })];
  await world.like(ben, ana, 'friendship');
  const phone = await closedPhoneOf(ana);
  await pickLanguage('es');
  await backgroundTasks.run();
  expect(notifications.tray.get('waiting').content.title).toBe('Hay algo esperándote');
  await pickLanguage(null);

  await launchApp(phone);
  await screen.findByLabelText('Likes, 1 waiting');
  expect(await unseenKinds(ana)).toEqual(['like']);
  notifications.tap();
  await screen.findByRole('button', { name: /^Ben/ });
  await expectBadge(0);
  expect(await unseenKinds(ana)).toEqual([]);
});

test('a check stops for good once the session has ended', async () => {
  const ana = await world.member();
  await closedPhoneOf(ana);
  await ana.post('/auth/signout');
  await backgroundTasks.run();
  expect(backgroundTasks.registered.size).toBe(0);
});

test('an app that the system launches for a check does not start until it is opened', async () => {
  const App = onceOpened(() => <Text>Started</Text>);
  const state = AppState.currentState;
  AppState.currentState = 'background';
  render(<App />);
  expect(screen.queryByText('Started')).toBeNull();
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.lastCall[1]());
  expect(screen.getByText('Started')).toBeOnTheScreen();
});

test('permission is asked for after the first like and not at launch, and Settings shows when it is off', async () => {
  permit({ granted: false, canAskAgain: true });
  notifications.requestPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });
  await world.member();
  const phone = await openApp(world, await world.member());
  await screen.findByRole('button', { name: /^Like\b/, disabled: false });
  expect(screen.queryByText('Know when they like you back')).toBeNull();

  await tap(/^Like\b/);
  await screen.findByText('Know when they like you back');
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  permit({ granted: false, canAskAgain: false });
  await tap('Continue');
  await waitFor(() => expect(screen.queryByText('Know when they like you back')).toBeNull());
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(backgroundTasks.registered.size).toBe(0);

  await tap(/^You/);
  await tap(/^Settings/);
  await tap('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  permit({ granted: true });
  for (const inFront of [false, true]) await act(async () => phone.setInFront(inFront));
  await waitFor(() => expect(screen.queryByText('Open phone settings')).toBeNull());
  expect(backgroundTasks.registered.size).toBe(1);

  await tap('Notifications', 'switch');
  await waitFor(() => expect(backgroundTasks.registered.size).toBe(0));
});

test('while the app is in the background, a dropped socket is not opened again', async () => {
  const phone = createPhone(world.url, await world.member());
  const store = await phone.launch();
  const socketIs = (status) =>
    waitFor(() => expect(store.getState().connection.socket).toBe(status));
  await socketIs('live');
  phone.setInFront(false);
  const opened = jest.spyOn(globalThis, 'WebSocket');
  jest.useFakeTimers();
  phone.setNetwork(false);
  phone.setNetwork(true);
  jest.advanceTimersByTime(MINUTE);
  jest.useRealTimers();
  expect(opened).not.toHaveBeenCalled();
  opened.mockRestore();
  phone.setInFront(true);
  await socketIs('live');
});
