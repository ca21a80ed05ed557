import { DAY_MINUTES, type DayNumber } from '../../domain/dates';
import type { Altered } from '../../domain/exchange/incoming';
import { UTC, dayOfMinutes, inZone, timeIn, type Minutes } from '../../domain/zones';
import { lineOf, textOf, type Component } from '../contentLines';
import type { FileZones } from './fileZones';
import { Unreadable, readDuration, stampOf, type Stamp } from './stamps';

export interface Reading {
  readonly zones: FileZones;
  readonly today: DayNumber;
  readonly note: (reason: Altered) => void;
}

/** When an event, or a series' first occurrence, takes place. */
export interface Timing {
  readonly allDay: boolean;
  /** Null for all-day and floating events. */
  readonly zone: string | null;
  readonly start: Minutes;
  /** Minutes on the wall clock, and whole days for an all-day event. Null for a timed event with no end. */
  readonly length: number | null;
}

/** What a file says about when something happens, before it is put in a zone. */
export interface Span {
  readonly start: Stamp;
  readonly end: Stamp | null;
  readonly duration: string;
}

export function spanOf(event: Component): Span {
  const start = stampOf(lineOf(event, 'DTSTART')) ?? stampOf(lineOf(event, 'RECURRENCE-ID'));
  if (!start) throw new Unreadable('badDate');
  const end = stampOf(lineOf(event, 'DTEND'));
  // Outlook can write an all-day event as midnight to midnight, and say so beside it.
  const marked = ['X-MICROSOFT-CDO-ALLDAYEVENT', 'X-MICROSOFT-MSNCALENDAR-ALLDAYEVENT'].some((name) =>
    /^true$/i.test(textOf(event, name)),
  );
  const allDay = marked && timeIn(start.wall) === 0 && timeIn(end?.wall ?? 0) === 0;
  return { start: allDay ? { ...start, dateOnly: true, tzid: null } : start, end, duration: textOf(event, 'DURATION') };
}

function endOf({ start, end, duration }: Span, zone: string, { zones }: Reading): Minutes | null {
  if (end && start.dateOnly) return end.wall;
  // An end with no zone of its own is in the start's.
  if (end) return zones.wallIn({ ...end, tzid: end.tzid ?? start.tzid }, zone);
  const length = readDuration(duration);
  if (!length) return duration === '' ? null : -Infinity;
  const wall = start.wall + length.days * DAY_MINUTES;
  if (start.tzid === null || !zones.knows(start)) return wall + length.minutes;
  return inZone(zones.wallIn({ ...start, wall }, UTC) + length.minutes, UTC, zone);
}

/** A span on the clocks of `zone`. */
export function timingOf(span: Span, zone: string | null, reading: Reading): Timing {
  const { zones } = reading;
  const known = zones.knows(span.start);
  if (!known) reading.note('unknownZone');
  const start = zones.wallIn(span.start, zone ?? zones.board);
  const end = endOf(span, zone ?? zones.board, reading);
  let length = end === null ? null : end - start;
  if (length !== null && length < 0) {
    reading.note('badEnd');
    length = null;
  }
  if (!span.start.dateOnly)
    return { allDay: false, zone: known && span.start.tzid !== null ? zone : null, start, length };
  return { allDay: true, zone: null, start, length: Math.max(1, Math.ceil((length ?? 0) / DAY_MINUTES)) * DAY_MINUTES };
}

/**
 * The day that a stamp means in an all-day series. Outlook gives the calendar's local midnight in UTC, which may fall
 * on the day before. Others mean the UTC date, and write its first or last minute.
 */
export function dayMeant(stamp: Stamp, { zones }: Reading): DayNumber {
  const plain = stamp.tzid !== UTC || [0, DAY_MINUTES - 1].includes(timeIn(stamp.wall));
  if (plain) return dayOfMinutes(stamp.wall);
  const local = [zones.home, zones.board].map((zone) => zones.wallIn(stamp, zone ?? UTC));
  return dayOfMinutes(local.find((wall) => [0, DAY_MINUTES - 1].includes(timeIn(wall))) ?? local[0] ?? stamp.wall);
}
