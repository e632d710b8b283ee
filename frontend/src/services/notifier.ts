import { SECOND_MS } from '@lotkeeper/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Message, NotificationTarget, Notifier } from './notifier.types';

const CHANNEL = 'lotkeeper';
/** iOS rounds an instant down to its second, and throws if that has passed. Android drops it silently. */
const LEAST_NOTICE_MS = 2 * SECOND_MS;

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

const contentOf = ({ title, body, target }: Message) => ({ title, body, data: target, sound: true });

// Not `granted`, which on Android ignores the app's switch in the system's settings.
const isGranted = ({ status }: Notifications.NotificationPermissionsStatus) =>
  status === Notifications.PermissionStatus.GRANTED;

export const notifier: Notifier = {
  canSchedule: true,

  isAllowed: async () => isGranted(await Notifications.getPermissionsAsync()),

  async allow() {
    // Android shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Fee reminders and requests',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const permission = await Notifications.getPermissionsAsync();
    // The status cannot tell whether to ask: Android reports "denied" before it has ever asked.
    const mayAsk = !permission.granted && permission.canAskAgain;
    return isGranted(mayAsk ? await Notifications.requestPermissionsAsync() : permission);
  },

  async show(message) {
    await Notifications.scheduleNotificationAsync({ content: contentOf(message), trigger: { channelId: CHANNEL } });
  },

  async schedule(messages) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const message of messages) {
      const date = Math.max(message.deviceMs, Date.now() + LEAST_NOTICE_MS);
      await Notifications.scheduleNotificationAsync({
        content: contentOf(message),
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
      });
    }
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as NotificationTarget);
    };
    // The tap that started the app came before anyone was listening. It waits for the navigator around the listener,
    // which would undo a move that is made while it mounts.
    const launch = setTimeout(() => {
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) open(launchedBy);
    });
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => {
      clearTimeout(launch);
      subscription.remove();
    };
  },
};
