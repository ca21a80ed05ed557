import { formatRule } from '../../domain/calendar/rule';
import { COLORS } from '../../domain/colors';
import { DAY_MINUTES, fromDay, isDate, type CivilDate, type DayNumber } from '../../domain/dates';
import { IMPORT_LIMITS, type Extras, type Source } from '../../domain/exchange/incoming';
import { calendarTables } from '../../domain/records/calendar';
import { firstCharacters, isLongerThan, oneLine } from '../../domain/text';
import { dayOfMinutes, timeOfMinutes } from '../../domain/zones';
import { hasBadLetters, textOf, type Component } from '../contentLines';
import { ownDays, type Piece } from './series';
import { Unreadable } from './stamps';
import type { Reading } from './timing';

export function textIn({ texts }: Pick<Piece, 'texts'>, name: string): string {
  const holder = texts.find((component) => component.lines.has(name));
  return holder ? textOf(holder, name) : '';
}

const shortened = (text: string, limit: number): string =>
  isLongerThan(text, limit) ? `${firstCharacters(text, limit - 1).trimEnd()}…` : text;

function wordsOf(piece: Piece, untitled: string, { note }: Reading): Pick<Source, 'title' | 'place' | 'note'> {
  const whole = oneLine(textIn(piece, 'SUMMARY')) || untitled;
  const title = shortened(whole, IMPORT_LIMITS.title);
  const wholePlace = oneLine(textIn(piece, 'LOCATION').replace(/,?\r?\n/g, ', '));
  const wholeNote = [title === whole ? '' : whole, textIn(piece, 'DESCRIPTION').replace(/\r\n?/g, '\n')]
    .filter(Boolean)
    .join('\n\n');
  const words = {
    title,
    place: shortened(wholePlace, IMPORT_LIMITS.place),
    note: shortened(wholeNote, IMPORT_LIMITS.note),
  };
  if (title !== whole) note('longTitle');
  if (words.place !== wholePlace || words.note !== wholeNote) note('longText');
  if (Object.values(words).some(hasBadLetters)) note('badLetters');
  return { title, place: words.place || null, note: words.note || null };
}

function checkedDate(day: DayNumber): CivilDate {
  const date = fromDay(day);
  if (!isDate(date)) throw new Unreadable('badDate');
  return date;
}

const datesOf = (days: Iterable<DayNumber>): CivilDate[] => [...days].sort((a, b) => a - b).map(checkedDate);

export function sourceOf(piece: Piece, untitled: string, reading: Reading): Source {
  const { allDay, start, length, rule, zone } = piece;
  if (piece.skipped.size + piece.extra.size > IMPORT_LIMITS.dates) throw new Unreadable('tooManyDates');
  const first = dayOfMinutes(start);
  const last = dayOfMinutes(start + (length ?? 0) - (allDay ? 1 : 0));
  const { title, place, note } = wordsOf(piece, untitled, reading);
  return {
    title,
    place,
    note,
    date: checkedDate(first),
    allDay,
    startTime: allDay ? null : timeOfMinutes(start),
    endTime: allDay || length === null ? null : timeOfMinutes(start + length),
    endDate: last > first ? checkedDate(last) : null,
    rrule: rule && formatRule(rule),
    zone,
    skippedDates: datesOf(piece.skipped),
    extraDates: datesOf(piece.extra),
  };
}

/** Whether any of a piece's occurrences lasts until `day` or later. */
export function reaches(piece: Piece, day: DayNumber): boolean {
  const from = Math.max(
    day - Math.floor((piece.length ?? 0) / DAY_MINUTES),
    piece.rule ? dayOfMinutes(piece.start) : -Infinity,
  );
  if (piece.rule?.count === null && piece.rule.until === null) return true;
  const days = [...piece.extra, ...ownDays(piece, from, piece.rule ? from + 3660 : Infinity, piece.skipped.size + 1)];
  return days.some((start) => (start >= from || start >= day) && !piece.skipped.has(start));
}

/** Reads the line in which the board's own export keeps what iCalendar has no word for. */
export function extrasOf(event: Component | undefined): Extras | undefined {
  if (!event?.lines.has('X-FRIDGE')) return undefined;
  const given = new Map(
    textOf(event, 'X-FRIDGE')
      .split(' ')
      .map((part) => part.split('=') as [string, string | undefined]),
  );
  const { birthYear, reminder } = calendarTables.events.fields;
  const [born, minutes] = [Number(given.get('born')), Number(given.get('reminder'))];
  const color = COLORS.find((key) => key === given.get('color'));
  return {
    kind: given.has('birthday') ? 'birthday' : 'event',
    birthYear: birthYear.accepts(born) ? born : null,
    reminder: reminder.accepts(minutes) ? minutes : null,
    pinned: given.has('pinned'),
    schoolHoliday: given.has('holiday'),
    skipsHolidays: given.has('skips-holidays'),
    ...(color && { color }),
  };
}
