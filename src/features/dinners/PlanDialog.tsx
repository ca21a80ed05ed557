import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useDraft, useStore } from '../../board/context';
import { Dinners } from '../../board/dinners/dinners';
import { addDays, type CivilDate } from '../../domain/dates';
import { daysToMoveTo, ideasMatching } from '../../domain/dinners/menu';
import { words } from '../../i18n/en/common';
import { dinnerWords as say } from '../../i18n/en/dinners';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { Field } from '../../ui/Field';
import { useLocale } from '../../ui/locale';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useOnce } from '../../ui/useOnce';
import { lookOfMeal } from './mealLooks';

const IDEAS_SHOWN = 15;

interface PlanDialogProps {
  date: CivilDate;
  week: readonly CivilDate[];
  onClose: () => void;
}

export const PlanDialog = observer(function PlanDialog({ date, week, onClose }: PlanDialogProps): ReactNode {
  const { records } = useBoard();
  const dinners = useStore(Dinners);
  const { today, weekStart, wording } = useLocale();
  const dinner = records.dinners.get(date);
  const [typed, setTyped] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [moving, setMoving] = useState(false);
  useDraft(Boolean(typed));

  const closeIfDone = ({ ok }: { ok: boolean }): unknown => ok && onClose();

  async function plan(name: string): Promise<void> {
    const outcome = await dinners.plan(date, name);
    if (outcome.ok) onClose();
    else if (outcome.problem.code !== 'notSaved') setProblem(words.textProblem(outcome.problem, say.aMeal));
  }

  // A second swap would undo the first.
  const move = useOnce((to: CivilDate) => dinners.move(date, to).then(closeIfDone));
  const clear = useOnce(async () => dinner && closeIfDone(await dinners.clear(dinner)));

  if (moving && dinner) {
    const dayName = (day: CivilDate): string =>
      day === today ? say.tonight : day === addDays(today, 1) ? words.tomorrow : wording.date(day, 'weekday');
    return (
      <Dialog key="move" title={say.moveTitle(dinner.name)} onClose={() => setMoving(false)}>
        {daysToMoveTo(date, week[0] ?? date, today, weekStart).map((other) => {
          const taken = records.dinners.get(other);
          return (
            other !== date && (
              <LinkRow
                key={other}
                label={`${dayName(other)} ${wording.date(other, 'brief')}`}
                detail={taken && say.swapsWith(taken.name)}
                onPress={() => move(other)}
              />
            )
          );
        })}
      </Dialog>
    );
  }

  const name = typed ?? dinner?.name ?? '';
  const ideas = ideasMatching(dinners.ideas, typed ?? '');
  // With nothing to pick from, typing is the only way on.
  const typeFirst = dinners.ideas.length === 0;
  return (
    <Dialog
      wide={!typeFirst}
      hasField={typeFirst}
      title={say.dinnerOn(wording.date(date, 'long'))}
      onClose={onClose}
      actions={
        <>
          {dinner && (
            <>
              <Button grow kind="danger" label={say.clear} onPress={clear} />
              <Button grow icon={ArrowUpDown} label={say.move} onPress={() => setMoving(true)} />
            </>
          )}
          <DialogActions onCancel={onClose} confirm={words.save} onConfirm={() => void plan(name)} />
        </>
      }
    >
      <TextField
        label={say.dinner}
        placeholder={typeFirst ? undefined : say.typeOrPick}
        autoFocus={typeFirst}
        selectTextOnFocus
        returnKeyType="done"
        value={name}
        problem={problem}
        onChange={(text) => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={() => void plan(name)}
      />
      {ideas.length > 0 && (
        <Field label={typed ? say.matches : say.ideas}>
          <Row gap="half" wrap>
            {ideas.slice(0, IDEAS_SHOWN).map((idea) => (
              <Button
                key={idea.key}
                icon={lookOfMeal(idea.name).icon}
                label={idea.name}
                onPress={() => void plan(idea.name)}
              />
            ))}
          </Row>
          {ideas.length > IDEAS_SHOWN && (
            <Text size="caption" tone="muted">
              {say.moreIdeas(ideas.length - IDEAS_SHOWN)}
            </Text>
          )}
        </Field>
      )}
    </Dialog>
  );
});
