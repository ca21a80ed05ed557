import { computed, makeObservable } from 'mobx';
import type { Board } from '../board';

/** What Home and the slide show need of the dinners. */
export class Tonight {
  constructor(private readonly board: Board) {
    makeObservable(this, { inUse: computed, name: computed });
  }

  get inUse(): boolean {
    return !this.board.preferences.settings.hideDinners && this.board.records.dinners.all.length > 0;
  }

  get name(): string | undefined {
    return this.inUse ? this.board.records.dinners.get(this.board.clock.today)?.name : undefined;
  }
}
