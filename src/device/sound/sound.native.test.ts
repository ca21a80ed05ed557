import { NativeModules, Platform } from 'react-native';
import type { Spec as AndroidSpec } from 'react-native-sound/src/NativeSoundAndroid';
import type { Spec as IosSpec } from 'react-native-sound/src/NativeSoundIOS';

const players = new Map();
let device;

// The library's own JavaScript runs above this.
NativeModules.RNSound = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({ MainBundlePath: '/apps/Family Board.app' }),
  setCategory: (...category) => (device.category = category),
  setActive: (active) => (device.active = active),
  getSystemVolume: (answer) => answer(device.volume),
  prepare(file, key, _options, done) {
    if (!device.missing) players.set(key, { file, category: device.category, plays: 0, loops: false });
    setImmediate(() => (device.missing ? done({ code: -1, message: 'resource not found' }) : done(null, {})));
  },
  setLooping: (key, loops) => (players.get(key).loops = loops),
  setNumberOfLoops: (key, count) => (players.get(key).loops = count < 0),
  play: (key, end) => Object.assign(players.get(key), { end, plays: players.get(key).plays + 1 }),
  release: (key) => players.delete(key),
} satisfies Partial<AndroidSpec & IosSpec>;

const { sound } = require('./sound');

beforeEach(() => (device = { volume: 0.5, missing: false }));
afterEach(() => expect(players.size).toBe(0));

test('the alarm loops where silent mode cannot mute it, on one player however often it is asked', async () => {
  await Promise.all([sound.ring(), sound.ring()]);
  expect([...players.values()]).toMatchObject([
    Platform.select({
      android: { file: 'alarm', category: ['Alarm', true], loops: true, plays: 2 },
      ios: { file: '/apps/Family%20Board.app/alarm.wav', category: ['Playback', false], loops: true, plays: 2 },
    }),
  ]);
  await sound.silence();
});

test('an alarm that is silenced while it loads does not go on', async () => {
  await Promise.all([sound.ring(), sound.silence()]);
  expect(players.size).toBe(0);
});

test.each([true, false])('a chime that ends (well: %s) leaves the alarm sounding', async (well) => {
  await sound.ring();
  expect(await sound.chime()).toBe('played');
  const chime = [...players.values()][1];
  expect(chime).toMatchObject({ file: expect.stringContaining('chime'), loops: false });
  chime.end(well);
  expect([players.size, device.active]).toEqual([1, undefined]);
  await sound.silence();
});

test('a file that will not load rejects, and is tried again', async () => {
  device.missing = true;
  for (const method of ['ring', 'chime', 'sample', 'readiness'])
    await expect(sound[method]()).rejects.toThrow('resource not found');
  await sound.silence();
  device.missing = false;
  expect(await sound.ring()).toBe('played');
  await sound.silence();
});

test('no volume means muted on iOS; on Android it is not the alarm’s volume', async () => {
  expect(await sound.readiness()).toBe('ready');
  device.volume = 0;
  expect(await sound.readiness()).toBe(Platform.select({ ios: 'muted', android: 'ready' }));
});

test('checking the volume leaves another app’s music playing, and never weakens an alarm or a chime', async () => {
  const loud = Platform.select({ ios: 'Playback', android: 'Alarm' });
  await sound.readiness();
  expect(device.category[0]).toBe(Platform.select({ ios: 'Ambient', android: 'Alarm' }));
  await Promise.all([sound.readiness(), sound.ring(), sound.readiness()]);
  expect(device.category[0]).toBe(loud);
  await sound.silence();
  await Promise.all([sound.chime(), sound.readiness()]);
  expect(device.category[0]).toBe(loud);
  players.forEach((player) => player.end(true));
});
