import {
  EVENT_LIMITS,
  checkDraft,
  draftOf,
  recordOf,
  type EventDraft,
  type EventProblem,
} from '../../domain/events/drafts';
import { deleted, edited, type Opened, type Scope } from '../../domain/events/series';
import { newId } from '../../domain/ids';
import type { EventRecord } from '../../domain/records/calendar';
import { sameRecord } from '../../domain/records/rows';
import { editorWords as say } from '../../i18n/en/eventEditor';
import type { Board, Outcome, Writes } from '../board';
import { Bin } from '../safety/bin';

/** Changes the calendar. */
export class Events {
  constructor(private readonly board: Board) {}

  /** Given the same id twice, it stores one event. */
  add(draft: EventDraft, id = newId()): Promise<Outcome<EventProblem>> {
    const { clock } = this.board;
    return this.board.commit<EventProblem>(
      (writes) => checkDraft(draft, clock.today) ?? this.store([recordOf(id, draft, clock.now())], writes),
    );
  }

  /** Only `changes` are applied, so what another tab or an import did meanwhile stays. */
  edit(opened: Opened, changes: Partial<EventDraft>, scope: Scope = 'all'): Promise<Outcome<EventProblem>> {
    return this.board.commit<EventProblem>((writes) => {
      const { today, zone } = this.board.clock;
      const current = this.current(opened);
      const draft = { ...draftOf(current.event, current.date, zone), ...changes };
      const edit = { changes, scope, zone, detached: this.detachedFrom(current.event), newId: newId() };
      return (
        checkDraft(scope === 'one' ? { ...draft, rrule: null } : draft, today, changes) ??
        this.store(edited(current, edit), writes)
      );
    });
  }

  remove(opened: Opened, scope: Scope = 'all'): Promise<Outcome<EventProblem>> {
    const day = this.board.preferences.wording.date(opened.date, 'brief');
    const name = say.deedName(opened.event.title, scope, day);
    return this.board.get(Bin).discard<EventProblem>({ name, table: 'events' }, (writes) => {
      if (!this.board.records.events.get(opened.event.id)) return null;
      const current = this.current(opened);
      const { put, remove } = deleted(current, scope, this.detachedFrom(current.event));
      remove.forEach(({ id }) => writes.remove('events', id));
      return this.store(put, writes, false);
    });
  }

  /** An event deleted while its editor was open comes back on Save, so that nothing typed is lost. */
  private current({ event, date }: Opened): Opened {
    return { event: this.board.records.events.get(event.id) ?? event, date };
  }

  private detachedFrom({ id }: EventRecord): EventRecord[] {
    return this.board.records.events.all.filter(({ seriesId }) => seriesId === id);
  }

  private store(records: readonly EventRecord[], writes: Writes, stamp = true): EventProblem | null {
    const { events } = this.board.records;
    const now = this.board.clock.now();
    for (const record of records) {
      const stored = events.get(record.id);
      if (stored && sameRecord('events', stored, record)) continue;
      if (!stored && events.all.length >= EVENT_LIMITS.events) return { code: 'full', field: null };
      if (record.skippedDates.length > Math.max(EVENT_LIMITS.skippedDates, stored?.skippedDates.length ?? 0))
        return { code: 'tooManyChanged', field: null };
      writes.put('events', stamp ? { ...record, createdAt: stored?.createdAt ?? now, updatedAt: now } : record);
    }
    return null;
  }
}
