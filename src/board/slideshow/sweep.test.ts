import 'fake-indexeddb/auto';
import { boardOf, reopened } from '../../../test/backups';
import { seed, testBoard } from '../../../test/board';
import { aRecord } from '../../../test/records';
import { runFor } from '../../../test/runFor';
import { openStorage } from '../../data/storage.web';
import { MINUTE_MS } from '../../domain/dates';
import { RecentlyDeleted } from '../safety/recentlyDeleted';
import { Album } from './album';
import { startSlideshowEffects } from './effects';
import { PhotoSweep } from './sweep';

const [a, b, c] = ['a', 'b', 'c'].map((id) =>
  aRecord('photos', { id, localUri: `${id}.jpg`, position: 0, addedAt: 0 }),
);
const pictures = ({ disk }) => [...disk.keys()].filter((name) => !name.startsWith('thumb'));

async function withDeleted(...photos) {
  const home = await boardOf({ photos });
  await home.board.get(Album).remove(...photos);
  const bin = home.board.get(RecentlyDeleted);
  return { ...home, bin, entries: await bin.entries() };
}

test('deleting for good frees files at once, but none that is in use or awaits its record', async () => {
  const home = await withDeleted(a, b, c);
  await seed(home.board, { photos: [b, c] });
  await home.board.get(Album).remove(c);
  home.disk.set('arriving.jpg', Uint8Array.of(1));
  await home.bin.forget(home.entries);
  expect([pictures(home), home.disk.has('thumb-a.jpg')]).toEqual([['b.jpg', 'c.jpg', 'arriving.jpg'], false]);
});

test('a photo keeps its files though another tab brings it back in the middle of the check', async () => {
  const { board, file, disk } = await boardOf({ photos: [a] }, { open: openStorage });
  await board.get(Album).remove(a);
  const bin = (await boardOf({}, { open: openStorage, file })).board.get(RecentlyDeleted);
  const { readCold } = board.data;
  jest.spyOn(board.data, 'readCold').mockImplementation(async (table, where) => {
    if (table === 'binEntries') await bin.bringBack((await bin.entries())[0]);
    return readCold(table, where);
  });
  await board.get(PhotoSweep).release([...disk.keys()]);
  expect(disk.size).toBe(2);
});

test('a new photo has its file though another tab sweeps while this one is frozen', async () => {
  const { board, file, fakes } = await testBoard({ open: openStorage });
  const other = await testBoard({ open: openStorage, file });
  const { state } = fakes.photos;
  other.fakes.photos.state.files = state.files;
  state.picks = ['beach.jpg'];
  jest.spyOn(board, 'commit').mockImplementationOnce(async (plan) => {
    for (let round = 0; round < 2; round++) await other.board.get(PhotoSweep).sweep();
    return board.commit(plan);
  });
  await board.get(Album).add();
  expect([...state.files.keys()]).toEqual([board.records.photos.all[0].localUri]);
});

test('files that the snapshot may need stay, and go within minutes of a later start', async () => {
  const first = await withDeleted(a);
  first.board.get(PhotoSweep).inDoubt = true;
  await first.bin.forget(first.entries);
  expect(pictures(first)).toEqual(['a.jpg']);
  const { board, disk } = await reopened(first);
  startSlideshowEffects(board);
  for (let minute = 0; minute < 15; minute++) await runFor(board, MINUTE_MS);
  expect(disk.size).toBe(0);
});

test('a damaged entry stops the sweep until it is deleted for good', async () => {
  const { board, bin, entries, disk } = await withDeleted(a);
  const [part] = await board.data.readCold('binParts');
  await seed(board, { binParts: [{ ...part, text: '[[' }] });
  for (let round = 0; round < 2; round++) await expect(board.get(PhotoSweep).sweep()).rejects.toThrow();
  expect([(await bin.bringBack(entries[0])).problem.code, disk.size]).toEqual(['unreadable', 2]);
  await bin.forget(entries);
  for (let round = 0; round < 2; round++) await board.get(PhotoSweep).sweep();
  expect(disk.size).toBe(0);
});
