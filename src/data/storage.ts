import { Q, appSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { SCHEMA_VERSION, type TableName } from '../domain/records/tables';
import { migrations, schemaAt } from './schema';
import { NewerDataError, type OpenStorage, type Where } from './storage.types';

/** Claims a version beyond any release, so that every existing database asks to be migrated. It changes nothing. */
class Probe extends SQLiteAdapter {
  override _setUpWithMigrations(_storedVersion: number, callback: ResultCallback<void>): void {
    callback({ error: new NewerDataError() });
  }

  override _setUpWithSchema(callback: ResultCallback<void>): void {
    callback({ value: undefined });
  }
}

const BEYOND_ANY_RELEASE = 2 ** 30;

/**
 * WatermelonDB's native side reports a database from a later release just as it does an empty one, and setting that
 * up erases it. So a probe tells the two apart first.
 */
class CarefulAdapter extends SQLiteAdapter {
  override _setUpWithSchema(callback: ResultCallback<void>): void {
    const setUp = super._setUpWithSchema.bind(this, callback);
    const probe = new Probe({
      dbName: this.dbName,
      schema: appSchema({ version: BEYOND_ANY_RELEASE, tables: [] }),
      jsi: false,
    });
    probe.initializingPromise.then(setUp, (error: Error) => callback({ error }));
  }
}

/** Empties whatever is there. iOS deletes the file, and so does Android as soon as it meets damage. */
class Eraser extends SQLiteAdapter {
  override _init(callback: ResultCallback<void>): void {
    super._init((result) => ('error' in result ? this._setUpWithSchema(callback) : this.unsafeResetDatabase(callback)));
  }
}

/** Once Android has found a file corrupt, it deletes the file and closes the connection. */
export const isDamage = (error: unknown): boolean =>
  /malformed|corrupt|not a database|no such table|already-closed/i.test(String(error));

/** For a damaged database, so errors are to be expected. The next opening shows whether it worked. */
export const eraseStorage = (dbName: string): Promise<void> =>
  new Eraser({ dbName, schema: schemaAt(SCHEMA_VERSION), jsi: false }).initializingPromise.catch(() => {});

async function connect(dbName: string): Promise<SQLiteAdapter> {
  const adapter = new CarefulAdapter({
    dbName,
    schema: schemaAt(SCHEMA_VERSION),
    migrations: migrations(),
    jsi: false,
  });
  await adapter.initializingPromise;
  return adapter;
}

export const openStorage: OpenStorage = async (dbName) => {
  const adapter = await connect(dbName);

  const query = (table: TableName, clauses: Q.Clause[]): Promise<object[]> =>
    new Promise((resolve, reject) => {
      const description = Q.buildQueryDescription(clauses);
      adapter.unsafeQueryRaw({ table, description, associations: [] }, (result) =>
        'error' in result ? reject(result.error) : resolve(result.value),
      );
    });
  const select = (table: TableName, where?: Where): Promise<unknown[]> =>
    query(table, where ? [Q.where(where.column, Q.oneOf([...where.oneOf]))] : []);

  /** On iOS a query that meets a damaged page just ends early, so only SQLite's own check can tell. */
  async function isSound(): Promise<boolean> {
    try {
      const [report = {}] = await query('settings', [Q.unsafeSqlQuery('pragma quick_check(1)')]);
      // Pages that nothing uses are reported last, and do no harm.
      return /^ok$|never used/.test(String(Object.values(report)[0]));
    } catch (error) {
      if (isDamage(error)) return false;
      throw error;
    }
  }

  async function replace(): Promise<void> {
    await eraseStorage(dbName);
    // The writer keeps its adapter, and with it the order of the writes that are waiting.
    adapter._dispatcher = (await connect(dbName))._dispatcher;
  }

  return {
    read: (tables) => Promise.all(tables.map((table) => select(table))),
    select,
    adapter: async () => adapter,
    // One process owns the file, and the system closes it.
    onOutsideChange: () => {},
    followLead(listener) {
      listener(true);
      return () => {};
    },
    file: { isSound, replace },
    close: () => {},
  };
};
