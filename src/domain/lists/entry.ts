import { DIRECTION_MARKS } from '../text';

/** One thing to put on a list. */
export interface Entry {
  readonly text: string;
  readonly quantity: number;
}

/** A number before one of these is an amount, and stays in the name: "500 g flour", "2 tins of beans". */
const UNITS = new Set(
  `g gm gr gram kg kilo kilogram mg l ltr litre liter ml cl dl oz ounce fl lb pound pint pt quart qt gallon gal
  tsp teaspoon tbsp tbs tablespoon dessertspoon spoon spoonful cup pinch pinche dash dashe handful knob splash splashe
  tin can jar bottle box boxe bag pack packet pk carton tub pot tube roll bunch bunche loaf loave bar stick sheet
  slice rasher clove sprig stalk head piece pc portion dozen pair
  mm cm m inch inche in ft v volt w watt percent pct ply hour minute day month year`.split(/\s+/),
);

/** May stand between a number and its unit: "2 heaped tbsp". */
const MEASURED = /^(?:heaped|heaping|level|rounded|scant|generous|large|big|medium|small|thick|thin) /i;

/** A number before one of these is part of the name: "7 Up", "5 spice", "2 for 1". */
const NAMED = new Set('x to or and of for up alive spice grain seed bean cheese seasons musketeer'.split(' '));

/** The amount runs on: "1 ⅓ cups", "1 – 2 chillies", "2 (14 oz) cans". */
const MORE_AMOUNT = /^(?:\(?\d|[%/&+¼-¾⅐-⅞–—-])/;

/** These are also bought by the piece, so a number before one that stands alone counts it: "6 rolls". */
const ALSO_THINGS = /^(?:rolls?|cheeses?|cups?|jars?|bags?|pots?)$/i;

const AFTER = /^(.+?)(?: ?× ?| x ?)([1-9]\d?)$/i;
const BEFORE = /^([1-9]\d?)( ?[x×])? (.+)$/i;
/** A quantity as the share text writes it. */
export const AS_SENT = /. ×[1-9]\d?$/;

export const single = (text: string): Entry => ({ text, quantity: 1 });

function startsWithOneOf(words: ReadonlySet<string>, name: string): boolean {
  const word = /^[^\s.,-]*/.exec(name)?.[0].toLowerCase() ?? '';
  return words.has(word) || words.has(word.replace(/s$/, ''));
}

function isCounted(name: string): boolean {
  const bare = name.replace(MEASURED, '');
  return (
    ALSO_THINGS.test(bare) || !(MORE_AMOUNT.test(name) || startsWithOneOf(UNITS, bare) || startsWithOneOf(NAMED, name))
  );
}

function quantified(line: string): Entry {
  const [, name, count] = AFTER.exec(line) ?? [];
  if (name && (!/\d$/.test(name) || AS_SENT.test(line))) return { text: name, quantity: Number(count) };
  const [, number, times, rest] = BEFORE.exec(line) ?? [];
  const counted = rest && (times ? !/^\d+$/.test(rest) : isCounted(rest));
  return counted ? { text: rest, quantity: Number(number) } : single(line);
}

const MARKED = new RegExp(`^([${DIRECTION_MARKS}]{0,4})(.*?)([${DIRECTION_MARKS}]{0,4})$`);

/** "2 milk", "2x milk", "milk x2" and "Milk ×2" are two. Sizes such as "screws 4 x 40" are left alone. */
export function entryFrom(line: string): Entry {
  const [, opening = '', seen = line, closing = ''] = MARKED.exec(line) ?? [];
  const { text, quantity } = quantified(seen);
  return { text: opening + text + closing, quantity };
}
