import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from './theme';

interface BoxProps extends ViewProps {
  gap?: 'none' | 'half' | 'gap';
  /** Takes the free space in its parent. */
  grow?: boolean;
}

export function Column({ gap = 'gap', grow, style, ...rest }: BoxProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'gap', grow, wrap, style, ...rest }: BoxProps & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, styles[gap], grow && styles.grow, wrap && styles.wrap, style]} {...rest} />;
}

export function Card({ style, ...rest }: BoxProps): ReactNode {
  return <Column style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles(({ gap, half, pad, radius, colors }) => ({
  none: {},
  half: { gap: half },
  gap: { gap },
  grow: { flex: 1, minWidth: 0, minHeight: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: { backgroundColor: colors.surface, borderRadius: radius, padding: pad },
}));
