import type { ColorKey } from '../domain/colors';

export interface Hue {
  /** For text, icons and fills. */
  readonly solid: string;
  /** A ground that `solid` and ordinary text both read on. */
  readonly tint: string;
}

export interface Palette {
  readonly background: string;
  readonly surface: string;
  readonly raised: string;
  readonly text: string;
  readonly muted: string;
  readonly outline: string;
  readonly accent: string;
  readonly danger: string;
  readonly onSolid: string;
  readonly scrim: string;
  readonly hues: Readonly<Record<ColorKey, Hue>>;
}

export const DAY: Palette = {
  background: '#F4EFE6',
  surface: '#FFFDF9',
  raised: '#EAE3D6',
  text: '#1F1B16',
  muted: '#574F44',
  outline: '#7D7466',
  accent: '#17568F',
  danger: '#A8231B',
  onSolid: '#FFFFFF',
  scrim: 'rgba(31,27,22,0.55)',
  hues: {
    red: { solid: '#A31D24', tint: '#FAD7D2' },
    orange: { solid: '#A04A00', tint: '#FBE3C9' },
    gold: { solid: '#6F6200', tint: '#FAEFB8' },
    green: { solid: '#1C5A26', tint: '#D8ECD4' },
    teal: { solid: '#006C75', tint: '#D7F2EE' },
    blue: { solid: '#1D56C2', tint: '#D5E3F8' },
    purple: { solid: '#5B2A91', tint: '#E9DDF6' },
    pink: { solid: '#AD2878', tint: '#FCE4ED' },
  },
};

export const NIGHT: Palette = {
  background: '#0D0C0B',
  surface: '#1A1816',
  raised: '#282521',
  text: '#E4DCCF',
  muted: '#B5AC9E',
  outline: '#80786C',
  accent: '#8FBCE8',
  danger: '#F2968A',
  onSolid: '#0D0C0B',
  scrim: 'rgba(0,0,0,0.75)',
  hues: {
    red: { solid: '#F08078', tint: '#452D2A' },
    orange: { solid: '#F2A65A', tint: '#453424' },
    gold: { solid: '#E6D774', tint: '#433E29' },
    green: { solid: '#7CC47F', tint: '#2E3A2B' },
    teal: { solid: '#7AD9D6', tint: '#2D3F3C' },
    blue: { solid: '#74A7F5', tint: '#2C3543' },
    purple: { solid: '#B592EE', tint: '#393041' },
    pink: { solid: '#F5A9D0', tint: '#46353B' },
  },
};
