import Sqlite from 'better-sqlite3';
import 'fake-indexeddb/auto';
import { openDB } from 'idb';
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { storedBoard } from '../../test/arbitraries';
import { scratchDatabase, seed } from '../../test/board';
import { SCHEMA_VERSIONS, released, releasedBoard } from '../../test/released';
import { SCHEMA_VERSION, TABLES, TABLE_NAMES } from '../domain/records/tables';
import { openData } from './data';
import { schemaAt } from './schema';
import * as sqlite from './storage';
import { NewerDataError } from './storage.types';
import * as indexedDb from './storage.web';

// A released version's snapshot must never be rewritten. Raise SCHEMA_VERSION, and mark what is new with `since`.
test.each(SCHEMA_VERSIONS)('schema version %i is as it was released', (version) => {
  const tables = Object.values(schemaAt(version).tables).map(({ name, columnArray }) => [
    name,
    columnArray
      .map((column) => `${column.name} ${column.type}`)
      .sort()
      .join(', '),
  ]);
  expect(Object.fromEntries(tables)).toMatchSnapshot();
});

function sqliteAt(version) {
  const file = scratchDatabase();
  writeFileSync(file, gunzipSync(released(version, 'sqlite.db.gz')));
  expect(new Sqlite(file).pragma('user_version', { simple: true })).toBe(version);
  return file;
}

async function indexedDbAt(version) {
  const name = scratchDatabase();
  const stored = JSON.parse(released(version, 'indexeddb.json'));
  expect(stored.version).toBe(version);
  const upgrade = (db) =>
    stored.stores.forEach(({ name, keyPath, keys, values }) => {
      const store = db.createObjectStore(name, { keyPath });
      values.forEach((value, index) => store.put(value, keyPath ? undefined : keys[index]));
    });
  (await openDB(name, version, { upgrade })).close();
  return name;
}

test('the current version’s fixture has every table and field', () => {
  const records = JSON.parse(released(SCHEMA_VERSION, 'records.json'));
  for (const table of TABLE_NAMES)
    expect(Object.keys(records[table][0]).sort()).toEqual(['id', ...Object.keys(TABLES[table].fields)].sort());
});

describe.each([
  ['SQLite', sqlite, sqliteAt],
  ['IndexedDB', indexedDb, indexedDbAt],
])('the stored %s database', (_name, { openStorage }, storedAt) => {
  test.each(SCHEMA_VERSIONS)('of version %i opens whole, and takes every later table and field', async (version) => {
    const name = await storedAt(version);
    const board = { data: await openData(await openStorage(name)) };
    expect(await storedBoard(board, TABLE_NAMES)).toEqual(releasedBoard(version));
    const latest = releasedBoard(SCHEMA_VERSION);
    await seed(board, latest);
    const stored = await storedBoard({ data: await openData(await openStorage(name)) }, TABLE_NAMES);
    for (const table of TABLE_NAMES) expect(stored[table]).toEqual(expect.arrayContaining(latest[table]));
  });
});

test('a SQLite database from a later release is refused, and not a byte of it changes', async () => {
  const file = sqliteAt(SCHEMA_VERSION);
  new Sqlite(file).pragma('user_version = 99');
  const bytes = readFileSync(file);
  await expect(sqlite.openStorage(file)).rejects.toBeInstanceOf(NewerDataError);
  expect(readFileSync(file).equals(bytes)).toBe(true);
});
