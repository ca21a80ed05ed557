import { calendarTables } from './calendar';
import { choreTables } from './chores';
import { dinnerTables } from './dinners';
import type { RecordOf, Table } from './fields';
import { listTables } from './lists';
import { noteTables } from './notes';
import { peopleTables } from './people';
import { photoTables } from './photos';
import { reminderTables } from './reminders';
import { safetyTables } from './safety';
import { settingsTables } from './settings';
import { timerTables } from './timers';

/** Raise this with every new table or field, and mark that table or field with `since`. */
export const SCHEMA_VERSION = 3;

const definitions = {
  ...settingsTables,
  ...calendarTables,
  ...peopleTables,
  ...reminderTables,
  ...listTables,
  ...timerTables,
  ...noteTables,
  ...photoTables,
  ...choreTables,
  ...dinnerTables,
  ...safetyTables,
};

type Definitions = typeof definitions;
export type TableName = keyof Definitions;
export type Records = { [T in TableName]: RecordOf<Definitions[T]> };
export type AnyRecord = Records[TableName];
export type ColdTable = { [T in TableName]: Definitions[T] extends { cold: true } ? T : never }[TableName];
export type MirroredTable = Exclude<TableName, ColdTable>;

export const TABLES: Readonly<Record<TableName, Table>> = definitions;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const MIRRORED_TABLES = TABLE_NAMES.filter((name) => !TABLES[name].cold) as MirroredTable[];
/** The tables that make up a family's board: what a backup or a snapshot holds. */
export const FAMILY_TABLES = TABLE_NAMES.filter((name) => !TABLES[name].local);

/** What a write did to one record. `before` is null for a new record and `after` for a deleted one. */
export interface Change {
  readonly table: TableName;
  readonly id: string;
  readonly before: AnyRecord | null;
  readonly after: AnyRecord | null;
}
