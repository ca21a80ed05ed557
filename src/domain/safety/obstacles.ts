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

/** The same changes, with each deleted event cut loose from parents that are gone for good. */
export function withoutParents(changes: readonly Change[], gone: readonly Parent[]): Change[] {
  const keys = new Set(gone.map(keyOf));
  return changes.map((change) =>
    parentsOf(change).reduce((loose, parent) => {
      const link = parent.table === 'events' ? 'seriesId' : 'calendarId';
      return keys.has(keyOf(parent)) ? { ...loose, before: { ...(loose.before as EventRecord), [link]: null } } : loose;
    }, change),
  );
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
