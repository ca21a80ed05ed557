import { runInAction } from 'mobx';
import { recordFrom, sameRecord } from '../domain/records/rows';
import { MIRRORED_TABLES, TABLES } from '../domain/records/tables';
import type { AnyRecord, Change, MirroredTable, Records, TableName } from '../domain/records/tables';
import { emptyMirror, type Mirror } from './mirror';
import type { Repair } from './repair';
import { StaleDataError, type Storage, type Where } from './storage.types';
import type { Writer } from './writer';

/** What a plan writes with. Nothing shows in the mirror until the whole plan is stored. */
export interface Writes {
  put<T extends TableName>(table: T, record: Records[T]): void;
  remove(table: TableName, id: string): void;
  /** What the plan has asked for so far, against the mirror. `before` is null for records of cold tables. */
  changes(): Change[];
}

/**
 * Reads current records and says what to write. To refuse, it returns a problem, and nothing is written.
 * It runs again if another tab wrote first, so it must have no other effects.
 */
export type Plan<P> = (writes: Writes) => P | null | void | Promise<P | null | void>;

export type Committed<P> = { ok: true; changes: readonly Change[] } | { ok: false; problem: Exclude<P, void> };

export interface Data {
  readonly records: Mirror;
  /** The only way to write. Resolves once stored and mirrored; rejects, having changed nothing, if storage fails. */
  commit<P = never>(plan: Plan<P>): Promise<Committed<P>>;
  /** Reads from the database itself, for cold tables. May be called inside a plan. */
  readCold<T extends TableName>(table: T, where?: Where): Promise<Records[T][]>;
  /** Loads the writing side ahead of the first tap. */
  warmUp(): Promise<unknown>;
  /** How many stored rows could not be read. */
  unreadable(): number;
  repair(): Promise<Repair>;
  readonly followLead: Storage['followLead'];
  close(): void;
}

export async function openData(storage: Storage): Promise<Data> {
  const mirror = emptyMirror();

  async function load(): Promise<void> {
    const rows = await storage.read(MIRRORED_TABLES);
    runInAction(() => MIRRORED_TABLES.forEach((table, index) => mirror[table].load(rows[index] ?? [])));
  }

  let opening: Promise<Writer> | null = null;
  const writer = (): Promise<Writer> =>
    (opening ??= Promise.all([import('./writer'), storage.adapter()]).then(
      ([{ openWriter }, adapter]) => openWriter(adapter, mirror),
      (error: unknown) => {
        opening = null;
        throw error;
      },
    ));

  const mirrored = (table: TableName, id: string): AnyRecord | null =>
    TABLES[table].cold ? null : (mirror[table as MirroredTable].get(id) ?? null);

  async function attempt<P>(plan: Plan<P>, { store }: Writer): Promise<Committed<P>> {
    const wanted = new Map<TableName, Map<string, AnyRecord | null>>();
    const want = (table: TableName, id: string, record: AnyRecord | null): void => {
      const records = wanted.get(table) ?? new Map<string, AnyRecord | null>();
      const current = mirrored(table, id);
      if (current && record && sameRecord(table, current, record)) records.delete(id);
      else records.set(id, record);
      if (records.size > 0) wanted.set(table, records);
      else wanted.delete(table);
    };
    const changes = (): Change[] =>
      [...wanted].flatMap(([table, records]) =>
        [...records]
          .map(([id, after]) => ({ table, id, before: mirrored(table, id), after }))
          .filter(({ before, after }) => before ?? after ?? TABLES[table].cold),
      );

    const problem = await plan({
      put: (table, record) => want(table, record.id, record),
      remove: (table, id) => want(table, id, null),
      changes,
    });
    if (problem !== undefined && problem !== null) return { ok: false, problem: problem as Exclude<P, void> };
    const planned = changes();
    if (planned.length === 0) return { ok: true, changes: [] };
    const replaced = await store(wanted);
    const withCold = (change: Change): Change => ({
      ...change,
      before: change.before ?? replaced.get(`${change.table}/${change.id}`) ?? null,
    });
    return { ok: true, changes: planned.map(withCold) };
  }

  async function commit<P>(plan: Plan<P>): Promise<Committed<P>> {
    const open = await writer();
    return open.exclusively(async () => {
      for (;;) {
        try {
          return await attempt(plan, open);
        } catch (error) {
          if (!(error instanceof StaleDataError)) throw error;
          await load();
        }
      }
    });
  }

  await load();
  // A failed catch-up is harmless: the next write finds itself stale and reads again.
  storage.onOutsideChange(
    () =>
      void writer()
        .then((open) => open.exclusively(load))
        .catch(() => {}),
  );

  const data: Data = {
    records: mirror,
    commit,
    readCold: async (table, where) =>
      (await storage.select(table, where)).flatMap((row) => recordFrom(table, row) ?? []),
    warmUp: writer,
    unreadable: () => MIRRORED_TABLES.reduce((sum, table) => sum + mirror[table].unreadable, 0),
    repair: async () => new (await import('./repair')).Repair(data, storage, writer, load),
    followLead: storage.followLead,
    close: () => storage.close(),
  };
  return data;
}
