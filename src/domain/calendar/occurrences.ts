import {
  DAY_MINUTES,
  LAST_DAY,
  fromDay,
  minutesOf,
  toDay,
  type CivilDate,
  type DayNumber,
  type WallTime,
} from '../dates';
import type { EventRecord } from '../records/calendar';
import { dayOfMinutes, inZone, isZone, timeOfMinutes } from '../zones';
import { ruleDays, ruleOf } from './rule';

/** One showing of an event, in the board's zone. */
export interface Occurrence {
  readonly event: EventRecord;
  /** Its start date in the event's own zone: the key for `skippedDates`. */
  readonly seriesDate: CivilDate;
  readonly startDate: CivilDate;
  /** Null for an all-day event. */
  readonly startTime: WallTime | null;
  /** The last day covered, so an event that ends at midnight does not reach the next day. */
  readonly endDate: CivilDate;
  /** Null for an all-day event, and for a timed one with no end. */
  readonly endTime: WallTime | null;
}

export type Holidays = (day: DayNumber) => boolean;

export interface Surroundings {
  /** The board's zone. */
  readonly zone: string;
  /** From `holidaysOf`, given every event on the board and not only the ones asked about. */
  readonly holidays?: Holidays;
}

/** Two zones' dates differ by at most this many days. */
const ZONE_SLACK = 2;

const dates = new Map<DayNumber, CivilDate>();
const MOST_REMEMBERED = 8192;

function dateAt(day: DayNumber): CivilDate {
  let date = dates.get(day);
  if (date === undefined) {
    if (dates.size >= MOST_REMEMBERED) dates.clear();
    dates.set(day, (date = fromDay(day)));
  }
  return date;
}

/** The days in a range on which an event starts, in its own zone and in order, skipped ones included. */
function startDays(event: EventRecord, start: DayNumber, from: DayNumber, to: DayNumber): DayNumber[] {
  const rule = ruleOf(event);
  const days = rule ? ruleDays(rule, start, from, to) : start >= from && start <= to ? [start] : [];
  if (event.extraDates.length === 0) return days;
  const extra = event.extraDates.map(toDay).filter((day) => day >= from && day <= to);
  return [...new Set([...days, ...extra])].sort((a, b) => a - b);
}

/** Adds an event's occurrences that overlap a window to `found`, in order. */
function expand(event: EventRecord, from: DayNumber, to: DayNumber, around: Surroundings, found: Occurrence[]): void {
  const start = toDay(event.date);
  const span = event.endDate === null ? 0 : Math.max(0, toDay(event.endDate) - start);
  const ownStart = event.allDay ? null : event.startTime;
  const ownEnd = ownStart === null ? null : event.endTime;
  const zone = ownStart !== null && event.zone !== around.zone ? event.zone : null;
  const slack = zone === null ? 0 : ZONE_SLACK;
  const days = startDays(event, start, from - span - slack, to + slack);
  if (days.length === 0) return;
  const converts = zone !== null && ownStart !== null && isZone(zone);
  const holidays = event.skipsHolidays && !event.schoolHoliday ? around.holidays : undefined;
  const skipped = event.skippedDates.length > 0 ? new Set(event.skippedDates) : null;

  for (const day of days) {
    const seriesDate = dateAt(day);
    if (skipped?.has(seriesDate)) continue;
    let first = day;
    let last = day + span;
    let startTime = ownStart;
    let endTime = ownEnd;
    if (converts) {
      const begins = inZone(first * DAY_MINUTES + minutesOf(ownStart), zone, around.zone);
      const ends = inZone(last * DAY_MINUTES + minutesOf(ownEnd ?? ownStart), zone, around.zone);
      first = dayOfMinutes(begins);
      last = Math.max(first, dayOfMinutes(ends));
      startTime = timeOfMinutes(begins);
      endTime = ownEnd && timeOfMinutes(ends);
    }
    if (endTime === '00:00' && last > first) last--;
    if (first > to || last < from || holidays?.(first)) continue;
    const startDate = first === day ? seriesDate : dateAt(first);
    found.push({
      event,
      seriesDate,
      startDate,
      startTime,
      endDate: last === first ? startDate : dateAt(last),
      endTime,
    });
  }
}

const compare = (a: string, b: string): number => (a === b ? 0 : a < b ? -1 : 1);

/** By start date, all-day events first, then by time and title. */
export const inDisplayOrder = (a: Occurrence, b: Occurrence): number =>
  compare(a.startDate, b.startDate) ||
  compare(a.startTime ?? '', b.startTime ?? '') ||
  compare(a.event.title, b.event.title) ||
  compare(a.event.id, b.event.id);

/** Sorting each day by itself is several times quicker than sorting a year at once. */
function sorted(occurrences: readonly Occurrence[]): Occurrence[] {
  const byDate = new Map<CivilDate, Occurrence[]>();
  for (const occurrence of occurrences) {
    const sameDay = byDate.get(occurrence.startDate);
    if (sameDay) sameDay.push(occurrence);
    else byDate.set(occurrence.startDate, [occurrence]);
  }
  const all: Occurrence[] = [];
  for (const date of [...byDate.keys()].sort())
    byDate
      .get(date)
      ?.sort(inDisplayOrder)
      .forEach((one) => all.push(one));
  return all;
}

interface Window {
  readonly from: DayNumber;
  readonly to: DayNumber;
  readonly earliest: CivilDate;
  readonly latest: CivilDate;
}

let recent: { from: CivilDate; to: CivilDate; window: Window } | undefined;

/** `nextOccurrence` is asked about one window for event after event, so the last window is kept. */
function windowOf(from: CivilDate, to: CivilDate): Window {
  if (recent?.from !== from || recent.to !== to) {
    const earliest = fromDay(toDay(from) - ZONE_SLACK);
    const latest = fromDay(Math.min(toDay(to) + ZONE_SLACK, LAST_DAY));
    recent = { from, to, window: { from: toDay(from), to: toDay(to), earliest, latest } };
  }
  return recent.window;
}

/** Turns most events away by comparing text alone. */
const mayTouch = (event: EventRecord, { earliest, latest }: Window): boolean =>
  (event.date <= latest && (event.rrule !== null || event.date >= earliest || (event.endDate ?? '') >= earliest)) ||
  event.extraDates.length > 0;

/** Every occurrence that overlaps the days `from` to `to`, both included, in display order. */
export function occurrencesBetween(
  events: readonly EventRecord[],
  from: CivilDate,
  to: CivilDate,
  around: Surroundings,
): Occurrence[] {
  const window = windowOf(from, to);
  const found: Occurrence[] = [];
  for (const event of events) if (mayTouch(event, window)) expand(event, window.from, window.to, around, found);
  return sorted(found);
}

/** An event's first occurrence that overlaps the days `from` to `to`. One under way on `from` counts. */
export function nextOccurrence(
  event: EventRecord,
  from: CivilDate,
  to: CivilDate,
  around: Surroundings,
): Occurrence | null {
  const window = windowOf(from, to);
  if (!mayTouch(event, window)) return null;
  const found: Occurrence[] = [];
  const freq = ruleOf(event)?.freq;
  // A frequent series is nearly always found in the first few days, so look in growing steps.
  let step = freq === undefined ? Infinity : freq === 'YEARLY' ? 366 : 7;
  for (let first = window.from; first <= window.to && found.length === 0; first += step, step *= 4)
    expand(event, first, Math.min(window.to, first + step - 1), around, found);
  return found[0] ?? null;
}

const HOLIDAY_BLOCK = 64;

/** Says whether a day lies in a school holiday. It works out only the stretches that it is asked about. */
export function holidaysOf(events: readonly EventRecord[]): Holidays {
  let holidays: EventRecord[] | undefined;
  const blocks = new Map<number, Uint8Array>();

  function blockFrom(first: DayNumber): Uint8Array {
    holidays ??= events.filter((event) => event.schoolHoliday && event.allDay);
    const found: Occurrence[] = [];
    for (const event of holidays) expand(event, first, first + HOLIDAY_BLOCK - 1, { zone: '' }, found);
    const block = new Uint8Array(HOLIDAY_BLOCK);
    for (const { startDate, endDate } of found)
      block.fill(1, Math.max(0, toDay(startDate) - first), toDay(endDate) - first + 1);
    blocks.set(first, block);
    return block;
  }

  return (day) => {
    const first = Math.floor(day / HOLIDAY_BLOCK) * HOLIDAY_BLOCK;
    return (blocks.get(first) ?? blockFrom(first))[day - first] === 1;
  };
}

const PERIODS_IN_A_YEAR = { DAILY: 365, WEEKLY: 52, MONTHLY: 12 };
/** Feasts that follow the moon come round after 354 days, and Easter after as few as 350. */
const ABOUT_A_YEAR = 330;

/** Whether an event repeats more often than yearly. */
export function isRoutine(event: EventRecord): boolean {
  const rule = ruleOf(event);
  if (event.extraDates.length === 0 && (!rule || event.rrule === 'FREQ=YEARLY')) return false;
  if (rule && rule.freq !== 'YEARLY' && rule.byMonth.length === 0) return rule.interval < PERIODS_IN_A_YEAR[rule.freq];
  const start = toDay(event.date);
  const days = rule
    ? ruleDays(rule, start, start, start + 2 * 366, 3)
    : [...new Set([event.date, ...event.extraDates])].sort().map(toDay);
  return days.some((day, index) => (days[index + 1] ?? Infinity) - day < ABOUT_A_YEAR);
}

/** Whether an event has a yearly rule that falls once a year, as a birthday does. */
export const repeatsYearly = (event: EventRecord): boolean => ruleOf(event)?.freq === 'YEARLY' && !isRoutine(event);
