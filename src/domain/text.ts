import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Why typed text cannot be stored. */
export type TextProblem = { code: 'empty' } | { code: 'tooLong'; limit: number };

/** One character may be many code units (a family emoji has 11), but not endlessly many. */
const UNITS_PER_CHARACTER = 32;

/** Lengths count characters as people see them. */
export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > limit * UNITS_PER_CHARACTER || countGraphemes(text) > limit);

export const lengthOf = (text: string): number => countGraphemes(text);

/** The first characters of a text. An emoji is never cut in half. */
export function firstCharacters(text: string, count: number): string {
  let kept = '';
  let left = count;
  for (const character of splitGraphemes(text.slice(0, count * UNITS_PER_CHARACTER))) {
    if (left-- === 0) break;
    kept += character;
  }
  return kept;
}

/** Typed or pasted text as one trimmed line, without the zero-width spaces that messaging apps put in. */
export const oneLine = (text: string): string =>
  text
    .replace(/[\u200b\u2060]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** For a character class: the unseen marks that set the direction of writing. Right-to-left text needs them kept. */
export const DIRECTION_MARKS = '\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069';

const NOT_SPELLING = new RegExp(`[\u00ad${DIRECTION_MARKS}]`, 'g');
const VISIBLE = new RegExp(`[^\\s\u00ad\u200b-\u200f\u2060${DIRECTION_MARKS}]`);

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

/** Two texts name the same thing when their keys are equal. */
export const matchKey = (text: string): string =>
  oneLine(text.replace(NOT_SPELLING, '')).toLowerCase().normalize('NFC');

/** For finding things: "creme" finds "Crème". */
export const searchKey = (text: string): string =>
  matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export function checkText(text: string, limit: number): TextProblem | null {
  if (isBlank(text)) return { code: 'empty' };
  return isLongerThan(text, limit) ? { code: 'tooLong', limit } : null;
}

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);
