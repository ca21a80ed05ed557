import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Outcome } from '../../board/board';
import { useBoard } from '../../board/context';
import type { ListProblem } from '../../domain/lists/items';
import { oneLine } from '../../domain/text';
import { words } from '../../i18n/en/common';
import { listProblem } from '../../i18n/en/lists';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Icon } from '../../ui/Icon';
import type { Look } from '../../ui/IconDisc';
import { Later } from '../../ui/Later';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { AddField } from './AddField';

interface ArrangerProps<T> {
  /** The store of the things that are arranged. */
  store: { save(name: string): Promise<Outcome<ListProblem>>; move(id: string, steps: number): unknown };
  things: readonly T[];
  show: (thing: T) => Look & { name: string };
  columns: 1 | 2;
  words: { field: string; what: string; added: (name: string) => string };
  onEdit: (thing: T) => void;
  onDelete?: (thing: T) => unknown;
}

/** Named things that the family adds to and puts in order: shortcut keys, and aisles. */
export function Arranger<T extends { id: string }>({
  store,
  things,
  show,
  columns,
  words: say,
  onEdit,
  onDelete,
}: ArrangerProps<T>): ReactNode {
  const { notices } = useBoard();
  const styles = useStyles();
  const [problem, setProblem] = useState<string | null>(null);

  async function add(name: string): Promise<boolean> {
    const outcome = await store.save(name);
    setProblem(outcome.ok ? null : listProblem(outcome.problem, say.what));
    if (outcome.ok) notices.say(say.added(oneLine(name)));
    return outcome.ok;
  }

  return (
    <>
      <AddField label={say.field} problem={problem} onType={() => setProblem(null)} onAdd={add} />
      <Later>
        <Grid columns={columns}>
          {things.map((thing, index) => {
            const { name, icon, color } = show(thing);
            return (
              <Row key={thing.id} gap="none" style={styles.row}>
                <Press label={words.editThing(name)} onPress={() => onEdit(thing)} style={styles.name}>
                  <Icon icon={icon} tone={color} />
                  <Text size="label" weight="medium" grow>
                    {name}
                  </Text>
                  <Icon icon={Pencil} tone="muted" />
                </Press>
                <Button
                  kind="plain"
                  iconOnly
                  icon={columns === 1 ? ArrowUp : ArrowLeft}
                  label={words.earlier(name)}
                  disabled={index === 0}
                  onPress={() => store.move(thing.id, -1)}
                />
                <Button
                  kind="plain"
                  iconOnly
                  icon={columns === 1 ? ArrowDown : ArrowRight}
                  label={words.later(name)}
                  disabled={index === things.length - 1}
                  onPress={() => store.move(thing.id, 1)}
                />
                {onDelete && (
                  <Button
                    kind="plain"
                    iconOnly
                    icon={Trash}
                    label={words.deleteThing(name)}
                    onPress={() => onDelete(thing)}
                  />
                )}
              </Row>
            );
          })}
        </Grid>
      </Later>
    </>
  );
}

const useStyles = themedStyles(({ colors, dp, gap }) => ({
  row: { flexGrow: 1, borderRadius: dp(18), backgroundColor: colors.surface },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap, paddingHorizontal: gap },
}));
