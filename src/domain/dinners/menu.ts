import { addDays, daysFrom, isDate, startOfWeek, type CivilDate } from '../dates';
import type { Dinner, Dish } from '../records/dinners';
import { matchKey, searchKey } from '../text';

/** How many weeks before and after this one can be seen and planned. */
export const WEEKS_AROUND = 4;
/** More days than can be planned while any one of them is still to come, so no plan is forgotten before its day. */
export const DINNERS_KEPT = 120;

/** Up to seven other days for the dinner on `date`: those of the week shown and the days next to it, from today on. */
export function daysToMoveTo(date: CivilDate, shownFrom: CivilDate, today: CivilDate, weekStart: number): CivilDate[] {
  const first = date === shownFrom ? addDays(date, -1) : shownFrom;
  const end = addDays(startOfWeek(today, weekStart), (WEEKS_AROUND + 1) * 7);
  return daysFrom(first > today ? first : today, 8)
    .filter((day) => day !== date && day < end)
    .slice(0, 7);
}

export interface Idea {
  readonly key: string;
  readonly name: string;
  /** The latest day on which it is planned, past or future. */
  readonly last: CivilDate | null;
}

/** The family's dishes and the dinners that they typed, with what they have gone longest without first. */
export function ideasFrom(dishes: readonly Dish[], dinners: readonly Dinner[]): Idea[] {
  const ideas = new Map<string, Idea>();
  for (const { name } of dishes) ideas.set(matchKey(name), { key: matchKey(name), name, last: null });
  for (const { id, name } of dinners) {
    const key = matchKey(name);
    const known = ideas.get(key) ?? { key, name, last: null };
    if (isDate(id) && id > (known.last ?? '')) ideas.set(key, { ...known, last: id });
  }
  const rank = ({ last, key }: Idea): string => `${last ?? '0000-00-00'}${key}`;
  return [...ideas.values()].sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

export function ideasMatching(ideas: readonly Idea[], typed: string): Idea[] {
  const wanted = searchKey(typed);
  return ideas.filter(({ name }) => searchKey(name).includes(wanted));
}
