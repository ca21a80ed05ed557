import { Zip, ZipDeflate, ZipPassThrough, strToU8 } from 'fflate';
import { photoFiles, type Photo } from '../../domain/records/photos';
import { rowFrom } from '../../domain/records/rows';
import { SCHEMA_VERSION } from '../../domain/records/tables';
import { BackupError, FORMAT, FORMAT_VERSION, LIMITS, MANIFEST, photoPath, tablePath } from './format';
import type { BoardRecords, Manifest, Step } from './format';

export interface BackupJob {
  readonly records: BoardRecords;
  readonly createdAt: number;
  /** Null for a file that is missing. */
  readPhoto(name: string): Promise<Uint8Array | null>;
  write(chunk: Uint8Array): Promise<void>;
  readonly step: Step;
}

/** A zip cannot hold a date outside these years, and a tablet's clock can. */
const zipTime = (time: number): number => Math.min(Math.max(time, Date.UTC(1980, 0, 3)), Date.UTC(2098, 0, 1));

export function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

/** Writes a backup, holding one photo at a time. Answers the manifest. */
export async function writeBackup({ records, createdAt, readPhoto, write, step }: BackupJob): Promise<Manifest> {
  const ready: Uint8Array[] = [];
  let size = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });

  async function flush(): Promise<void> {
    const bytes = joined(ready.splice(0));
    size += bytes.length;
    if (size > LIMITS.file) throw new BackupError('tooLarge');
    await write(bytes);
  }

  function add(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    entry.mtime = zipTime(createdAt);
    zip.add(entry);
    entry.push(bytes, true);
    return flush();
  }

  const names = [...new Set(((records.get('photos') ?? []) as Photo[]).flatMap(photoFiles))];
  let done = 0;
  const next = (): Promise<void> => step(done++ / (records.size + names.length));

  let recordBytes = 0;
  for (const [table, list] of records) {
    await next();
    const rows = list.map((record) => JSON.stringify(rowFrom(table, record)));
    const bytes = strToU8(`[\n${rows.join(',\n')}\n]\n`);
    recordBytes += bytes.length;
    if (recordBytes > LIMITS.records || rows.some((row) => row.length > LIMITS.row)) throw new BackupError('tooLarge');
    await add(new ZipDeflate(tablePath(table), { level: 1 }), bytes);
  }

  const included: string[] = [];
  for (const name of names) {
    await next();
    const bytes = await readPhoto(name);
    if (!bytes?.length || bytes.length > LIMITS.photo) continue;
    // Photos are compressed already.
    await add(new ZipPassThrough(photoPath(name)), bytes);
    included.push(name);
  }

  const manifest: Manifest = {
    format: FORMAT,
    version: FORMAT_VERSION,
    schema: SCHEMA_VERSION,
    createdAt,
    tables: Object.fromEntries([...records].map(([table, list]) => [table, list.length])),
    photoFiles: included,
  };
  await add(new ZipDeflate(MANIFEST), strToU8(JSON.stringify(manifest, null, 2)));
  zip.end();
  await flush();
  await step(1);
  return manifest;
}
