import { Linking, Platform } from 'react-native';
import { freezeTime } from '../../../test/board';
import { nativeNotifyKit, notifyKit, onNotifyKit } from '../../../test/notifyKit';

const NOW = Date.parse('2027-03-10T12:00:00Z');
const alert = (ms, title = 'Pasta') => ({ id: 'timer-1', at: NOW + ms, title, body: 'Done' });
let notifications;

beforeEach(() => {
  freezeTime(new Date(NOW).toISOString());
  notifications = onNotifyKit();
});

test('an alert is an alarm-clock trigger on a whole second, never early, with our sound', async () => {
  await notifications.schedule(alert(60_200));
  const { notification, trigger } = notifyKit.waiting.get('timer-1');
  expect(trigger).toMatchObject({ timestamp: NOW + 61_000, alarmManager: { type: 4 } });
  expect(notification).toMatchObject(
    Platform.select({
      android: { android: { channelId: 'timers-1', sound: 'alarm', smallIcon: 'ic_notification', loopSound: true } },
      ios: { ios: { sound: 'alarm.wav', foregroundPresentationOptions: { sound: false, banner: false } } },
    }),
  );
  expect(notifyKit.channel).toEqual(
    Platform.select({ android: expect.objectContaining({ id: 'timers-1', sound: 'alarm', importance: 4 }), ios: null }),
  );
});

test('a time that has passed shows at once, and a new time takes it away', async () => {
  await notifications.schedule(alert(-5000));
  expect([notifyKit.showing.size, await notifications.ids()]).toEqual([1, ['timer-1']]);
  await notifications.schedule(alert(60_000));
  expect([notifyKit.showing.size, await notifications.ids()]).toEqual([0, ['timer-1']]);
  await notifications.cancel('timer-1');
  expect(await notifications.ids()).toEqual([]);
});

test('a label stays text', async () => {
  await notifications.schedule(alert(60_000, '<b>Mac & cheese'));
  expect(notifyKit.waiting.get('timer-1').notification.title).toBe(
    Platform.select({ android: '&lt;b>Mac &amp; cheese', ios: '<b>Mac & cheese' }),
  );
});

test.each([
  [1, 'granted'],
  [0, 'denied'],
  [-1, 'unasked'],
])('the prompt’s answer %d is %s', async (answer, status) => {
  notifyKit.settings.authorizationStatus = -1;
  notifyKit.answer = answer;
  expect([await notifications.status(), await notifications.request()]).toEqual(['unasked', status]);
});

test('a refusal is no failure, and iOS is then handed nothing', async () => {
  notifyKit.settings.authorizationStatus = 0;
  await notifications.schedule(alert(60_000));
  expect(notifyKit.waiting.size).toBe(Platform.select({ android: 1, ios: 0 }));
});

test('refused exact alarms and a silenced sound are noticed', async () => {
  notifyKit.settings.android.alarm = 0;
  expect(await notifications.status()).toBe(Platform.select({ android: 'inexact', ios: 'granted' }));
  notifyKit.settings.ios.sound = 0;
  for (const channel of [{ importance: 4 }, { importance: 2, soundURI: 'x' }, { importance: 0, soundURI: 'x' }]) {
    notifyKit.channel = channel;
    expect(await notifications.status()).toBe('silent');
  }
});

test('each problem opens the page that mends it', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => void notifyKit.opened.push('app'));
  for (const problem of ['denied', 'inexact', 'silent']) await notifications.openSettings(problem);
  expect(notifyKit.opened).toEqual(
    Platform.select({ android: ['notifications', 'alarms', 'timers-1'], ios: ['app', 'app', 'app'] }),
  );
});

test('a native failure rejects', async () => {
  jest.spyOn(nativeNotifyKit, 'createTriggerNotification').mockRejectedValue(new Error('no database'));
  await expect(notifications.schedule(alert(60_000))).rejects.toThrow('no database');
});
