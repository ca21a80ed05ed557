import type { BinEntry } from '../../domain/records/safety';
import type { Change } from '../../domain/records/tables';
import { changesIn, newestFirst, partIds, partsOf, textOf } from '../../domain/safety/binEntries';
import type { Board, Writes } from '../board';

export const entriesOf = async (board: Board): Promise<BinEntry[]> =>
  newestFirst(await board.data.readCold('binEntries'));

/** Null if the entry is damaged. */
export const changesOf = async (board: Board, entry: BinEntry): Promise<Change[] | null> =>
  changesIn(entry, await board.data.readCold('binParts', { column: 'id', oneOf: partIds(entry) }));

export function removeEntry(entry: BinEntry, writes: Writes): void {
  writes.remove('binEntries', entry.id);
  partIds(entry).forEach((id) => writes.remove('binParts', id));
}

/** Makes an entry hold these changes, in the place of any that it had. */
export function putEntry(entry: BinEntry, changes: readonly Change[], writes: Writes): BinEntry {
  const text = textOf(changes);
  const stored = { ...entry, tables: [...new Set(changes.map(({ table }) => table))], size: text.length };
  removeEntry(entry, writes);
  writes.put('binEntries', stored);
  partsOf(stored, text).forEach((part) => writes.put('binParts', part));
  return stored;
}
