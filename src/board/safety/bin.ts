import type { TableName } from '../../domain/records/tables';
import { NOT_SAVED, type Board, type Outcome, type Plan } from '../board';
import { Lock } from './lock';
import type { Receipt, RecentlyDeleted } from './recentlyDeleted';

export interface Deed {
  /** What Recently deleted calls it: "Dentist", "3 done items from Shopping". */
  readonly name: string;
  /** The table that it is mainly about, which picks its icon. */
  readonly table: TableName;
  /** The message beside Undo. By default: Deleted “name”. */
  readonly message?: string;
  /** It deletes nothing but old history, to make room, so Recently deleted never lists it. */
  readonly unlisted?: boolean;
  /** Set by a restore. */
  readonly wholeBoard?: boolean;
}

/** The way in to Undo and Recently deleted. Home's stores import it, so the work is in a module that loads later. */
export class Bin {
  constructor(private readonly board: Board) {}

  /** Commits a deletion or reset: asks the child lock, keeps what went in Recently deleted, and offers Undo. */
  async discard<P = never>(deed: Deed, plan: Plan<P>): Promise<Outcome<P>> {
    const lock = this.board.get(Lock);
    // With no lock there is no waiting, so that commands keep the order in which they were given.
    if (lock.record && !(await lock.allow())) return { ok: false, problem: NOT_SAVED };
    return this.commit(deed, plan, true);
  }

  /** The same without the child lock, for an import or "Tick everything sent". Listed only if it deleted something. */
  undoable<P = never>(deed: Deed, plan: Plan<P>): Promise<Outcome<P>> {
    return this.commit(deed, plan, false);
  }

  private async list(): Promise<RecentlyDeleted> {
    return this.board.get((await import('./recentlyDeleted')).RecentlyDeleted);
  }

  private async commit<P>(deed: Deed, plan: Plan<P>, deleting: boolean): Promise<Outcome<P>> {
    let receipt = null as Receipt | null;
    const outcome = await this.board.commit<P>(async (writes) => {
      const problem = await plan(writes);
      const refused = problem !== undefined && problem !== null;
      receipt = refused ? null : await (await this.list()).file(deed, writes, deleting);
      return problem;
    });
    if (!receipt) return outcome;
    if (!outcome.ok) return deleting ? (await this.list()).insteadForGood(deed, plan, receipt.changes) : outcome;
    receipt.announce();
    return { ok: true, changes: receipt.changes };
  }
}
