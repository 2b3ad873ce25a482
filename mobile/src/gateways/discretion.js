// What a phone offers against an onlooker. A browser has none of it, and never loads this.
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import plain from '../../assets/plain.json';
import { t } from '../language';

/** Resolves to `confirmed`, `refused`, or `unprotected` on a phone with no passcode to ask for. */
export async function askForOwner() {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unprotected';
    const words = { promptMessage: t('lock.prompt'), cancelLabel: t('common.cancel') };
    return (await authenticateAsync(words)).success ? 'confirmed' : 'refused';
  } catch {
    return 'refused';
  }
}

/**
 * Android blanks the window in its switcher, and in screenshots too. iOS only blurs, and misses
 * open sheets, so there the app also draws a cover, and this stands in while that is on its way.
 */
export function hideFromSwitcher(hidden) {
  if (Platform.OS === 'ios')
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  return hidden
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const plainIcon = {
  /** What Android's launcher calls the app then. */
  name: plain.name,
  isOn: () => getAppIconName() === plain.icon,
  set: (on) => setAlternateAppIcon(on ? plain.icon : null),
};
