import type { Board } from '../../board/board';
import { wallClockAt } from '../../domain/zones';

/** "6 January 2027" and the time, for an instant. */
export function instantWords({ clock, preferences }: Board, instant: number): { date: string; time: string } {
  const { date, time } = wallClockAt(instant, clock.zone);
  return { date: preferences.wording.date(date, 'dated'), time: preferences.wording.time(time) };
}
