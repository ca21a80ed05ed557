import { action, compareShallow, computed, makeObservable, observableRef } from 'mobx';
import { DAY_MINUTES, MINUTE_MS } from '../../domain/dates';
import { isDue, remindersAround, type Reminder } from '../../domain/events/reminders';
import { newId } from '../../domain/ids';
import type { ReminderMark } from '../../domain/records/reminders';
import type { Board } from '../board';
import { Agenda } from './agenda';

/** A mark outlives its reminder by this much, so that a clock put back or a new zone does not repeat it. */
const KEPT_MINUTES = 2 * DAY_MINUTES;

/** What is due follows from the events and the time, so a restart or a night's sleep loses nothing. */
export class Reminders {
  /** This run's marks, which hold even when storage is full. */
  private noted: readonly ReminderMark[] = [];

  constructor(private readonly board: Board) {
    makeObservable<Reminders, 'noted' | 'note' | 'nearby' | 'marks'>(this, {
      noted: observableRef,
      note: action,
      nearby: computed,
      marks: computed,
      showing: computed({ equals: compareShallow }),
      unannounced: computed({ equals: compareShallow }),
    });
  }

  get showing(): Reminder[] {
    if (this.nearby.length === 0 || !this.board.clock.minute) return [];
    const now = this.now();
    return this.nearby.filter((reminder) => isDue(reminder, now) && !this.marks.get(reminder.key)?.dismissed);
  }

  get unannounced(): Reminder[] {
    return this.showing.filter(({ key }) => !this.marks.has(key));
  }

  async announce(): Promise<void> {
    await Promise.all([this.mark(this.unannounced, false), this.board.use('sound', (sound) => sound.chime())]);
  }

  dismiss(): Promise<unknown> {
    return this.mark(this.showing, true);
  }

  /** Worked out once a day and when events change. Each minute looks only at these. */
  private get nearby(): Reminder[] {
    return remindersAround(this.board.records.events.all, this.board.clock.today, this.board.get(Agenda).around);
  }

  private get marks(): Map<string, ReminderMark> {
    const marks = new Map<string, ReminderMark>();
    for (const mark of [...this.board.records.reminderMarks.all, ...this.noted])
      if (!marks.get(mark.reminderKey)?.dismissed) marks.set(mark.reminderKey, mark);
    return marks;
  }

  private now(): number {
    return Math.floor(this.board.clock.now() / MINUTE_MS);
  }

  private note(marks: readonly ReminderMark[]): void {
    this.noted = [...this.noted.filter(({ keepUntil }) => keepUntil > this.now()), ...marks];
  }

  private mark(reminders: readonly Reminder[], dismissed: boolean): Promise<unknown> {
    const known = this.marks;
    const marks = reminders.map(({ key, until }) => ({
      id: known.get(key)?.id ?? newId(),
      reminderKey: key,
      dismissed,
      keepUntil: until + KEPT_MINUTES,
    }));
    this.note(marks);
    return this.board.commit<never>((writes) => {
      for (const { id, keepUntil } of this.board.records.reminderMarks.all)
        if (keepUntil <= this.now()) writes.remove('reminderMarks', id);
      marks.forEach((mark) => writes.put('reminderMarks', mark));
    });
  }
}
