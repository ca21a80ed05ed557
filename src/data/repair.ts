import { recordFrom } from '../domain/records/rows';
import { MIRRORED_TABLES, TABLES, TABLE_NAMES } from '../domain/records/tables';
import type { AnyRecord, MirroredTable, TableName } from '../domain/records/tables';
import type { Data } from './data';
import type { Storage } from './storage.types';
import type { Wanted, Writer } from './writer';

export interface RowName {
  readonly table: TableName;
  readonly id: string;
}

/** Finds and mends damage in an open database. */
export class Repair {
  constructor(
    private readonly data: Data,
    private readonly storage: Storage,
    private readonly writer: () => Promise<Writer>,
    private readonly reload: () => Promise<void>,
  ) {}

  async isSound(): Promise<boolean> {
    return this.storage.file?.isSound() ?? true;
  }

  /** Writes all that can still be read, but for one record, into a new database in the place of a damaged one. */
  async rebuild(without: RowName): Promise<void> {
    const { data, storage } = this;
    const { exclusively, store } = await this.writer();
    await exclusively(async () => {
      const wanted = new Map<TableName, Map<string, AnyRecord>>();
      for (const table of TABLE_NAMES) {
        const records: readonly AnyRecord[] = TABLES[table].cold
          ? await data.readCold(table).catch(() => [])
          : data.records[table as MirroredTable].all;
        wanted.set(table, new Map(records.map((record) => [record.id, record])));
      }
      wanted.get(without.table)?.delete(without.id);
      await storage.file?.replace();
      await store(wanted).finally(this.reload);
    });
  }

  /** The stored rows that `data.unreadable` counts. */
  async unreadableRows(): Promise<RowName[]> {
    const names: RowName[] = [];
    for (const table of MIRRORED_TABLES) {
      for (const row of await this.storage.select(table))
        if (!recordFrom(table, row)) names.push({ table, id: (row as RowName).id });
    }
    return names;
  }

  /** Puts a record in the place of each unreadable row, or deletes the row where there is none. */
  async mend(standIn: (row: RowName) => AnyRecord | null): Promise<void> {
    const { exclusively, store } = await this.writer();
    await exclusively(async () => {
      await this.reload();
      const rows = await this.unreadableRows();
      const wanted: Wanted = new Map(
        rows.map(({ table }) => [
          table,
          new Map(rows.filter((row) => row.table === table).map((row) => [row.id, standIn(row)])),
        ]),
      );
      await store(wanted);
      await this.reload();
    });
  }
}
