import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Shortcuts } from '../../board/lists/shortcuts';
import type { ShortcutKey } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { Button } from '../../ui/Button';
import { LookPicker } from '../../ui/LookPicker';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { Arranger } from './Arranger';
import { PICTURES, lookOf, pictureKey } from './keyLooks';
import { RenameDialog } from './RenameDialog';

function KeyDialog({ shortcut, onClose }: { shortcut: ShortcutKey; onClose: () => void }): ReactNode {
  const shortcuts = useStore(Shortcuts);
  const [icon, setIcon] = useState(shortcut.icon);
  return (
    <RenameDialog
      wide
      title={say.editKey}
      label={say.keyLabel}
      text={shortcut.label}
      changed={icon !== shortcut.icon}
      onSave={(label) => shortcuts.edit(shortcut, { label, icon })}
      onDelete={() => shortcuts.remove(shortcut)}
      onClose={onClose}
    >
      {(label) => (
        <LookPicker
          label={say.picture}
          looks={PICTURES}
          value={pictureKey(label, icon)}
          onChange={({ key }) => setIcon(key === pictureKey(label) ? null : key)}
        />
      )}
    </RenameDialog>
  );
}

export const ShortcutEditor = observer(function ShortcutEditor(): ReactNode {
  const { notices } = useBoard();
  const shortcuts = useStore(Shortcuts);
  const { portrait, phone } = useTheme();
  const [editing, setEditing] = useState<ShortcutKey | null>(null);

  async function reset(): Promise<void> {
    const question = { title: say.resetTitle, detail: say.resetDetail, confirm: say.resetConfirm, danger: true };
    if (await notices.confirm(question)) await shortcuts.reset();
  }

  return (
    <Screen
      back
      scroll
      title={say.keys}
      actions={<Button icon={RotateCcw} label={say.reset} text={phone ? say.resetShort : undefined} onPress={reset} />}
    >
      <Arranger
        store={shortcuts}
        things={shortcuts.all}
        show={({ label, icon }) => ({ name: label, ...lookOf(label, icon) })}
        columns={portrait || phone ? 1 : 2}
        words={{ field: say.newKey, what: say.aLabel, added: say.keyAdded }}
        onEdit={setEditing}
        onDelete={(key) => shortcuts.remove(key)}
      />
      {editing && <KeyDialog shortcut={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
});
