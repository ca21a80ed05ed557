import { COLORS } from '../colors';
import { isDate, isTime } from '../dates';
import { isId } from '../ids';

/** One field of a record. The record's type, its column, its migration and its check all come from this. */
export interface Field<T> {
  readonly column: 'string' | 'number' | 'boolean' | 'json';
  readonly accepts: (value: unknown) => value is T;
  /** The value of an empty column. Without one the field is required. */
  readonly fallback?: T;
  /** The schema version that added the field, if later than its table. */
  readonly since?: number;
}

export type Fields = Readonly<Record<string, Field<unknown>>>;
export type ValuesOf<F extends Fields> = { readonly [K in keyof F]: F[K] extends Field<infer T> ? T : never };

export interface Table {
  readonly fields: Fields;
  /** The schema version that added the table; 1 if absent. */
  readonly since?: number;
  /** Read on demand with `data.readCold`, and not held in the mirror. */
  readonly cold?: true;
  /** About this device, not the family: left out of backups and snapshots, and left alone by a restore. */
  readonly local?: true;
}

export type RecordOf<T extends Table> = { readonly id: string } & ValuesOf<T['fields']>;

export const text: Field<string> = { column: 'string', accepts: (value) => typeof value === 'string' };
export const reference: Field<string> = { column: 'string', accepts: isId };
export const date: Field<string> = { column: 'string', accepts: isDate };
export const time: Field<string> = { column: 'string', accepts: isTime };
export const flag: Field<boolean> = {
  column: 'boolean',
  accepts: (value) => typeof value === 'boolean',
  fallback: false,
};
export const number: Field<number> = { column: 'number', accepts: (value): value is number => Number.isFinite(value) };

export const integer = (min: number, max: number): Field<number> => ({
  column: 'number',
  accepts: (value): value is number =>
    typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
});

export const oneOf = <const T extends string>(values: readonly T[]): Field<T> => ({
  column: 'string',
  accepts: (value): value is T => (values as readonly unknown[]).includes(value),
});

export const color = oneOf(COLORS);

export const nullable = <T>(field: Field<T>): Field<T | null> => ({
  column: field.column,
  accepts: (value): value is T | null => value === null || field.accepts(value),
  fallback: null,
});

export const listOf = <T>(item: Field<T>): Field<readonly T[]> => ({
  column: 'json',
  accepts: (value): value is T[] => Array.isArray(value) && value.every(item.accepts),
  fallback: [],
});

export const shape = <F extends Fields>(fields: F): Field<ValuesOf<F>> => ({
  column: 'json',
  accepts: (value): value is ValuesOf<F> =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries(fields).every(([name, field]) => field.accepts((value as Record<string, unknown>)[name])),
});

/** The fallback is part of the stored format: changing it changes what old rows mean. */
export const orElse = <T>(field: Field<T>, fallback: T): Field<T> => ({ ...field, fallback });

/** A field that a later schema version adds. Older rows get its fallback, so it needs one. */
export const since = <T>(version: number, field: Field<T>): Field<T> => ({ ...field, since: version });
