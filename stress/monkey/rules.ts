import type { Stored } from '../stored';
import { MARK } from './texts';

// The limits are copied from the guide and not imported, so that a wrong constant in the app is caught too.
const MOST_RECORDS = {
  settings: 1,
  shortcutKeys: 48,
  timers: 3,
  notes: 200,
  people: 12,
  chores: 60,
  choreDays: 28,
  dishes: 200,
  dinners: 120,
  calendars: 50,
  events: 50_000,
  photos: 2000,
  purchases: 400,
  aisles: 24,
  aisleChoices: 400,
};

const MOST_CHARACTERS = {
  events: { title: 80, place: 200, note: 2000 },
  calendars: { name: 40 },
  listItems: { text: 60 },
  shortcutKeys: { label: 20 },
  aisles: { name: 24 },
  notes: { text: 500 },
  timers: { label: 30 },
  people: { name: 20, initial: 2 },
  chores: { title: 40 },
  rewards: { title: 40 },
  dishes: { name: 60, ingredients: 60 },
  dinners: { name: 60 },
};

const segmenter = new Intl.Segmenter();
const spaced = (text: string): string => text.replace(/\s+/g, ' ').trim();

function* textFaults(stored: Stored, typed: ReadonlyMap<string, string>) {
  for (const [table, fields] of Object.entries(MOST_CHARACTERS))
    for (const record of stored[table])
      for (const [field, limit] of Object.entries(fields))
        for (const text of [record[field] ?? []].flat()) {
          const where = `${table}.${field} ${JSON.stringify(text.slice(0, 80))}`;
          if (text.trim() === '') yield `${where} is blank`;
          if (text.length > limit && [...segmenter.segment(text)].length > limit) yield `${where} is over ${limit}`;
          if (!text.isWellFormed()) yield `${where} holds half a character`;
          const source = typed.get(MARK.exec(text)?.[0]);
          // A list takes each line of a text as an item of its own.
          if (source && ![source, source.split('\n')[0]].map(spaced).includes(spaced(text)))
            yield `${where} was typed as ${JSON.stringify(source.slice(0, 80))}`;
        }
}

function* doubles(what: string, names: string[]) {
  const keys = names.map((name) => spaced(name).toLowerCase().normalize('NFC'));
  yield* keys.filter((key, index) => keys.indexOf(key) < index).map((key) => `Two ${what} are called "${key}"`);
}

function* eventFaults({ events, calendars }: Stored) {
  const ids = new Set([...events, ...calendars].map(({ id }) => id));
  for (const { title, kind, date, endDate, allDay, startTime, endTime, rrule, seriesId, calendarId } of events) {
    if (!allDay && !startTime) yield `"${title}" has no start`;
    if (`${endDate ?? date} ${endTime ?? '24:00'}` < `${date} ${startTime ?? ''}`)
      yield `"${title}" ends before it starts`;
    if (kind === 'birthday' && !(allDay && rrule?.includes('FREQ=YEARLY'))) yield `Birthday "${title}" is not yearly`;
    if (seriesId && !ids.has(seriesId)) yield `"${title}" has outlived its series`;
    if (calendarId && !ids.has(calendarId)) yield `"${title}" has outlived its calendar`;
  }
}

/** Every rule that the stored records break. `typed` holds each entry by its mark. */
export function* brokenRules(stored: Stored, typed: ReadonlyMap<string, string>) {
  const { listItems, shortcutKeys, people, dishes, timers, settings } = stored;
  for (const [table, most] of Object.entries(MOST_RECORDS))
    if (stored[table].length > most) yield `${stored[table].length} ${table}, where ${most} is the limit`;
  if (settings.length === 0) yield 'The settings are gone';
  for (const name of ['shopping', 'todo'])
    if (listItems.filter(({ list }) => list === name).length > 200) yield `Over 200 items on ${name}`;
  for (const { text, done, doneAt } of listItems) if (done !== (doneAt !== null)) yield `"${text}" is half ticked`;
  for (const { state, endsAt } of timers) if (state === 'running' && endsAt === null) yield 'A timer runs with no end';
  for (const { name, ingredients } of dishes) if (ingredients.length > 40) yield `"${name}" has over 40 ingredients`;
  yield* doubles(
    'keys',
    shortcutKeys.map(({ label }) => label),
  );
  yield* doubles(
    'people',
    people.map(({ name }) => name),
  );
  yield* doubles(
    'dishes',
    dishes.map(({ name }) => name),
  );
  yield* eventFaults(stored);
  yield* textFaults(stored, typed);
}
