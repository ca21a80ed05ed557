import { isHeading, linesOf, withoutBullet } from './entry';
import { LIST_LIMITS, type Line, type ListProblem } from './items';
import { BULLET, withoutNumber } from './sharing';

/**
 * The things named in typed or pasted text. Among several lines, one that ends in a colon is a heading, and so is one
 * of `titles`, which marks the text as the board's own.
 */
export function linesIn(typed: string, titles: readonly string[]): Line[] | ListProblem {
  const all = linesOf(typed, LIST_LIMITS.lines + 1);
  if (all.length > LIST_LIMITS.lines) return { code: 'tooManyLines' };
  const lines = all.filter(Boolean);
  if (lines.length <= 1) return lines.map((line) => (line.startsWith(BULLET) ? line.slice(BULLET.length) : line));
  const isTitle = (line: string): boolean => titles.includes(withoutNumber(line));
  const own = lines.some(isTitle);
  return lines.flatMap((line): Line | [] => {
    if (own && line.startsWith(BULLET)) return { sent: line.slice(BULLET.length) };
    const text = withoutBullet(line);
    return text === '' || isTitle(line) || isHeading(line) ? [] : text;
  });
}
