import { addMonths, fromDay, partsOf, toDay, type CivilDate, type DayNumber } from '../../domain/dates';
import { RefusedFile } from '../../domain/exchange/incoming';
import type { IncomingEvent, Remark, Steps } from '../../domain/exchange/incoming';
import { oneLine } from '../../domain/text';
import { UTC } from '../../domain/zones';
import { lineOf, readComponents, textOf, type Component } from '../contentLines';
import { within } from '../steps';
import { FileZones } from './fileZones';
import { Series, isCancelled, single, type Piece } from './series';
import { Unreadable, stampOf } from './stamps';
import type { Reading } from './timing';
import { extrasOf, reaches, sourceOf, textIn } from './toIncoming';

export interface ReadOptions {
  /** The board's zone. */
  readonly zone: string;
  readonly today: CivilDate;
  /** The title of an event that has none. */
  readonly untitled: string;
}

/** A calendar as it is collected, from one VCALENDAR or from several that share a name. */
export interface Collected {
  readonly name: string;
  readonly events: IncomingEvent[];
  readonly remarks: Remark[];
  readonly unreadable: Set<string>;
}

interface FamilyOptions {
  readonly today: DayNumber;
  readonly yearAgo: DayNumber;
  readonly untitled: string;
}

interface Item {
  readonly event: Component;
  readonly zones: FileZones;
  readonly cancelled: boolean;
}

const WANTED =
  /^(UID|SUMMARY|DESCRIPTION|LOCATION|DT(START|END)|DURATION|(R|EX)(RULE|DATE)|RECURRENCE-ID|SEQUENCE|LAST-MODIFIED|STATUS|METHOD|VERSION|NAME|TZ(ID|OFFSET.*)|X-(WR-.*|LIC-LOCATION|FRIDGE|MICROSOFT-.*ALLDAYEVENT))$/;
const REPEAT_LINES = ['RRULE', 'RDATE', 'EXRULE', 'EXDATE'];
const LONGEST_UID = 300;

const titleOf = (event: Component): string => oneLine(textOf(event, 'SUMMARY').slice(0, 400));
const sequenceOf = ({ event }: Item): number => Number(textOf(event, 'SEQUENCE')) || 0;
const looksOf = ({ event }: Item): string => `${textOf(event, 'DTSTART')} ${titleOf(event)}`;

function grouped<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

const newestFirst = (a: Item, b: Item): number =>
  sequenceOf(b) - sequenceOf(a) ||
  Number(textOf(b.event, 'LAST-MODIFIED') > textOf(a.event, 'LAST-MODIFIED')) -
    Number(textOf(b.event, 'LAST-MODIFIED') < textOf(a.event, 'LAST-MODIFIED'));

function idOf({ event, zones }: Item): string {
  const id = stampOf(lineOf(event, 'RECURRENCE-ID'));
  return id ? `${zones.wallIn(id, UTC)}` : '';
}

/**
 * Groups the versions of each event under one UID. Some feeds give every event the same UID, so it takes a different
 * SEQUENCE (and, among several, the same title) or a plain copy to make a version.
 */
const versionsIn = (items: readonly Item[]): Item[][] =>
  [...grouped(items, ({ event }) => (items.length > 2 ? titleOf(event) : '')).values()].flatMap((same) =>
    new Set(same.map(sequenceOf)).size > 1 ? [same] : [...grouped(same, looksOf).values()],
  );

/** Reads the VEVENTs that share a UID. It throws if any of them cannot be read, so a series is never half right. */
function readFamily(uid: string, items: readonly Item[], options: FamilyOptions, remarks: Remark[]): IncomingEvent[] {
  const { today, yearAgo } = options;
  const say = ({ event }: Item, reason: Remark['reason']): void => void remarks.push({ title: titleOf(event), reason });
  const readingOf = (item: Item): Reading => {
    const said = new Set<string>();
    return { zones: item.zones, today, note: (reason) => said.size < said.add(reason).size && say(item, reason) };
  };
  const newest = (versions: readonly Item[]): Item[] => {
    const ordered = [...versions].sort(newestFirst);
    ordered.slice(1).forEach((item) => say(item, 'superseded'));
    return ordered.slice(0, 1);
  };

  const byId = grouped(items, idOf);
  const whole = byId.get('') ?? [];
  byId.delete('');
  const changes = [...byId.values()].flatMap(newest);
  const masters = whole.length > 1 ? versionsIn(whole).flatMap(newest) : whole;

  const found: IncomingEvent[] = [];
  function add(pieces: readonly Piece[], key: string, reading: Reading): void {
    for (const piece of pieces) {
      if (!reaches(piece, -Infinity)) continue;
      found.push({
        key: piece.tag === '' ? key : `${key}\n${piece.tag}`,
        uid,
        series: piece.replaces === undefined ? undefined : { key, date: fromDay(piece.replaces) },
        source: sourceOf(piece, options.untitled, reading),
        extras: extrasOf(piece.texts[0]),
        wholeTitle: textIn(piece, 'SUMMARY'),
        old: !reaches(piece, yearAgo),
      });
    }
  }

  const owner = masters.find(({ event }) => event.lines.has('RRULE') || event.lines.has('RDATE')) ?? masters[0];
  for (const master of masters) {
    const before = found.length;
    if (!master.cancelled) {
      const reading = readingOf(master);
      const own = master === owner ? changes.map(({ event }) => event) : [];
      const plain = own.length === 0 && !REPEAT_LINES.some((name) => master.event.lines.has(name));
      const pieces = plain ? [single([master.event], '', reading)] : new Series(master.event, reading).with(own);
      add(pieces, masters.length > 1 ? `${uid}\n${looksOf(master)}` : uid, reading);
    }
    if (found.length === before) say(master, master.cancelled ? 'cancelled' : 'neverOccurs');
  }
  // Someone invited to one occurrence of a series gets that occurrence alone.
  for (const change of owner ? [] : changes) {
    const reading = readingOf(change);
    if (change.cancelled) say(change, 'cancelled');
    else add([single([change.event], `only ${idOf(change)}`, reading)], uid, reading);
  }
  return found;
}

function* collect(name: string, calendars: readonly Component[], options: ReadOptions): Steps<Collected> {
  const collected: Collected = { name, events: [], remarks: [], unreadable: new Set() };
  const items: Item[] = [];
  for (const calendar of calendars) {
    if (textOf(calendar, 'VERSION') === '1.0') throw new RefusedFile('oldFormat');
    const zones = new FileZones(calendar, options.zone, partsOf(options.today).year);
    const withdrawn = /^cancel$/i.test(textOf(calendar, 'METHOD'));
    for (const event of calendar.children) {
      if (event.name === 'VEVENT') items.push({ event, zones, cancelled: withdrawn || isCancelled(event) });
      else if (/^V(TODO|JOURNAL|FREEBUSY)$/.test(event.name))
        collected.remarks.push({ title: titleOf(event), reason: 'notAnEvent' });
    }
  }
  const families = grouped(items, (item) => oneLine(textOf(item.event, 'UID').slice(-LONGEST_UID)) || looksOf(item));
  const shared = {
    today: toDay(options.today),
    yearAgo: toDay(addMonths(options.today, -12)),
    untitled: options.untitled,
  };
  let done = 0;
  for (const [uid, family] of families) {
    const remarks: Remark[] = [];
    try {
      readFamily(uid, family, shared, remarks).forEach((event) => collected.events.push(event));
      remarks.forEach((remark) => collected.remarks.push(remark));
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      collected.unreadable.add(uid);
      for (const title of new Set(family.map(({ event }) => titleOf(event))))
        collected.remarks.push({ title, reason: error.reason });
    }
    yield ++done / families.size;
  }
  return collected;
}

/** The calendars in some iCalendar files, whose bytes are given one a character. Those that share a name are one. */
export function* readCalendars(
  files: readonly { name: string; bytes: string }[],
  options: ReadOptions,
): Steps<Collected[]> {
  const found: { name: string; calendar: Component }[] = [];
  for (const [index, file] of files.entries()) {
    const outermost = yield* within(readComponents(file.bytes, WANTED), index / files.length / 2, 1 / files.length / 2);
    const bare: Component = { name: '', lines: new Map(), children: outermost };
    for (const calendar of outermost.some(({ name }) => name === 'VEVENT') ? [bare, ...outermost] : outermost) {
      const name = oneLine(textOf(calendar, 'X-WR-CALNAME') || textOf(calendar, 'NAME')).slice(0, 200) || file.name;
      if (calendar === bare || calendar.name === 'VCALENDAR') found.push({ name, calendar });
    }
  }
  if (found.length === 0) throw new RefusedFile('wrongKind');
  const byName = grouped(found, ({ name }) => name);
  const calendars: Collected[] = [];
  for (const [name, parts] of byName) {
    const steps = collect(
      name,
      parts.map(({ calendar }) => calendar),
      options,
    );
    calendars.push(yield* within(steps, (1 + calendars.length / byName.size) / 2, 1 / byName.size / 2));
  }
  return calendars;
}
