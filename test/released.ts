import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SCHEMA_VERSION, TABLE_NAMES } from '../src/domain/records/tables';
import { aRecord } from './records';

export const SCHEMA_VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

/** A file that `npx tsx scripts/store-fixtures.ts` wrote when this version was the current one. */
export const released = (version, name) => readFileSync(join(__dirname, `fixtures/schema-${version}`, name));

const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** What that version's files must hold today, in the form of `storedBoard`: later fields are at their fallbacks. */
export function releasedBoard(version, tables = TABLE_NAMES) {
  const records = JSON.parse(released(version, 'records.json'));
  return Object.fromEntries(
    tables.map((table) => [table, (records[table] ?? []).map((fields) => aRecord(table, fields)).sort(byId)]),
  );
}
