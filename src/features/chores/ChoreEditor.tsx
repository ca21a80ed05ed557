import { useState, type ReactNode } from 'react';
import { Chores } from '../../board/chores/chores';
import { useBoard, useDraft, useStore } from '../../board/context';
import { CHORE_LIMITS, draftOfChore, newChoreDraft } from '../../domain/chores/drafts';
import type { ChoreDraft, ChoreProblem } from '../../domain/chores/drafts';
import { reanchored } from '../../domain/events/repeats';
import { newId } from '../../domain/ids';
import { choreWords as say } from '../../i18n/en/chores';
import { Card, Row } from '../../ui/Box';
import { DateField } from '../../ui/DateField';
import { EditorActions } from '../../ui/EditorActions';
import { useGo, type ScreenProps } from '../../ui/navigation';
import { RepeatField } from '../../ui/RepeatField';
import { Stepper, Toggle } from '../../ui/rows';
import { Columns, Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { TimeField } from '../../ui/TimeField';
import { useOnce } from '../../ui/useOnce';
import { PicturePicker } from './PicturePicker';
import { CHORE_PICTURES } from './pictures';
import { WhoFields } from './WhoFields';

export function ChoreEditor({ params }: ScreenProps<'ChoreEditor'>): ReactNode {
  const { clock, notices, records } = useBoard();
  const chores = useStore(Chores);
  const { phone } = useTheme();
  const go = useGo();
  const [id] = useState(() => params.id ?? newId());
  const [chore] = useState(() => records.chores.get(id));
  const [opened] = useState(() => (chore ? draftOfChore(chore) : newChoreDraft(clock.today)));
  const [draft, setDraft] = useState(opened);
  const [problem, setProblem] = useState<ChoreProblem | null>(null);
  useDraft(JSON.stringify(draft) !== JSON.stringify(opened));

  function change(changes: Partial<ChoreDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setProblem(null);
  }

  const save = useOnce(async () => {
    const outcome = await chores.save(id, draft, opened);
    if (outcome.ok) return go.done();
    if (outcome.problem.code === 'notSaved') return;
    setProblem(outcome.problem);
    // On a phone the field at fault may be out of sight.
    if (phone) notices.warn(say.choreProblem(outcome.problem));
  });
  const remove = useOnce(async () => chore && (await chores.remove(chore)).ok && go.done());

  const message = problem && say.choreProblem(problem);
  const aboutWho = problem?.code === 'nobody';
  return (
    <Screen
      back
      scroll
      title={chore ? say.editChore : say.addChore}
      actions={<EditorActions onSave={save} deleteLabel={say.deleteChore} onDelete={chore && remove} />}
    >
      <Columns>
        <Card>
          <TextField
            label={say.name}
            placeholder={say.nameHint}
            value={draft.title}
            problem={aboutWho ? null : message}
            onChange={(title) => change({ title })}
          />
          <PicturePicker pictures={CHORE_PICTURES} value={draft} onChange={change} />
          <Stepper
            label={say.worth}
            value={draft.stars}
            min={1}
            max={CHORE_LIMITS.stars}
            onChange={(stars) => change({ stars })}
          />
        </Card>
        <>
          <Card>
            <WhoFields id={id} draft={draft} problem={aboutWho ? message : null} onChange={change} />
          </Card>
          <Card>
            <RepeatField
              label={say.repeat}
              start={draft.date}
              rrule={draft.rrule}
              onChange={(rrule) => change({ rrule })}
            />
            <Row gap="half">
              <DateField
                grow
                label={draft.rrule ? say.starts : say.day}
                value={draft.date}
                onChange={(date) => change({ date, rrule: reanchored(draft.rrule, draft.date, date) })}
              />
              <TimeField
                grow
                label={say.time}
                value={draft.time}
                onChange={(time) => change({ time })}
                onClear={() => change({ time: null })}
              />
            </Row>
            {draft.rrule && (
              <Toggle
                label={say.skipHolidays}
                detail={say.skipHolidaysDetail}
                value={draft.skipsHolidays}
                onChange={(skipsHolidays) => change({ skipsHolidays })}
              />
            )}
          </Card>
        </>
      </Columns>
    </Screen>
  );
}
