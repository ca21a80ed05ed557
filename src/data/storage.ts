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

export const openStorage: OpenStorage = async (dbName) => {
  const adapter = new CarefulAdapter({
    dbName,
    schema: schemaAt(SCHEMA_VERSION),
    migrations: migrations(),
    jsi: false,
  });
  await adapter.initializingPromise;

  const select = (table: TableName, where?: Where): Promise<unknown[]> =>
    new Promise((resolve, reject) => {
      const description = Q.buildQueryDescription(where ? [Q.where(where.column, Q.oneOf([...where.oneOf]))] : []);
      adapter.unsafeQueryRaw({ table, description, associations: [] }, (result) =>
        'error' in result ? reject(result.error) : resolve(result.value),
      );
    });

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
    close: () => {},
  };
};
