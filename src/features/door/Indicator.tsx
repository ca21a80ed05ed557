import CameraOff from 'lucide-react-native/icons/camera-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import { Door } from '../../board/door/door';
import type { Reading } from '../../domain/door/detector';
import { doorWords as say } from '../../i18n/en/door';
import { Card, Column, Row } from '../../ui/Box';
import { IconDisc } from '../../ui/IconDisc';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { CameraProblem } from './CameraProblem';

/** Twenty seconds: long enough to open the fridge, walk back and look. */
const SHOWN = 40;
/** A flash lasts this many samples. */
const FLASH = 4;

const LOOKS = {
  watching: { icon: Eye, color: 'blue' },
  opened: { icon: DoorOpen, color: 'green' },
  noCamera: { icon: CameraOff, color: 'red' },
  noReading: { icon: Eye, color: 'blue' },
} as const;

const heightOf = (level: number): `${number}%` => `${Math.min(Math.max(level / 255, 0.01), 0.98) * 100}%`;

/** Each sample's level as a bar, under the mark that it had to pass. */
function Trace({ readings }: { readings: readonly Reading[] }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={say.history} style={styles.trace}>
      {Array.from({ length: SHOWN }, (_, slot) => {
        const reading = readings[slot - SHOWN + readings.length];
        return (
          <View key={slot} style={styles.slot}>
            <View
              style={[
                styles.bar,
                reading && styles.seen,
                reading?.triggered && styles.triggered,
                { height: heightOf(reading?.level ?? 0) },
              ]}
            />
            {reading && <View style={[styles.mark, { bottom: heightOf(reading.threshold) }]} />}
          </View>
        );
      })}
    </View>
  );
}

export const Indicator = observer(function Indicator(): ReactNode {
  const { reading, problem } = useStore(Door);
  const { colors, dp } = useTheme();
  const [readings, setReadings] = useState<readonly Reading[]>([]);
  if (reading && reading !== readings.at(-1)) setReadings([...readings, reading].slice(-SHOWN));
  const opened = readings.slice(-FLASH).some(({ triggered }) => triggered);
  const state = problem ? 'noCamera' : !reading ? 'noReading' : opened ? 'opened' : 'watching';
  return (
    <Card style={state === 'opened' && { backgroundColor: colors.hues.green.tint }}>
      <Row>
        <IconDisc {...LOOKS[state]} size={dp(84)} solid={state === 'opened'} />
        <Column gap="none" grow>
          <LiveText size="title" weight="bold" tone={state === 'opened' ? 'green' : 'text'}>
            {say[state]}
          </LiveText>
          {reading && !problem && <Text size="label">{say.reading(reading.level, reading.threshold)}</Text>}
        </Column>
      </Row>
      <Trace readings={readings} />
      {problem ? (
        <CameraProblem />
      ) : (
        <Text size="label" tone="muted">
          {say.hint}
        </Text>
      )}
    </Card>
  );
});

const useStyles = themedStyles(({ colors, dp }) => ({
  trace: {
    height: dp(180),
    flexDirection: 'row',
    padding: dp(10),
    borderRadius: dp(16),
    backgroundColor: colors.background,
  },
  slot: { flex: 1, justifyContent: 'flex-end' },
  bar: { marginHorizontal: dp(2), borderRadius: dp(4), backgroundColor: colors.outline },
  seen: { backgroundColor: colors.accent },
  triggered: { backgroundColor: colors.hues.green.solid },
  mark: { position: 'absolute', width: '100%', height: 3, backgroundColor: colors.hues.orange.solid },
}));
