import type { ListItem } from '../records/lists';

/** An item as Home and the share text give it, with no "×1". */
export const briefly = ({ text, quantity }: Pick<ListItem, 'text' | 'quantity'>): string =>
  quantity > 1 ? `${text} ×${quantity}` : text;

const NEVER = '~';

/** To-dos with a date come first, soonest at the top; the rest stay as they were written. */
export function inListOrder(items: ListItem[]): ListItem[] {
  return items.sort((a, b) => {
    const [first, second] = [a.dueDate ?? NEVER, b.dueDate ?? NEVER];
    return first === second ? a.position - b.position : first < second ? -1 : 1;
  });
}
