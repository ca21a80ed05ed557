import { newId } from '../../domain/ids';
import { nextPosition } from '../../domain/order';
import { sameRecord } from '../../domain/records/rows';
import type { BinEntry } from '../../domain/records/safety';
import type { Change } from '../../domain/records/tables';
import { overdue } from '../../domain/safety/binEntries';
import { firstCharacters, oneLine } from '../../domain/text';
import { binWords as say } from '../../i18n/en/bin';
import { NOT_SAVED, type Board, type Outcome, type Plan, type Writes } from '../board';
import { PhotoSweep, filesIn } from '../slideshow/sweep';
import type { Deed } from './bin';
import { changesOf, entriesOf, putEntry, removeEntry } from './binRows';
import { Lock } from './lock';
import { storedFor } from './reading';
import { SeenTime } from './seenTime';
import { goBackTo, takeBack, takeBackEntry, type Left, type Refusal } from './takeBack';

/** A deed that has been planned. Once it is stored, `announce` offers Undo. */
export interface Receipt {
  readonly changes: readonly Change[];
  announce(): void;
}

const NAME_LIMIT = 120;
const REPLACED: Deed = { name: say.restoredBoard, table: 'settings', wholeBoard: true };

export class RecentlyDeleted {
  private readonly seen: SeenTime;

  constructor(private readonly board: Board) {
    this.seen = board.get(SeenTime);
  }

  entries(): Promise<BinEntry[]> {
    return entriesOf(this.board);
  }

  /** Called at the end of a plan: adds what is needed to undo it to the same batch. */
  async file(deed: Deed, writes: Writes, alwaysListed: boolean): Promise<Receipt> {
    const changes = await this.realChanges(writes);
    if (changes.length === 0) return { changes, announce: () => {} };
    const deletes = !deed.unlisted && changes.some((change) => !change.after);
    const listed = alwaysListed || deed.wholeBoard || deletes;
    const entry = listed && (await this.addEntry(deed, changes, writes));
    const reverse = (next: Writes): Promise<Left> =>
      entry ? takeBackEntry(this.board, entry, next) : takeBack(this.board, changes, next);
    let used = false;
    const run = async (): Promise<void> => {
      if (used) return;
      used = true;
      used = (await this.undo(reverse, say.undone, run)).ok;
    };
    const announce = (): void =>
      this.board.notices.say(deed.message ?? say.deleted(oneLine(deed.name)), { label: say.undo, run });
    return { changes, announce };
  }

  /** Going back to a whole board takes away what came after it, so that is kept in its turn. */
  async bringBack(entry: BinEntry): Promise<Outcome<Refusal>> {
    const { board } = this;
    if (entry.wholeBoard && !(await board.get(Lock).allow())) return { ok: false, problem: NOT_SAVED };
    const reverse = async (writes: Writes): Promise<Left> => {
      if (!entry.wholeBoard) return takeBackEntry(board, entry, writes);
      const left = await goBackTo(board, entry, writes);
      const changes = (await this.realChanges(writes)).filter(
        ({ table }) => table !== 'binEntries' && table !== 'binParts',
      );
      if (changes.length > 0) await this.addEntry(REPLACED, changes, writes);
      return left;
    };
    return this.undo(reverse, say.broughtBack(entry.name), () => this.bringBack(entry));
  }

  /** Removes entries for good, behind the child lock. */
  async forget(listed: readonly BinEntry[]): Promise<Outcome> {
    if (!(await this.board.get(Lock).allow())) return { ok: false, problem: NOT_SAVED };
    const ids = new Set(listed.map(({ id }) => id));
    const files: string[] = [];
    return this.erase<never>(async (writes) => {
      // An entry can have changed since it was listed.
      for (const entry of (await this.entries()).filter(({ id }) => ids.has(id))) {
        if (entry.tables.includes('photos')) files.push(...filesIn((await changesOf(this.board, entry)) ?? []));
        removeEntry(entry, writes);
      }
    }, files);
  }

  /** For a deletion that storage has refused. Without an entry it needs no room, and makes some. */
  async insteadForGood<P>(deed: Deed, plan: Plan<P>, changes: readonly Change[]): Promise<Outcome<P>> {
    const { notices } = this.board;
    const refused = { ok: false, problem: NOT_SAVED } as const;
    if (changes.length === 0 || changes.some(({ after }) => after)) return refused;
    const name = oneLine(deed.name);
    notices.dismiss();
    const question = { title: say.forgetTitle(name), detail: say.notKept, confirm: say.forget, danger: true };
    if (!(await notices.confirm(question))) return refused;
    const outcome = await this.erase(plan, filesIn(changes));
    if (outcome.ok) notices.say(deed.message ?? say.deleted(name));
    return outcome;
  }

  /** Part of a plan: stores the time that has passed, and drops what has had its days. */
  async age(writes: Writes): Promise<void> {
    const entries = await this.entries();
    if (entries.length > 0) overdue(entries, this.seen.stamp(writes)).forEach((entry) => removeEntry(entry, writes));
  }

  /** Commits a plan that only deletes, which full storage still takes, and then frees its photos' files. */
  private async erase<P>(plan: Plan<P>, files: readonly string[]): Promise<Outcome<P>> {
    const outcome = await this.board.commit(plan);
    const sweep = this.board.get(PhotoSweep);
    // Whatever has to stay for now is swept later.
    if (outcome.ok) await sweep.release(files).catch(() => {});
    return outcome;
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
    const blank: BinEntry = {
      id: newId(),
      name: firstCharacters(oneLine(deed.name), NAME_LIMIT),
      subject: deed.table,
      tables: [],
      wholeBoard: deed.wholeBoard ?? false,
      deletedAt: this.board.clock.now(),
      seenMs: this.seen.stamp(writes),
      position: nextPosition(others),
      size: 0,
    };
    const entry = putEntry(blank, changes, writes);
    overdue([...others, entry], entry.seenMs).forEach((old) => removeEntry(old, writes));
    return entry;
  }

  private async undo(
    reverse: (writes: Writes) => Promise<Left>,
    message: string,
    retry: () => unknown,
  ): Promise<Outcome<Refusal>> {
    let whole = true;
    const outcome = await this.board.commit<Refusal>(async (writes) => {
      const left = await reverse(writes);
      if ('code' in left) return left;
      whole = left.length === 0;
      return null;
    });
    const { notices } = this.board;
    if (outcome.ok) notices.say(whole ? message : say.partly(message));
    else if (outcome.problem.code === 'full') notices.warn(say.full(outcome.problem));
    else if (outcome.problem.code === 'blocked') notices.say(say.blocked(outcome.problem.by.name));
    else if (outcome.problem.code === 'notSaved') notices.warn(say.notUndone, { label: say.undo, run: retry });
    else notices.say(say.refused[outcome.problem.code]);
    return outcome;
  }
}
