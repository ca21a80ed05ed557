import { action, makeObservable, observableRef, reaction } from 'mobx';
import { MINUTE_MS, type CivilDate } from '../../domain/dates';
import type { Upkeep } from '../../domain/records/safety';
import { MIRRORED_TABLES, TABLES, type TableName } from '../../domain/records/tables';
import { SNAPSHOT_MARK } from '../../domain/safety/snapshotMark';
import { wallClockAt } from '../../domain/zones';
import type { Board } from '../board';
import { PhotoSweep } from '../slideshow/sweep';
import { Tabs } from '../tabs';
import type { Offer, Rescue } from './rescue';

/** A start is left in peace for this long, unless the day ends or the app is left. */
const SETTLING_MS = 3 * MINUTE_MS;
const RETRY_MS = 60 * MINUTE_MS;

/** What a new board has, or what passes by itself. */
const SLIGHT: readonly TableName[] = ['settings', 'shortcutKeys', 'timers', 'reminderMarks'];

/** Decides when the daily snapshot is taken and when it is offered. The code for each loads only then. */
export class Snapshot {
  /** While this stands, no snapshot is taken and no photo file is swept away. */
  offer: Offer | null = null;
  /** Whether the offer is on screen. One that is put off waits in Settings. */
  asking = false;
  unreadable = 0;
  private takenOn: CivilDate | null = null;
  private failedAt = -Infinity;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly board: Board) {
    makeObservable<Snapshot, 'found'>(this, {
      offer: observableRef,
      asking: observableRef,
      unreadable: observableRef,
      ask: action,
      found: action,
    });
  }

  get mark(): Upkeep | undefined {
    return this.board.records.upkeep.get(SNAPSHOT_MARK);
  }

  get boardIsEmpty(): boolean {
    return MIRRORED_TABLES.every(
      (table) => TABLES[table].local || SLIGHT.includes(table) || this.board.records[table].all.length === 0,
    );
  }

  start(): void {
    const { board } = this;
    const { clock, system } = board;
    const started = { at: system.monotonic(), on: clock.today };
    const settled = (): boolean =>
      !clock.foreground || clock.today !== started.on || system.monotonic() - started.at >= SETTLING_MS;
    board.onClose(
      reaction(
        () => this.mark !== undefined,
        () => void this.review(),
        { fireImmediately: true },
      ),
    );
    // A refused write may be the first sign of damage.
    board.onClose(
      reaction(
        () => [board.failedWrites.reportObserved()],
        () => void this.review(),
      ),
    );
    board.onClose(
      reaction(
        () => [clock.today, clock.minute, clock.foreground],
        () => settled() && this.isDue() && void this.quietly(() => this.take()),
      ),
    );
  }

  ask(asking: boolean): void {
    this.asking = asking;
  }

  /** Looks for damage, and for a snapshot that has outlived its database. */
  review(): Promise<void> {
    this.board.get(PhotoSweep).inDoubt = true;
    return this.quietly(() => this.examine());
  }

  /** Runs a job after those before it, so that nothing examines a database that is being rebuilt. */
  inTurn<T>(job: () => Promise<T>): Promise<T> {
    const done = this.turn.then(job);
    this.turn = done.catch(() => {});
    return done;
  }

  async rescue(): Promise<Rescue> {
    return new (await import('./rescue')).Rescue(this.board, this);
  }

  private isDue(): boolean {
    const { board } = this;
    const { today, zone } = board.clock;
    if (this.takenOn === today || this.offer || board.system.monotonic() - this.failedAt < RETRY_MS) return false;
    const takenAt = this.mark?.lastBackupAt ?? null;
    this.takenOn = takenAt === null ? null : wallClockAt(takenAt, zone).date;
    return this.takenOn !== today && board.get(Tabs).leads && !this.boardIsEmpty;
  }

  private async take(): Promise<void> {
    if (!this.isDue()) return;
    await this.examine();
    if (!this.offer) await (await import('./takeSnapshot')).takeSnapshot(this.board, this);
  }

  private async examine(): Promise<void> {
    const { board } = this;
    const damaged = !(await (await board.data.repair()).isSound());
    const orphaned = !this.mark && (await (await board.capability('snapshots')).read()).length > 0;
    const offer = damaged || orphaned ? await (await this.rescue()).offerFor(damaged) : null;
    const before = this.unreadable;
    this.found(offer, board.data.unreadable());
    if (!offer && this.unreadable > before) (await this.rescue()).reportUnreadable();
  }

  private found(offer: Offer | null, unreadable: number): void {
    this.offer = offer;
    this.asking = offer !== null;
    this.unreadable = unreadable;
    this.takenOn = null;
    this.board.get(PhotoSweep).inDoubt = offer !== null;
  }

  /** Nobody asked for this work, so a failure shows no message. Settings shows the date of the last snapshot. */
  private quietly(job: () => Promise<void>): Promise<void> {
    return this.inTurn(job).catch((error: unknown) => {
      this.failedAt = this.board.system.monotonic();
      console.warn('The snapshot failed', error);
    });
  }
}
