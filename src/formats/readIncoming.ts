import { Unzip, UnzipInflate, strFromU8, unzipSync } from 'fflate';
import { partsOf } from '../domain/dates';
import { IMPORT_LIMITS, RefusedFile, type Incoming, type Steps } from '../domain/exchange/incoming';
import { readCalendars, type ReadOptions } from './ical/readCalendars';
import { within } from './steps';
import { readContacts } from './vcard/readContacts';

interface TextFile {
  readonly name: string;
  /** One byte a character. */
  readonly bytes: string;
}

/** Deflate grows at most a thousandfold, so a zip that lies about its sizes is caught within 16 MB. */
const ZIP_STEP = 16_384;

const stem = (path: string): string =>
  path
    .replace(/.*[\\/]/, '')
    .replace(/(\.ical)?\.\w+$/, '')
    .replace(/\s*\(\d+\)$/, '');
const isWanted = (path: string): boolean =>
  /\.(ics|ical|vcf|vcard)$/i.test(path) && !/(^|\/)(__MACOSX\/|\._)/.test(path);

function* unzipped(zip: Uint8Array): Steps<TextFile[]> {
  const files: TextFile[] = [];
  const sizes = new Map<string, number>();
  let room = IMPORT_LIMITS.bytes;
  try {
    // The directory at the end of a zip shows at once whether it is whole, and how much it claims to hold.
    unzipSync(zip, { filter: ({ name, originalSize }) => isWanted(name) && !sizes.set(name, originalSize) });
    if ([...sizes.values()].reduce((sum, size) => sum + size, 0) > room) throw new RefusedFile('tooBig');
    if (sizes.size === 0) throw new RefusedFile('nothingInZip');
    const unzip = new Unzip((entry) => {
      if (!sizes.has(entry.name)) return;
      let bytes = '';
      entry.ondata = (error, chunk, final) => {
        if (error) throw error;
        if ((room -= chunk.length) < 0) throw new RefusedFile('tooBig');
        bytes += strFromU8(chunk, true);
        if (final && bytes.length === sizes.get(entry.name)) files.push({ name: stem(entry.name), bytes });
      };
      entry.start();
    });
    unzip.register(UnzipInflate);
    for (let at = 0; at < zip.length; at += ZIP_STEP) {
      unzip.push(zip.subarray(at, at + ZIP_STEP), at + ZIP_STEP >= zip.length);
      yield at / zip.length;
    }
  } catch (error) {
    throw error instanceof RefusedFile ? error : new RefusedFile('damagedZip');
  }
  if (files.length < sizes.size) throw new RefusedFile('damagedZip');
  return files;
}

const countOf = (files: readonly TextFile[], pattern: RegExp): number =>
  files.reduce((sum, { bytes }) => sum + (bytes.match(pattern)?.length ?? 0), 0);

/** Reads a calendar, a contacts file or a zip of either, judging by its contents. Throws `RefusedFile`. */
export function* readIncoming(name: string, contents: Uint8Array, options: ReadOptions): Steps<Incoming> {
  if (contents.length > IMPORT_LIMITS.bytes) throw new RefusedFile('tooBig');
  const zipped = strFromU8(contents.subarray(0, 2), true) === 'PK';
  const files = zipped
    ? yield* within(unzipped(contents), 0, 0.1)
    : [{ name: stem(name), bytes: strFromU8(contents, true) }];
  if (files.every(({ bytes }) => !/[^\s\xef\xbb\xbf]/.test(bytes))) throw new RefusedFile('empty');
  if (countOf(files, /BEGIN:V(EVENT|CARD)/gi) > IMPORT_LIMITS.events) throw new RefusedFile('tooManyEvents');

  const calendarFiles = files.filter(({ bytes }) => /BEGIN\s*:\s*V(CALENDAR|EVENT)/i.test(bytes));
  if (calendarFiles.length === 0) {
    const steps = readContacts(files.map(({ bytes }) => bytes).join('\n'), partsOf(options.today).year);
    return { kind: 'contacts', ...(yield* within(steps, 0.1, 0.9)) };
  }
  // A server's backup has a nameless file for each event. They make one calendar, named after the zip.
  const named = calendarFiles.map((file) =>
    calendarFiles.length > IMPORT_LIMITS.calendars / 2 ? { ...file, name: stem(name) } : file,
  );
  const all = yield* within(readCalendars(named, options), 0.1, 0.9);
  const calendars = all.filter(({ events, remarks }) => events.length + remarks.length > 0);
  if (calendars.length === 0) throw new RefusedFile('noEvents');
  if (calendars.length > IMPORT_LIMITS.calendars) throw new RefusedFile('tooManyCalendars');
  if (calendars.reduce((sum, { events }) => sum + events.length, 0) > IMPORT_LIMITS.events)
    throw new RefusedFile('tooManyEvents');
  for (const file of files)
    if (/BEGIN:VCARD/i.test(file.bytes) && !calendarFiles.includes(file))
      calendars[0]?.remarks.push({ title: file.name, reason: 'zippedContacts' });
  return { kind: 'calendars', calendars };
}
