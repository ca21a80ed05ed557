import { color, number, text, type RecordOf, type Table } from './fields';

const people = { fields: { name: text, initial: text, color, position: number } } satisfies Table;

export const peopleTables = { people };

/** Other records keep the id of a removed person, so that undo needs no repair. Readers skip ids they cannot find. */
export type Person = RecordOf<typeof people>;
