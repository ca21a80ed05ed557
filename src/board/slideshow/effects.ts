import type { Board } from '../board';
import { Album } from './album';

const SWEEP_MS = 6 * 3_600_000;

export function startSlideshowEffects(board: Board): void {
  // A sweep that fails has deleted nothing that it should not, and the next one tries again.
  const sweeping = setInterval(
    () =>
      void board
        .get(Album)
        .sweep()
        .catch(() => {}),
    SWEEP_MS,
  );
  board.onClose(() => clearInterval(sweeping));
}
