import { dateOf, isLeapYear } from '../dates';
import type { EventRecord } from '../records/calendar';
import { yearlyRule } from './repeats';

/** A leap year, so that 29 February has a first date. */
const YEAR_WHEN_UNKNOWN = 2000;

/** A birthday's first date is the day of birth, so that it never shows before then. */
export function birthdayFields(
  day: number,
  month: number,
  birthYear: number | null,
): Pick<EventRecord, 'date' | 'rrule' | 'birthYear'> {
  let year = birthYear ?? YEAR_WHEN_UNKNOWN;
  while (month === 2 && day === 29 && !isLeapYear(year)) year--;
  const date = dateOf(year, month, day);
  return { date, rrule: yearlyRule(date), birthYear };
}
