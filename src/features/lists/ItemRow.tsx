import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import { Lists } from '../../board/lists/lists';
import { LIST_LIMITS } from '../../domain/lists/items';
import type { ListItem } from '../../domain/records/lists';
import { words } from '../../i18n/en/common';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { Plans } from './Plans';

export const ItemRow = memo(function ItemRow({
  item,
  onEdit,
}: {
  item: ListItem;
  onEdit: (item: ListItem) => void;
}): ReactNode {
  const lists = useStore(Lists);
  const styles = useStyles();
  const { id, text, quantity, done } = item;
  const counted = item.list === 'shopping';
  const label = counted ? `${text} ×${quantity}` : text;
  return (
    <View style={styles.row}>
      <Press
        role="checkbox"
        label={label}
        aria-checked={done}
        onPress={() => lists.tick(item)}
        onLongPress={() => onEdit(item)}
        style={styles.tick}
      >
        <Icon icon={done ? CircleCheck : Circle} tone={done ? 'green' : 'muted'} />
        <Text grow tone={done ? 'muted' : 'text'} style={done && styles.done}>
          {label}
        </Text>
      </Press>
      {!done && (item.dueDate ?? item.personId) && <Plans item={item} />}
      {counted && !done && (
        <>
          <Button
            kind="plain"
            iconOnly
            icon={Minus}
            label={words.less(text)}
            disabled={quantity <= 1}
            onPress={() => lists.changeQuantity(id, -1)}
          />
          <Button
            kind="plain"
            iconOnly
            icon={Plus}
            label={words.greater(text)}
            disabled={quantity >= LIST_LIMITS.quantity}
            onPress={() => lists.changeQuantity(id, 1)}
          />
        </>
      )}
      <Button kind="plain" iconOnly icon={Pencil} label={words.editThing(text)} onPress={() => onEdit(item)} />
    </View>
  );
});

const useStyles = themedStyles(({ colors, gap, half }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.raised },
  tick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap, paddingLeft: gap, paddingVertical: half },
  done: { textDecorationLine: 'line-through' },
}));
