import { inDisplayOrder, isRoutine, nextOccurrence, type Occurrence, type Surroundings } from '../calendar/occurrences';
import { addDays, type CivilDate, type WallTime } from '../dates';
import type { EventRecord } from '../records/calendar';

const UPCOMING_DAYS = 365;
export const COUNTDOWNS = 5;
/** From this time on, Home and the slide show add tomorrow. */
export const EVENING: WallTime = '18:00';
/** How far ahead a pinned event is looked for. */
const PINNED_DAYS = 36_525;

/** When an occurrence starts as one day sees it: null if it is all-day or began earlier. */
export const startOn = (one: Occurrence, day: CivilDate): WallTime | null =>
  one.startDate === day ? one.startTime : null;

/** When it ends as one day sees it: null if it has no end time or goes on to the next day. */
export const endOn = (one: Occurrence, day: CivilDate): WallTime | null => (one.endDate === day ? one.endTime : null);

const rank = ({ event, startTime }: Occurrence): number => (event.kind === 'birthday' ? 0 : startTime === null ? 1 : 2);

const inListOrder = (a: Occurrence, b: Occurrence): number => rank(a) - rank(b) || inDisplayOrder(a, b);

/** The occurrences that touch a day: birthdays, all-day events, then by time. */
export const onDay = (occurrences: readonly Occurrence[], day: CivilDate): Occurrence[] =>
  occurrences.filter(({ startDate, endDate }) => startDate <= day && endDate >= day).sort(inListOrder);

export interface CalendarDay {
  readonly date: CivilDate;
  readonly occurrences: readonly Occurrence[];
}

/** Shares out occurrences that each touch some consecutive days, as `onDay` would but in one pass. */
export function byDay(occurrences: readonly Occurrence[], dates: readonly CivilDate[]): CalendarDay[] {
  const days = dates.map((date) => ({ date, occurrences: [] as Occurrence[] }));
  const places = new Map(dates.map((date, place) => [date, place]));
  for (const one of occurrences) {
    const last = places.get(one.endDate) ?? days.length - 1;
    for (let place = places.get(one.startDate) ?? 0; place <= last; place++) days[place]?.occurrences.push(one);
  }
  days.forEach((day) => day.occurrences.sort(inListOrder));
  return days;
}

/** A timed event with no end counts as over an hour after it starts. */
export function isOver(one: Occurrence, today: CivilDate, minute: WallTime): boolean {
  const { startTime, endTime, startDate, endDate } = one;
  if (startTime === null || endDate !== today) return startTime !== null && endDate < today;
  if (endTime === null) return startDate === today && +minute.replace(':', '') >= +startTime.replace(':', '') + 100;
  const atMidnight = endTime === '00:00' && (startTime !== endTime || one.event.endDate !== null);
  return !atMidnight && minute >= endTime && (startDate !== today || minute > startTime);
}

/** The age reached on a birthday, when it is known. */
export function ageOn({ event, startDate }: Occurrence): number | null {
  const age = event.kind === 'birthday' && event.birthYear !== null ? +startDate.slice(0, 4) - event.birthYear : 0;
  return age > 0 ? age : null;
}

/** Each event's next occurrence within a year, soonest first. */
export function upcoming(events: readonly EventRecord[], today: CivilDate, around: Surroundings): Occurrence[] {
  const last = addDays(today, UPCOMING_DAYS);
  return events.flatMap((event) => nextOccurrence(event, today, last, around) ?? []).sort(inDisplayOrder);
}

/** A pinned series counts down to its next start, even on a day when it occurs. */
function nextStart(event: EventRecord, today: CivilDate, around: Surroundings): Occurrence | null {
  const last = addDays(today, PINNED_DAYS);
  const next = nextOccurrence(event, addDays(today, 1), last, around);
  return next && next.startDate <= today ? nextOccurrence(event, addDays(next.endDate, 1), last, around) : next;
}

/** Home's countdowns, soonest first: pinned events, and then the nearest that are not routines. */
export function countdowns(
  events: readonly EventRecord[],
  today: CivilDate,
  around: Surroundings,
  byId: (id: string) => EventRecord | undefined,
): Occurrence[] {
  const pinned = events.filter((event) => event.pinned).flatMap((event) => nextStart(event, today, around) ?? []);
  const found = pinned.sort(inDisplayOrder).slice(0, COUNTDOWNS);
  const wanted = COUNTDOWNS - found.length;
  const nearest: Occurrence[] = [];
  let last = addDays(today, UPCOMING_DAYS);
  for (const event of wanted > 0 ? events : []) {
    if (event.pinned || (event.date > last && event.zone === null && event.extraDates.length === 0)) continue;
    if (event.rrule !== null && isRoutine(event)) continue;
    const next = nextOccurrence(event, today, last, around);
    if (!next || next.startDate <= today) continue;
    if (isRoutine((event.seriesId !== null && byId(event.seriesId)) || event)) continue;
    nearest.push(next);
    nearest.sort(inDisplayOrder).splice(wanted);
    // Nothing later than the last place can get in, so the search narrows as it goes.
    last = nearest[wanted - 1]?.startDate ?? last;
  }
  return [...found, ...nearest].sort(inDisplayOrder);
}

export const sameOccurrences = (a: readonly Occurrence[], b: readonly Occurrence[]): boolean =>
  a.length === b.length &&
  a.every(({ event, startDate, startTime }, index) => {
    const other = b[index];
    return event === other?.event && startDate === other.startDate && startTime === other.startTime;
  });
