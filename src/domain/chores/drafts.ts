import type { CivilDate } from '../dates';
import type { Chore, Reward } from '../records/chores';
import { checkText, oneLine, type TextProblem } from '../text';

export const CHORE_LIMITS = { chores: 60, title: 40, stars: 5, reward: 40, goal: 999 } as const;

export interface ChoreDraft extends Omit<Chore, 'id' | 'turn' | 'position'> {
  /** Who the parent says goes next. Null leaves the next turn with whoever has it. */
  readonly next: string | null;
}

export type RewardDraft = Omit<Reward, 'id'>;

export type ChoreProblem = TextProblem | { code: 'nobody' } | { code: 'full'; limit: number };

export const newChoreDraft = (today: CivilDate): ChoreDraft => ({
  title: '',
  icon: 'other',
  date: today,
  rrule: 'FREQ=DAILY',
  skipsHolidays: false,
  time: null,
  stars: 1,
  people: [],
  takesTurns: true,
  next: null,
});

export const draftOfChore = ({ id, turn, position, ...chore }: Chore): ChoreDraft => ({ ...chore, next: null });

export function checkChore(draft: ChoreDraft, isPresent: (personId: string) => boolean): ChoreProblem | null {
  return (
    checkText(oneLine(draft.title), CHORE_LIMITS.title) ?? (draft.people.some(isPresent) ? null : { code: 'nobody' })
  );
}

export const checkReward = ({ title }: RewardDraft): TextProblem | null =>
  checkText(oneLine(title), CHORE_LIMITS.reward);
