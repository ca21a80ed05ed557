import { computed, computedStruct, makeObservable } from 'mobx';
import { dutiesOn, inDayOrder, type Duty } from '../../domain/chores/duties';
import type { Household } from '../../domain/chores/turns';
import { toDay, type CivilDate } from '../../domain/dates';
import type { Chore, Tick } from '../../domain/records/chores';
import type { Person } from '../../domain/records/people';
import type { Board } from '../board';
import { Holidays } from '../calendar/holidays';
import { People } from '../people/people';

export interface Progress {
  readonly person: Person;
  readonly done: number;
  readonly total: number;
}

/** Who does what on a day. It only reads, and is all that Home needs of the chores. */
export class Rota {
  constructor(private readonly board: Board) {
    makeObservable(this, { inUse: computed, all: computed, household: computed, progressToday: computedStruct });
  }

  get inUse(): boolean {
    return !this.board.preferences.settings.hideChores && this.board.records.chores.all.length > 0;
  }

  get all(): Chore[] {
    return inDayOrder(this.board.records.chores.all);
  }

  get household(): Household {
    const present = new Set(this.board.records.people.all.map(({ id }) => id));
    return { isHoliday: this.board.get(Holidays).isHoliday, isPresent: (id) => present.has(id) };
  }

  /** Those who have something to do today. */
  get progressToday(): Progress[] {
    const duties = this.dutiesOn(this.board.clock.today);
    return this.board.get(People).all.flatMap((person) => {
      const own = duties.filter(({ personId }) => personId === person.id);
      return own.length > 0 ? { person, done: own.filter(({ done }) => done).length, total: own.length } : [];
    });
  }

  ticksOn(date: CivilDate): readonly Tick[] {
    return this.board.records.choreDays.get(date)?.ticks ?? [];
  }

  dutiesOn(date: CivilDate, chores: readonly Chore[] = this.all): Duty[] {
    return dutiesOn(toDay(date), chores, this.ticksOn(date), this.household);
  }
}
