import { computed, makeObservable } from 'mobx';
import { byPosition } from '../../domain/order';
import type { Person } from '../../domain/records/people';
import type { Board } from '../board';

export class People {
  constructor(private readonly board: Board) {
    makeObservable(this, { all: computed });
  }

  get all(): Person[] {
    return byPosition(this.board.records.people.all);
  }

  /** The people with these ids, less any who have been removed. */
  among(ids: readonly string[]): Person[] {
    return ids.flatMap((id) => this.board.records.people.get(id) ?? []);
  }
}
