import { reaction } from 'mobx';
import type { Board } from '../board';
import { Album } from './album';
import { Show } from './show';

const SWEEP_MS = 6 * 3_600_000;

export function startSlideshowEffects(board: Board): void {
  const show = board.get(Show);
  const sweeping = setInterval(() => {
    show.retry();
    // A sweep that fails has deleted nothing that it should not, and the next one tries again.
    board
      .get(Album)
      .sweep()
      .catch(() => {});
  }, SWEEP_MS);
  board.onClose(() => clearInterval(sweeping));
  // The system can end an app in the background without a word.
  board.onClose(
    reaction(
      () => board.clock.foreground,
      () => show.bookmark(),
    ),
  );
}
