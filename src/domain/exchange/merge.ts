import { ruleOf } from '../calendar/rule';
import type { CivilDate } from '../dates';
import { originOf, split } from '../events/series';
import { newId } from '../ids';
import type { CalendarRecord, EventRecord } from '../records/calendar';
import { OWN_UID, blankEvent, type IncomingCalendar, type IncomingEvent, type Source } from './incoming';
import { likeness, type Entry } from './ledger';

/** What importing one calendar would do. */
export interface Merge {
  readonly added: EventRecord[];
  readonly changed: EventRecord[];
  readonly removed: EventRecord[];
  /** Changed in the file and on the board in the same respect. The board's version stays. */
  readonly kept: EventRecord[];
  /** Deleted or moved on the board, and so not brought back. */
  readonly deleted: Source[];
  unchanged: number;
  old: number;
  readonly entries: Entry[];
}

export interface MergeInput {
  readonly incoming: IncomingCalendar;
  readonly calendar: CalendarRecord;
  readonly entries: readonly Entry[];
  readonly events: readonly EventRecord[];
  readonly includeOld: boolean;
  readonly now: number;
}

/** Fields that make sense only together, so each group comes whole from the file or whole from the board. */
const GROUPS = [
  ['title'],
  ['place'],
  ['note'],
  ['allDay', 'date', 'startTime', 'endTime', 'endDate', 'zone'],
  ['rrule'],
] as const;

function mergeDates(
  was: readonly CivilDate[],
  board: readonly CivilDate[],
  file: readonly CivilDate[],
): readonly CivilDate[] {
  if (was.join() === file.join()) return board;
  const [before, here] = [new Set(was), new Set(board)];
  const fromFile = file.filter((date) => here.has(date) || !before.has(date));
  const merged = [...new Set([...fromFile, ...board.filter((date) => !before.has(date))])].sort();
  return merged.join() === board.join() ? board : merged;
}

/** Takes what the file has changed since `was`, except where the board has changed it too. */
function mergeEvent(was: Source, board: EventRecord, file: Source): { event: EventRecord; clashed: boolean } {
  let event = board;
  let clashed = false;
  for (const group of GROUPS) {
    const same = (a: Source, b: Source): boolean => group.every((name) => a[name] === b[name]);
    if (same(was, file) || same(board, file)) continue;
    if (same(was, board)) event = { ...event, ...Object.fromEntries(group.map((name) => [name, file[name]])) };
    else clashed = true;
  }
  for (const name of ['skippedDates', 'extraDates'] as const) {
    const dates = mergeDates(was[name], board[name], file[name]);
    if (dates !== board[name]) event = { ...event, [name]: dates };
  }
  return { event, clashed };
}

/** The same for the half of a series that "This and later ones" made. New extra dates go to the first half alone. */
function mergeLaterHalf(was: Source, board: EventRecord, file: Source): ReturnType<typeof mergeEvent> {
  const halfOf = (source: Source): Source => split({ event: blankEvent('', source, 0), date: board.date })[1];
  const [before, half] = [halfOf(was), halfOf(file)];
  const extraDates = half.extraDates.filter((date) => before.extraDates.includes(date));
  const { event, clashed } = mergeEvent(before, board, { ...half, extraDates });
  return { event, clashed: clashed || was.date !== file.date };
}

/** Finds each incoming event's entry: by key, or failing that by looks among the entries that are left. */
function pairUp(incoming: readonly IncomingEvent[], entries: readonly Entry[]): Map<IncomingEvent, Entry> {
  const left = new Map(entries.map((entry) => [entry.key, entry]));
  const pairs = new Map<IncomingEvent, Entry>();
  for (const event of incoming) {
    const entry = left.get(event.key);
    if (entry) pairs.set(event, entry);
    left.delete(event.key);
  }
  const alike = new Map<string, Entry[]>();
  for (const entry of left.values()) {
    const looks = likeness(entry.source);
    alike.set(looks, alike.get(looks) ?? []);
    alike.get(looks)?.push(entry);
  }
  for (const event of alike.size > 0 ? incoming : []) {
    const entry = pairs.has(event) ? undefined : alike.get(likeness(event.source))?.pop();
    if (entry) pairs.set(event, entry);
  }
  return pairs;
}

/** The event that holds a date of a file's series. None if the family deleted or moved that occurrence. */
type Parent = (date: CivilDate) => EventRecord | undefined;

export function mergeCalendar({ incoming, calendar, entries, events, includeOld, now }: MergeInput): Merge {
  const merge: Merge = {
    added: [],
    changed: [],
    removed: [],
    kept: [],
    deleted: [],
    unchanged: 0,
    old: 0,
    entries: [],
  };
  const onBoard = new Map(events.map((event) => [event.id, event]));
  const pairs = pairUp(incoming.events, entries);
  const parents = new Map<string, Parent>();
  const laterHalves = new Map<string, EventRecord[]>();
  for (const event of events) {
    const origin = originOf(event.id);
    if (origin !== event.id && !laterHalves.get(origin)?.push(event)) laterHalves.set(origin, [event]);
  }

  function update({ key, source }: IncomingEvent, entry: Entry): void {
    const first = onBoard.get(entry.id);
    const stored = [...(first ? [first] : []), ...(laterHalves.get(entry.id) ?? [])];
    if (stored.length === 0) merge.deleted.push(source);
    const parts = stored.map((current) => {
      const { event, clashed } = (current === first ? mergeEvent : mergeLaterHalf)(entry.source, current, source);
      if (clashed) merge.kept.push(event);
      if (event !== current) merge.changed.push({ ...event, updatedAt: now });
      else if (!clashed) merge.unchanged++;
      return event;
    });
    // A date that the family skipped stays theirs, even if the file skips it for a while too.
    const skippedHere = stored
      .flatMap((part) => part.skippedDates)
      .filter((date) => !entry.source.skippedDates.includes(date));
    const skippedDates = source.skippedDates.filter((date) => !skippedHere.includes(date));
    merge.entries.push({ key, id: entry.id, source: { ...source, skippedDates } });
    const holds = (part: EventRecord, date: CivilDate): boolean =>
      (part.id === entry.id || part.date <= date) &&
      (part.rrule === source.rrule || date <= (ruleOf(part)?.until ?? date));
    parents.set(key, (date) => (skippedHere.includes(date) ? undefined : parts.find((part) => holds(part, date))));
  }

  function add({ key, source, extras, series }: IncomingEvent): void {
    const parent = series && parents.get(series.key);
    const from = series && parent?.(series.date);
    if (parent && !from) return void merge.deleted.push(source);
    const people = calendar.personId ? [calendar.personId] : [];
    const event: EventRecord = Object.assign(
      blankEvent(newId(), source, now),
      { calendarId: calendar.id, color: calendar.color, people },
      from && { seriesId: from.id, color: from.color, people: from.people, reminder: from.reminder },
      extras,
    );
    merge.added.push(event);
    merge.entries.push({ key, id: event.id, source });
    parents.set(key, () => event);
  }

  for (const event of incoming.events) {
    const entry = pairs.get(event);
    if (entry) update(event, entry);
    else if (event.uid.endsWith(OWN_UID) && onBoard.has(event.uid.slice(0, -OWN_UID.length))) merge.unchanged++;
    else if (event.old && !includeOld) merge.old++;
    else add(event);
  }

  const paired = new Set(pairs.values());
  const gone = new Set<string>();
  for (const entry of entries) {
    if (paired.has(entry)) continue;
    if (incoming.unreadable.has(entry.key.split('\n')[0] ?? '')) merge.entries.push(entry);
    else gone.add(entry.id);
  }
  const listed = new Set(merge.entries.map(({ id }) => id));
  for (const event of gone.size > 0 ? events : [])
    if (gone.has(originOf(event.id)) || (gone.has(originOf(event.seriesId ?? '')) && !listed.has(event.id)))
      merge.removed.push(event);
  return merge;
}
