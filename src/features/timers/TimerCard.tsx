import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { TimerControls } from '../../board/timers/controls';
import type { Timer } from '../../domain/records/timers';
import { isPaused } from '../../domain/timers';
import { wallClockAt } from '../../domain/zones';
import { words } from '../../i18n/en/common';
import { timerWords as say } from '../../i18n/en/timers';
import { timerName, timerTileWords } from '../../i18n/en/timerTile';
import { Card, Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { useLocale } from '../../ui/locale';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { Dial } from './Dial';
import { LabelDialog } from './LabelDialog';
import { useRefusals } from './refusals';

interface TimerCardProps {
  timer: Timer;
  dial: number;
  /** The dial over the buttons, for cards that stand side by side. */
  tall: boolean;
}

export const TimerCard = observer(function TimerCard({ timer, dial, tall }: TimerCardProps): ReactNode {
  const { clock } = useBoard();
  const controls = useStore(TimerControls);
  const report = useRefusals();
  const { wording } = useLocale();
  const { fonts } = useTheme();
  const styles = useStyles();
  const [labelling, setLabelling] = useState(false);
  const { id, endsAt } = timer;
  const name = timerName(timer);
  const paused = isPaused(timer);

  const heading = (
    <Press label={say.relabel(name)} onPress={() => setLabelling(true)} style={styles.heading}>
      <Text weight="bold" lines={1} style={styles.name}>
        {name}
      </Text>
      <Icon icon={Pencil} tone="muted" size={fonts.label.fontSize} />
    </Press>
  );
  const state = (
    <Text size="label" tone="muted" center={tall}>
      {paused || endsAt === null
        ? timerTileWords.paused
        : say.ringsAt(wording.time(wallClockAt(endsAt, clock.zone).time))}
    </Text>
  );
  const buttons = (
    <Row gap="half" wrap style={styles.buttons}>
      <Button
        grow
        iconOnly
        kind={paused ? 'primary' : 'secondary'}
        icon={paused ? Play : Pause}
        label={say.actOn(paused ? say.resume : say.pause, name)}
        onPress={() => (paused ? controls.resume(id) : controls.pause(id))}
      />
      <Button
        grow
        text={say.addMinute}
        label={say.actOn(say.addMinute, name)}
        onPress={() => controls.addMinute(id).then(report)}
      />
      <Button
        grow
        iconOnly
        kind="danger"
        icon={X}
        label={say.actOn(words.cancel, name)}
        onPress={() => controls.cancel(id)}
      />
    </Row>
  );
  return (
    <Card role="group" aria-label={name} gap={tall ? 'half' : 'gap'} style={tall ? styles.tall : styles.flat}>
      {tall && heading}
      <Dial timer={timer} size={dial} />
      <Column gap="half" grow={!tall} style={tall && styles.under}>
        {!tall && heading}
        {state}
        {buttons}
      </Column>
      {labelling && <LabelDialog timer={timer} onClose={() => setLabelling(false)} />}
    </Card>
  );
});

const useStyles = themedStyles(({ dp, half, pad }) => ({
  tall: {
    flex: 1,
    minWidth: '30%',
    maxWidth: dp(520),
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: half,
  },
  flat: { flexDirection: 'row', alignItems: 'center', columnGap: pad },
  under: { alignSelf: 'stretch' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: half, maxWidth: '100%' },
  name: { flexShrink: 1 },
  buttons: { marginTop: half },
}));
