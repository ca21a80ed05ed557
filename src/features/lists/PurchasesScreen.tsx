import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Purchases } from '../../board/lists/purchases';
import type { Purchase } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { lookOf } from './keyLooks';

function PurchaseRow({ purchase }: { purchase: Purchase }): ReactNode {
  const purchases = useStore(Purchases);
  const styles = useStyles();
  const { text, times } = purchase;
  const { icon, color } = lookOf(text);
  return (
    <Row style={styles.row}>
      <Icon icon={icon} tone={color} />
      <Text size="label" weight="medium" grow>
        {text}
      </Text>
      <Text size="caption" tone="muted">
        {say.times(times)}
      </Text>
      <Button kind="plain" iconOnly icon={Trash} label={say.forget(text)} onPress={() => purchases.forget(purchase)} />
    </Row>
  );
}

const draw = ({ item }: { item: Purchase }): ReactElement => <PurchaseRow purchase={item} />;

export const PurchasesScreen = observer(function PurchasesScreen(): ReactNode {
  const { all } = useStore(Purchases);
  return (
    <Screen back title={say.purchases}>
      {all.length === 0 ? (
        <Empty icon={History} color="green" title={say.noPurchases} hint={say.noPurchasesHint} />
      ) : (
        <List data={all} renderItem={draw} />
      )}
    </Screen>
  );
});

const useStyles = themedStyles(({ colors, dp, gap, half }) => ({
  row: { marginBottom: half, paddingLeft: gap, borderRadius: dp(18), backgroundColor: colors.surface },
}));
