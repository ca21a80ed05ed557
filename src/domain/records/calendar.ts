import { color, date, flag, integer, listOf, nullable, number, oneOf, orElse, reference, text, time } from './fields';
import type { RecordOf, Table } from './fields';

const events = {
  fields: {
    title: text,
    /** The first day. Nothing occurs before it, apart from `extraDates`. */
    date,
    allDay: flag,
    startTime: nullable(time),
    endTime: nullable(time),
    /** The day on which the first occurrence ends, if later than `date`. */
    endDate: nullable(date),
    kind: orElse(oneOf(['event', 'birthday']), 'event'),
    /** RFC 5545 rule text, without the "RRULE:" name. */
    rrule: nullable(text),
    birthYear: nullable(integer(1, 9999)),
    color,
    /** The zone that the dates and times are in. Null means wherever the board is. */
    zone: nullable(text),
    /** Start dates left out of the series, and added to it, in the event's own zone. */
    skippedDates: listOf(date),
    extraDates: listOf(date),
    /** On an occurrence that was changed alone: the series it came from. It is deleted with that series. */
    seriesId: nullable(reference),
    place: nullable(text),
    note: nullable(text),
    people: listOf(reference),
    /** Minutes before the start. */
    reminder: nullable(integer(0, 10_080)),
    pinned: flag,
    schoolHoliday: flag,
    skipsHolidays: flag,
    /** The import that this came from. */
    calendarId: nullable(reference),
    createdAt: number,
    updatedAt: number,
  },
} satisfies Table;

const calendars = {
  fields: { name: text, color, personId: nullable(reference), importedAt: number },
} satisfies Table;

/** What a calendar's file said when it was last imported, in pages. It tells the family's changes from the file's. */
const importLedgers = {
  cold: true,
  fields: { calendarId: reference, sourceName: text, entries: text },
} satisfies Table;

export const calendarTables = { events, calendars, importLedgers };

export type EventRecord = RecordOf<typeof events>;
export type CalendarRecord = RecordOf<typeof calendars>;
export type LedgerPage = RecordOf<typeof importLedgers>;
