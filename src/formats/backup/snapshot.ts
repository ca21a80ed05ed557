import { BackupError, type BoardRecords } from './format';
import { openBackup, type OpenBackup } from './read';
import { joined, writeBackup } from './write';

// A snapshot is a backup with no photo files, held in memory.

const step = async (): Promise<void> => {};

export async function snapshotOf(records: BoardRecords, createdAt: number): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const write = async (chunk: Uint8Array): Promise<void> => void chunks.push(chunk);
  await writeBackup({ records, createdAt, readPhoto: async () => null, write, step });
  return joined(chunks);
}

/** The first that is whole. Rejects at one from a later release, which must not be taken for none. */
export async function firstWhole(snapshots: readonly Uint8Array[]): Promise<OpenBackup | null> {
  for (const bytes of snapshots) {
    try {
      const read = async (offset: number, length: number): Promise<Uint8Array> =>
        bytes.subarray(offset, offset + length);
      return await openBackup({ size: bytes.length, read }, step);
    } catch (error) {
      if (!(error instanceof BackupError) || error.fault === 'newer') throw error;
    }
  }
  return null;
}
