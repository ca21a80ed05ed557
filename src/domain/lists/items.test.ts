import fc from 'fast-check';
import { anItem } from '../../../test/records';
import { oneLine } from '../text';
import { single } from './entry';
import { added } from './items';

function addOne(items, list, typed) {
  const result = added(items, list, [single(oneLine(typed))], 0);
  return result[0] ?? result;
}

const SPELLINGS = [
  ['Milk', ' milk ', 'MILK'],
  ['Caf\u00e9', 'cafe\u0301'],
  ['Oat milk', 'oat  Milk'],
];

const addAll = (list, texts) =>
  texts.reduce((items, text) => {
    const item = addOne(items, list, text);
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
  expect(addOne(items, 'shopping', 'Jam')).toEqual({ code: 'full' });
  expect(addOne(items, 'shopping', 'item 7')).toMatchObject({ text: 'Item 7', quantity: 2 });
  expect(addOne(items, 'shopping', 'item 0')).toMatchObject({ quantity: 99 });
});

test('length counts characters as people see them', () => {
  expect(addOne([], 'todo', '👩‍👩‍👧'.repeat(60))).toHaveProperty('id');
  expect(addOne([], 'todo', '👩‍👩‍👧'.repeat(61))).toEqual({ code: 'tooLong', limit: 60 });
});
