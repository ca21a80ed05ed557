import type { DayNumber } from '../dates';
import type { Chore, Tick } from '../records/chores';
import { dueDays, whoseTurn, type Household } from './turns';

/** One person's chore on one day. */
export interface Duty extends Pick<Chore, 'title' | 'icon' | 'time' | 'stars'> {
  readonly choreId: string;
  readonly personId: string;
  readonly done: boolean;
}

/** Through the day, and then those that can be done at any time. */
export const inDayOrder = (chores: readonly Chore[]): Chore[] =>
  [...chores].sort((a, b) =>
    a.time === b.time ? a.position - b.position : (a.time ?? '~') < (b.time ?? '~') ? -1 : 1,
  );

/** `ticks` are that day's. A turn that has been done stays with whoever did it, whatever changes afterwards. */
export function dutiesOn(
  day: DayNumber,
  chores: readonly Chore[],
  ticks: readonly Tick[],
  household: Household,
): Duty[] {
  return chores.flatMap((chore) => {
    if (dueDays(chore, day, day, household).length === 0) return [];
    const { id: choreId, title, icon, time, stars } = chore;
    const doneBy = ticks.filter((tick) => tick.choreId === choreId).map((tick) => tick.personId);
    const owing = !chore.takesTurns ? chore.people : doneBy.length > 0 ? [] : [whoseTurn(chore, day, household) ?? ''];
    return [...new Set([...owing, ...doneBy])]
      .filter(household.isPresent)
      .map((personId) => ({ choreId, personId, title, icon, time, stars, done: doneBy.includes(personId) }));
  });
}
