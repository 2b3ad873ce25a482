// The phone's own notifications. No service is asked for a token: the phone asks our server instead.
import { mostPressing } from '@left-leaning-dating/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { t } from '../language';

const CHECK_TASK = 'check-notifications';

/** The least that either system allows. */
const CHECK_EVERY_MINUTES = 15;

/** There is one notification and one Android channel, so a new one takes the place of the last. */
const NAME = 'waiting';

/** When the newest thing that has been announced was raised. */
const ANNOUNCED_ROW = 'device.announcedUpTo';

// Android asks for the permission only once the app has a channel.
const openChannel = () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(NAME, {
    name: t('notifications.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

function standing({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

export const localNotifications = {
  /** `granted`, `unasked`, or `denied`, which only the system's settings can change. */
  permission: async () => standing(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await openChannel();
    return standing(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  /** Call it as the app's code loads: the system may run `check` with nothing else started. */
  defineCheck: (check) => defineTask(CHECK_TASK, check),

  startChecks: () =>
    BackgroundTask.registerTaskAsync(CHECK_TASK, { minimumInterval: CHECK_EVERY_MINUTES }),

  /** Also takes down whatever is shown. */
  async stopChecks() {
    await BackgroundTask.unregisterTaskAsync(CHECK_TASK);
    await localNotifications.showCount(0);
    await AsyncStorage.removeItem(ANNOUNCED_ROW);
  },

  /** Sets the icon's badge. With nothing left, the notification goes too. */
  async showCount(count) {
    await Notifications.setBadgeCountAsync(count);
    if (!count) await Notifications.dismissNotificationAsync(NAME);
  },

  /** Takes all that is unseen, newest first, and raises a notification if any of it is news. */
  async announce(unseen) {
    await localNotifications.showCount(unseen.length);
    const announced = (await AsyncStorage.getItem(ANNOUNCED_ROW)) ?? '';
    if (!unseen.length || unseen[0].createdAt <= announced) return;
    const { kind, matchId } = mostPressing(unseen);
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: NAME,
      content: { title: t('notifications.waiting'), sound: true, data: { kind, matchId } },
      trigger: Platform.OS === 'android' ? { channelId: NAME } : null,
    });
    await AsyncStorage.setItem(ANNOUNCED_ROW, unseen[0].createdAt);
  },

  /** Calls `listener({kind, matchId})` for each tap, and at once for one that nobody has heard yet. */
  watchTaps(listener) {
    function take(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
