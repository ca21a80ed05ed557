import { date, flag, integer, nullable, number, oneOf, reference, since, text } from './fields';
import type { RecordOf, Table } from './fields';

const listItems = {
  fields: {
    list: oneOf(['shopping', 'todo']),
    text,
    quantity: integer(1, 99),
    done: flag,
    position: number,
    createdAt: number,
    doneAt: nullable(number),
    personId: since(2, nullable(reference)),
    dueDate: since(2, nullable(date)),
  },
} satisfies Table;

const shortcutKeys = {
  fields: { label: text, position: number, icon: since(2, nullable(text)) },
} satisfies Table;

export const listTables = { listItems, shortcutKeys };

export type ListItem = RecordOf<typeof listItems>;
export type ListName = ListItem['list'];
export type ShortcutKey = RecordOf<typeof shortcutKeys>;
