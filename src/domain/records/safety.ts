import { flag, listOf, nullable, number, orElse, text, type RecordOf, type Table } from './fields';

/** One line of Recently deleted. */
const binEntries = {
  cold: true,
  local: true,
  fields: {
    name: text,
    /** The table that it is mainly about, and all those that it touched. */
    subject: text,
    tables: listOf(text),
    /** A restore, which replaced everything. */
    wholeBoard: flag,
    /** By the device's clock: shown, but never trusted. */
    deletedAt: number,
    /** `upkeep.seenMs` at the deletion. */
    seenMs: number,
    position: number,
    /** The length of its text in `binParts`. */
    size: number,
  },
} satisfies Table;

/** What an entry needs to be undone, cut into pieces because Android cannot read a row over 2 MB. */
const binParts = { cold: true, local: true, fields: { text } } satisfies Table;

/** Has its one record only while the lock is on. `waitUntil` and `opensAt` are in `upkeep.seenMs` time. */
const childLock = {
  local: true,
  fields: {
    salt: text,
    rounds: number,
    hash: text,
    failures: orElse(number, 0),
    waitUntil: orElse(number, 0),
    /** Set by "Forgot PIN". */
    opensAt: nullable(number),
  },
} satisfies Table;

const upkeep = {
  local: true,
  fields: {
    /** How long this board has been seen to run. Setting the clock does not move it. */
    seenMs: orElse(number, 0),
    lastBackupAt: nullable(number),
  },
} satisfies Table;

export const safetyTables = { binEntries, binParts, childLock, upkeep };

export type BinEntry = RecordOf<typeof binEntries>;
export type BinPart = RecordOf<typeof binParts>;
export type ChildLock = RecordOf<typeof childLock>;
export type Upkeep = RecordOf<typeof upkeep>;

export const LOCK_ID = 'lock';
export const FIRST_UPKEEP: Upkeep = { id: 'upkeep', seenMs: 0, lastBackupAt: null };
