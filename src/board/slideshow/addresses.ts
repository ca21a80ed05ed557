import type { Picture } from '../../device/photos/types';
import type { Photo } from '../../domain/records/photos';
import type { Board } from '../board';
import { Show } from './show';

interface Entry {
  users: number;
  picture: Picture | null;
  readonly opening: Promise<void>;
}

const keyOf = (photo: Photo, small: boolean): string => `${photo.localUri} ${small}`;

/** Opens each picture once for all the views that show it, and releases it after the last. */
export class Addresses {
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly board: Board) {}

  /** Null unless it is being held and has opened. */
  of(photo: Photo, small: boolean): string | null {
    return this.entries.get(keyOf(photo, small))?.picture?.uri ?? null;
  }

  /** Returns the function that lets go. */
  hold(photo: Photo, small: boolean, onOpen: () => void): () => void {
    const key = keyOf(photo, small);
    const entry = this.entries.get(key) ?? this.open(photo, small);
    this.entries.set(key, entry);
    entry.users++;
    void entry.opening.then(onOpen);
    // Never at once, so that a view which replaces this one finds the picture still open.
    return () =>
      void entry.opening.then(() => {
        if (--entry.users > 0) return;
        this.entries.delete(key);
        entry.picture?.release();
      });
  }

  private open(photo: Photo, small: boolean): Entry {
    const opening = this.board
      .use('photos', (photos) => photos.open(photo.localUri, small))
      .then((picture) => {
        if (!picture) this.board.get(Show).markUnavailable(photo);
        else if (picture !== 'failed') entry.picture = picture;
      });
    const entry: Entry = { users: 0, picture: null, opening };
    return entry;
  }
}
