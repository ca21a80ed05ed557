import type { CivilDate } from '../dates';
import type { CalendarRecord, EventRecord } from '../records/calendar';

export const IMPORT_LIMITS = {
  bytes: 50 * 1024 * 1024,
  events: 50_000,
  calendars: 50,
  name: 40,
  title: 80,
  place: 200,
  note: 2000,
  /** Left-out and added dates of one series, which keeps its row small. */
  dates: 3000,
  timesADay: 24,
  yearsWrittenOut: 10,
};

/** Why a whole file is refused. */
export type FileProblem =
  | 'empty'
  | 'wrongKind'
  | 'cutOff'
  | 'tooBig'
  | 'tooManyEvents'
  | 'tooManyCalendars'
  | 'damagedZip'
  | 'nothingInZip'
  | 'noEvents'
  | 'oldFormat';

export class RefusedFile extends Error {
  constructor(readonly problem: FileProblem) {
    super(problem);
  }
}

export const LEFT_OUT = [
  'badDate',
  'badRule',
  'tooFrequent',
  'otherCalendar',
  'unmatchedZone',
  'tooManyDates',
  'zippedContacts',
  'neverOccurs',
  'notAnEvent',
  'cancelled',
  'superseded',
  'badBirthday',
  'noName',
] as const;

export type LeftOut = (typeof LEFT_OUT)[number];
export type Altered =
  'unknownZone' | 'staleZone' | 'badEnd' | 'unclearEnd' | 'writtenOut' | 'longTitle' | 'longText' | 'badLetters';

/** Something in a file that is left out, or shown differently from how the file has it. */
export interface Remark {
  readonly title: string;
  readonly reason: LeftOut | Altered;
}

/** The parts of an event that a calendar file decides. */
export const SOURCE_DEFAULTS = {
  allDay: false,
  startTime: null,
  endTime: null,
  endDate: null,
  rrule: null,
  zone: null,
  skippedDates: [],
  extraDates: [],
  place: null,
  note: null,
};

export type Source = Pick<EventRecord, 'title' | 'date' | keyof typeof SOURCE_DEFAULTS>;
/** What only the board's own export says. */
export type Extras = Partial<
  Pick<EventRecord, 'kind' | 'birthYear' | 'color' | 'pinned' | 'reminder' | 'schoolHoliday' | 'skipsHolidays'>
>;

export interface IncomingEvent {
  /** The same from one copy of a file to the next. It begins with `uid`. */
  readonly key: string;
  readonly uid: string;
  /** For an occurrence that the file changes alone: its series' key, and the date that it stands in for. */
  readonly series?: { readonly key: string; readonly date: CivilDate };
  readonly source: Source;
  readonly extras?: Extras;
  readonly wholeTitle: string;
  /** It ended over a year ago. */
  readonly old: boolean;
}

export interface IncomingCalendar {
  readonly name: string;
  readonly events: readonly IncomingEvent[];
  readonly remarks: readonly Remark[];
  /** UIDs that are in the file but could not be read. Their earlier copies stay on the board. */
  readonly unreadable: ReadonlySet<string>;
}

export interface Birthday {
  readonly name: string;
  readonly month: number;
  readonly day: number;
  readonly year: number | null;
}

export interface Contacts {
  readonly cards: number;
  readonly birthdays: readonly Birthday[];
  readonly remarks: readonly Remark[];
}

export type Incoming =
  | { readonly kind: 'calendars'; readonly calendars: readonly IncomingCalendar[] }
  | ({ readonly kind: 'contacts' } & Contacts);

/** A long job that says how far it is, from 0 to 1, whenever it could pause. */
export type Steps<T> = Generator<number, T, void>;

/** An event with nothing set on the board. Spelled out, since spreading is slow and an import makes thousands. */
export const blankEvent = (id: string, source: Source, now: number): EventRecord => ({
  id,
  title: source.title,
  date: source.date,
  allDay: source.allDay,
  startTime: source.startTime,
  endTime: source.endTime,
  endDate: source.endDate,
  kind: 'event',
  rrule: source.rrule,
  birthYear: null,
  color: 'blue',
  zone: source.zone,
  skippedDates: source.skippedDates,
  extraDates: source.extraDates,
  seriesId: null,
  place: source.place,
  note: source.note,
  people: [],
  reminder: null,
  pinned: false,
  schoolHoliday: false,
  skipsHolidays: false,
  calendarId: null,
  createdAt: now,
  updatedAt: now,
});

export type Look = Pick<CalendarRecord, 'color' | 'personId'>;

/** An event after its calendar's colour or person has changed. What was set on the event itself stays. */
export function withLook(event: EventRecord, was: Look, now: Look): EventRecord {
  const color = event.color === was.color ? now.color : event.color;
  const follows = was.personId !== now.personId && event.people.join() === (was.personId ?? '');
  if (color === event.color && !follows) return event;
  return { ...event, color, people: follows ? (now.personId ? [now.personId] : []) : event.people };
}

/** Ends the UID of each event that the board exports. */
export const OWN_UID = '@family-fridge-display';
