import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { checkName, type CalendarDraft } from '../../board/exchange/calendars';
import { People } from '../../board/people/people';
import { words } from '../../i18n/en/common';
import { exchangeWords as say } from '../../i18n/en/exchange';
import { ColorPicker } from '../../ui/ColorPicker';
import { PeoplePicker } from '../../ui/PeoplePicker';
import { TextField } from '../../ui/TextField';

interface CalendarFieldsProps {
  draft: CalendarDraft;
  onChange: (change: Partial<CalendarDraft>) => void;
}

export const CalendarFields = observer(function CalendarFields({ draft, onChange }: CalendarFieldsProps): ReactNode {
  const people = useStore(People);
  const problem = checkName(draft.name);
  function choosePerson(ids: string[]): void {
    const [person] = people.among(ids);
    onChange({ personId: person?.id ?? null, color: person?.color ?? draft.color });
  }
  return (
    <>
      <TextField
        label={say.name}
        value={draft.name}
        onChange={(name) => onChange({ name })}
        problem={problem && words.textProblem(problem, say.aName)}
      />
      {people.all.length > 0 && (
        <PeoplePicker
          single
          label={say.person}
          people={people.all}
          chosen={draft.personId ? [draft.personId] : []}
          onChange={choosePerson}
        />
      )}
      <ColorPicker value={draft.color} onChange={(color) => onChange({ color })} />
    </>
  );
});
