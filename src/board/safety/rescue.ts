import type { RowName } from '../../data/repair';
import { sameRecord } from '../../domain/records/rows';
import { FIRST_UPKEEP, type Upkeep } from '../../domain/records/safety';
import type { AnyRecord, Change } from '../../domain/records/tables';
import { SNAPSHOT_MARK } from '../../domain/safety/snapshotMark';
import type { BoardRecords } from '../../formats/backup/format';
import type { OpenBackup } from '../../formats/backup/read';
import { firstWhole, snapshotOf } from '../../formats/backup/snapshot';
import { words } from '../../i18n/en/common';
import { snapshotWords as say } from '../../i18n/en/snapshot';
import type { Board } from '../board';
import { Bin } from './bin';
import { Lock } from './lock';
import { countsOf, familyRecords, recordsOf, type Counts } from './reading';
import { RecentlyDeleted } from './recentlyDeleted';
import { replaceRecords } from './restore';
import { SeenTime } from './seenTime';
import type { Snapshot } from './snapshot';

export interface Offer {
  /** The database file itself is damaged, and is rebuilt whichever way the family answers. */
  readonly damaged: boolean;
  readonly empty: boolean;
  readonly copy: { readonly createdAt: number; readonly records: BoardRecords; readonly counts: Counts } | null;
}

const markAt = (lastBackupAt: number | null): Upkeep => ({ ...FIRST_UPKEEP, id: SNAPSHOT_MARK, lastBackupAt });

const recordIn = (copy: OpenBackup | null, { table, id }: RowName): AnyRecord | null =>
  copy?.records.get(table)?.find((record) => record.id === id) ?? null;

/** Takes the daily snapshot, and mends the board from it. */
export class Rescue {
  constructor(
    private readonly board: Board,
    private readonly snapshot: Snapshot,
  ) {}

  async takeSnapshot(): Promise<void> {
    const { board } = this;
    const createdAt = board.clock.now();
    const { mark } = this.snapshot;
    // The mark goes first: after a kill, a snapshot without one would be offered to a board that has lost nothing.
    // Writing also shows up a database that a browser has deleted since the last write.
    const marked = await board.data.commit((writes) => {
      if (this.snapshot.boardIsEmpty || (mark && !this.snapshot.mark)) return 'lost';
      return writes.put('upkeep', { ...markAt(mark?.lastBackupAt ?? null), seenMs: board.get(SeenTime).now() });
    });
    if (!marked.ok) return;
    const records = await this.withLastReadable(await familyRecords(board));
    await (await board.capability('snapshots')).write(await snapshotOf(records, createdAt));
    await board.data.commit((writes) => this.snapshot.mark && writes.put('upkeep', markAt(createdAt)));
  }

  async offerFor(damaged: boolean): Promise<Offer | null> {
    const { board } = this;
    const found = await this.lastCopy();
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
      const copy = await this.lastCopy();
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

  private async lastCopy(): Promise<OpenBackup | null> {
    return firstWhole(await (await this.board.capability('snapshots')).read());
  }

  /** A record that has become unreadable is carried from snapshot to snapshot as it last was. */
  private async withLastReadable(records: BoardRecords): Promise<BoardRecords> {
    const { data } = this.board;
    if (data.unreadable() === 0) return records;
    const copy = await this.lastCopy();
    const all = new Map(records);
    for (const row of await (await data.repair()).unreadableRows()) {
      const record = recordIn(copy, row);
      if (record) all.set(row.table, [...(all.get(row.table) ?? []), record]);
    }
    return all;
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
