import { repeatsYearly } from '../calendar/occurrences';
import { formatRule, ruleDays, ruleOf, type Rule } from '../calendar/rule';
import { addDays, addMonths, daysBetween, fromDay, partsOf, startOfMonth, toDay, weekdayOf } from '../dates';
import type { CivilDate } from '../dates';
import { changesIn } from '../edits';
import type { EventRecord } from '../records/calendar';
import { draftOf, foreignZone, isSeries, movesTiming, startingOn, tidied, type EventDraft } from './drafts';
import { followsStart, patternOf, repeatOf } from './repeats';

/** Which occurrences an edit or a deletion is for. */
export type Scope = 'one' | 'later' | 'all';

/** An event, by way of one of its occurrences. */
export interface Opened {
  readonly event: EventRecord;
  /** That occurrence's `seriesDate`. */
  readonly date: CivilDate;
}

export interface Rewrite {
  readonly put: readonly EventRecord[];
  readonly remove: readonly EventRecord[];
}

/** The rule's days before the opened one, skipped ones included. */
function daysBefore({ event, date }: Opened, limit?: number): number {
  const rule = ruleOf(event);
  const start = toDay(event.date);
  return rule ? ruleDays(rule, start, start, toDay(date) - 1, limit).length : Number(event.date < date);
}

function canSplit(opened: Opened): boolean {
  const { event, date } = opened;
  const rule = ruleOf(event);
  const day = toDay(date);
  const onRule = !rule || ruleDays(rule, toDay(event.date), day, day).length > 0;
  return onRule && daysBefore(opened, 1) > 0;
}

const everyScope = (opened: Opened): Scope[] => (canSplit(opened) ? ['one', 'later', 'all'] : ['one', 'all']);

/** A yearly event or a birthday is deleted whole. */
export const deleteScopes = (opened: Opened): Scope[] =>
  isSeries(opened.event) && opened.event.kind !== 'birthday' && !repeatsYearly(opened.event)
    ? everyScope(opened)
    : ['all'];

/** The scopes that make sense for an edit. With only one there is nothing to ask. */
export function editScopes(opened: Opened, changes: Partial<EventDraft>): Scope[] {
  const { event, date } = opened;
  if (!isSeries(event) || event.kind === 'birthday' || 'kind' in changes) return ['all'];
  if (repeatsYearly(event) && !movesTiming(changes)) return ['all'];
  const scopes = everyScope(opened);
  if (ruleWasChosen(opened, changes)) return scopes.filter((scope) => scope !== 'one');
  // "Mondays and Thursdays" does not say where the others go when one moves.
  return 'date' in changes && !followsStart(event.rrule, date) ? ['one'] : scopes;
}

/** Whether the rule was changed in itself, and not just carried along with the date. */
function ruleWasChosen({ event, date }: Opened, { rrule, date: moved = date }: Partial<EventDraft>): boolean {
  if (rrule === undefined) return false;
  const [before, after] = [ruleOf(event), ruleOf({ rrule })];
  if (!before || !after || moved === date || !followsStart(event.rrule, date) || !followsStart(rrule, moved))
    return true;
  return (['freq', 'interval', 'count', 'until'] as const).some((part) => before[part] !== after[part]);
}

const endless = (rule: Rule): Rule => ({ ...rule, count: null, until: null });

function monthsBetween(from: CivilDate, to: CivilDate): number {
  const [a, b] = [partsOf(from), partsOf(to)];
  return (b.year - a.year) * 12 + b.month - a.month;
}

const inMonths = ({ freq }: Rule): boolean => freq === 'MONTHLY' || freq === 'YEARLY';

/** Where a whole series now begins: about where it did, and in step with `anchor`, the opened occurrence's new day. */
function newStart({ event, date }: Opened, rule: Rule, anchor: CivilDate): CivilDate {
  const { freq, interval } = rule;
  const months = Math.max(0, monthsBetween(event.date, date));
  const days = Math.max(0, daysBetween(event.date, date));
  const step = interval * { DAILY: 1, WEEKLY: 7, MONTHLY: 1, YEARLY: 12 }[freq];
  if (!inMonths(rule)) {
    const origin = toDay(anchor) - Math.ceil(days / step) * step;
    return fromDay(ruleDays(endless(rule), origin, toDay(anchor) - days, toDay(anchor), 1)[0] ?? toDay(anchor));
  }
  const back = addMonths(anchor, -Math.floor(months / step) * step);
  const from = toDay(rule.byDay.length + rule.byMonthDay.length > 0 ? startOfMonth(back) : back);
  return fromDay(ruleDays(endless(rule), from, from, toDay(anchor), 1)[0] ?? toDay(anchor));
}

/** A skipped lesson stays skipped when the series moves to another day. */
function movedSkips({ event, date }: Opened, rule: Rule, start: CivilDate, anchor: CivilDate): CivilDate[] {
  return event.skippedDates.flatMap((skipped) => {
    if (!inMonths(rule)) return addDays(skipped, daysBetween(date, anchor));
    const month = startOfMonth(addMonths(skipped, monthsBetween(date, anchor)));
    return ruleDays(endless(rule), toDay(start), toDay(month), toDay(addMonths(month, 1)) - 1, 1).map(fromDay);
  });
}

/** The same when one weekday is swapped for another in the rule itself. */
function swappedSkips({ event, date }: Opened, rrule: string | null): readonly CivilDate[] {
  const [was, now] = [repeatOf(event.rrule, date), repeatOf(rrule, date)];
  if (was?.freq !== 'WEEKLY' || now?.freq !== 'WEEKLY') return event.skippedDates;
  const [from, ...dropped] = was.weekdays.filter((day) => !now.weekdays.includes(day));
  const [to, ...added] = now.weekdays.filter((day) => !was.weekdays.includes(day));
  if (from === undefined || to === undefined || dropped.length + added.length > 0) return event.skippedDates;
  const place = (weekday: number): number => (weekday - now.weekStart + 7) % 7;
  return event.skippedDates.map((day) => (weekdayOf(day) === from ? addDays(day, place(to) - place(from)) : day));
}

/** The event with the changes made to all of it. Fields that were not touched keep their stored form. */
function changed(opened: Opened, changes: Partial<EventDraft>, zone: string): EventRecord {
  const { event, date } = opened;
  const before = draftOf(event, date, zone);
  const draft = tidied({ ...before, ...changes });
  const whole = { ...event, ...changesIn(draft, tidied(before)) };
  const single = { skippedDates: [], extraDates: [] };
  if (!movesTiming(changes) && !('rrule' in changes || 'kind' in changes || 'birthYear' in changes)) return whole;
  if (draft.kind === 'birthday' || event.kind === 'birthday') return { ...event, ...draft, ...single, zone: null };

  const { allDay, startTime, endTime, endDate } = draft;
  const converted = !isSeries(event) && foreignZone(event, zone) !== null;
  const timed = {
    ...whole,
    date: draft.date,
    allDay,
    startTime,
    endTime,
    endDate,
    zone: allDay || converted ? null : event.zone,
  };
  if (!isSeries(event)) return { ...timed, seriesId: draft.rrule === null ? event.seriesId : null };
  const rule = ruleOf(draft);
  if (!rule && 'rrule' in changes) return { ...timed, ...single };
  const moved = draft.date !== date;
  if (!rule || (!moved && patternOf(draft.rrule, date) === patternOf(event.rrule, date)))
    return startingOn(timed, event.date);
  const start = newStart(opened, rule, draft.date);
  const skippedDates = moved ? movedSkips(opened, rule, start, draft.date) : swappedSkips(opened, draft.rrule);
  return { ...startingOn(timed, start), skippedDates };
}

/** The id of the imported event that a later half was cut from. Any other imported event is its own origin. */
export const originOf = (id: string): string => id.replace(/-.*/, '');

/** A series cut in two before the opened occurrence. The later half still needs an id of its own. */
export function split(opened: Opened): [earlier: EventRecord, later: EventRecord] {
  const { event, date } = opened;
  const rule = ruleOf(event);
  const half = (keep: (day: CivilDate) => boolean, end: Partial<Rule>): EventRecord => ({
    ...event,
    rrule: rule && formatRule({ ...rule, ...end }),
    skippedDates: event.skippedDates.filter(keep),
    extraDates: event.extraDates.filter((day) => keep(day) && day !== date),
  });
  const ended = { count: null, until: addDays(date, -1) };
  const count = rule?.count ? rule.count - daysBefore(opened) : null;
  return [
    half((day) => day < date, ended),
    startingOn(
      half((day) => day >= date, count === 0 ? ended : { count }),
      date,
    ),
  ];
}

const skipping = ({ event, date }: Opened): EventRecord => ({
  ...event,
  skippedDates: [...new Set([...event.skippedDates, date])].sort(),
});

const SHARED = ['title', 'color', 'people', 'place', 'note', 'reminder'] as const;

const timesOf = ({ date, endDate, startTime, endTime, zone }: EventRecord): string =>
  [startTime, endTime, zone, daysBetween(date, endDate ?? date)].join();

/** A changed series, then its detached occurrences, which follow it in whatever they did not change themselves. */
function followed(opened: Opened, { changes, detached, zone }: Edit): EventRecord[] {
  const was = opened.event;
  const now = changed(opened, changes, zone);
  const { allDay, startTime, endTime } = now;
  const following = detached.map((moved) => {
    const shared = SHARED.filter((name) => String(moved[name]) === String(was[name]));
    const seriesId = isSeries(now) ? now.id : null;
    const worded = { ...moved, ...Object.fromEntries(shared.map((name) => [name, now[name]])), seriesId };
    if (!seriesId || !was.skippedDates.includes(moved.date) || timesOf(moved) !== timesOf(was)) return worded;
    // It still fills the gap that it left in the series, so it goes where that gap goes.
    const gap = changed({ ...opened, event: { ...was, skippedDates: [moved.date] } }, changes, zone).skippedDates[0];
    const { date, endDate } = startingOn(now, gap ?? moved.date);
    return { ...worded, date, endDate, allDay, startTime, endTime, zone: now.zone };
  });
  return [now, ...following];
}

interface Edit {
  readonly changes: Partial<EventDraft>;
  readonly scope: Scope;
  /** The occurrences that were changed alone. */
  readonly detached: readonly EventRecord[];
  readonly zone: string;
  /** For the record that "one" and "later" add. */
  readonly newId: string;
}

/** The records to store for an edit. */
export function edited(opened: Opened, edit: Edit): EventRecord[] {
  const { event, date } = opened;
  const { changes, scope, zone, newId } = edit;
  if (scope === 'all' || !isSeries(event)) return followed(opened, edit);
  if (scope === 'one') {
    const draft = tidied({ ...draftOf(event, date, zone), ...changes, rrule: null });
    const alone = {
      skippedDates: [],
      extraDates: [],
      skipsHolidays: false,
      pinned: changes.pinned ?? false,
      zone: draft.allDay ? null : event.zone,
    };
    return [skipping(opened), { ...event, ...draft, ...alone, id: newId, seriesId: event.id }];
  }
  const [earlier, later] = split(opened);
  // The editor showed the whole series' count. Left as it was, it means the occurrences that remain.
  const rule = ruleOf({ rrule: changes.rrule ?? null });
  const sameCount = rule?.count && rule.count === ruleOf(event)?.count;
  const rest = sameCount ? { rrule: formatRule({ ...rule, count: ruleOf(later)?.count ?? null }) } : {};
  const detached = edit.detached.filter((moved) => moved.date >= date);
  const id = event.calendarId === null ? newId : `${originOf(event.id)}-${newId}`;
  const half = { event: { ...later, id }, date };
  return [earlier, ...followed(half, { ...edit, changes: { ...changes, ...rest }, detached })];
}

export function deleted(opened: Opened, scope: Scope, detached: readonly EventRecord[]): Rewrite {
  if (scope === 'all' || !isSeries(opened.event)) return { put: [], remove: [opened.event, ...detached] };
  if (scope === 'one') return { put: [skipping(opened)], remove: [] };
  return { put: [split(opened)[0]], remove: detached.filter((moved) => moved.date >= opened.date) };
}
