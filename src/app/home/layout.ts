import type { Theme } from '../../ui/theme';

export type TileName =
  | 'banner'
  | 'clock'
  | 'today'
  | 'countdowns'
  | 'shopping'
  | 'todo'
  | 'photo'
  | 'timer'
  | 'notes'
  | 'gear'
  | 'wipe'
  | 'chores'
  | 'dinner';

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The tiles that appear only once the family uses them. */
export type Extras = Readonly<Record<'banner' | 'chores' | 'dinner', boolean>>;

/** A share of its parent, or a fixed length along it. */
type Part = ({ tile: TileName } | { row: Slot[] } | { column: Slot[] }) & { share?: number; fixed?: number };
type Slot = Part | false;

/** Against burn-in, Home wanders by up to this many dp. */
export const DRIFT = 3;

function place(part: Part, frame: Frame, gap: number, frames: Map<TileName, Frame>): void {
  if ('tile' in part) return void frames.set(part.tile, frame);
  const across = 'row' in part;
  const children = (across ? part.row : part.column).filter((child) => child !== false);
  const shareOf = (child: Part): number => (child.fixed === undefined ? (child.share ?? 1) : 0);
  const sum = (measure: (child: Part) => number): number =>
    children.reduce((total, child) => total + measure(child), 0);
  const free = (across ? frame.width : frame.height) - gap * (children.length - 1) - sum((child) => child.fixed ?? 0);
  let at = across ? frame.left : frame.top;
  for (const child of children) {
    const length = child.fixed ?? (free * shareOf(child)) / sum(shareOf);
    const [start, size] = [Math.round(at), Math.round(at + length) - Math.round(at)];
    place(child, across ? { ...frame, left: start, width: size } : { ...frame, top: start, height: size }, gap, frames);
    at += length + gap;
  }
}

function measures({ fonts, gap, half, dp }: Theme): Record<
  'clock' | 'strip' | 'countdowns' | 'banner' | 'dinner' | 'chores',
  number
> & {
  rows(count: number): number;
} {
  const chrome = gap * 2 + fonts.label.lineHeight + half;
  return {
    clock: fonts.clock.lineHeight + fonts.title.lineHeight,
    strip: Math.max(dp(112), chrome + fonts.body.lineHeight),
    countdowns: chrome + 5 * Math.max(fonts.body.lineHeight + dp(2), dp(49)),
    dinner: chrome + (fonts.body.lineHeight > dp(40) ? fonts.body.lineHeight : fonts.label.lineHeight * 2),
    chores: chrome + fonts.body.lineHeight + dp(22),
    banner: fonts.label.lineHeight * 2 + gap * 2,
    rows: (count) => chrome + count * (fonts.body.lineHeight + dp(8)),
  };
}

const tools = ({ fonts, gap, target }: Theme): Part => ({
  fixed: Math.max(target, Math.round(fonts.caption.fontSize * 5.2)) * 2 + gap,
  row: [{ tile: 'wipe' }, { tile: 'gear' }],
});

function wide(theme: Theme, { banner, chores, dinner }: Extras): Part {
  const size = measures(theme);
  const left: Part = {
    share: 42,
    column: [{ tile: 'clock', fixed: size.clock }, { tile: 'today' }, { tile: 'timer', fixed: size.strip }],
  };
  const middle: Part = {
    share: 34,
    column: [
      { tile: 'countdowns', fixed: size.countdowns },
      { tile: 'photo' },
      chores && { tile: 'chores', fixed: size.chores },
    ],
  };
  const right: Part = {
    share: 26,
    column: [dinner && { tile: 'dinner', fixed: size.dinner }, { tile: 'shopping', share: 1.18 }, { tile: 'todo' }],
  };
  const foot: Part = { fixed: size.strip, row: [{ tile: 'notes' }, tools(theme)] };
  return {
    column: [
      banner && { tile: 'banner', fixed: size.banner },
      { row: [left, { share: 60, column: [{ row: [middle, right] }, foot] }] },
    ],
  };
}

function upright(theme: Theme, { banner, chores, dinner }: Extras): Part {
  const size = measures(theme);
  const left: Part = {
    share: 60,
    column: [
      { tile: 'clock', fixed: size.clock },
      { tile: 'today' },
      { tile: 'countdowns', fixed: size.countdowns },
      chores && { tile: 'chores', fixed: size.chores },
    ],
  };
  const right: Part = {
    share: 40,
    column: [
      { tile: 'photo', fixed: size.clock },
      dinner && { tile: 'dinner', fixed: size.dinner },
      { tile: 'shopping' },
      { tile: 'todo' },
      { tile: 'notes', share: 0.7 },
    ],
  };
  return {
    column: [
      banner && { tile: 'banner', fixed: size.banner },
      { row: [left, right] },
      { fixed: size.strip, row: [{ tile: 'timer' }, tools(theme)] },
    ],
  };
}

/** One column, which scrolls when it is taller than the screen. */
function narrow(theme: Theme, { banner, chores, dinner }: Extras): Part {
  const size = measures(theme);
  return {
    column: [
      banner && { tile: 'banner', fixed: size.banner + theme.fonts.label.lineHeight },
      {
        fixed: size.clock,
        row: [
          { tile: 'clock' },
          { fixed: theme.target + theme.half, column: [{ tile: 'gear', fixed: theme.target + theme.half }] },
        ],
      },
      { tile: 'today', fixed: size.rows(6) },
      { tile: 'countdowns', fixed: size.countdowns },
      { fixed: size.rows(4), row: [{ tile: 'shopping' }, { tile: 'todo' }] },
      { fixed: size.rows(2), row: [{ tile: 'timer' }, { tile: 'notes' }] },
      chores && { tile: 'chores', fixed: size.chores },
      dinner && { tile: 'dinner', fixed: size.dinner },
      { tile: 'photo', fixed: theme.dp(360) },
      { tile: 'wipe', fixed: size.strip },
    ],
  };
}

/** Where each tile goes, worked out from the window so that Home is right in its first frame. */
export function homeLayout(theme: Theme, extras: Extras): { frames: Map<TileName, Frame>; height: number } {
  const { width, height, insets, gap, dp, phone, portrait, fonts } = theme;
  const margin = dp(20);
  // Very large system text can need more height than the screen has. Home then scrolls.
  const least = fonts.body.lineHeight * (portrait ? 27 : 16);
  const page = {
    left: insets.left + margin,
    top: insets.top + margin,
    width: width - insets.left - insets.right - margin * 2,
    height: Math.max(least, height - insets.top - insets.bottom - margin * 2),
  };
  const frames = new Map<TileName, Frame>();
  place((phone ? narrow : portrait ? upright : wide)(theme, extras), page, gap, frames);
  const bottom = Math.max(...[...frames.values()].map((frame) => frame.top + frame.height));
  return { frames, height: bottom + margin + insets.bottom };
}
