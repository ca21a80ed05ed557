import Calculator from 'lucide-react-native/icons/calculator';
import TimerIcon from 'lucide-react-native/icons/timer';
import { observer } from 'mobx-react-lite';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { TimerControls } from '../../board/timers/controls';
import { Timers } from '../../board/timers/timers';
import { PRESET_MINUTES } from '../../domain/timers';
import { timerWords as say } from '../../i18n/en/timers';
import { timerTileWords } from '../../i18n/en/timerTile';
import { Empty } from '../../ui/Empty';
import { Grid } from '../../ui/Grid';
import { Icon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme, type Theme } from '../../ui/theme';
import { CustomDialog } from './CustomDialog';
import { useRefusals } from './refusals';
import { Risks } from './Risks';
import { TimerCard } from './TimerCard';

/** They come first on the screen, so that a new timer never moves them from under a finger. */
const Presets = memo(function Presets(): ReactNode {
  const { notices } = useBoard();
  const controls = useStore(TimerControls);
  const report = useRefusals();
  const { gap, phone, portrait } = useTheme();
  const styles = useStyles();
  const [typing, setTyping] = useState(false);
  const openCustom = (): void => (controls.checkRoom() ? notices.warn(say.problems.tooMany) : setTyping(true));
  return (
    <>
      <Grid columns={portrait ? 3 : 6} gap={phone ? undefined : gap}>
        {PRESET_MINUTES.map((minutes) => (
          <Press
            key={minutes}
            label={say.preset(minutes)}
            onPress={() => controls.start(minutes * 60).then(report)}
            style={styles.preset}
          >
            <Text size="hero" weight="bold" tone="orange">
              {minutes}
              <Text size="label" weight="medium" tone="orange">
                {` ${say.minutesUnit}`}
              </Text>
            </Text>
          </Press>
        ))}
        <Press label={say.customTitle} onPress={openCustom} style={[styles.preset, styles.custom]}>
          <Icon icon={Calculator} />
          <Text size="label" weight="medium">
            {say.custom}
          </Text>
        </Press>
      </Grid>
      {typing && <CustomDialog onClose={() => setTyping(false)} />}
    </>
  );
});

const presetHeight = ({ dp, fonts }: Theme): number => Math.max(dp(96), fonts.label.lineHeight + dp(52));

/** As large as leaves three timers, and a note under them, in view. */
function dialSize(theme: Theme): number {
  const { dp, fonts, gap, half, height, pad, portrait, target } = theme;
  if (portrait) return dp(190);
  const around = target * 4 + presetHeight(theme) + fonts.label.lineHeight + gap * 5 + half * 5 + pad;
  return Math.max(dp(190), Math.min(dp(300), height - around));
}

export const TimerScreen = observer(function TimerScreen(): ReactNode {
  const { all } = useStore(Timers);
  const theme = useTheme();
  const styles = useStyles();
  const tall = !theme.portrait;
  return (
    <Screen scroll title={timerTileWords.title}>
      <Presets />
      {all.length === 0 ? (
        <View style={styles.none}>
          <Empty icon={TimerIcon} color="orange" title={say.none} hint={say.noneHint} />
        </View>
      ) : (
        <>
          <Risks urgent />
          <View style={[styles.cards, tall && styles.across]}>
            {all.map((timer) => (
              <TimerCard key={timer.id} timer={timer} dial={dialSize(theme)} tall={tall} />
            ))}
          </View>
          <Risks urgent={false} />
        </>
      )}
    </Screen>
  );
});

const useStyles = themedStyles((theme) => ({
  preset: {
    height: presetHeight(theme),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius,
    backgroundColor: theme.colors.hues.orange.tint,
  },
  custom: { backgroundColor: theme.colors.raised },
  none: { minHeight: theme.height * 0.5 },
  cards: { gap: theme.gap },
  across: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
