import 'fake-indexeddb/auto';
import fc from 'fast-check';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { reaction } from 'mobx';
import { RUNS, anyBoard, storedBoard } from '../../../test/arbitraries';
import { backUp, boardOf, choose, reopened, restore } from '../../../test/backups';
import { closeBoards, seed } from '../../../test/board';
import { aNote, aRecord, anEvent, anItem } from '../../../test/records';
import { SCHEMA_VERSIONS, released, releasedBoard } from '../../../test/released';
import * as sqlite from '../../data/storage';
import * as indexedDb from '../../data/storage.web';
import { photoFiles } from '../../domain/records/photos';
import { FAMILY_TABLES, SCHEMA_VERSION } from '../../domain/records/tables';
import { isOver } from '../../domain/timers';
import { FORMAT_VERSION } from '../../formats/backup/format';
import { Album } from '../slideshow/album';
import { PhotoSweep } from '../slideshow/sweep';
import { Lock } from './lock';
import { Pin } from './pin';
import { RecentlyDeleted } from './recentlyDeleted';

const FIXTURES = join(__dirname, '../../../test/fixtures');
const aPhoto = (name) => aRecord('photos', { id: name, localUri: `${name}.jpg`, position: 0, addedAt: 0 });
const family = () => ({ events: [anEvent({})], notes: [aNote('Plumber')], photos: [aPhoto('a'), aPhoto('b')] });

/** The records, with each photo's bytes in place of its file's name. */
async function contents({ board, disk }) {
  const records = await storedBoard(board);
  const photos = records.photos.map((photo) => ({ ...photo, localUri: photoFiles(photo).map((n) => disk.get(n)) }));
  return { ...records, photos };
}

test.each([
  ['SQLite to IndexedDB', sqlite, indexedDb],
  ['IndexedDB to SQLite', indexedDb, sqlite],
])('from %s and back, a restore gives an equal board, and Undo the one before', (_name, from, to) =>
  fc.assert(
    fc.asyncProperty(anyBoard(), anyBoard(), async (first, second) => {
      closeBoards();
      // After a restart, the records come from the database and not from what was written to it.
      const source = await reopened(await boardOf(first, { open: from.openStorage, mark: 'theirs' }));
      const target = await boardOf(second, { open: to.openStorage });
      const before = await contents(target);
      await restore(target, await backUp(source));
      const undo = target.board.notices.notice.action;
      expect(await contents(target)).toEqual(await contents(source));
      const third = await boardOf({}, { open: from.openStorage });
      await restore(third, await backUp(target));
      expect(await contents(await reopened(third))).toEqual(await contents(source));
      await undo.run();
      expect(await contents(target)).toEqual(before);
      expect(target.fakes.files.state.unreleased).toBe(0);
    }),
    RUNS,
  ),
);

test.each(SCHEMA_VERSIONS)('each stored backup made by schema version %i restores whole', async (version) => {
  const names = readdirSync(join(FIXTURES, `schema-${version}`)).filter((name) => name.endsWith('.zip'));
  expect(names).toContain(version === SCHEMA_VERSION ? `backup-v${FORMAT_VERSION}.zip` : names[0]);
  const records = releasedBoard(version, FAMILY_TABLES);
  for (const name of names) {
    const target = await boardOf({});
    await restore(target, released(version, name));
    const timers = records.timers.filter((timer) => !isOver(timer, Date.now()));
    expect(await storedBoard(target.board)).toEqual({ ...records, timers });
    for (const file of records.photos.flatMap(photoFiles))
      expect(String(Buffer.from(target.disk.get(file)))).toBe(file);
  }
});

test('the documented example of a backup still restores', async () => {
  const target = await boardOf({});
  await restore(target, readFileSync(join(FIXTURES, 'backup-v1.zip')));
  const { events, listItems, photos, notes } = target.board.records;
  expect(events.all.map(({ title }) => title).sort()).toEqual(['Dentist', 'Maya 👩‍👧']);
  expect(listItems.all).toMatchObject([{ text: 'Milk', quantity: 2 }]);
  expect(notes.all).toMatchObject([{ text: 'Plumber on Friday', pinned: true }]);
  expect(target.disk.get(photos.all[0].localUri).subarray(0, 2)).toEqual(Uint8Array.of(0xff, 0xd8));
});

test('a restore can be taken back later, keeping what was added since, and that too can be taken back', async () => {
  const target = await boardOf({ notes: [aNote('Old')] });
  await restore(target, await backUp(await boardOf({ notes: [aNote('Backed up')] })));
  const { board } = await target.restart();
  await seed(board, { notes: [aNote('Since')] });
  const bin = board.get(RecentlyDeleted);
  const texts = () => board.records.notes.all.map(({ text }) => text).sort();
  await bin.bringBack((await bin.entries())[0]);
  expect(texts()).toEqual(['Old', 'Since']);
  await bin.bringBack((await bin.entries())[0]);
  expect(texts()).toEqual(['Backed up', 'Since']);
});

describe('after two restores', () => {
  const code = (text) => aNote(text, { id: 'code' });
  async function restoredTwice() {
    const shared = aNote('Shared');
    const backups = [
      await backUp(await boardOf({ notes: [code('1111'), shared] })),
      await backUp(await boardOf({ notes: [code('2222')], events: [anEvent({})] })),
    ];
    const home = await boardOf({ notes: [code('3333'), shared], listItems: [anItem('Milk')] });
    const boards = [];
    for (const bytes of backups) {
      boards.push(await storedBoard(home.board));
      await restore(home, bytes);
    }
    const bin = home.board.get(RecentlyDeleted);
    return { board: home.board, bin, boards, entries: (await bin.entries()).reverse() };
  }

  test.each([[[0, 1]], [[1, 0]]])('going back in the order %j gives each board whole', async (order) => {
    const { board, bin, boards, entries } = await restoredTwice();
    const last = await storedBoard(board);
    for (const index of order) {
      await bin.bringBack(entries[index]);
      expect(await storedBoard(board)).toEqual(boards[index]);
    }
    await bin.bringBack((await bin.entries()).at(-1));
    expect(await storedBoard(board)).toEqual(last);
  });

  test('going back overrules an edit, and keeps it', async () => {
    const { board, bin, entries } = await restoredTwice();
    await seed(board, { notes: [code('4444')] });
    await bin.bringBack(entries[0]);
    expect(board.records.notes.get('code').text).toBe('3333');
    await bin.bringBack((await bin.entries())[0]);
    expect(board.records.notes.get('code').text).toBe('4444');
  });
});

describe('an event that loses its series and calendar to a step back', () => {
  const calendars = [aRecord('calendars', { id: 'school', name: 'School', color: 'blue', importedAt: 0 })];
  const series = anEvent({ id: 'swim', rrule: 'FREQ=WEEKLY', calendarId: 'school' });
  const moved = anEvent({ id: 'moved', date: '2027-03-18', seriesId: 'swim', calendarId: 'school' });
  const alone = { ...moved, seriesId: null, calendarId: null };
  async function goBack({ board }) {
    const bin = board.get(RecentlyDeleted);
    await bin.bringBack((await bin.entries())[0]);
  }
  async function addedAfterRestore() {
    const home = await boardOf({});
    await restore(home, await backUp(await boardOf({ calendars, events: [series] })));
    await seed(home.board, { events: [moved] });
    return home;
  }

  test('stands alone after Undo', async () => {
    const { board } = await addedAfterRestore();
    await board.notices.notice.action.run();
    expect(board.records.events.all).toEqual([alone]);
  });

  test('stands alone after going back, and rejoins them when that is reversed', async () => {
    const home = await addedAfterRestore();
    const before = await storedBoard(home.board);
    await goBack(home);
    expect(home.board.records.events.all).toEqual([alone]);
    await goBack(home);
    expect(await storedBoard(home.board)).toEqual(before);
  });

  test('comes back alone if they were deleted since', async () => {
    const home = await boardOf({ calendars, events: [series, moved] });
    await restore(home, await backUp(await boardOf({ calendars, events: [series] })));
    await home.board.commit((writes) => {
      writes.remove('events', 'swim');
      writes.remove('calendars', 'school');
    });
    await goBack(home);
    expect(home.board.records.events.all).toEqual([alone]);
  });
});

test('neither a restore nor going back brings a timer that ended long ago', async () => {
  const timer = (label, fields) =>
    aRecord('timers', { label, durationSec: 60, remainingSec: 60, state: 'running', createdAt: 0, ...fields });
  const source = await boardOf({
    timers: [
      timer('Eggs', { endsAt: Date.parse('2027-03-10T12:01:00Z') }),
      timer('Roast', { endsAt: Date.parse('2027-03-10T15:00:00Z') }),
      timer('Dough', { state: 'paused' }),
    ],
  });
  const bytes = await backUp(source);
  const target = await boardOf(
    { timers: [timer('Rice', { endsAt: Date.parse('2027-03-10T14:01:00Z') })] },
    { now: '2027-03-10T14:00:00Z' },
  );
  await restore(target, bytes);
  expect(target.board.records.timers.all.map(({ label }) => label).sort()).toEqual(['Dough', 'Roast']);
  jest.setSystemTime(new Date('2027-03-12T12:00:00Z'));
  const bin = target.board.get(RecentlyDeleted);
  await bin.bringBack((await bin.entries())[0]);
  expect(target.board.records.timers.all).toEqual([]);
});

test('the PIN and Recently deleted belong to the device', async () => {
  const source = await boardOf(family());
  await source.board.get(Pin).choose('2580');
  const target = await boardOf({});
  const bytes = await backUp(source);
  expect(Buffer.from(bytes).includes('childLock') || Buffer.from(bytes).includes('binEntries')).toBe(false);
  await restore(source, await backUp(target));
  expect(source.board.get(Lock).record).toBeDefined();
});

test('going back to a whole board needs the PIN', async () => {
  const home = await boardOf({ notes: [aNote('Old')] });
  await restore(home, await backUp(await boardOf({})));
  await home.board.get(Pin).choose('2580');
  const { board } = await home.restart();
  const bin = board.get(RecentlyDeleted);
  const going = bin.bringBack((await bin.entries())[0]);
  board.get(Lock).answer(false);
  expect([(await going).ok, board.records.notes.all]).toEqual([false, []]);
});

test('restoring onto the same board copies no photo twice, and mends a missing one', async () => {
  const home = await boardOf(family());
  const bytes = await backUp(home);
  const files = new Map(home.disk);
  home.disk.delete('a.jpg');
  await restore(home, bytes);
  expect(home.disk).toEqual(files);
});

test('an unavailable photo is left out, and both the backup and its preview say so', async () => {
  const home = await boardOf(family());
  home.disk.delete('a.jpg');
  const bytes = await backUp(home);
  expect(home.board.notices.notice.text).toMatch(/1 photo was unavailable/);
  expect((await choose(home, bytes)).preview.missingPhotos).toBe(1);
});

test('a photo that throws on reading is unavailable, and stops neither a backup nor the restore that mends it', async () => {
  const home = await boardOf(family());
  const [whole, before] = [await backUp(home), await contents(home)];
  const { read } = home.fakes.photos;
  home.fakes.photos.read = (name) => (name === 'a.jpg' ? Promise.reject(new Error('NotReadableError')) : read(name));
  await backUp(home);
  expect(home.backup.state).toBeNull();
  expect(home.board.notices.notice.text).toMatch(/1 photo was unavailable/);
  await restore(home, whole);
  expect(home.board.records.photos.get('a').localUri).not.toBe('a.jpg');
  expect(await contents(home)).toEqual(before);
});

test.each(['1970-01-01T12:00:00Z', '2150-01-01T12:00:00Z'])('a clock at %s can still back up', async (now) => {
  const home = await boardOf(family(), { now });
  expect((await choose(home, await backUp(home))).preview.createdAt).toBe(Date.parse(now));
});

test('only a backup that was saved counts as the last one', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { backup, fakes } = await boardOf(family());
  fakes.files.state.onSave = 'cancelled';
  await backup.backUp();
  expect([backup.state, backup.lastBackupAt]).toEqual([null, null]);
  fakes.files.state.onSave = 'failed';
  await backup.backUp();
  expect([backup.state.fault, backup.lastBackupAt]).toEqual(['device', null]);
  fakes.files.state.onSave = 'saved';
  await Promise.all([backup.backUp(), backup.backUp()]);
  expect(fakes.files.state.saved.map(({ name }) => name)).toEqual(['family-board-2027-03-10.zip']);
  expect(backup.lastBackupAt).toBe(Date.now());
});

test.each([
  ['this tab', (board) => board.get(PhotoSweep)],
  ['another tab', (board) => new PhotoSweep(board)],
])('a restore keeps its photos though %s sweeps while it stores them', async (_name, sweepOf) => {
  const source = await boardOf(family());
  const bytes = await backUp(source);
  const target = await boardOf({});
  const sweep = sweepOf(target.board);
  const { read } = target.fakes.photos;
  target.fakes.photos.read = async (name) => {
    if (!name.startsWith('thumb')) for (let round = 0; round < 2; round++) await sweep.sweep().catch(() => {});
    return read(name);
  };
  await restore(target, bytes);
  expect(target.disk).toEqual(source.disk);
});

describe('a restore keeps its photos though another tab deletes them for good', () => {
  async function twoTabs() {
    const open = indexedDb.openStorage;
    const home = await boardOf(family(), { open });
    const [bytes, files] = [await backUp(home), new Map(home.disk)];
    await home.board.get(Album).remove(...home.board.records.photos.all);
    const other = await boardOf({}, { open, file: home.file });
    Object.assign(other.fakes.photos, home.fakes.photos);
    const bin = other.board.get(RecentlyDeleted);
    return { home, other, bytes, files, deleteAll: async () => bin.forget(await bin.entries()) };
  }

  test('just before the records are stored', async () => {
    const { home, bytes, files, deleteAll } = await twoTabs();
    await choose(home, bytes);
    const { commit } = home.board.data;
    jest.spyOn(home.board.data, 'commit').mockImplementationOnce((plan) => deleteAll().then(() => commit(plan)));
    await home.backup.restore();
    expect(home.disk).toEqual(files);
  });

  test('and is slow to finish', async () => {
    const { home, other, bytes, files, deleteAll } = await twoTabs();
    const { remove } = other.fakes.photos;
    jest
      .spyOn(other.fakes.photos, 'remove')
      .mockImplementationOnce((name) => remove(name).then(() => restore(home, bytes)));
    await deleteAll();
    expect(home.disk).toEqual(files);
  });
});

test('a cancelled restore leaves the photos that another tab has restored meanwhile', async () => {
  const source = await boardOf(family());
  const bytes = await backUp(source);
  const open = indexedDb.openStorage;
  const slow = await boardOf({}, { open });
  const other = await boardOf({}, { open, file: slow.file });
  Object.assign(other.fakes.photos, slow.fakes.photos);
  jest.spyOn(slow.fakes.photos, 'write').mockImplementationOnce(async (...file) => {
    await other.fakes.photos.write(...file);
    await restore(other, bytes);
    slow.backup.cancel();
  });
  await choose(slow, bytes);
  await slow.backup.restore();
  expect(slow.disk).toEqual(source.disk);
});

const cancelHalfWay = (backup, work) =>
  reaction(
    () => backup.state?.work === work && backup.state.percent >= 50,
    (halfWay) => halfWay && backup.cancel(),
  );

test('a cancelled backup saves nothing', async () => {
  const { backup, fakes } = await boardOf(family());
  cancelHalfWay(backup, 'saving');
  await backup.backUp();
  expect([backup.state, fakes.files.state.saved]).toEqual([null, []]);
});

test.each([
  ['cancelled', ({ backup }) => cancelHalfWay(backup, 'restoring')],
  [
    'short of room for a photo',
    ({ fakes: { photos } }) => {
      const { write } = photos;
      let room = 3;
      photos.write = (...file) => (room-- > 0 ? write(...file) : Promise.reject(new Error('full')));
    },
  ],
  [
    'short of room for the records',
    ({ board }) => jest.spyOn(board.data, 'commit').mockRejectedValueOnce(new Error('full')),
  ],
])('a restore that is %s changes nothing', async (_name, arrange) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const bytes = await backUp(await boardOf(family(), { mark: 'theirs' }));
  const target = await boardOf({ photos: [aPhoto('a')] });
  const before = [await storedBoard(target.board), new Map(target.disk)];
  await choose(target, bytes);
  arrange(target);
  await target.backup.restore();
  expect([await storedBoard(target.board), target.disk]).toEqual(before);
  expect(target.fakes.files.state.unreleased).toBe(0);
});
