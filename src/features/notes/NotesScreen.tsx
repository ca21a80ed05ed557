import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { Notes } from '../../board/notes/notes';
import type { Note } from '../../domain/records/notes';
import { noteWords as say } from '../../i18n/en/notes';
import { notesTileWords } from '../../i18n/en/notesTile';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { List, type ListHandle } from '../../ui/List';
import { useGo } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { NoteCard } from './NoteCard';

const draw = ({ item }: { item: Note }): ReactElement => <NoteCard note={item} />;

const Wall = observer(function Wall(): ReactNode {
  const { width, fonts, half } = useTheme();
  const { all } = useStore(Notes);
  const columns = Math.max(1, Math.floor(width / (fonts.body.fontSize * (width < 900 ? 9 : 10.5))));

  // A note that has just been written moves to the front, so the grid follows it there.
  const list = useRef<ListHandle<Note>>(null);
  const latest = all.reduce((time, note) => Math.max(time, note.updatedAt), 0);
  const seen = useRef(latest);
  useEffect(() => {
    if (latest > seen.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    seen.current = latest;
  }, [latest]);

  if (all.length === 0) return <Empty icon={StickyNote} color="gold" title={say.none} hint={say.noneHint} />;
  return (
    <View style={{ flex: 1, margin: -half }}>
      <List key={columns} ref={list} masonry numColumns={columns} data={all} renderItem={draw} />
    </View>
  );
});

export function NotesScreen(): ReactNode {
  const { notices } = useBoard();
  const notes = useStore(Notes);
  const go = useGo();
  const add = (): void => (notes.isFull ? notices.warn(say.full) : go.to('NoteEditor'));
  return (
    <Screen title={notesTileWords.title} actions={<Button kind="primary" icon={Plus} label={say.add} onPress={add} />}>
      <Wall />
    </Screen>
  );
}
