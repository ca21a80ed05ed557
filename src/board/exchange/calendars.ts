import { computed, makeObservable } from 'mobx';
import { IMPORT_LIMITS, withLook, type Look } from '../../domain/exchange/incoming';
import type { CalendarRecord, EventRecord } from '../../domain/records/calendar';
import { checkText, oneLine, type TextProblem } from '../../domain/text';
import { exchangeWords as say } from '../../i18n/en/exchange';
import type { Board, Outcome, Writes } from '../board';
import { Bin } from '../safety/bin';

/** What the family chooses for an imported calendar. */
export interface CalendarDraft extends Look {
  readonly name: string;
}

export const checkName = (name: string): TextProblem | null => checkText(oneLine(name), IMPORT_LIMITS.name);

/** The calendars that have been imported. */
export class Calendars {
  constructor(private readonly board: Board) {
    makeObservable(this, { all: computed });
  }

  get all(): CalendarRecord[] {
    return [...this.board.records.calendars.all].sort((a, b) => a.name.localeCompare(b.name));
  }

  /** A calendar's events, with the occurrences of them that were changed on the board. */
  eventsOf(id: string): EventRecord[] {
    const { events } = this.board.records;
    return events.all.filter(
      ({ calendarId, seriesId }) => calendarId === id || (seriesId !== null && events.get(seriesId)?.calendarId === id),
    );
  }

  change(id: string, draft: CalendarDraft): Promise<Outcome<TextProblem>> {
    return this.board.commit((writes) => {
      const calendar = this.board.records.calendars.get(id);
      const problem = checkName(draft.name);
      if (problem || !calendar) return problem;
      this.store(writes, { ...calendar, ...draft });
    });
  }

  /** Stores a calendar inside a plan, and gives its events its colour and person. */
  store(writes: Writes, calendar: CalendarRecord): void {
    const was = this.board.records.calendars.get(calendar.id);
    writes.put('calendars', { ...calendar, name: oneLine(calendar.name) });
    if (was) for (const event of this.eventsOf(calendar.id)) writes.put('events', withLook(event, was, calendar));
  }

  remove({ id, name }: CalendarRecord): Promise<Outcome> {
    const deed = { name, table: 'calendars', message: say.removedCalendar(name, this.eventsOf(id).length) } as const;
    return this.board.get(Bin).discard(deed, async (writes) => {
      const pages = await this.board.data.readCold('importLedgers', { column: 'calendarId', oneOf: [id] });
      pages.forEach((page) => writes.remove('importLedgers', page.id));
      this.eventsOf(id).forEach((event) => writes.remove('events', event.id));
      writes.remove('calendars', id);
    });
  }
}
