import { LEAP_YEAR, dateOf, isLeapYear } from '../dates';
import type { EventRecord } from '../records/calendar';
import { yearlyRule } from './repeats';

/** A birthday's first date is the day of birth, so that it never shows before then. */
export function birthdayFields(
  day: number,
  month: number,
  birthYear: number | null,
): Pick<EventRecord, 'date' | 'rrule' | 'birthYear'> {
  let year = birthYear ?? LEAP_YEAR;
  while (month === 2 && day === 29 && !isLeapYear(year)) year--;
  const date = dateOf(year, month, day);
  return { date, rrule: yearlyRule(date), birthYear };
}
