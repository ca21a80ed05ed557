import { reaction } from 'mobx';
import { MINUTE_MS } from '../../domain/dates';
import type { Board } from '../board';
import { Lock, OPEN_MINUTES } from './lock';

/** Whoever has touched the board this lately is taken for the parent, still at work. */
const WORKING_MS = 30_000;

/** Covers a guarded page with the PIN question once the lock has shut, and leaves the page if no PIN comes. */
export function guardPages(board: Board): void {
  const { clock, notices, presence } = board;
  const lock = board.get(Lock);
  const guarding = (): boolean => Boolean(lock.leavePage && lock.record && !presence.idle);
  let covering = false;

  async function check(): Promise<void> {
    // The page can go from under the question, as when its draft is discarded.
    if (covering && !guarding()) lock.answer(false);
    if (!guarding() || lock.state() === 'open') return;
    const quietMs = presence.quietMs();
    if (lock.state() === 'lapsed') {
      if (quietMs < WORKING_MS) return;
      lock.shut();
    }
    if (quietMs >= OPEN_MINUTES * MINUTE_MS && presence.drafts === 0) {
      notices.answer(false);
      lock.shut();
      lock.leavePage?.();
    } else if (!lock.asking && !notices.question) {
      covering = true;
      const allowed = await lock.ask();
      covering = false;
      if (!allowed && !lock.asking && guarding()) lock.leavePage?.();
    }
  }

  board.onClose(reaction(() => guarding() && [clock.second, notices.question], check));
}
