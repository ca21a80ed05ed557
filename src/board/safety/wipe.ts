import { action, makeObservable, observableRef } from 'mobx';
import type { Board } from '../board';

export const WIPE_SECONDS = 20;

/** "Wipe the screen": a short while in which touches do nothing. It needs no PIN. */
export class Wipe {
  /** 0 while the screen is in use. */
  secondsLeft = 0;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly board: Board) {
    makeObservable<Wipe, 'countTo'>(this, { secondsLeft: observableRef, countTo: action });
    board.onClose(() => clearTimeout(this.timeout));
  }

  start(): void {
    if (this.secondsLeft === 0) this.countTo(this.board.system.monotonic() + WIPE_SECONDS * 1000);
  }

  private countTo(end: number): void {
    const left = Math.round(end - this.board.system.monotonic());
    this.secondsLeft = Math.max(0, Math.ceil(left / 1000));
    this.board.presence.touch();
    if (left > 0) this.timeout = setTimeout(() => this.countTo(end), left % 1000 || 1000);
  }
}
