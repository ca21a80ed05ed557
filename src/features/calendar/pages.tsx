import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Agenda } from '../../board/calendar/agenda';
import { useStore } from '../../board/context';
import { People } from '../../board/people/people';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { addMonths, monthGrid, startOfMonth, startOfWeek, weekdayOf, type CivilDate } from '../../domain/dates';
import { calendarWords as say } from '../../i18n/en/calendar';
import { words } from '../../i18n/en/common';
import { useLocale } from '../../ui/locale';
import { namedByContent } from '../../ui/namedByContent';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme, type TextSize, type Theme } from '../../ui/theme';
import { widthOf } from '../../ui/Tile';
import { DayCell } from './DayCell';
import { entryOf, keyOf, spoken } from './entry';
import { Badges } from './marks';
import { useDays } from './useDays';

interface PageProps {
  /** Any day of the page. */
  date: CivilDate;
  chosen: CivilDate | null;
  people: readonly string[];
  onPick: (date: CivilDate) => void;
  onOpen: (one: Occurrence) => void;
}

/** Once a month has been drawn, the next is worked out. */
const LOOK_AHEAD_MS = 250;

export const MonthPage = observer(function MonthPage({ date, chosen, people, onPick }: PageProps): ReactNode {
  const { wording, weekStart } = useLocale();
  const styles = useStyles();
  const grid = monthGrid(date, weekStart);
  const days = useDays(grid[0] ?? date, grid.length, people);
  const agenda = useStore(Agenda);
  const month = startOfMonth(date);
  useEffect(() => {
    const next = monthGrid(addMonths(month, 1), weekStart);
    const timeout = setTimeout(() => agenda.between(next[0] ?? month, next.at(-1) ?? month), LOOK_AHEAD_MS);
    return () => clearTimeout(timeout);
  }, [agenda, month, weekStart]);
  const weeks = Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
  return (
    <ScrollView contentContainerStyle={styles.month}>
      <View style={styles.row} aria-hidden>
        {grid.slice(0, 7).map((day, index) => (
          <Text key={index} size="caption" weight="medium" tone="muted" center grow lines={1}>
            {wording.weekday(weekdayOf(day), 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={[styles.row, styles.week]}>
          {week.map((day, column) => (
            <DayCell
              key={column}
              dots
              day={day}
              chosen={day.date === chosen}
              outside={startOfMonth(day.date) !== month}
              onPress={onPick}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
});

const EventCard = observer(function EventCard({
  one,
  date,
  onOpen,
}: Pick<PageProps, 'date' | 'onOpen'> & { one: Occurrence }): ReactNode {
  const { colors, dp, fonts, portrait, width } = useTheme();
  const styles = useStyles();
  const { title, color, people } = one.event;
  const entry = entryOf(one, date, useLocale().wording, useStore(People).among(people));
  const lead = entry.age || entry.start;
  const inside = portrait ? width / 7 - dp(24) : (width - fonts.caption.fontSize * 6.2) / 7 - dp(36);
  const places = Math.floor((inside - widthOf(lead, fonts.caption.fontSize)) / fonts.caption.lineHeight);
  const longestWord = (at: TextSize): number =>
    Math.max(...title.split(/[\s-]/).map((word) => widthOf(word, fonts[at].fontSize)));
  // A word too long for the column gets smaller, then is cut short rather than split over two lines.
  const size = portrait || longestWord('label') > inside ? 'caption' : 'label';
  // One place cannot hold a badge and "+2".
  const most = places >= Math.min(entry.people.length, 2) ? places : 0;
  return (
    <Press
      label={spoken(entry)}
      onPress={() => onOpen(one)}
      style={[styles.card, { backgroundColor: colors.hues[color].tint }]}
      {...namedByContent}
    >
      <View style={styles.cardTop}>
        <Text size="caption" weight="bold" tone={color} lines={1} style={styles.shrink}>
          {lead}
        </Text>
        {most > 0 && <Badges people={entry.people} size={fonts.caption.lineHeight} most={most} />}
      </View>
      <Text size={size} weight="medium" lines={longestWord(size) > inside ? 1 : 2}>
        {title}
      </Text>
    </Press>
  );
});

/** How many cards a day's column shows whole, with room for "+2 more" when that is not all. */
function cardsThatFit({ dp, fonts, gap, height, portrait, target }: Theme, total: number): number {
  const page = height - target * 2 - gap * 4;
  const room = (portrait ? (page - target - gap * 2) * 0.6 : page) - target - gap;
  const card = fonts.caption.lineHeight + fonts[portrait ? 'caption' : 'label'].lineHeight * 2 + dp(20);
  return total * card <= room ? total : Math.max(1, Math.floor((room - target) / card));
}

/** A phone's columns are too narrow for words, so they hold dots. */
export const WeekPage = observer(function WeekPage({ date, chosen, people, onPick, onOpen }: PageProps): ReactNode {
  const { wording, weekStart } = useLocale();
  const theme = useTheme();
  const styles = useStyles();
  const days = useDays(startOfWeek(date, weekStart), 7, people);
  const narrow = theme.phone && theme.portrait;
  return (
    <View style={styles.page}>
      <View style={styles.row}>
        {days.map((day, column) => (
          <DayCell key={column} named dots={narrow} day={day} chosen={day.date === chosen} onPress={onPick} />
        ))}
      </View>
      {!narrow && (
        <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={[styles.row, styles.columns]}>
          {days.map(({ date: day, occurrences }, column) => {
            const shown = occurrences.slice(0, cardsThatFit(theme, occurrences.length));
            const more = words.more(occurrences.length - shown.length);
            return (
              <View key={column} style={styles.column}>
                {shown.map((one) => (
                  <EventCard key={keyOf(one)} one={one} date={day} onOpen={onOpen} />
                ))}
                {shown.length < occurrences.length && (
                  <Press
                    label={say.moreOn(more, wording.date(day, 'weekday'))}
                    onPress={() => onPick(day)}
                    style={styles.more}
                  >
                    <Text size="caption" weight="bold" tone="accent" center>
                      {more}
                    </Text>
                  </Press>
                )}
              </View>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors, dp, portrait, target }) => {
  const seam = dp(4);
  return {
    page: { flex: 1, gap: seam },
    month: { flexGrow: 1, gap: seam },
    row: { flexDirection: 'row', gap: seam },
    week: { flexGrow: 1, minHeight: target },
    columns: { flexGrow: 1 },
    column: { flex: 1, gap: seam, padding: seam, borderRadius: dp(16), backgroundColor: colors.surface },
    card: { paddingHorizontal: dp(portrait ? 4 : 10), paddingVertical: dp(8), borderRadius: dp(12) },
    cardTop: { flexDirection: 'row', justifyContent: 'space-between' },
    shrink: { flexShrink: 1 },
    more: { justifyContent: 'center' },
  };
});
