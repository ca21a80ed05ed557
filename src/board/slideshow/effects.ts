import { reaction } from 'mobx';
import { MINUTE_MS } from '../../domain/dates';
import type { Board } from '../board';
import { Show } from './show';
import { PhotoSweep } from './sweep';

const SELDOM_MS = 6 * 60 * MINUTE_MS;
const SOON_MS = 5 * MINUTE_MS;

/** Both sightings of a stray file come soon after a start, so a board that often restarts still sweeps. */
function keepSweeping(board: Board): void {
  const { system } = board;
  let dueAt = system.monotonic() + SOON_MS;
  async function sweep(): Promise<void> {
    if (system.monotonic() < dueAt) return;
    dueAt = system.monotonic() + SELDOM_MS;
    // A sweep that fails has deleted nothing that it should not, and the next one tries again.
    const again = await board
      .get(PhotoSweep)
      .sweep()
      .catch(() => false);
    if (again) dueAt = system.monotonic() + SOON_MS;
  }
  board.onClose(reaction(() => [board.clock.today, board.clock.minute], sweep));
}

export function startSlideshowEffects(board: Board): void {
  const show = board.get(Show);
  const retrying = setInterval(() => show.retry(), SELDOM_MS);
  board.onClose(() => clearInterval(retrying));
  keepSweeping(board);
  // The system can end an app in the background without a word.
  board.onClose(
    reaction(
      () => board.clock.foreground,
      () => show.bookmark(),
    ),
  );
}
