import { NOT_SAVED, type Board, type NotSaved, type Outcome, type Plan } from '../board';
import { Bin, type Deed } from '../safety/bin';

/**
 * Commits a plan that may write over something. If `loss` finds that it does, the plan counts as a deletion, with the
 * child lock, Recently deleted and Undo. `loss` is asked inside the writer, so a quick second tap cannot slip past it.
 */
export async function overwrite<P>(board: Board, loss: () => Deed | null, plan: Plan<P>): Promise<Outcome<P>> {
  let deed = null as Deed | null;
  const outcome = await board.commit<P | NotSaved>(async (writes) => {
    const problem = await plan(writes);
    deed = problem ? null : loss();
    return deed ? NOT_SAVED : problem;
  });
  return deed ? board.get(Bin).discard(deed, plan) : outcome;
}
