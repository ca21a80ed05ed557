import type { Outcome } from '../../board/board';
import { useBoard } from '../../board/context';
import type { TimerProblem } from '../../domain/timers';
import { timerWords } from '../../i18n/en/timers';

/** Why a command was refused. A failed write has been reported already. */
export const refusalIn = (outcome: Outcome<TimerProblem>): TimerProblem['code'] | null =>
  outcome.ok || outcome.problem.code === 'notSaved' ? null : outcome.problem.code;

/** Says why a one-tap command was refused. */
export function useRefusals(): (outcome: Outcome<TimerProblem>) => void {
  const { notices } = useBoard();
  return (outcome) => {
    const code = refusalIn(outcome);
    if (code) notices.warn(timerWords.problems[code]);
  };
}
