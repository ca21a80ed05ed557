/** A day on the wall calendar, as YYYY-MM-DD. These sort as text. */
export type CivilDate = string;
/** A time on the wall clock, as HH:mm. These sort as text. */
export type WallTime = string;
/** Days since 1970-01-01, so that counting days is plain subtraction. */
export type DayNumber = number;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** The second half of a double tap lands within this. */
export const DOUBLE_TAP_MS = 600;
export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

/** For a day and month that have no year: it has a 29 February. Birthdays with no birth year are stored in it. */
export const LEAP_YEAR = 2000;

const DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

export const isLeapYear = (year: number): boolean => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

export function daysInMonth(year: number, month: number): number {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

export const partsOf = (date: CivilDate): DateParts => ({
  year: +date.slice(0, 4),
  month: +date.slice(5, 7),
  day: +date.slice(8, 10),
});

export const dateOf = (year: number, month: number, day: number): CivilDate =>
  `${String(year).padStart(4, '0')}-${twoDigits(month)}-${twoDigits(day)}`;

export function isDate(value: unknown): value is CivilDate {
  if (typeof value !== 'string' || !DATE.test(value)) return false;
  const day = +value.slice(8);
  return day <= 28 || day <= daysInMonth(+value.slice(0, 4), +value.slice(5, 7));
}

export const isTime = (value: unknown): value is WallTime => typeof value === 'string' && TIME.test(value);

// Date.UTC reads years 0 to 99 as 1900 to 1999. The calendar repeats every 400 years, so step over them.
const DAYS_IN_400_YEARS = 146_097;
export const dayFromParts = (year: number, month: number, day: number): DayNumber =>
  Date.UTC(year + 400, month - 1, day) / DAY_MS - DAYS_IN_400_YEARS;

export const toDay = (date: CivilDate): DayNumber =>
  dayFromParts(+date.slice(0, 4), +date.slice(5, 7), +date.slice(8, 10));

export function partsOfDay(day: DayNumber): DateParts {
  const date = new Date(day * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function fromDay(dayNumber: DayNumber): CivilDate {
  const { year, month, day } = partsOfDay(dayNumber);
  return dateOf(year, month, day);
}

export const LAST_DAY = toDay('9999-12-31');

export const addDays = (date: CivilDate, days: number): CivilDate => fromDay(toDay(date) + days);

export const daysBetween = (from: CivilDate, to: CivilDate): number => toDay(to) - toDay(from);

/** 0 is Sunday. */
export const weekdayOfDay = (day: DayNumber): number => ((day % 7) + 11) % 7;

export const weekdayOf = (date: CivilDate): number => weekdayOfDay(toDay(date));

export const startOfWeek = (date: CivilDate, weekStart: number): CivilDate =>
  addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));

export const startOfMonth = (date: CivilDate): CivilDate => `${date.slice(0, 8)}01`;

/** The same day some months away, or that month's last day when it is shorter. */
export function addMonths(date: CivilDate, months: number): CivilDate {
  const from = partsOf(date);
  const index = from.year * 12 + from.month - 1 + months;
  const year = Math.floor(index / 12);
  const month = index - year * 12 + 1;
  return dateOf(year, month, Math.min(from.day, daysInMonth(year, month)));
}

export const daysFrom = (first: CivilDate, count: number): CivilDate[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** The days of the whole weeks that cover a date's month. */
export function monthGrid(date: CivilDate, weekStart: number): CivilDate[] {
  const first = startOfWeek(startOfMonth(date), weekStart);
  const span = daysBetween(first, addMonths(startOfMonth(date), 1));
  return daysFrom(first, Math.ceil(span / 7) * 7);
}

export const minutesOf = (time: WallTime): number => +time.slice(0, 2) * 60 + +time.slice(3, 5);

export const timeOf = (minutes: number): WallTime =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

/** The start minute is inside and the end minute outside. The window may cross midnight; equal ends make it empty. */
export const isWithin = (time: WallTime, start: WallTime, end: WallTime): boolean =>
  start <= end ? time >= start && time < end : time >= start || time < end;
