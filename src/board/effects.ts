import type { Board } from './board';
import { startCalendarEffects } from './calendar/effects';
import { startDoorEffects } from './door/effects';
import { startSafetyEffects } from './safety/effects';
import { startSlideshowEffects } from './slideshow/effects';
import { startTimersEffects } from './timers/effects';

/** Starts everything that keeps the device in step with the records. It runs once Home is on screen. */
export function startEffects(board: Board): void {
  board.presence.start();
  startTimersEffects(board);
  startSlideshowEffects(board);
  startDoorEffects(board);
  startCalendarEffects(board);
  startSafetyEffects(board);
}
