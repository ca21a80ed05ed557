import type { Board } from '../board/board';
import { Navigator } from './router';
import { SCREENS, TABS } from './routes';

const PAUSE_MS = 60;

/** Loads what a first tap would wait for, a piece at a time so that a tap can get in between. Returns its stop. */
export function preload(board: Board): () => void {
  const steps = [Navigator.load, board.data.warmUp, ...TABS.map((tab) => SCREENS[tab].load), SCREENS.EventEditor.load];
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function next(): void {
    const step = steps.shift();
    // A failure here shows when the family asks for that screen.
    if (step) timeout = setTimeout(() => void step().then(next, next), PAUSE_MS);
  }
  next();
  return () => {
    steps.length = 0;
    clearTimeout(timeout);
  };
}
