import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { Row } from '../domain/records/rows';
import type { TableName } from '../domain/records/tables';

/** The stored data is from a later release. It has been left untouched. */
export class NewerDataError extends Error {}

/** Another tab has written since this one last read. Nothing was stored. */
export class StaleDataError extends Error {}

/** An open database: SQLite on a tablet, IndexedDB on the web. */
export interface Storage {
  /** The raw rows of each table, as of one moment. */
  read(tables: readonly TableName[]): Promise<unknown[][]>;
  /** The raw rows of one table, or those whose column holds one of some values. */
  select(table: TableName, where?: Where): Promise<unknown[]>;
  /** WatermelonDB's side of the same database. Only writing needs it, so start-up does not wait for it. */
  adapter(): Promise<DatabaseAdapter>;
  /** Calls back when something outside this board has written. */
  onOutsideChange(listener: () => void): void;
  /** Reports whether this is the one board, of those on this database, that makes sounds. Returns its stop. */
  followLead(listener: (leads: boolean) => void): () => void;
  /** Absent in a browser, which checks its own files and deletes a damaged one. */
  readonly file?: {
    isSound(): Promise<boolean>;
    /** Erases the database and goes on with an empty one. */
    replace(): Promise<void>;
  };
  close(): void;
}

export interface Where {
  readonly column: string;
  readonly oneOf: readonly string[];
}

export type OpenStorage = (name: string) => Promise<Storage>;

export type RowWrite = { table: string; put: Row } | { table: string; remove: string };
