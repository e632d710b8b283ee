// Stands in for the native half of expo-notifications, with the behaviour of its Swift and Kotlin source.
import { Platform } from 'react-native';

const IOS_KEEPS = 64;
const ios = Platform.OS === 'ios';

const fresh = () => ({
  /** What the user answers when the system asks. */
  userAllows: true,
  granted: false,
  timesAsked: 0,
  channels: new Map(),
  scheduled: [],
  delivered: [],
  lastTap: null,
});

export const centre = fresh();
export const resetCentre = () => Object.assign(centre, fresh());

function permission() {
  const { granted, timesAsked } = centre;
  // Android 13 reports "denied" before it has ever asked, and asks twice. iOS asks once.
  const status = granted ? 'granted' : ios && timesAsked === 0 ? 'undetermined' : 'denied';
  return { granted, status, canAskAgain: granted || timesAsked < (ios ? 1 : 2), expires: 'never' };
}

export const permissions = {
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (!centre.granted && permission().canAskAgain) {
      centre.timesAsked += 1;
      centre.granted = centre.userAllows;
    }
    return permission();
  },
};

export const channels = {
  setNotificationChannelAsync: async (id, channel) => void centre.channels.set(id, channel),
};

export const scheduler = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    const notification = { ...content, atMs: trigger?.timestamp, channelId: trigger?.channelId };
    if (trigger?.type !== 'date') {
      if (centre.granted) centre.delivered.push(notification);
    } else if (ios) {
      const wholeSecondMs = trigger.timestamp - (trigger.timestamp % 1000);
      if (wholeSecondMs <= Date.now()) throw new Error('time interval must be greater than 0');
      centre.scheduled = [...centre.scheduled, notification].slice(-IOS_KEEPS);
    } else if (trigger.timestamp >= Date.now()) {
      centre.scheduled = [...centre.scheduled, notification];
    }
    return identifier;
  },
  cancelAllScheduledNotificationsAsync: async () => void (centre.scheduled = []),
};

export const presenter = { dismissAllNotificationsAsync: async () => void (centre.delivered = []) };

export const emitter = Object.assign(new globalThis.expo.NativeModule(), {
  __expo_module_name__: 'ExpoNotificationsEmitter',
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
});

/** Works with the app closed too: the tap is then kept for its start. */
export function tapNotification({ title, body, data }) {
  const payload = ios ? { data } : { dataString: JSON.stringify(data) };
  centre.lastTap = { notification: { request: { content: { title, body, ...payload } } } };
  emitter.emit('onDidReceiveNotificationResponse', centre.lastTap);
}
