import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { words } from '../i18n/en/common';
import { Icon, type LucideIcon } from './Icon';
import { namedByContent } from './namedByContent';
import { Press } from './Press';
import { Text, type Tone } from './Text';
import { themedStyles, useTheme, type Theme } from './theme';

/** Home works out every tile's size from the window, so a tile knows what fits without measuring first. */
export interface TileSize {
  width: number;
  height: number;
}

const headingHeight = ({ fonts, half }: Theme): number => fonts.label.lineHeight + half;

/** The room under a tile's heading, inside its padding. */
export const roomIn = (theme: Theme, { width, height }: TileSize): TileSize => ({
  width: width - theme.pad * 2,
  height: height - theme.gap * 2 - headingHeight(theme),
});

/** How many of `total` rows to show in `room`, leaving space for "+2 more" when that is not all. */
export function rowsThatFit({ fonts }: Theme, total: number, room: number, rowHeight: number): number {
  return total * rowHeight <= room ? total : Math.max(0, Math.floor((room - fonts.caption.lineHeight) / rowHeight));
}

export const More = ({ count }: { count: number }): ReactNode =>
  count > 0 && (
    <Text size="caption" tone="muted" weight="medium">
      {words.more(count)}
    </Text>
  );

interface TileProps extends TileSize {
  /** Begins with the place that it opens, then says what the tile shows. */
  label: string;
  title: string;
  icon: LucideIcon;
  tone: Tone;
  /** Shown after the title: a count, say. */
  aside?: string;
  /** For content too rich for `label` to repeat word for word: a browser names the tile by this, then by what it shows. */
  place?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tile({
  width,
  height,
  label,
  title,
  icon,
  tone,
  aside,
  place,
  onPress,
  style,
  children,
}: TileProps): ReactNode {
  const { fonts } = useTheme();
  const styles = useStyles();
  const picture = <Icon icon={icon} tone={tone} size={fonts.label.fontSize + 2} />;
  return (
    <Press
      label={label}
      onPress={onPress}
      style={[styles.tile, { width, height }, style]}
      {...(place === undefined ? null : namedByContent)}
    >
      <View style={styles.heading}>
        {place && place !== title ? (
          <View role="img" aria-label={place}>
            {picture}
          </View>
        ) : (
          picture
        )}
        <Text size="label" weight="bold" tone={tone} lines={1} style={styles.title}>
          {title}
        </Text>
        <Text size="label" tone="muted" lines={1} grow>
          {aside}
        </Text>
        <Icon icon={ChevronRight} tone="muted" size={fonts.label.fontSize} />
      </View>
      {children}
    </Press>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    paddingHorizontal: theme.pad,
    paddingVertical: theme.gap,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.surface,
    overflow: 'hidden',
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.half,
    marginBottom: theme.half,
    height: theme.fonts.label.lineHeight,
  },
  title: { flexShrink: 1 },
}));
