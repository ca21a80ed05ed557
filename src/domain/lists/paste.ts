import { matchKey } from '../text';
import { AS_SENT, entryFrom, single, type Entry } from './entry';
import { LIST_LIMITS, type Line, type ListProblem } from './items';
import { isHeading, linesOf, tidyLine, withoutBullet } from './lines';
import { BULLET, withoutNumber } from './sharing';

/** Alone, "3. Advent candle" is not part of a numbered list, and the dash of "-5 screenwash" is a minus. */
const alone = (line: string): string => (/^-?\d/.test(line) ? line : withoutBullet(line) || line);

/**
 * The things named in typed or pasted text. Among several lines, one that ends in a colon is a heading, and so is one
 * of `titles`. Spelt exactly, that marks the text as the board's own.
 */
export function linesIn(typed: string, titles: readonly string[]): Line[] | ListProblem {
  const raw = linesOf(typed, LIST_LIMITS.lines + 1);
  if (raw.length > LIST_LIMITS.lines) return { code: 'tooManyLines' };
  const lines = raw.map(tidyLine);
  const filled = lines.filter(Boolean);
  if (filled.length <= 1) return filled.map(alone);
  const titleKeys = titles.map(matchKey);
  const isTitle = (line: string): boolean => titleKeys.includes(withoutNumber(matchKey(line)));
  const own = lines.some((line) => titles.includes(withoutNumber(line)));
  return lines.flatMap((line, index): Line | [] => {
    // An aisle's name may itself begin with a number or a bullet.
    if (own && line.endsWith(':') && (lines[index - 1] === '' || /^\d/.test(line))) return [];
    const text = withoutBullet(line);
    if (text === '' || isTitle(line) || isHeading(line)) return [];
    return own && line.startsWith(BULLET) ? { sent: text } : text;
  });
}

export const asWritten = (line: Line): Entry => single(typeof line === 'string' ? line : line.sent);

/**
 * Reads quantities out of lines, given the names that the family has used. "3 Horses" is among those only if they meant
 * it as a name. Share text writes a quantity in one way alone, so any other number in it belongs to a name.
 */
export function groceryReader(names: readonly string[]): (line: Line) => Entry {
  let keys: ReadonlySet<string> | undefined;
  const isKnown = ({ text }: Entry): boolean => (keys ??= new Set(names.map(matchKey))).has(matchKey(text));
  return (line) => {
    const whole = asWritten(line);
    const counted = entryFrom(whole.text);
    if (counted.text === whole.text || isKnown(whole)) return whole;
    return typeof line === 'string' || AS_SENT.test(line.sent) ? counted : whole;
  };
}
