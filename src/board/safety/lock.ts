import { action, makeObservable, observableRef, reaction } from 'mobx';
import { MINUTE_MS } from '../../domain/dates';
import { LOCK_ID, type ChildLock } from '../../domain/records/safety';
import type { Board } from '../board';

export const OPEN_MINUTES = 2;

/** Whether the child lock lets something through. `Pin` holds its commands, which Home does not need. */
export class Lock {
  /** The PIN dialog shows while this is true. */
  asking = false;
  /** Set while a guarded page is open. */
  leavePage: (() => void) | null = null;
  private waiting: ((allowed: boolean) => void) | null = null;
  private openedAt: { monotonic: number; now: number } | null = null;

  constructor(private readonly board: Board) {
    makeObservable(this, { asking: observableRef, leavePage: observableRef, ask: action, answer: action });
    board.onClose(
      reaction(
        () => board.presence.idle,
        (idle) => idle && this.shut(),
      ),
    );
    // The lock can end while its dialog is up: in another tab, or by "Forgot PIN".
    board.onClose(
      reaction(
        () => this.record,
        (record) => record ?? this.answer(false),
      ),
    );
  }

  get record(): ChildLock | undefined {
    return this.board.records.childLock.get(LOCK_ID);
  }

  /** Asks for the PIN if the child lock is on and shut. False if it was not given. */
  async allow(): Promise<boolean> {
    return !this.record || this.state() === 'open' || this.ask();
  }

  /** Asks for the PIN even if it was just given. Only the latest asker gets through, so a double tap acts once. */
  ask(): Promise<boolean> {
    this.answer(false);
    this.asking = true;
    return new Promise((resolve) => (this.waiting = resolve));
  }

  answer(allowed: boolean): void {
    const { system } = this.board;
    if (allowed) this.openedAt = { monotonic: system.monotonic(), now: system.now() };
    this.waiting?.(allowed);
    this.waiting = null;
    this.asking = false;
  }

  shut(): void {
    this.openedAt = null;
    this.answer(false);
  }

  /** Either clock can make it lapse: one stands still while the tablet sleeps, and the other can be set back. */
  state(): 'open' | 'lapsed' | 'shut' {
    const { openedAt } = this;
    const { system } = this.board;
    if (!openedAt) return 'shut';
    const age = Math.max(system.monotonic() - openedAt.monotonic, system.now() - openedAt.now);
    return age < OPEN_MINUTES * MINUTE_MS ? 'open' : 'lapsed';
  }
}
