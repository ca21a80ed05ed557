import { Q } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { SCHEMA_VERSION, type TableName } from '../domain/records/tables';
import { migrations, schemaAt } from './schema';
import { NewerDataError, type OpenStorage, type Where } from './storage.types';

/**
 * WatermelonDB erases a database that it has no migration for, which includes one from a later release.
 * It asks for the steps before it touches anything, so that is where to stop it.
 */
class CarefulAdapter extends SQLiteAdapter {
  override _setUpWithMigrations(storedVersion: number, callback: ResultCallback<void>): void {
    if (storedVersion > SCHEMA_VERSION) callback({ error: new NewerDataError() });
    else super._setUpWithMigrations(storedVersion, callback);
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
