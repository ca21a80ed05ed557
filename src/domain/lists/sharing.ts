import type { ListItem } from '../records/lists';
import { firstCharacters, utf8 } from '../text';
import { briefly } from './shown';

/** Open items, under an aisle's name when the list is grouped. */
export interface Group {
  readonly heading: string | null;
  readonly items: readonly ListItem[];
}

export const BULLET = '• ';

/** What a QR code of 77 modules a side holds. On the smallest screen each module is then still four dp wide. */
export const CODE_BYTES = 520;

const lineOf = (item: ListItem): string => BULLET + briefly(item);
const headingLines = ({ heading }: Group): string[] => (heading === null ? [] : ['', `${heading}:`]);
const numbered = (title: string, part: number, parts: number): string => `${title} (${part}/${parts})`;
const bytesIn = (lines: readonly string[]): number => utf8(lines.join('\n')).length;

export const withoutNumber = (title: string): string => title.replace(/ \(\d+\/\d+\)$/, '');

export const shareText = (title: string, groups: readonly Group[]): string =>
  [title, ...groups.flatMap((group) => [...headingLines(group), ...group.items.map(lineOf)])].join('\n');

/** A line of joined emoji can outgrow a whole code, and then runs on into the next. */
function piecesOf(line: string, room: number): string[] {
  if (bytesIn([line]) <= room) return [line];
  let length = 1;
  while (bytesIn([firstCharacters(line, length + 1)]) <= room) length++;
  const piece = firstCharacters(line, length);
  return piece === line ? [line] : [piece, ...piecesOf(line.slice(piece.length), room)];
}

/** The text of each QR code: the share text itself if it fits in one, or else numbered parts cut between lines. */
export function codeTexts(title: string, groups: readonly Group[]): string[] {
  const whole = shareText(title, groups);
  if (bytesIn([whole]) <= CODE_BYTES) return [whole];
  const room = CODE_BYTES - bytesIn([numbered(title, 999, 999), '']);
  const parts: string[][] = [[]];
  for (const group of groups) {
    group.items
      .flatMap((item) => piecesOf(lineOf(item), room))
      .forEach((line, index) => {
        const part = parts.at(-1) ?? [];
        const lines = [...(index === 0 ? headingLines(group) : []), line];
        // An aisle that runs on is named again.
        if (part.length > 0 && bytesIn([...part, ...lines]) > room) parts.push([...headingLines(group), line]);
        else part.push(...lines);
      });
  }
  return parts.map((lines, index) => [numbered(title, index + 1, parts.length), ...lines].join('\n'));
}
