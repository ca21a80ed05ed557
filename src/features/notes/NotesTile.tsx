import Pin from 'lucide-react-native/icons/pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard } from '../../board/context';
import { byPinThenAge, flattened } from '../../domain/notes';
import type { Note } from '../../domain/records/notes';
import { words } from '../../i18n/en/common';
import { notesTileWords as say } from '../../i18n/en/notesTile';
import { Icon } from '../../ui/Icon';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme, type Theme } from '../../ui/theme';
import { Tile, TileHint, roomIn, widthOf, type TileSize } from '../../ui/Tile';

interface Slip {
  note: Note;
  /** Its share of the tile's length. */
  length: number;
}

/** Lines break between words, which wastes some of each. */
const RAGGED = 1.2;

const isStrip = ({ width, height }: TileSize): boolean => width > height * 3;

/** Whole notes come before more notes. In a strip they stand side by side. */
function arrange({ fonts, gap, half }: Theme, notes: Note[], size: TileSize): Slip[] {
  const { fontSize, lineHeight } = fonts.label;
  const margins = gap * 2 + fontSize + half;
  const slips: Slip[] = [];
  let left = isStrip(size) ? size.width : size.height;
  for (const note of notes) {
    const text = widthOf(flattened(note), fontSize) * RAGGED;
    const length = isStrip(size)
      ? margins + Math.max(fontSize * 6, text / Math.min(2, Math.floor((size.height - gap) / lineHeight)))
      : gap + lineHeight * Math.ceil(text / (size.width - margins));
    if (slips.length > 0 && length > left) break;
    slips.push({ note, length: Math.min(length, left) });
    left -= length + half;
  }
  return slips;
}

/** Pinned notes take the tile's place, as they would the fridge door's. */
function Pinned({ notes, onPress, ...size }: TileSize & { notes: Note[]; onPress: () => void }): ReactNode {
  const theme = useTheme();
  const { colors, fonts, gap, half } = theme;
  const styles = useStyles();
  const slips = arrange(theme, notes, size);
  const unseen = notes.length - slips.length;
  const total = slips.reduce((sum, { length }) => sum + length, 0);
  const heightOf = (length: number): number =>
    isStrip(size) ? size.height : ((size.height - half * (slips.length - 1)) * length) / total;
  const label = say.label([...slips.map(({ note }) => flattened(note)), unseen > 0 ? words.more(unseen) : '']);
  return (
    <Press label={label} onPress={onPress} style={[size, styles.slips, isStrip(size) && styles.across]}>
      {slips.map(({ note, length }, index) => (
        <View key={note.id} style={[styles.slip, { flex: length, backgroundColor: colors.hues[note.color].tint }]}>
          <Icon filled icon={Pin} tone={note.color} size={fonts.label.fontSize} />
          <Text
            grow
            size="label"
            weight="medium"
            lines={Math.max(1, Math.floor((heightOf(length) - gap) / fonts.label.lineHeight))}
          >
            {flattened(note)}
          </Text>
          {unseen > 0 && index === slips.length - 1 && (
            <Text size="caption" weight="bold" tone={note.color} style={styles.unseen}>{`+${unseen}`}</Text>
          )}
        </View>
      ))}
    </Press>
  );
}

export const NotesTile = observer(function NotesTile(size: TileSize): ReactNode {
  const { all } = useBoard().records.notes;
  const theme = useTheme();
  const go = useGo();
  const open = (): void => go.to('Notes');
  const pinned = all.filter((note) => note.pinned).sort(byPinThenAge);
  if (pinned.length > 0) return <Pinned notes={pinned} onPress={open} {...size} />;
  const hint = all.length > 0 ? say.nonePinned : say.none;
  const room = roomIn(theme, size).height;
  const lines = Math.max(1, Math.floor(room / theme.fonts.label.lineHeight));
  return (
    <Tile {...size} title={say.title} icon={StickyNote} tone="gold" label={say.label([hint])} onPress={open}>
      {lines > 4 ? (
        <TileHint icon={StickyNote} color="gold" title={hint} room={room} />
      ) : (
        <Text size="label" tone="muted" lines={lines}>
          {hint}
        </Text>
      )}
    </Tile>
  );
});

const useStyles = themedStyles(({ dp, gap, half, radius }) => ({
  slips: { gap: half, borderRadius: radius },
  across: { flexDirection: 'row' },
  slip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: half,
    paddingHorizontal: gap,
    borderRadius: radius,
    borderTopLeftRadius: dp(6),
  },
  unseen: { alignSelf: 'flex-end', marginBottom: half },
}));
