import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard } from '../../board/context';
import type { Timer } from '../../domain/records/timers';
import { isRunning, secondsLeft, timerDigits } from '../../domain/timers';
import { Text } from '../../ui/Text';
import { fontOf } from '../../ui/theme';

/** The time to show a timer at. In an observer, it follows the seconds only while the timer runs. */
export function useTimeFor(timer: Timer): number {
  const { clock } = useBoard();
  return isRunning(timer) ? clock.second : 0;
}

/** In font sizes, with a margin for wider system fonts. */
const widthOf = (digits: string): number => [...digits].reduce((sum, sign) => sum + (sign === ':' ? 0.36 : 0.66), 0);

interface DigitsProps {
  timer: Timer;
  /** The font size, which shrinks until the digits fit `width`. */
  size: number;
  width?: number;
}

/** The time left: the only text that a second's tick redraws. */
export const Digits = observer(function Digits({ timer, size, width = Infinity }: DigitsProps): ReactNode {
  const digits = timerDigits(secondsLeft(timer, useTimeFor(timer)));
  const { fontSize } = fontOf(Math.min(size, width / widthOf(digits)));
  return (
    <Text
      role="timer"
      weight="bold"
      tone={isRunning(timer) ? 'text' : 'muted'}
      style={{ fontSize, lineHeight: Math.round(size * 1.1) }}
    >
      {digits}
    </Text>
  );
});
