import Sqlite from 'better-sqlite3';
import 'fake-indexeddb/auto';
import { deleteDB } from 'idb';
import { closeSync, openSync, rmSync, writeSync } from 'node:fs';
import { storedBoard } from '../../../test/arbitraries';
import { backUp, boardOf, restore } from '../../../test/backups';
import { seed, testBoard } from '../../../test/board';
import { aNote, aRecord, anEvent } from '../../../test/records';
import { runFor } from '../../../test/runFor';
import { eraseStorage, isDamage } from '../../data/storage';
import * as indexedDb from '../../data/storage.web';
import { DAY_MS, MINUTE_MS } from '../../domain/dates';
import { PhotoSweep } from '../slideshow/sweep';
import { Backup } from './backup';
import { RecentlyDeleted } from './recentlyDeleted';
import { Snapshot } from './snapshot';

async function done(work) {
  let waiting = true;
  void work.finally(() => (waiting = false));
  while (waiting) await jest.advanceTimersByTimeAsync(1);
}

async function watched(context) {
  const { board } = context;
  const snapshot = board.get(Snapshot);
  async function pass(ms) {
    await runFor(board, ms);
    for (let round = 0; round < 2; round++) await done(snapshot.inTurn(async () => {}));
  }
  snapshot.start();
  await pass(0);
  const restart = async () => watched(await context.restart());
  return {
    ...context,
    snapshot,
    pass,
    restart,
    rescue: await snapshot.rescue(),
    kept: context.fakes.snapshots.state.kept,
  };
}

/** A board in use, with its first snapshot taken. */
async function family(options) {
  const home = await watched(await testBoard(options));
  await seed(home.board, {
    events: [anEvent({})],
    notes: [aNote('Plumber', { id: 'plumber' })],
    photos: [aRecord('photos', { localUri: 'beach.jpg', position: 0, addedAt: 0 })],
  });
  home.fakes.photos.state.files.set('beach.jpg', Uint8Array.of(1));
  await home.pass(4 * MINUTE_MS);
  return { ...home, before: await storedBoard(home.board) };
}

function lose(home) {
  rmSync(home.file);
  return home.restart();
}

/** Writes over the start of a table's first page, or of the file. */
function damage(file, table) {
  const outside = new Sqlite(file);
  const page = table ? outside.prepare('select rootpage from sqlite_master where name = ?').pluck().get(table) : 1;
  outside.close();
  const handle = openSync(file, 'r+');
  writeSync(handle, Buffer.alloc(200, 0xee), 0, 200, (page - 1) * 4096);
  closeSync(handle);
}

const texts = ({ board }) => board.records.notes.all.map(({ text }) => text).sort();

test('a snapshot is taken once a day, never at once on starting, and never of an empty board', async () => {
  let home = await family();
  await home.pass(600 * MINUTE_MS);
  expect(home.kept).toHaveLength(1);
  jest.setSystemTime(Date.now() + DAY_MS);
  home = await home.restart();
  await home.pass(MINUTE_MS);
  expect([home.kept.length, home.snapshot.offer]).toEqual([1, null]);
  await home.pass(3 * MINUTE_MS);
  expect(home.kept).toHaveLength(2);

  await home.board.commit((writes) => {
    for (const table of ['events', 'notes', 'photos']) writes.remove(table, home.board.records[table].all[0].id);
  });
  await home.pass(DAY_MS);
  expect([home.kept.length, (await home.restart()).snapshot.offer]).toEqual([2, null]);
});

test('a snapshot that finds no room is tried again an hour later', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const home = await family();
  home.fakes.snapshots.state.full = true;
  await home.pass(DAY_MS);
  home.fakes.snapshots.state.full = false;
  await home.pass(30 * MINUTE_MS);
  expect(home.kept).toHaveLength(1);
  await home.pass(31 * MINUTE_MS);
  expect(home.kept).toHaveLength(2);
});

test('a lost database is offered its snapshot, which outlasts days, restarts and sweeps until it is answered', async () => {
  const first = await family();
  let home = await lose(first);
  expect(home.snapshot.offer).toMatchObject({ empty: true, damaged: false });
  await seed(home.board, { notes: [aNote('Meanwhile')] });
  home = await home.restart();
  await home.pass(DAY_MS);
  for (let sweep = 0; sweep < 2; sweep++) await expect(home.board.get(PhotoSweep).sweep()).rejects.toThrow();
  expect([home.kept.length, home.fakes.photos.state.files.size]).toEqual([1, 1]);

  await done(Promise.all([home.rescue.accept(), home.rescue.accept()]));
  expect([await storedBoard(home.board), home.snapshot.offer]).toEqual([first.before, null]);
  await done(home.board.notices.notice.action.run());
  await home.pass(0);
  expect([texts(home), home.snapshot.asking]).toEqual([['Meanwhile'], true]);
});

test('a database that a browser deletes under a running board leaves the snapshot as it was', async () => {
  // Tabs agree on a leader through a browser's events, which Node lacks.
  const open = async (name) => ({
    ...(await indexedDb.openStorage(name)),
    followLead: (tell) => (tell(true), () => {}),
  });
  const home = await family({ open });
  await deleteDB(home.file);
  await home.pass(DAY_MS);
  expect([home.kept.length, home.snapshot.asking]).toEqual([1, true]);
  await done(home.rescue.accept());
  expect(await storedBoard(home.board)).toEqual(home.before);
});

test('a snapshot that is declined is not offered again, and waits in Recently deleted with its photos', async () => {
  const first = await family();
  let home = await lose(first);
  await done(home.rescue.decline());
  home = await home.restart();
  expect([texts(home), home.snapshot.offer]).toEqual([[], null]);
  for (let sweep = 0; sweep < 2; sweep++) await home.board.get(PhotoSweep).sweep();
  const bin = home.board.get(RecentlyDeleted);
  await bin.bringBack((await bin.entries())[0]);
  expect([await storedBoard(home.board), home.fakes.photos.state.files.size]).toEqual([first.before, 1]);
});

test('if the latest snapshot is itself damaged, the one before is offered', async () => {
  const first = await family();
  await seed(first.board, { notes: [aNote('Later')] });
  await first.pass(DAY_MS);
  first.kept[0][60] ^= 1;
  const home = await lose(first);
  await done(home.rescue.accept());
  expect(texts(home)).toEqual(['Plumber']);
});

test.each([
  ['accept', ['Plumber']],
  ['decline', ['Plumber', 'Since']],
])('a damaged file takes no snapshot, and is rebuilt when the family chooses to %s', async (answer, notes) => {
  const first = await family();
  await seed(first.board, { notes: [aNote('Since')] });
  damage(first.file, 'importLedgers');
  let home = await first.restart();
  await home.pass(DAY_MS);
  expect([home.kept.length, home.snapshot.offer.damaged]).toEqual([1, true]);
  await done(home.rescue[answer]());
  expect(home.snapshot.offer).toBeNull();
  await done(home.board.commit((writes) => writes.put('notes', { ...first.before.notes[0], pinned: true })));
  home = await home.restart();
  expect([texts(home), home.board.records.notes.get('plumber').pinned]).toEqual([notes, true]);
  expect([home.snapshot.offer, new Sqlite(home.file).pragma('integrity_check', { simple: true })]).toEqual([
    null,
    'ok',
  ]);
});

test('damage that refuses a write is found at once, and the board in memory is kept whole', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const home = await family();
  // A write from outside makes SQLite drop the pages that it holds in memory.
  new Sqlite(home.file).exec('update notes set updatedAt = updatedAt + 1; update notes set updatedAt = updatedAt - 1');
  damage(home.file, 'notes');
  await done(home.board.commit((writes) => writes.put('notes', aNote('Refused'))));
  await home.pass(0);
  await done(home.rescue.decline());
  expect(await storedBoard((await home.restart()).board)).toEqual(home.before);
});

test.each(['notes', null])('a file too damaged to open, at %p, can be erased and then restored', async (table) => {
  const first = await family();
  damage(first.file, table);
  expect(isDamage(await first.restart().catch((error) => error))).toBe(true);
  await eraseStorage(first.file);
  const home = await first.restart();
  await done(home.rescue.accept());
  expect(await storedBoard(home.board)).toEqual(first.before);
});

test('unreadable records are reported, stay in later snapshots, and are mended from them', async () => {
  const first = await family();
  await seed(first.board, { notes: [aNote('Too new for the snapshot')] });
  new Sqlite(first.file).exec(`update notes set color = 'tartan'`);
  const home = await first.restart();
  const { text, action } = home.board.notices.notice;
  expect([text, texts(home)]).toEqual(['2 saved things could not be read.', []]);
  for (let day = 0; day < 2; day++) await home.pass(DAY_MS);
  expect(home.kept).toHaveLength(3);
  const mending = action.run();
  home.board.notices.answer(true);
  await done(mending);
  expect([await storedBoard(home.board), home.snapshot.unreadable]).toEqual([first.before, 0]);
});

test('a backup holds an unreadable record as the snapshot last had it, and says how many it had to leave out', async () => {
  const first = await family();
  await seed(first.board, { notes: [aNote('Too new for the snapshot')] });
  new Sqlite(first.file).exec(`update notes set color = 'tartan'`);
  const { board, fakes } = await first.restart();
  const bytes = await backUp({ backup: board.get(Backup), fakes });
  expect(board.notices.notice.text).toMatch(/1 saved thing could not be read and was left out/);
  const target = await boardOf({});
  await restore(target, bytes);
  expect(texts(target)).toEqual(['Plumber']);
});
