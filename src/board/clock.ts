import { createAtom, makeObservable, observableRef, runInAction } from 'mobx';
import type { System } from '../device/system/types';
import { MINUTE_MS, type CivilDate, type WallTime } from '../domain/dates';
import { UTC, isZone, wallClockAt } from '../domain/zones';

/** The board's one clock. Each reading is observed separately, so a view redraws only as often as it must. */
export class Clock {
  today: CivilDate = '';
  minute: WallTime = '';
  zone = '';
  foreground = true;

  private readonly seconds = createAtom(
    'second',
    () => this.watchSeconds(true),
    () => this.watchSeconds(false),
  );
  private secondsWatched = false;
  private lastReading = '';
  private stopped = false;
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private readonly stopListening: () => void;

  constructor(private readonly system: System) {
    makeObservable(this, {
      today: observableRef,
      minute: observableRef,
      zone: observableRef,
      foreground: observableRef,
    });
    this.stopListening = system.onForegroundChange(() => this.tick());
    this.tick();
  }

  /** The time in milliseconds, followed once a second. The clock ticks seconds only while this is observed. */
  get second(): number {
    this.seconds.reportObserved();
    return this.system.now();
  }

  /** The time in milliseconds, not observed: for stamping records. */
  now(): number {
    return this.system.now();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timeout);
    this.stopListening();
  }

  private tick(): void {
    runInAction(() => {
      this.readWallClock();
      this.foreground = this.system.isForeground();
      this.seconds.reportChanged();
    });
    this.schedule();
  }

  /** Every reading starts from the device's clock and zone, so neither can jump unnoticed. */
  private readWallClock(): void {
    const now = this.system.now();
    const named = this.system.zone();
    // `Intl` is slow, and seconds may be ticking.
    const reading = `${Math.floor(now / MINUTE_MS)} ${named}`;
    if (reading === this.lastReading) return;
    this.lastReading = reading;
    // A device can name a zone that its own `Intl` refuses. That must not stop the clock.
    this.zone = isZone(named) ? named : this.zone || UTC;
    const { date, time } = wallClockAt(now, this.zone);
    this.today = date;
    this.minute = time;
  }

  private watchSeconds(watched: boolean): void {
    this.secondsWatched = watched;
    if (watched) this.schedule();
  }

  private schedule(): void {
    clearTimeout(this.timeout);
    if (this.stopped) return;
    const step = this.secondsWatched ? 1000 : MINUTE_MS;
    this.timeout = setTimeout(() => this.tick(), step - (this.system.now() % step));
  }
}
