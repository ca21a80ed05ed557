import type { Board } from '../board';

// PLACEHOLDER
export class Lock {
  constructor(readonly board: Board) {}

  /** Asks for the PIN if the child lock is on and shut. False if it was not given. */
  async allow(): Promise<boolean> {
    return true;
  }
}
