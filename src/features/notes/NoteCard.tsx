import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import { Notes, noteName } from '../../board/notes/notes';
import type { Note } from '../../domain/records/notes';
import { words } from '../../i18n/en/common';
import { noteWords as say } from '../../i18n/en/notes';
import { Icon } from '../../ui/Icon';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';

/** A longer note is read in its editor. */
const LINES = 10;
const SHORT = 70;

export const NoteCard = memo(function NoteCard({ note }: { note: Note }): ReactNode {
  const notes = useStore(Notes);
  const { colors } = useTheme();
  const styles = useStyles();
  const go = useGo();
  const name = noteName(note);
  return (
    <View style={[styles.note, { backgroundColor: colors.hues[note.color].tint }]}>
      <Press
        label={note.text}
        accessibilityHint={say.edit}
        onPress={() => go.to('NoteEditor', { id: note.id })}
        style={styles.body}
      >
        <Text size={note.text.length > SHORT ? 'label' : 'body'} weight="medium" lines={LINES}>
          {note.text}
        </Text>
      </Press>
      <View style={styles.foot}>
        <Press
          role="checkbox"
          aria-checked={note.pinned}
          label={say.pin(name)}
          onPress={() => notes.pin(note.id, !note.pinned)}
          style={styles.tool}
        >
          <View style={[styles.disc, note.pinned && { backgroundColor: colors.hues[note.color].solid }]}>
            <Icon icon={Pin} tone={note.pinned ? 'onSolid' : note.color} filled={note.pinned} />
          </View>
        </Press>
        <Press label={words.deleteThing(name)} onPress={() => notes.remove(note)} style={styles.tool}>
          <Icon icon={Trash} tone={note.color} />
        </Press>
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ dp, fonts, half, pad, target }) => ({
  note: { margin: half, borderRadius: dp(10), borderBottomRightRadius: dp(36) },
  body: { minHeight: fonts.body.lineHeight * 4 + pad, padding: pad, paddingBottom: 0 },
  foot: { flexDirection: 'row', justifyContent: 'space-between', padding: dp(4) },
  tool: { alignItems: 'center', justifyContent: 'center' },
  disc: { padding: dp(9), borderRadius: target },
}));
