import { ruleOf, type Frequency, type Rule } from '../../domain/calendar/rule';
import { LEAP_YEAR, dateOf, type CivilDate } from '../../domain/dates';
import { spelledOut } from '../../domain/events/repeats';
import type { Wording } from '../wording';
import { count } from './common';

const UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };
const PLACES = ['first', 'second', 'third', 'fourth', 'fifth'];

export const repeatWords = {
  never: 'Does not repeat',
  howOften: 'How often',
  frequencies: { DAILY: 'Daily', WEEKLY: 'Weekly', MONTHLY: 'Monthly', YEARLY: 'Yearly' },
  every: 'Every',
  interval: (n: number, freq: Frequency): string => count(n, UNITS[freq]),
  on: 'On',
  ends: 'Ends',
  endings: { never: 'Never', until: 'On a date', count: 'After a count' },
  lastDay: 'Last day',
  times: 'Times',
  fixed: 'This pattern cannot be adjusted here. It stays as it is unless you choose a new one.',
};

const listed = (items: readonly string[]): string =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join();

const ordinal = (n: number): string =>
  `${n}${(n % 100 > 10 && n % 100 < 14 ? '' : ['', 'st', 'nd', 'rd'][n % 10]) || 'th'}`;

function place(n: number): string {
  const word = PLACES[Math.abs(n) - 1] ?? ordinal(Math.abs(n));
  return n > 0 ? word : n === -1 ? 'last' : `${word} last`;
}

/** "the second Tuesday", "22 March". Null for what would take a paragraph. */
export function describeDays(given: Rule, start: CivilDate, wording: Wording): string | null {
  const { freq, byDay, byMonthDay, byMonth, bySetPos, byWeekNo, byYearDay } = spelledOut(given, start);
  if (byWeekNo.length + byYearDay.length > 0 || (byDay.length > 0 && byMonthDay.length > 0)) return null;
  const months = listed(byMonth.map((month) => wording.month(month)));
  const [date = 0] = byMonthDay;
  if (bySetPos.length > 0) {
    const orLast = freq === 'MONTHLY' && !months && bySetPos.join() === '-1' && /^28,29(,30)?$/.test(byMonthDay.join());
    return orLast ? `the ${ordinal(Math.max(...byMonthDay))} (or the last day)` : null;
  }
  if (byMonth.length === 1 && byMonthDay.length === 1 && date > 0)
    return wording.date(dateOf(LEAP_YEAR, byMonth[0] ?? 1, date), 'dayMonth');
  const weekdays = [...byDay].sort((a, b) => ((a.weekday + 6) % 7) - ((b.weekday + 6) % 7));
  const days = listed([
    ...weekdays.map(({ weekday, nth }) => (nth ? `the ${place(nth)} ` : '') + wording.weekday(weekday)),
    ...byMonthDay.map((day) => (day > 0 ? `the ${ordinal(day)}` : `the ${place(day)} day`)),
  ]);
  return months ? `${days || 'days'} in ${months}` : days;
}

function describePattern(rule: Rule, start: CivilDate, wording: Wording): string {
  const every = `Every ${rule.interval === 1 ? UNITS[rule.freq] : count(rule.interval, UNITS[rule.freq])}`;
  const days = describeDays(rule, start, wording);
  if (days === null) return `${every} on set days`;
  if (days === '') return every;
  const short = rule.freq === 'WEEKLY' || rule.freq === 'DAILY';
  if (!short || rule.interval > 1 || rule.byMonth.length + rule.byMonthDay.length > 0) return `${every} on ${days}`;
  const weekdays = rule.byDay.map(({ weekday }) => weekday).sort();
  return weekdays.length === 7 ? 'Every day' : weekdays.join('') === '12345' ? 'Every weekday' : `Every ${days}`;
}

/** "Every 2 weeks on Monday and Thursday, until 5 June 2027". */
export function describeRule(rrule: string | null, start: CivilDate, wording: Wording): string {
  const rule = ruleOf({ rrule });
  if (!rule) return repeatWords.never;
  const parts = [describePattern(rule, start, wording)];
  if (rule.count !== null) parts.push(rule.count === 1 ? 'once' : count(rule.count, 'time'));
  if (rule.until !== null) parts.push(`until ${wording.date(rule.until, 'dated')}`);
  return parts.join(', ');
}
