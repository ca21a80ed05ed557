import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useDraft, useStore } from '../../board/context';
import { Calendars, type CalendarDraft } from '../../board/exchange/calendars';
import { FilePicker } from '../../board/exchange/filePicker';
import type { CalendarRecord } from '../../domain/records/calendar';
import { wallClockAt } from '../../domain/zones';
import { words } from '../../i18n/en/common';
import { exchangeWords as say } from '../../i18n/en/exchange';
import { Card, Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { Empty } from '../../ui/Empty';
import { Icon } from '../../ui/Icon';
import { useLocale } from '../../ui/locale';
import { useGo } from '../../ui/navigation';
import { PersonBadge } from '../../ui/PersonBadge';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CalendarFields } from './CalendarFields';

function CalendarEditor({ calendar, onClose }: { calendar: CalendarRecord; onClose: () => void }): ReactNode {
  const calendars = useStore(Calendars);
  const [draft, setDraft] = useState<CalendarDraft>(calendar);
  useDraft(draft !== calendar);
  async function save(): Promise<void> {
    if ((await calendars.change(calendar.id, draft)).ok) onClose();
  }
  const actions = <DialogActions onCancel={onClose} confirm={words.save} onConfirm={save} />;
  return (
    <Dialog title={say.editCalendar} onClose={onClose} actions={actions}>
      <CalendarFields draft={draft} onChange={(change) => setDraft({ ...draft, ...change })} />
    </Dialog>
  );
}

const CalendarRow = observer(function CalendarRow({
  calendar,
  onEdit,
}: {
  calendar: CalendarRecord;
  onEdit: () => void;
}): ReactNode {
  const board = useBoard();
  const calendars = useStore(Calendars);
  const { wording } = useLocale();
  const { phone } = useTheme();
  const person = board.records.people.get(calendar.personId ?? '');
  const { date } = wallClockAt(Math.min(Math.max(calendar.importedAt, 0), board.clock.now()), board.clock.zone);
  return (
    <Card>
      <Row>
        {person ? <PersonBadge person={person} /> : <Icon icon={CalendarRange} tone={calendar.color} />}
        <Column gap="none" grow>
          <Text weight="medium" lines={2}>
            {calendar.name}
          </Text>
          <Text size="caption" tone="muted">
            {say.about(calendars.eventsOf(calendar.id).length, wording.date(date, 'dated'))}
          </Text>
        </Column>
        <Button
          iconOnly={phone}
          icon={Pencil}
          label={words.editThing(calendar.name)}
          text={words.edit}
          onPress={onEdit}
        />
        <Button
          iconOnly={phone}
          kind="danger"
          icon={Trash}
          label={say.removeThing(calendar.name)}
          text={say.remove}
          onPress={() => void calendars.remove(calendar)}
        />
      </Row>
    </Card>
  );
});

export const CalendarsScreen = observer(function CalendarsScreen(): ReactNode {
  const { phone } = useTheme();
  const { all } = useStore(Calendars);
  const picker = useStore(FilePicker);
  const go = useGo();
  const [editing, setEditing] = useState<CalendarRecord | null>(null);
  async function startImport(): Promise<void> {
    if (await picker.pick()) go.to('Import');
  }
  return (
    <Screen
      title={say.calendarsTitle}
      back
      scroll
      actions={<Button kind="primary" icon={FileDown} iconOnly={phone} label={say.importFile} onPress={startImport} />}
    >
      {all.length === 0 ? (
        <Empty icon={CalendarRange} title={say.noCalendars} hint={say.noCalendarsHint} />
      ) : (
        <Text size="label" tone="muted">
          {say.updateHint}
        </Text>
      )}
      {all.map((calendar) => (
        <CalendarRow key={calendar.id} calendar={calendar} onEdit={() => setEditing(calendar)} />
      ))}
      {editing && <CalendarEditor calendar={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
});
