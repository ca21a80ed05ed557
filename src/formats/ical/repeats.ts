import { parseRule, ruleDays, type Rule } from '../../domain/calendar/rule';
import { DAY_MINUTES, LAST_DAY, fromDay, partsOfDay, type DayNumber } from '../../domain/dates';
import { IMPORT_LIMITS } from '../../domain/exchange/incoming';
import { dayOfMinutes, timeIn, type Minutes } from '../../domain/zones';
import { Unreadable, readStamp, type Stamp } from './stamps';
import { dayMeant, type Reading, type Timing } from './timing';

/** Puts a stamp on the series' own clock. */
export type OnClock = (stamp: Stamp) => Minutes;

/** The part of a file's rule that falls at one time of day. */
export interface Repeat {
  readonly rule: Rule;
  /** Nothing occurs before this. */
  readonly start: Minutes;
}

const PER_DAY: Record<string, number | undefined> = { HOURLY: 24, MINUTELY: DAY_MINUTES };

function partsOf(text: string): Map<string, string> {
  const pairs = text
    .toUpperCase()
    .replace(/[\s\\]|^RRULE:/g, '')
    .split(';')
    .map((part) => part.split('='));
  const parts = new Map(pairs.map(([name = '', value = '']) => [name, value.replace(/,+$/, '')]));
  for (const [name, value] of parts)
    if (value === '' || name.startsWith('X-') || (/^(COUNT|INTERVAL)$/.test(name) && Number(value) <= 0))
      parts.delete(name);
  return parts;
}

function timesOf(hours: string | undefined, minutes: string | undefined, start: Minutes): number[] {
  const list = (text: string | undefined, own: number, below: number): number[] => {
    const numbers = [...new Set(text?.split(',').map(Number) ?? [own])].sort((a, b) => a - b);
    if (!numbers.every((value) => Number.isInteger(value) && value >= 0 && value < below))
      throw new Unreadable('badRule');
    return numbers;
  };
  const time = timeIn(start);
  return list(hours, Math.floor(time / 60), 24).flatMap((hour) =>
    list(minutes, time % 60, 60).map((minute) => hour * 60 + minute),
  );
}

/** RFC 7529, as Apple and Android write it for 29 February or the 31st: "the last day of a month that is too short". */
function skippingBackward(rule: Rule, start: DayNumber): Rule {
  const { month, day } = partsOfDay(start);
  const [date = day, ...more] = rule.byMonthDay;
  if (date <= 28 && more.length === 0) return rule;
  if (more.length + rule.byDay.length + rule.bySetPos.length > 0 || rule.byMonth.length > 1)
    throw new Unreadable('badRule');
  const byMonth = rule.freq === 'YEARLY' && rule.byMonth.length === 0 ? [month] : rule.byMonth;
  return { ...rule, byMonth, byMonthDay: [28, 29, 30, 31].filter((value) => value <= date), bySetPos: [-1] };
}

/** A file's RRULE as rules on whole days, one for each time of day, with UNTIL as a date on the series' own clock. */
export function readRepeats(text: string, timing: Timing, onClock: OnClock, reading: Reading): Repeat[] {
  const parts = partsOf(text);
  const take = (name: string): string | undefined => {
    const value = parts.get(name);
    parts.delete(name);
    return value;
  };
  const [until, hours, minutes, seconds, scale, skip] = [
    'UNTIL',
    'BYHOUR',
    'BYMINUTE',
    'BYSECOND',
    'RSCALE',
    'SKIP',
  ].map(take);
  if (scale && scale !== 'GREGORIAN') throw new Unreadable('otherCalendar');
  const freq = parts.get('FREQ') ?? '';
  if (freq === 'SECONDLY' || PER_DAY[freq]) {
    const days = Number(parts.get('INTERVAL') ?? 1) / (PER_DAY[freq] ?? NaN);
    if (!Number.isInteger(days) || hours) throw new Unreadable('tooFrequent');
    parts.set('FREQ', 'DAILY').set('INTERVAL', `${days}`);
  }
  const parsed = parseRule([...parts].map((part) => part.join('=')).join(';'));
  if (!parsed || skip === 'FORWARD') throw new Unreadable('badRule');
  const firstDay = dayOfMinutes(timing.start);
  const rule = skip === 'BACKWARD' && /MONTHLY|YEARLY/.test(parsed.freq) ? skippingBackward(parsed, firstDay) : parsed;
  const times = timing.allDay ? [0] : timesOf(hours, minutes, timing.start);
  if (times.length > IMPORT_LIMITS.timesADay || seconds?.includes(',')) throw new Unreadable('tooFrequent');
  if (times.length > 1 && rule.bySetPos.length > 0) throw new Unreadable('badRule');

  const end = until ? readStamp(until) : null;
  const lastDay = (stamp: Stamp, time: number): DayNumber =>
    dayOfMinutes(timing.allDay || stamp.dateOnly ? stamp.wall : onClock(stamp) - time);
  // An all-day rule ends on the date as written. Outlook may have meant the local date, which matters if the rule hits it.
  if (end && timing.allDay) {
    const readings = [dayOfMinutes(end.wall), dayMeant(end, reading)];
    if (ruleDays(rule, firstDay, Math.min(...readings) + 1, Math.max(...readings)).length > 0)
      reading.note('unclearEnd');
  }
  const fits = ruleDays(rule, firstDay, firstDay, firstDay).length > 0;
  const passed = fits ? times.filter((time) => time < timeIn(timing.start)).length : 0;
  // DTSTART is the first of COUNT even if the rule does not produce it.
  const owed = rule.count === null ? null : rule.count - (fits && times.includes(timeIn(timing.start)) ? 0 : 1);

  return times.flatMap((time, index) => {
    const count =
      owed === null ? null : Math.ceil((owed - ((index - passed + times.length) % times.length)) / times.length);
    if (count !== null && count < 1) return [];
    const last = end && Math.min(lastDay(end, time), LAST_DAY);
    const own = { ...rule, count, until: last === null ? null : fromDay(last) };
    if (index >= passed) return [{ rule: own, start: firstDay * DAY_MINUTES + time }];
    // This time of day has passed on the first day, so its series begins with the next.
    const [, next] = ruleDays({ ...own, count: null }, firstDay, firstDay, firstDay + 3660, 2);
    return next === undefined ? [] : [{ rule: own, start: next * DAY_MINUTES + time }];
  });
}

/** A rule's days one by one, for what a single rule cannot say. The preview mentions it if they go on beyond that. */
export function writtenOut({ rule, start }: Repeat, from: DayNumber, reading: Reading): DayNumber[] {
  const first = dayOfMinutes(start);
  const horizon = Math.max(from, reading.today) + IMPORT_LIMITS.yearsWrittenOut * 366;
  if (ruleDays(rule, first, horizon + 1, horizon + 3660, 1).length > 0) reading.note('writtenOut');
  return ruleDays(rule, first, from, horizon, IMPORT_LIMITS.dates + 1);
}
