import { useState, type ReactNode } from 'react';
import { useBoard, useDraft, useStore } from '../../board/context';
import { Roster } from '../../board/people/roster';
import { PEOPLE_LIMITS, freeColor, tidyPerson, type PersonDraft, type PersonProblem } from '../../domain/people/people';
import { firstCharacters } from '../../domain/text';
import { words } from '../../i18n/en/common';
import { peopleWords as say } from '../../i18n/en/people';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { ColorPicker } from '../../ui/ColorPicker';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { PersonBadge } from '../../ui/PersonBadge';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { useOnce } from '../../ui/useOnce';

/** Edits the person with this id, or adds one. */
export function PersonDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { records, notices } = useBoard();
  const roster = useStore(Roster);
  const { target } = useTheme();
  const [person] = useState(() => records.people.get(id));
  const [others] = useState(() => records.people.all.filter((other) => other !== person));
  const [opened] = useState<PersonDraft>(() => person ?? { name: '', initial: '', color: freeColor(others) });
  const [draft, setDraft] = useState(opened);
  const [problem, setProblem] = useState<PersonProblem | null>(null);
  useDraft(draft !== opened);

  function change(changes: Partial<PersonDraft>): void {
    setDraft({ ...draft, ...changes });
    setProblem(null);
  }

  const save = useOnce(async () => {
    const outcome = await roster.save(id, draft, opened);
    if (outcome.ok) onClose();
    else if (outcome.problem.code !== 'notSaved') setProblem(outcome.problem);
  });
  const remove = useOnce(async () => {
    if (!person) return;
    const question = {
      title: say.confirmRemove(person.name),
      detail: say.keepsEvents,
      confirm: say.remove,
      danger: true,
    };
    if ((await notices.confirm(question)) && (await roster.remove(person)).ok) onClose();
  });

  const initial = firstCharacters(tidyPerson(draft, others).initial, PEOPLE_LIMITS.initial);
  const problemWith = (field: PersonProblem['field']): string | null =>
    problem?.field === field ? say.problem(problem) : null;
  const actions = (
    <>
      {person && <Button grow kind="danger" label={say.remove} onPress={remove} />}
      <DialogActions onCancel={onClose} confirm={words.save} onConfirm={save} />
    </>
  );
  return (
    <Dialog title={person ? say.edit : say.add} hasField={!person} onClose={onClose} actions={actions}>
      <TextField
        label={say.name}
        autoFocus={!person}
        autoCapitalize="words"
        value={draft.name}
        problem={problemWith('name')}
        onChange={(name) => change({ name })}
        onSubmitEditing={() => save()}
      />
      <Row>
        <TextField
          grow
          label={say.initial}
          placeholder={initial}
          value={draft.initial}
          problem={problemWith('initial')}
          onChange={(typed) => change({ initial: typed })}
          onSubmitEditing={() => save()}
        />
        <PersonBadge person={{ initial, color: draft.color }} size={target * 1.5} />
      </Row>
      <ColorPicker value={draft.color} onChange={(color) => change({ color })} />
    </Dialog>
  );
}
