import Sqlite from 'better-sqlite3';
import 'fake-indexeddb/auto';
import { autorun } from 'mobx';
import { scratchDatabase } from '../../test/board';
import { aNote, anEvent, anItem } from '../../test/records';
import { openData } from './data';
import * as sqlite from './storage';
import * as indexedDb from './storage.web';

describe.each([
  ['SQLite', sqlite],
  ['IndexedDB', indexedDb],
])('on %s', (_name, { openStorage }) => {
  const open = async (name) => openData(await openStorage(name));

  test('what is committed is there after a restart, field for field', async () => {
    const name = scratchDatabase();
    const event = anEvent({ title: `'); drop table events; -- 👩‍👧`, people: ['a', 'b'], pinned: true, reminder: 0 });
    await (await open(name)).commit((writes) => writes.put('events', event));
    expect((await open(name)).records.events.all).toEqual([event]);
  });

  test('a field can go back to empty, and a deleted record can return', async () => {
    const name = scratchDatabase();
    const data = await open(name);
    const event = anEvent({ birthYear: 2020, pinned: true, people: ['a'] });
    const cleared = { ...event, birthYear: null, pinned: false, people: [] };
    await data.commit((writes) => writes.put('events', event));
    await data.commit((writes) => writes.remove('events', event.id));
    await data.commit((writes) => writes.put('events', event));
    const outcome = await data.commit((writes) => writes.put('events', cleared));
    expect(outcome.changes).toEqual([{ table: 'events', id: event.id, before: event, after: cleared }]);
    expect((await open(name)).records.events.all).toEqual([cleared]);
  });

  test('plans run one after another, each seeing the last', async () => {
    const data = await open(scratchDatabase());
    const milk = anItem('Milk');
    await data.commit((writes) => writes.put('listItems', milk));
    const raise = (writes) =>
      writes.put('listItems', { ...milk, quantity: data.records.listItems.get(milk.id).quantity + 1 });
    await Promise.all(Array.from({ length: 9 }, () => data.commit(raise)));
    expect(data.records.listItems.get(milk.id).quantity).toBe(10);
  });

  test('a batch across tables reaches observers in one step', async () => {
    const data = await open(scratchDatabase());
    const seen = [];
    const stop = autorun(() => seen.push([data.records.events.all.length, data.records.notes.all.length]));
    await data.commit((writes) => {
      writes.put('events', anEvent({}));
      writes.put('notes', aNote('Key'));
    });
    stop();
    expect(seen).toEqual([
      [0, 0],
      [1, 1],
    ]);
  });

  test('a refusal or an invalid record stores none of the plan', async () => {
    const name = scratchDatabase();
    const data = await open(name);
    const refused = await data.commit((writes) => {
      writes.put('notes', aNote('Key'));
      return 'full';
    });
    expect(refused).toEqual({ ok: false, problem: 'full' });
    const invalid = data.commit((writes) => {
      writes.put('notes', aNote('Key'));
      writes.put('events', anEvent({ date: '2027-02-30' }));
    });
    await expect(invalid).rejects.toThrow('events.date');
    expect((await open(name)).records.notes.all).toEqual([]);
  });
});

test('one unreadable row is skipped, counted and left in the database', async () => {
  const file = scratchDatabase();
  const data = await openData(await sqlite.openStorage(file));
  await data.commit((writes) => ['good', 'bad'].forEach((id) => writes.put('events', anEvent({ id }))));
  new Sqlite(file).exec(`update events set people = '[oops' where id = 'bad'`);
  const reopened = await openData(await sqlite.openStorage(file));
  expect(reopened.records.events.all.map(({ id }) => id)).toEqual(['good']);
  expect(reopened.unreadable()).toBe(1);
  expect(new Sqlite(file).prepare('select count(*) as n from events').get().n).toBe(2);
});

test('a failed batch changes nothing, and the same records can be written once storage recovers', async () => {
  const file = scratchDatabase();
  const data = await openData(await sqlite.openStorage(file));
  const [kept, other] = [aNote('Key'), aNote('Code')];
  await data.commit((writes) => [kept, other].forEach((note) => writes.put('notes', note)));
  const outside = new Sqlite(file);
  outside.exec(`create trigger full before insert on events begin select raise(abort, 'disk full'); end`);
  const failing = data.commit((writes) => {
    writes.remove('notes', kept.id);
    writes.put('notes', { ...other, text: 'Lost' });
    writes.put('events', anEvent({}));
  });
  await expect(failing).rejects.toBeDefined();
  expect(data.records.notes.all).toEqual([kept, other]);

  outside.exec('drop trigger full');
  await data.commit((writes) => [kept, other].forEach((note) => writes.put('notes', { ...note, pinned: true })));
  await data.commit((writes) => writes.put('notes', { ...kept, color: 'red' }));
  const { notes } = (await openData(await sqlite.openStorage(file))).records;
  expect([notes.get(kept.id), notes.get(other.id)]).toEqual([
    { ...kept, color: 'red' },
    { ...other, pinned: true },
  ]);
});

test('two tabs that write at once both keep their change', async () => {
  const name = scratchDatabase();
  const tabs = [await openData(await indexedDb.openStorage(name)), await openData(await indexedDb.openStorage(name))];
  const addMilk = (tab) =>
    tab.commit((writes) => {
      const milk = tab.records.listItems.all[0];
      writes.put('listItems', milk ? { ...milk, quantity: milk.quantity + 1 } : anItem('Milk'));
    });
  await Promise.all([...tabs, ...tabs, ...tabs].map(addMilk));
  expect((await openData(await indexedDb.openStorage(name))).records.listItems.all).toMatchObject([{ quantity: 6 }]);
});
