import { useState, type ReactNode } from 'react';
import type { Outcome } from '../../board/board';
import { useDraft } from '../../board/context';
import type { ListProblem } from '../../domain/lists/items';
import { words } from '../../i18n/en/common';
import { listProblem, listWords as say } from '../../i18n/en/lists';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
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
    else setProblem(listProblem(outcome.problem, say.aName));
  });
  function type(typed: string): void {
    setText(typed);
    setProblem(null);
  }
  const save = (): void => finish(() => onSave(text));
  const actions = (
    <>
      {onDelete && <Button grow kind="danger" label={words.delete} onPress={() => finish(onDelete)} />}
      <DialogActions onCancel={onClose} confirm={words.save} onConfirm={save} />
    </>
  );
  return (
    <Dialog wide={wide} title={title} onClose={onClose} actions={actions}>
      <TextField label={label} value={text} problem={problem} onChange={type} onSubmitEditing={save} />
      {children?.(text)}
    </Dialog>
  );
}
