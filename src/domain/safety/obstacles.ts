import type { EventRecord } from '../records/calendar';
import type { Change } from '../records/tables';
import { isReversible, keyOf } from './reversal';

export interface Parent {
  readonly table: 'calendars' | 'events';
  readonly id: string;
}

/** The calendar and the series that a deleted event belonged to. */
export function parentsOf({ table, before, after }: Change): Parent[] {
  if (table !== 'events' || !before || after) return [];
  const { calendarId, seriesId } = before as EventRecord;
  return [
    ...(calendarId ? [{ table: 'calendars', id: calendarId } as const] : []),
    ...(seriesId ? [{ table: 'events', id: seriesId } as const] : []),
  ];
}

/** The events that some changes would leave without their series or calendar, each cut loose from what is gone. */
export function cutLoose(
  events: readonly EventRecord[],
  changes: readonly Change[],
  isStored: (parent: Parent) => boolean,
): EventRecord[] {
  if (!changes.some(({ table }) => table === 'events' || table === 'calendars')) return [];
  const stays = new Map(changes.map((change) => [keyOf(change), change.after !== null]));
  function loosened(event: EventRecord, untouchedStays: typeof isStored): EventRecord[] {
    const link = (table: Parent['table'], id: string | null): string | null =>
      id && (stays.get(keyOf({ table, id })) ?? untouchedStays({ table, id })) ? id : null;
    const [seriesId, calendarId] = [link('events', event.seriesId), link('calendars', event.calendarId)];
    return seriesId === event.seriesId && calendarId === event.calendarId ? [] : [{ ...event, seriesId, calendarId }];
  }
  const kept = events.filter(({ id }) => !stays.has(keyOf({ table: 'events', id })));
  const written = changes.flatMap(({ table, after }) => (table === 'events' && after ? [after as EventRecord] : []));
  return [
    ...kept.flatMap((event) => loosened(event, () => true)),
    ...written.flatMap((event) => loosened(event, isStored)),
  ];
}

/** Tells whether a later change is what left some changes stuck, or what deleted one of some parents. */
export function obstructs(stuck: readonly Change[], missing: readonly Parent[]): (later: Change) => boolean {
  const changes = new Map(stuck.map((change) => [keyOf(change), change]));
  const parents = new Set(missing.map(keyOf));
  return (later) => {
    const change = changes.get(keyOf(later));
    if (change && isReversible(change, later.before) && !isReversible(change, later.after)) return true;
    return !later.after && parents.has(keyOf(later));
  };
}
