import { reaction } from 'mobx';
import { MINUTE_MS } from '../../domain/dates';
import { LOCK_ID } from '../../domain/records/safety';
import { lockWords as say } from '../../i18n/en/lock';
import type { Board } from '../board';
import { Lock } from './lock';
import { guardPages } from './pageGuard';
import { RecentlyDeleted } from './recentlyDeleted';
import { SeenTime, upkeepOf } from './seenTime';
import { Snapshot } from './snapshot';

const AGEING_MS = 60 * MINUTE_MS;

/** Lets time pass for Recently deleted and the lock's waits. It rides on the clock's minutes and has no timer. */
export function startSafetyEffects(board: Board): void {
  const seen = board.get(SeenTime);
  const lock = board.get(Lock);
  let agedAt = seen.now();

  async function countDown(): Promise<void> {
    const opensAt = (): number => lock.record?.opensAt ?? Infinity;
    const waiting = (lock.record?.waitUntil ?? 0) > upkeepOf(board).seenMs;
    if (opensAt() === Infinity && !waiting) return;
    const outcome = await board.data.commit((writes) => {
      if (seen.stamp(writes) >= opensAt()) writes.remove('childLock', LOCK_ID);
    });
    if (outcome.ok && outcome.changes.some((change) => change.table === 'childLock')) board.notices.say(say.turnedOff);
  }

  async function age(): Promise<void> {
    if (seen.now() - agedAt < AGEING_MS) return;
    agedAt = seen.now();
    await board.data.commit((writes) => board.get(RecentlyDeleted).age(writes));
  }

  let busy = false;
  async function tick(): Promise<void> {
    if (busy) return;
    busy = true;
    try {
      await countDown();
      await age();
    } catch (error) {
      // Nobody asked for these writes, so a failure shows no message. The next one makes up for it.
      console.warn('Upkeep failed', error);
    }
    busy = false;
  }
  board.onClose(reaction(() => [board.clock.today, board.clock.minute], tick));
  guardPages(board);
  board.get(Snapshot).start();
}
