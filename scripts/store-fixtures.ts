// Stores one board as this release writes it: in SQLite, in IndexedDB and as a backup. Later releases must open all three.
import 'fake-indexeddb/auto';
import fc from 'fast-check';
import { openDB } from 'idb';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { openData } from '../src/data/data';
import * as sqlite from '../src/data/storage';
import * as indexedDb from '../src/data/storage.web';
import { rowFrom } from '../src/domain/records/rows';
import { FAMILY_TABLES, SCHEMA_VERSION, TABLES, TABLE_NAMES } from '../src/domain/records/tables';
import { FORMAT_VERSION } from '../src/formats/backup/format';
import { writeBackup } from '../src/formats/backup/write';
import { anyRecord } from '../test/arbitraries';

const folder = join(__dirname, `../test/fixtures/schema-${SCHEMA_VERSION}`);

/** A record with a value in every field, and where a table holds several, the emptiest that turns up. */
function recordsFor(table) {
  const filled = (record) => Object.keys(rowFrom(table, record)).length - 1;
  const samples = fc.sample(anyRecord(table), { seed: 1, numRuns: 20_000 }).sort((a, b) => filled(b) - filled(a));
  if (filled(samples[0]) < Object.keys(TABLES[table].fields).length) throw new Error(`No full record of ${table}`);
  return [samples[0], ...samples.filter(({ id }) => id !== samples[0].id).slice(-1)];
}

/** A released fixture is never rewritten. */
async function keep(name, make) {
  if (!existsSync(join(folder, name))) writeFileSync(join(folder, name), await make());
}

async function fill({ openStorage }, name, records) {
  const data = await openData(await openStorage(name));
  await data.commit((writes) => TABLE_NAMES.forEach((table) => records[table].forEach((r) => writes.put(table, r))));
  data.close();
}

async function main() {
  mkdirSync(folder, { recursive: true });
  await keep('records.json', () => JSON.stringify(Object.fromEntries(TABLE_NAMES.map((t) => [t, recordsFor(t)]))));
  const records = JSON.parse(readFileSync(join(folder, 'records.json'), 'utf8'));

  await keep('sqlite.db.gz', async () => {
    const file = join(folder, 'sqlite.db');
    await fill(sqlite, file, records);
    const bytes = readFileSync(file);
    rmSync(file);
    return gzipSync(bytes);
  });

  await keep('indexeddb.json', async () => {
    await fill(indexedDb, 'board', records);
    const db = await openDB('board');
    const stores = [...db.objectStoreNames].map(async (name) => ({
      name,
      keyPath: db.transaction(name).store.keyPath,
      keys: await db.getAllKeys(name),
      values: await db.getAll(name),
    }));
    return JSON.stringify({ version: db.version, stores: await Promise.all(stores) });
  });

  await keep(`backup-v${FORMAT_VERSION}.zip`, async () => {
    const chunks = [];
    await writeBackup({
      records: new Map(FAMILY_TABLES.map((table) => [table, records[table]])),
      createdAt: Date.UTC(2027, 0, 6),
      readPhoto: async (name) => Buffer.from(name),
      write: async (chunk) => void chunks.push(chunk),
      step: async () => {},
    });
    return Buffer.concat(chunks);
  });
}

void main();
