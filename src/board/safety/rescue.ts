import { sameRecord } from '../../domain/records/rows';
import type { Change } from '../../domain/records/tables';
import { SNAPSHOT_MARK, markAt } from '../../domain/safety/snapshotMark';
import type { BoardRecords } from '../../formats/backup/format';
import { words } from '../../i18n/en/common';
import { snapshotWords as say } from '../../i18n/en/snapshot';
import type { Board } from '../board';
import { Bin } from './bin';
import { lastCopy, recordIn } from './lastCopy';
import { Lock } from './lock';
import { countsOf, recordsOf, type Counts } from './reading';
import { RecentlyDeleted } from './recentlyDeleted';
import { replaceRecords } from './restore';
import type { Snapshot } from './snapshot';

export interface Offer {
  /** The database file itself is damaged, and is rebuilt whichever way the family answers. */
  readonly damaged: boolean;
  readonly empty: boolean;
  readonly copy: { readonly createdAt: number; readonly records: BoardRecords; readonly counts: Counts } | null;
}

/** Mends the board from the daily snapshot. */
export class Rescue {
  constructor(
    private readonly board: Board,
    private readonly snapshot: Snapshot,
  ) {}

  async offerFor(damaged: boolean): Promise<Offer | null> {
    const { board } = this;
    const found = await lastCopy(board);
    if (!found && !damaged) return null;
    const copy = found && {
      createdAt: found.createdAt,
      records: found.records,
      counts: countsOf(board, found.records),
    };
    return { damaged, empty: this.snapshot.boardIsEmpty, copy };
  }

  /** Replaces the board with the snapshot. Undo removes the mark too, and so brings the offer back. */
  accept(): Promise<void> {
    const { board } = this;
    return this.answer(async ({ copy }) => {
      if (!copy) return;
      const deed = { name: say.earlierBoard, table: 'settings', message: say.restored, wholeBoard: true } as const;
      await board.get(Bin).undoable<never>(deed, async (writes) => {
        if (this.snapshot.mark) return;
        await replaceRecords(board, copy.records, writes);
        writes.put('upkeep', markAt(copy.createdAt));
      });
    });
  }

  /** Goes on with what the board has. A child can tap this, so the snapshot goes to Recently deleted. */
  decline(): Promise<void> {
    const { board } = this;
    return this.answer(async ({ copy }) => {
      const outcome = await board.commit<never>(async (writes) => {
        if (this.snapshot.mark) return;
        writes.put('upkeep', markAt(copy?.createdAt ?? null));
        const changes = copy ? await this.changesSince(copy.records) : [];
        const deed = { name: say.declinedCopy, table: 'settings', wholeBoard: true } as const;
        if (changes.length > 0) await board.get(RecentlyDeleted).addEntry(deed, changes, writes);
      });
      if (outcome.ok)
        board.notices.say(outcome.changes.some(({ table }) => table === 'binEntries') ? say.declined : say.repaired);
    });
  }

  reportUnreadable(): void {
    this.board.notices.warn(say.unreadable(this.snapshot.unreadable), { label: say.repair, run: () => this.mend() });
  }

  /** After asking, takes each unreadable record from the snapshot. */
  async mend(): Promise<void> {
    const { board } = this;
    const question = { title: say.mendTitle(this.snapshot.unreadable), detail: say.mendDetail, confirm: say.repair };
    if (!(await board.notices.confirm(question))) return;
    await this.change(async () => {
      const copy = await lastCopy(board);
      await (await board.data.repair()).mend((row) => recordIn(copy, row));
      const left = board.data.unreadable();
      if (left > 0) board.notices.warn(say.unreadable(left));
      else board.notices.say(say.repaired);
    });
  }

  private answer(settle: (offer: Offer) => Promise<void>): Promise<void> {
    return this.change(async () => {
      const { offer, mark } = this.snapshot;
      const repair = await this.board.data.repair();
      if (!offer) return;
      // Without the mark, a kill before the answer is stored brings the offer back.
      if (offer.damaged && !(await repair.isSound())) await repair.rebuild({ table: 'upkeep', id: SNAPSHOT_MARK });
      else if (mark) return;
      await settle(offer);
    });
  }

  private async change(job: () => Promise<void>): Promise<void> {
    const { board, snapshot } = this;
    if (!(await board.get(Lock).allow())) return;
    await snapshot.inTurn(job).catch((error: unknown) => {
      console.warn('The repair failed', error);
      board.notices.warn(words.notSaved);
    });
    await snapshot.review();
  }

  /** What would turn those records into the board's present ones. */
  private async changesSince(earlier: BoardRecords): Promise<Change[]> {
    const changes: Change[] = [];
    for (const [table, records] of earlier) {
      const present = new Map((await recordsOf(this.board, table)).map((record) => [record.id, record]));
      for (const before of records) {
        const after = present.get(before.id) ?? null;
        present.delete(before.id);
        if (!after || !sameRecord(table, before, after)) changes.push({ table, id: before.id, before, after });
      }
      present.forEach((after, id) => changes.push({ table, id, before: null, after }));
    }
    return changes;
  }
}
