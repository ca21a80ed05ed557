import type { Photos } from '../../device/photos/types';
import { newId } from '../../domain/ids';
import { photoFiles, type Photo } from '../../domain/records/photos';
import { isSpent } from '../../domain/safety/reversal';
import type { BoardRecords, Step } from '../../formats/backup/format';
import type { OpenBackup } from '../../formats/backup/read';
import type { Board, Writes } from '../board';
import { recordsOf } from './reading';

/** Part of a plan: makes each of these tables hold these records and no others. */
export async function replaceRecords(board: Board, records: BoardRecords, writes: Writes): Promise<void> {
  for (const [table, all] of records) {
    const wanted = all.filter((record) => !isSpent(table, record, board.clock.now()));
    const ids = new Set(wanted.map((record) => record.id));
    for (const { id } of await recordsOf(board, table)) if (!ids.has(id)) writes.remove(table, id);
    for (const record of wanted) writes.put(table, record);
  }
}

const sameBytes = (a: Uint8Array, b: Uint8Array): boolean =>
  a.length === b.length && a.every((byte, index) => byte === b[index]);

/** Stores a backup's photo files beside the board's own, which stay as they are for Undo. */
export class PhotoCopies {
  readonly written: string[] = [];
  /** For each file that the restored board needs: its name in the backup. */
  private readonly sources = new Map<string, string>();

  constructor(
    private readonly storage: Photos,
    private readonly backup: OpenBackup,
  ) {}

  /** Answers the backup's photos, renamed where a different file already had the name. */
  async make(step: Step): Promise<Photo[]> {
    const photos = this.backup.records.get('photos') as readonly Photo[];
    const names = new Map<string, string>();
    const placed: Photo[] = [];
    for (const photo of photos) {
      await step(placed.length / photos.length);
      const localUri = names.get(photo.localUri) ?? (await this.place(photo));
      names.set(photo.localUri, localUri);
      placed.push({ ...photo, localUri });
    }
    await this.replenish();
    return placed;
  }

  /** Stores again whatever has gone. Another tab knows nothing of this restore until its records are stored. */
  async replenish(): Promise<void> {
    const present = new Set(await this.storage.list());
    for (const [name, source] of this.sources) {
      const bytes = present.has(name) ? null : await this.backup.readPhoto(source);
      if (bytes) await this.storage.write(name, bytes);
    }
  }

  private async place(photo: Photo): Promise<string> {
    const files = await Promise.all(
      photoFiles(photo).map(async (name) => ({
        source: name,
        wanted: await this.backup.readPhoto(name),
        // A file that cannot be read counts as a different one, so it is neither trusted nor overwritten.
        present: await this.storage.read(name).catch(() => new Uint8Array(0)),
      })),
    );
    const clash = files.some(({ wanted, present }) => wanted && present && !sameBytes(wanted, present));
    const localUri = clash ? photo.localUri.replace(/^\w+/, newId()) : photo.localUri;
    for (const [index, name] of photoFiles({ ...photo, localUri }).entries()) {
      const { source = name, wanted, present } = files[index] ?? {};
      this.sources.set(name, source);
      if (!wanted || (present && !clash)) continue;
      this.written.push(name);
      await this.storage.write(name, wanted);
    }
    return localUri;
  }
}
