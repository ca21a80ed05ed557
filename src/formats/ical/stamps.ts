import { DAY_MINUTES, dateOf, isDate, toDay } from '../../domain/dates';
import type { LeftOut } from '../../domain/exchange/incoming';
import { UTC, type Minutes } from '../../domain/zones';
import { decoded, unescaped, type Line } from '../contentLines';

/** Stops the reading of one event, which the preview then names. */
export class Unreadable extends Error {
  constructor(readonly reason: LeftOut) {
    super(reason);
  }
}

/** A date, or a date and time, as the file has it. Seconds are dropped. */
export interface Stamp {
  readonly wall: Minutes;
  readonly dateOnly: boolean;
  /** The file's name for the zone; null for a date or a floating time. */
  readonly tzid: string | null;
}

const STAMP = /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](?:(\d\d):?(\d\d)(?::?\d\d(?:\.\d+)?)?)?)?(Z|[+-]\d\d:?\d\d)?$/i;

export function readStamp(text: string, params: Line['params'] = {}): Stamp {
  const [, year, month, day, hour, minute, suffix] = STAMP.exec(text.trim()) ?? [];
  const date = dateOf(Number(year), Number(month), Number(day));
  const time = Number(hour ?? 0) * 60 + Number(minute ?? 0);
  if (!isDate(date) || Number(minute) > 59 || time > DAY_MINUTES) throw new Unreadable('badDate');
  const wall = toDay(date) * DAY_MINUTES + time;
  if (hour === undefined || (time === 0 && params.VALUE?.toUpperCase() === 'DATE'))
    return { wall, dateOnly: true, tzid: null };
  if (suffix) return { wall: wall - (readOffset(suffix) ?? 0), dateOnly: false, tzid: UTC };
  return {
    wall,
    dateOnly: false,
    tzid: params.TZID ? unescaped(decoded({ params: {}, value: params.TZID })).trim() : null,
  };
}

/** Exchange leaves the quotes off a zone's name, so "(UTC+01:00) Paris" is split at its own colon. This mends it. */
function mended(line: Line): Line {
  const colon = /\((UTC|GMT)[+-]\d+$/.test(line.params.TZID ?? '') ? line.value.lastIndexOf(':') : -1;
  if (colon < 0) return line;
  const TZID = `${line.params.TZID}:${line.value.slice(0, colon)}`;
  return { params: { ...line.params, TZID }, value: line.value.slice(colon + 1) };
}

export function stampOf(line: Line | undefined): Stamp | null {
  if (!line || line.value.trim() === '') return null;
  const { value, params } = mended(line);
  return readStamp(value, params);
}

/** The items of lines that each hold a list, as EXDATE and RDATE do. */
export const itemsOf = (lines: readonly Line[]): Line[] =>
  lines
    .map(mended)
    .flatMap(({ params, value }) =>
      value.split(',').flatMap((item) => (item.trim() === '' ? [] : [{ params, value: item }])),
    );

/** "+0530", "-08:00" or "+2" as minutes. */
export function readOffset(text: string): number | null {
  const [, sign, hours, minutes] = /^([+-])(\d\d?)(?:[:.]?(\d\d)(?:\d\d)?)?$/.exec(text.trim()) ?? [];
  return sign ? (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes ?? 0)) : null;
}

/** Days follow the wall clock over a clock change, and minutes do not. */
export function readDuration(text: string): { days: number; minutes: number } | null {
  const match = /^\+?P(?:(\d+)W)?(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/i.exec(text.trim());
  if (!match) return null;
  const [weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = match.slice(1).map((part) => Number(part ?? 0));
  const length = { days: weeks * 7 + days, minutes: hours * 60 + minutes + Math.floor(seconds / 60) };
  return length.days + length.minutes / DAY_MINUTES < 100 * 366 ? length : null;
}
