import fc from 'fast-check';
import { anItem } from '../../../test/records';
import { added } from './items';

const SPELLINGS = [
  ['Milk', ' milk ', 'MILK'],
  ['Caf\u00e9', 'cafe\u0301'],
  ['Oat milk', 'oat  Milk'],
];

const addAll = (list, texts) =>
  texts.reduce((items, text) => {
    const item = added(items, list, text, 0);
    return [...items.filter(({ id }) => id !== item.id), item];
  }, []);

test('shopping merges every spelling into its first, up to 99, and to-dos never merge', () =>
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...SPELLINGS.flat()), { maxLength: 200, size: 'max' }), (texts) => {
      const expected = SPELLINGS.map((group) => texts.filter((text) => group.includes(text)))
        .filter((typed) => typed.length > 0)
        .map((typed) => `${typed[0].trim().replace('  ', ' ')} ${Math.min(typed.length, 99)}`);
      expect(
        addAll('shopping', texts)
          .map(({ text, quantity }) => `${text} ${quantity}`)
          .sort(),
      ).toEqual(expected.sort());
      expect(addAll('todo', texts)).toHaveLength(texts.length);
    }),
    { seed: 2027, numRuns: 40 },
  ));

test('a full list refuses a new item but still raises a quantity, up to 99', () => {
  const items = Array.from({ length: 200 }, (_, index) => anItem(`Item ${index}`, { quantity: index ? 1 : 99 }));
  expect(added(items, 'shopping', 'Jam', 0)).toEqual({ code: 'full' });
  expect(added(items, 'shopping', 'item 7', 0)).toMatchObject({ text: 'Item 7', quantity: 2 });
  expect(added(items, 'shopping', 'item 0', 0)).toMatchObject({ quantity: 99 });
});

test('length counts characters as people see them', () => {
  expect(added([], 'todo', '👩‍👩‍👧'.repeat(60), 0)).toHaveProperty('id');
  expect(added([], 'todo', '👩‍👩‍👧'.repeat(61), 0)).toEqual({ code: 'tooLong', limit: 60 });
});
