import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import Download from 'lucide-react-native/icons/download';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Agenda } from '../../../board/calendar/agenda';
import { useStore } from '../../../board/context';
import { agendaWords as say } from '../../../i18n/en/agenda';
import { words } from '../../../i18n/en/common';
import { Button } from '../../../ui/Button';
import { IconDisc } from '../../../ui/IconDisc';
import { useGo } from '../../../ui/navigation';
import { Text } from '../../../ui/Text';
import { themedStyles, useTheme } from '../../../ui/theme';
import { Tile, roomIn, type TileSize } from '../../../ui/Tile';
import { spoken } from '../entry';
import { DayLines, useDayFit } from './DayLines';
import type { Fit, Line } from './fit';

function labelOf({ today, tomorrow, hidden, free }: Fit & { free: boolean }): string {
  const said = (lines: readonly Line[]): string[] =>
    lines.map(({ entry, over }) => (over ? `${spoken(entry)}, ${say.finished}` : spoken(entry)));
  const next = tomorrow.length > 0 ? [words.tomorrow, ...said(tomorrow)] : [];
  const parts = [
    say.calendar,
    words.today,
    free && say.noEvents,
    ...said(today),
    ...next,
    hidden > 0 && words.more(hidden),
  ];
  return parts.filter(Boolean).join('. ');
}

export const TodayTile = observer(function TodayTile(size: TileSize): ReactNode {
  const theme = useTheme();
  const { dp, fonts, half, pad, target } = theme;
  const styles = useStyles();
  const go = useGo();
  const room = roomIn(theme, size);
  const fit = useDayFit(room);
  const invites = useStore(Agenda).isEmpty;
  // The invitations keep to the lower half, so that a tap in the middle still opens the calendar.
  const stacked = room.width < fonts.label.fontSize * 26 && target * 2 + half + pad < size.height / 2;
  const icons = stacked || room.width >= fonts.label.fontSize * 26;
  const taken = invites ? (stacked ? target * 2 + half : target) + half : 0;
  const disc = Math.min(dp(104), room.height - taken - fonts.title.lineHeight - half * 3);
  return (
    <>
      <Tile
        {...size}
        label={labelOf(fit)}
        place={say.calendar}
        title={words.today}
        icon={CalendarDays}
        tone="accent"
        onPress={() => go.to('Calendar', { view: 'today' })}
      >
        {fit.free && fit.tomorrow.length + fit.hidden === 0 ? (
          <View style={[styles.free, { marginBottom: taken || pad }]}>
            {disc >= dp(56) && <IconDisc icon={Coffee} color="orange" size={disc} />}
            <Text size="title" weight="medium" center>
              {say.noEvents}
            </Text>
          </View>
        ) : (
          <DayLines fit={fit} />
        )}
      </Tile>
      {invites && (
        <View style={[styles.invitations, !stacked && styles.across]}>
          <Button
            icon={icons ? Cake : undefined}
            label={say.addBirthday}
            onPress={() => go.to('EventEditor', { kind: 'birthday' })}
            style={!stacked && styles.share}
          />
          <Button
            icon={icons ? Download : undefined}
            label={say.importCalendar}
            onPress={() => go.to('Import')}
            style={!stacked && styles.share}
          />
        </View>
      )}
    </>
  );
});

const useStyles = themedStyles(({ half, pad }) => ({
  free: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: half },
  invitations: { position: 'absolute', left: pad, right: pad, bottom: pad, gap: half },
  across: { flexDirection: 'row' },
  share: { flex: 1, paddingHorizontal: half },
}));
