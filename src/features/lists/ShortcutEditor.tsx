import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Shortcuts } from '../../board/lists/shortcuts';
import type { ShortcutKey } from '../../domain/records/lists';
import { words } from '../../i18n/en/common';
import { listProblem, listWords as say } from '../../i18n/en/lists';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Icon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { AddField } from './AddField';
import { lookOf } from './keyLooks';
import { RenameDialog } from './RenameDialog';

export const ShortcutEditor = observer(function ShortcutEditor(): ReactNode {
  const { notices } = useBoard();
  const shortcuts = useStore(Shortcuts);
  const { width } = useTheme();
  const styles = useStyles();
  const [problem, setProblem] = useState<string | null>(null);
  const [editing, setEditing] = useState<ShortcutKey | null>(null);

  async function add(label: string): Promise<boolean> {
    const outcome = await shortcuts.save(label);
    setProblem(outcome.ok ? null : listProblem(outcome.problem, 'a label'));
    if (outcome.ok) notices.say(say.keyAdded(label.trim()));
    return outcome.ok;
  }
  async function reset(): Promise<void> {
    if (
      await notices.confirm({ title: say.resetTitle, detail: say.resetDetail, confirm: say.resetConfirm, danger: true })
    )
      await shortcuts.reset();
  }

  return (
    <Screen back scroll title={say.keys} actions={<Button icon={RotateCcw} label={say.reset} onPress={reset} />}>
      <AddField label={say.newKey} problem={problem} onType={() => setProblem(null)} onAdd={add} />
      <Grid columns={width < 790 ? 1 : 2}>
        {shortcuts.all.map((key, index, all) => {
          const [icon, hue] = lookOf(key.label);
          return (
            <Row key={key.id} gap="none" style={styles.row}>
              <Press label={words.editThing(key.label)} onPress={() => setEditing(key)} style={styles.name}>
                <Icon icon={icon} tone={hue} />
                <Text size="label" weight="medium" grow>
                  {key.label}
                </Text>
              </Press>
              <Button
                kind="plain"
                iconOnly
                icon={ArrowLeft}
                label={words.earlier(key.label)}
                disabled={index === 0}
                onPress={() => shortcuts.move(key.id, -1)}
              />
              <Button
                kind="plain"
                iconOnly
                icon={ArrowRight}
                label={words.later(key.label)}
                disabled={index === all.length - 1}
                onPress={() => shortcuts.move(key.id, 1)}
              />
              <Button
                kind="plain"
                iconOnly
                icon={Trash}
                label={words.deleteThing(key.label)}
                onPress={() => shortcuts.remove(key)}
              />
            </Row>
          );
        })}
      </Grid>
      {editing && (
        <RenameDialog
          title={say.renameKey}
          label={say.keyLabel}
          text={editing.label}
          onSave={(label) => shortcuts.save(label, editing.id)}
          onDelete={() => shortcuts.remove(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
});

const useStyles = themedStyles(({ colors, dp, gap }) => ({
  row: { flexGrow: 1, borderRadius: dp(18), backgroundColor: colors.surface },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap, paddingLeft: gap },
}));
