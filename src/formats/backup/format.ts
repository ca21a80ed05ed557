import type { AnyRecord, TableName } from '../../domain/records/tables';

export const FORMAT = 'family-fridge-display-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST = 'manifest.json';
export const tablePath = (table: string): string => `records/${table}.json`;
export const photoPath = (name: string): string => `photos/${name}`;

/** In bytes. What is written keeps within these too, so every backup can be restored. */
export const LIMITS = {
  /** Android cannot read further into a file. */
  file: 2_000_000_000,
  records: 64_000_000,
  /** Android cannot read a row over 2 MB, and a character can take three bytes. */
  row: 500_000,
  photo: 32_000_000,
  manifest: 1_000_000,
};

export interface Manifest {
  readonly format: typeof FORMAT;
  readonly version: number;
  readonly schema: number;
  /** Milliseconds since 1970. */
  readonly createdAt: number;
  /** How many rows each table has. */
  readonly tables: Readonly<Record<string, number>>;
  /** The files under photos/. A photo that was already unavailable has none. */
  readonly photoFiles: readonly string[];
}

export type BoardRecords = ReadonlyMap<TableName, readonly AnyRecord[]>;

export type BackupFault = 'foreign' | 'damaged' | 'repacked' | 'tooLarge' | 'newer';

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Backup: ${fault}`);
  }
}

/** Called between pieces of work with the share done, from 0 to 1. It stops the work by throwing. */
export type Step = (share: number) => Promise<void>;
