import Coffee from 'lucide-react-native/icons/coffee';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Agenda } from '../../board/calendar/agenda';
import { useStore } from '../../board/context';
import { People } from '../../board/people/people';
import type { Occurrence } from '../../domain/calendar/occurrences';
import type { CivilDate } from '../../domain/dates';
import type { Opened } from '../../domain/events/series';
import { agendaWords } from '../../i18n/en/agenda';
import { calendarWords as say } from '../../i18n/en/calendar';
import { words } from '../../i18n/en/common';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { List, byPlace } from '../../ui/List';
import { useLocale } from '../../ui/locale';
import { namedByContent } from '../../ui/namedByContent';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { entryOf, keyOf, spoken } from './entry';
import { Badges, Mark, unmarked } from './marks';
import { SwipeRow } from './SwipeRow';
import { useDeleteEvent } from './useDeleteEvent';

interface RowProps {
  one: Occurrence;
  day: CivilDate;
  large?: boolean;
  onOpen: (one: Occurrence) => void;
  onDelete: (opened: Opened) => void;
}

const EventRow = observer(function EventRow({ one, day, large, onOpen, onDelete }: RowProps): ReactNode {
  const { wording, today } = useLocale();
  const { dp, fonts } = useTheme();
  const styles = useStyles();
  const agenda = useStore(Agenda);
  const { event } = one;
  const entry = entryOf(one, day, wording, useStore(People).among(event.people));
  const over = day === today && agenda.over.some((other) => keyOf(other) === entry.key);
  const remove = (): void => onDelete({ event, date: one.seriesDate });
  return (
    <SwipeRow onSwipe={remove}>
      {(swiping) => (
        <View style={styles.row}>
          <Press
            label={over ? `${spoken(entry)}, ${agendaWords.finished}` : spoken(entry)}
            onPress={() => swiping() || onOpen(one)}
            style={styles.event}
            {...namedByContent}
          >
            <Mark entry={entry} size={Math.max(32, dp(large ? 56 : 44))} />
            <Column gap="none" grow>
              <Text
                size={large ? 'title' : 'body'}
                weight={over ? 'regular' : 'medium'}
                tone={over ? 'muted' : 'text'}
                lines={3}
              >
                {event.title}
              </Text>
              <Row gap="half" wrap>
                <Text
                  size={large ? 'label' : 'caption'}
                  weight="bold"
                  tone={over ? 'muted' : event.color}
                  style={styles.when}
                >
                  {entry.age || entry.when}
                </Text>
                <Badges people={unmarked(entry)} size={fonts.label.lineHeight} most={6} />
              </Row>
              {entry.detail !== '' && (
                <Text size={large ? 'label' : 'caption'} tone="muted" lines={2}>
                  {entry.detail}
                </Text>
              )}
            </Column>
          </Press>
          <Button
            kind="plain"
            iconOnly
            icon={Trash}
            label={words.deleteThing(event.title)}
            onPress={() => swiping() || remove()}
          />
        </View>
      )}
    </SwipeRow>
  );
});

interface DayListProps extends Pick<RowProps, 'day' | 'large' | 'onOpen'> {
  occurrences: readonly Occurrence[];
  filtered: boolean;
}

/** A day's events, to open or delete. It fills the height that it is given. */
export function DayList({ day, occurrences, large, filtered, onOpen }: DayListProps): ReactNode {
  const { today } = useLocale();
  const { phone } = useTheme();
  const styles = useStyles();
  const [askToDelete, dialog] = useDeleteEvent();
  const renderRow = useCallback(
    ({ item }: { item: Occurrence }) => (
      <EventRow one={item} day={day} large={large && !phone} onOpen={onOpen} onDelete={askToDelete} />
    ),
    [day, large, phone, onOpen, askToDelete],
  );
  const nothing = filtered ? say.nothingFor : day === today ? agendaWords.noEvents : say.nothing;
  return (
    <Column grow>
      {occurrences.length > 0 ? (
        <List data={occurrences} renderItem={renderRow} keyExtractor={byPlace} />
      ) : large ? (
        <Empty icon={Coffee} color="orange" title={nothing} hint={say.nothingHint} />
      ) : (
        <Text size="label" tone="muted" style={styles.nothing}>
          {nothing}
        </Text>
      )}
      {dialog}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, dp, gap, half }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: dp(4),
    borderRadius: dp(20),
    backgroundColor: colors.surface,
  },
  event: { flex: 1, flexDirection: 'row', alignItems: 'center', gap, paddingLeft: gap, paddingVertical: dp(12) },
  when: { flexShrink: 1 },
  nothing: { paddingHorizontal: half },
}));
