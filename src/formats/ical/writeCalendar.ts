import { holidaysOf, occurrencesBetween, type Holidays } from '../../domain/calendar/occurrences';
import { formatRule, ruleDays, ruleOf } from '../../domain/calendar/rule';
import {
  DAY_MINUTES,
  MINUTE_MS,
  addMonths,
  minutesOf,
  partsOf,
  toDay,
  type CivilDate,
  type DayNumber,
} from '../../domain/dates';
import { IMPORT_LIMITS, OWN_UID } from '../../domain/exchange/incoming';
import type { EventRecord } from '../../domain/records/calendar';
import { UTC, instantOf, isZone } from '../../domain/zones';
import { stampText, zoneLines } from './writeZone';

export interface WriteOptions {
  readonly name: string;
  readonly zone: string;
  readonly today: CivilDate;
  readonly now: number;
}

const LINE_BYTES = 75;
const LAST_UNTIL = toDay('9999-12-29');

const escaped = (text: string): string =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[^\P{Cc}\t]/gu, '');

/** Folds between letters, never inside one. */
function folded(line: string): string {
  if (line.length <= LINE_BYTES && !/[^ -~]/.test(line)) return `${line}\r\n`;
  let text = '';
  let used = 0;
  for (const letter of line) {
    const bytes = letter.length > 1 ? 4 : letter < '\x80' ? 1 : letter < '\u0800' ? 2 : 3;
    if (used + bytes > LINE_BYTES) [text, used] = [`${text}\r\n `, 1];
    text += letter;
    used += bytes;
  }
  return `${text}\r\n`;
}

const isTimed = (event: EventRecord): boolean => !event.allDay && event.startTime !== null;
const zoneOf = ({ zone }: EventRecord, options: WriteOptions): string =>
  zone !== null && isZone(zone) ? zone : options.zone;

/** Other calendars know nothing of school holidays, so the days that fall in one become exceptions. */
function skippedDays(event: EventRecord, holidays: Holidays, { zone, today }: WriteOptions): DayNumber[] {
  const skips = event.skipsHolidays && !event.schoolHoliday;
  const all = skips
    ? occurrencesBetween([event], addMonths(event.date, -1), addMonths(today, IMPORT_LIMITS.yearsWrittenOut * 12), {
        zone,
      })
    : [];
  const inHolidays = all.filter(({ startDate }) => holidays(toDay(startDate))).map(({ seriesDate }) => seriesDate);
  return [...new Set([...event.skippedDates, ...inHolidays])].sort().map(toDay);
}

function timingLines(event: EventRecord, holidays: Holidays, options: WriteOptions): string[] {
  const timed = isTimed(event);
  const zone = zoneOf(event, options);
  const time = timed ? minutesOf(event.startTime ?? '') : 0;
  const line = (name: string, day: DayNumber, at = time): string => {
    const text = stampText(day * DAY_MINUTES + at);
    return !timed
      ? `${name};VALUE=DATE:${text.slice(0, 8)}`
      : zone === UTC
        ? `${name}:${text}Z`
        : `${name};TZID=${zone}:${text}`;
  };
  const own = toDay(event.date);
  const span = Math.max(0, toDay(event.endDate ?? event.date) - own);
  const rule = ruleOf(event);
  // DTSTART always occurs in iCalendar, so it has to be a day that fits the rule.
  const fitting = rule ? ruleDays(rule, own, own, own + 40 * 366, 1)[0] : own;
  const start = fitting ?? own;
  const extra = event.extraDates.map(toDay);
  const lines = [line('DTSTART', start)];
  if (!timed) lines.push(line('DTEND', start + span + 1));
  else if (event.endTime !== null || span > 0)
    lines.push(line('DTEND', start + span, minutesOf(event.endTime ?? event.startTime ?? '')));
  if (rule && fitting !== undefined) {
    const last = rule.until === null ? null : Math.min(toDay(rule.until), LAST_UNTIL);
    // A rule may not have both ends, so the earlier one is kept.
    const counted = rule.count !== null && (last === null || ruleDays(rule, own, own, last).length === rule.count);
    const until =
      last === null || counted
        ? ''
        : `;UNTIL=${timed ? `${stampText(instantOf(last * DAY_MINUTES + time, zone))}Z` : stampText(last * DAY_MINUTES).slice(0, 8)}`;
    lines.push(`RRULE:${formatRule({ ...rule, until: null, count: counted ? rule.count : null })}${until}`);
  }
  const skipped = [
    ...(fitting === undefined && !extra.includes(own) ? [own] : []),
    ...skippedDays(event, holidays, options),
  ];
  return [...lines, ...extra.map((day) => line('RDATE', day)), ...skipped.map((day) => line('EXDATE', day))];
}

const extrasText = (event: EventRecord): string =>
  [
    `color=${event.color}`,
    event.kind === 'birthday' && 'birthday',
    event.birthYear !== null && `born=${event.birthYear}`,
    event.reminder !== null && `reminder=${event.reminder}`,
    event.pinned && 'pinned',
    event.schoolHoliday && 'holiday',
    event.skipsHolidays && 'skips-holidays',
  ]
    .filter(Boolean)
    .join(' ');

/** The calendar as iCalendar text, a piece at a time. */
export function* writeCalendar(events: readonly EventRecord[], options: WriteOptions): Generator<string> {
  const text = (lines: readonly string[]): string => lines.map(folded).join('');
  const thisYear = partsOf(options.today).year;
  yield text([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    `PRODID:-//${options.name}//EN`,
    'CALSCALE:GREGORIAN',
    `X-WR-CALNAME:${escaped(options.name)}`,
  ]);

  const firstYears = new Map<string, number>();
  for (const event of events.filter(isTimed)) {
    const zone = zoneOf(event, options);
    firstYears.set(zone, Math.min(firstYears.get(zone) ?? thisYear, partsOf(event.date).year));
  }
  // Twelve years show a yearly change on enough different dates to tell its rule.
  for (const [zone, year] of firstYears)
    if (zone !== UTC) yield text(zoneLines(zone, Math.max(year, 1970), thisYear + 12));

  const holidays = holidaysOf(events);
  for (const event of events) {
    yield text([
      'BEGIN:VEVENT',
      `UID:${event.id}${OWN_UID}`,
      `DTSTAMP:${stampText(Math.floor(options.now / MINUTE_MS))}Z`,
      `SUMMARY:${escaped(event.title)}`,
      ...timingLines(event, holidays, options),
      ...(event.place ? [`LOCATION:${escaped(event.place)}`] : []),
      ...(event.note ? [`DESCRIPTION:${escaped(event.note)}`] : []),
      `X-FRIDGE:${extrasText(event)}`,
      'END:VEVENT',
    ]);
  }
  yield text(['END:VCALENDAR']);
}
