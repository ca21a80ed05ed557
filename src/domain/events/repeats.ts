import { formatRule, makeRule, ruleOf, type Frequency, type Rule } from '../calendar/rule';
import { namesDays } from '../calendar/rulePeriods';
import { daysInMonth, partsOf, weekdayOf, type CivilDate } from '../dates';

/** How a monthly or yearly repeat finds its day: the 10th, the last day, the second Wednesday, the last Wednesday. */
export type Landing = 'date' | 'lastDay' | 'weekday' | 'lastWeekday';

/** The rules that can be made on the board. Imported ones can say more. */
export interface Repeat extends Pick<Rule, 'freq' | 'interval' | 'count' | 'until' | 'weekStart'> {
  /** For a weekly repeat. 0 is Sunday. */
  readonly weekdays: readonly number[];
  readonly landing: Landing;
}

export const REPEAT_LIMITS = { interval: 99, count: 999 };

export const newRepeat = (freq: Frequency, start: CivilDate, weekStart = 1): Repeat => ({
  freq,
  interval: 1,
  count: null,
  until: null,
  weekStart,
  weekdays: [weekdayOf(start)],
  landing: 'date',
});

/** The landings that `start` is an example of. */
export function landingsFor(start: CivilDate): Landing[] {
  const { year, month, day } = partsOf(start);
  const left = daysInMonth(year, month) - day;
  const fits = { date: true, lastDay: left === 0, weekday: day <= 28, lastWeekday: left < 7 };
  return (['date', 'weekday', 'lastWeekday', 'lastDay'] as const).filter((landing) => fits[landing]);
}

/** RFC 5545 passes over a month that lacks the date. A family means that month's last day. */
function onDate(freq: Frequency, start: CivilDate): Partial<Rule> {
  const { month, day } = partsOf(start);
  if (freq === 'YEARLY') return month === 2 && day === 29 ? { byMonth: [2], byMonthDay: [-1] } : {};
  if (day === 31) return { byMonthDay: [-1] };
  return day > 28 ? { byMonthDay: [28, 29, 30].filter((one) => one <= day), bySetPos: [-1] } : { byMonthDay: [day] };
}

function daysOf({ freq, interval, weekStart, weekdays, landing }: Repeat, start: CivilDate): Partial<Rule> {
  if (freq === 'DAILY') return {};
  if (freq === 'WEEKLY') {
    const byDay = [...weekdays].sort().map((weekday) => ({ weekday, nth: 0 }));
    return interval > 1 ? { byDay, weekStart } : { byDay };
  }
  if (landing === 'date') return onDate(freq, start);
  const { month, day } = partsOf(start);
  const byMonth = freq === 'YEARLY' ? [month] : [];
  if (landing === 'lastDay') return { byMonth, byMonthDay: [-1] };
  return { byMonth, byDay: [{ weekday: weekdayOf(start), nth: landing === 'weekday' ? Math.ceil(day / 7) : -1 }] };
}

export function ruleFor(repeat: Repeat, start: CivilDate): string {
  const { freq, interval, count, until } = repeat;
  return formatRule(makeRule(freq, { interval, count, until, ...daysOf(repeat, start) }));
}

export const yearlyRule = (start: CivilDate): string => ruleFor(newRepeat('YEARLY', start), start);

/** The rule with the days that it takes from its start written out, so that two spellings of it compare equal. */
export function spelledOut(rule: Rule, start: CivilDate): Rule {
  const { month, day } = partsOf(start);
  if (namesDays(rule) || rule.freq === 'DAILY') return rule;
  if (rule.freq === 'WEEKLY') return { ...rule, byDay: [{ weekday: weekdayOf(start), nth: 0 }] };
  const byMonth = rule.freq === 'YEARLY' && rule.byMonth.length === 0 ? [month] : rule.byMonth;
  return { ...rule, byMonth, byMonthDay: [day] };
}

/** Equal for rules that pick the same days, wherever they end. */
export function patternOf(rrule: string | null, start: CivilDate): string | null {
  const parsed = ruleOf({ rrule });
  if (!parsed) return null;
  const rule = spelledOut(parsed, start);
  const byDay = [...rule.byDay].sort((a, b) => a.weekday - b.weekday);
  const weekStart = rule.freq === 'WEEKLY' && rule.interval > 1 ? rule.weekStart : 1;
  return formatRule({ ...rule, byDay, weekStart, count: null, until: null });
}

/** Null when there is no rule, or it says more than a Repeat can. */
export function repeatOf(rrule: string | null, start: CivilDate): Repeat | null {
  const rule = ruleOf({ rrule });
  if (!rule) return null;
  const { freq, interval, count, until, weekStart, byDay } = rule;
  const plain = { ...newRepeat(freq, start, weekStart), interval, count, until };
  const weekdays = freq === 'WEEKLY' && byDay.length > 0 ? byDay.map(({ weekday }) => weekday) : plain.weekdays;
  const pattern = patternOf(rrule, start);
  const candidates = landingsFor(start).map((landing) => ({ ...plain, weekdays, landing }));
  return candidates.find((repeat) => patternOf(ruleFor(repeat, start), start) === pattern) ?? null;
}

/** Whether a rule takes its days from its start, as "every Tuesday" does and "every Monday and Thursday" does not. */
export const followsStart = (rrule: string | null, start: CivilDate): boolean =>
  repeatOf(rrule, start)?.weekdays.join() === String(weekdayOf(start));

/** The rule to keep when the start moves: "every Tuesday" becomes "every Wednesday". Chosen days stay as they are. */
export function reanchored(rrule: string | null, from: CivilDate, to: CivilDate): string | null {
  const repeat = repeatOf(rrule, from);
  if (!repeat || from === to || !followsStart(rrule, from)) return rrule;
  const nearest = { date: 'date', lastDay: 'date', weekday: 'lastWeekday', lastWeekday: 'weekday' } as const;
  const landing = landingsFor(to).includes(repeat.landing) ? repeat.landing : nearest[repeat.landing];
  return ruleFor({ ...repeat, weekdays: [weekdayOf(to)], landing }, to);
}
