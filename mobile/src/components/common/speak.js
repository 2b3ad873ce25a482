import { AccessibilityInfo } from 'react-native';

export const speak = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
