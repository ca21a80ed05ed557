import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoard } from '../../board/context';
import { minutesOf } from '../../domain/dates';
import { Row } from '../../ui/Box';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** Against burn-in, it goes round the corners, this many minutes in each. */
const MINUTES_A_CORNER = 5;

export const ClockPanel = observer(function ClockPanel({
  large,
  children,
}: {
  large: boolean;
  children?: ReactNode;
}): ReactNode {
  const { minute } = useBoard().clock;
  const { wording, today } = useLocale();
  const { dp, gap, half, insets, pad, portrait, radius, target } = useTheme();
  const { digits, period } = wording.clock(minute);
  const corner = Math.floor(minutesOf(minute) / MINUTES_A_CORNER) % 4;
  const place = {
    padding: dp(28) + Math.max(insets.top, insets.left, insets.right, insets.bottom),
    // Clear of the arrows.
    ...(!large && !portrait && { marginHorizontal: target - dp(20) }),
    justifyContent: corner < 2 ? 'flex-end' : 'flex-start',
    alignItems: corner % 3 === 0 ? 'flex-start' : 'flex-end',
  } as const;
  const size = large
    ? ({ width: portrait ? '94%' : '70%' } as const)
    : ({ width: portrait ? '72%' : '40%', backgroundColor: 'rgba(0,0,0,0.66)' } as const);
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable, place]}>
      <View style={[styles.panel, size, { gap, padding: pad, borderRadius: radius }]}>
        <View>
          <Row gap="none" style={{ alignItems: 'baseline', gap: half }}>
            <Text size={large ? 'giant' : 'clock'} weight="bold">
              {digits}
            </Text>
            {period !== '' && (
              <Text size="body" tone="muted">
                {period}
              </Text>
            )}
          </Row>
          <Text size={large ? 'hero' : 'body'} weight="medium">
            {wording.date(today, 'long')}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  panel: { maxHeight: '100%', overflow: 'hidden' },
});
