import { openDB, type IDBPDatabase } from 'idb';
import { LONGEST_SIDE, THUMBNAIL_SIDE, thumbnailName } from '../../domain/records/photos';
import { chooseFiles } from '../files/chooser.web';
import type { Photos } from './types';

const FILES = 'files';
const BOOKMARK = 'slide-show-bookmark';

let connection: Promise<IDBPDatabase> | null = null;
let users = 0;

/** Shared by jobs that overlap, as a grid's do, and then closed, since browsers drop idle connections. */
async function stored<T>(job: (db: IDBPDatabase) => Promise<T>): Promise<T> {
  const opening = (connection ??= openDB('photos', 1, { upgrade: (fresh) => fresh.createObjectStore(FILES) }));
  users++;
  try {
    return await job(await opening);
  } finally {
    if (--users === 0) {
      connection = null;
      (await opening).close();
    }
  }
}

/** An image element applies the EXIF orientation, so the copy is upright. Null if it is no picture. */
async function shrunk(picture: Blob, longest: number): Promise<Uint8Array | null> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(picture) });
  const loaded = await new Promise((done) =>
    Object.assign(image, { onload: () => done(true), onerror: () => done(false) }),
  );
  URL.revokeObjectURL(image.src);
  if (!loaded) return null;
  const scale = Math.min(1, longest / Math.max(image.naturalWidth, image.naturalHeight));
  const [width = 1, height = 1] = [image.naturalWidth, image.naturalHeight].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No memory to shrink a photo');
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' }).fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  const copy = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', 0.85));
  // Safari keeps a canvas's memory until it is emptied.
  canvas.width = 0;
  return copy && new Uint8Array(await copy.arrayBuffer());
}

const blobOf = (bytes: Uint8Array): Blob => new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' });

export const photos: Photos = {
  async pick() {
    const files = await chooseFiles({ accept: 'image/*', multiple: true });
    if (files.length === 0) return 'cancelled';
    return files.map((file) => ({
      name: file.name,
      async keepAs(localUri) {
        const full = await shrunk(file, LONGEST_SIDE);
        const small = full && (await shrunk(blobOf(full), THUMBNAIL_SIDE));
        if (!small) return 'unreadable';
        await photos.write(localUri, full);
        await photos.write(thumbnailName(localUri), small);
        return 'kept';
      },
    }));
  },
  async open(localUri, small) {
    let bytes = await photos.read(small ? thumbnailName(localUri) : localUri);
    if (!bytes && small) {
      // A backup from a tablet brings no thumbnails.
      const full = await photos.read(localUri);
      bytes = full && (await shrunk(blobOf(full), THUMBNAIL_SIDE));
      // If it cannot be stored, it is made again next time.
      if (bytes) await photos.write(thumbnailName(localUri), bytes).catch(() => {});
    }
    if (!bytes) return null;
    const uri = URL.createObjectURL(blobOf(bytes));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  read: (name) => stored(async (db) => (await db.get(FILES, name)) ?? null),
  write: (name, bytes) =>
    stored(async (db) => {
      const transaction = db.transaction(FILES, 'readwrite', { durability: 'strict' });
      // A copy, because storing a view would store the whole buffer under it.
      await Promise.all([transaction.store.put(bytes.slice(), name), transaction.done]);
    }),
  remove: (name) => stored((db) => db.delete(FILES, name)),
  list: () => stored(async (db) => (await db.getAllKeys(FILES)) as string[]),
  readBookmark: async () => localStorage.getItem(BOOKMARK),
  writeBookmark: async (id) => localStorage.setItem(BOOKMARK, id),
};
