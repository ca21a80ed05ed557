import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { partsOf, weekdayOf, type CivilDate } from '../../domain/dates';
import type { CalendarDay } from '../../domain/events/agenda';
import { calendarWords as say } from '../../i18n/en/calendar';
import { useLocale } from '../../ui/locale';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';

interface DayCellProps {
  day: CalendarDay;
  chosen: boolean;
  /** It belongs to the month before or after. */
  outside?: boolean;
  /** Heads a column of the week: it names its weekday. */
  named?: boolean;
  dots: boolean;
  onPress: (date: CivilDate) => void;
}

const MOST_DOTS = 4;

export const DayCell = memo(function DayCell({ day, chosen, outside, named, dots, onPress }: DayCellProps): ReactNode {
  const { wording, today } = useLocale();
  const { hues } = useTheme().colors;
  const styles = useStyles();
  const { date, occurrences } = day;
  const holiday = occurrences.some(({ event }) => event.schoolHoliday);
  const isToday = date === today;
  const weekday = named && wording.weekday(weekdayOf(date), 'shortWeekday');
  const label = [
    weekday && `${weekday} ${partsOf(date).day}`,
    say.day(wording.date(date, 'full'), occurrences.length),
    holiday && say.schoolHoliday,
    chosen && say.chosen,
  ];
  return (
    <Press
      label={label.filter(Boolean).join(', ')}
      aria-current={isToday ? 'date' : undefined}
      onPress={() => onPress(date)}
      style={[styles.cell, !outside && styles.inside, holiday && styles.holiday, chosen && styles.chosen]}
    >
      {named && (
        <Text size="caption" weight="medium" tone={isToday ? 'accent' : 'muted'} lines={1}>
          {weekday}
        </Text>
      )}
      <Text
        center
        weight={isToday ? 'bold' : outside ? 'regular' : 'medium'}
        tone={isToday ? 'onSolid' : outside ? 'muted' : 'text'}
        style={isToday && styles.today}
      >
        {partsOf(date).day}
      </Text>
      {dots && (
        <View style={styles.dots}>
          {occurrences.slice(0, MOST_DOTS).map(({ event }, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index === MOST_DOTS - 1 && occurrences.length > MOST_DOTS && styles.several,
                { backgroundColor: hues[event.color].solid },
              ]}
            />
          ))}
        </View>
      )}
    </Press>
  );
});

const useStyles = themedStyles(({ colors, dp, fonts }) => {
  const dot = dp(12);
  return {
    cell: {
      flex: 1,
      minWidth: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: dp(4),
      paddingVertical: dp(2),
      borderRadius: dp(16),
      borderWidth: 3,
      borderColor: 'transparent',
    },
    inside: { backgroundColor: colors.surface },
    holiday: { backgroundColor: colors.hues.gold.tint },
    chosen: { borderColor: colors.accent },
    today: {
      minWidth: fonts.body.lineHeight * 1.3,
      borderRadius: fonts.body.lineHeight / 2,
      overflow: 'hidden',
      backgroundColor: colors.accent,
    },
    dots: { flexDirection: 'row', gap: dp(3), height: dot },
    dot: { width: dot, height: dot, borderRadius: dot },
    several: { width: dot * 1.6 },
  };
});
