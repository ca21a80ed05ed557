import { isDate, type CivilDate } from '../dates';
import { isId } from '../ids';
import { calendarTables, type LedgerPage } from '../records/calendar';
import { SOURCE_DEFAULTS, type IncomingCalendar, type Source } from './incoming';

/** One event as its file last had it. If no event has this id, the family deleted it. */
export interface Entry {
  readonly key: string;
  readonly id: string;
  readonly source: Source;
}

export interface Ledger {
  readonly sourceName: string;
  readonly entries: readonly Entry[];
}

const PAGE_CHARACTERS = 40_000;
const OPTIONAL = Object.keys(SOURCE_DEFAULTS) as (keyof typeof SOURCE_DEFAULTS)[];

function textOf({ key, id, source }: Entry): string {
  const said: Record<string, unknown> = { title: source.title, date: source.date };
  for (const name of OPTIONAL) {
    const value = source[name];
    if (Array.isArray(value) ? value.length > 0 : value) said[name] = value;
  }
  return JSON.stringify({ key, id, source: said });
}

export function pagesOf(calendarId: string, { sourceName, entries }: Ledger): LedgerPage[] {
  const pages: string[][] = [];
  let room = 0;
  for (const entry of entries) {
    const text = textOf(entry);
    if (text.length > room) {
      pages.push([]);
      room = PAGE_CHARACTERS;
    }
    pages.at(-1)?.push(text);
    room -= text.length;
  }
  return pages.map((page, index) => ({ id: `${calendarId}-${index}`, calendarId, sourceName, entries: `[${page}]` }));
}

const isEntry = ({ key, id, source }: Entry): boolean =>
  typeof key === 'string' &&
  isId(id) &&
  typeof source.title === 'string' &&
  isDate(source.date) &&
  OPTIONAL.every((name) => calendarTables.events.fields[name].accepts(source[name]));

/** A page can come from a backup, so it may hold anything. */
function entriesIn(page: LedgerPage): Entry[] {
  try {
    return (JSON.parse(page.entries) as Entry[])
      .map((entry) => ({ ...entry, source: { ...SOURCE_DEFAULTS, ...entry.source } }))
      .filter(isEntry);
  } catch {
    return [];
  }
}

export function ledgerOf(calendarId: string, pages: readonly LedgerPage[]): Ledger {
  const own = pages.filter((page) => page.calendarId === calendarId);
  return { sourceName: own[0]?.sourceName ?? '', entries: own.flatMap(entriesIn) };
}

/** Knows an event again when its UID has changed, as bin services' do with every download. */
export const likeness = ({ title, date, startTime }: Source): string => `${date} ${startTime} ${title}`;

/**
 * How surely a file is a newer copy of an imported calendar; 0 if it is not. Two parents' calendars may share a name
 * and a few invitations, and mistaking one for the other would remove events, so it takes more than that. For
 * the same reason an excerpt, such as one shared event, is not a newer copy.
 */
export function kinship(incoming: IncomingCalendar, ledger: Ledger, today: CivilDate): number {
  const byKey = new Map(ledger.entries.map(({ key, source }) => [key, source]));
  const alike = new Set(ledger.entries.map(({ source }) => likeness(source)));
  let shared = 0;
  let offered = 0;
  for (const { key, source, old } of incoming.events) {
    const known = byKey.get(key);
    const same = known?.title === source.title || known?.date === source.date || alike.has(likeness(source));
    if (same) shared++;
    if (same || !old) offered++;
  }
  const toCome = ledger.entries.filter(({ source }) => source.date >= today).length;
  if (offered < toCome / 2) return 0;
  const sizes = [offered, ledger.entries.length];
  const enough = ledger.sourceName === incoming.name ? Math.min(...sizes) / 4 : Math.max(...sizes) / 2;
  return shared > enough ? shared : 0;
}
