import Cake from 'lucide-react-native/icons/cake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Agenda } from '../../../board/calendar/agenda';
import { useStore } from '../../../board/context';
import type { Occurrence } from '../../../domain/calendar/occurrences';
import { daysBetween } from '../../../domain/dates';
import { COUNTDOWNS } from '../../../domain/events/agenda';
import { agendaWords as say } from '../../../i18n/en/agenda';
import { words } from '../../../i18n/en/common';
import { Icon } from '../../../ui/Icon';
import { useLocale } from '../../../ui/locale';
import { useGo } from '../../../ui/navigation';
import { Text } from '../../../ui/Text';
import { themedStyles, useTheme, type Theme } from '../../../ui/theme';
import { Tile, TileHint, roomIn, widthOf, type TileSize } from '../../../ui/Tile';
import { ageText, keyOf } from '../entry';
import { Invitation, invitationHeight } from './Invitation';

/** With no more countdowns than this, there is room to ask for another. */
const FEW = 2;

interface Row {
  readonly one: Occurrence;
  readonly days: number;
  /** Empty when it would crowd out the name. */
  readonly age: string;
  /** The largest size at which the title fits on a line. */
  readonly fits: 'body' | 'label' | null;
}

function rowOf({ dp, fonts }: Theme, one: Occurrence, days: number, width: number): Row {
  const count =
    days === 1
      ? widthOf(words.tomorrow, fonts.label.fontSize)
      : widthOf(`${days}`, fonts.title.fontSize) + fonts.caption.fontSize * 2.5;
  const room = width - fonts.label.fontSize - count - dp(32);
  const fitsAt = (size: 'body' | 'label', age: string): boolean =>
    widthOf(one.event.title, fonts[size].fontSize) + widthOf(age, fonts.caption.fontSize) <= room;
  const age = fitsAt('label', ageText(one)) ? ageText(one) : '';
  return { one, days, age, fits: fitsAt('body', age) ? 'body' : fitsAt('label', age) ? 'label' : null };
}

function Countdown({ row, small, height }: { row: Row; small: boolean; height: number }): ReactNode {
  const { colors, fonts } = useTheme();
  const styles = useStyles();
  const { one, days, age, fits } = row;
  const { title, color, kind, pinned } = one.event;
  const icon = kind === 'birthday' ? Cake : pinned ? Pin : null;
  const twoLines = !fits && height >= fonts.caption.lineHeight * 2;
  const size = twoLines ? 'caption' : small || !fits ? 'label' : 'body';
  return (
    <View style={[styles.row, { height }]}>
      <View style={styles.mark}>
        {icon ? (
          <Icon icon={icon} tone={color} size={fonts.label.fontSize} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors.hues[color].solid }]} />
        )}
      </View>
      <View style={styles.name}>
        <Text size={size} weight="medium" lines={size === 'caption' ? 2 : 1} style={styles.shrink}>
          {title}
        </Text>
        {age !== '' && (
          <Text size="caption" weight="medium" tone="muted">
            {age}
          </Text>
        )}
      </View>
      {days === 1 ? (
        <Text size="label" weight="bold" tone={color}>
          {words.tomorrow}
        </Text>
      ) : (
        <Text size="title" weight="bold" tone={color} style={{ lineHeight: height }}>
          {days}
          <Text size="caption" tone="muted">{` ${say.days}`}</Text>
        </Text>
      )}
    </View>
  );
}

export const CountdownsTile = observer(function CountdownsTile(size: TileSize): ReactNode {
  const { countdowns } = useStore(Agenda);
  const { today } = useLocale();
  const go = useGo();
  const theme = useTheme();
  const room = roomIn(theme, size);
  const rows = countdowns.map((one) => rowOf(theme, one, daysBetween(today, one.startDate), room.width));
  const small = rows.some(({ fits }) => fits === 'label');
  const said = rows.map(({ one, days, age }) => `${`${one.event.title} ${age}`.trim()} – ${say.daysLeft(days)}`);
  const label = [say.upcoming, ...(said.length > 0 ? said : [say.noCountdowns])].join('. ');
  return (
    <>
      <Tile
        {...size}
        label={label}
        title={say.upcoming}
        icon={Hourglass}
        tone="purple"
        onPress={() => go.to('Upcoming')}
      >
        {rows.map((row) => (
          <Countdown key={keyOf(row.one)} row={row} small={small} height={Math.floor(room.height / COUNTDOWNS)} />
        ))}
        {rows.length === 0 && (
          <TileHint icon={Cake} color="pink" title={say.noCountdowns} room={room.height - invitationHeight(theme)} />
        )}
      </Tile>
      {rows.length <= FEW && (
        <Invitation
          kind={rows.length === 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label={say.addBirthday}
          onPress={() => go.to('EventEditor', { kind: 'birthday' })}
        />
      )}
    </>
  );
});

const useStyles = themedStyles(({ dp, fonts, half }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: dp(10) },
  mark: { width: fonts.label.fontSize + 2, alignItems: 'center' },
  dot: { width: dp(14), height: dp(14), borderRadius: dp(7) },
  name: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: half },
  shrink: { flexShrink: 1 },
}));
