import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { useDraft } from '../../board/context';
import { words } from '../../i18n/en/common';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { useTyped } from './useTyped';

/** Answers whether the text was stored. */
type Store = (text: string) => Promise<boolean>;

interface AddFieldProps {
  label: string;
  problem: string | null;
  onType: () => void;
  onAdd: Store;
  /** Takes several pasted lines at once. */
  several?: boolean;
  /** Goes under the field. `send` stores something in place of what was typed. */
  children?: (typed: string, send: (store: Store) => void) => ReactNode;
}

const MOST_ROWS = 4;

export function AddField({ label, problem, onType, onAdd, several, children }: AddFieldProps): ReactNode {
  const { fonts, target } = useTheme();
  const { text, latest, hear, empty, replace } = useTyped();
  const sending = useRef({ count: 0, refused: [] as string[] });
  useDraft(text.trim() !== '');

  /** Empties the field at once, since the next item is often begun before this one is stored. */
  async function send(store: Store): Promise<void> {
    const sent = latest();
    const queue = sending.current;
    if (sent === '' && queue.count > 0) return;
    empty();
    queue.count++;
    if (!(await store(sent))) queue.refused.push(sent);
    if (--queue.count > 0 || queue.refused.length === 0) return;
    const refused = queue.refused.splice(0);
    replace([...refused, latest()].filter(Boolean).join(several ? '\n' : ', '));
  }
  function type(reported: string): void {
    const before = latest();
    const next = hear(reported);
    onType();
    // Enter submits, so a first line break can only have been pasted.
    if (next.trim().includes('\n') && !before.includes('\n')) void send(onAdd);
  }

  // A one-line field would turn pasted line breaks into spaces, so this is a text area as high as its lines.
  const { lineHeight } = fonts.body;
  const paddingVertical = Math.max((target - lineHeight) / 2 - 2, 0);
  const height = text.split('\n', MOST_ROWS).length * lineHeight + paddingVertical * 2 + 4;
  return (
    <>
      <Row gap="half" style={{ alignItems: 'flex-start' }}>
        <TextField
          grow
          hideLabel
          label={label}
          value={text}
          problem={problem}
          onChange={type}
          onSubmitEditing={() => send(onAdd)}
          submitBehavior="submit"
          enterKeyHint="enter"
          multiline={several}
          style={several && { minHeight: height, height, lineHeight, paddingVertical }}
        />
        <Button kind="primary" iconOnly icon={Plus} label={words.add} onPress={() => send(onAdd)} />
      </Row>
      {children?.(text, send)}
    </>
  );
}
