import { color, number, text, type RecordOf, type Table } from './fields';
import { reminderTables } from './reminders';

const people = { fields: { name: text, initial: text, color, position: number } } satisfies Table;

export const peopleTables = { people, ...reminderTables };

/** Other records keep the id of a removed person, so that undo needs no repair. Readers skip ids they cannot find. */
export type Person = RecordOf<typeof people>;
