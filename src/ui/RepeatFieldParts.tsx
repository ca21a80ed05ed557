import type { ReactNode } from 'react';
import { parseRule } from '../domain/calendar/rule';
import { addMonths, type CivilDate } from '../domain/dates';
import { REPEAT_LIMITS, landingsFor, ruleFor, type Repeat } from '../domain/events/repeats';
import { toggled } from '../domain/toggled';
import { describeDays, repeatWords as say } from '../i18n/en/repeats';
import { Row } from './Box';
import { Chip, Choice } from './Choice';
import { DateField } from './DateField';
import { Field } from './Field';
import { useLocale } from './locale';
import { Stepper } from './rows';

interface PartProps {
  repeat: Repeat;
  start: CivilDate;
  onChange: (changes: Partial<Repeat>) => void;
}

export function RepeatDays(props: PartProps): ReactNode {
  const { freq, interval } = props.repeat;
  return (
    <>
      <Stepper
        label={say.every}
        value={interval}
        min={1}
        max={REPEAT_LIMITS.interval}
        format={(value) => say.interval(value, freq)}
        onChange={(value) => props.onChange({ interval: value })}
      />
      {freq !== 'DAILY' && (
        <Field label={say.on}>{freq === 'WEEKLY' ? <Weekdays {...props} /> : <Landings {...props} />}</Field>
      )}
    </>
  );
}

function Weekdays({ repeat: { weekdays }, onChange }: PartProps): ReactNode {
  const { wording, weekStart } = useLocale();
  function toggle(weekday: number): void {
    const next = toggled(weekdays, weekday);
    if (next.length > 0) onChange({ weekdays: next });
  }
  return (
    <Row gap="half" wrap role="group" aria-label={say.on}>
      {Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7).map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={wording.weekday(weekday)}
          text={wording.weekday(weekday, 'shortWeekday')}
          on={weekdays.includes(weekday)}
          onPress={() => toggle(weekday)}
          style={WEEKDAY}
        />
      ))}
    </Row>
  );
}

const WEEKDAY = { width: '22%', paddingHorizontal: 0 } as const;

function Landings({ repeat, start, onChange }: PartProps): ReactNode {
  const { wording } = useLocale();
  const options = landingsFor(start)
    .map((landing) => {
      const rule = parseRule(ruleFor({ ...repeat, landing }, start));
      return { value: landing, label: (rule && describeDays(rule, start, wording)) ?? '' };
    })
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index);
  return (
    <Choice
      wrap
      label={say.on}
      options={options}
      value={repeat.landing}
      onChange={(landing) => onChange({ landing })}
    />
  );
}

type Ending = keyof typeof say.endings;
const ENDINGS = Object.entries(say.endings).map(([value, label]) => ({ value: value as Ending, label }));

export function RepeatEnding({ repeat: { freq, count, until }, start, onChange }: PartProps): ReactNode {
  const choose = (ending: Ending): void =>
    onChange({
      count: ending === 'count' ? (count ?? 10) : null,
      until: ending === 'until' ? (until ?? addMonths(start, freq === 'YEARLY' ? 60 : 3)) : null,
    });
  return (
    <>
      <Field label={say.ends}>
        <Choice
          label={say.ends}
          options={ENDINGS}
          value={count ? 'count' : until ? 'until' : 'never'}
          onChange={choose}
        />
      </Field>
      {until && (
        <DateField label={say.lastDay} value={until} min={start} onChange={(day) => onChange({ until: day })} />
      )}
      {count && (
        <Stepper
          label={say.times}
          value={count}
          min={1}
          max={REPEAT_LIMITS.count}
          onChange={(times) => onChange({ count: times })}
        />
      )}
    </>
  );
}
