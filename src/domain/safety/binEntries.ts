import { DAY_MS } from '../dates';
import { byPosition } from '../order';
import { recordFrom, rowFrom } from '../records/rows';
import type { BinEntry, BinPart } from '../records/safety';
import { TABLE_NAMES, type Change } from '../records/tables';

export const KEPT_DAYS = 30;
export const BIN_LIMITS = { entries: 1000, size: 20_000_000 };
const PART_SIZE = 90_000;

export const daysLeft = (entry: BinEntry, seenMs: number): number =>
  Math.min(KEPT_DAYS, Math.ceil(KEPT_DAYS - (seenMs - entry.seenMs) / DAY_MS));

export const newestFirst = (entries: readonly BinEntry[]): BinEntry[] => byPosition(entries).reverse();

/** The entries that have had their days, and the oldest of those that do not fit. The newest always fits. */
export function overdue(entries: readonly BinEntry[], seenMs: number): BinEntry[] {
  let size = 0;
  return newestFirst(entries).filter((entry, index) => {
    size += entry.size;
    return daysLeft(entry, seenMs) <= 0 || index >= BIN_LIMITS.entries || (index > 0 && size > BIN_LIMITS.size);
  });
}

export const partIds = ({ id, size }: BinEntry): string[] =>
  Array.from({ length: Math.ceil(size / PART_SIZE) }, (_, index) => `${id}-${index}`);

/** Plain ASCII, so that it can be cut anywhere and its length is its size. */
export const textOf = (changes: readonly Change[]): string =>
  JSON.stringify(
    changes.map(({ table, before, after }) => [
      table,
      before && rowFrom(table, before),
      after && rowFrom(table, after),
    ]),
  ).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

export const partsOf = (entry: BinEntry, text: string): BinPart[] =>
  partIds(entry).map((id, index) => ({ id, text: text.slice(index * PART_SIZE, (index + 1) * PART_SIZE) }));

/** Null if the parts are missing or damaged. */
export function changesIn(entry: BinEntry, parts: readonly BinPart[]): Change[] | null {
  const texts = new Map(parts.map((part) => [part.id, part.text]));
  try {
    const stored: [string, unknown, unknown][] = JSON.parse(
      partIds(entry)
        .map((id) => texts.get(id))
        .join(''),
    );
    return stored.map(([name, beforeRow, afterRow]) => {
      const table = TABLE_NAMES.find((known) => known === name);
      const before = table ? recordFrom(table, beforeRow) : null;
      const after = table ? recordFrom(table, afterRow) : null;
      const id = (before ?? after)?.id;
      if (!table || !id || (beforeRow && !before) || (afterRow && !after)) throw new TypeError('Unreadable change');
      return { table, id, before, after };
    });
  } catch {
    return null;
  }
}
