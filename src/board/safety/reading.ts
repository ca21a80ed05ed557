import { FAMILY_TABLES, MIRRORED_TABLES, TABLES } from '../../domain/records/tables';
import type { AnyRecord, Change, MirroredTable, TableName } from '../../domain/records/tables';
import type { BoardRecords } from '../../formats/backup/format';
import type { Board } from '../board';

/** Every record of a table, mirrored or cold. */
export const recordsOf = async (board: Board, table: TableName): Promise<readonly AnyRecord[]> =>
  TABLES[table].cold ? board.data.readCold(table) : board.records[table as MirroredTable].all;

/** Read inside the writer, so that no change lands between two tables. */
export async function familyRecords(board: Board): Promise<BoardRecords> {
  const records = new Map<TableName, readonly AnyRecord[]>();
  await board.data.commit(async () => {
    for (const table of FAMILY_TABLES) records.set(table, await recordsOf(board, table));
  });
  return records;
}

export type Counts = readonly { table: TableName; backup: number; board: number }[];

/** How many records each table has in a backup, and on the board. */
export const countsOf = (board: Board, backup: BoardRecords): Counts =>
  MIRRORED_TABLES.map((table) => ({
    table,
    backup: backup.get(table)?.length ?? 0,
    board: board.records[table].all.length,
  }));

export function byTable(changes: readonly Change[]): Map<TableName, Change[]> {
  const tables = new Map<TableName, Change[]>();
  for (const change of changes) {
    const list = tables.get(change.table);
    if (list) list.push(change);
    else tables.set(change.table, [change]);
  }
  return tables;
}

/** Looks up what is stored now for each of some changes, with one read a cold table. */
export async function storedFor(
  board: Board,
  changes: readonly Change[],
): Promise<(change: Change) => AnyRecord | null> {
  const cold = new Map<TableName, Map<string, AnyRecord>>();
  for (const [table, list] of byTable(changes)) {
    if (!TABLES[table].cold) continue;
    const records = await board.data.readCold(table, { column: 'id', oneOf: list.map((change) => change.id) });
    cold.set(table, new Map(records.map((record) => [record.id, record])));
  }
  return ({ table, id }) => (cold.get(table) ?? board.records[table as MirroredTable]).get(id) ?? null;
}
