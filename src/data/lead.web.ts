import { deleteDB, openDB, type IDBPDatabase } from 'idb';
import { newId } from '../domain/ids';

/**
 * The tab that was opened or touched last leads, since that is the one a browser lets play sound.
 *
 * Plain http has no Web Locks, so an empty database serves as the lock. The leader holds one open and names it in
 * local storage. The others ask to delete it, which waits until the leader closes or crashes, and then take over.
 */
export function followLead(name: string, listener: (leads: boolean) => void): () => void {
  const key = `${name}:lead`;
  let held: IDBPDatabase | null = null;
  let claiming = false;
  let stopped = false;

  function release(): void {
    held?.close();
    held = null;
  }

  async function awaitEnd(lock: string): Promise<void> {
    await deleteDB(lock);
    if (localStorage.getItem(key) === lock) await claim();
  }

  async function claim(): Promise<void> {
    if (stopped || claiming) return;
    claiming = true;
    release();
    try {
      held = await openDB(`${key}:${newId()}`, 1, { terminated: release });
      if (stopped) return release();
      const earlier = localStorage.getItem(key);
      localStorage.setItem(key, held.name);
      if (earlier) deleteDB(earlier).catch(() => {});
    } catch {
      // With storage refused, ringing in every tab is better than ringing in none.
      release();
    } finally {
      claiming = false;
    }
    listener(true);
  }

  function onStorage(event: StorageEvent): void {
    if (event.key !== key && event.key !== null) return;
    // Of two claims made at once, the event tells of the other's, and only storage knows which came last.
    const lock = localStorage.getItem(key);
    if (!lock) return void claim();
    if (claiming || lock === held?.name) return;
    if (held) deleteDB(held.name).catch(() => {});
    release();
    listener(false);
    awaitEnd(lock).catch(claim);
  }

  function onTouch(): void {
    if (!held) void claim();
  }

  function onShow(event: PageTransitionEvent): void {
    if (event.persisted) void claim();
  }

  void claim();
  window.addEventListener('pageshow', onShow);
  window.addEventListener('storage', onStorage);
  document.addEventListener('pointerdown', onTouch, true);
  return () => {
    stopped = true;
    window.removeEventListener('pageshow', onShow);
    window.removeEventListener('storage', onStorage);
    document.removeEventListener('pointerdown', onTouch, true);
    release();
  };
}
