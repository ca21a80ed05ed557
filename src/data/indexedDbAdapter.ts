import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import type { WhereDescription } from '@nozbe/watermelondb/QueryDescription';
import { sanitizedRaw, type RawRecord } from '@nozbe/watermelondb/RawRecord';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import type { Cell, Row } from '../domain/records/rows';
import { SCHEMA_VERSION, type TableName } from '../domain/records/tables';
import { schemaAt } from './schema';
import type { RowWrite, Where } from './storage.types';

interface Stores {
  select(table: TableName, where?: Where): Promise<Row[]>;
  write(writes: readonly RowWrite[]): Promise<void>;
}

const answer = <T>(work: Promise<T>, callback: ResultCallback<T>): void =>
  void work.then(
    (value) => callback({ value }),
    (error: Error) => callback({ error }),
  );

function unsupported(): never {
  throw new Error('The IndexedDB adapter serves only batches and look-ups by id');
}

/** The writer asks one kind of question: which of these ids exist. Sync is unused, so no row is ever "deleted". */
function idFilter({ description }: SerializedQuery): Where {
  const clause = description.where.find(
    (where): where is WhereDescription => where.type === 'where' && where.left === 'id',
  );
  const right = clause?.comparison.right;
  return right && 'values' in right ? { column: 'id', oneOf: right.values as string[] } : unsupported();
}

/** Empty and sync columns are left out: every stored property costs start-up time. */
function compact(raw: RawRecord): Row {
  const row: Record<string, Cell> = {};
  for (const [name, cell] of Object.entries(raw)) if (cell !== null && name[0] !== '_') row[name] = cell;
  return row as Row;
}

/**
 * WatermelonDB's own web adapter (LokiJS) saves on a timer, and so loses writes that it has acknowledged.
 * This one stores each batch in one strict transaction and answers when that completes.
 */
export function indexedDbAdapter(dbName: string, stores: Stores): DatabaseAdapter {
  const schema = schemaAt(SCHEMA_VERSION);
  // WatermelonDB expects the id alone for a record that it already holds.
  const held = new Set<string>();

  async function query(serialized: SerializedQuery): Promise<(string | RawRecord)[]> {
    const table = serialized.table as TableName;
    const tableSchema = schema.tables[table] ?? unsupported();
    return (await stores.select(table, idFilter(serialized))).map((row) => {
      if (held.has(`${table}/${row.id}`)) return row.id;
      held.add(`${table}/${row.id}`);
      return sanitizedRaw(row, tableSchema);
    });
  }

  async function batch(operations: BatchOperation[]): Promise<void> {
    const writes = operations.map(([, table, target]): RowWrite =>
      typeof target === 'string' ? { table, remove: target } : { table, put: compact(target) },
    );
    await stores.write(writes);
    for (const entry of writes) {
      if ('put' in entry) held.add(`${entry.table}/${entry.put.id}`);
      else held.delete(`${entry.table}/${entry.remove}`);
    }
  }

  return {
    schema,
    dbName,
    query: (serialized, callback) => answer(query(serialized), callback),
    batch: (operations, callback) => answer(batch(operations), callback),
    find: unsupported,
    queryIds: unsupported,
    unsafeQueryRaw: unsupported,
    count: unsupported,
    getDeletedRecords: unsupported,
    destroyDeletedRecords: unsupported,
    unsafeLoadFromSync: unsupported,
    provideSyncJson: unsupported,
    unsafeResetDatabase: unsupported,
    unsafeExecute: unsupported,
    getLocal: unsupported,
    setLocal: unsupported,
    removeLocal: unsupported,
  };
}
