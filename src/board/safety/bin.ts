import type { Records, TableName } from '../../domain/records/tables';
import { NOT_SAVED, type Board, type Outcome, type Plan } from '../board';
import { Lock } from './lock';

export interface Deed {
  /** What Recently deleted calls it: "Dentist", "3 done items from Shopping". */
  readonly name: string;
  /** The table that it is mainly about, which picks its icon. */
  readonly table: TableName;
  /** The message beside Undo. By default: Deleted “name”. */
  readonly message?: string;
}

// PLACEHOLDER
export class Bin {
  constructor(private readonly board: Board) {}

  /** Commits a deletion or reset: asks the child lock, keeps what went in Recently deleted, and offers Undo. */
  async discard<P = never>(deed: Deed, plan: Plan<P>): Promise<Outcome<P>> {
    if (!(await this.board.get(Lock).allow())) return { ok: false, problem: NOT_SAVED };
    return this.undoable(deed, plan);
  }

  /** The same without the child lock, for an import or "Tick everything sent". Listed only if it deleted something. */
  undoable<P = never>(_deed: Deed, plan: Plan<P>): Promise<Outcome<P>> {
    return this.board.commit(plan);
  }

  /** Every record of a table that Undo or Recently deleted could still bring back. Rejects if unsure. */
  async kept<T extends TableName>(_table: T): Promise<Records[T][]> {
    return [];
  }
}
