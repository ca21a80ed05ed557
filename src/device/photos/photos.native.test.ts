import * as fs from '@dr.pogodin/react-native-fs';
import { AppState, Platform } from 'react-native';
import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/moved/Documents',
  exists: async () => true,
  CachesDirectoryPath: '/cache',
  readdir: async () => ['rn_image_picker_lib_temp_a b', 'rn_image_picker_lib_temp_original', 'backup.zip'],
  unlink: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

function pick(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photos.pick();
}

const android = Platform.OS === 'android';
const anAsset = (name, fields = {}) => ({
  uri: `file:///cache/rn_image_picker_lib_temp_${name}`,
  width: 9,
  fileSize: 9,
  ...fields,
});

beforeEach(() => jest.clearAllMocks());

test('refused, cancelled and failed picks are told apart', async () => {
  const answers = [{ errorCode: 'permission' }, { didCancel: true }, { errorCode: 'others' }];
  expect(await Promise.all(answers.map(pick))).toEqual(['denied', 'cancelled', 'spoilt']);
});

test('case 12: a pick leaves the cache, and is found by name wherever the app’s folder now is', async () => {
  const [good, ...bad] = await pick({
    assets: [anAsset('a%20b'), ...[{ fileSize: 0 }, { width: -1 }, { duration: 5 }].map((odd) => anAsset('c', odd))],
  });
  expect(await good.keepAs('one.jpg')).toBe('kept');
  for (const each of bad) expect(await each.keepAs('two.jpg')).toBe('unreadable');
  expect(jest.mocked(fs.moveFile).mock.calls).toEqual([
    ['/cache/rn_image_picker_lib_temp_a b', '/moved/Documents/photos/one.jpg'],
  ]);
  expect((await photos.open('one.jpg', false)).uri).toBe('file:///moved/Documents/photos/one.jpg');
  expect(jest.mocked(fs.unlink).mock.calls).toEqual(android ? [['/cache/rn_image_picker_lib_temp_original']] : []);
});

test('a picker that has closed and never answers is given up on Android', async () => {
  jest.useFakeTimers();
  jest.mocked(launchImageLibrary).mockReturnValue(new Promise(() => {}));
  const answered = jest.fn();
  void photos.pick().then(answered);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(answered).not.toHaveBeenCalled();
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  await jest.advanceTimersByTimeAsync(180_000);
  expect(answered.mock.calls).toEqual(android ? [['spoilt']] : []);
});
