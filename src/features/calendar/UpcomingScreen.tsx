import Cake from 'lucide-react-native/icons/cake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { Agenda } from '../../board/calendar/agenda';
import { useStore } from '../../board/context';
import { People } from '../../board/people/people';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { daysBetween } from '../../domain/dates';
import { agendaWords } from '../../i18n/en/agenda';
import { calendarWords as say } from '../../i18n/en/calendar';
import { describeRule } from '../../i18n/en/repeats';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Icon } from '../../ui/Icon';
import { List, byPlace } from '../../ui/List';
import { useLocale } from '../../ui/locale';
import { namedByContent } from '../../ui/namedByContent';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { entryOf } from './entry';
import { Badges, Mark, unmarked } from './marks';

const UpcomingRow = observer(function UpcomingRow({ one }: { one: Occurrence }): ReactNode {
  const { wording, today } = useLocale();
  const { colors, dp, fonts, phone } = useTheme();
  const styles = useStyles();
  const go = useGo();
  const { event, startDate } = one;
  const entry = entryOf(one, startDate, wording, useStore(People).among(event.people));
  const days = daysBetween(today, startDate);
  const count = agendaWords.inDays(days);
  const date = wording.date(startDate, startDate.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full');
  const repeats = event.kind === 'event' && event.rrule !== null && describeRule(event.rrule, event.date, wording);
  const about = [date, entry.age || (entry.when !== agendaWords.allDay && entry.when), !phone && repeats]
    .filter(Boolean)
    .join(' · ');
  const soon = days <= 1;
  return (
    <Press
      label={[event.title, about, count, ...entry.people.map(({ name }) => name)].join(', ')}
      onPress={() => go.to('EventEditor', { id: event.id, occurrence: one.seriesDate })}
      style={styles.row}
      {...namedByContent}
    >
      <Mark entry={entry} size={Math.max(32, dp(52))} />
      <Column gap="none" grow>
        <Row gap="half">
          <Text weight="medium" lines={2} style={styles.title}>
            {event.title}
          </Text>
          {event.pinned && <Icon icon={Pin} tone="muted" size={fonts.label.fontSize} />}
          <Badges people={unmarked(entry)} size={fonts.label.lineHeight} most={phone ? 2 : 5} />
        </Row>
        <Text size="caption" tone="muted" lines={2}>
          {about}
        </Text>
      </Column>
      <Text
        size={phone ? 'label' : 'body'}
        weight="bold"
        tone={event.color}
        style={[styles.count, soon && { backgroundColor: colors.hues[event.color].tint }]}
      >
        {count}
      </Text>
    </Press>
  );
});

const renderRow = ({ item }: { item: Occurrence }): ReactElement => <UpcomingRow one={item} />;

const Rows = observer(function Rows(): ReactNode {
  const { upcoming } = useStore(Agenda);
  const go = useGo();
  if (upcoming.length > 0) return <List data={upcoming} renderItem={renderRow} keyExtractor={byPlace} />;
  return (
    <Empty icon={Hourglass} color="purple" title={say.nothingUpcoming} hint={say.upcomingHint}>
      <Button icon={Cake} label={agendaWords.addBirthday} onPress={() => go.to('EventEditor', { kind: 'birthday' })} />
    </Empty>
  );
});

export function UpcomingScreen(): ReactNode {
  const go = useGo();
  return (
    <Screen
      title={agendaWords.upcoming}
      actions={<Button kind="primary" icon={Plus} label={say.addEvent} onPress={() => go.to('EventEditor')} />}
    >
      <Rows />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, dp, gap, half }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    marginBottom: half,
    paddingHorizontal: gap,
    paddingVertical: dp(12),
    borderRadius: dp(20),
    backgroundColor: colors.surface,
  },
  title: { flexShrink: 1 },
  count: { paddingHorizontal: dp(14), paddingVertical: dp(6), borderRadius: dp(14), overflow: 'hidden' },
}));
