import * as fs from '@dr.pogodin/react-native-fs';
import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/moved/Documents',
  exists: async () => true,
  stat: async (path) => ({ size: path.includes('empty') ? 0 : 9 }),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

function pick(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photos.pick();
}

test('refused, cancelled and failed picks are told apart', async () => {
  expect([await pick({ errorCode: 'permission' }), await pick({ didCancel: true })]).toEqual(['denied', 'cancelled']);
  await expect(pick({ errorCode: 'others', errorMessage: 'Unsupported' })).rejects.toThrow('Unsupported');
});

test('case 12: a pick leaves the cache, and is found by name wherever the app’s folder now is', async () => {
  const [good, empty] = await pick({
    assets: ['a%20b', 'empty'].map((name) => ({ uri: `file:///cache/${name}`, width: 9 })),
  });
  expect([await good.keepAs('one.jpg'), await empty.keepAs('two.jpg')]).toEqual(['kept', 'unreadable']);
  expect(jest.mocked(fs.moveFile).mock.calls).toEqual([['/cache/a b', '/moved/Documents/photos/one.jpg']]);
  expect((await photos.open('one.jpg', false)).uri).toBe('file:///moved/Documents/photos/one.jpg');
});
