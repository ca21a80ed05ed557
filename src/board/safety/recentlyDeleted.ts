import { newId } from '../../domain/ids';
import { nextPosition } from '../../domain/order';
import { sameRecord } from '../../domain/records/rows';
import type { BinEntry } from '../../domain/records/safety';
import type { Change, Records, TableName } from '../../domain/records/tables';
import { changesIn, newestFirst, overdue, partIds, partsOf, textOf } from '../../domain/safety/binEntries';
import { isSpent, withoutChange } from '../../domain/safety/reversal';
import { fitting, hasRules, type Full } from '../../domain/safety/room';
import { joiningTwins } from '../../domain/safety/twins';
import { firstCharacters, oneLine } from '../../domain/text';
import { binWords as say } from '../../i18n/en/bin';
import { NOT_SAVED, type Board, type Outcome, type Writes } from '../board';
import type { Deed } from './bin';
import { Lock } from './lock';
import { byTable, recordsOf, storedFor } from './reading';
import { SeenTime } from './seenTime';

/** A deed that has been planned. Once it is stored, `announce` offers Undo. */
export interface Receipt {
  readonly changes: readonly Change[];
  announce(): void;
}

type Refusal = Full | { code: 'gone' | 'overtaken' | 'unreadable' };

/** A stored entry, or the changes of a deed that deleted nothing and so is not listed. */
type Source = { entry: BinEntry } | { changes: readonly Change[] };

const NAME_LIMIT = 120;

const keyOf = ({ table, id }: Change): string => `${table} ${id}`;

export class RecentlyDeleted {
  private readonly seen: SeenTime;

  constructor(private readonly board: Board) {
    this.seen = board.get(SeenTime);
  }

  async entries(): Promise<BinEntry[]> {
    return newestFirst(await this.board.data.readCold('binEntries'));
  }

  /** Called at the end of a plan: adds what is needed to undo it to the same batch. */
  async file(deed: Deed, writes: Writes, alwaysListed: boolean): Promise<Receipt> {
    const changes = await this.realChanges(writes);
    if (changes.length === 0) return { changes, announce: () => {} };
    const deletes = !deed.unlisted && changes.some((change) => !change.after);
    const listed = alwaysListed || deed.wholeBoard || deletes;
    const source = listed ? { entry: await this.addEntry(deed, changes, writes) } : { changes };
    let used = false;
    const run = async (): Promise<void> => {
      if (used) return;
      used = true;
      used = (await this.undo(source, say.undone, run)).ok;
    };
    const announce = (): void =>
      this.board.notices.say(deed.message ?? say.deleted(oneLine(deed.name)), { label: say.undo, run });
    return { changes, announce };
  }

  /** Going back to before a restore takes away what the backup brought, so that is kept in its turn. */
  bringBack(entry: BinEntry): Promise<Outcome<Refusal>> {
    const replaced = entry.wholeBoard
      ? { name: say.restoredBoard, table: 'settings' as const, wholeBoard: true }
      : null;
    return this.undo({ entry }, say.broughtBack(entry.name), () => this.bringBack(entry), replaced);
  }

  /** Removes entries for good, behind the child lock. */
  async forget(entries: readonly BinEntry[]): Promise<Outcome> {
    if (!(await this.board.get(Lock).allow())) return { ok: false, problem: NOT_SAVED };
    return this.board.commit<never>((writes) => entries.forEach((entry) => removeEntry(entry, writes)));
  }

  /** Part of a plan: stores the time that has passed, and drops what has had its days. */
  async age(writes: Writes): Promise<void> {
    const entries = await this.entries();
    if (entries.length > 0) overdue(entries, this.seen.stamp(writes)).forEach((entry) => removeEntry(entry, writes));
  }

  async kept<T extends TableName>(table: T): Promise<Records[T][]> {
    const entries = (await this.entries()).filter((entry) => entry.tables.includes(table));
    const parts = await this.board.data.readCold('binParts', { column: 'id', oneOf: entries.flatMap(partIds) });
    const byId = new Map(parts.map((part) => [part.id, part]));
    return entries.flatMap((entry) => {
      const changes = changesIn(
        entry,
        partIds(entry).flatMap((id) => byId.get(id) ?? []),
      );
      if (!changes) throw new Error('An entry of Recently deleted could not be read');
      return changes.flatMap((change) =>
        change.table === table && change.before ? [change.before as Records[T]] : [],
      );
    });
  }

  /** `writes.changes()` cannot know what a cold record was, or whether it changes at all. */
  private async realChanges(writes: Writes): Promise<Change[]> {
    const planned = writes.changes();
    const stored = await storedFor(this.board, planned);
    return planned
      .map((change) => ({ ...change, before: stored(change) }))
      .filter(({ table, before, after }) => (before && after ? !sameRecord(table, before, after) : before !== after));
  }

  /** Part of a plan: lists some changes, so that they can be taken back. */
  async addEntry(deed: Deed, changes: readonly Change[], writes: Writes): Promise<BinEntry> {
    const others = await this.entries();
    const text = textOf(changes);
    const entry: BinEntry = {
      id: newId(),
      name: firstCharacters(oneLine(deed.name), NAME_LIMIT),
      subject: deed.table,
      tables: [...byTable(changes).keys()],
      wholeBoard: deed.wholeBoard ?? false,
      deletedAt: this.board.clock.now(),
      seenMs: this.seen.stamp(writes),
      position: nextPosition(others),
      size: text.length,
    };
    writes.put('binEntries', entry);
    partsOf(entry, text).forEach((part) => writes.put('binParts', part));
    overdue([...others, entry], entry.seenMs).forEach((old) => removeEntry(old, writes));
    return entry;
  }

  private async undo(
    source: Source,
    message: string,
    retry: () => unknown,
    replaced: Deed | null = null,
  ): Promise<Outcome<Refusal>> {
    let whole = true;
    const outcome = await this.board.commit<Refusal>(async (writes) => {
      const changes = 'entry' in source ? await this.storedChanges(source.entry) : source.changes;
      if ('code' in changes) return changes;
      const reversed = await this.reversed(changes);
      if ('code' in reversed) return reversed;
      if (reversed.length === 0) return { code: 'overtaken' };
      const taken = new Set(reversed.map(keyOf));
      whole = changes.every((change) => taken.has(keyOf(change)));
      for (const { table, id, after } of reversed) {
        if (after && !isSpent(table, after, this.board.clock.now())) writes.put(table, after);
        else writes.remove(table, id);
      }
      if (replaced) await this.file(replaced, writes, true);
      if ('entry' in source) removeEntry(source.entry, writes);
      return null;
    });
    const { notices } = this.board;
    if (outcome.ok) notices.say(whole ? message : say.partly(message));
    else if (outcome.problem.code === 'full') notices.warn(say.full(outcome.problem));
    else if (outcome.problem.code === 'notSaved') notices.warn(say.notUndone, { label: say.undo, run: retry });
    else notices.say(say.refused[outcome.problem.code]);
    return outcome;
  }

  /** Read inside the plan, so that an entry is undone once however many tabs or taps ask. */
  private async storedChanges(entry: BinEntry): Promise<readonly Change[] | Refusal> {
    const { data } = this.board;
    if ((await data.readCold('binEntries', { column: 'id', oneOf: [entry.id] })).length === 0) return { code: 'gone' };
    const parts = await data.readCold('binParts', { column: 'id', oneOf: partIds(entry) });
    return changesIn(entry, parts) ?? { code: 'unreadable' };
  }

  /** The changes that take others back, less those that later edits have overtaken. */
  private async reversed(changes: readonly Change[]): Promise<readonly Change[] | Full> {
    const stored = await storedFor(this.board, changes);
    const wanted = changes.flatMap((change) => {
      const after = withoutChange(change, stored(change));
      return after === 'overtaken' ? [] : [{ ...change, before: stored(change), after }];
    });
    const allowed: Change[][] = [];
    for (const [table, own] of byTable(wanted)) {
      const list = table === 'listItems' ? joiningTwins(this.board.records.listItems.all, own) : own;
      const fit = hasRules(table) ? fitting(table, await recordsOf(this.board, table), list) : list;
      if ('code' in fit) return fit;
      allowed.push(fit);
    }
    return allowed.flat();
  }
}

function removeEntry(entry: BinEntry, writes: Writes): void {
  writes.remove('binEntries', entry.id);
  partIds(entry).forEach((id) => writes.remove('binParts', id));
}
