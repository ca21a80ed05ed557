import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Aisles } from '../../board/lists/aisles';
import { Lists, type ItemEdit } from '../../board/lists/lists';
import { People } from '../../board/people/people';
import { changesIn } from '../../domain/edits';
import type { ListItem } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { Choice } from '../../ui/Choice';
import { DateField } from '../../ui/DateField';
import { Field } from '../../ui/Field';
import { PeoplePicker } from '../../ui/PeoplePicker';
import { RenameDialog } from './RenameDialog';

export const ItemDialog = observer(function ItemDialog({
  item,
  onClose,
}: {
  item: ListItem;
  onClose: () => void;
}): ReactNode {
  const lists = useStore(Lists);
  const aisles = useStore(Aisles);
  const people = useStore(People).all;
  const grouped = useBoard().preferences.settings.groupByAisle && item.list === 'shopping';
  const [edits, setEdits] = useState<Omit<ItemEdit, 'text'>>({});
  const change = (more: typeof edits): void => setEdits({ ...edits, ...more });
  const { personId, dueDate } = { ...item, ...edits };
  const options = aisles.all.map(({ id, name }) => ({ value: id, label: name }));

  const plans = item.list === 'todo' && (
    <>
      {people.length > 0 && (
        <PeoplePicker
          single
          label={say.who}
          people={people}
          chosen={personId ? [personId] : []}
          onChange={([id]) => change({ personId: id ?? null })}
        />
      )}
      <DateField
        label={say.due}
        value={dueDate}
        onChange={(date) => change({ dueDate: date })}
        onClear={() => change({ dueDate: null })}
      />
    </>
  );
  const aisleChoice = (text: string): ReactNode => (
    <Field label={say.aisle}>
      <Choice
        wrap
        label={say.aisle}
        options={options}
        value={edits.aisleId ?? aisles.idFor(text)}
        onChange={(aisleId) => change({ aisleId })}
      />
    </Field>
  );

  return (
    <RenameDialog
      wide={grouped}
      title={say.editItem}
      label={say.item}
      text={item.text}
      changed={Object.keys(edits).length > 0}
      onSave={(text) => lists.edit(item.id, changesIn<ItemEdit>({ ...edits, text }, item))}
      onDelete={() => lists.remove(item)}
      onClose={onClose}
    >
      {(text) => (grouped ? aisleChoice(text) : plans)}
    </RenameDialog>
  );
});
