import { action, makeObservable, observableRef } from 'mobx';
import type { PickedPhoto } from '../../device/photos/types';
import { newId } from '../../domain/ids';
import { moved, nextPosition } from '../../domain/order';
import { MOST_PHOTOS, type Photo } from '../../domain/records/photos';
import { words } from '../../i18n/en/common';
import { photoWords as say } from '../../i18n/en/photos';
import type { Board, Outcome } from '../board';
import { Bin } from '../safety/bin';

export class Album {
  /** `picking` lasts until the picker answers, which on a tablet includes shrinking every pick. */
  progress: { done: number; total: number } | 'picking' | null = null;

  constructor(private readonly board: Board) {
    makeObservable<Album, 'report'>(this, { progress: observableRef, report: action });
  }

  async add(): Promise<void> {
    const { board } = this;
    if (this.room === 0) return board.notices.warn(say.full);
    this.report('picking');
    await board.presence
      .during(async () => {
        const picked = await board.use('photos', (photos) => photos.pick());
        if (picked === 'denied')
          board.notices.warn(say.denied, { label: words.openSettings, run: () => board.system.openSettings() });
        else if (picked === 'spoilt') board.notices.warn(say.spoilt);
        else if (typeof picked !== 'string') await this.keep(picked);
      })
      .finally(() => this.report(null));
  }

  move(id: string, steps: number): Promise<Outcome> {
    return this.board.commit<never>((writes) =>
      moved(this.board.records.photos.all, id, steps).forEach((photo) => writes.put('photos', photo)),
    );
  }

  remove(...photos: Photo[]): Promise<Outcome> {
    const deed = { name: say.some(photos.length), table: 'photos', message: say.removed(photos.length) } as const;
    return this.board
      .get(Bin)
      .discard<never>(deed, (writes) => photos.forEach(({ id }) => writes.remove('photos', id)));
  }

  private get room(): number {
    return Math.max(0, MOST_PHOTOS - this.board.records.photos.all.length);
  }

  private async keep(picked: PickedPhoto[]): Promise<void> {
    const { board } = this;
    const skipped: string[] = [];
    for (const [done, file] of picked.entries()) {
      if (this.room === 0) return board.notices.warn(say.leftOut(picked.length - done));
      this.report({ done, total: picked.length });
      const id = newId();
      const localUri = `${id}.jpg`;
      const outcome = await board.use('photos', () => file.keepAs(localUri));
      if (outcome === 'failed') return;
      if (outcome === 'unreadable') {
        skipped.push(file.name || say.choice(done + 1));
        continue;
      }
      const stored = await board.commit<never>((writes) =>
        writes.put('photos', {
          id,
          localUri,
          position: nextPosition(board.records.photos.all),
          addedAt: board.clock.now(),
        }),
      );
      if (!stored.ok || (await this.replenish(file, localUri)) === 'failed') return;
    }
    if (skipped.length > 0) board.notices.warn(say.skipped(skipped));
  }

  /** A tab can be frozen between a file and its record for so long that another tab sweeps the file away. */
  private replenish(file: PickedPhoto, localUri: string): Promise<unknown> {
    return this.board.use('photos', async (photos) => {
      const picture = await photos.open(localUri, false);
      if (picture) picture.release();
      else await file.keepAs(localUri);
    });
  }

  private report(progress: Album['progress']): void {
    this.progress = progress;
  }
}
