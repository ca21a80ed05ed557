import fc from 'fast-check';
import { FAMILY_TABLES, TABLES } from '../src/domain/records/tables';
import { SETTINGS_ID } from '../src/domain/records/settings';
import { isSpent } from '../src/domain/safety/reversal';
import { matchKey } from '../src/domain/text';

/** How many cases a property test tries, and which. `npm run stress` sets both. */
export const RUNS = { numRuns: Number(process.env.STRESS_RUNS ?? 12), seed: Number(process.env.STRESS_SEED ?? 1) };

const WORDS =
  `all bin birthday blue daily day event evening gold idle morning night paused person red rota running shopping
  todo weekly a1 b2 c3.jpg d4.jpg e5.png 2027-03-10 2024-02-29 1999-12-31 00:00 21:30`.split(/\s+/);
const TEXTS = ['', ' ', `'); drop table events; --`, '<b>"x"</b>\\', '👩‍👧 שלום', 'two\nlines', '\ufeffÉ\u2028'];
const NUMBERS = [0, 1, 2, 3, 5, 7, 30, 59, 99, 2020, -1, 0.5, 1_804_680_000_000];
const SHAPES = [{ date: '2027-03-10', personId: 'a1', choreId: 'b2', stars: 2 }];
const SCALARS = [...WORDS, ...TEXTS, ...NUMBERS, true, false, null];

/** Values are found by asking the field what it accepts, so a new table joins with no code here. */
function valueOf(table, name, field) {
  const candidates = [
    ...SHAPES,
    SHAPES,
    ...SCALARS,
    [],
    ...SCALARS.map((item) => [item]),
    ['a1', 'b2'],
    ['2027-03-10', '2024-02-29'],
  ];
  const accepted = candidates.filter((value) => field.accepts(value));
  if (accepted.length === 0) throw new Error(`Add a value that ${table}.${name} accepts to test/arbitraries.ts`);
  const known = fc.constantFrom(...accepted);
  return field.accepts('any text at all') ? fc.oneof(known, fc.string({ unit: 'grapheme', maxLength: 12 })) : known;
}

/** A timer that ended long ago is left out of a restore on purpose. */
const isWorthKeeping = (table) => (record) => !isSpent(table, record, Date.parse('2027-03-10T12:00:00Z'));

/** Ids come from a small set, so that two boards share some. */
export const anyRecord = (table) =>
  fc.record(
    {
      id: table === 'settings' ? fc.constant(SETTINGS_ID) : fc.constantFrom('a1', 'b2', 'c3', 'D-4', 'e_5'),
      ...Object.fromEntries(
        Object.entries(TABLES[table].fields).map(([name, field]) => [name, valueOf(table, name, field)]),
      ),
    },
    { noNullPrototype: true },
  );

/** No command gives two people, dishes or keys one name. */
const namesDiffer = (records) =>
  new Set(records.map(({ id, name, label }) => matchKey(name ?? label ?? id))).size === records.length;

/** No command leaves an event pointing at a calendar or a series that is not there. */
const withoutOrphans = (board) => ({
  ...board,
  events: board.events.map((event) => ({
    ...event,
    calendarId: board.calendars.find(({ id }) => id === event.calendarId)?.id ?? null,
    seriesId: board.events.find(({ id, seriesId }) => id === event.seriesId && !seriesId)?.id ?? null,
  })),
});

/** Records for every family table, as `seed` takes them. */
export const anyBoard = ({ minLength = 0 } = {}) =>
  fc
    .record(
      Object.fromEntries(
        FAMILY_TABLES.map((table) => [
          table,
          fc
            .uniqueArray(anyRecord(table).filter(isWorthKeeping(table)), {
              selector: (record) => record.id,
              ...(table === 'settings' ? { minLength: 1, maxLength: 1 } : { minLength, maxLength: 3 }),
            })
            .filter(namesDiffer),
        ]),
      ),
    )
    .map(withoutOrphans);

/** What the database itself holds for the family, in a form to compare. */
export async function storedBoard(board, names = FAMILY_TABLES) {
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  const tables = names.map(async (table) => [table, (await board.data.readCold(table)).sort(byId)]);
  return Object.fromEntries(await Promise.all(tables));
}
