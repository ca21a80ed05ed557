import SprayCan from 'lucide-react-native/icons/spray-can';
import { observer } from 'mobx-react-lite';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import { WIPE_SECONDS, Wipe } from '../../board/safety/wipe';
import { lockWords as say } from '../../i18n/en/lock';
import { useLayerFocus } from '../../ui/focus';
import { Icon } from '../../ui/Icon';
import { Progress } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';

export const WipeCover = observer(function WipeCover(): ReactNode {
  const { secondsLeft } = useStore(Wipe);
  const { dp } = useTheme();
  const styles = useStyles();
  const cover = useRef<View>(null);
  useLayerFocus(cover);
  return (
    <View
      ref={cover}
      role="dialog"
      aria-modal
      aria-label={say.wipe}
      tabIndex={-1}
      onStartShouldSetResponder={() => true}
      style={styles.cover}
    >
      <Icon icon={SprayCan} tone="teal" size={dp(80)} />
      <Text size="hero" weight="bold" center>
        {say.wiping}
      </Text>
      <Text size="clock" weight="bold" tone="teal" center>
        {secondsLeft}
      </Text>
      <View style={styles.bar}>
        <Progress label={say.wipe} value={secondsLeft / WIPE_SECONDS} tone="teal" />
      </View>
      <Text size="label" tone="muted" center>
        {say.wipingDetail}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(({ colors, dp, gap, pad }) => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap,
    padding: pad,
    backgroundColor: colors.background,
    userSelect: 'none',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  bar: { width: dp(440), maxWidth: '100%' },
}));
