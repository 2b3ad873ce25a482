import { MINUTE, SECOND } from '@left-leaning-dating/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, AppState, Modal, Platform } from 'react-native';
import { fill, launchApp, openApp, tap } from '../../../test/app';
import { matchWith } from '../../../test/conversation';
import {
  appIcons,
  localAuthentication,
  navigationBar,
  screenCapture,
} from '../../../test/discreetParts';
import { textsIn, whenLive } from '../../../test/line';
import { notifications } from '../../../test/phoneParts';
import { serverForFile } from '../../../test/server';
import { expo } from '../../../app.json';
import { localNotifications } from '../../gateways/localNotifications';
import { signOut } from '../../store';
import { THEMES } from '../../theme';
import { showToast } from '../common/toast';
// Compiled now, and not while a test waits for them.
import '../chats/conversationScreen';
import './settingsScreen';

const world = serverForFile();
const { authenticateAsync, getEnrolledLevelAsync } = localAuthentication;
const ios = Platform.OS === 'ios';
const watchers = new Set();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  answerWith(true);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    watchers.add(listener);
    return { remove: () => watchers.delete(listener) };
  });
});

const answerWith = (success) => authenticateAsync.mockResolvedValue({ success });

const become = (state, phone) =>
  act(async () => {
    AppState.currentState = state;
    // The store hears first, which is the worse order.
    phone?.setInFront(state !== 'background');
    [...watchers].forEach((listener) => listener(state));
  });

async function leaveFor(ms, phone) {
  await become('background', phone);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
  const back = become('active', phone);
  clock.mockRestore();
  await back;
}

/** Every text that a person, or a screen reader, could find. */
const shownTexts = () => screen.queryAllByText(/\p{L}/u).map(({ props }) => props.children);
const expectLocked = () => waitFor(() => expect(shownTexts()).toEqual(['Locked', 'Unlock']));
const expectSwitch = (name, checked) => screen.findByRole('switch', { name, checked });

async function openSettings(member) {
  const phone = await openApp(world, member);
  await tap(/^You/);
  await tap('Settings');
  return phone;
}

async function unlock() {
  answerWith(true);
  await tap('Unlock');
}

test('the lock hides screens, sheets and toasts, reads nothing, and keeps what was typed', async () => {
  await AsyncStorage.setItem('device.lock', 'true');
  const ana = await world.member();
  const ben = await matchWith(world, ana, 'Ben');
  const unread = async () => (await ana.get(`/matches/${ben.target.matchId}`)).body.unread;
  await ben.write('First');
  answerWith(false);

  // From cold, with a tapped notification.
  await localNotifications.announce((await ana.get('/notifications')).body.items);
  notifications.tap();
  const phone = await openApp(world, ana);
  await expectLocked();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  await tap('Unlock');
  await expectLocked();
  expect(phone.store.getState().threads.open).toEqual([]);
  await unlock();
  await screen.findByLabelText(/^Ben: First/);
  await waitFor(async () => expect(await unread()).toBe(false));
  await whenLive(phone);

  // Under a minute away it asks nothing, though it hid as it left.
  await fill('Message', 'Half a thought');
  authenticateAsync.mockClear();
  await become('background', phone);
  expect(shownTexts()).toEqual([]);
  await leaveFor(50 * SECOND, phone);
  expect(shownTexts()).toContain('First');
  expect(authenticateAsync).not.toHaveBeenCalled();

  answerWith(false);
  await leaveFor(MINUTE, phone);
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await ben.write('Second');
  await waitFor(() => expect(textsIn(phone, ben.target)).toContain('Second'));
  act(() => showToast('Ben liked you'));
  await whenLive(phone);
  await expectLocked();
  expect(spoken).not.toHaveBeenCalled();
  expect(phone.store.getState().threads.focused).toBeNull();
  expect(await unread()).toBe(true);
  await unlock();
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  await waitFor(async () => expect(await unread()).toBe(false));

  // A clock that was set back proves nothing. The open sheet is still there afterwards.
  await tap('Conversation menu');
  await screen.findByText('Meeting up?');
  answerWith(false);
  await leaveFor(-5 * MINUTE, phone);
  await expectLocked();
  await unlock();
  await screen.findByText('Meeting up?');
});

test('a sheet that falls due behind the lock waits, and a phone with no passcode left opens', async () => {
  await AsyncStorage.setItem('device.lock', 'true');
  const ana = await world.member();
  const phone = await openApp(world, ana);
  await whenLive(phone);
  answerWith(false);
  await leaveFor(MINUTE, phone);
  const matchId = await world.match(ana, await world.member());
  await waitFor(() => expect(phone.store.getState().matches.byId).toHaveProperty(matchId));
  await expectLocked();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(ios ? 0 : 1);
  getEnrolledLevelAsync.mockResolvedValueOnce(0);
  await tap('Unlock');
  await screen.findByRole('button', { name: 'Open conversation' });
});

test('Settings has the lock, the cover, the icon and the theme, which outlast sign-out', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const phone = await openSettings(await world.member());

  // The cover is on until it is turned off.
  expect([...screenCapture.hiding]).toEqual([ios ? 'switcher' : 'capture']);
  await become('inactive');
  expect(screen.queryAllByTestId('shield')).toHaveLength(ios ? 1 : 0);
  await become('active');
  await tap('Hide in the app switcher', 'switch');
  await waitFor(() => expect(screenCapture.hiding.size).toBe(0));
  await become('inactive');
  expect(screen.queryByTestId('shield')).toBeNull();
  await leaveFor(MINUTE);
  expect(authenticateAsync).not.toHaveBeenCalled();

  await screen.findByText(ios ? /^iOS still shows the app's name/ : /calls it “Agenda”/);
  appIcons.setAlternateAppIcon.mockRejectedValueOnce(new Error('Refused'));
  await tap(/^Plain icon/, 'switch');
  await screen.findByText(/couldn't save that/);
  await tap(/^Plain icon/, 'switch');
  await expectSwitch(/^Plain icon/, true);
  expect(appIcons.getAppIconName()).toBe('Plain');

  getEnrolledLevelAsync.mockResolvedValueOnce(0);
  await tap('Lock the app', 'switch');
  await screen.findByText(/^First set a passcode/);
  await tap('Lock the app', 'switch');
  await expectSwitch('Lock the app', true);
  answerWith(false);
  await tap('Lock the app', 'switch');
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(2));

  await tap(/^Theme/);
  await tap('Dark', 'radio');
  await screen.findByRole('button', { name: 'Theme, Dark' });

  await tap('Version and licences');
  await screen.findByText(`Version ${expo.version}`);
  await tap(/^@expo-google-fonts\/poppins/);
  await screen.findByText(/SIL OPEN FONT LICENSE/);

  await act(() => phone.store.dispatch(signOut()));
  setColorScheme.mockClear();
  await launchApp(phone);
  await expectLocked();
  expect(screen.getByTestId('shield')).toHaveStyle({ backgroundColor: THEMES.dark.colors.page });
  expect(setColorScheme.mock.calls).toEqual([['dark']]);
  expect(navigationBar.NavigationBar.setStyle.mock.lastCall).toEqual(ios ? undefined : ['light']);
  expect(screenCapture.hiding.size).toBe(0);
});
