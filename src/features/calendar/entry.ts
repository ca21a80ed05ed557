import type { Occurrence } from '../../domain/calendar/occurrences';
import { addDays, type CivilDate } from '../../domain/dates';
import { ageOn, endOn, startOn } from '../../domain/events/agenda';
import type { Person } from '../../domain/records/people';
import { agendaWords as say } from '../../i18n/en/agenda';
import type { Wording } from '../../i18n/wording';

/** An occurrence in words, as one day sees it. */
export interface Entry {
  readonly key: string;
  readonly one: Occurrence;
  readonly people: readonly Person[];
  /** For a narrow column: "16:00", "All day". */
  readonly start: string;
  /** "16:00 – 16:45", "Until Fri 19 Feb". */
  readonly when: string;
  /** "turns 7", or empty. */
  readonly age: string;
  /** Its place and note, on one line. */
  readonly detail: string;
}

const DETAIL_LENGTH = 240;

export const keyOf = ({ event, seriesDate }: Occurrence): string => `${event.id} ${seriesDate}`;

export function ageText(one: Occurrence): string {
  const age = ageOn(one);
  return age === null ? '' : say.turns(age);
}

function timesOf(one: Occurrence, day: CivilDate, wording: Wording): [start: string, when: string] {
  if (one.event.kind === 'birthday') return [say.birthday, say.birthday];
  const [from, to] = [startOn(one, day), endOn(one, day)];
  // The midnight that ends a day has the next day's date.
  const endDate = one.endTime === '00:00' ? addDays(one.endDate, 1) : one.endDate;
  const lastDay = one.endDate > day ? wording.date(endDate, 'short') : '';
  const end = [lastDay, one.endTime && wording.time(one.endTime)].filter(Boolean).join(' ');
  if (from) return [wording.time(from), end && to !== from ? say.span(wording.time(from), end) : wording.time(from)];
  return [to ? `– ${end}` : say.allDay, end ? say.until(end) : say.allDay];
}

export function entryOf(one: Occurrence, day: CivilDate, wording: Wording, people: readonly Person[]): Entry {
  const [start, when] = timesOf(one, day, wording);
  const detail = [one.event.place, one.event.note].filter(Boolean).join(' · ').replace(/\s+/g, ' ');
  return {
    key: keyOf(one),
    one,
    people,
    start,
    when,
    age: ageText(one),
    detail: [...detail].slice(0, DETAIL_LENGTH).join(''),
  };
}

/** For a screen reader. */
export const spoken = ({ one, age, when, people, detail }: Entry): string =>
  [one.event.title, age, when, detail, ...people.map(({ name }) => name)].filter(Boolean).join(', ');
