import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

/** Holds the system's own parts, such as pickers and the keyboard, to `light` or `dark`, or not. */
export const holdScheme = (choice) => Appearance.setColorScheme(choice ?? 'unspecified');

/** Paints what lies around and behind the app's views. */
export function paintWindow({ dark, colors }) {
  setBackgroundColorAsync(colors.page).catch(() => {});
  // The style is that of the buttons.
  if (Platform.OS === 'android') NavigationBar.setStyle(dark ? 'light' : 'dark');
}
