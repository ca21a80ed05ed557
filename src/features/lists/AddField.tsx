import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { useDraft } from '../../board/context';
import { words } from '../../i18n/en/common';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

interface AddFieldProps {
  label: string;
  problem: string | null;
  onType: () => void;
  /** Answers whether the text was stored. */
  onAdd: (text: string) => Promise<boolean>;
}

export function AddField({ label, problem, onType, onAdd }: AddFieldProps): ReactNode {
  const [text, setText] = useState('');
  const sending = useRef<string | null>(null);
  useDraft(text.trim() !== '');

  async function add(): Promise<void> {
    if (sending.current === text) return;
    sending.current = text;
    // Whatever has been typed in the meantime stays.
    if (await onAdd(text)) setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
    sending.current = null;
  }
  function type(next: string): void {
    setText(next);
    onType();
  }

  return (
    <Row gap="half" style={{ alignItems: 'flex-start' }}>
      <TextField
        grow
        hideLabel
        label={label}
        value={text}
        problem={problem}
        onChange={type}
        onSubmitEditing={add}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="enter"
      />
      <Button kind="primary" iconOnly icon={Plus} label={words.add} onPress={add} />
    </Row>
  );
}
