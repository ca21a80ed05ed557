import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import { Door } from '../../board/door/door';
import { doorWords as say } from '../../i18n/en/door';
import { Card } from '../../ui/Box';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Tuning } from './Tuning';

const WHITE = 255;

const Indicator = observer(function Indicator(): ReactNode {
  const { reading } = useStore(Door);
  const { colors } = useTheme();
  const left = `${Math.min(((reading?.threshold ?? 0) / WHITE) * 100, 99)}%` as const;
  return (
    <Card style={reading?.triggered && { backgroundColor: colors.hues.green.tint }}>
      <Text size="hero" weight="bold" tone={reading?.triggered ? 'green' : 'text'} aria-live="polite">
        {!reading ? say.noReading : reading.triggered ? say.opened : say.watching}
      </Text>
      <View>
        <Progress label={say.level} value={(reading?.level ?? 0) / WHITE} />
        {reading && (
          <View style={{ position: 'absolute', left, top: -8, bottom: -8, width: 4, backgroundColor: colors.danger }} />
        )}
      </View>
      {reading && <Text size="label">{say.reading(reading.level, reading.threshold)}</Text>}
      <Text size="label" tone="muted">
        {say.hint}
      </Text>
    </Card>
  );
});

export function DoorTest(): ReactNode {
  const door = useStore(Door);
  useEffect(() => {
    door.test(true);
    return () => door.test(false);
  }, [door]);
  return (
    <Screen back scroll title={say.test}>
      <Indicator />
      <Card>
        <Tuning />
      </Card>
    </Screen>
  );
}
