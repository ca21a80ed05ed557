import { useState, type ReactNode } from 'react';
import { Chores } from '../../board/chores/chores';
import { useBoard, useDraft, useStore } from '../../board/context';
import { CHORE_LIMITS, type RewardDraft } from '../../domain/chores/drafts';
import type { Person } from '../../domain/records/people';
import { choreWords as say } from '../../i18n/en/chores';
import { words } from '../../i18n/en/common';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { Stepper } from '../../ui/rows';
import { TextField } from '../../ui/TextField';
import { PicturePicker } from './PicturePicker';
import { REWARD_PICTURES } from './pictures';

/** The suggested goal forgives a bad day or two. */
const FAIR_SHARE = 0.8;
const GOAL_WITHOUT_CHORES = 10;

export function RewardDialog({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const { records } = useBoard();
  const chores = useStore(Chores);
  const [reward] = useState(() => records.rewards.get(person.id));
  const [possible] = useState(() => chores.starsPossible(person.id));
  const goal = Math.min(Math.round(possible * FAIR_SHARE) || GOAL_WITHOUT_CHORES, CHORE_LIMITS.goal);
  const [edited, setEdited] = useState<RewardDraft | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const draft = edited ?? reward ?? { title: '', icon: 'other', goal };
  useDraft(edited !== null);

  function change(changes: Partial<RewardDraft>): void {
    setEdited({ ...draft, ...changes });
    setProblem(null);
  }

  async function save(): Promise<void> {
    const outcome = await chores.setReward(person.id, draft, reward);
    if (outcome.ok) onClose();
    else if (outcome.problem.code !== 'notSaved') setProblem(words.textProblem(outcome.problem, say.aReward));
  }

  const remove = (): void => void chores.removeReward(person).then(({ ok }) => ok && onClose());

  return (
    <Dialog
      title={say.rewardFor(person.name)}
      onClose={onClose}
      actions={
        <>
          {reward && <Button grow kind="danger" label={say.remove} onPress={remove} />}
          <DialogActions onCancel={onClose} confirm={words.save} onConfirm={() => void save()} />
        </>
      }
    >
      <TextField label={say.reward} value={draft.title} problem={problem} onChange={(title) => change({ title })} />
      <PicturePicker pictures={REWARD_PICTURES} value={draft} onChange={change} />
      <Stepper
        label={say.goal}
        detail={say.possible(person.name, possible)}
        value={draft.goal}
        min={1}
        max={CHORE_LIMITS.goal}
        onChange={(value) => change({ goal: value })}
      />
    </Dialog>
  );
}
