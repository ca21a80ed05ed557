import { COLORS, type ColorKey } from '../colors';
import type { Person } from '../records/people';
import { checkText, firstCharacters, matchKey, oneLine, type TextProblem } from '../text';

export const PEOPLE_LIMITS = { people: 12, name: 20, initial: 2 };

/** With an empty initial, one is taken from the name. */
export type PersonDraft = Pick<Person, 'name' | 'initial' | 'color'>;

export type PersonProblem =
  | (TextProblem & { field: 'name' | 'initial' })
  | { code: 'duplicate' | 'full' | 'lookAlike'; field: 'name' | 'initial' };

/** The first letter, or the first two if someone has that already. */
function initialFor(name: string, others: readonly Person[]): string {
  const text = oneLine(name);
  const first = firstCharacters(firstCharacters(text, 1).toUpperCase(), 1);
  const taken = others.some(({ initial }) => initial === first);
  return taken ? first + firstCharacters(text, 2).slice(firstCharacters(text, 1).length).trim() : first;
}

/** The colour that fewest people have. */
export function freeColor(people: readonly Person[]): ColorKey {
  const uses = (color: ColorKey): number => people.filter((person) => person.color === color).length;
  const order: ColorKey[] = ['blue', 'pink', 'green', 'orange', ...COLORS];
  return order.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

export const tidyPerson = ({ name, initial, color }: PersonDraft, others: readonly Person[]): PersonDraft => ({
  name: oneLine(name),
  initial: oneLine(initial) || initialFor(name, others),
  color,
});

export function checkPerson({ name, initial, color }: PersonDraft, others: readonly Person[]): PersonProblem | null {
  const badName = checkText(name, PEOPLE_LIMITS.name);
  if (badName) return { ...badName, field: 'name' };
  const badInitial = checkText(initial, PEOPLE_LIMITS.initial);
  if (badInitial) return { ...badInitial, field: 'initial' };
  if (others.some((other) => matchKey(other.name) === matchKey(name))) return { code: 'duplicate', field: 'name' };
  const alike = others.some((other) => other.color === color && other.initial === initial);
  return alike ? { code: 'lookAlike', field: 'initial' } : null;
}
