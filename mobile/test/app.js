import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import App from '../App';
import { layLine } from './line';
import { createPhone } from './phone';

/** Starts, or starts again, the whole app on a phone. */
export async function launchApp(phone, adapt) {
  const store = await phone.launch(adapt);
  phone.unmount = render(<App store={store} />).unmount;
  return phone;
}

/** The whole app on a new phone, signed in if `member` is given. Resolves to the phone. */
export const openApp = (world, member) => launchApp(createPhone(world.url, member));

/** The same, on a line that the test can break. */
export async function openAppOnLine(world, member) {
  const phone = createPhone(world.url, member);
  const line = layLine(phone);
  await launchApp(phone, line.adapt);
  return { phone, line };
}

/**
 * Waits for a control, found as a screen reader would find it, and presses it. The tab bar's
 * items are buttons on iOS and tabs on Android.
 */
export async function tap(name, role = /^(button|tab)$/) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** The system's back key on Android, and the header's button on iOS. */
export const goBack = () =>
  Platform.OS === 'android'
    ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
    : tap('Back');

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** What a screen reader says for each message on screen, in its order. */
export const spokenMessages = () =>
  screen.queryAllByRole('article').map((bubble) => bubble.props['aria-label']);
