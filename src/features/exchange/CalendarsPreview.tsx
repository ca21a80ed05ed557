import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import type { CalendarChoice, CalendarImport } from '../../board/exchange/calendarImport';
import { Calendars, checkName } from '../../board/exchange/calendars';
import { nextOccurrence, occurrencesBetween } from '../../domain/calendar/occurrences';
import { addDays } from '../../domain/dates';
import { blankEvent, type Source } from '../../domain/exchange/incoming';
import { exchangeWords as say } from '../../i18n/en/exchange';
import { Card, Column } from '../../ui/Box';
import { Choice } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { useLocale } from '../../ui/locale';
import { Toggle } from '../../ui/rows';
import { Columns } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CalendarFields } from './CalendarFields';
import { Listing, Remarks } from './Listing';
import { PreviewScreen } from './PreviewScreen';

const SOON_DAYS = 31;

interface PartProps {
  job: CalendarImport;
  choice: CalendarChoice;
  onChange: (change: Partial<CalendarChoice>) => void;
}

function Changes({ job, choice: { incoming, targetId, includeOld }, onChange }: PartProps): ReactNode {
  const { wording, today } = useLocale();
  const { zone } = useBoard().clock;
  const merge = useMemo(() => job.preview({ incoming, targetId, includeOld }), [job, incoming, targetId, includeOld]);
  // What is about to happen is what the family will recognise, so it comes first.
  const added = useMemo(() => {
    const soon = occurrencesBetween(merge.added, today, addDays(today, SOON_DAYS), { zone });
    return [...new Set([...soon.map(({ event }) => event), ...merge.added])];
  }, [merge, today, zone]);

  function describe(source: Source): [string, string] {
    const event = blankEvent('', source, 0);
    const next = (from: string): ReturnType<typeof nextOccurrence> =>
      nextOccurrence(event, from, addDays(from, 366), { zone });
    const { startDate, startTime } = next(today) ?? next(source.date) ?? { startDate: source.date, startTime: null };
    const repeats = source.rrule !== null || source.extraDates.length > 0;
    return [
      source.title,
      [wording.date(startDate, 'medium'), startTime && wording.time(startTime), repeats && say.repeats]
        .filter(Boolean)
        .join(' · '),
    ];
  }

  const nothing = merge.added.length + merge.changed.length + merge.removed.length === 0;
  return (
    <Card gap="half">
      {nothing && <Text weight="medium">{say.nothingNew}</Text>}
      <Listing open icon={CircleMinus} tone="danger" heading={say.removed} items={merge.removed} describe={describe} />
      <Listing open icon={CirclePlus} tone="green" heading={say.added} items={added} describe={describe} />
      <Listing open icon={RefreshCw} tone="accent" heading={say.changed} items={merge.changed} describe={describe} />
      <Listing icon={Pencil} tone="purple" heading={say.kept} items={merge.kept} describe={describe} />
      <Listing icon={CircleCheck} tone="muted" heading={say.deleted} items={merge.deleted} describe={describe} />
      <Remarks remarks={incoming.remarks} />
      {merge.unchanged > 0 && (
        <Text size="label" tone="muted">
          {say.unchanged(merge.unchanged)}
        </Text>
      )}
      {(merge.old > 0 || includeOld) && (
        <Toggle
          label={say.includeOld}
          detail={say.old(includeOld ? incoming.events.filter(({ old }) => old).length : merge.old)}
          value={includeOld}
          onChange={(on) => onChange({ includeOld: on })}
        />
      )}
    </Card>
  );
}

const Settings = observer(function Settings({ choice, onChange }: Omit<PartProps, 'job'>): ReactNode {
  const { all } = useStore(Calendars);
  const options = all.map(({ id, name }, index) => {
    const namesakes = all.slice(0, index).filter((other) => other.name === name).length;
    return { value: id, label: say.asUpdate(namesakes > 0 ? `${name} (${namesakes + 1})` : name) };
  });
  function chooseTarget(targetId: string | null): void {
    if (targetId === choice.targetId) return;
    const { name, color, personId } = all.find(({ id }) => id === targetId) ?? choice.fresh;
    onChange({ targetId, name, color, personId });
  }
  return (
    <Card>
      <CalendarFields draft={choice} onChange={onChange} />
      {all.length > 0 && (
        <Field label={say.target}>
          <Choice
            wrap
            label={say.target}
            options={[{ value: null, label: say.asNew }, ...options]}
            value={choice.targetId}
            onChange={chooseTarget}
          />
        </Field>
      )}
    </Card>
  );
});

export function CalendarsPreview({ job }: { job: CalendarImport }): ReactNode {
  const [suggested] = useState(() => job.suggestions());
  const [choices, setChoices] = useState(suggested);
  const included = choices.filter((choice) => choice.included);
  const ready = included.length > 0 && included.every(({ name }) => !checkName(name));
  return (
    <PreviewScreen edited={choices !== suggested} ready={ready} store={() => job.store(choices)}>
      {choices.map((choice, index) => {
        const onChange = (change: Partial<CalendarChoice>): void =>
          setChoices((all) => all.map((one, at) => (at === index ? { ...one, ...change } : one)));
        return (
          <Column key={choice.incoming.name}>
            {choices.length > 1 && (
              <Card>
                <Toggle
                  label={say.include(choice.incoming.name)}
                  value={choice.included}
                  onChange={(on) => onChange({ included: on })}
                />
              </Card>
            )}
            {choice.included && (
              <Columns>
                <Settings choice={choice} onChange={onChange} />
                <Changes job={job} choice={choice} onChange={onChange} />
              </Columns>
            )}
          </Column>
        );
      })}
    </PreviewScreen>
  );
}
