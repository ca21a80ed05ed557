import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  IOSNotificationSetting,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import type { Alert, AlertStatus, Notifications } from './types';

const ANDROID = Platform.OS === 'android';

/** Android fixes a channel's sound and importance when it is first made, so a change to either needs a new id. */
const CHANNEL = {
  id: 'timers-1',
  name: 'Timers',
  sound: 'alarm',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
};

/** Android sounds a notification over the app too. This gives a board that is on screen time to cancel it and ring. */
const HEAD_START_MS = ANDROID ? 500 : 0;
/** The library throws on a time that has passed by the moment it looks. */
const TOO_SOON_MS = 100;

// A tap only opens the app, but the library warns unless something listens.
notifee.onBackgroundEvent(async () => {});

/** Android reads a notification's text as HTML. */
const asText = (text: string): string => (ANDROID ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text);

const notificationFor = ({ id, title, body }: Alert): Notification => ({
  id,
  title: asText(title),
  body: asText(body),
  android: {
    channelId: CHANNEL.id,
    // Android 7 has no channels.
    sound: CHANNEL.sound,
    importance: CHANNEL.importance,
    visibility: CHANNEL.visibility,
    category: AndroidCategory.ALARM,
    smallIcon: 'ic_notification',
    loopSound: true,
    lightUpScreen: true,
    pressAction: { id: 'default', launchActivity: 'default' },
  },
  ios: {
    sound: 'alarm.wav',
    foregroundPresentationOptions: { alert: false, badge: false, banner: false, list: false, sound: false },
  },
});

async function status(): Promise<AlertStatus> {
  const { authorizationStatus, android, ios } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  if (!ANDROID) return ios.sound === IOSNotificationSetting.ENABLED ? 'granted' : 'silent';
  // Null before the first timer, and on Android 7.
  const channel = await notifee.getChannel(CHANNEL.id);
  if (channel && (!channel.soundURI || (channel.importance ?? 0) < AndroidImportance.DEFAULT)) return 'silent';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

export const notifications: Notifications = {
  status,

  async request() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    return status();
  },

  async openSettings(problem) {
    // The library's own call does nothing on iOS, and on Android 7 opens the list of all apps.
    if (!ANDROID || +Platform.Version < 26) await Linking.openSettings();
    else if (problem === 'inexact') await notifee.openAlarmPermissionSettings();
    else await notifee.openNotificationSettings(problem === 'silent' ? CHANNEL.id : undefined);
    return 'opened';
  },

  async schedule(alert) {
    // iOS rejects a notification that it may not show.
    if (!ANDROID && ['unasked', 'denied'].includes(await status())) return;
    await notifee.createChannel(CHANNEL);
    // An alert that is showing would go on sounding beside its replacement.
    await notifee.cancelNotification(alert.id);
    // iOS drops the fraction of a second, which would be early.
    const timestamp = Math.ceil((alert.at + HEAD_START_MS) / 1000) * 1000;
    if (timestamp < Date.now() + TOO_SOON_MS) await notifee.displayNotification(notificationFor(alert));
    else
      await notifee.createTriggerNotification(notificationFor(alert), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      });
  },

  cancel: async (id) => notifee.cancelNotification(id),

  async ids() {
    const [waiting, showing] = await Promise.all([
      notifee.getTriggerNotificationIds(),
      notifee.getDisplayedNotifications(),
    ]);
    return [...waiting, ...showing.flatMap(({ notification }) => notification.id ?? [])];
  },
};
