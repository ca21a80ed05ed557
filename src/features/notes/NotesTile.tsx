import StickyNote from 'lucide-react-native/icons/sticky-note';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard } from '../../board/context';
import { byPinThenAge, flattened } from '../../domain/notes';
import type { Note } from '../../domain/records/notes';
import { words } from '../../i18n/en/common';
import { notesTileWords as say } from '../../i18n/en/notesTile';
import { useGo } from '../../ui/navigation';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme, type Theme } from '../../ui/theme';
import { Tile, roomIn, type TileSize } from '../../ui/Tile';

interface Slip {
  note: Note;
  lines: number;
}

/** An average letter's width, as a share of its size. */
const LETTER = 0.52;

/** Whole notes come before more notes. In a strip one line high they stand side by side. */
function arrange({ fonts, half, dp }: Theme, notes: Note[], room: TileSize): { slips: Slip[]; across: boolean } {
  const { fontSize, lineHeight } = fonts.label;
  const widthOf = (note: Note): number => flattened(note).length * fontSize * LETTER + dp(24);
  const across = room.height < lineHeight * 2 + dp(8);
  const slips: Slip[] = [];
  let left = across ? room.width : room.height;
  for (const note of notes) {
    const fits = Math.floor((left - dp(8)) / lineHeight);
    if (slips.length > 0 && (across ? left < Math.min(widthOf(note), fontSize * 9) : fits < 1)) break;
    const lines = across ? 1 : Math.min(fits, Math.ceil(widthOf(note) / room.width));
    slips.push({ note, lines });
    left -= half + (across ? widthOf(note) : lines * lineHeight + dp(8));
  }
  return { slips, across };
}

export const NotesTile = observer(function NotesTile(size: TileSize): ReactNode {
  const { all } = useBoard().records.notes;
  const theme = useTheme();
  const styles = useStyles();
  const go = useGo();
  const pinned = all.filter((note) => note.pinned).sort(byPinThenAge);
  const room = roomIn(theme, size);
  const { slips, across } = arrange(theme, pinned, room);
  const hint = pinned.length > 0 ? '' : all.length > 0 ? say.nonePinned : say.none;
  const narrow = room.width < theme.fonts.label.fontSize * 11;
  const unseen = pinned.length - slips.length;
  const more = unseen === 0 ? '' : narrow ? `+${unseen}` : words.more(unseen);
  return (
    <Tile
      {...size}
      title={say.title}
      icon={StickyNote}
      tone="gold"
      aside={more}
      label={say.label([more, hint, ...slips.map(({ note }) => flattened(note))])}
      onPress={() => go.to('Notes')}
    >
      {hint ? (
        <Text size="label" tone="muted" lines={across ? 1 : 2}>
          {hint}
        </Text>
      ) : (
        <View style={[styles.slips, across && styles.across]}>
          {slips.map(({ note, lines }, index) => (
            <View
              key={note.id}
              style={[
                styles.slip,
                { backgroundColor: theme.colors.hues[note.color].tint },
                across && index === slips.length - 1 && styles.last,
              ]}
            >
              <Text size="label" weight="medium" lines={lines}>
                {flattened(note)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Tile>
  );
});

const useStyles = themedStyles(({ dp, half }) => ({
  slips: { gap: half },
  across: { flexDirection: 'row' },
  slip: { paddingHorizontal: dp(12), paddingVertical: dp(8) / 2, borderRadius: dp(10) },
  last: { flexShrink: 1 },
}));
