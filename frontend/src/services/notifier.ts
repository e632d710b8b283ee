import * as Notifications from 'expo-notifications';
import type { Message, NotificationTarget, Notifier } from './notifier.types';

const CHANNEL = 'lotkeeper';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

const contentOf = ({ title, body, target }: Message) => ({ title, body, data: target, sound: true });

export const notifier: Notifier = {
  canSchedule: true,

  async allow() {
    // Android shows its prompt only once a channel exists. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Fee reminders and requests',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const permission = await Notifications.getPermissionsAsync();
    const unasked = permission.status === Notifications.PermissionStatus.UNDETERMINED;
    return (unasked ? await Notifications.requestPermissionsAsync() : permission).granted;
  },

  async show(message) {
    await Notifications.scheduleNotificationAsync({ content: contentOf(message), trigger: { channelId: CHANNEL } });
  },

  async schedule(messages) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const message of messages) {
      await Notifications.scheduleNotificationAsync({
        content: contentOf(message),
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: message.deviceMs, channelId: CHANNEL },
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
    // The tap that started the app came before anyone was listening.
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
