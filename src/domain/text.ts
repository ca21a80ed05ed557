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

/** Typed or pasted text as one trimmed line. */
export const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Two texts name the same thing when their keys are equal. */
export const matchKey = (text: string): string => oneLine(text).toLowerCase().normalize('NFC');

/** For finding things: "creme" finds "Crème". */
export const searchKey = (text: string): string =>
  matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export function checkText(text: string, limit: number): TextProblem | null {
  if (text.trim() === '') return { code: 'empty' };
  return isLongerThan(text, limit) ? { code: 'tooLong', limit } : null;
}

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);
