import { flag, listOf, number, text, type RecordOf, type Table } from './fields';

const dishes = { since: 2, fields: { name: text, ingredients: listOf(text) } } satisfies Table;

/** One a day, with its date as its id. A dinner finds its dish by name, so it outlives the dish. */
const dinners = {
  since: 2,
  fields: {
    name: text,
    /** Its ingredients have been through "Add to shopping". */
    shopped: flag,
    /** The order of writing, which decides what is forgotten first. */
    position: number,
  },
} satisfies Table;

export const dinnerTables = { dishes, dinners };

export type Dish = RecordOf<typeof dishes>;
export type Dinner = RecordOf<typeof dinners>;
