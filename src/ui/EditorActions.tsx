import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { words } from '../i18n/en/common';
import { Button } from './Button';
import { useTheme } from './theme';

interface EditorActionsProps {
  onSave: () => void;
  /** "Delete note". */
  deleteLabel: string;
  /** Left out for something new. */
  onDelete?: () => void;
}

/** Delete and Save, for the `actions` of an editor's Screen. */
export function EditorActions({ onSave, deleteLabel, onDelete }: EditorActionsProps): ReactNode {
  const { phone, target } = useTheme();
  return (
    <>
      {onDelete && (
        <Button
          kind="danger"
          icon={Trash}
          iconOnly={phone}
          label={deleteLabel}
          text={words.delete}
          onPress={onDelete}
        />
      )}
      <Button kind="primary" label={words.save} onPress={onSave} style={!phone && { minWidth: target * 2.2 }} />
    </>
  );
}
