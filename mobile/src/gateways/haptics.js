import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A phone without a motor refuses, and nothing depends on the buzz.
const quietly = (buzz) => () => void buzz().catch(() => {});

export const haptics = {
  tick: quietly(() => selectionAsync()),
  thud: quietly(() => impactAsync(ImpactFeedbackStyle.Medium)),
  cheer: quietly(() => notificationAsync(NotificationFeedbackType.Success)),
};
