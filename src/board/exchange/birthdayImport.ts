import { birthdayEvent, knownBirthdays } from '../../domain/exchange/birthdays';
import { IMPORT_LIMITS, type Contacts } from '../../domain/exchange/incoming';
import type { EventRecord } from '../../domain/records/calendar';
import { exchangeWords as say } from '../../i18n/en/exchange';
import type { Board, Outcome } from '../board';
import { Bin } from '../safety/bin';

export interface OfferedBirthday {
  readonly event: EventRecord;
  /** It is on the board already. */
  readonly known: boolean;
}

/** The birthdays of one contacts file, between reading it and storing the ticked ones. */
export class BirthdayImport {
  /** New ones first, each by name. A contact who is in the file twice is offered once. */
  readonly offered: readonly OfferedBirthday[];

  constructor(
    private readonly board: Board,
    readonly contacts: Contacts,
  ) {
    const byId = new Map<string, EventRecord>();
    for (const birthday of contacts.birthdays) {
      const event = birthdayEvent(birthday, board.clock.now());
      if (!byId.get(event.id)?.birthYear) byId.set(event.id, event);
    }
    const isKnown = knownBirthdays(board.records.events.all);
    const { compare } = new Intl.Collator();
    this.offered = [...byId.values()]
      .map((event) => ({ event, known: isKnown(event) }))
      .sort((a, b) => Number(a.known) - Number(b.known) || compare(a.event.title, b.event.title));
  }

  store(ticked: ReadonlySet<string>): Promise<Outcome<{ code: 'boardFull' }>> {
    const name = say.birthdays(ticked.size);
    return this.board.get(Bin).undoable({ name, table: 'events', message: say.imported(name) }, (writes) => {
      const { all } = this.board.records.events;
      const isKnown = knownBirthdays(all);
      const wanted = this.offered.filter(({ event }) => ticked.has(event.id) && !isKnown(event));
      if (all.length + wanted.length > IMPORT_LIMITS.events) return { code: 'boardFull' } as const;
      wanted.forEach(({ event }) => writes.put('events', event));
    });
  }
}
