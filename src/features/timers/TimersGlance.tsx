import Pause from 'lucide-react-native/icons/pause';
import TimerIcon from 'lucide-react-native/icons/timer';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Timers } from '../../board/timers/timers';
import { MOST_TIMERS, isPaused } from '../../domain/timers';
import { timerName } from '../../i18n/en/timerTile';
import { Column, Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Digits } from './Digits';
import { TapForSound } from './TapForSound';

export const TimersGlance = observer(function TimersGlance({ large }: { large: boolean }): ReactNode {
  const { all, needsTap } = useStore(Timers);
  const timers = all.slice(0, MOST_TIMERS);
  const { fonts, width } = useTheme();
  const name = large ? 'title' : 'body';
  if (timers.length === 0) return null;
  return (
    <Column gap="half">
      {timers.map((timer) => (
        <Row key={timer.id}>
          <Icon icon={isPaused(timer) ? Pause : TimerIcon} tone="orange" size={fonts[name].fontSize} />
          <Digits timer={timer} size={fonts[timers.length > 1 ? 'hero' : 'timer'].fontSize} width={width * 0.2} />
          <Text size={name} weight="medium" tone="orange" lines={1} style={SHRINK}>
            {timerName(timer)}
          </Text>
        </Row>
      ))}
      {needsTap && <TapForSound />}
    </Column>
  );
});

const SHRINK = { flexShrink: 1 };
