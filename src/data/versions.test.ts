import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import Sqlite from 'better-sqlite3';
import 'fake-indexeddb/auto';
import { openDB } from 'idb';
import { scratchDatabase } from '../../test/board';
import { anItem } from '../../test/records';
import { rowFrom } from '../domain/records/rows';
import { SCHEMA_VERSION } from '../domain/records/tables';
import { openData } from './data';
import { schemaAt } from './schema';
import * as sqlite from './storage';
import { NewerDataError } from './storage.types';
import * as indexedDb from './storage.web';

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);
const milk = anItem('Milk', { id: 'milk', quantity: 2 });

// A released version's snapshot must never be rewritten. Raise SCHEMA_VERSION, and mark what is new with `since`.
test.each(VERSIONS)('schema version %i is as it was released', (version) => {
  const tables = Object.values(schemaAt(version).tables).map(({ name, columnArray }) => [
    name,
    columnArray
      .map((column) => `${column.name} ${column.type}`)
      .sort()
      .join(', '),
  ]);
  expect(Object.fromEntries(tables)).toMatchSnapshot();
});

async function storedAt(version) {
  const file = scratchDatabase();
  await new SQLiteAdapter({ dbName: file, schema: schemaAt(version) }).initializingPromise;
  const cells = { ...rowFrom('listItems', milk), _status: 'created', _changed: '' };
  const names = Object.keys(cells);
  new Sqlite(file).prepare(`insert into listItems (${names}) values (${names.map((name) => `@${name}`)})`).run(cells);
  return file;
}

async function expectWhole(data) {
  expect(data.records.listItems.all).toEqual([milk]);
  await data.commit((writes) => writes.put('listItems', { ...milk, dueDate: '2027-03-10' }));
  expect(await data.readCold('listItems')).toEqual([{ ...milk, dueDate: '2027-03-10' }]);
}

test.each(VERSIONS)('a SQLite database of version %i opens whole, and takes the latest fields', async (version) => {
  await expectWhole(await openData(await sqlite.openStorage(await storedAt(version))));
});

test.each(VERSIONS)('an IndexedDB database of version %i opens whole, and takes the latest fields', async (version) => {
  const name = scratchDatabase();
  const old = await openDB(name, version, {
    upgrade(db) {
      db.createObjectStore('_meta');
      for (const table of Object.keys(schemaAt(version).tables)) db.createObjectStore(table, { keyPath: 'id' });
    },
  });
  await old.put('listItems', rowFrom('listItems', milk));
  old.close();
  await expectWhole(await openData(await indexedDb.openStorage(name)));
});

test('a SQLite database from a later release is refused and left as it is', async () => {
  const file = await storedAt(SCHEMA_VERSION);
  const outside = new Sqlite(file);
  outside.pragma('user_version = 99');
  await expect(sqlite.openStorage(file)).rejects.toBeInstanceOf(NewerDataError);
  expect(outside.pragma('user_version', { simple: true })).toBe(99);
  expect(outside.prepare('select text from listItems').all()).toEqual([{ text: 'Milk' }]);
});
