import { snapshots } from './snapshots';

const mockDisk = new Map();
let mockStepsLeft = Infinity;

jest.mock('@dr.pogodin/react-native-fs', () => {
  const step = () => {
    if (mockStepsLeft-- <= 0) throw new Error('Killed');
  };
  return {
    DocumentDirectoryPath: '/documents',
    exists: async (path) => mockDisk.has(path),
    stat: async (path) => ({ size: Buffer.from(mockDisk.get(path), 'base64').length }),
    readFile: async (path) => mockDisk.get(path),
    async writeFile(path, text) {
      mockDisk.set(path, '');
      step();
      mockDisk.set(path, text);
    },
    async unlink(path) {
      step();
      mockDisk.delete(path);
    },
    async moveFile(from, to) {
      step();
      if (mockDisk.has(to)) throw new Error('iOS will not replace a file');
      mockDisk.set(to, mockDisk.get(from));
      mockDisk.delete(from);
    },
  };
});

test.each([0, 1, 2, 3])(
  'a write stopped after %i steps leaves the last snapshot, and the next works',
  async (steps) => {
    mockDisk.clear();
    for (const day of [1, 2]) await snapshots.write(Uint8Array.of(day));
    mockStepsLeft = steps;
    await expect(snapshots.write(Uint8Array.of(3))).rejects.toThrow('Killed');
    mockStepsLeft = Infinity;
    expect((await snapshots.read())[0]).toEqual(Uint8Array.of(2));
    await snapshots.write(Uint8Array.of(4));
    expect(await snapshots.read()).toEqual([Uint8Array.of(4), Uint8Array.of(2)]);
  },
);
