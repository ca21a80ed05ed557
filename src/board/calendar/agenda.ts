import { computed, makeObservable } from 'mobx';
import { occurrencesBetween, type Occurrence, type Surroundings } from '../../domain/calendar/occurrences';
import { addDays, type CivilDate } from '../../domain/dates';
import { EVENING, countdowns, isOver, onDay, sameOccurrences, upcoming } from '../../domain/events/agenda';
import type { Board } from '../board';
import { Holidays } from './holidays';

const occurrences = computed({ equals: sameOccurrences });
/** What takes a search of the whole calendar is kept from one screen to the next. */
const searched = computed({ equals: sameOccurrences, keepAlive: true });

const SPANS_KEPT = 8;

/** Reads the calendar. Each answer keeps its identity until it changes, so a minute passing redraws nothing. */
export class Agenda {
  constructor(private readonly board: Board) {
    makeObservable<Agenda, 'twoDays' | 'spans'>(this, {
      spans: computed({ keepAlive: true }),
      around: computed,
      onlyBirthdays: computed,
      upcoming: searched,
      twoDays: searched,
      today: occurrences,
      over: occurrences,
      tomorrow: occurrences,
      countdowns: searched,
    });
  }

  get around(): Surroundings {
    return { zone: this.board.clock.zone, holidays: this.board.get(Holidays).isHoliday };
  }

  get onlyBirthdays(): boolean {
    return this.board.records.events.all.every(({ kind }) => kind === 'birthday');
  }

  get upcoming(): Occurrence[] {
    return upcoming(this.board.records.events.all, this.board.clock.today, this.around);
  }

  /** A day's occurrences, in the order of its list. */
  on(day: CivilDate): Occurrence[] {
    return day === this.board.clock.today ? this.today : onDay(this.between(day, day), day);
  }

  between(from: CivilDate, to: CivilDate): Occurrence[] {
    return this.spans(from, to);
  }

  /** Remembers its last few answers until the calendar changes, so that a page can be worked out before it is turned to. */
  private get spans(): (from: CivilDate, to: CivilDate) => Occurrence[] {
    const [events, around] = [this.board.records.events.all, this.around];
    const answers = new Map<string, Occurrence[]>();
    return (from, to) => {
      const answer = answers.get(from + to) ?? occurrencesBetween(events, from, to, around);
      answers.delete(from + to);
      answers.set(from + to, answer);
      for (const key of answers.keys()) if (answers.size > SPANS_KEPT) answers.delete(key);
      return answer;
    };
  }

  get today(): Occurrence[] {
    return onDay(this.twoDays, this.board.clock.today);
  }

  /** Those of today's that have finished. */
  get over(): Occurrence[] {
    const { today, minute } = this.board.clock;
    return this.today.filter((one) => isOver(one, today, minute));
  }

  /** Empty until the evening. Leaves out what is on today's list already. */
  get tomorrow(): Occurrence[] {
    const { today, minute } = this.board.clock;
    if (minute < EVENING) return [];
    return onDay(this.twoDays, addDays(today, 1)).filter(({ startDate }) => startDate > today);
  }

  get countdowns(): Occurrence[] {
    const { events } = this.board.records;
    return countdowns(events.all, this.board.clock.today, this.around, (id) => events.get(id));
  }

  private get twoDays(): Occurrence[] {
    const { today } = this.board.clock;
    return this.between(today, addDays(today, 1));
  }
}
