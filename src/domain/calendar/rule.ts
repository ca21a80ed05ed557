import { isDate, type CivilDate } from '../dates';

export { ruleDays } from './ruleDays';

export type Frequency = 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';

export interface RuleDay {
  /** 0 is Sunday. */
  readonly weekday: number;
  /** 2 is "the second" and -1 "the last" of the month (of the year, in a yearly rule without `byMonth`). 0 is "every". */
  readonly nth: number;
}

/**
 * An RFC 5545 rule on whole days. An empty list does not restrict, and a negative number counts from the end.
 * A rule that names no days takes its weekday, day of the month or date from the event's first day.
 */
export interface Rule {
  readonly freq: Frequency;
  /** Every so many days, weeks, months or years. */
  readonly interval: number;
  /** Ends after this many occurrences. Skipped ones count too. */
  readonly count: number | null;
  /** The last day on which an occurrence may start, in the event's own zone. */
  readonly until: CivilDate | null;
  readonly byDay: readonly RuleDay[];
  /** A month that lacks the day is passed over, so "the last day" is -1 and not 31. */
  readonly byMonthDay: readonly number[];
  /** 1 to 12. */
  readonly byMonth: readonly number[];
  readonly byYearDay: readonly number[];
  readonly byWeekNo: readonly number[];
  /** Keeps only these places among each period's matches: -1 with Monday to Friday is "the last weekday". */
  readonly bySetPos: readonly number[];
  /** The weekday that begins a week, which matters to "every second week". 0 is Sunday; the default is Monday. */
  readonly weekStart: number;
}

const FREQUENCIES: readonly Frequency[] = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
/** Each list of numbers, with its name in rule text and its range. */
const LISTS = [
  ['byMonth', 'BYMONTH', 1, 12],
  ['byWeekNo', 'BYWEEKNO', -53, 53],
  ['byYearDay', 'BYYEARDAY', -366, 366],
  ['byMonthDay', 'BYMONTHDAY', -31, 31],
  ['bySetPos', 'BYSETPOS', -366, 366],
] as const;
const MOST = 2 ** 31;

/** A rule from the parts that differ from "every period, for ever". */
export const makeRule = (freq: Frequency, parts: Partial<Rule> = {}): Rule => ({
  freq,
  interval: 1,
  count: null,
  until: null,
  byDay: [],
  byMonthDay: [],
  byMonth: [],
  byYearDay: [],
  byWeekNo: [],
  bySetPos: [],
  weekStart: 1,
  ...parts,
});

function numberIn(text: string, min: number, max: number): number | null {
  const value = /^[+-]?\d+$/.test(text) ? +text : 0;
  return value !== 0 && value >= min && value <= max ? value : null;
}

function readDay(text: string): RuleDay | null {
  const weekday = WEEKDAYS.indexOf(text.slice(-2));
  const nth = text.length > 2 ? numberIn(text.slice(0, -2), -53, 53) : 0;
  return weekday < 0 || nth === null ? null : { weekday, nth };
}

function readList<T>(text: string, read: (item: string) => T | null): T[] | null {
  const items = [...new Set(text.split(','))].map(read);
  return items.includes(null) ? null : (items as T[]);
}

function readPart(name: string, value: string): [field: string, value: unknown] {
  if (name === 'FREQ') return ['freq', FREQUENCIES.find((freq) => freq === value) ?? null];
  if (name === 'INTERVAL' || name === 'COUNT') return [name.toLowerCase(), numberIn(value, 1, MOST)];
  if (name === 'BYDAY') return ['byDay', readList(value, readDay)];
  if (name === 'WKST') return ['weekStart', WEEKDAYS.includes(value) ? WEEKDAYS.indexOf(value) : null];
  if (name === 'UNTIL') {
    const date = value.replace(/^(\d{4})(\d\d)(\d\d)(T\d{6}Z?)?$/, '$1-$2-$3');
    return ['until', isDate(date) ? date : null];
  }
  const list = LISTS.find((entry) => entry[1] === name);
  return list ? [list[0], readList(value, (item) => numberIn(item, list[2], list[3]))] : [name, null];
}

/** Null if the text is not a rule, or needs times of day (HOURLY, BYHOUR). Only the date of an UNTIL is read. */
export function parseRule(text: string): Rule | null {
  const parts: Record<string, unknown> = {};
  for (const part of text.toUpperCase().split(';')) {
    if (part === '') continue;
    const [name = '', given = ''] = part.split('=');
    const [field, value] = readPart(name, given);
    if (value === null) return null;
    parts[field] = value;
  }
  return parts.freq ? makeRule(parts.freq as Frequency, parts) : null;
}

/** The shortest text for a rule. Rules with equal fields give equal text. */
export function formatRule(rule: Rule): string {
  const parts = [`FREQ=${rule.freq}`];
  if (rule.interval !== 1) parts.push(`INTERVAL=${rule.interval}`);
  for (const [field, name] of LISTS) if (rule[field].length > 0) parts.push(`${name}=${rule[field].join()}`);
  if (rule.byDay.length > 0)
    parts.push(`BYDAY=${rule.byDay.map(({ weekday, nth }) => `${nth || ''}${WEEKDAYS[weekday]}`).join()}`);
  if (rule.weekStart !== 1) parts.push(`WKST=${WEEKDAYS[rule.weekStart]}`);
  if (rule.count !== null) parts.push(`COUNT=${rule.count}`);
  if (rule.until !== null) parts.push(`UNTIL=${rule.until.replace(/-/g, '')}`);
  return parts.join(';');
}

const parsed = new Map<string, Rule | null>();
const MOST_REMEMBERED = 20_000;

/** An event's rule, parsed once for all events that share its text. Null if it has none, or an unreadable one. */
export function ruleOf({ rrule }: { readonly rrule: string | null }): Rule | null {
  if (rrule === null) return null;
  let rule = parsed.get(rrule);
  if (rule === undefined) {
    if (parsed.size >= MOST_REMEMBERED) parsed.clear();
    parsed.set(rrule, (rule = parseRule(rrule)));
  }
  return rule;
}
