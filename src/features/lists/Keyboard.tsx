import Pencil from 'lucide-react-native/icons/pencil';
import Signpost from 'lucide-react-native/icons/signpost';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from '../../board/context';
import { Shortcuts } from '../../board/lists/shortcuts';
import { listWords as say } from '../../i18n/en/lists';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Icon } from '../../ui/Icon';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { lookOf } from './keyLooks';
import { KeyOffer } from './KeyOffer';

export const Keyboard = observer(function Keyboard({ onKey }: { onKey: (label: string) => void }): ReactNode {
  const { colors, portrait, phone, dp } = useTheme();
  const styles = useStyles();
  const go = useGo();
  return (
    <Column gap="half" style={styles.keys}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Grid columns={portrait && !phone ? 6 : 4}>
          {useStore(Shortcuts).all.map(({ id, label, icon: chosen }) => {
            const { icon, color: hue } = lookOf(label, chosen);
            return (
              <Press
                key={id}
                label={label}
                onPress={() => onKey(label)}
                style={[styles.key, { backgroundColor: colors.hues[hue].tint }]}
              >
                <Icon icon={icon} tone={hue} size={dp(36)} />
                <Text size="caption" weight="medium" center lines={2} style={styles.label}>
                  {label}
                </Text>
              </Press>
            );
          })}
        </Grid>
        <Row gap="half">
          <Button grow kind="plain" icon={Pencil} label={say.editKeys} onPress={() => go.to('ShortcutEditor')} />
          <Button grow kind="plain" icon={Signpost} label={say.aisles} onPress={() => go.to('Aisles')} />
        </Row>
      </ScrollView>
      <KeyOffer />
    </Column>
  );
});

const useStyles = themedStyles(({ dp, half, portrait }) => ({
  keys: { flexGrow: portrait ? 4.4 : 5, flexBasis: 0, minHeight: 0 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: half, overflow: 'hidden' },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: dp(portrait ? 14 : 15),
    borderRadius: dp(18),
  },
  label: { maxWidth: '100%' },
}));
