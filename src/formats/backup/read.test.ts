import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { RUNS } from '../../../test/arbitraries';
import { aNote, aRecord, anEvent } from '../../../test/records';
import { firstSettings } from '../../domain/records/settings';
import { BackupError, LIMITS } from './format';
import { openBackup } from './read';
import { writeBackup } from './write';

const step = async () => {};
const PHOTO = Uint8Array.from({ length: 600 }, (_, index) => (index * 37) % 251);
const aPhoto = (name) => aRecord('photos', { localUri: `${name}.jpg`, position: 0, addedAt: 0 });
const RECORDS = {
  settings: [firstSettings({ weekStart: 1, use24h: true })],
  events: [anEvent({ title: 'Maya 👩‍👧' })],
  notes: [aNote('Plumber')],
  photos: [aPhoto('a')],
};

async function written(records = RECORDS, onWrite = () => {}) {
  const chunks = [];
  const write = async (chunk) => void (onWrite(chunk), chunks.push(chunk));
  const readPhoto = async () => PHOTO;
  await writeBackup({ records: new Map(Object.entries(records)), createdAt: 1e12, readPhoto, write, step });
  return new Uint8Array(Buffer.concat(chunks));
}

const sourceOf = (bytes) => ({ size: bytes.length, read: async (at, length) => bytes.slice(at, at + length) });

/** What a file holds, or what is wrong with it. Any other error fails the test. */
async function judged(bytes, source = sourceOf(bytes)) {
  try {
    const backup = await openBackup(source, step);
    const records = Object.fromEntries([...backup.records].filter(([, list]) => list.length > 0));
    return { records, photo: await backup.readPhoto('a.jpg') };
  } catch (error) {
    if (error instanceof BackupError) return error.fault;
    throw error;
  }
}

const WHOLE = { records: RECORDS, photo: PHOTO };
const json = (value) => strToU8(JSON.stringify(value));
const rezipped = async (change) => {
  const files = unzipSync(await written());
  const changed = { ...files, ...change(JSON.parse(strFromU8(files['manifest.json']))) };
  return zipSync(Object.fromEntries(Object.entries(changed).filter(([, bytes]) => bytes)));
};
const withManifest = (fields) => rezipped((manifest) => ({ 'manifest.json': json({ ...manifest, ...fields }) }));
const withFiles = (files) => rezipped(() => files);

test('a backup reads back as it was written', async () => expect(await judged(await written())).toEqual(WHOLE));

test.each([
  ['as it was', (name) => name],
  ['inside a folder', (name) => `Família board/${name}`],
  ['with backslashes', (name) => `board/${name}`.replaceAll('/', '\\')],
])('a backup that was unzipped and zipped again %s still opens', async (_name, rename) => {
  const files = Object.entries(unzipSync(await written())).map(([name, bytes]) => [rename(name), bytes]);
  const litter = { '__MACOSX/board/._manifest.json': PHOTO, '.DS_Store': PHOTO, '../../evil.jpg': PHOTO };
  expect(await judged(zipSync({ ...litter, ...Object.fromEntries(files.reverse()) }))).toEqual(WHOLE);
});

test.each([
  ['an empty file', 'foreign', () => new Uint8Array(0)],
  ['a photo', 'foreign', () => PHOTO],
  ['another zip', 'foreign', () => zipSync({ 'word/document.xml': PHOTO })],
  ["another app's manifest", 'foreign', () => zipSync({ 'manifest.json': json({ version: 9 }) })],
  ['a later format', 'newer', () => withManifest({ version: 2, tables: 'anything' })],
  ['a later schema', 'newer', () => withManifest({ schema: 999 })],
  ['a manifest with no tables', 'damaged', () => withManifest({ tables: {} })],
  ['an impossible date', 'damaged', () => withManifest({ createdAt: 9e15 })],
  ['a missing table', 'damaged', () => withFiles({ 'records/notes.json': null })],
  ['a missing row', 'damaged', () => withFiles({ 'records/notes.json': json([]) })],
  ['a missing photo', 'damaged', () => withFiles({ 'photos/a.jpg': null })],
  ['an invalid row', 'damaged', () => withFiles({ 'records/notes.json': json([{ id: 'x', text: 5 }]) })],
  ['a path for a photo', 'damaged', () => withFiles({ 'records/photos.json': json([aPhoto('../../board')]) })],
  [
    'a row too large for Android',
    'tooLarge',
    () => withFiles({ 'records/notes.json': json([aNote('x'.repeat(6e5))]) }),
  ],
  ['a bomb among the photos', 'tooLarge', () => withFiles({ 'photos/a.jpg': new Uint8Array(LIMITS.photo + 1) })],
])('%s is refused as %s', async (_name, fault, make) => expect(await judged(await make())).toBe(fault));

test.each([
  ['understates', 20_000, 'damaged'],
  ['admits', 4e9, 'tooLarge'],
])('a bomb that %s its size is refused', async (_name, size, fault) => {
  const bytes = Buffer.from(await withFiles({ 'records/notes.json': new Uint8Array(8e6) }));
  bytes.writeUInt32LE(size, bytes.lastIndexOf('records/notes.json') - 46 + 24);
  expect(await judged(new Uint8Array(bytes))).toBe(fault);
});

test.each([
  ['a password', (bytes, entry) => bytes.writeUInt16LE(1, entry + 8)],
  ['bzip2', (bytes, entry) => bytes.writeUInt16LE(12, entry + 10)],
  ['Zip64', (bytes) => bytes.writeUInt32LE(0xffffffff, bytes.length - 6)],
])('a backup zipped again with %s is not called damaged', async (_name, mark) => {
  const bytes = Buffer.from(await withFiles({}));
  mark(bytes, bytes.lastIndexOf('manifest.json') - 46);
  expect(await judged(new Uint8Array(bytes))).toBe('repacked');
});

test('an oversized file is refused without being read', async () => {
  const read = jest.fn();
  expect(await judged(null, { size: LIMITS.file + 1, read })).toBe('tooLarge');
  expect(read).not.toHaveBeenCalled();
});

test('a file cut off anywhere is refused', async () => {
  const bytes = await written();
  for (let length = 22; length < bytes.length; length++) expect(await judged(bytes.slice(0, length))).toBe('damaged');
});

test('no change to any one byte gives a different board', async () => {
  const bytes = await written();
  let refused = 0;
  for (let at = 0; at < bytes.length; at++) {
    const result = await judged(bytes.map((byte, index) => (index === at ? byte ^ (1 << (at % 8)) : byte)));
    if (typeof result === 'string') refused++;
    else expect(result).toEqual(WHOLE);
  }
  expect(refused).toBeGreaterThan(PHOTO.length * 2);
});

test('no splicing gives a different board', async () => {
  const bytes = await written();
  const splice = fc.tuple(fc.nat(bytes.length), fc.nat(40), fc.uint8Array({ maxLength: 40 }));
  await fc.assert(
    fc.asyncProperty(fc.array(splice, { minLength: 1, maxLength: 3 }), async (splices) => {
      const damaged = [...bytes];
      splices.forEach(([at, removed, added]) => damaged.splice(at, removed, ...added));
      const result = await judged(Uint8Array.from(damaged));
      if (typeof result !== 'string') expect(result).toEqual(WHOLE);
    }),
    { ...RUNS, numRuns: RUNS.numRuns * 20 },
  );
});

test('photos are written one at a time', async () => {
  const sizes = [];
  const photos = Array.from({ length: 50 }, (_, index) => aPhoto(`p${index}`));
  await written({ ...RECORDS, photos }, (chunk) => sizes.push(chunk.length));
  expect(sizes.filter((size) => size > PHOTO.length && size < PHOTO.length + 100).length).toBeGreaterThanOrEqual(100);
});
