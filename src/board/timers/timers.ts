import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Timer } from '../../domain/records/timers';
import { isRinging } from '../../domain/timers';
import type { Board } from '../board';

/** The timers as the family sees them. `TimerControls` changes them. */
export class Timers {
  /**
   * Ringing and dismissing cannot wait for storage, which may be full. This holds what a stored record has become
   * (null if dismissed), and lapses as soon as that record is replaced.
   */
  readonly unsaved = observable.map<Timer, Timer | null>(undefined, { deep: false });
  /** A browser that has reloaded rings only after a tap. It is kept here for Home, which has to ask for one. */
  needsTap = false;

  constructor(private readonly board: Board) {
    makeObservable(this, { all: computed, ringing: computed, needsTap: observableRef });
  }

  /** Oldest first, so that a timer keeps its place. */
  get all(): readonly Timer[] {
    return this.board.records.timers.all
      .flatMap((stored) => (this.unsaved.has(stored) ? (this.unsaved.get(stored) ?? []) : stored))
      .sort((a, b) => a.createdAt - b.createdAt);
  }

  get ringing(): readonly Timer[] {
    return this.all.filter(isRinging);
  }

  get(id: string): Timer | undefined {
    return this.all.find((timer) => timer.id === id);
  }

  /** Shows a change at once, to be stored by `save`. */
  assume(id: string, next: Timer | null): void {
    const stored = this.board.records.timers.get(id);
    if (stored) runInAction(() => this.unsaved.set(stored, next));
  }

  /** Stores what has been assumed. It fails quietly, since the timers go on working and it is tried again. */
  async save(): Promise<void> {
    const { data, records } = this.board;
    const stands = (stored: Timer): boolean => records.timers.get(stored.id) === stored;
    const written = new Map<Timer, Timer | null>();
    try {
      await data.commit((writes) => {
        written.clear();
        for (const [stored, next] of this.unsaved) {
          if (!stands(stored)) continue;
          written.set(stored, next);
          if (next) writes.put('timers', next);
          else writes.remove('timers', stored.id);
        }
      });
    } catch (error) {
      console.warn('Timers not saved', error);
      return;
    }
    runInAction(() => {
      for (const [stored, next] of [...this.unsaved]) {
        if (stands(stored)) continue;
        this.unsaved.delete(stored);
        // A change made while the write was under way now applies to what was written.
        if (written.has(stored) && written.get(stored) !== next) this.assume(stored.id, next);
      }
    });
  }
}
