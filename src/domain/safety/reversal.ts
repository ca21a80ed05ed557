import type { Chore } from '../records/chores';
import { sameRecord } from '../records/rows';
import { TABLES, type AnyRecord, type Change, type TableName } from '../records/tables';
import type { Timer } from '../records/timers';
import { isOver } from '../timers';

type Values = Readonly<Record<string, unknown>>;

const same = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

/** A list that has been edited since, with only the earlier additions and removals taken back. */
function listWithout(before: readonly unknown[], after: readonly unknown[], now: readonly unknown[]): unknown[] {
  const has = (list: readonly unknown[]): ((item: unknown) => boolean) => {
    const keys = new Set(list.map((item) => JSON.stringify(item)));
    return (item) => keys.has(JSON.stringify(item));
  };
  const [wasBefore, wasAfter, isNow] = [has(before), has(after), has(now)];
  return [
    ...now.filter((item) => wasBefore(item) || !wasAfter(item)),
    ...before.filter((item) => !wasAfter(item) && !isNow(item)),
  ];
}

function fieldWithout(before: unknown, after: unknown, now: unknown): unknown {
  if (same(now, after)) return before;
  return Array.isArray(before) && Array.isArray(after) && Array.isArray(now) ? listWithout(before, after, now) : now;
}

/**
 * What a record becomes when one change to it is taken back: null if it goes. Later edits always win, and
 * "overtaken" says that they left nothing to take back.
 */
export function withoutChange({ table, before, after }: Change, now: AnyRecord | null): AnyRecord | null | 'overtaken' {
  const matches = (record: AnyRecord | null): boolean =>
    now && record ? sameRecord(table, now, record) : now === record;
  if (matches(after) || matches(before)) return before;
  if (!before || !after || !now) return 'overtaken';
  const fields = Object.keys(TABLES[table].fields).map((name) => [
    name,
    fieldWithout((before as Values)[name], (after as Values)[name], (now as Values)[name]),
  ]);
  const merged = { ...now, ...Object.fromEntries(fields) } as AnyRecord;
  return matches(merged) ? 'overtaken' : merged;
}

/** Removing a person also moves the day from which their chores' turns are counted, which takes nothing away. */
export const isRecount = ({ table, before, after }: Change): boolean =>
  table === 'chores' &&
  before !== null &&
  after !== null &&
  sameRecord(table, { ...(before as Chore), turn: null }, { ...(after as Chore), turn: null });

/** Whether taking a change back from a record as it is now would restore all that the change took away. */
export function isReversible(change: Change, now: AnyRecord | null): boolean {
  const result = withoutChange(change, now);
  if (result === 'overtaken') return false;
  return Object.entries(change.before ?? {}).every(
    ([name, value]) =>
      Array.isArray(value) || [result, change.after].some((record) => same(value, (record as Values | null)?.[name])),
  );
}

export const keyOf = ({ table, id }: Pick<Change, 'table' | 'id'>): string => `${table} ${id}`;

/** Of changes in the order that they happened, each record's first: it tells what the record was before them all. */
export const firstChanges = (changes: readonly Change[]): Change[] => [
  ...new Map([...changes].reverse().map((change) => [keyOf(change), change])).values(),
];

/** A record that is no longer worth bringing back. */
export const isSpent = (table: TableName, record: AnyRecord, now: number): boolean =>
  table === 'timers' && isOver(record as Timer, now);
