import { CHORE_LIMITS } from '../chores/drafts';
import { DISH_LIMITS } from '../dinners/dishes';
import { PEOPLE_LIMITS } from '../people/people';
import { IMPORT_LIMITS } from '../exchange/incoming';
import { BUILT_IN_AISLES } from '../lists/groceries';
import { LIST_LIMITS } from '../lists/items';
import { MOST_NOTES } from '../notes';
import { MOST_PHOTOS } from '../records/photos';
import type { AnyRecord, Change, Records, TableName } from '../records/tables';
import { matchKey } from '../text';
import { MOST_TIMERS } from '../timers';

export type Crowd =
  | 'shopping'
  | 'todo'
  | 'keys'
  | 'aisles'
  | 'photos'
  | 'events'
  | 'calendars'
  | 'people'
  | 'notes'
  | 'timers'
  | 'chores'
  | 'dishes';
export interface Full {
  readonly code: 'full';
  readonly crowd: Crowd;
  readonly limit: number;
}

interface Rule<R> {
  /** The limit that a record counts towards, if any. */
  crowd(record: R): readonly [Crowd, number] | null;
  /** What no two records may share. */
  name?(record: R): string;
}

/** The rules that the board's commands keep, and that bringing something back could break. */
const RULES: { readonly [T in TableName]?: Rule<Records[T]> } = {
  purchases: { crowd: () => null, name: (purchase) => matchKey(purchase.text) },
  listItems: { crowd: (item) => [item.list, LIST_LIMITS.items] },
  shortcutKeys: { crowd: () => ['keys', LIST_LIMITS.keys], name: (key) => matchKey(key.label) },
  aisles: {
    // A built-in aisle is stored only once it has been edited, but always takes its place.
    crowd: ({ id }) =>
      (BUILT_IN_AISLES as readonly string[]).includes(id)
        ? null
        : ['aisles', LIST_LIMITS.aisles - BUILT_IN_AISLES.length],
    name: (aisle) => matchKey(aisle.name),
  },
  photos: { crowd: () => ['photos', MOST_PHOTOS] },
  events: { crowd: () => ['events', IMPORT_LIMITS.events] },
  calendars: { crowd: () => ['calendars', IMPORT_LIMITS.calendars] },
  people: { crowd: () => ['people', PEOPLE_LIMITS.people], name: (person) => matchKey(person.name) },
  notes: { crowd: () => ['notes', MOST_NOTES] },
  timers: { crowd: () => ['timers', MOST_TIMERS] },
  chores: { crowd: () => ['chores', CHORE_LIMITS.chores] },
  dishes: { crowd: () => ['dishes', DISH_LIMITS.dishes], name: (dish) => matchKey(dish.name) },
};

export const hasRules = (table: TableName): boolean => table in RULES;

/** Of the changes to one table, those that leave no name doubled; or the limit that they would pass. */
export function fitting(table: TableName, current: readonly AnyRecord[], changes: readonly Change[]): Change[] | Full {
  const rule = RULES[table] as Rule<AnyRecord>;
  const changed = new Set(changes.map((change) => change.id));
  const untouched = current.filter((record) => !changed.has(record.id));
  const taken = new Set(untouched.map((record) => rule.name?.(record)));
  const allowed = changes.filter(({ after }) => !(after && rule.name && taken.has(rule.name(after))));

  const growth = new Map<Crowd, { limit: number; by: number }>();
  const add = (record: AnyRecord | null, step: number): void => {
    const counted = record && rule.crowd(record);
    if (!counted) return;
    const [crowd, limit] = counted;
    growth.set(crowd, { limit, by: (growth.get(crowd)?.by ?? 0) + step });
  };
  for (const { before, after } of allowed) {
    add(before, -1);
    add(after, 1);
  }
  for (const [crowd, { limit, by }] of growth) {
    const present = current.filter((record) => rule.crowd(record)?.[0] === crowd).length;
    if (by > 0 && present + by > limit) return { code: 'full', crowd, limit };
  }
  return allowed;
}
