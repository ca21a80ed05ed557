import { strFromU8 } from 'fflate';
import { integer, listOf, number, shape, text } from '../../domain/records/fields';
import { photoFiles, type Photo } from '../../domain/records/photos';
import { recordFrom } from '../../domain/records/rows';
import { FAMILY_TABLES, SCHEMA_VERSION, type AnyRecord, type TableName } from '../../domain/records/tables';
import { BackupError, FORMAT, FORMAT_VERSION, LIMITS, MANIFEST, photoPath, tablePath } from './format';
import type { BoardRecords, Manifest, Step } from './format';
import { contentsOf, entriesOf, type Entry, type Source } from './zip';

/** A backup that has been checked from end to end. */
export interface OpenBackup {
  readonly createdAt: number;
  /** Every family table, empty if the backup is older than the table. */
  readonly records: BoardRecords;
  readonly photoFiles: readonly string[];
  /** Null for a file that the backup does not hold. */
  readPhoto(name: string): Promise<Uint8Array | null>;
}

/** Real photos hardly shrink in a zip. */
const MOST_EXPANSION = 100;

const versions = shape({ version: integer(1, Infinity), schema: integer(1, Infinity) });
const details = shape({ createdAt: integer(-1e13, 1e14), tables: shape({}), photoFiles: listOf(text) });

function parsed(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return null;
  }
}

function manifestFrom(value: unknown): Manifest {
  if ((value as Partial<Manifest> | null)?.format !== FORMAT) throw new BackupError('foreign');
  if (!versions.accepts(value)) throw new BackupError('damaged');
  if (value.version > FORMAT_VERSION || value.schema > SCHEMA_VERSION) throw new BackupError('newer');
  if (!details.accepts(value) || !Object.values(value.tables).every(number.accepts)) throw new BackupError('damaged');
  return value as unknown as Manifest;
}

function recordsFrom(table: TableName, rows: unknown, count: number): AnyRecord[] {
  if (!Array.isArray(rows)) throw new BackupError('damaged');
  const records = new Map<string, AnyRecord>();
  for (const row of rows) {
    const record = recordFrom(table, row);
    if (!record) throw new BackupError('damaged');
    if (JSON.stringify(row).length > LIMITS.row) throw new BackupError('tooLarge');
    records.set(record.id, record);
  }
  if (records.size !== rows.length || rows.length !== count) throw new BackupError('damaged');
  return [...records.values()];
}

const sizeOf = (entries: readonly Entry[]): number => entries.reduce((sum, entry) => sum + entry.size, 0);

/**
 * Checks a whole backup, holding one photo at a time, and rejects with a `BackupError` if anything is wrong with it.
 * Entries are looked up by names that the board works out itself, so no name in the zip is ever used as a path.
 */
export async function openBackup(source: Source, step: Step): Promise<OpenBackup> {
  if (source.size > LIMITS.file) throw new BackupError('tooLarge');
  const entries = await entriesOf(source);

  // Someone who unzips a backup and zips it again usually gets a folder round it.
  const manifests = [...entries].filter(([path]) => path === MANIFEST || path.endsWith(`/${MANIFEST}`));
  const [found, ...others] = manifests;
  if (!found || others.length > 0 || found[1].size > LIMITS.manifest) throw new BackupError('foreign');
  const manifest = manifestFrom(parsed(await contentsOf(source, found[1])));
  const entryAt = (path: string): Entry => {
    const entry = entries.get(found[0].slice(0, -MANIFEST.length) + path);
    if (!entry) throw new BackupError('damaged');
    return entry;
  };

  const tables = FAMILY_TABLES.flatMap((table) => {
    const count = manifest.tables[table];
    return count === undefined ? [] : [{ table, count, entry: entryAt(tablePath(table)) }];
  });
  // Every backup has this table. Restoring one that lists none would empty the board.
  if (!tables.some(({ table }) => table === 'settings')) throw new BackupError('damaged');
  if (sizeOf(tables.map(({ entry }) => entry)) > LIMITS.records) throw new BackupError('tooLarge');

  let done = 0;
  const next = (): Promise<void> => step(done++ / (tables.length + manifest.photoFiles.length));
  const records = new Map<TableName, AnyRecord[]>(FAMILY_TABLES.map((table) => [table, []]));
  for (const { table, count, entry } of tables) {
    await next();
    records.set(table, recordsFrom(table, parsed(await contentsOf(source, entry)), count));
  }

  const held = new Set(manifest.photoFiles);
  const names = (records.get('photos') as Photo[]).flatMap(photoFiles).filter((name) => held.has(name));
  const photos = new Map(names.map((name) => [name, entryAt(photoPath(name))]));
  const files = [...photos.values()];
  const most = Math.min(LIMITS.file, source.size * MOST_EXPANSION);
  if (sizeOf(files) > most || files.some((entry) => entry.size > LIMITS.photo)) throw new BackupError('tooLarge');
  for (const entry of files) {
    await next();
    await contentsOf(source, entry);
  }

  return {
    createdAt: manifest.createdAt,
    records,
    photoFiles: [...photos.keys()],
    async readPhoto(name) {
      const entry = photos.get(name);
      return entry ? contentsOf(source, entry) : null;
    },
  };
}
