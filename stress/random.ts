/** Mulberry32: the same seed gives the same choices on every machine. */
export function randomFrom(seed: number) {
  let state = seed;
  function share(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  const below = (limit: number): number => Math.floor(share() * limit);
  return {
    share,
    below,
    chance: (odds: number): boolean => share() < odds,
    pick: <T>(list: readonly T[]): T => list[below(list.length)],
    weighted<T>(list: readonly T[], weightOf: (item: T) => number): T {
      const weights = list.map(weightOf);
      let left = share() * weights.reduce((sum, weight) => sum + weight, 0);
      return list.find((_, index) => (left -= weights[index]) < 0) ?? list[0];
    },
  };
}

export type Random = ReturnType<typeof randomFrom>;

export const many = <T>(length: number, make: (index: number) => T): T[] =>
  Array.from({ length }, (_, index) => make(index));
