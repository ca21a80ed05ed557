import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoard } from '../../board/context';
import { Column, Row } from '../../ui/Box';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/Text';
import { fontOf, useTheme } from '../../ui/theme';
import { CARD_SHARE, marginOf, type Corner } from './corner';

interface ClockProps {
  corner: Corner;
  children?: ReactNode;
}

/** In font sizes, with a margin for wider system fonts. */
const WIDTHS = { digits: 2.85, period: 0.55 };

/** The time, as large as `most` and `width` allow. */
const Time = observer(function Time({ most, width }: { most: number; width: number }): ReactNode {
  const { digits, period } = useLocale().wording.clock(useBoard().clock.minute);
  const size = Math.min(most, width / (WIDTHS.digits + (period ? WIDTHS.period : 0)));
  return (
    <View style={[styles.time, { gap: size * 0.06 }]}>
      <Text weight="bold" style={fontOf(size)}>
        {digits}
      </Text>
      {period !== '' && (
        <Text tone="muted" weight="medium" style={fontOf(size * 0.26)}>
          {period}
        </Text>
      )}
    </View>
  );
});

/** Over a photo. Its ground is dark enough for every text colour over a white one. */
export function ClockCard({ corner, children }: ClockProps): ReactNode {
  const theme = useTheme();
  const { wording, today } = useLocale();
  const { dp, pad, portrait, phone, radius, width } = theme;
  const margin = marginOf(theme);
  const card = !portrait ? width * CARD_SHARE : phone ? width - margin * 2 : width * 0.76;
  const place = {
    padding: margin,
    justifyContent: corner.top ? 'flex-start' : 'flex-end',
    alignItems: corner.left ? 'flex-start' : 'flex-end',
  } as const;
  return (
    <View style={[styles.over, place]}>
      <Column gap="half" style={[styles.card, { width: card, padding: pad, borderRadius: radius }]}>
        <Row>
          <Time most={dp(104)} width={card * 0.56} />
          <Text size="label" weight="medium" grow style={styles.date}>
            {wording.date(today, 'long').replace(' ', '\n')}
          </Text>
        </Row>
        {children}
      </Column>
    </View>
  );
}

/** With no photo: the time beside the day's events, or above them on an upright screen. */
export function LargeClock({ corner, children }: ClockProps): ReactNode {
  const theme = useTheme();
  const { wording, today } = useLocale();
  const { dp, fonts, portrait, width } = theme;
  const margin = marginOf(theme);
  const drift = dp(24);
  const room = width - margin * 2 - drift;
  const across = corner.left ? 'row' : 'row-reverse';
  return (
    <View style={[styles.over, { padding: margin, [corner.left ? 'paddingRight' : 'paddingLeft']: margin + drift }]}>
      <View style={{ flexGrow: corner.top ? 1 : 2 }} />
      <View style={{ flexDirection: portrait ? 'column' : across, alignItems: 'center', gap: dp(32) }}>
        <View style={[styles.centred, !portrait && { width: room * 0.52 }]}>
          <Time most={fonts.giant.fontSize} width={portrait ? room : room * 0.52} />
          <Text size="hero" weight="medium" tone="accent" center>
            {wording.date(today, 'long')}
          </Text>
        </View>
        <Column style={portrait ? { width: Math.min(room, dp(680)) } : styles.rest}>{children}</Column>
      </View>
      <View style={{ flexGrow: corner.top ? 2 : 1 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden', pointerEvents: 'none' },
  card: { maxHeight: '100%', overflow: 'hidden', backgroundColor: 'rgba(13,12,11,0.84)' },
  time: { flexDirection: 'row', alignItems: 'baseline' },
  date: { textAlign: 'right' },
  centred: { alignItems: 'center' },
  rest: { flex: 1 },
});
