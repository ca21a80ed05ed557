import LockOpen from 'lucide-react-native/icons/lock-open';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Lock } from '../../board/safety/lock';
import { upkeepOf } from '../../board/safety/seenTime';
import { MINUTE_MS } from '../../domain/dates';
import { lockWords as say } from '../../i18n/en/lock';
import { Column } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import type { TileSize } from '../../ui/Tile';

/** The "Forgot PIN" countdown, where the whole family sees it. */
export const SafetyBanner = observer(function SafetyBanner({ width, height }: TileSize): ReactNode {
  const lock = useStore(Lock);
  const styles = useStyles();
  const left = (lock.record?.opensAt ?? 0) - upkeepOf(useBoard()).seenMs;
  const countdown = say.countdown(Math.max(1, Math.ceil(left / MINUTE_MS)));
  return (
    <Press label={`${countdown}. ${say.keep}`} onPress={() => lock.ask()} style={[styles.banner, { width, height }]}>
      <Icon icon={LockOpen} tone="orange" />
      <Column gap="none" grow>
        <Text size="label" weight="bold" tone="orange" lines={2}>
          {countdown}
        </Text>
        <Text size="label" lines={1}>
          {say.keep}
        </Text>
      </Column>
    </Press>
  );
});

const useStyles = themedStyles(({ colors, gap, pad, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    paddingHorizontal: pad,
    borderRadius: radius,
    backgroundColor: colors.hues.orange.tint,
  },
}));
