import { freezeTime } from './board';

const USES = {
  toSorted: () => [2, 1].toSorted(),
  'Object.groupBy': () => Object.groupBy([1], String),
  'iterator helpers': () => new Set([1]).values().toArray(),
  structuredClone: () => structuredClone({}),
  TextDecoder: () => new TextDecoder(),
  crypto: () => crypto.randomUUID(),
  'Intl.Segmenter': () => new Intl.Segmenter(),
  'Intl.PluralRules': () => new Intl.PluralRules(),
  'Intl.RelativeTimeFormat': () => new Intl.RelativeTimeFormat(),
  formatRange: () => new Intl.DateTimeFormat().formatRange(0, 1),
};

test.each(Object.entries(USES))('%s fails here as it would on Hermes', (_, use) => {
  expect(use).toThrow(/is not (defined|a function|a constructor)/);
  freezeTime('2027-03-10T12:00:00Z');
  expect(use).toThrow(/is not (defined|a function|a constructor)/);
});

test('what Hermes has is still here', () => {
  const tokyo = new Intl.DateTimeFormat('en-GB', { hour: 'numeric', timeZone: 'Asia/Tokyo' });
  expect([[1, 2].at(-1), [1, 2].findLast(Boolean), 'e\u0301'.normalize(), tokyo.format(0)]).toEqual([2, 2, 'é', '09']);
});
