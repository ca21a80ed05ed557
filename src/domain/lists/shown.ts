import type { ListItem } from '../records/lists';

/** An item as Home and the share text give it, with no "×1". */
export const briefly = ({ text, quantity }: ListItem): string => (quantity > 1 ? `${text} ×${quantity}` : text);

export const shareText = (title: string, items: readonly ListItem[]): string =>
  [title, ...items.filter((item) => !item.done).map((item) => `• ${briefly(item)}`)].join('\n');
