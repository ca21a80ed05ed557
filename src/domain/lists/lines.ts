import { DIRECTION_MARKS, isBlank, matchKey, oneLine } from '../text';

const BULLETS = [
  // Word's bullets are private characters of its symbol fonts.
  /[•◦·‣⁃●○▪▫■□▢☐☑☒✓✔✅\uf0a7\uf0b7][\ufe0e\ufe0f]? ?/,
  /(?:[-–—*+] ?)?\[[ xX]?\] ?/,
  /(?:[-–—*]+|\+|\d{1,3}[.)])(?: |$)/,
  // With no space after it, a dash may be the sign of "-18°C", and a star may open "*bold*" or a keycap emoji.
  /[-–—](?![\d.,]+ ?[°%])|\*(?![\ufe0f\u20e3]|.*\*)/,
];

const BULLETED = new RegExp(`^([${DIRECTION_MARKS}]*)(?:${BULLETS.map(({ source }) => source).join('|')})`);

export const linesOf = (text: string, most?: number): string[] => text.split(/\r\n|[\r\n\u2028\u2029]/, most);

/** A line as it is read: empty if there is nothing on it to see. */
export const tidyLine = (line: string): string => (isBlank(line) ? '' : oneLine(line));

/** Lists copied from recipes and notes come with bullets, boxes and numbering. */
export const withoutBullet = (line: string): string => tidyLine(line.replace(BULLETED, '$1'));

/** "For the sauce:" names the lines under it. With a bullet, it is one of them. */
export const isHeading = (line: string): boolean => matchKey(line).endsWith(':') && !BULLETED.test(line);
