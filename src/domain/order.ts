interface Positioned {
  readonly position: number;
}

export const byPosition = <T extends Positioned>(records: readonly T[]): T[] =>
  [...records].sort((a, b) => a.position - b.position);

export const nextPosition = (records: readonly Positioned[]): number =>
  records.reduce((next, record) => Math.max(next, record.position + 1), 0);

/** The records to store so that the one with `id` moves `steps` places (negative is earlier). */
export function moved<T extends Positioned & { readonly id: string }>(
  records: readonly T[],
  id: string,
  steps: number,
): T[] {
  const order = byPosition(records);
  const from = order.findIndex((record) => record.id === id);
  if (from < 0) return [];
  // Reusing the old positions keeps the write small. Ties, as a restored record can make, need new ones.
  const distinct = new Set(order.map((record) => record.position)).size === order.length;
  const positions = order.map((record, index) => (distinct ? record.position : index));
  order.splice(Math.max(0, from + steps), 0, ...order.splice(from, 1));
  return order.flatMap((record, index) => {
    const position = positions[index] ?? index;
    return record.position === position ? [] : [{ ...record, position }];
  });
}
