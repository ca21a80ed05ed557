import type { Theme } from '../../../ui/theme';
import { widthOf, type TileSize } from '../../../ui/Tile';
import type { Entry } from '../entry';
import { unmarked } from '../marks';

export interface RowStyle {
  readonly size: 'hero' | 'title' | 'body';
  /** The time and details have a line of their own, over the title. */
  readonly stacked: boolean;
}

export interface Line {
  readonly entry: Entry;
  readonly style: RowStyle;
  readonly over: boolean;
  /** How many lines its title is given. */
  readonly lines: number;
  /** The width that its title leaves free. */
  readonly spare: number;
  /** False when badges would cut the title down to a word. */
  readonly badges: boolean;
}

export interface Fit {
  readonly today: readonly Line[];
  readonly tomorrow: readonly Line[];
  readonly hidden: number;
  /** Spare height, shared out above each row. */
  readonly air: number;
  /** The widths of the columns that line the rows up: the marks, and the times beside titles. */
  readonly columns: { readonly mark: number; readonly time: number };
}

export interface Day {
  readonly today: readonly Entry[];
  readonly isOver: (entry: Entry) => boolean;
  readonly tomorrow: readonly Entry[];
}

const COMPACT: RowStyle = { size: 'body', stacked: false };
/** Largest first. */
const STYLES: readonly RowStyle[] = (['hero', 'title', 'body'] as const).flatMap((size) => [
  { size, stacked: true },
  { size, stacked: false },
]);

export const celebrates = ({ one }: Entry, today: string): boolean =>
  one.event.kind === 'birthday' && one.startDate === today;

export const smallSize = ({ size, stacked }: RowStyle): 'label' | 'caption' =>
  stacked && size === 'body' ? 'caption' : 'label';

/** The lengths that a row is drawn with. */
export function measuresOf({ fonts, dp }: Theme, style: RowStyle): Record<'mark' | 'gap' | 'band', number> {
  const { lineHeight } = fonts[style.size];
  return {
    mark: style.stacked ? Math.min(dp(56), lineHeight + dp(8)) : Math.min(dp(48), lineHeight),
    gap: dp(style.size === 'body' ? 8 : 14),
    band: dp(style.stacked ? 10 : 4),
  };
}

/** Today's and tomorrow's rows, as large as the room allows. Finished events give way first, then tomorrow's. */
export function fitDay(theme: Theme, room: TileSize, { today, isOver, tomorrow }: Day, date: string): Fit {
  const { fonts, gap, half } = theme;
  const ahead = today.filter((entry) => !isOver(entry));
  const starts = [...today, ...tomorrow].filter((entry) => !celebrates(entry, date)).map(({ start }) => start);
  const time = Math.ceil(
    Math.min(
      fonts.label.fontSize * 4.4,
      [...new Set(starts)].reduce((widest, start) => Math.max(widest, widthOf(start, fonts.label.fontSize) * 1.04), 0),
    ),
  );

  function lineOf(entry: Entry, style: RowStyle, over: boolean): Line {
    const { mark } = measuresOf(theme, style);
    const wanted = widthOf(entry.one.event.title, fonts[style.size].fontSize) + widthOf(entry.age, fonts.body.fontSize);
    const open = room.width - mark - gap - (style.stacked || celebrates(entry, date) ? 0 : time + gap);
    const beside =
      style.stacked || over ? 0 : Math.min(unmarked(entry).length, 3) * (fonts.label.lineHeight + half / 2);
    const badges = !over && (beside === 0 || open - beside >= Math.min(wanted, fonts.body.fontSize * 10));
    const width = open - (badges ? beside : 0);
    const lines = style.stacked && wanted > width ? 2 : 1;
    return { entry, style, over, lines, spare: width * lines - wanted, badges };
  }

  function heightOf({ entry, style, lines }: Line): number {
    const size = measuresOf(theme, style);
    const small = style.stacked ? fonts[smallSize(style)].lineHeight : 0;
    return lines * fonts[style.size].lineHeight + small + size.gap + (celebrates(entry, date) ? size.band * 2 : 0);
  }

  /** Null if the rows are too tall, or a title would be cut that a smaller size may show whole. */
  function laidOut(style: RowStyle, shown: readonly Entry[], next: readonly Entry[]): Fit | null {
    const first = shown.map((entry) => lineOf(entry, isOver(entry) ? COMPACT : style, isOver(entry)));
    const second = next.map((entry) => lineOf(entry, ahead.length > 0 ? COMPACT : style, false));
    const rows = [...first, ...second];
    if (rows.some((line) => line.spare < 0 && line.style.size !== 'body')) return null;
    const hidden = today.length + tomorrow.length - rows.length;
    const noEvents = today.length === 0 ? fonts.body.lineHeight + half : 0;
    const heading = second.length > 0 ? fonts.label.lineHeight + half : 0;
    const more = hidden > 0 ? fonts.caption.lineHeight : -half;
    const left = room.height - noEvents - heading - more - rows.reduce((sum, line) => sum + heightOf(line), 0);
    const air = Math.min(gap, Math.floor(left / (rows.length + 2)));
    const columns = { mark: Math.max(0, ...rows.map((line) => measuresOf(theme, line.style).mark)), time };
    return left < 0 ? null : { today: first, tomorrow: second, hidden, air, columns };
  }

  const most = Math.floor(room.height / fonts.body.lineHeight);
  for (const style of today.length + tomorrow.length <= most ? STYLES : []) {
    const fit = laidOut(style, today, tomorrow);
    if (fit) return fit;
  }
  const byClaim = [...ahead, ...tomorrow, ...today.filter(isOver).reverse()];
  for (let count = Math.min(most, byClaim.length); count > 0; count--) {
    const kept = new Set(byClaim.slice(0, count));
    const keep = (entries: readonly Entry[]): Entry[] => entries.filter((entry) => kept.has(entry));
    const fit = laidOut(COMPACT, keep(today), keep(tomorrow));
    if (fit) return fit;
  }
  return { today: [], tomorrow: [], hidden: byClaim.length, air: 0, columns: { mark: 0, time } };
}
