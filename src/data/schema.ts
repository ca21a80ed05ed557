import { appSchema, tableSchema, type AppSchema, type ColumnSchema } from '@nozbe/watermelondb/Schema';
import {
  addColumns,
  createTable,
  schemaMigrations,
  type SchemaMigrations,
} from '@nozbe/watermelondb/Schema/migrations';
import { SCHEMA_VERSION, TABLES, TABLE_NAMES, type TableName } from '../domain/records/tables';

const tableVersion = (table: TableName): number => TABLES[table].since ?? 1;

const columnsOf = (table: TableName, wanted: (since: number) => boolean): ColumnSchema[] =>
  Object.entries(TABLES[table].fields)
    .filter(([, field]) => wanted(field.since ?? tableVersion(table)))
    .map(([name, { column }]) => ({ name, type: column === 'json' ? 'string' : column, isOptional: true }));

export const schemaAt = (version: number): AppSchema =>
  appSchema({
    version,
    tables: TABLE_NAMES.filter((name) => tableVersion(name) <= version).map((name) =>
      tableSchema({ name, columns: columnsOf(name, (since) => since <= version) }),
    ),
  });

/** One migration for every version, derived from the `since` marks, so that none can be missing. */
export const migrations = (): SchemaMigrations =>
  schemaMigrations({
    migrations: Array.from({ length: SCHEMA_VERSION - 1 }, (_, index) => index + 2).map((toVersion) => ({
      toVersion,
      steps: TABLE_NAMES.flatMap((name) => {
        const columns = columnsOf(name, (since) => since === toVersion);
        if (columns.length === 0) return [];
        return tableVersion(name) === toVersion ? createTable({ name, columns }) : addColumns({ table: name, columns });
      }),
    })),
  });
