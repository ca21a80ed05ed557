import type { BinEntry } from '../../domain/records/safety';
import { TABLES, type Change } from '../../domain/records/tables';
import { cutLoose, obstructs, parentsOf, type Parent } from '../../domain/safety/obstacles';
import { firstChanges, isRecount, isReversible, isSpent, keyOf, withoutChange } from '../../domain/safety/reversal';
import { fitting, hasRules, type Full } from '../../domain/safety/room';
import { joiningTwins } from '../../domain/safety/twins';
import type { Board, Writes } from '../board';
import { changesOf, entriesOf, putEntry, removeEntry } from './binRows';
import { byTable, recordsOf, storedFor } from './reading';

export type Refusal = Full | { code: 'gone' | 'overtaken' | 'unreadable' } | { code: 'blocked'; by: BinEntry };

/** The changes that could not be taken back in full, or why none was. */
export type Left = Change[] | Refusal;

const isFamilys = ({ table }: Change): boolean => !TABLES[table].local;

const isStored = (board: Board, { table, id }: Parent): boolean => !!board.records[table].get(id);

/** Part of a plan: takes changes back. Later edits win, unless they are overruled. */
export async function takeBack(
  board: Board,
  changes: readonly Change[],
  writes: Writes,
  overrule = false,
): Promise<Left> {
  const stored = await storedFor(board, changes);
  const due = changes.map((change) => (overrule && isFamilys(change) ? { ...change, after: stored(change) } : change));
  const wanted = due.flatMap((change) => {
    const before = stored(change);
    const after = withoutChange(change, before);
    // A record that is back by other means, such as a reset, would go again if those were undone.
    return after === 'overtaken' || (before && !change.after) ? [] : [{ ...change, before, after }];
  });
  const taken = new Set<string>();
  for (const [table, own] of byTable(wanted)) {
    const list = table === 'listItems' ? joiningTwins(board.records.listItems.all, own) : own;
    const fit = hasRules(table) ? fitting(table, await recordsOf(board, table), list) : list;
    if ('code' in fit) return fit;
    for (const { id, after } of fit) {
      taken.add(keyOf({ table, id }));
      if (after && !isSpent(table, after, board.clock.now())) writes.put(table, after);
      else writes.remove(table, id);
    }
  }
  if (taken.size === 0) return { code: 'overtaken' };
  for (const event of cutLoose(board.records.events.all, writes.changes(), (parent) => isStored(board, parent)))
    writes.put('events', event);
  return due.filter(
    (change) => !isRecount(change) && !(taken.has(keyOf(change)) && isReversible(change, stored(change))),
  );
}

/** Part of a plan: takes an entry back, unless a later one has to come back first. */
export function takeBackEntry(board: Board, listed: BinEntry, writes: Writes): Promise<Left> {
  return emptying(board, listed, writes, async (changes, later) => {
    const returning = new Set(changes.filter(({ after }) => !after).map(keyOf));
    const missing = changes
      .flatMap(parentsOf)
      .filter((parent) => !isStored(board, parent) && !returning.has(keyOf(parent)));
    const by = await obstacle(board, changes, missing, later);
    return by ? { code: 'blocked', by } : takeBack(board, changes, writes);
  });
}

/**
 * Part of a plan: gives the board of a whole-board entry, by reversing it and every later one. An entry holds only what
 * differed, so the one before it inherits what it needs of this one.
 */
export function goBackTo(board: Board, listed: BinEntry, writes: Writes): Promise<Left> {
  return emptying(board, listed, writes, async (changes, later, earlier) => {
    const since: Change[][] = [];
    for (const entry of later) if (entry.wholeBoard) since.unshift((await changesOf(board, entry)) ?? []);
    const heir = earlier.find((entry) => entry.wholeBoard);
    const held = heir && (await changesOf(board, heir));
    if (held) putEntry(heir, firstChanges([...held, ...changes.filter(isFamilys)]), writes);
    return takeBack(board, firstChanges([...changes, ...since.flat().filter(isFamilys)]), writes, true);
  });
}

/** Reads an entry inside the plan, so that it is undone once however many tabs ask. It keeps what does not come back. */
async function emptying(
  board: Board,
  listed: BinEntry,
  writes: Writes,
  reverse: (changes: Change[], later: BinEntry[], earlier: BinEntry[]) => Promise<Left>,
): Promise<Left> {
  const entries = await entriesOf(board);
  const index = entries.findIndex(({ id }) => id === listed.id);
  const entry = entries[index];
  if (!entry) return { code: 'gone' };
  const changes = await changesOf(board, entry);
  if (!changes) return { code: 'unreadable' };
  const left = await reverse(changes, entries.slice(0, index), entries.slice(index + 1));
  if ('code' in left) return left;
  const kept = left.filter((change) => change.before);
  if (kept.length > 0) putEntry(entry, kept, writes);
  else removeEntry(entry, writes);
  return left;
}

/** The newest of some later entries that holds what these changes need. */
async function obstacle(
  board: Board,
  changes: readonly Change[],
  missing: readonly Parent[],
  later: readonly BinEntry[],
): Promise<BinEntry | null> {
  const stored = await storedFor(board, changes);
  const stuck = changes.filter((change) => !isRecount(change) && !isReversible(change, stored(change)));
  if (stuck.length + missing.length === 0) return null;
  for (const entry of later) {
    // Reversing a whole restore is too much to ask, except to keep an event from being orphaned.
    if ((await changesOf(board, entry))?.some(obstructs(entry.wholeBoard ? [] : stuck, missing))) return entry;
  }
  return null;
}
