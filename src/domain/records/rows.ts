import { isId } from '../ids';
import type { Field } from './fields';
import { TABLES, type Records, type TableName } from './tables';

export type Cell = string | number | boolean | null;
/** A record as stored: flat, with lists as JSON text, and an empty or missing column for a field at its fallback. */
export type Row = { readonly id: string } & Readonly<Record<string, Cell>>;

interface Layout {
  readonly fields: ReadonlyMap<string, Field<unknown>>;
  readonly blank: Readonly<Record<string, unknown>>;
  readonly required: number;
}

const layouts = new Map<TableName, Layout>();

function layoutOf(table: TableName): Layout {
  let layout = layouts.get(table);
  if (!layout) {
    const entries = Object.entries(TABLES[table].fields);
    layout = {
      fields: new Map(entries),
      blank: Object.fromEntries([['id', ''], ...entries.map(([name, field]) => [name, field.fallback])]),
      required: entries.filter(([, field]) => field.fallback === undefined).length,
    };
    layouts.set(table, layout);
  }
  return layout;
}

function parseJson(cell: unknown): unknown {
  try {
    return JSON.parse(cell as string);
  } catch {
    return undefined;
  }
}

/** Reads a row from the database or a backup; null if it is not a valid record. Runs for every row at start-up. */
export function recordFrom<T extends TableName>(table: T, row: unknown): Records[T] | null {
  const cells = row as Record<string, unknown> | null;
  if (!isId(cells?.id)) return null;
  const { fields, blank, required } = layoutOf(table);
  const record: Record<string, unknown> = { ...blank };
  record.id = cells.id;
  let missing = required;
  for (const name in cells) {
    let value = cells[name];
    const field = value === null ? undefined : fields.get(name);
    if (!field) continue;
    if (field.column === 'json') value = parseJson(value);
    // SQLite answers 0 and 1 for booleans.
    else if (field.column === 'boolean' && (value === 0 || value === 1)) value = value === 1;
    if (!field.accepts(value)) return null;
    if (field.fallback === undefined) missing--;
    record[name] = value;
  }
  return missing === 0 ? (record as Records[T]) : null;
}

/** The row for a record, without its empty columns. Throws on a record that could not be read back. */
export function rowFrom<T extends TableName>(table: T, record: Records[T]): Row {
  if (!isId(record.id)) throw new TypeError(`Invalid id in ${table}`);
  const row: Record<string, Cell> = { id: record.id };
  layoutOf(table).fields.forEach((field, name) => {
    const value = (record as Record<string, unknown>)[name];
    if (!field.accepts(value)) throw new TypeError(`Invalid ${table}.${name}`);
    if (value === field.fallback || (Array.isArray(value) && value.length === 0)) return;
    row[name] = field.column === 'json' ? JSON.stringify(value) : (value as Cell);
  });
  return row as Row;
}

export const sameRecord = <T extends TableName>(table: T, a: Records[T], b: Records[T]): boolean =>
  a === b || JSON.stringify(rowFrom(table, a)) === JSON.stringify(rowFrom(table, b));
