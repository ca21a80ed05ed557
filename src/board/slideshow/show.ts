import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import type { Photos } from '../../device/photos/types';
import { isWithin } from '../../domain/dates';
import { byPosition } from '../../domain/order';
import type { Photo } from '../../domain/records/photos';
import type { Board } from '../board';

/** A slide takes this long to load, fade in and be seen by the camera. */
const CHANGE_MS = 2500;
/** A power cut repeats at most this much of the show. */
const BOOKMARK_MS = 5 * 60_000;

/** Whose turn it is, in the slide show and on Home's panel alike. */
export class Show {
  /** Counts slides, up and down without end. */
  turn = 0;
  /** False until the place is known at which the last run stopped. */
  resumed = false;
  /** The file names of photos that could not be read. */
  readonly unavailable = observable.set<string>();
  /** The place is a photo and not a number, so that adding and removing others does not move it. */
  private place: Pick<Photo, 'id' | 'position'> | undefined = undefined;
  /** Kept at hand, since a page that is closing can load nothing. */
  private storage: Photos | null = null;
  private changedAt = -Infinity;
  private marked: { id?: string; at: number };

  constructor(private readonly board: Board) {
    this.marked = { at: board.system.monotonic() };
    makeObservable<Show, 'place' | 'index' | 'settle'>(this, {
      turn: observableRef,
      resumed: observableRef,
      place: observableRef,
      all: computed,
      readable: computed,
      asleep: computed,
      index: computed,
      turnTo: action,
      settle: action,
      markUnavailable: action,
      retry: action,
    });
  }

  get all(): Photo[] {
    return byPosition(this.board.records.photos.all);
  }

  get readable(): Photo[] {
    return this.all.filter(({ localUri }) => !this.unavailable.has(localUri));
  }

  get asleep(): boolean {
    const { sleepOn, sleepStart, sleepEnd } = this.board.preferences.settings;
    return sleepOn && isWithin(this.board.clock.minute, sleepStart, sleepEnd);
  }

  get changing(): boolean {
    return this.board.system.monotonic() - this.changedAt < CHANGE_MS;
  }

  photoAt(turn: number): Photo | undefined {
    return this.readable.at((this.index + turn - this.turn) % this.readable.length || 0);
  }

  turnTo(turn: number): void {
    this.place = this.photoAt(turn);
    this.turn = turn;
    this.expectChange();
    if (this.changedAt - this.marked.at >= BOOKMARK_MS) this.bookmark();
  }

  /** Tells the door trigger that the screen's own light is about to change. */
  expectChange(): void {
    this.changedAt = this.board.system.monotonic();
  }

  markUnavailable({ localUri }: Photo): void {
    this.unavailable.add(localUri);
  }

  /** A photo can fail once for want of memory, and must not be left out for months because of it. */
  retry(): void {
    this.unavailable.clear();
  }

  async resume(): Promise<void> {
    if (this.resumed) return;
    try {
      this.storage = await this.board.capability('photos');
      this.settle(await this.storage.readBookmark());
    } catch {
      this.settle(null);
    }
  }

  /** Notes the place outside the database. If that fails, the next run only starts earlier. */
  bookmark(): void {
    const id = this.place?.id;
    if (!id || id === this.marked.id) return;
    this.marked = { id, at: this.board.system.monotonic() };
    this.storage?.writeBookmark(id).catch(() => {});
  }

  /** When the photo has gone, the one after it takes its turn. */
  private get index(): number {
    const { place, readable } = this;
    if (!place) return 0;
    const exact = readable.findIndex(({ id }) => id === place.id);
    return exact >= 0
      ? exact
      : Math.max(
          0,
          readable.findIndex(({ position }) => position >= place.position),
        );
  }

  private settle(id: string | null): void {
    if (id) this.place ??= this.board.records.photos.get(id);
    this.resumed = true;
  }
}
