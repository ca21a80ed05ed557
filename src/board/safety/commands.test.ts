import fc from 'fast-check';
import { RUNS, anyBoard, storedBoard } from '../../../test/arbitraries';
import { closeBoards, seed, testBoard } from '../../../test/board';
import { Events } from '../calendar/events';
import { Chores } from '../chores/chores';
import { Dinners } from '../dinners/dinners';
import { Dishes } from '../dinners/dishes';
import { Calendars } from '../exchange/calendars';
import { Notes } from '../notes/notes';
import { Roster } from '../people/roster';
import { RecentlyDeleted } from './recentlyDeleted';

const removeEvent = (scope) => (board, event) => board.get(Events).remove({ event, date: event.date }, scope);

/** Each takes a record of its table. */
const COMMANDS = [
  ['events', removeEvent('all')],
  ['calendars', (board, calendar) => board.get(Calendars).remove(calendar)],
  ['people', (board, person) => board.get(Roster).remove(person)],
  ['notes', (board, note) => board.get(Notes).remove(note)],
  ['chores', (board, chore) => board.get(Chores).remove(chore)],
  ['people', (board, person) => board.get(Chores).removeReward(person)],
  ['dishes', (board, dish) => board.get(Dishes).remove(dish)],
  ['dinners', (board, dinner) => board.get(Dinners).clear(dinner)],
];

test('any run of deleting commands, brought back newest first, gives each earlier board in turn', () =>
  fc.assert(
    fc.asyncProperty(
      anyBoard(),
      fc.array(fc.tuple(fc.constantFrom(...COMMANDS), fc.nat()), { minLength: 8, maxLength: 20 }),
      async (records, steps) => {
        closeBoards();
        const { board } = await testBoard();
        await seed(board, records);
        const earlier = [];
        for (const [[table, command], pick] of steps) {
          const { all } = board.records[table];
          if (all.length === 0) continue;
          const before = await storedBoard(board);
          const outcome = await command(board, all[pick % all.length]);
          expect(outcome.ok).toBe(true);
          if (outcome.changes.length > 0) earlier.push(before);
        }
        const bin = board.get(RecentlyDeleted);
        for (const entry of await bin.entries()) {
          await bin.bringBack(entry);
          expect(await storedBoard(board)).toEqual(earlier.pop());
        }
        expect(earlier).toEqual([]);
      },
    ),
    RUNS,
  ));
