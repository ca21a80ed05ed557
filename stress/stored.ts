import type { Page } from '@playwright/test';
import assert from 'node:assert/strict';
import { recordFrom } from '../src/domain/records/rows';
import { TABLE_NAMES, type Records, type TableName } from '../src/domain/records/tables';

export type Rows = Record<TableName, unknown[]>;
export type Stored = { [T in TableName]: Records[T][] };

/** Fails on a row that the board would have to skip. */
export const recordsIn = (rows: Rows): Stored =>
  Object.fromEntries(
    TABLE_NAMES.map((table) => [
      table,
      rows[table].map((row) => recordFrom(table, row) ?? assert.fail(`Unreadable in ${table}: ${JSON.stringify(row)}`)),
    ]),
  ) as Stored;

/** Reads IndexedDB itself, past the app. The page needs `page/stored.js`. */
export const rowsIn = async (page: Page): Promise<Rows> =>
  JSON.parse(await page.evaluate((tables) => window.readRows(tables), TABLE_NAMES));
