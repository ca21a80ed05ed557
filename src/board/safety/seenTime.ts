import { FIRST_UPKEEP, type Upkeep } from '../../domain/records/safety';
import type { Board, Writes } from '../board';

export const upkeepOf = (board: Board): Upkeep => board.records.upkeep.get(FIRST_UPKEEP.id) ?? FIRST_UPKEEP;

/** The time that the board has seen pass, over all its runs. It stands still while the board is off. */
export class SeenTime {
  private offset = -Infinity;

  constructor(private readonly board: Board) {
    this.now();
  }

  now(): number {
    const monotonic = this.board.system.monotonic();
    // Catching up with the stored time, never adding to it, keeps two tabs from counting double.
    this.offset = Math.max(this.offset, upkeepOf(this.board).seenMs - monotonic);
    return Math.round(monotonic + this.offset);
  }

  /** The time, stored with the rest of a plan so that a restart never finds itself before it. */
  stamp(writes: Writes): number {
    const seenMs = this.now();
    writes.put('upkeep', { ...upkeepOf(this.board), seenMs });
    return seenMs;
  }
}
