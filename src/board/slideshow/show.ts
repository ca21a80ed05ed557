import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { isWithin } from '../../domain/dates';
import { byPosition } from '../../domain/order';
import type { Photo } from '../../domain/records/photos';
import type { Board } from '../board';

/** A slide takes this long to load, fade in and be seen by the camera. */
const CHANGE_MS = 2500;

/** Whose turn it is, in the slide show and on Home's panel alike. */
export class Show {
  /** Goes on without end. It starts from the clock, so that restarts do not favour the first photos. */
  turn: number;
  /** Ids of photos that could not be read. */
  readonly unavailable = observable.set<string>();
  private changedAt = -Infinity;

  constructor(private readonly board: Board) {
    this.turn = Math.floor(board.clock.now() / 1000 / board.preferences.settings.slideIntervalSec);
    makeObservable(this, {
      turn: observableRef,
      all: computed,
      readable: computed,
      asleep: computed,
      turnTo: action,
      note: action,
    });
  }

  get all(): Photo[] {
    return byPosition(this.board.records.photos.all);
  }

  get readable(): Photo[] {
    return this.all.filter(({ id }) => !this.unavailable.has(id));
  }

  get asleep(): boolean {
    const { sleepOn, sleepStart, sleepEnd } = this.board.preferences.settings;
    return sleepOn && isWithin(this.board.clock.minute, sleepStart, sleepEnd);
  }

  get changing(): boolean {
    return this.board.system.monotonic() - this.changedAt < CHANGE_MS;
  }

  photoAt(turn: number): Photo | undefined {
    return this.readable.at(turn % this.readable.length || 0);
  }

  turnTo(turn: number): void {
    this.turn = turn;
    this.changedAt = this.board.system.monotonic();
  }

  note(id: string, readable: boolean): void {
    if (readable) this.unavailable.delete(id);
    else this.unavailable.add(id);
  }
}
