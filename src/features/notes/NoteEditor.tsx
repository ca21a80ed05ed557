import Pin from 'lucide-react-native/icons/pin';
import { useContext, useState, type ReactNode } from 'react';
import { useBoard, useDraft, useStore } from '../../board/context';
import { Notes, type NoteProblem } from '../../board/notes/notes';
import { newId } from '../../domain/ids';
import { NOTE_LIMIT, type NoteDraft } from '../../domain/notes';
import { isLongerThan, lengthOf } from '../../domain/text';
import { words } from '../../i18n/en/common';
import { noteWords as say } from '../../i18n/en/notes';
import { KeyboardContext } from '../../ui/activity';
import { Card } from '../../ui/Box';
import { ColorPicker } from '../../ui/ColorPicker';
import { EditorActions } from '../../ui/EditorActions';
import { useGo, type ScreenProps } from '../../ui/navigation';
import { Toggle } from '../../ui/rows';
import { Columns, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { useOnce } from '../../ui/useOnce';

const BLANK: NoteDraft = { text: '', color: 'gold', pinned: false };

const messageFor = (problem: NoteProblem): string =>
  problem.code === 'full' ? say.full : words.textProblem(problem, say.aNote);

export function NoteEditor({ params }: ScreenProps<'NoteEditor'>): ReactNode {
  const { records } = useBoard();
  const notes = useStore(Notes);
  const { colors, fonts, gap, phone, portrait } = useTheme();
  const keyboardOpen = useContext(KeyboardContext);
  const go = useGo();
  const [id] = useState(() => params.id ?? newId());
  const [note] = useState(() => records.notes.get(id));
  const opened = note ?? BLANK;
  const [draft, setDraft] = useState(opened);
  const [refusal, setRefusal] = useState<NoteProblem | null>(null);
  useDraft(draft.text !== opened.text || draft.color !== opened.color || draft.pinned !== opened.pinned);

  function change(changes: Partial<NoteDraft>): void {
    setDraft({ ...draft, ...changes });
    setRefusal(null);
  }

  const save = useOnce(async () => {
    const outcome = await notes.save(id, draft, opened);
    if (outcome.ok) go.done();
    else if (outcome.problem.code !== 'notSaved') setRefusal(outcome.problem);
  });
  const remove = useOnce(async () => note && (await notes.remove(note)).ok && go.done());

  const tooLong = isLongerThan(draft.text.trim(), NOTE_LIMIT);
  const problem: NoteProblem | null = tooLong ? { code: 'tooLong', limit: NOTE_LIMIT } : refusal;
  const lines = keyboardOpen && !portrait ? 4 : phone ? 7 : 11;
  return (
    <Screen
      back
      scroll
      title={note ? say.edit : say.add}
      actions={<EditorActions onSave={save} deleteLabel={say.remove} onDelete={note && remove} />}
    >
      <Columns>
        <Card gap="half">
          <TextField
            multiline
            hideLabel
            label={say.text}
            placeholder={say.hint}
            autoFocus={!note}
            value={draft.text}
            problem={problem && messageFor(problem)}
            onChange={(text) => change({ text })}
            style={{
              height: fonts.body.lineHeight * lines,
              paddingVertical: gap,
              backgroundColor: colors.hues[draft.color].tint,
            }}
          />
          {!tooLong && (
            <Text size="caption" tone="muted">
              {say.used(lengthOf(draft.text.trim()))}
            </Text>
          )}
        </Card>
        <Card>
          <ColorPicker tints value={draft.color} onChange={(color) => change({ color })} />
          <Toggle
            icon={Pin}
            label={say.pinToHome}
            detail={say.pinDetail}
            value={draft.pinned}
            onChange={(pinned) => change({ pinned })}
          />
        </Card>
      </Columns>
    </Screen>
  );
}
