import { COLORS } from '../../domain/colors';
import { IMPORT_LIMITS, withLook, type IncomingCalendar } from '../../domain/exchange/incoming';
import { kinship, ledgerOf, pagesOf } from '../../domain/exchange/ledger';
import { mergeCalendar, type Merge } from '../../domain/exchange/merge';
import { newId } from '../../domain/ids';
import type { CalendarRecord, LedgerPage } from '../../domain/records/calendar';
import { firstCharacters, oneLine, type TextProblem } from '../../domain/text';
import { exchangeWords as say } from '../../i18n/en/exchange';
import type { Board, Outcome } from '../board';
import { Bin } from '../safety/bin';
import { Calendars, checkName, type CalendarDraft } from './calendars';

/** What to do with one calendar of a file. */
export interface CalendarChoice extends CalendarDraft {
  readonly incoming: IncomingCalendar;
  /** Its name and look as a new calendar. */
  readonly fresh: CalendarDraft;
  readonly included: boolean;
  /** The calendar that it updates, or null to add a new one. */
  readonly targetId: string | null;
  readonly includeOld: boolean;
}

export type ImportProblem = TextProblem | { code: 'boardFull' } | { code: 'sameTarget' };

/** The calendars of one file, between reading it and storing them. */
export class CalendarImport {
  private constructor(
    private readonly board: Board,
    private readonly calendars: readonly IncomingCalendar[],
    private readonly pages: readonly LedgerPage[],
  ) {}

  static async of(board: Board, calendars: readonly IncomingCalendar[]): Promise<CalendarImport> {
    return new CalendarImport(board, calendars, await board.data.readCold('importLedgers'));
  }

  /** A newer copy of a calendar updates it. Any other is new, in a colour that is still free. */
  suggestions(): CalendarChoice[] {
    const existing = this.board.get(Calendars).all;
    let free = existing.map((calendar) => ({ calendar, ledger: ledgerOf(calendar.id, this.pages) }));
    const colors = [...COLORS.slice(3), ...COLORS.slice(0, 3)].filter((color) =>
      existing.every((other) => other.color !== color),
    );
    return this.calendars.map((incoming) => {
      const [best] = free
        .map(({ calendar, ledger }) => ({ calendar, score: kinship(incoming, ledger, this.board.clock.today) }))
        .filter(({ score }) => score > 0)
        .sort((a, b) => b.score - a.score);
      free = free.filter(({ calendar }) => calendar !== best?.calendar);
      const fresh = {
        name: firstCharacters(incoming.name, IMPORT_LIMITS.name) || say.title,
        color: colors[0] ?? 'blue',
        personId: null,
      };
      if (!best) colors.shift();
      const { name, color, personId } = best?.calendar ?? fresh;
      return {
        incoming,
        fresh,
        name,
        color,
        personId,
        included: true,
        targetId: best?.calendar.id ?? null,
        includeOld: false,
      };
    });
  }

  /** What a choice would add, change and remove. */
  preview(choice: Pick<CalendarChoice, 'incoming' | 'targetId' | 'includeOld'>): Merge {
    const calendar = {
      id: choice.targetId ?? newId(),
      name: '',
      color: 'blue',
      personId: null,
      importedAt: 0,
    } as const;
    return this.merge(choice, calendar, this.pages);
  }

  /** Stores all of it or none of it, and offers Undo. */
  store(choices: readonly CalendarChoice[]): Promise<Outcome<ImportProblem>> {
    const { board } = this;
    const chosen = choices.filter(({ included }) => included);
    const name = chosen.length === 1 ? `“${oneLine(chosen[0]?.name ?? '')}”` : say.calendars(chosen.length);
    const deed = { name: say.updated(name), table: 'calendars', message: say.imported(name) } as const;
    return board.get(Bin).undoable<ImportProblem>(deed, async (writes) => {
      const targets = chosen.flatMap(({ targetId }) => targetId ?? []);
      if (new Set(targets).size < targets.length) return { code: 'sameTarget' };
      const pages =
        targets.length > 0 ? await board.data.readCold('importLedgers', { column: 'calendarId', oneOf: targets }) : [];
      pages.forEach(({ id }) => writes.remove('importLedgers', id));
      let events = board.records.events.all.length;
      let calendars = board.records.calendars.all.length;
      for (const choice of chosen) {
        const { name, color, personId, targetId } = choice;
        const problem = checkName(name);
        if (problem) return problem;
        const was = board.records.calendars.get(targetId ?? '');
        const calendar = { id: was?.id ?? newId(), name, color, personId, importedAt: board.clock.now() };
        const { added, changed, removed, entries } = this.merge(choice, was ?? calendar, pages);
        events += added.length - removed.length;
        if (!was && ++calendars > IMPORT_LIMITS.calendars) return { code: 'boardFull' };
        if (added.length > removed.length && events > IMPORT_LIMITS.events) return { code: 'boardFull' };
        board.get(Calendars).store(writes, calendar);
        for (const event of [...added, ...changed]) writes.put('events', withLook(event, was ?? calendar, calendar));
        for (const { id } of removed) writes.remove('events', id);
        for (const page of pagesOf(calendar.id, { sourceName: choice.incoming.name, entries }))
          writes.put('importLedgers', page);
      }
    });
  }

  private merge(
    { incoming, includeOld }: Pick<CalendarChoice, 'incoming' | 'includeOld'>,
    calendar: CalendarRecord,
    pages: readonly LedgerPage[],
  ): Merge {
    const { entries } = ledgerOf(calendar.id, pages);
    return mergeCalendar({
      incoming,
      calendar,
      entries,
      events: this.board.records.events.all,
      includeOld,
      now: this.board.clock.now(),
    });
  }
}
