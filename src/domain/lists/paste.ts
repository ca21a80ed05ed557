import { matchKey } from '../text';
import { LIST_LIMITS, type Line, type ListProblem } from './items';
import { isHeading, linesOf, tidyLine, withoutBullet } from './lines';
import { isWholeName, withoutNumber } from './sharing';

/** Alone, "3. Advent candle" is not part of a numbered list, and the dash of "-5 screenwash" is a minus. */
const alone = (line: string): string => (/^-?\d/.test(line) ? line : withoutBullet(line) || line);

/**
 * The things named in typed or pasted text. Among several lines, one that ends in a colon is a heading, and so is one
 * of `titles`, which marks the text as laid out like the board's own.
 */
export function linesIn(typed: string, titles: readonly string[]): Line[] | ListProblem {
  const raw = linesOf(typed, LIST_LIMITS.lines + 1);
  if (raw.length > LIST_LIMITS.lines) return { code: 'tooManyLines' };
  const lines = raw.map(tidyLine);
  const filled = lines.filter(Boolean);
  if (filled.length <= 1) return filled.map(alone);
  const titleKeys = titles.map(matchKey);
  const isTitle = (line: string): boolean => titleKeys.includes(withoutNumber(matchKey(line)));
  const own = lines.some(isTitle);
  return lines.flatMap((line, index): Line | [] => {
    // An aisle's name may itself begin with a number or a bullet.
    if (own && line.endsWith(':') && (lines[index - 1] === '' || /^\d/.test(line))) return [];
    const text = withoutBullet(line);
    if (text === '' || isTitle(line) || isHeading(line)) return [];
    return own && isWholeName(raw[index] ?? '') ? { name: text } : text;
  });
}
