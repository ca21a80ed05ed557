import { createAtom } from 'mobx';
import { recordFrom, sameRecord } from '../domain/records/rows';
import { MIRRORED_TABLES, type MirroredTable, type Records } from '../domain/records/tables';

/** One table's records, plain and immutable. Reading either member inside an observer follows the table. */
export interface Mirrored<R> {
  /** In no particular order. A record keeps its identity until it changes. */
  readonly all: readonly R[];
  get(id: string): R | undefined;
}

export type Mirror = { readonly [T in MirroredTable]: Mirrored<Records[T]> };

/** One atom a table, not one a record, so that 3,000 records cost no more to observe than 3. */
export class MirroredRecords<T extends MirroredTable> implements Mirrored<Records[T]> {
  /** Stored rows that are not valid records. They stay in the database, untouched. */
  unreadable = 0;
  private readonly atom = createAtom('table');
  private list: readonly Records[T][] | null = [];
  private index: Map<string, Records[T]> | null = null;

  constructor(private readonly table: T) {}

  get all(): readonly Records[T][] {
    this.atom.reportObserved();
    return (this.list ??= [...this.byId().values()]);
  }

  get(id: string): Records[T] | undefined {
    this.atom.reportObserved();
    return this.byId().get(id);
  }

  /** Takes the whole table. Observers hear of it only if something differs. */
  load(rows: readonly unknown[]): void {
    const known = this.byId();
    const records: Records[T][] = [];
    let kept = 0;
    for (const row of rows) {
      const record = recordFrom(this.table, row);
      if (!record) continue;
      const old = known.get(record.id);
      const same = old !== undefined && sameRecord(this.table, old, record);
      if (same) kept++;
      records.push(same ? old : record);
    }
    this.unreadable = rows.length - records.length;
    if (kept === records.length && kept === known.size) return;
    this.list = records;
    this.index = null;
    this.atom.reportChanged();
  }

  /** Takes one stored row, or null for a deleted one. */
  apply(id: string, row: unknown): void {
    const record = row && recordFrom(this.table, row);
    if (record) this.byId().set(id, record as Records[T]);
    else this.byId().delete(id);
    this.list = null;
    this.atom.reportChanged();
  }

  private byId(): Map<string, Records[T]> {
    return (this.index ??= new Map(this.list?.map((record) => [record.id, record])));
  }
}

export type WritableMirror = { readonly [T in MirroredTable]: MirroredRecords<T> };

export const emptyMirror = (): WritableMirror =>
  Object.fromEntries(MIRRORED_TABLES.map((table) => [table, new MirroredRecords(table)])) as WritableMirror;
