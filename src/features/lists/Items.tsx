import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Eraser from 'lucide-react-native/icons/eraser';
import { observer } from 'mobx-react-lite';
import { useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import { Lists } from '../../board/lists/lists';
import type { ListItem, ListName } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { KeyboardContext } from '../../ui/activity';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { themedStyles } from '../../ui/theme';
import { ItemRow } from './ItemRow';
import { LIST_LOOKS } from './ListTile';
import { RenameDialog } from './RenameDialog';
import { SendButton } from './SendButton';

const idOf = (item: ListItem): string => item.id;
const STAY_PUT = { disabled: true };

/** `latest` is the item just added or raised, which is brought into view. */
export const Items = observer(function Items({
  list,
  latest,
}: {
  list: ListName;
  latest: { id: string } | null;
}): ReactNode {
  const lists = useStore(Lists);
  const styles = useStyles();
  const typing = useContext(KeyboardContext);
  const rows = lists.rows(list);
  const [editing, setEditing] = useState<ListItem | null>(null);
  const draw = useCallback(({ item }: { item: ListItem }) => <ItemRow item={item} onEdit={setEditing} />, []);

  const view = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    const index = lists.rows(list).findIndex((item) => item.id === latest?.id);
    const visible = view.current?.computeVisibleIndices();
    if (index < 0 || !visible || (index > visible.startIndex && index < visible.endIndex)) return;
    void view.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [lists, list, latest]);

  return (
    <>
      <View style={styles.sheet}>
        {rows.length === 0 ? (
          <Empty icon={LIST_LOOKS[list].icon} title={say.none[list]} hint={say.hints[list]} />
        ) : (
          <FlashList
            ref={view}
            data={rows}
            keyExtractor={idOf}
            renderItem={draw}
            drawDistance={80}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={STAY_PUT}
          />
        )}
      </View>
      {!typing && (
        <Row gap="half">
          <SendButton list={list} />
          <Button
            grow
            icon={Eraser}
            label={say.clearDone}
            disabled={!rows.some((item) => item.done)}
            onPress={() => lists.clearDone(list)}
          />
        </Row>
      )}
      {editing && (
        <RenameDialog
          title={say.editItem}
          label={say.item}
          text={editing.text}
          onSave={(text) => lists.rename(editing.id, text)}
          onDelete={() => lists.remove(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
});

const useStyles = themedStyles(({ colors, radius }) => ({
  sheet: { flex: 1, borderRadius: radius, backgroundColor: colors.surface, overflow: 'hidden' },
}));
