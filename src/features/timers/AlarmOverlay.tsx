import BellRing from 'lucide-react-native/icons/bell-ring';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { TimerControls } from '../../board/timers/controls';
import { Hearing } from '../../board/timers/hearing';
import { Timers } from '../../board/timers/timers';
import type { Timer } from '../../domain/records/timers';
import { secondsSinceEnd } from '../../domain/timers';
import { words } from '../../i18n/en/common';
import { timerWords as say } from '../../i18n/en/timers';
import { timerName } from '../../i18n/en/timerTile';
import { Card, Column, Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Layer } from '../../ui/Layers';
import { ModalView } from '../../ui/ModalView';
import { useReducedMotion } from '../../ui/motion';
import { headingProps } from '../../ui/platformProps';
import { Press } from '../../ui/Press';
import { Text, type Tone } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { useTapShield } from '../../ui/useTapShield';

/** The ground is solid orange by day, and dim by night. */
const useInk = (): Tone => (useTheme().night ? 'orange' : 'onSolid');

/** It swings once a second, which catches the eye of someone who cannot hear it. */
const Bell = observer(function Bell({ size }: { size: number }): ReactNode {
  const { clock } = useBoard();
  const swing = useReducedMotion() ? 0 : Math.floor(clock.second / 1000) % 2 ? 14 : -14;
  return (
    <View style={{ transform: [{ rotate: `${swing}deg` }] }}>
      <Icon icon={BellRing} tone={useInk()} size={size} />
    </View>
  );
});

const Since = observer(function Since({ timer, center }: { timer: Timer; center: boolean }): ReactNode {
  return (
    <Text tone="muted" center={center}>
      {say.finished(secondsSinceEnd(timer, useBoard().clock.second))}
    </Text>
  );
});

type OnAnswer = (answer: 'snooze' | 'dismiss', id: string) => void;

function Finished({ timer, alone, onAnswer }: { timer: Timer; alone: boolean; onAnswer: OnAnswer }): ReactNode {
  const { portrait } = useTheme();
  const styles = useStyles();
  const name = timerName(timer);
  const inRow = !alone && !portrait;
  const button = [styles.button, alone && styles.tall];
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${say.timeIsUp}: ${name}`), [name]);
  return (
    <Card role="group" aria-label={name} style={[styles.card, inRow && styles.inRow]}>
      <Column gap="none" grow={inRow}>
        <Text size={alone ? 'timer' : 'hero'} weight="bold" lines={alone ? 2 : 1} center={!inRow}>
          {name}
        </Text>
        <Since timer={timer} center={!inRow} />
      </Column>
      <Row>
        <Press label={say.actOn(say.addMinute, name)} onPress={() => onAnswer('snooze', timer.id)} style={button}>
          <Text size="title" weight="medium">
            {say.addMinute}
          </Text>
        </Press>
        <Press
          label={words.dismiss}
          accessibilityHint={name}
          onPress={() => onAnswer('dismiss', timer.id)}
          style={[button, styles.dismiss]}
        >
          <Text size={alone ? 'hero' : 'title'} weight="bold" tone="onSolid">
            {words.dismiss}
          </Text>
        </Press>
      </Row>
    </Card>
  );
}

/** Passing messages lie under the alarm, so it says for itself why it is silent. */
const Silent = observer(function Silent(): ReactNode {
  const { sound } = useStore(Hearing);
  const ink = useInk();
  if (sound !== 'failed' && sound !== 'blocked') return null;
  return (
    <Text size="label" weight="medium" tone={ink} center>
      {sound === 'failed' ? say.risks.noSound : say.risks.blocked}
    </Text>
  );
});

function Alarm({ timers, onAnswer }: { timers: readonly Timer[]; onAnswer: OnAnswer }): ReactNode {
  const { fonts, portrait } = useTheme();
  const styles = useStyles();
  const ink = useInk();
  const alone = timers.length === 1;
  const size = alone ? 'clock' : 'timer';
  return (
    <ModalView role="alertdialog" label={say.timeIsUp} style={styles.alarm}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.heading, !(portrait && alone) && styles.inRow]}>
          <Bell size={fonts[size].fontSize} />
          <Text size={size} weight="bold" tone={ink} center {...headingProps(1)}>
            {say.timeIsUp}
          </Text>
        </View>
        {timers.map((timer) => (
          <Finished key={timer.id} timer={timer} alone={alone} onAnswer={onAnswer} />
        ))}
        <Silent />
      </ScrollView>
    </ModalView>
  );
}

export const AlarmOverlay = observer(function AlarmOverlay(): ReactNode {
  const { ringing } = useStore(Timers);
  const controls = useStore(TimerControls);
  const [shield, raiseShield] = useTapShield();
  const onAnswer: OnAnswer = (answer, id) => {
    raiseShield();
    void controls[answer](id);
  };
  return (
    <>
      {ringing.length > 0 && (
        <Layer level="alarm">
          <Alarm timers={ringing} onAnswer={onAnswer} />
        </Layer>
      )}
      {shield}
    </>
  );
});

const useStyles = themedStyles(({ colors, dp, gap, insets, night, pad, radius, target }) => ({
  alarm: {
    flex: 1,
    backgroundColor: colors.hues.orange[night ? 'tint' : 'solid'],
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap,
    paddingTop: insets.top + pad,
    paddingBottom: insets.bottom + pad,
    paddingHorizontal: Math.max(insets.left, insets.right) + pad,
  },
  heading: { alignItems: 'center', gap: dp(28), marginBottom: gap },
  card: { width: '100%', maxWidth: Math.max(dp(1000), target * 14), padding: dp(28), gap: dp(24) },
  inRow: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: Math.max(target, dp(96)),
    paddingHorizontal: dp(28),
    borderRadius: radius,
    backgroundColor: colors.raised,
  },
  tall: { minHeight: dp(140) },
  dismiss: { flexGrow: 4, backgroundColor: colors.accent },
}));
