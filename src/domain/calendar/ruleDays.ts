import { partsOfDay, toDay, type DayNumber } from '../dates';
import type { Rule } from './rule';
import { namesDays, periodsOf, readsDates, type Periods } from './rulePeriods';

function daysIn(rule: Rule, periods: Periods, period: number): DayNumber[] {
  const days = periods.days(period);
  if (rule.bySetPos.length === 0) return days;
  return days.filter((_, index) => rule.bySetPos.includes(index + 1) || rule.bySetPos.includes(index - days.length));
}

const allWithin = (numbers: readonly number[], most: number): boolean =>
  numbers.every((value) => value >= 1 && value <= most) || numbers.every((value) => value <= -1 && value >= -most);

/** After how many periods the number of matches comes round again, or 0 if it follows no short cycle. */
function cycleOf(rule: Rule, start: DayNumber): number {
  if (rule.freq === 'DAILY' || rule.freq === 'WEEKLY') return readsDates(rule) ? 0 : rule.freq === 'DAILY' ? 7 : 1;
  if (rule.byYearDay.length + rule.byWeekNo.length > 0) return 0;
  const cycle = rule.freq === 'MONTHLY' && rule.byMonth.length > 0 ? 12 : 1;
  if (rule.byDay.length === 0)
    return allWithin(namesDays(rule) ? rule.byMonthDay : [partsOfDay(start).day], 28) ? cycle : 0;
  if (rule.byMonthDay.length > 0) return 0;
  const places = rule.byDay.map(({ nth }) => nth);
  const picksOfEvery = rule.bySetPos.length > 0 && places.every((nth) => nth === 0);
  return allWithin(picksOfEvery ? rule.bySetPos : places, 4) ? cycle : 0;
}

/** How far a counted series has been counted: `left` occurrences remain from `period` on. */
interface Tally {
  period: number;
  left: number;
  lastDay: DayNumber;
}

const tallies = new WeakMap<Rule, Map<DayNumber, Tally>>();

function startTally(rule: Rule, periods: Periods, start: DayNumber, count: number): Tally {
  const first = periods.at(start);
  // Days of the first period that lie before the start are counted along with the rest, so allow for them.
  const left = count + daysIn(rule, periods, first).filter((day) => day < start).length;
  const cycle = cycleOf(rule, start);
  if (cycle === 0) return { period: first, left, lastDay: Infinity };
  let perCycle = 0;
  for (let step = 0; step < cycle; step++) perCycle += daysIn(rule, periods, first + step * rule.interval).length;
  if (perCycle === 0) return { period: Infinity, left, lastDay: Infinity };
  const cycles = Math.floor((left - 1) / perCycle);
  return { period: first + cycles * cycle * rule.interval, left: left - cycles * perCycle, lastDay: Infinity };
}

/** The day of the COUNTth occurrence, or Infinity if that lies beyond `lastPeriod`. */
function countedEnd(rule: Rule, periods: Periods, start: DayNumber, count: number, lastPeriod: number): DayNumber {
  const byStart = tallies.get(rule) ?? new Map<DayNumber, Tally>();
  const tally = byStart.get(start) ?? startTally(rule, periods, start, count);
  tallies.set(rule, byStart.set(start, tally));
  for (; tally.left > 0 && tally.period <= lastPeriod; tally.period += rule.interval) {
    const days = daysIn(rule, periods, tally.period);
    tally.lastDay = days[tally.left - 1] ?? Infinity;
    tally.left -= days.length;
  }
  return tally.lastDay;
}

/**
 * The days from `from` to `to` (both included) on which a series that begins at `start` occurs, in order, and at most
 * `limit` of them. `start` is one of them only if it fits the rule. The work depends on the window alone.
 */
export function ruleDays(rule: Rule, start: DayNumber, from: DayNumber, to: DayNumber, limit = Infinity): DayNumber[] {
  const found: DayNumber[] = [];
  const firstDay = Math.max(from, start);
  let lastDay = rule.until === null ? to : Math.min(to, toDay(rule.until));
  if (firstDay > lastDay) return found;
  const periods = periodsOf(rule, start);
  if (rule.count !== null)
    lastDay = Math.min(lastDay, countedEnd(rule, periods, start, rule.count, periods.at(lastDay)));
  const origin = periods.at(start);
  const lastPeriod = periods.at(lastDay);
  let period = origin + Math.ceil((periods.at(firstDay) - origin) / rule.interval) * rule.interval;
  for (; period <= lastPeriod && found.length < limit; period += rule.interval)
    for (const day of daysIn(rule, periods, period))
      if (day >= firstDay && day <= lastDay && found.length < limit) found.push(day);
  return found;
}
