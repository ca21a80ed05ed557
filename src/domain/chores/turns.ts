import type { Holidays } from '../calendar/occurrences';
import { ruleDays, ruleOf } from '../calendar/rule';
import { readsDates } from '../calendar/rulePeriods';
import { toDay, type DayNumber } from '../dates';
import type { Chore } from '../records/chores';

export interface Household {
  readonly isHoliday: Holidays;
  readonly isPresent: (personId: string) => boolean;
}

export type Schedule = Pick<Chore, 'date' | 'rrule' | 'skipsHolidays' | 'people' | 'turn'>;

/** The days from `from` to `to`, both included, on which a chore is to be done. */
export function dueDays(chore: Schedule, from: DayNumber, to: DayNumber, { isHoliday }: Household): DayNumber[] {
  const start = toDay(chore.date);
  const rule = ruleOf(chore);
  if (!rule) return start >= from && start <= to ? [start] : [];
  const days = ruleDays(rule, start, from, to);
  return chore.skipsHolidays ? days.filter((day) => !isHoliday(day)) : days;
}

/** Longer than any school holiday. */
const WEEKS_IN_A_STRIDE = 26;

/**
 * How many turns fall from `from` up to the day before `to`. Each tick moves the starting point up, so the stretch is
 * short. For a chore that nobody ticks, whole half-years are multiplied out, and their holidays no longer count.
 */
function turnsBetween(chore: Schedule, from: DayNumber, to: DayNumber, household: Household): number {
  if (to < from) return -turnsBetween(chore, to, from, household);
  const rule = ruleOf(chore);
  const start = toDay(chore.date);
  let first = Math.max(from, start);
  let turns = 0;
  if (rule && (rule.freq === 'DAILY' || rule.freq === 'WEEKLY') && !readsDates(rule)) {
    const cycle = 7 * rule.interval;
    const cycles = Math.floor((to - first) / (cycle * WEEKS_IN_A_STRIDE)) * WEEKS_IN_A_STRIDE;
    if (cycles > 0) {
      turns = cycles * ruleDays(rule, start, first, first + cycle - 1).length;
      first += cycles * cycle;
    }
  }
  return turns + dueDays(chore, first, to - 1, household).length;
}

/** The people in the order of their turns, beginning with this one, or with whoever followed them if they have gone. */
export function lineFrom(
  people: readonly string[],
  first: string | undefined,
  isIn: (id: string) => boolean,
): string[] {
  const at = first === undefined ? 0 : Math.max(0, people.indexOf(first));
  return [...new Set([...people.slice(at), ...people.slice(0, at)])].filter(isIn);
}

/** Who has the first turn on or after a day. A day that is skipped uses up nobody's turn; one left undone does. */
export function whoseTurn(chore: Schedule, day: DayNumber, household: Household): string | undefined {
  const settled = chore.turn?.earlier?.find(({ date }) => toDay(date) === day);
  if (settled) return settled.personId;
  const line = lineFrom(chore.people, chore.turn?.personId, household.isPresent);
  if (line.length < 2) return line[0];
  const turns = turnsBetween(chore, toDay(chore.turn?.date ?? chore.date), day, household);
  return line.at(turns % line.length);
}

/** Most chores come round within days, so the search widens only when it must. */
const LOOK_AHEAD = [14, 140, 1500];

export function nextDueDays(chore: Schedule, from: DayNumber, count: number, household: Household): DayNumber[] {
  const first = Math.max(from, toDay(chore.date));
  let days: DayNumber[] = [];
  for (const span of LOOK_AHEAD) if (days.length < count) days = dueDays(chore, first, first + span, household);
  return days.slice(0, count);
}
