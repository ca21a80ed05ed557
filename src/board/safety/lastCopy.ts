import type { RowName } from '../../data/repair';
import type { AnyRecord } from '../../domain/records/tables';
import type { BoardRecords } from '../../formats/backup/format';
import type { OpenBackup } from '../../formats/backup/read';
import { firstWhole } from '../../formats/backup/snapshot';
import type { Board } from '../board';
import { familyRecords } from './reading';

/** The latest daily snapshot that is whole. */
export const lastCopy = async (board: Board): Promise<OpenBackup | null> =>
  firstWhole(await (await board.capability('snapshots')).read());

export const recordIn = (copy: OpenBackup | null, { table, id }: RowName): AnyRecord | null =>
  copy?.records.get(table)?.find((record) => record.id === id) ?? null;

/** The family's records, with each unreadable one as a copy last had it. `lost` counts those that the copy lacks. */
export async function lastReadable(
  board: Board,
  readCopy: () => Promise<OpenBackup | null>,
): Promise<{ records: BoardRecords; lost: number }> {
  const records = new Map(await familyRecords(board));
  let lost = 0;
  if (board.data.unreadable() === 0) return { records, lost };
  const copy = await readCopy();
  for (const row of await (await board.data.repair()).unreadableRows()) {
    const readable = records.get(row.table);
    if (!readable) continue;
    const record = recordIn(copy, row);
    if (record) records.set(row.table, [...readable, record]);
    else lost++;
  }
  return { records, lost };
}
