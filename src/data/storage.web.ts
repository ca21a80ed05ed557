import { deleteDB, openDB, type IDBPDatabase } from 'idb';
import { SCHEMA_VERSION, TABLE_NAMES, type TableName } from '../domain/records/tables';
import type { Row } from '../domain/records/rows';
import { followLead } from './lead.web';
import { NewerDataError, StaleDataError, type OpenStorage, type RowWrite, type Where } from './storage.types';

/** Counts the stored batches. A tab may write only on top of the count that it has read. */
const META = '_meta';
const REVISION = 'revision';

/** Up to this many ids are looked up one by one. For more, reading the table is quicker. */
const FEW = 200;

function connect(name: string, onLost: () => void): Promise<IDBPDatabase> {
  const opening = openDB(name, SCHEMA_VERSION, {
    // Rows need no migration: a missing column reads as its field's fallback.
    upgrade(db) {
      if (!db.objectStoreNames.contains(META)) db.createObjectStore(META);
      for (const table of TABLE_NAMES) {
        if (!db.objectStoreNames.contains(table)) db.createObjectStore(table, { keyPath: 'id' });
      }
    },
    blocking() {
      void opening.then((db) => db.close());
      onLost();
    },
    terminated: onLost,
  });
  return opening.catch((error: Error) => {
    onLost();
    throw error.name === 'VersionError' ? new NewerDataError() : error;
  });
}

/** Not every `UnknownError`: Safari throws one for a connection that it has merely dropped. */
export const isDamage = (error: unknown): boolean =>
  /NotReadableError|NotFoundError|corrupt|malformed|backing store/i.test(String(error));

export const eraseStorage = (name: string): Promise<void> => deleteDB(name).catch(() => {});

export const openStorage: OpenStorage = async (name) => {
  // Browsers drop connections (Safari does so routinely), so each use reopens a lost one.
  let connection: Promise<IDBPDatabase> | null = null;
  const database = (): Promise<IDBPDatabase> => (connection ??= connect(name, () => (connection = null)));
  await database();

  let revision = 0;
  const signal = `${name}:${REVISION}`;
  let stopListening = (): void => {};

  async function select(table: TableName, where?: Where): Promise<Row[]> {
    const { store } = (await database()).transaction(table);
    if (where?.column === 'id' && where.oneOf.length <= FEW)
      return (await Promise.all(where.oneOf.map((id) => store.get(id)))).filter(Boolean);
    const rows: Row[] = await store.getAll();
    const wanted = new Set<unknown>(where?.oneOf);
    return where ? rows.filter((row) => wanted.has(row[where.column])) : rows;
  }

  async function transact(writes: readonly RowWrite[], raise: boolean): Promise<void> {
    const stores = [META, ...new Set(writes.map((entry) => entry.table))];
    const transaction = (await database()).transaction(stores, 'readwrite', { durability: 'strict' });
    const meta = transaction.objectStore(META);
    if (((await meta.get(REVISION)) ?? 0) !== revision) throw new StaleDataError();
    const requests: Promise<unknown>[] = [transaction.done];
    if (raise) requests.push(meta.put(revision + 1, REVISION));
    try {
      for (const entry of writes) {
        const store = transaction.objectStore(entry.table);
        requests.push('put' in entry ? store.put(entry.put) : store.delete(entry.remove));
      }
    } catch (error) {
      // Left alone, the transaction would commit the requests made so far.
      transaction.abort();
      requests.unshift(Promise.reject(error));
    }
    await Promise.all(requests);
    if (raise) revision++;
  }

  async function write(writes: readonly RowWrite[]): Promise<void> {
    await transact(writes, true).catch((error: Error) => {
      if (error.name !== 'QuotaExceededError' || writes.some((entry) => 'put' in entry)) throw error;
      // Over quota, a browser takes only a transaction that puts nothing, and that is the way to make room.
      return transact(writes, false);
    });
    try {
      // Storage events reach other tabs in every supported browser; BroadcastChannel needs Safari 15.4.
      localStorage.setItem(signal, String(Math.random()));
    } catch {
      // Other tabs then catch up at their next write.
    }
  }

  return {
    async read(tables) {
      const transaction = (await database()).transaction([META, ...tables]);
      const [stored, ...rows] = await Promise.all([
        transaction.objectStore(META).get(REVISION),
        ...tables.map((table) => transaction.objectStore(table).getAll()),
      ]);
      revision = stored ?? 0;
      return rows;
    },
    select,
    adapter: async () => (await import('./indexedDbAdapter')).indexedDbAdapter(name, { select, write }),
    onOutsideChange(listener) {
      const onStorage = (event: StorageEvent): void => {
        if (event.key === signal) listener();
      };
      // A page that the Back button returns to has heard nothing meanwhile.
      const onShow = (event: PageTransitionEvent): void => {
        if (event.persisted) listener();
      };
      globalThis.addEventListener?.('storage', onStorage);
      globalThis.addEventListener?.('pageshow', onShow);
      stopListening = () => {
        globalThis.removeEventListener?.('storage', onStorage);
        globalThis.removeEventListener?.('pageshow', onShow);
      };
    },
    followLead: (listener) => followLead(name, listener),
    close() {
      stopListening();
      void connection?.then((db) => db.close());
    },
  };
};
