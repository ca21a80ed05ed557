import { forgotten } from '../history';
import { newId } from '../ids';
import { nextPosition } from '../order';
import type { Purchase, ShortcutKey } from '../records/lists';
import { isLongerThan, matchKey, searchKey } from '../text';
import { LIST_LIMITS } from './items';

/** Bought this often, a thing is offered as a shortcut key. */
const OFTEN = 3;

/** The most bought first, and among equals the latest. */
export const byHabit = (purchases: readonly Purchase[]): Purchase[] =>
  [...purchases].sort((a, b) => b.times - a.times || b.position - a.position);

/** What to store and what to forget when these things are bought, or with a `step` of -1 were not after all. */
export function counted(
  purchases: readonly Purchase[],
  texts: readonly string[],
  step: 1 | -1,
): { kept: Purchase[]; dropped: Purchase[] } {
  const known = new Map(purchases.map((purchase) => [matchKey(purchase.text), purchase]));
  const position = nextPosition(purchases);
  const changed = [...new Map(texts.map((text) => [matchKey(text), text]))].map(([key, text]) => {
    const old = known.get(key) ?? { id: newId(), text, times: 0, keyDeclined: false };
    return { ...old, times: old.times + step, position };
  });
  const kept = changed.filter(({ times }) => times > 0);
  const ids = kept.map(({ id }) => id);
  const dropped = [...changed.filter(({ times }) => times <= 0), ...forgotten(purchases, ids, LIST_LIMITS.purchases)];
  return { kept, dropped };
}

/** Of purchases in order of habit, those with a word that begins as typed. */
export function suggested(purchases: readonly Purchase[], typed: string, most: number): Purchase[] {
  const start = ` ${searchKey(typed)}`;
  return start === ' ' ? [] : purchases.filter(({ text }) => ` ${searchKey(text)}`.includes(start)).slice(0, most);
}

/** Of purchases in order of habit, the first that deserves a key and could have one. */
export function keyToOffer(purchases: readonly Purchase[], keys: readonly ShortcutKey[]): Purchase | undefined {
  if (keys.length >= LIST_LIMITS.keys) return undefined;
  const taken = new Set(keys.map(({ label }) => matchKey(label)));
  return purchases.find(
    ({ text, times, keyDeclined }) =>
      times >= OFTEN && !keyDeclined && !isLongerThan(text, LIST_LIMITS.label) && !taken.has(matchKey(text)),
  );
}
