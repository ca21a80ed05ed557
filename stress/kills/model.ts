import { createHash } from 'node:crypto';
import { ledgerOf } from '../../src/domain/exchange/ledger';
import { partIds } from '../../src/domain/safety/binEntries';
import { many, type Random } from '../random';
import type { Stored } from '../stored';
import { CALENDAR, boardIn, lessonsIn, photoIn } from './inputs';

export const KINDS = ['write', 'import', 'restore'] as const;
export type Kind = (typeof KINDS)[number];

export type Operation =
  { name: 'add' | 'tick'; text: string } | { name: 'clear' } | { name: 'import' | 'restore'; edition: number };

/** What the board must hold, worked out from the operations alone. */
export interface Model {
  readonly items: readonly { text: string; done: boolean }[];
  readonly backup: number | null;
  readonly calendar: number | null;
  /** How many operations have gone into Recently deleted. */
  readonly deeds: number;
}

export const EMPTY: Model = { items: [], backup: null, calendar: null, deeds: 0 };

/** Few enough that every row is on the screen. */
const MOST_ITEMS = 5;

export function operationOf(kind: Kind, { items }: Model, serial: number, random: Random): Operation {
  if (kind !== 'write') return { name: kind, edition: serial };
  const open = items.find(({ done }) => !done);
  return random.pick<Operation>([
    ...(items.length < MOST_ITEMS ? [{ name: 'add', text: `Thing ${serial}` } as const] : []),
    ...(open ? [{ name: 'tick', text: open.text } as const] : []),
    ...(items.some(({ done }) => done) ? [{ name: 'clear' } as const] : []),
  ]);
}

export function applied(model: Model, operation: Operation): Model {
  const { items, deeds, calendar } = model;
  switch (operation.name) {
    case 'add':
      return { ...model, items: [...items, { text: operation.text, done: false }] };
    case 'tick':
      return { ...model, items: items.map(({ text, done }) => ({ text, done: done || text === operation.text })) };
    case 'clear':
      return { ...model, items: items.filter(({ done }) => !done), deeds: deeds + 1 };
    case 'import':
      return { ...model, calendar: operation.edition, deeds: calendar === null ? deeds : deeds + 1 };
    case 'restore':
      return {
        items: boardIn(operation.edition).listItems,
        backup: operation.edition,
        calendar: null,
        deeds: deeds + 1,
      };
  }
}

const digest = (base64: string | null): string =>
  base64 === null ? 'missing' : createHash('sha256').update(base64).digest('hex').slice(0, 12);

const contents = ({ listItems, events, notes }): string[] => [
  ...listItems.map(({ text, done }) => `item ${text}${done ? ', done' : ''}`),
  ...events.map(({ title }) => `event ${title}`),
  ...notes.map(({ text }) => `note ${text}`),
];

/** A board as sorted lines, so that two can be compared and their difference read. */
export function expectedFacts({ items, backup, calendar, deeds }: Model): string[] {
  const { events, notes, photos } = backup === null ? { events: [], notes: [], photos: [] } : boardIn(backup);
  const lessons = calendar === null ? [] : lessonsIn(calendar);
  return [
    ...contents({ listItems: items, events: [...events, ...lessons], notes }),
    ...many(photos.length, (index) => `photo ${index}: ${digest(photoIn(backup, index).toString('base64'))}`),
    ...(calendar === null ? [] : [`calendar ${CALENDAR}, which remembers ${lessons.length} events`]),
    `${deeds} deeds, 0 pieces missing or astray`,
  ].sort();
}

/** `files` holds the photos in base64, in the order of their records. */
export function storedFacts(stored: Stored, files: readonly (string | null)[]): string[] {
  const { photos, calendars, importLedgers, binEntries, binParts } = stored;
  const wanted = new Set(binEntries.flatMap(partIds));
  const found = binParts.filter(({ id }) => wanted.has(id)).length;
  // Old entries give way to new ones, so they are counted by the newest one's position.
  const deeds = Math.max(0, ...binEntries.map(({ position }) => position + 1));
  return [
    ...contents(stored),
    ...photos.map(({ position }, index) => `photo ${position}: ${digest(files[index])}`),
    ...calendars.map(
      ({ id, name }) => `calendar ${name}, which remembers ${ledgerOf(id, importLedgers).entries.length} events`,
    ),
    ...importLedgers
      .filter(({ calendarId }) => calendars.every(({ id }) => id !== calendarId))
      .map(() => 'a ledger with no calendar'),
    `${deeds} deeds, ${wanted.size + binParts.length - 2 * found} pieces missing or astray`,
  ].sort();
}
