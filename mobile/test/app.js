import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createPhone } from './phone';

/** Starts, or starts again, the whole app on a phone. */
export async function launchApp(phone, adapt) {
  const store = await phone.launch(adapt);
  phone.unmount = render(<App store={store} />).unmount;
  return phone;
}

/** The whole app on a new phone, signed in if `member` is given. Resolves to the phone. */
export const openApp = (world, member) => launchApp(createPhone(world.url, member));

/**
 * Waits for a control, found as a screen reader would find it, and presses it. The tab bar's
 * items are buttons on iOS and tabs on Android.
 */
export async function tap(name, role = /^(button|tab)$/) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** What a screen reader says for each message on screen, in its order. */
export const spokenMessages = () =>
  screen.queryAllByRole('article').map((bubble) => bubble.props['aria-label']);
