import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useComputed, useStore } from '../../board/context';
import { Rows, type ListRow } from '../../board/lists/rows';
import type { ListItem, ListName } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { Empty } from '../../ui/Empty';
import { List, type ListHandle } from '../../ui/List';
import { headingProps } from '../../ui/platformProps';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { ItemDialog } from './ItemDialog';
import { ItemRow } from './ItemRow';
import { LIST_LOOKS } from './ListTile';

const keyOf = (row: ListRow, index: number): string => (typeof row === 'string' ? `${index} ${row}` : row.id);
const typeOf = (row: ListRow): string => typeof row;

/** `latest` is the item just added or raised, which is brought into view. */
export const Items = observer(function Items({
  list,
  latest,
}: {
  list: ListName;
  latest: { id: string } | null;
}): ReactNode {
  const store = useStore(Rows);
  const styles = useStyles();
  const rows = useComputed(() => store.of(list), [store, list], compareShallow);
  const [editing, setEditing] = useState<ListItem | null>(null);
  const draw = useCallback(
    ({ item }: { item: ListRow }) =>
      typeof item === 'string' ? (
        <Text size="caption" weight="bold" tone="green" style={styles.heading} {...headingProps(2)}>
          {item}
        </Text>
      ) : (
        <ItemRow item={item} onEdit={setEditing} />
      ),
    [styles],
  );

  const view = useRef<ListHandle<ListRow>>(null);
  useEffect(() => {
    if (!latest) return;
    const index = store.of(list).findIndex((row) => typeof row !== 'string' && row.id === latest.id);
    const visible = view.current?.computeVisibleIndices();
    if (index < 0 || !visible || (index > visible.startIndex && index < visible.endIndex)) return;
    void view.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [store, list, latest]);

  return (
    <View style={styles.sheet}>
      {rows.length === 0 ? (
        <Empty
          icon={LIST_LOOKS[list].icon}
          color={LIST_LOOKS[list].tone}
          title={say.none[list]}
          hint={say.hints[list]}
        />
      ) : (
        <List ref={view} data={rows} keyExtractor={keyOf} getItemType={typeOf} renderItem={draw} />
      )}
      {editing && <ItemDialog item={editing} onClose={() => setEditing(null)} />}
    </View>
  );
});

const useStyles = themedStyles(({ colors, gap, half, radius }) => ({
  sheet: { flex: 1, borderRadius: radius, backgroundColor: colors.surface, overflow: 'hidden' },
  heading: { paddingHorizontal: gap, paddingVertical: half, backgroundColor: colors.hues.green.tint },
}));
