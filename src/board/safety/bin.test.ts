import Sqlite from 'better-sqlite3';
import 'fake-indexeddb/auto';
import fc from 'fast-check';
import { when } from 'mobx';
import { RUNS, anyBoard, storedBoard } from '../../../test/arbitraries';
import { closeBoards, seed, testBoard } from '../../../test/board';
import { aNote, aRecord, anEvent, anItem } from '../../../test/records';
import { runFor } from '../../../test/runFor';
import * as sqlite from '../../data/storage';
import * as indexedDb from '../../data/storage.web';
import { DAY_MS } from '../../domain/dates';
import { BIN_LIMITS, overdue } from '../../domain/safety/binEntries';
import { Bin } from './bin';
import { startSafetyEffects } from './effects';
import { RecentlyDeleted } from './recentlyDeleted';

const discard = (board, table, records, name = 'Things') =>
  board.get(Bin).discard({ name, table }, (writes) => records.forEach(({ id }) => writes.remove(table, id)));
const entries = (board) => board.get(RecentlyDeleted).entries();
const names = async (board) => (await entries(board)).map((entry) => entry.name);
const bringBack = async (board, index = 0) => board.get(RecentlyDeleted).bringBack((await entries(board))[index]);
const undo = (board) => board.notices.notice.action.run();
const aKey = (label, position) => aRecord('shortcutKeys', { label, position });

async function boardWith(tables, options) {
  const context = await testBoard(options);
  await seed(context.board, tables);
  return context;
}

test.each([
  ['SQLite', sqlite],
  ['IndexedDB', indexedDb],
])('on %s, any change and then Undo gives the board before it', (_name, { openStorage }) =>
  fc.assert(
    fc.asyncProperty(anyBoard(), anyBoard(), fc.boolean(), async (first, second, later) => {
      closeBoards();
      const context = await boardWith(first, { open: openStorage });
      let { board } = context;
      const before = await storedBoard(board);
      await board.get(Bin).discard({ name: 'All', table: 'events' }, (writes) => {
        for (const [table, records] of Object.entries(second)) {
          first[table].forEach(({ id }) => writes.remove(table, id));
          records.forEach((record) => writes.put(table, record));
        }
      });
      fc.pre(board.notices.notice !== null);
      if (later) await bringBack((board = (await context.restart()).board));
      else await undo(board);
      expect(await storedBoard(board)).toEqual(before);
      expect(await board.data.readCold('binParts')).toEqual([]);
    }),
    RUNS,
  ),
);

test('a deletion and its entry are stored together or not at all', async () => {
  const note = aNote('Plumber');
  const batches = [];
  const open = async (file) => {
    const storage = await sqlite.openStorage(file);
    const adapter = await storage.adapter();
    const batch = adapter.batch.bind(adapter);
    adapter.batch = (operations, done) => (batches.push(operations.map(([, table]) => table)), batch(operations, done));
    return storage;
  };
  const { board } = await boardWith({ notes: [note] }, { open });
  batches.length = 0;
  const outcome = await discard(board, 'notes', [note], 'Plumber');
  expect(batches).toEqual([expect.arrayContaining(['notes', 'binEntries', 'binParts'])]);
  expect(outcome.changes).toEqual([{ table: 'notes', id: note.id, before: note, after: null }]);
  expect(board.notices.notice.text).toBe('Deleted “Plumber”');
});

test.each([
  [true, 0],
  [false, 1],
])('a deletion that storage cannot keep asks to delete for good, and the answer %p leaves %i', async (answer, left) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const photo = aRecord('photos', { localUri: 'a.jpg', position: 0, addedAt: 0 });
  const { board, fakes, file } = await boardWith({ photos: [photo] });
  const files = fakes.photos.state.files.set('a.jpg', Uint8Array.of(1));
  new Sqlite(file).exec(`create trigger full before insert on binParts begin select raise(abort, 'disk full'); end`);
  when(
    () => board.notices.question?.title === 'Delete “A photo” for good?',
    () => board.notices.answer(answer),
  );
  const { ok } = await discard(board, 'photos', [photo], 'A photo');
  expect([ok, (await storedBoard(board)).photos.length, files.size]).toEqual([answer, left, left]);
});

test('a refused or empty plan leaves no entry and offers nothing', async () => {
  const { board } = await testBoard();
  const refused = await board.get(Bin).discard({ name: 'x', table: 'notes' }, () => ({ code: 'no' }));
  expect(refused).toEqual({ ok: false, problem: { code: 'no' } });
  await discard(board, 'notes', [aNote('never stored')]);
  expect([await names(board), board.notices.notice]).toEqual([[], null]);
});

test('Undo takes back only what the deed changed, even within a list', async () => {
  const event = anEvent({ rrule: 'FREQ=WEEKLY' });
  const { board } = await boardWith({ events: [event] });
  const edit = (fields) => (writes) => writes.put('events', { ...board.records.events.get(event.id), ...fields });
  await board.get(Bin).discard({ name: '17 March', table: 'events' }, edit({ skippedDates: ['2027-03-17'] }));
  await board.commit(edit({ title: 'Swimming', skippedDates: ['2027-03-17', '2027-03-24'] }));
  await undo(board);
  expect(board.records.events.all).toEqual([{ ...event, title: 'Swimming', skippedDates: ['2027-03-24'] }]);
});

test('undoing an import keeps what has been edited since, and an import is not listed', async () => {
  const { board } = await testBoard();
  const [plain, edited] = [anEvent({}), anEvent({})];
  await board.get(Bin).undoable({ name: 'School', table: 'events' }, (writes) => {
    [plain, edited].forEach((event) => writes.put('events', event));
  });
  expect(await names(board)).toEqual([]);
  await seed(board, { events: [{ ...edited, title: 'Ours now' }] });
  await undo(board);
  expect(board.records.events.all.map((event) => event.title)).toEqual(['Ours now']);
  expect(board.notices.notice.text).toMatch(/stays as it is now/);
});

test('a change to something deleted later waits until that is back', async () => {
  const event = anEvent({ rrule: 'FREQ=WEEKLY' });
  const { board } = await boardWith({ events: [event] });
  await board
    .get(Bin)
    .discard({ name: 'One', table: 'events' }, (w) => w.put('events', { ...event, skippedDates: ['2027-03-17'] }));
  await discard(board, 'events', [event], 'Series');
  expect((await bringBack(board, 1)).problem.code).toBe('blocked');
  await bringBack(board);
  await bringBack(board);
  expect(board.records.events.all).toEqual([event]);
});

test('the end of a series, with a changed occurrence in it, waits for the series', async () => {
  const series = anEvent({ rrule: 'FREQ=WEEKLY' });
  const moved = anEvent({ seriesId: series.id });
  const { board } = await boardWith({ events: [series, moved] });
  const before = await storedBoard(board);
  await board.get(Bin).discard({ name: 'Later', table: 'events' }, (writes) => {
    writes.put('events', { ...series, rrule: 'FREQ=WEEKLY;UNTIL=20270316' });
    writes.remove('events', moved.id);
  });
  await discard(board, 'events', [series], 'Swimming');
  await bringBack(board, 1);
  expect([board.notices.notice.text, board.records.events.all]).toEqual([
    expect.stringMatching(/^Bring back “Swimming” first/),
    [],
  ]);
  await bringBack(board);
  await bringBack(board);
  expect(await storedBoard(board)).toEqual(before);
});

test('an imported event waits for its calendar', async () => {
  const school = aRecord('calendars', { name: 'School', color: 'blue', importedAt: 0 });
  const trip = anEvent({ calendarId: school.id });
  const { board } = await boardWith({ calendars: [school], events: [trip] });
  await discard(board, 'events', [trip], 'Trip');
  await discard(board, 'calendars', [school], 'School');
  expect((await bringBack(board, 1)).problem).toMatchObject({ code: 'blocked', by: { name: 'School' } });
  await bringBack(board);
  await bringBack(board);
  expect([board.records.events.all, board.records.calendars.all]).toEqual([[trip], [school]]);
});

test('an event whose calendar and series were deleted for good comes back as the family’s own', async () => {
  const school = aRecord('calendars', { name: 'School', color: 'blue', importedAt: 0 });
  const series = anEvent({ calendarId: school.id, rrule: 'FREQ=WEEKLY' });
  const moved = anEvent({ calendarId: school.id, seriesId: series.id });
  const { board } = await boardWith({ calendars: [school], events: [series, moved] });
  await discard(board, 'events', [moved]);
  await discard(board, 'events', [series]);
  await discard(board, 'calendars', [school]);
  await board.get(RecentlyDeleted).forget((await entries(board)).slice(0, 2));
  await bringBack(board);
  expect([board.records.events.all, await names(board)]).toEqual([
    [{ ...moved, calendarId: null, seriesId: null }],
    [],
  ]);
});

test('what could not come back with the rest stays in its entry', async () => {
  const [keys, twin] = [[aKey('Oat milk', 90), aKey('Tofu', 91)], aKey('OAT MILK', 92)];
  const { board } = await boardWith({ shortcutKeys: keys });
  await discard(board, 'shortcutKeys', keys, 'Keys');
  await seed(board, { shortcutKeys: [twin] });
  await bringBack(board);
  expect(await names(board)).toEqual(['Keys']);
  await board.commit((writes) => writes.remove('shortcutKeys', twin.id));
  await bringBack(board);
  expect([keys.map(({ id }) => board.records.shortcutKeys.get(id)), await names(board)]).toEqual([keys, []]);
});

test('Undo twice, or in a second tab, does no harm', async () => {
  const note = aNote('Plumber');
  const { board, file } = await boardWith({ notes: [note] }, { open: indexedDb.openStorage });
  await discard(board, 'notes', [note]);
  const { run } = board.notices.notice.action;
  const { board: other } = await testBoard({ file, open: indexedDb.openStorage });
  await bringBack(other);
  await other.commit((writes) => writes.remove('notes', note.id));
  await run();
  await run();
  expect((await storedBoard(board)).notes).toEqual([]);
  expect(board.notices.notice.text).toMatch(/already been brought back/);
});

test('nothing comes back into a full list, and it waits until there is room', async () => {
  const milk = anItem('Milk');
  const { board } = await boardWith({ listItems: [milk] });
  await discard(board, 'listItems', [milk]);
  const others = Array.from({ length: 200 }, (_, index) => anItem(`Item ${index}`));
  await seed(board, { listItems: [...others, anItem('Hoover', { list: 'todo' })] });
  await bringBack(board);
  expect(board.notices.notice.text).toMatch(/Shopping holds at most 200 items/);
  expect(board.records.listItems.get(milk.id)).toBeUndefined();
  await board.commit((writes) => writes.remove('listItems', others[0].id));
  await bringBack(board);
  expect(board.records.listItems.get(milk.id)).toEqual(milk);
});

test('a key does not come back as a 49th, or beside one with its label', async () => {
  const keys = [aKey('Oat milk', 90), aKey('Tofu', 91)];
  const { board } = await boardWith({ shortcutKeys: keys });
  await discard(board, 'shortcutKeys', keys);
  const extra = Array.from({ length: 23 }, (_, index) => aKey(`Key ${index}`, 30 + index));
  await seed(board, { shortcutKeys: [aKey('OAT MILK', 92), ...extra] });
  expect((await bringBack(board)).problem).toMatchObject({ code: 'full', limit: 48 });
  await board.commit((writes) => writes.remove('shortcutKeys', extra[0].id));
  await bringBack(board);
  const labels = board.records.shortcutKeys.all.map((key) => key.label);
  expect(labels.filter((label) => /^(oat|tofu)/i.test(label)).sort()).toEqual(['OAT MILK', 'Tofu']);
});

test('a large deletion is kept in small rows, and none is read at start-up', async () => {
  const events = Array.from({ length: 3000 }, () => anEvent({ note: '👩‍👧'.repeat(20) }));
  const reads = [];
  const open = async (file) => {
    const storage = await sqlite.openStorage(file);
    const select = (table, where) => (reads.push(table), storage.select(table, where));
    return { ...storage, select, read: (tables) => (reads.push(...tables), storage.read(tables)) };
  };
  const first = await boardWith({ events }, { open });
  await discard(first.board, 'events', events);
  reads.length = 0;
  const { board } = await first.restart();
  startSafetyEffects(board);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(reads.filter((table) => table.startsWith('bin'))).toEqual([]);
  expect(Math.max(...(await board.data.readCold('binParts')).map((part) => part.text.length))).toBeLessThan(100_000);
  await bringBack(board);
  expect(events.map(({ id }) => board.records.events.get(id))).toEqual(events);
});

test('the oldest entries give way when there are too many or they are too large', () => {
  const entry = (position, size = 1) => ({ position, size, seenMs: 0 });
  const many = Array.from({ length: BIN_LIMITS.entries + 1 }, (_, position) => entry(position));
  expect(overdue(many, 0)).toEqual([entry(0)]);
  expect(overdue([entry(0), entry(1, BIN_LIMITS.size * 2)], 0)).toEqual([entry(0)]);
});

describe('as time passes', () => {
  const run = (board, days) => runFor(board, days * DAY_MS);
  async function deleted() {
    const note = aNote('Plumber');
    const context = await boardWith({ notes: [note] });
    startSafetyEffects(context.board);
    await discard(context.board, 'notes', [note], 'Plumber');
    return context;
  }

  test('an entry lasts 30 days, counted across restarts', async () => {
    const first = await deleted();
    await run(first.board, 15);
    const { board } = await first.restart();
    startSafetyEffects(board);
    await run(board, 14.75);
    expect(await names(board)).toEqual(['Plumber']);
    await run(board, 0.5);
    expect([await names(board), await board.data.readCold('binParts')]).toEqual([[], []]);
  });

  test('a wrong clock never empties Recently deleted', async () => {
    let context = await deleted();
    for (const year of ['2037', '1970', '2099']) {
      jest.setSystemTime(new Date(`${year}-06-01T00:00:00Z`));
      await run(context.board, 0.25);
      context = await context.restart();
      startSafetyEffects(context.board);
      await run(context.board, 0.25);
    }
    expect(await names(context.board)).toEqual(['Plumber']);
  });
});
