import type { Theme } from '../../../ui/theme';
import type { TileSize } from '../../../ui/Tile';
import type { Entry } from '../entry';

export interface RowStyle {
  readonly size: 'hero' | 'title' | 'body';
  /** The time and details have a line of their own, over the title. */
  readonly stacked: boolean;
  /** The most lines that a title may take. */
  readonly lines: number;
}

export interface Line {
  readonly entry: Entry;
  readonly style: RowStyle;
  readonly over: boolean;
}

export interface Fit {
  readonly today: readonly Line[];
  readonly tomorrow: readonly Line[];
  readonly hidden: number;
}

export interface Day {
  readonly today: readonly Entry[];
  readonly isOver: (entry: Entry) => boolean;
  readonly tomorrow: readonly Entry[];
}

/** A letter is about this share of the font size wide. Guessing lets Home draw once, without measuring. */
const LETTER = 0.54;
const COMPACT: RowStyle = { size: 'body', stacked: false, lines: 1 };
/** Largest first. */
const STYLES: readonly RowStyle[] = (['hero', 'title', 'body'] as const).flatMap((size) => [
  { size, stacked: true, lines: 2 },
  { size, stacked: false, lines: 2 },
]);

export const widthOf = (text: string, fontSize: number): number => text.length * fontSize * LETTER;

export const celebrates = ({ one }: Entry, today: string): boolean =>
  one.event.kind === 'birthday' && one.startDate === today;

export const smallSize = ({ size, stacked }: RowStyle): 'label' | 'caption' =>
  stacked && size === 'body' ? 'caption' : 'label';

/** The lengths that a row is drawn with. */
export function measuresOf({ fonts, dp }: Theme, style: RowStyle): Record<'mark' | 'time' | 'gap' | 'band', number> {
  const { lineHeight } = fonts[style.size];
  return {
    mark: style.stacked ? Math.min(dp(56), lineHeight + dp(8)) : Math.min(dp(48), lineHeight),
    time: Math.ceil(fonts.label.fontSize * 3.9),
    gap: dp(style.size === 'body' ? 8 : 14),
    band: dp(style.stacked ? 10 : 4),
  };
}

/** Today's and tomorrow's rows, as large as the room allows. Finished events give way first, then tomorrow's. */
export function fitDay(theme: Theme, room: TileSize, { today, isOver, tomorrow }: Day, date: string): Fit {
  const { fonts, gap, half } = theme;
  const ahead = today.filter((entry) => !isOver(entry));

  /** `whole` makes a row that would cut its title too tall to fit. */
  function heightOf({ entry, style }: Line, whole: boolean): number {
    const size = measuresOf(theme, style);
    const font = fonts[style.size];
    const band = celebrates(entry, date) ? size.band * 2 : 0;
    const width = room.width - size.mark - gap - (style.stacked ? 0 : size.time + gap * 2);
    const lines = Math.ceil(widthOf(`${entry.one.event.title} ${entry.age}`.trim(), font.fontSize) / width) || 1;
    if (whole && style.size !== 'body' && lines > (style.stacked ? style.lines : 1)) return Infinity;
    const small = style.stacked ? fonts[smallSize(style)].lineHeight : 0;
    return Math.min(lines, style.lines) * font.lineHeight + small + band + size.gap;
  }

  function fits({ today: first, tomorrow: second, hidden }: Fit, whole: boolean): boolean {
    const rows = [...first, ...second].reduce((sum, line) => sum + heightOf(line, whole), 0);
    const noEvents = today.length === 0 ? fonts.body.lineHeight + half : 0;
    const heading = second.length > 0 ? fonts.label.lineHeight + half : 0;
    return rows + noEvents + heading + (hidden > 0 ? fonts.caption.lineHeight : -half) <= room.height;
  }

  const laidOut = (style: RowStyle, shown: readonly Entry[], next: readonly Entry[]): Fit => ({
    today: shown.map((entry) => ({ entry, over: isOver(entry), style: isOver(entry) ? COMPACT : style })),
    tomorrow: next.map((entry) => ({ entry, over: false, style: ahead.length > 0 ? COMPACT : style })),
    hidden: today.length + tomorrow.length - shown.length - next.length,
  });

  const most = Math.floor(room.height / fonts.body.lineHeight);
  for (const style of today.length + tomorrow.length <= most ? [...STYLES, COMPACT] : []) {
    const fit = laidOut(style, today, tomorrow);
    if (fits(fit, true)) return fit;
  }
  const byClaim = [...ahead, ...tomorrow, ...today.filter(isOver).reverse()];
  for (let count = Math.min(most, byClaim.length); ; count--) {
    const kept = new Set(byClaim.slice(0, Math.max(0, count)));
    const keep = (entries: readonly Entry[]): Entry[] => entries.filter((entry) => kept.has(entry));
    const fit = laidOut(COMPACT, keep(today), keep(tomorrow));
    if (count <= 0 || fits(fit, false)) return fit;
  }
}
