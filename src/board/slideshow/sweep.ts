import { photoFiles, type Photo } from '../../domain/records/photos';
import type { Change } from '../../domain/records/tables';
import type { Board } from '../board';
import { changesOf, entriesOf } from '../safety/binRows';

/** The files of the photos that some changes removed or replaced. */
export const filesIn = (changes: readonly Change[]): string[] =>
  changes.flatMap(({ table, before }) => (table === 'photos' && before ? photoFiles(before as Photo) : []));

/** Deletes photo files that neither the board nor Recently deleted refers to. When unsure it rejects, and keeps them. */
export class PhotoSweep {
  /** A restore stores photo files before their records. */
  restoring = false;
  /** The database may have lost records that the snapshot still has. */
  inDoubt = false;
  private strays = new Set<string>();

  constructor(private readonly board: Board) {}

  /** A file is written before its record, so an unused one goes on its second sighting. True if any awaits that. */
  async sweep(): Promise<boolean> {
    const seen = this.strays;
    this.strays = new Set();
    const strays = await this.unused(await (await this.board.capability('photos')).list());
    await this.remove(strays.filter((name) => seen.has(name)));
    this.strays = new Set(strays.filter((name) => !seen.has(name)));
    return this.strays.size > 0;
  }

  /** For the files of photos just deleted for good, which need no second sighting. */
  async release(names: readonly string[]): Promise<void> {
    await this.remove(await this.unused(names));
  }

  private async unused(names: readonly string[]): Promise<string[]> {
    const { board } = this;
    const { data } = board;
    const unused = new Set(names);
    const keep = (files: readonly string[]): void => files.forEach((name) => unused.delete(name));
    const keepStored = async (): Promise<void> => keep((await data.readCold('photos')).flatMap(photoFiles));
    keep(board.records.photos.all.flatMap(photoFiles));
    if (unused.size === 0) return [];
    // Inside the writer, so that no photo moves between the board and Recently deleted meanwhile.
    await data.commit(async () => {
      this.beSure();
      const unreadable = data.unreadable() > 0 ? await (await data.repair()).unreadableRows() : [];
      if (unreadable.some(({ table }) => table === 'photos')) throw new Error('A photo’s record could not be read');
      // The mirror can be behind another tab.
      await keepStored();
      for (const entry of await entriesOf(board)) {
        const changes = entry.tables.includes('photos') ? await changesOf(board, entry) : [];
        if (!changes) throw new Error('An entry of Recently deleted could not be read');
        keep(filesIn(changes));
      }
      // That tab has a writer of its own, and can have brought a photo back meanwhile.
      await keepStored();
    });
    return [...unused];
  }

  /** All are asked for together: one by one, the last would go long after it was found unused. */
  private async remove(names: readonly string[]): Promise<void> {
    if (names.length === 0) return;
    const photos = await this.board.capability('photos');
    this.beSure();
    await Promise.all(names.map((name) => photos.remove(name)));
  }

  private beSure(): void {
    if (this.restoring || this.inDoubt) throw new Error('A restore may need these photo files');
  }
}
