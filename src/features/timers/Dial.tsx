import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import type { Timer } from '../../domain/records/timers';
import { isPaused, shareLeft } from '../../domain/timers';
import { useTheme } from '../../ui/theme';
import { Digits, useTimeFor } from './Digits';

interface DialProps {
  timer: Timer;
  size: number;
}

const Ring = observer(function Ring({ timer, size }: DialProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = size * 0.055;
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg width={size} height={size}>
      <Circle {...circle} stroke={colors.raised} />
      <Circle
        {...circle}
        stroke={isPaused(timer) ? colors.outline : colors.hues.orange.solid}
        strokeLinecap="round"
        strokeDasharray={`${length * shareLeft(timer, useTimeFor(timer))} ${length}`}
      />
    </Svg>
  );
});

/** The digits, inside a ring that empties. */
export const Dial = ({ timer, size }: DialProps): ReactNode => (
  <View style={[styles.dial, { width: size, height: size }]}>
    <View aria-hidden style={styles.ring}>
      <Ring timer={timer} size={size} />
    </View>
    <Digits timer={timer} size={size * 0.29} width={size * 0.82} />
  </View>
);

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
