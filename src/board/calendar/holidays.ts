import { computed, makeObservable } from 'mobx';
import { holidaysOf, type Holidays as IsHoliday } from '../../domain/calendar/occurrences';
import type { Board } from '../board';

export class Holidays {
  constructor(private readonly board: Board) {
    makeObservable(this, { isHoliday: computed });
  }

  /** Says whether a day number lies in a school holiday. */
  get isHoliday(): IsHoliday {
    return holidaysOf(this.board.records.events.all);
  }
}
