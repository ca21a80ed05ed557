import type { ReactNode } from 'react';
import { useBoard } from '../../../board/context';
import { ruleOf } from '../../../domain/calendar/rule';
import { DAY_MINUTES, addDays, minutesOf, timeOf } from '../../../domain/dates';
import { inBoardZone, withDate, withStartTime } from '../../../domain/events/drafts';
import { yearlyRule } from '../../../domain/events/repeats';
import { calendarWords } from '../../../i18n/en/calendar';
import { editorWords as say } from '../../../i18n/en/eventEditor';
import { Column, Row } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/DateField';
import { useLocale } from '../../../ui/locale';
import { Toggle } from '../../../ui/rows';
import { Problem, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { TimeField } from '../../../ui/TimeField';
import { problemWith, type FieldsProps } from './fields';

const FIRST_START = '09:00';
const ACROSS = { flexDirection: 'row' } as const;

/** `zone` is given when the times are not the board's. */
export function TimingFields({ draft, problem, zone, onChange }: FieldsProps & { zone: string | null }): ReactNode {
  const { wording } = useLocale();
  const { phone } = useTheme();
  const { clock } = useBoard();
  const { date, endDate, allDay, startTime, endTime } = draft;
  const freq = ruleOf(draft)?.freq;
  const here = zone && !allDay ? inBoardZone(draft, zone, clock.zone) : null;
  return (
    <>
      <Column gap="half" style={!phone && ACROSS}>
        <DateField grow={!phone} label={say.date} value={date} onChange={(day) => onChange(withDate(draft, day))} />
        <DateField
          grow={!phone}
          label={say.endDate}
          value={endDate}
          min={date}
          onChange={(day) => onChange({ endDate: day === date ? null : day })}
          onClear={() => onChange({ endDate: null })}
        />
      </Column>
      <Toggle
        label={say.allDay}
        value={allDay}
        onChange={(on) => onChange({ allDay: on, startTime: startTime ?? FIRST_START })}
      />
      {!allDay && (
        <Row gap="half">
          <TimeField
            grow
            label={say.starts}
            value={startTime}
            onChange={(time) => onChange(withStartTime(draft, time))}
          />
          <TimeField
            grow
            label={say.ends}
            value={endTime}
            suggested={timeOf((minutesOf(startTime ?? FIRST_START) + 60) % DAY_MINUTES)}
            onChange={(time) => onChange({ endTime: time })}
            onClear={() => onChange({ endTime: null })}
          />
        </Row>
      )}
      {zone && here?.startTime && (
        <Text size="caption" tone="muted">
          {say.inZone(zone, calendarWords.at(wording.date(here.date, 'short'), wording.time(here.startTime)))}
        </Text>
      )}
      <Problem>{problemWith('timing', problem)}</Problem>
      {problem?.code === 'endsBeforeStart' && (
        <Button label={say.endsNextDay} onPress={() => onChange({ endDate: addDays(date, 1) })} />
      )}
      {(!freq || freq === 'YEARLY') && (
        <Toggle
          label={say.yearly}
          value={freq === 'YEARLY'}
          onChange={(on) => onChange({ rrule: on ? yearlyRule(date) : null })}
        />
      )}
    </>
  );
}
