import { dayFromParts, daysInMonth, isLeapYear, partsOfDay, weekdayOfDay, type DayNumber } from '../dates';
import type { Rule } from './rule';

/** A rule cuts time into numbered periods (days, weeks, months or years) and picks days from each. */
export interface Periods {
  /** The period that holds a day. */
  readonly at: (day: DayNumber) => number;
  /** The days that the rule picks from a period, in order, before `bySetPos`. */
  readonly days: (period: number) => DayNumber[];
}

const isAt = (places: readonly number[], place: number, length: number): boolean =>
  places.length === 0 || places.includes(place) || places.includes(place - length - 1);

const yearLength = (year: number): number => (isLeapYear(year) ? 366 : 365);

/** A week belongs to the year that holds its fourth day. */
function inWeeks(rule: Rule, day: DayNumber): boolean {
  const fourth = day - ((weekdayOfDay(day) - rule.weekStart + 7) % 7) + 3;
  const { year } = partsOfDay(fourth);
  const before = fourth - dayFromParts(year, 1, 1);
  const week = Math.floor(before / 7) + 1;
  return isAt(rule.byWeekNo, week, week + Math.floor((yearLength(year) - 1 - before) / 7));
}

function onWeekday(rule: Rule, day: DayNumber, place: number, length: number): boolean {
  const weekday = weekdayOfDay(day);
  for (const wanted of rule.byDay) {
    if (wanted.weekday !== weekday) continue;
    if (wanted.nth === 0 || rule.freq === 'DAILY' || rule.freq === 'WEEKLY') return true;
    if (wanted.nth === Math.ceil(place / 7) || wanted.nth === -Math.ceil((length - place + 1) / 7)) return true;
  }
  return rule.byDay.length === 0;
}

/** The days of one month, between two of its dates, that pass every BY part. */
function monthDays(rule: Rule, year: number, month: number, first = 1, last = 31): DayNumber[] {
  const days: DayNumber[] = [];
  if (!isAt(rule.byMonth, month, 12)) return days;
  const length = daysInMonth(year, month);
  const eve = dayFromParts(year, month, 0);
  const nthOfYear = rule.freq === 'YEARLY' && rule.byMonth.length === 0;
  const yearEve = nthOfYear || rule.byYearDay.length > 0 ? dayFromParts(year, 1, 0) : 0;
  const inYear = yearLength(year);
  for (let date = first; date <= last && date <= length; date++) {
    const day = eve + date;
    if (
      isAt(rule.byMonthDay, date, length) &&
      (nthOfYear ? onWeekday(rule, day, day - yearEve, inYear) : onWeekday(rule, day, date, length)) &&
      isAt(rule.byYearDay, day - yearEve, inYear) &&
      (rule.byWeekNo.length === 0 || inWeeks(rule, day))
    )
      days.push(day);
  }
  return days;
}

/** Whether a rule looks at dates, and not only at weekdays. */
export const readsDates = (rule: Rule): boolean =>
  rule.byMonth.length + rule.byMonthDay.length + rule.byYearDay.length + rule.byWeekNo.length > 0;

export const namesDays = (rule: Rule): boolean =>
  rule.byDay.length + rule.byMonthDay.length + rule.byYearDay.length + rule.byWeekNo.length > 0;

function shortPeriods(rule: Rule, start: DayNumber): Periods {
  const byDate = readsDates(rule);
  const passes = (day: DayNumber): boolean => {
    if (!onWeekday(rule, day, 0, 0)) return false;
    if (!byDate) return true;
    const { year, month, day: date } = partsOfDay(day);
    return monthDays(rule, year, month, date, date).length > 0;
  };
  if (rule.freq === 'DAILY') return { at: (day) => day, days: (day) => (passes(day) ? [day] : []) };
  // Day 0 was a Thursday.
  const origin = rule.weekStart - 4;
  const offsets = namesDays(rule) ? [0, 1, 2, 3, 4, 5, 6] : [(weekdayOfDay(start) - rule.weekStart + 7) % 7];
  const wanted = offsets.filter((offset) => onWeekday(rule, origin + offset, 0, 0));
  return {
    at: (day) => Math.floor((day - origin) / 7),
    days(week) {
      const days = wanted.map((offset) => origin + week * 7 + offset);
      return byDate ? days.filter(passes) : days;
    },
  };
}

const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

function longPeriods(rule: Rule, start: DayNumber): Periods {
  const first = partsOfDay(start);
  const named = namesDays(rule);
  const daysOf = (year: number, month: number): DayNumber[] =>
    named ? monthDays(rule, year, month) : monthDays(rule, year, month, first.day, first.day);
  if (rule.freq === 'MONTHLY') {
    return {
      at(day) {
        const { year, month } = partsOfDay(day);
        return year * 12 + month - 1;
      },
      days: (index) => daysOf(Math.floor(index / 12), (index % 12) + 1),
    };
  }
  const months = named || rule.byMonth.length > 0 ? ALL_MONTHS : [first.month];
  return { at: (day) => partsOfDay(day).year, days: (year) => months.flatMap((month) => daysOf(year, month)) };
}

export const periodsOf = (rule: Rule, start: DayNumber): Periods =>
  rule.freq === 'DAILY' || rule.freq === 'WEEKLY' ? shortPeriods(rule, start) : longPeriods(rule, start);
