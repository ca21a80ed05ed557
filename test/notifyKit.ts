import { TurboModuleRegistry } from 'react-native';
import type { Spec } from 'react-native-notify-kit/dist/specs/NativeNotifeeModule';

/** notify-kit's native half. The library's own JavaScript, with its validation, runs above it. */
export const notifyKit = {
  reset() {
    this.settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: { sound: 1 } };
    this.answer = 1;
    this.channel = null;
    this.waiting = new Map();
    this.showing = new Map();
    this.opened = [];
  },
  /** What the system does while the app sleeps. */
  deliver() {
    for (const [id, { notification, trigger }] of this.waiting) {
      if (trigger.timestamp > Date.now()) continue;
      this.waiting.delete(id);
      this.showing.set(id, notification);
    }
  },
};

function remove(id) {
  notifyKit.waiting.delete(id);
  notifyKit.showing.delete(id);
}

export const nativeNotifyKit = {
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => notifyKit.settings,
  requestPermission: async () => Object.assign(notifyKit.settings, { authorizationStatus: notifyKit.answer }),
  async createChannel(channel) {
    notifyKit.channel ??= { ...channel, soundURI: `android.resource://app/raw/${channel.sound}` };
  },
  getChannel: async () => notifyKit.channel,
  async createTriggerNotification(notification, trigger) {
    notifyKit.waiting.set(notification.id, { notification, trigger });
  },
  displayNotification: async (notification) => void notifyKit.showing.set(notification.id, notification),
  cancelNotification: async (id) => remove(id),
  cancelAllNotificationsWithIds: async (ids) => ids.forEach(remove),
  getTriggerNotificationIds: async () => [...notifyKit.waiting.keys()],
  getDisplayedNotifications: async () => [...notifyKit.showing].map(([id, notification]) => ({ id, notification })),
  openAlarmPermissionSettings: async () => void notifyKit.opened.push('alarms'),
  openNotificationSettings: async (channelId) => void notifyKit.opened.push(channelId ?? 'notifications'),
} satisfies Partial<Spec>;

/** Puts the stand-in in place, and answers our module on top of it. */
export function onNotifyKit() {
  notifyKit.reset();
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name === 'NotifeeApiModule' ? nativeNotifyKit : getEnforcing(name)));
  return require('../src/device/notifications/notifications').notifications;
}
