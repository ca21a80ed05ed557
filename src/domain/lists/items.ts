import { newId } from '../ids';
import { nextPosition } from '../order';
import type { ListItem, ListName } from '../records/lists';
import { checkText, firstCharacters, matchKey, type TextProblem } from '../text';
import type { Entry } from './entry';

export const LIST_LIMITS = {
  items: 200,
  text: 60,
  quantity: 99,
  lines: 1000,
  keys: 48,
  label: 20,
  purchases: 400,
  aisles: 24,
  aisleName: 24,
  aisleChoices: 400,
};

export type ListProblem =
  | TextProblem
  | { code: 'full' | 'tooManyLines' | 'keysFull' | 'aislesFull' | 'duplicate' | 'duplicateAisle' }
  | { code: 'noRoom'; room: number; wanted: number }
  | { code: 'longLine'; start: string };

/** Text as a person wrote it, or a line laid out as in the board's own share text. */
export type Line = string | { readonly sent: string };

/** The open shopping items, by the key of their text. To-dos never merge. */
export const openByName = (items: readonly ListItem[]): Map<string, ListItem> =>
  new Map(items.filter((item) => item.list === 'shopping' && !item.done).map((item) => [matchKey(item.text), item]));

export const withMore = (item: ListItem, more: number): ListItem => ({
  ...item,
  quantity: Math.min(Math.max(item.quantity + more, 1), LIST_LIMITS.quantity),
});

/** One item in place of two of the same name. What went to a phone of either still counts as sent. */
export const joined = (item: ListItem, other: ListItem): ListItem => ({
  ...withMore(item, other.quantity),
  sent: Math.min((item.sent ?? 0) + (other.sent ?? 0), LIST_LIMITS.quantity) || null,
});

export const ticked = (item: ListItem, doneAt: number | null): ListItem => ({
  ...item,
  done: doneAt !== null,
  doneAt,
  sent: null,
});

/** The records to store for adding to a list that holds `items`: new ones, and matches with more. All or none. */
export function added(
  items: readonly ListItem[],
  list: ListName,
  entries: readonly Entry[],
  now: number,
): ListItem[] | ListProblem {
  if (entries.length === 0) return { code: 'empty' };
  const open = openByName(items);
  const written = new Map<string, ListItem>();
  const first = nextPosition(items);
  let wanted = 0;
  for (const { text, quantity } of entries) {
    const problem = checkText(text, LIST_LIMITS.text);
    if (problem) return entries.length > 1 ? { code: 'longLine', start: firstCharacters(text, 20) } : problem;
    const key = matchKey(text);
    const match = open.get(key);
    const item = match ? withMore(match, quantity) : newItem({ list, text, quantity }, first + wanted++, now);
    written.set(item.id, item);
    if (list === 'shopping') open.set(key, item);
  }
  const room = Math.max(LIST_LIMITS.items - items.length, 0);
  if (wanted <= room) return [...written.values()];
  return room === 0 ? { code: 'full' } : { code: 'noRoom', room, wanted };
}

const newItem = (what: Entry & { list: ListName }, position: number, createdAt: number): ListItem => ({
  id: newId(),
  ...what,
  done: false,
  position,
  createdAt,
  doneAt: null,
  personId: null,
  dueDate: null,
  sent: null,
});
