import { color, flag, number, text, type RecordOf, type Table } from './fields';

const notes = { fields: { text, color, pinned: flag, updatedAt: number } } satisfies Table;

export const noteTables = { notes };

export type Note = RecordOf<typeof notes>;
