import { byPosition } from './order';

/**
 * The records to forget so that no more than `limit` remain once those with the ids in `writing` are stored.
 * The longest unwritten go first. Dates play no part, so a wrong clock cannot empty a history.
 */
export function forgotten<T extends { readonly id: string; readonly position: number }>(
  records: readonly T[],
  writing: readonly string[],
  limit: number,
): T[] {
  const others = records.filter(({ id }) => !writing.includes(id));
  const excess = others.length + writing.length - limit;
  return excess > 0 ? byPosition(others).slice(0, excess) : [];
}
