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
    /** The quantity that went to a phone, while the item is still open. */
    sent: since(3, nullable(integer(1, 99))),
  },
} satisfies Table;

const shortcutKeys = {
  fields: { label: text, position: number, icon: since(2, nullable(text)) },
} satisfies Table;

/** One for each thing that the family has ticked off Shopping. `position` is the order of writing. */
const purchases = {
  since: 3,
  fields: { text, times: number, position: number, keyDeclined: flag },
} satisfies Table;

/** The family's own aisles, and those built-in ones that they have renamed or moved. */
const aisles = { since: 3, fields: { name: text, position: number } } satisfies Table;

/** Where the family has said that a thing is found. `position` is the order of writing. */
const aisleChoices = { since: 3, fields: { text, aisleId: reference, position: number } } satisfies Table;

export const listTables = { listItems, shortcutKeys, purchases, aisles, aisleChoices };

export type ListItem = RecordOf<typeof listItems>;
export type ListName = ListItem['list'];
export type ShortcutKey = RecordOf<typeof shortcutKeys>;
export type Purchase = RecordOf<typeof purchases>;
export type Aisle = RecordOf<typeof aisles>;
