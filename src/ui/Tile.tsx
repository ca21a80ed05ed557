import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorKey } from '../domain/colors';
import { words } from '../i18n/en/common';
import { Icon, type LucideIcon } from './Icon';
import { IconDisc } from './IconDisc';
import { namedByContent } from './namedByContent';
import { Press } from './Press';
import { Text } from './Text';
import { themedStyles, useTheme, type Theme } from './theme';

/** Home works out every tile's size from the window, so a tile knows what fits without measuring first. */
export interface TileSize {
  width: number;
  height: number;
}

const matches = (text: string, letters: RegExp): number => text.match(letters)?.length ?? 0;

/** About how wide a text is in the system font. Guessing lets Home draw once, without measuring. */
export const widthOf = (text: string, fontSize: number): number =>
  fontSize *
  (text.length * 0.57 -
    matches(text, /[ fijlrt.,:’'-]/g) * 0.26 +
    matches(text, /[A-Z]/g) * 0.1 +
    matches(text, /[mwMW]/g) * 0.24);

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

interface TileHintProps {
  icon: LucideIcon;
  color: ColorKey;
  title: string;
  hint?: string;
  /** The height that it has. The picture shrinks or goes to leave the words room. */
  room: number;
  large?: boolean;
}

/** What an empty tile shows. */
export function TileHint({ icon, color, title, hint, room, large }: TileHintProps): ReactNode {
  const { dp, fonts, gap } = useTheme();
  const size = large ? 'title' : 'label';
  const disc = Math.min(
    dp(large ? 120 : 80),
    room - fonts[size].lineHeight - (hint ? fonts.caption.lineHeight : 0) - gap * 2,
  );
  return (
    <View style={[useStyles().hint, { height: room }]}>
      {disc >= dp(48) && <IconDisc icon={icon} color={color} size={disc} />}
      <Text size={size} weight="medium" center lines={2} style={{ marginTop: disc >= dp(48) ? dp(8) : 0 }}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text size="caption" tone="muted" center lines={2}>
          {hint}
        </Text>
      )}
    </View>
  );
}

interface TileProps extends TileSize {
  /** Begins with the place that it opens, then says what the tile shows. */
  label: string;
  title: string;
  icon: LucideIcon;
  tone: ColorKey;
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
  const { colors, fonts } = useTheme();
  const styles = useStyles();
  return (
    <Press
      label={label}
      onPress={onPress}
      style={[styles.tile, { width, height }, style]}
      {...(place === undefined ? null : namedByContent)}
    >
      <View style={styles.heading}>
        <View
          style={[styles.chip, { backgroundColor: colors.hues[tone].solid }]}
          {...(place && place !== title ? { role: 'img', 'aria-label': place } : null)}
        >
          <Icon icon={icon} tone="onSolid" size={fonts.label.fontSize} />
        </View>
        <Text size="label" weight="bold" tone={tone} lines={1} style={styles.title}>
          {title}
        </Text>
        {aside ? (
          <Text size="caption" weight="bold" tone="muted">
            {aside}
          </Text>
        ) : null}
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
    gap: theme.dp(10),
    marginBottom: theme.half,
    height: theme.fonts.label.lineHeight,
  },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.fonts.label.lineHeight + theme.dp(6),
    height: theme.fonts.label.lineHeight + theme.dp(6),
    borderRadius: theme.dp(11),
  },
  title: { flexGrow: 1, flexShrink: 1 },
  hint: { alignItems: 'center', justifyContent: 'center' },
}));
