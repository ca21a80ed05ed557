import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import Download from 'lucide-react-native/icons/download';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Agenda } from '../../../board/calendar/agenda';
import { useStore } from '../../../board/context';
import { agendaWords as say } from '../../../i18n/en/agenda';
import { words } from '../../../i18n/en/common';
import { useGo } from '../../../ui/navigation';
import { useTheme } from '../../../ui/theme';
import { Tile, TileHint, roomIn, type TileSize } from '../../../ui/Tile';
import { spoken } from '../entry';
import { DayLines, useDayFit } from './DayLines';
import type { Fit, Line } from './fit';
import { Invitation, invitationHeight } from './Invitation';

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
  const go = useGo();
  const room = roomIn(theme, size);
  const fit = useDayFit(room);
  const agenda = useStore(Agenda);
  const bare = fit.free && fit.tomorrow.length + fit.hidden === 0;
  const invites = bare && agenda.onlyBirthdays;
  return (
    <>
      <Tile
        {...size}
        label={labelOf(fit)}
        place={say.calendar}
        title={words.today}
        icon={CalendarDays}
        tone="blue"
        onPress={() => go.to('Calendar', { view: 'today' })}
      >
        {bare ? (
          <TileHint
            large
            icon={Coffee}
            color="orange"
            title={say.noEvents}
            room={room.height - (invites ? invitationHeight(theme) : theme.gap)}
          />
        ) : (
          <DayLines fit={fit} />
        )}
      </Tile>
      {invites && <Invitation icon={Download} label={say.importCalendar} onPress={() => go.to('Import')} />}
    </>
  );
});
