import type { Board } from './board';
import { startCalendarEffects } from './calendar/effects';
import { Door } from './door/door';
import { startSafetyEffects } from './safety/effects';
import { Display } from './screen/display';
import { startSlideshowEffects } from './slideshow/effects';
import { startTimersEffects } from './timers/effects';

/** Starts everything that keeps the device in step with the records. It runs once Home is on screen. */
export function startEffects(board: Board): void {
  board.presence.start();
  startTimersEffects(board);
  board.get(Display).start();
  startSlideshowEffects(board);
  board.get(Door).follow();
  startCalendarEffects(board);
  startSafetyEffects(board);
}
