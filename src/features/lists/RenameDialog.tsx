import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Outcome } from '../../board/board';
import { useDraft } from '../../board/context';
import type { ListProblem } from '../../domain/lists/items';
import { words } from '../../i18n/en/common';
import { listProblem } from '../../i18n/en/lists';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { useOnce } from '../../ui/useOnce';

interface RenameDialogProps {
  title: string;
  label: string;
  text: string;
  onSave: (text: string) => Promise<Outcome<ListProblem>>;
  onDelete?: () => Promise<Outcome>;
  onClose: () => void;
  wide?: boolean;
  /** Whether the further fields have been changed. */
  changed?: boolean;
  /** Further fields, given the text as it stands. */
  children?: (text: string) => ReactNode;
}

export function RenameDialog({
  title,
  label,
  text: stored,
  onSave,
  onDelete,
  onClose,
  wide,
  changed = false,
  children,
}: RenameDialogProps): ReactNode {
  const [text, setText] = useState(stored);
  const [problem, setProblem] = useState<string | null>(null);
  useDraft(changed || text !== stored);
  const finish = useOnce(async (command: () => Promise<Outcome<ListProblem>>) => {
    const outcome = await command();
    if (outcome.ok) onClose();
    else setProblem(listProblem(outcome.problem, 'a name'));
  });
  const save = (): void => finish(() => onSave(text));
  const actions = (
    <>
      {onDelete && <Button kind="danger" icon={Trash} label={words.delete} onPress={() => finish(onDelete)} />}
      <Button grow label={words.cancel} onPress={onClose} />
      <Button grow kind="primary" label={words.save} onPress={save} />
    </>
  );
  return (
    <Dialog wide={wide} title={title} onClose={onClose} actions={actions}>
      <TextField label={label} value={text} problem={problem} onChange={setText} onSubmitEditing={save} />
      {children?.(text)}
    </Dialog>
  );
}
