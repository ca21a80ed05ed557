import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../../board/context';
import { People } from '../../../board/people/people';
import { ruleOf } from '../../../domain/calendar/rule';
import { newDraft, type EventDraft } from '../../../domain/events/drafts';
import { REMINDER_CHOICES } from '../../../domain/events/reminders';
import { editorWords as say } from '../../../i18n/en/eventEditor';
import { Card, Column } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Choice';
import { Dialog } from '../../../ui/Dialog';
import { useLocale } from '../../../ui/locale';
import { useGo } from '../../../ui/navigation';
import { PeoplePicker } from '../../../ui/PeoplePicker';
import { PickerField } from '../../../ui/PickerField';
import { RepeatField } from '../../../ui/RepeatField';
import { Toggle } from '../../../ui/rows';
import { Problem } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { problemWith, type FieldsProps } from './fields';

/** Whether anything is set that the simple editor would hide. */
export function usesMore(draft: EventDraft): boolean {
  const { place, note, reminder, pinned, schoolHoliday, skipsHolidays } = draft;
  const repeats = draft.kind === 'event' && ruleOf(draft) !== null && draft.rrule !== 'FREQ=YEARLY';
  return Boolean(repeats || place || note || reminder !== null || pinned || schoolHoliday || skipsHolidays);
}

export const WhoField = observer(function WhoField({ draft, onChange }: FieldsProps): ReactNode {
  const people = useStore(People);
  const go = useGo();
  function choose(chosen: string[]): void {
    // Until a colour is chosen, an event takes its first person's.
    const usual = people.among(draft.people)[0]?.color ?? newDraft(draft.date, draft.kind).color;
    const color = draft.color === usual ? (people.among(chosen)[0]?.color ?? usual) : draft.color;
    onChange({ people: chosen, color });
  }
  return (
    <PeoplePicker label={say.people} people={people.all} chosen={draft.people} onChange={choose}>
      {people.all.length === 0 && <Button icon={Plus} label={say.addPeople} onPress={() => go.to('People')} />}
    </PeoplePicker>
  );
});

export function DetailFields({ draft, problem, onChange }: FieldsProps): ReactNode {
  return (
    <Card>
      <TextField
        label={say.place}
        value={draft.place ?? ''}
        problem={problemWith('place', problem)}
        onChange={(place) => onChange({ place: place || null })}
      />
      <TextField
        multiline
        label={say.note}
        placeholder={draft.kind === 'event' ? say.noteHint : undefined}
        value={draft.note ?? ''}
        problem={problemWith('note', problem)}
        onChange={(note) => onChange({ note: note || null })}
      />
    </Card>
  );
}

function ReminderField({ draft, onChange }: Omit<FieldsProps, 'problem'>): ReactNode {
  const { wording } = useLocale();
  const allDay = draft.allDay || draft.kind === 'birthday';
  const said = (minutes: number | null): string =>
    minutes === null ? say.noReminder : say.reminderAt(minutes, allDay, wording);
  const choices = [...new Set([null, ...REMINDER_CHOICES[allDay ? 'allDay' : 'timed'], draft.reminder])];
  return (
    <PickerField label={say.reminder} shown={said(draft.reminder)} unset={draft.reminder === null} icon={Bell}>
      {(close) => (
        <Dialog title={say.reminder} onClose={close}>
          <Column gap="half" role="radiogroup" aria-label={say.reminder}>
            {choices.map((reminder) => (
              <Chip
                key={reminder}
                role="radio"
                label={said(reminder)}
                on={reminder === draft.reminder}
                onPress={() => {
                  onChange({ reminder });
                  close();
                }}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </PickerField>
  );
}

export function OptionFields({ draft, problem, onChange }: FieldsProps): ReactNode {
  const isEvent = draft.kind === 'event';
  const holiday = draft.allDay && draft.schoolHoliday;
  return (
    <Card>
      {isEvent && (
        <RepeatField
          label={say.repeats}
          start={draft.date}
          rrule={draft.rrule}
          onChange={(rrule) => onChange({ rrule })}
        />
      )}
      <Problem>{problemWith('rrule', problem)}</Problem>
      {isEvent && (draft.rrule !== null || draft.skipsHolidays) && !holiday && (
        <Toggle
          label={say.skipsHolidays}
          detail={say.skipsHolidaysDetail}
          value={draft.skipsHolidays}
          onChange={(skipsHolidays) => onChange({ skipsHolidays })}
        />
      )}
      <ReminderField draft={draft} onChange={onChange} />
      <Toggle label={say.pin} detail={say.pinDetail} value={draft.pinned} onChange={(pinned) => onChange({ pinned })} />
      {isEvent && draft.allDay && (
        <Toggle
          label={say.schoolHoliday}
          detail={say.schoolHolidayDetail}
          value={draft.schoolHoliday}
          onChange={(schoolHoliday) => onChange({ schoolHoliday })}
        />
      )}
    </Card>
  );
}
