// Node has these and Hermes does not, so a test could pass with them and the tablet crash.
// Each test file has its own copy of the built-ins: Jest's runner keeps the real ones.

const typedArray = Object.getPrototypeOf(Uint8Array.prototype);
const iterator = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const ranges = ['formatRange', 'formatRangeToParts'];

const MISSING = [
  [globalThis, ['structuredClone', 'TextDecoder', 'Temporal', 'crypto', 'Iterator', 'FinalizationRegistry']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [typedArray, ['toSorted', 'toReversed', 'with']],
  [iterator, Object.getOwnPropertyNames(iterator)],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Intl, ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames', 'DurationFormat']],
  [Intl, ['supportedValuesOf']],
  [Intl.DateTimeFormat.prototype, ranges],
  [Intl.NumberFormat.prototype, ranges],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
