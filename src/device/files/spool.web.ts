import { openDB, type IDBPDatabase } from 'idb';
import { newId } from '../../domain/ids';

const PARTS = 'parts';
/** Older parts were left by a page that closed before it could remove them. */
const ABANDONED_MS = 3_600_000;

async function stored<T>(job: (db: IDBPDatabase) => Promise<T>): Promise<T> {
  const db = await openDB('outbox', 1, { upgrade: (fresh) => fresh.createObjectStore(PARTS) });
  return job(db).finally(() => db.close());
}

const remove = (range: IDBKeyRange): Promise<void> => stored((db) => db.delete(PARTS, range)).catch(() => {});

export const removeAbandoned = (): Promise<void> => remove(IDBKeyRange.upperBound([Date.now() - ABANDONED_MS]));

/** Holds the parts of a large download on disk. A browser keeps a Blob in memory, unless it came from IndexedDB. */
export class Spool {
  private readonly name = [Date.now(), newId()];
  private count = 0;

  /** The same bytes, on disk. Full storage is when a backup matters most, so then they stay in memory. */
  keep(part: Blob): Promise<Blob> {
    const key = [...this.name, this.count++];
    return stored(async (db) => {
      await db.put(PARTS, part, key);
      return db.get(PARTS, key);
    }).catch(() => part);
  }

  async empty(): Promise<void> {
    if (this.count > 0) await remove(IDBKeyRange.bound(this.name, [...this.name, this.count]));
  }
}
