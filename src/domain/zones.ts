import {
  DAY_MINUTES,
  MINUTE_MS,
  dayFromParts,
  fromDay,
  minutesOf,
  timeOf,
  toDay,
  type CivilDate,
  type WallTime,
} from './dates';

export interface WallClock {
  date: CivilDate;
  time: WallTime;
}

const readers = new Map<string, Intl.DateTimeFormat>();

function readerFor(timeZone: string): Intl.DateTimeFormat {
  let reader = readers.get(timeZone);
  if (!reader) {
    const n = 'numeric';
    reader = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: n,
      month: n,
      day: n,
      hour: n,
      minute: n,
      hour12: false,
    });
    readers.set(timeZone, reader);
  }
  return reader;
}

/** What a zone's clocks show at an instant. Hermes' `Date` keeps the zone it started in, so this asks `Intl`. */
export function wallClockAt(instant: number, zone: string): WallClock {
  const numbers =
    readerFor(zone)
      .format(instant - (instant % MINUTE_MS))
      .match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = numbers.map(Number);
  // Some engines write the hour after midnight as 24.
  return { date: fromDay(dayFromParts(year, month, day)), time: timeOf((hour * 60 + minute) % DAY_MINUTES) };
}

/** Minutes since 1970 began: on a zone's wall clock, or for an instant on the clock of UTC. */
export type Minutes = number;

export const wallMinutes = (date: CivilDate, time: WallTime): Minutes => toDay(date) * DAY_MINUTES + minutesOf(time);

export const UTC = 'UTC';

const known = new Map<string, boolean>([[UTC, true]]);

/** Whether this device has the rules of an IANA zone. */
export function isZone(zone: string): boolean {
  if (!known.has(zone)) {
    try {
      readerFor(zone);
      known.set(zone, true);
    } catch {
      known.set(zone, false);
    }
  }
  return known.get(zone) === true;
}

/** A stretch short enough to hold one clock change at most. Asking `Intl` is slow, so each is asked about once. */
interface Stretch {
  readonly before: number;
  readonly after: number;
  readonly change: Minutes;
}

const STRETCH = 16 * DAY_MINUTES;
const stretches = new Map<string, Map<number, Stretch>>();

function askOffset(instant: Minutes, zone: string): number {
  const { date, time } = wallClockAt(instant * MINUTE_MS, zone);
  return wallMinutes(date, time) - instant;
}

function measure(index: number, zone: string, measured: Map<number, Stretch>): Stretch {
  let early = index * STRETCH;
  let change = early + STRETCH;
  const before = measured.get(index - 1)?.after ?? askOffset(early, zone);
  const after = measured.get(index + 1)?.before ?? askOffset(change, zone);
  while (before !== after && change - early > 1) {
    const middle = Math.floor((early + change) / 2);
    if (askOffset(middle, zone) === before) early = middle;
    else change = middle;
  }
  return { before, after, change };
}

/** How many minutes a zone's clocks are ahead of UTC at an instant. */
export function offsetAt(instant: Minutes, zone: string): number {
  if (zone === UTC) return 0;
  let measured = stretches.get(zone);
  if (!measured) stretches.set(zone, (measured = new Map<number, Stretch>()));
  const index = Math.floor(instant / STRETCH);
  let stretch = measured.get(index);
  if (!stretch) measured.set(index, (stretch = measure(index, zone, measured)));
  return instant < stretch.change ? stretch.before : stretch.after;
}

/** As RFC 5545 has it: a time that happens twice means the first, and a skipped one takes the earlier offset. */
export function instantOf(wall: Minutes, zone: string): Minutes {
  const before = offsetAt(wall - DAY_MINUTES, zone);
  if (offsetAt(wall - before, zone) === before) return wall - before;
  const after = offsetAt(wall + DAY_MINUTES, zone);
  return wall - (offsetAt(wall - after, zone) === after ? after : before);
}

/** What the clocks of one zone show when those of another show `wall`. */
export function inZone(wall: Minutes, from: string, to: string): Minutes {
  if (from === to) return wall;
  const instant = instantOf(wall, from);
  return instant + offsetAt(instant, to);
}

export const dayOfMinutes = (minutes: Minutes): number => Math.floor(minutes / DAY_MINUTES);

/** Minutes since midnight. */
export const timeIn = (wall: Minutes): number => wall - dayOfMinutes(wall) * DAY_MINUTES;

export const timeOfMinutes = (minutes: Minutes): WallTime => timeOf(timeIn(minutes));
