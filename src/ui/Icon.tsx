import { memo, type ComponentType, type ReactNode } from 'react';
import { toneColor, type Tone } from './Text';
import { useTheme } from './theme';

/** The default export of `lucide-react-native/icons/NAME`. */
export type LucideIcon = ComponentType<{ size?: number; color?: string; fill?: string; style?: object }>;

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  /** In dp; by default it matches body text. */
  size?: number;
  filled?: boolean;
}

/** Icons are decoration: the control or text beside them carries the name. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'text', size, filled }: IconProps): ReactNode {
  const theme = useTheme();
  const color = toneColor(theme, tone);
  return (
    <Glyph
      aria-hidden
      size={size ?? Math.max(22, theme.dp(30))}
      color={color}
      fill={filled ? color : 'none'}
      style={KEEP_SIZE}
    />
  );
});

const KEEP_SIZE = { flexShrink: 0 };
