import { newId } from '../ids';
import { nextPosition } from '../order';
import type { ListItem, ListName } from '../records/lists';
import { checkText, matchKey, oneLine, type TextProblem } from '../text';

export const LIST_LIMITS = { items: 200, text: 60, quantity: 99, keys: 48, label: 20 };

export type ListProblem = TextProblem | { code: 'full' } | { code: 'keysFull' } | { code: 'duplicate' };

/** The open shopping item that a text names. To-dos never merge. */
export function openMatch(items: readonly ListItem[], text: string): ListItem | undefined {
  const key = matchKey(text);
  return items.find((item) => item.list === 'shopping' && !item.done && matchKey(item.text) === key);
}

export const withMore = (item: ListItem, more: number): ListItem => ({
  ...item,
  quantity: Math.min(Math.max(item.quantity + more, 1), LIST_LIMITS.quantity),
});

/** The record to store for adding a text to a list that holds `items`: a new item, or its match with one more. */
export function added(items: readonly ListItem[], list: ListName, typed: string, now: number): ListItem | ListProblem {
  const text = oneLine(typed);
  const problem = checkText(text, LIST_LIMITS.text);
  if (problem) return problem;
  const match = openMatch(items, text);
  if (match) return withMore(match, 1);
  if (items.length >= LIST_LIMITS.items) return { code: 'full' };
  const position = nextPosition(items);
  return {
    id: newId(),
    list,
    text,
    quantity: 1,
    done: false,
    position,
    createdAt: now,
    doneAt: null,
    personId: null,
    dueDate: null,
  };
}
