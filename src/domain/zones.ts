import { DAY_MINUTES, MINUTE_MS, dayFromParts, fromDay, timeOf, type CivilDate, type WallTime } from './dates';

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
