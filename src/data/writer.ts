import Database from '@nozbe/watermelondb/Database';
import Model from '@nozbe/watermelondb/Model';
import * as Q from '@nozbe/watermelondb/QueryDescription';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { runInAction } from 'mobx';
import { recordFrom, rowFrom, type Row } from '../domain/records/rows';
import { MIRRORED_TABLES, TABLES, TABLE_NAMES, type AnyRecord, type TableName } from '../domain/records/tables';
import type { WritableMirror } from './mirror';

/** What a plan wants each record to be: by table, then by id, with null for deleted. */
export type Wanted = ReadonlyMap<TableName, ReadonlyMap<string, AnyRecord | null>>;

export interface Writer {
  /** Runs jobs one at a time, in the order asked. */
  exclusively<T>(job: () => Promise<T>): Promise<T>;
  /** Stores everything in one batch, or nothing. Answers the cold records that it replaced. */
  store(wanted: Wanted): Promise<Map<string, AnyRecord | null>>;
}

export function openWriter(adapter: DatabaseAdapter, mirror: WritableMirror): Writer {
  // Bare models: one with a `createdAt` or `updatedAt` member would stamp its own times.
  const modelClasses = TABLE_NAMES.map(
    (name) =>
      class extends Model {
        static override table = name;
      },
  );
  const database = new Database({ adapter, modelClasses });

  // Each table's stream reports separately. Holding the reports lets a batch reach the screen in one step.
  let reports: (() => void)[] = [];
  for (const table of MIRRORED_TABLES) {
    database.get(table).experimentalSubscribe((changes) =>
      reports.push(() => {
        for (const { record, type } of changes)
          mirror[table].apply(record.id, type === 'destroyed' ? null : record._raw);
      }),
    );
  }

  async function modelsFor(table: TableName, ids: string[]): Promise<Map<string, Model>> {
    const models = await database
      .get(table)
      .query(Q.where('id', Q.oneOf(ids)))
      .fetch();
    return new Map(models.map((model) => [model.id, model]));
  }

  function prepare(table: TableName, model: Model | undefined, row: Row | null): Model | null {
    if (!row) return model?.prepareDestroyPermanently() ?? null;
    if (!model) return database.get(table).prepareCreateFromDirtyRaw(row);
    // A failed batch leaves the cached model changed, so every column is written, and its "deleted" mark undone.
    return model.prepareUpdate(() => {
      Object.assign(model._raw, { _status: 'created', _changed: '' });
      for (const column in TABLES[table].fields) model._setRaw(column, row[column] ?? null);
    });
  }

  async function store(wanted: Wanted): Promise<Map<string, AnyRecord | null>> {
    const replaced = new Map<string, AnyRecord | null>();
    // All that can throw or wait comes first: a model that is prepared but never batched stays unusable.
    const steps = await Promise.all(
      [...wanted].map(async ([table, records]) => {
        const models = await modelsFor(table, [...records.keys()]);
        if (TABLES[table].cold)
          models.forEach(({ id, _raw }) => replaced.set(`${table}/${id}`, recordFrom(table, _raw)));
        return [...records].map(([id, record]) => ({
          table,
          model: models.get(id),
          row: record && rowFrom(table, record),
        }));
      }),
    );
    await database.batch(steps.flat().flatMap(({ table, model, row }) => prepare(table, model, row) ?? []));
    const due = reports;
    reports = [];
    runInAction(() => due.forEach((report) => report()));
    return replaced;
  }

  return { exclusively: (job) => database.write(job), store };
}
