import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DAY, NIGHT, type Palette } from './palette';
import type { Viewport } from './viewport.types';

/** Each text size in dp: on a 1280×800 tablet, and the least that it shrinks to. */
const TEXT_SIZES = {
  giant: [240, 96],
  clock: [128, 64],
  timer: [72, 40],
  hero: [44, 26],
  title: [36, 24],
  body: [28, 18],
  label: [22, 16],
  caption: [18, 13],
} as const;

export type TextSize = keyof typeof TEXT_SIZES;

export interface Font {
  readonly fontSize: number;
  readonly lineHeight: number;
}

export interface Theme extends Viewport {
  readonly night: boolean;
  readonly colors: Palette;
  readonly phone: boolean;
  readonly portrait: boolean;
  /** These already include the system's text size, so layouts can add up line heights. */
  readonly fonts: Readonly<Record<TextSize, Font>>;
  /** The least width and height of anything that can be tapped. */
  readonly target: number;
  /** The space between cards, and half of it. */
  readonly gap: number;
  readonly half: number;
  /** The space inside a card. */
  readonly pad: number;
  readonly radius: number;
  /** Scales a length meant for 1280×800 to this screen. */
  dp(length: number): number;
}

const LARGEST_TEXT = 1.5;

export const fontOf = (size: number): Font => ({
  fontSize: Math.round(size),
  lineHeight: Math.round(size * (size > 60 ? 1.1 : 1.25)),
});

export function themeFor(viewport: Viewport, night: boolean): Theme {
  const { width, height } = viewport;
  const short = Math.min(width, height);
  const phone = short < 520;
  const scale = phone ? 0.6 : Math.min(Math.max(width, height) / 1280, short / 800, 1.6);
  const dp = (length: number): number => Math.round(length * scale);
  const enlarge = Math.min(Math.max(viewport.fontScale, 1), LARGEST_TEXT);
  // Clock faces are large already, and have no room to grow.
  const font = ([size, least]: readonly [number, number]): Font =>
    fontOf(Math.max(size * scale, least) * (size > 60 ? 1 : enlarge));
  return {
    ...viewport,
    night,
    colors: night ? NIGHT : DAY,
    phone,
    portrait: height > width,
    fonts: Object.fromEntries(Object.entries(TEXT_SIZES).map(([name, sizes]) => [name, font(sizes)])) as Theme['fonts'],
    target: phone ? 48 : Math.max(64, dp(64)),
    gap: dp(16),
    half: dp(8),
    pad: dp(20),
    radius: dp(24),
    dp,
  };
}

export const ThemeContext = createContext<Theme>(
  themeFor({ width: 1280, height: 800, fontScale: 1, insets: { top: 0, right: 0, bottom: 0, left: 0 } }, false),
);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook for styles that follow the theme. They are built once a theme, not once a component. */
export function themedStyles<S extends StyleSheet.NamedStyles<S>>(build: (theme: Theme) => S): () => S {
  const built = new WeakMap<Theme, S>();
  return function useStyles() {
    const theme = useTheme();
    let styles = built.get(theme);
    if (!styles) built.set(theme, (styles = StyleSheet.create(build(theme))));
    return styles;
  };
}
