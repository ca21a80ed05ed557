import { action, makeObservable, observableRef, reaction } from 'mobx';
import { MINUTE_MS } from '../domain/dates';
import type { Board } from './board';

/** Whether anyone is using the board. When nobody is, the slide show runs. */
export class Presence {
  idle = false;
  /** How many forms hold unsaved changes. */
  drafts = 0;
  private holds = 0;
  private lastTouch: number;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly board: Board) {
    makeObservable<Presence, 'addDrafts'>(this, {
      idle: observableRef,
      drafts: observableRef,
      rest: action,
      wake: action,
      addDrafts: action,
    });
    this.lastTouch = board.system.monotonic();
  }

  /** Starts the idle countdown. */
  start(): void {
    const { board } = this;
    board.onClose(
      reaction(
        () => [board.preferences.settings.idleMinutes, this.idle],
        () => this.check(),
        { fireImmediately: true },
      ),
    );
    // Coming back to the app, or from one of the system's pickers, is somebody at the board.
    board.onClose(
      reaction(
        () => board.clock.foreground,
        () => {
          this.touch();
          // On iOS the waiting timeout is a wall-clock date, and the clock may have been put back meanwhile.
          this.check();
        },
      ),
    );
    board.onClose(() => clearTimeout(this.timeout));
  }

  /** Called on every touch and key, so it only notes the time. */
  touch(): void {
    this.lastTouch = this.board.system.monotonic();
  }

  /** How long nobody has touched the board, or waited for a long job. */
  quietMs(): number {
    return this.holds > 0 ? 0 : this.board.system.monotonic() - this.lastTouch;
  }

  /** Starts the slide show now. */
  rest(): void {
    this.board.notices.answer(false);
    this.idle = true;
  }

  wake(): void {
    this.touch();
    this.idle = false;
  }

  /** Keeps the slide show away while a long job runs or a picker is open. */
  async during<T>(job: () => Promise<T>): Promise<T> {
    this.holds++;
    try {
      return await job();
    } finally {
      this.holds--;
      this.touch();
    }
  }

  /** Marks a form as unsaved until the returned function is called. */
  holdDraft(): () => void {
    this.addDrafts(1);
    return () => this.addDrafts(-1);
  }

  private addDrafts(count: number): void {
    this.drafts += count;
  }

  private check(): void {
    clearTimeout(this.timeout);
    if (this.idle) return;
    if (this.holds > 0) this.touch();
    const left =
      this.lastTouch + this.board.preferences.settings.idleMinutes * MINUTE_MS - this.board.system.monotonic();
    if (left > 0) this.timeout = setTimeout(() => this.check(), left);
    else this.rest();
  }
}
