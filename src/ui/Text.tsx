import { useEffect, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeProps, type TextStyle } from 'react-native';
import { COLORS, type ColorKey } from '../domain/colors';
import { announce } from './platformProps';
import { themedStyles, type TextSize, type Theme } from './theme';

export type Tone = 'text' | 'muted' | 'accent' | 'danger' | 'onSolid' | ColorKey;

export const toneColor = ({ colors }: Theme, tone: Tone): string =>
  tone in colors.hues ? colors.hues[tone as ColorKey].solid : colors[tone as Exclude<Tone, ColorKey>];

export interface TextProps extends NativeProps {
  size?: TextSize;
  tone?: Tone;
  weight?: 'regular' | 'medium' | 'bold';
  /** Ends with "…" after this many lines. */
  lines?: number;
  center?: boolean;
  /** Takes the free space in a row. */
  grow?: boolean;
}

export function Text({
  size = 'body',
  tone = 'text',
  weight = 'regular',
  lines,
  center,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      // The theme's sizes already follow the system's.
      allowFontScaling={false}
      numberOfLines={lines}
      style={[styles[size], styles[weight], styles[tone], center && styles.center, grow && styles.grow, style]}
      {...rest}
    />
  );
}

/** A message about what was just typed or tapped. Screen readers say it as it appears. */
export function Problem({ children }: { children: string | null | undefined }): ReactNode {
  useEffect(() => void (children && announce(children)), [children]);
  return children ? (
    <Text role="alert" aria-live="assertive" size="label" tone="danger" weight="medium">
      {children}
    </Text>
  ) : null;
}

const TONES: readonly Tone[] = ['text', 'muted', 'accent', 'danger', 'onSolid', ...COLORS];

// Right-to-left text keeps its own order but lines up with its neighbours.
const BASE: TextStyle = { fontVariant: ['tabular-nums'], includeFontPadding: false, textAlign: 'left' };

const useStyles = themedStyles((theme) => ({
  ...theme.fonts,
  ...(Object.fromEntries(TONES.map((tone) => [tone, { color: toneColor(theme, tone) }])) as Record<Tone, TextStyle>),
  regular: { ...BASE, fontWeight: '400' as const },
  medium: { ...BASE, fontWeight: '500' as const },
  bold: { ...BASE, fontWeight: '700' as const },
  center: { textAlign: 'center' as const },
  grow: { flex: 1 },
}));
