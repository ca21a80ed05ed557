import { minutesOf, type WallTime } from '../../domain/dates';
import type { Theme } from '../../ui/theme';

export interface Corner {
  readonly top: boolean;
  readonly left: boolean;
}

/** Against burn-in, everything drawn over the show goes round the corners, this many minutes in each. */
const MINUTES_A_CORNER = 5;
const CORNERS = [
  { top: false, left: true },
  { top: false, left: false },
  { top: true, left: false },
  { top: true, left: true },
] as const;

export const cornerAt = (time: WallTime): Corner =>
  CORNERS[Math.floor(minutesOf(time) / MINUTES_A_CORNER) % CORNERS.length] ?? CORNERS[0];

/** The share of a wide screen that the clock's card takes. */
export const CARD_SHARE = 0.4;

export const marginOf = ({ dp, insets }: Theme): number =>
  dp(24) + Math.max(insets.top, insets.left, insets.right, insets.bottom);

/** Moves a photo into the spare space on the far side from the card, so that the card hides little or none of it. */
export function awayFrom({ top, left }: Corner, theme: Theme, shape: number): { x: number; y: number } {
  const { width, height, portrait } = theme;
  const away = (spare: number, card: number): number => Math.max(0, Math.min(spare, card)) / 2;
  if (portrait) return { x: 0, y: away(height - width / shape, height * CARD_SHARE) * (top ? 1 : -1) };
  return { x: away(width - height * shape, width * CARD_SHARE + marginOf(theme)) * (left ? 1 : -1), y: 0 };
}
