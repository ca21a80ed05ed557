import { action, makeObservable, observableRef } from 'mobx';
import type { PickedFile } from '../../device/files/types';
import type { Photo } from '../../domain/records/photos';
import { BackupError, type BackupFault, type BoardRecords, type Step } from '../../formats/backup/format';
import { openBackup, type OpenBackup } from '../../formats/backup/read';
import { writeBackup } from '../../formats/backup/write';
import { backupWords as say } from '../../i18n/en/backup';
import type { Board } from '../board';
import { PhotoSweep } from '../slideshow/sweep';
import { Bin } from './bin';
import { lastCopy, lastReadable } from './lastCopy';
import { Lock } from './lock';
import { countsOf, type Counts } from './reading';
import { PhotoCopies, replaceRecords } from './restore';
import { upkeepOf } from './seenTime';

export type Work = 'saving' | 'checking' | 'restoring';

export interface Preview {
  readonly createdAt: number;
  readonly counts: Counts;
  readonly missingPhotos: number;
}

export type BackupState =
  | { step: 'working'; work: Work; percent: number }
  | { step: 'preview'; preview: Preview }
  | { step: 'failed'; work: Work; fault: BackupFault | 'device' };

class Cancelled extends Error {}

function missingPhotos(records: BoardRecords, files: readonly string[]): number {
  const held = new Set(files);
  return (records.get('photos') as readonly Photo[]).filter((photo) => !held.has(photo.localUri)).length;
}

/** "Back up now" and "Restore from backup". One runs at a time. */
export class Backup {
  state: BackupState | null = null;
  private running: { cancelled: boolean } | null = null;
  private chosen: { file: PickedFile; backup: OpenBackup } | null = null;

  constructor(private readonly board: Board) {
    makeObservable<Backup, 'show'>(this, { state: observableRef, show: action });
  }

  get lastBackupAt(): number | null {
    return upkeepOf(this.board).lastBackupAt;
  }

  backUp(): Promise<void> {
    const { board } = this;
    return this.run('saving', async (step) => {
      await step(0);
      const createdAt = board.clock.now();
      const { records, lost } = await lastReadable(board, () => lastCopy(board).catch(() => null));
      const readPhoto = async (name: string): Promise<Uint8Array | null> =>
        (await board.capability('photos')).read(name).catch(() => null);
      let missing = 0;
      const files = await board.capability('files');
      const saved = await files.save(say.fileName(board.clock.today), 'application/zip', async (write) => {
        const manifest = await writeBackup({ records, createdAt, readPhoto, write, step });
        missing = missingPhotos(records, manifest.photoFiles);
      });
      if (saved === 'cancelled') return null;
      // The backup is safe even if full storage refuses its date.
      await board.commit<never>((writes) => writes.put('upkeep', { ...upkeepOf(board), lastBackupAt: createdAt }));
      board.notices.say(say.saved(board.system.platform === 'web', missing, lost));
      return null;
    });
  }

  /** Asks for a file, checks all of it, and shows what it holds. */
  choose(): Promise<void> {
    return this.run('checking', async (step) => {
      this.release();
      const file = await (await this.board.capability('files')).pick();
      if (file === 'cancelled') return null;
      try {
        await step(0);
        const backup = await openBackup(file, step);
        const preview = this.previewOf(backup);
        await step(1);
        this.chosen = { file, backup };
        return { step: 'preview', preview };
      } catch (error) {
        await file.release();
        throw error;
      }
    });
  }

  /** Replaces the board with the previewed backup. The photo files go first, and then every record in one batch. */
  async restore(): Promise<void> {
    const { board } = this;
    if (!this.chosen || !(await board.get(Lock).allow()) || !this.chosen || this.running) return;
    const { file, backup } = this.chosen;
    this.chosen = null;
    await this.run('restoring', async (step) => {
      await step(0);
      const copies = new PhotoCopies(await board.capability('photos'), backup);
      const sweep = board.get(PhotoSweep);
      let restored = false;
      sweep.restoring = true;
      try {
        const records = new Map(backup.records).set('photos', await copies.make(step));
        await step(1);
        const deed = { name: say.earlierBoard, table: 'settings', message: say.restored, wholeBoard: true } as const;
        const outcome = await board.get(Bin).undoable<never>(deed, (writes) => replaceRecords(board, records, writes));
        restored = outcome.ok;
        // The board is restored even if this fails, and Photos marks what is unavailable.
        if (restored) await copies.replenish().catch(() => {});
        if (outcome.ok && outcome.changes.length === 0) board.notices.say(say.alreadyEqual);
      } finally {
        sweep.restoring = false;
        // Another tab may be using the copies by now. A later sweep takes whatever this misses.
        if (!restored) await sweep.release(copies.written).catch(() => {});
      }
      return null;
    });
    await file.release();
  }

  /** Stops the work, or closes the preview or the message. */
  cancel(): void {
    if (this.running) this.running.cancelled = true;
    this.release();
    this.show(null);
  }

  private async run(work: Work, job: (step: Step) => Promise<BackupState | null>): Promise<void> {
    if (this.running) return;
    const running = (this.running = { cancelled: false });
    // An earlier message would cover the dialog's buttons on a small screen.
    this.board.notices.dismiss();
    let shown = -1;
    const step: Step = async (share) => {
      if (running.cancelled) throw new Cancelled();
      const percent = Math.floor(share * 100);
      if (percent !== shown) this.show({ step: 'working', work, percent: (shown = percent) });
    };
    try {
      this.show(await this.board.presence.during(() => job(step)));
    } catch (error) {
      const fault = error instanceof BackupError ? error.fault : 'device';
      if (fault === 'device' && !running.cancelled) console.warn(`Backup failed while ${work}`, error);
      this.show(running.cancelled ? null : { step: 'failed', work, fault });
    } finally {
      this.running = null;
    }
  }

  private previewOf({ createdAt, records, photoFiles }: OpenBackup): Preview {
    return { createdAt, counts: countsOf(this.board, records), missingPhotos: missingPhotos(records, photoFiles) };
  }

  private release(): void {
    void this.chosen?.file.release();
    this.chosen = null;
  }

  private show(state: BackupState | null): void {
    this.state = state;
  }
}
