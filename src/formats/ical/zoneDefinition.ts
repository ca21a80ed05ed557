import { parseRule, ruleDays } from '../../domain/calendar/rule';
import { DAY_MINUTES, dayFromParts } from '../../domain/dates';
import { dayOfMinutes, offsetAt, type Minutes } from '../../domain/zones';
import { lineOf, linesOf, textOf, type Component } from '../contentLines';
import { Unreadable, itemsOf, readOffset, readStamp, stampOf } from './stamps';

/** One year of a zone as a file defines it: the offset at its start, and each change by the wall clock. */
export interface ZoneYear {
  readonly year: number;
  readonly offset: number;
  readonly changes: readonly Change[];
}

interface Change {
  readonly wall: Minutes;
  readonly from: number;
  readonly to: number;
}

function changesOf(part: Component, year: number): Change[] {
  const to = readOffset(textOf(part, 'TZOFFSETTO'));
  const start = stampOf(lineOf(part, 'DTSTART'))?.wall ?? 0;
  if (to === null) return [];
  const from = readOffset(textOf(part, 'TZOFFSETFROM')) ?? to;
  const walls = [start, ...itemsOf(linesOf(part, 'RDATE')).map(({ value }) => readStamp(value).wall)];
  const rule = parseRule(textOf(part, 'RRULE').replace(/;BY(HOUR|MINUTE|SECOND)=[^;]*/gi, ''));
  if (rule) {
    const first = dayOfMinutes(start);
    // A rule that has ended still decides the offset until something else changes it.
    const lastYear = Math.min(year, rule.until === null ? year : +rule.until.slice(0, 4));
    for (const day of ruleDays(rule, first, dayFromParts(lastYear - 1, 1, 1), dayFromParts(lastYear, 12, 31), 8))
      walls.push(start + (day - first) * DAY_MINUTES);
  }
  return walls.map((wall) => ({ wall, from, to }));
}

/** Null if the VTIMEZONE says nothing usable. */
export function definedYear(definition: Component, year: number): ZoneYear | null {
  try {
    const all = definition.children.flatMap((part) => changesOf(part, year)).sort((a, b) => a.wall - b.wall);
    const begins = dayFromParts(year, 1, 1) * DAY_MINUTES;
    const ends = dayFromParts(year + 1, 1, 1) * DAY_MINUTES;
    const offset = all.filter(({ wall }) => wall < begins).at(-1)?.to ?? all[0]?.from;
    if (offset === undefined) return null;
    return { year, offset, changes: all.filter(({ wall }) => wall >= begins && wall < ends) };
  } catch (error) {
    if (error instanceof Unreadable) return null;
    throw error;
  }
}

export const offsetOn = ({ offset, changes }: ZoneYear, wall: Minutes): number =>
  changes.filter((change) => change.wall + Math.max(0, change.to - change.from) <= wall).at(-1)?.to ?? offset;

/** Whether an IANA zone keeps the same time all year. Exporters are careless about the hour of a change. */
export function agrees(defined: ZoneYear, zone: string): boolean {
  const months = [1, 7, 2, 3, 4, 5, 6, 8, 9, 10, 11, 12].map(
    (month) => dayFromParts(defined.year, month, 15.5) * DAY_MINUTES,
  );
  const around = defined.changes.flatMap(({ wall }) => [wall - DAY_MINUTES / 2, wall + DAY_MINUTES / 2]);
  return [...months, ...around].every(
    (wall) => offsetAt(wall - offsetOn(defined, wall), zone) === offsetOn(defined, wall),
  );
}
