import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Purchases } from '../../board/lists/purchases';
import { Shortcuts } from '../../board/lists/shortcuts';
import { listWords as say } from '../../i18n/en/lists';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

export const KeyOffer = observer(function KeyOffer(): ReactNode {
  const purchases = useStore(Purchases);
  const shortcuts = useStore(Shortcuts);
  const styles = useStyles();
  const { offer } = purchases;
  return (
    offer && (
      <Row gap="half" style={styles.offer}>
        <Text size="caption" weight="medium" grow>
          {say.offer(offer.text)}
        </Text>
        <Button label={say.makeKey} onPress={() => shortcuts.save(offer.text)} />
        <Button kind="plain" iconOnly icon={X} label={say.declineKey} onPress={() => purchases.declineKey(offer.id)} />
      </Row>
    )
  );
});

const useStyles = themedStyles(({ colors, dp, gap, half }) => ({
  offer: { padding: half, paddingLeft: gap, borderRadius: dp(18), backgroundColor: colors.surface },
}));
