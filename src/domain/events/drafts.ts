import { ruleDays, ruleOf } from '../calendar/rule';
import { addDays, daysBetween, fromDay, minutesOf, partsOf, toDay } from '../dates';
import type { CivilDate, WallTime } from '../dates';
import { IMPORT_LIMITS } from '../exchange/incoming';
import type { EventRecord } from '../records/calendar';
import { checkText, isLongerThan, oneLine, type TextProblem } from '../text';
import { dayOfMinutes, inZone, isZone, timeOfMinutes, wallMinutes, type Minutes } from '../zones';
import { birthdayFields } from './birthday';
import { reanchored } from './repeats';

export const EVENT_LIMITS = {
  title: IMPORT_LIMITS.title,
  place: IMPORT_LIMITS.place,
  note: IMPORT_LIMITS.note,
  events: IMPORT_LIMITS.events,
  skippedDates: IMPORT_LIMITS.dates,
  /** How long each occurrence of a series may last, in days. */
  repeatingDays: 366,
  firstBirthYear: 1000,
};

const TIMING = ['date', 'allDay', 'startTime', 'endTime', 'endDate'] as const;

type Timing = Pick<EventRecord, (typeof TIMING)[number]>;

/** What the editor holds. For a series, its dates are those of the occurrence that was opened. */
export type EventDraft = Omit<
  EventRecord,
  'id' | 'zone' | 'skippedDates' | 'extraDates' | 'seriesId' | 'calendarId' | 'createdAt' | 'updatedAt'
>;

export type EventProblem =
  | (TextProblem & { field: 'title' | 'place' | 'note' })
  | { code: 'noStart' | 'endsBeforeStart' | 'endDateBeforeStart' | 'lastsTooLong'; field: 'timing' }
  | { code: 'futureBirthYear' | 'shortBirthYear'; field: 'birthYear' }
  | { code: 'neverOccurs'; field: 'rrule' }
  | { code: 'full' | 'tooManyChanged'; field: null };

export const isSeries = (event: EventRecord): boolean => ruleOf(event) !== null || event.extraDates.length > 0;

export const movesTiming = (changes: Partial<EventDraft>): boolean => TIMING.some((name) => name in changes);

export const newDraft = (date: CivilDate, kind: EventDraft['kind'] = 'event'): EventDraft => ({
  title: '',
  kind,
  date,
  allDay: true,
  startTime: null,
  endTime: null,
  endDate: null,
  rrule: null,
  birthYear: null,
  color: kind === 'birthday' ? 'pink' : 'blue',
  place: null,
  note: null,
  people: [],
  reminder: null,
  pinned: false,
  schoolHoliday: false,
  skipsHolidays: false,
});

/** The same timing with its start and end passed through `move`. */
function retimed<T extends Timing>(timing: T, move: (wall: Minutes) => Minutes): T {
  const { date, startTime, endDate, endTime } = timing;
  if (startTime === null) return timing;
  const start = move(wallMinutes(date, startTime));
  const end = move(wallMinutes(endDate ?? date, endTime ?? startTime));
  return {
    ...timing,
    date: fromDay(dayOfMinutes(start)),
    startTime: timeOfMinutes(start),
    endTime: endTime && timeOfMinutes(end),
    endDate: dayOfMinutes(end) > dayOfMinutes(start) ? fromDay(dayOfMinutes(end)) : null,
  };
}

export const inBoardZone = <T extends Timing>(timing: T, from: string, zone: string): T =>
  retimed(timing, (wall) => inZone(wall, from, zone));

/** The zone of an event whose times are not the board's. */
export const foreignZone = ({ allDay, zone }: EventRecord, boardZone: string): string | null =>
  !allDay && zone !== null && zone !== boardZone && isZone(zone) ? zone : null;

/** The same length of event on another day. */
export const startingOn = <T extends Timing>(timing: T, date: CivilDate): T => ({
  ...timing,
  date,
  endDate: timing.endDate && addDays(timing.endDate, daysBetween(timing.date, date)),
});

/** A one-off is edited in the board's time. A series keeps its own zone, because its rule names that zone's days. */
export function draftOf(event: EventRecord, occurrence: CivilDate, zone: string): EventDraft {
  const draft = Object.fromEntries(
    Object.keys(newDraft(event.date)).map((name) => [name, event[name as keyof EventDraft]]),
  ) as EventDraft;
  if (event.kind === 'birthday') return draft;
  if (isSeries(event)) return startingOn(draft, occurrence);
  const own = foreignZone(event, zone);
  return own ? inBoardZone(draft, own, zone) : draft;
}

export const withDate = (draft: EventDraft, date: CivilDate): EventDraft => ({
  ...startingOn(draft, date),
  rrule: reanchored(draft.rrule, draft.date, date),
});

/** The end moves with the start, unless it was before it. */
export function withStartTime(draft: EventDraft, startTime: WallTime): EventDraft {
  const { startTime: was, endTime, endDate } = draft;
  if (was === null || endTime === null || (endDate === null && endTime < was)) return { ...draft, startTime };
  return retimed(draft, (wall) => wall + minutesOf(startTime) - minutesOf(was));
}

/** A stored birthday's date lies decades back, so as an event it moves to the year in which it was opened. */
export function withKind(draft: EventDraft, kind: EventDraft['kind'], dayOpened = draft.date): EventDraft {
  const color = draft.color === newDraft(draft.date, draft.kind).color ? newDraft(draft.date, kind).color : draft.color;
  const { day, month } = partsOf(draft.date);
  const { date } = birthdayFields(day, month, partsOf(dayOpened).year);
  const dated = kind === 'event' && draft.kind !== kind ? withDate(draft, date) : draft;
  return { ...dated, kind, color };
}

/** A draft as it is stored: trimmed, and without what its hidden fields still hold. */
export function tidied(draft: EventDraft): EventDraft {
  const { allDay, date, endDate } = draft;
  const worded = {
    ...draft,
    title: oneLine(draft.title),
    place: oneLine(draft.place ?? '') || null,
    note: draft.note?.trim() || null,
  };
  if (draft.kind === 'birthday') {
    const { day, month } = partsOf(date);
    const plain = { allDay: true, startTime: null, endTime: null, endDate: null };
    return {
      ...worded,
      ...plain,
      ...birthdayFields(day, month, draft.birthYear),
      schoolHoliday: false,
      skipsHolidays: false,
    };
  }
  return {
    ...worded,
    birthYear: null,
    startTime: allDay ? null : draft.startTime,
    endTime: allDay ? null : draft.endTime,
    endDate: endDate === date ? null : endDate,
    schoolHoliday: allDay && draft.schoolHoliday,
  };
}

export function checkBirthYear(year: number | null, today: CivilDate): EventProblem | null {
  if (year === null) return null;
  if (year > partsOf(today).year) return { code: 'futureBirthYear', field: 'birthYear' };
  return year < EVENT_LIMITS.firstBirthYear ? { code: 'shortBirthYear', field: 'birthYear' } : null;
}

function checkTiming({ date, allDay, startTime, endTime, endDate, rrule }: EventDraft): EventProblem | null {
  const days = daysBetween(date, endDate ?? date);
  const field = 'timing';
  if (days < 0) return { code: 'endDateBeforeStart', field };
  if (rrule !== null && days >= EVENT_LIMITS.repeatingDays) return { code: 'lastsTooLong', field };
  if (allDay) return null;
  if (startTime === null) return { code: 'noStart', field };
  return days === 0 && endTime !== null && endTime < startTime ? { code: 'endsBeforeStart', field } : null;
}

function checkRule(draft: EventDraft): EventProblem | null {
  const rule = ruleOf(draft);
  if (!rule?.until) return null;
  const start = toDay(draft.date);
  return ruleDays(rule, start, start, toDay(rule.until), 1).length === 0
    ? { code: 'neverOccurs', field: 'rrule' }
    : null;
}

/** With `changes`, timing and rule are checked only if they changed: an import may hold what the editor would refuse. */
export function checkDraft(
  draft: EventDraft,
  today: CivilDate,
  changes: Partial<EventDraft> = draft,
): EventProblem | null {
  const title = checkText(oneLine(draft.title), EVENT_LIMITS.title);
  if (title) return { ...title, field: 'title' };
  for (const field of ['place', 'note'] as const) {
    const limit = EVENT_LIMITS[field];
    if (isLongerThan(draft[field]?.trim() ?? '', limit)) return { code: 'tooLong', limit, field };
  }
  if (draft.kind === 'birthday') return checkBirthYear(draft.birthYear, today);
  return movesTiming(changes) || 'rrule' in changes ? (checkTiming(draft) ?? checkRule(draft)) : null;
}

export const recordOf = (id: string, draft: EventDraft, now: number): EventRecord => ({
  ...tidied(draft),
  id,
  zone: null,
  skippedDates: [],
  extraDates: [],
  seriesId: null,
  calendarId: null,
  createdAt: now,
  updatedAt: now,
});
