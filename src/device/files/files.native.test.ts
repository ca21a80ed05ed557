import type * as Fs from '@dr.pogodin/react-native-fs';
import type * as Picker from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { files } from './files';

const mockDisk = new Map<string, Buffer>();
const mockPlatform = Platform;
const mockNative = { pick: jest.fn(), keepLocalCopy: jest.fn(), saveDocument: jest.fn(), writeDocuments: jest.fn() };

// The picker's own JavaScript runs; only its native half is replaced.
jest.mock('../../../node_modules/@react-native-documents/picker/src/spec/NativeDocumentPicker', () => ({
  get NativeDocumentPicker() {
    return mockNative;
  },
}));
jest.mock('@react-native-documents/picker', (): typeof Picker =>
  jest.requireActual('../../../node_modules/@react-native-documents/picker/src'),
);

jest.mock('@dr.pogodin/react-native-fs', (): Partial<typeof Fs> => ({
  CachesDirectoryPath: '/app data/cache',
  mkdir: async () => {},
  writeFile: async (path, text) => void mockDisk.set(path, Buffer.from(text, 'base64')),
  appendFile: jest.fn(async (path, text) => {
    mockDisk.set(path, Buffer.concat([mockDisk.get(path), Buffer.from(text, 'base64')]));
  }),
  stat: async (path) => ({ size: mockDisk.get(path).length }) as Fs.StatResultT,
  async read(path, length, position) {
    const bytes = mockDisk.get(path);
    if (mockPlatform.OS === 'android' && position >= bytes.length) throw new Error('ArrayIndexOutOfBounds');
    const end = length === 0 && mockPlatform.OS === 'ios' ? undefined : position + length;
    return bytes.subarray(position, end).toString('base64');
  },
  async unlink(path) {
    const inside = [...mockDisk.keys()].filter((name) => name.startsWith(path));
    if (inside.length === 0) throw new Error('File does not exist');
    inside.forEach((name) => mockDisk.delete(name));
  },
}));

const coded = (code) => Object.assign(new Error(code), { code });
const picks = (size) => mockNative.pick.mockResolvedValue([{ uri: 'content://x/1', name: '../My file.zip', size }]);
const copyFails = () => mockNative.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data' }]);
/** The call that shows the system's dialog. */
const dialog = () => (Platform.OS === 'android' ? mockNative.saveDocument : mockNative.writeDocuments);
const save = (produce = (write) => write(Uint8Array.of(1))) => files.save('my board.zip', 'application/zip', produce);

beforeEach(() => {
  mockDisk.clear();
  Object.values(mockNative).forEach((method) => method.mockReset());
  mockNative.saveDocument.mockResolvedValue({ uri: 'content://target' });
  mockNative.writeDocuments.mockResolvedValue([{ uri: 'content://target', name: 'x', error: null }]);
});

describe('picking', () => {
  test.each([5, null, 0])('a file stated as %p bytes is read from a copy, which release removes', async (size) => {
    picks(size);
    mockDisk.set('/app data/cache/UUID/picked', Buffer.from([1, 2, 3, 4, 255]));
    mockNative.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///app%20data/cache/UUID/picked' },
    ]);
    const file = await files.pick();
    expect(mockNative.keepLocalCopy.mock.calls[0][0].files[0].fileName).toBe('picked');
    expect(file).toMatchObject({ name: '../My file.zip', size: 5 });
    const reads = await Promise.all([file.read(3, 100), file.read(5, 1), file.read(1, 0)]);
    expect(reads.map((bytes) => [...bytes])).toEqual([[4, 255], [], []]);
    await file.release();
    await file.release();
    expect(mockDisk.size).toBe(0);
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s is "cancelled"', async (code) => {
    mockNative.pick.mockRejectedValue(coded(code));
    expect(await files.pick()).toBe('cancelled');
  });

  test('an empty answer is "cancelled"', async () => {
    mockNative.pick.mockResolvedValue([]);
    expect(await files.pick()).toBe('cancelled');
  });

  test.each(['UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])('%s rejects', async (code) => {
    mockNative.pick.mockRejectedValue(coded(code));
    await expect(files.pick()).rejects.toThrow(code);
  });

  test('a failed copy rejects, unless the file is just empty', async () => {
    copyFails();
    picks(9);
    await expect(files.pick()).rejects.toThrow('No data');
    picks(0);
    expect(await (await files.pick()).read(0, 10)).toHaveLength(0);
  });

  test('a huge file gives its size without being copied', async () => {
    picks(5e9);
    expect((await files.pick()).size).toBe(5e9);
    expect(mockNative.keepLocalCopy).not.toHaveBeenCalled();
  });
});

describe('saving', () => {
  afterEach(() => expect(mockDisk.size).toBe(0));

  test('the system is handed the whole file, by an encoded address', async () => {
    let handed;
    mockNative.writeDocuments.mockImplementation(async () => {
      handed = [...[...mockDisk.values()][0]];
      return [{ uri: 'content://target', error: null }];
    });
    const outcome = await save(async (write) => {
      await write(Uint8Array.of(9, 1, 2).subarray(1));
      await write(Uint8Array.of(250));
    });
    expect([outcome, handed]).toEqual(['saved', [1, 2, 250]]);
    expect(dialog()).toHaveBeenCalledWith({
      sourceUris: [expect.stringMatching(/^file:\/\/\/app%20data\/cache\/outbox\/\w+\/my%20board\.zip$/)],
      fileName: 'my board.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('a second save, while the first one’s dialog is open, leaves the first one’s file', async () => {
    mockDisk.set('/app data/cache/outbox/left/by a kill.zip', Buffer.of(7));
    let during;
    dialog().mockRejectedValue(coded('ASYNC_OP_IN_PROGRESS'));
    dialog().mockImplementationOnce(async () => {
      during = [await save((write) => write(Uint8Array.of(2))), [...mockDisk.values()]];
      throw coded('OPERATION_CANCELED');
    });
    await save();
    expect(during).toEqual(['cancelled', [Buffer.of(1)]]);
  });

  test('closing the dialog is "cancelled"', async () => {
    dialog().mockRejectedValue(coded('OPERATION_CANCELED'));
    expect(await save()).toBe('cancelled');
  });

  test('a destination that refuses or reports an error rejects', async () => {
    mockNative.writeDocuments.mockResolvedValue([{ uri: 'content://target', error: 'No output stream' }]);
    await expect(save()).rejects.toThrow('No output stream');
    mockNative.writeDocuments.mockRejectedValue(coded('EUNSPECIFIED'));
    await expect(save()).rejects.toThrow('EUNSPECIFIED');
  });

  test('a file that was stopped or not written whole is never offered', async () => {
    await expect(save(() => Promise.reject(new Error('stopped')))).rejects.toThrow('stopped');
    require('@dr.pogodin/react-native-fs').appendFile.mockResolvedValueOnce(undefined);
    await expect(save()).rejects.toThrow('not written whole');
    expect(dialog()).not.toHaveBeenCalled();
  });
});
