import type { Tick } from '../records/chores';

/** Days of ticks: this week's and last week's, and as many again for days that a wrong clock makes up. */
export const CHORE_DAYS_KEPT = 28;

export const starsOf = (personId: string, ticks: readonly Tick[]): number =>
  ticks.reduce((sum, tick) => (tick.personId === personId ? sum + tick.stars : sum), 0);
