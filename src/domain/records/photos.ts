import { number, type Field, type RecordOf, type Table } from './fields';

/** A bare file name, so that no stored or restored value can act as a path. */
const fileName: Field<string> = {
  column: 'string',
  accepts: (value): value is string => typeof value === 'string' && /^[a-z0-9]{1,40}\.(jpg|png)$/.test(value),
};

const photos = { fields: { localUri: fileName, position: number, addedAt: number } } satisfies Table;

export const photoTables = { photos };

export type Photo = RecordOf<typeof photos>;

export const thumbnailName = (localUri: string): string => `thumb-${localUri}`;

/** Every file in the app's photo storage that belongs to a photo. */
export const photoFiles = (photo: Photo): string[] => [photo.localUri, thumbnailName(photo.localUri)];

export const MOST_PHOTOS = 2000;
export const LONGEST_SIDE = 2048;
export const THUMBNAIL_SIDE = 480;
