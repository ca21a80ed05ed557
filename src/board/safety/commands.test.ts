import fc from 'fast-check';
import { RUNS, anyBoard as anyRecords, storedBoard } from '../../../test/arbitraries';
import { backUp, boardOf, restore } from '../../../test/backups';
import { closeBoards, seed } from '../../../test/board';
import { CONTACTS, SCHOOL } from '../../../test/calendarFiles';
import { aLesson } from '../../../test/family';
import { aRecord, anItem } from '../../../test/records';
import { aTimer } from '../../../test/timers';
import { matchKey } from '../../domain/text';
import { Events } from '../calendar/events';
import { Chores } from '../chores/chores';
import { Dinners } from '../dinners/dinners';
import { Dishes } from '../dinners/dishes';
import { Calendars } from '../exchange/calendars';
import { Importer } from '../exchange/importer';
import { Aisles } from '../lists/aisles';
import { Lists } from '../lists/lists';
import { Purchases } from '../lists/purchases';
import { Shortcuts } from '../lists/shortcuts';
import { Trips } from '../lists/trips';
import { Notes } from '../notes/notes';
import { Roster } from '../people/roster';
import { Album } from '../slideshow/album';
import { PhotoSweep } from '../slideshow/sweep';
import { TimerControls } from '../timers/controls';
import { RecentlyDeleted } from './recentlyDeleted';

const differ = (records) => new Set(records.map(({ text }) => matchKey(text))).size === records.length;
/** No command leaves two items or purchases of one name for Undo to join. */
const anyBoard = (sizes) =>
  anyRecords(sizes).filter(({ listItems, purchases }) => differ(listItems) && differ(purchases));

/** A command on one of a table's records, if it has any. */
const on = (table, Store, command) => (home, pick) => {
  const all = [...home.board.records[table].all].sort((a, b) => (a.id < b.id ? -1 : 1));
  return all.length > 0 && command(home.board.get(Store), all[pick % all.length]);
};
const removing = (table, Store) => on(table, Store, (store, record) => store.remove(record));
const calling = (Store, command) => (home) => command(home.board.get(Store));

const removingLesson = (scope, date) =>
  function (home) {
    const event = home.board.records.events.get('lesson');
    return event && home.board.get(Events).remove({ event, date }, scope);
  };

const importing = (text, store) =>
  async function ({ board, fakes }) {
    fakes.files.offer('file', text);
    await board.get(Importer).choose();
    await store(board.get(Importer).stage.job);
  };
const importingCalendar = (text) => importing(text, (job) => job.store(job.suggestions()));

/** Everything that offers Undo and is listed in Recently deleted. */
const LISTED = {
  'delete one occurrence': removingLesson('one', '2027-03-09'),
  'delete later occurrences': removingLesson('later', '2027-03-23'),
  'delete an event': on('events', Events, (events, event) => events.remove({ event, date: event.date })),
  'delete a calendar': removing('calendars', Calendars),
  'delete a person': removing('people', Roster),
  'delete a note': removing('notes', Notes),
  'delete a chore': removing('chores', Chores),
  'delete a reward': on('people', Chores, (chores, person) => chores.removeReward(person)),
  'delete a dish': removing('dishes', Dishes),
  'clear a dinner': on('dinners', Dinners, (dinners, dinner) => dinners.clear(dinner)),
  'delete an item': removing('listItems', Lists),
  'clear done shopping': calling(Lists, (lists) => lists.clearDone('shopping')),
  'clear done to-dos': calling(Lists, (lists) => lists.clearDone('todo')),
  'delete a key': removing('shortcutKeys', Shortcuts),
  'reset the keys': calling(Shortcuts, (keys) => keys.reset()),
  'delete an aisle': removing('aisles', Aisles),
  'forget a purchase': on('purchases', Purchases, (purchases, purchase) => purchases.forget(purchase)),
  'delete a photo': removing('photos', Album),
};

const COMMANDS = {
  ...LISTED,
  'paste a list': calling(Lists, (lists) => lists.add('shopping', '2 Milk\nSaffron')),
  'tick everything sent': calling(Trips, (trips) => trips.tickSent('shopping')),
  'copy last week’s dinners': calling(Dinners, (dinners) => dinners.copyWeekBefore(['2027-03-18'])),
  'cancel a timer': on('timers', TimerControls, (controls, { id }) => controls.cancel(id)),
  'import a calendar': importingCalendar(SCHOOL),
  'import its next edition': importingCalendar(SCHOOL.replace('UID:trip', 'UID:zoo').replace('Spring', 'Easter')),
  'import birthdays': importing(CONTACTS, (job) => job.store(new Set(job.offered.map(({ event }) => event.id)))),
  'restore a backup': (home) => restore(home, home.otherBoard),
};

/** What some commands need, and an arbitrary board seldom has. */
const furniture = () => ({
  events: [aLesson({ id: 'lesson' })],
  dinners: [aRecord('dinners', { id: '2027-03-11', name: 'Soup', position: 9 })],
  listItems: [
    anItem('Milk', { sent: 1 }),
    anItem('Tea', { done: true }),
    anItem('Sweep', { list: 'todo', done: true }),
  ],
});

async function furnished(records, other) {
  closeBoards();
  const otherBoard = await backUp(await boardOf(other, { mark: 'theirs' }));
  const home = await boardOf(records);
  await seed(home.board, furniture());
  return { ...home, otherBoard };
}

/** Answers the board before and the offer of Undo, or nothing if the command changed nothing. */
async function run(home, name, pick) {
  const { board } = home;
  const before = await storedBoard(board);
  board.notices.dismiss();
  await COMMANDS[name](home, pick);
  expect(board.notices.notice?.tone).not.toBe('warning');
  const undo = board.notices.notice?.action;
  if (!undo) expect(await storedBoard(board)).toEqual(before);
  return undo ? [{ before, undo }] : [];
}

/** Every one of some commands, in any order, each on any record. */
const anyRunOf = (commands) => {
  const names = Object.keys(commands);
  const size = { minLength: names.length, maxLength: names.length };
  return fc.tuple(fc.shuffledSubarray(names, size), fc.array(fc.nat(), size));
};

test('each of these commands changes a full board, and Undo gives the board before it', async () => {
  const [records, other] = fc.sample(anyBoard({ minLength: 1 }), { seed: 1, numRuns: 2 });
  const person = records.people.map(({ id }) => id).sort()[0];
  const home = await furnished(
    { ...records, rewards: [{ ...records.rewards[0], id: person }], timers: [aTimer(60)] },
    other,
  );
  for (const name of Object.keys(COMMANDS)) {
    const [step] = await run(home, name, 0);
    expect([name, step?.undo.label]).toEqual([name, 'Undo']);
    expect(await storedBoard(home.board)).not.toEqual(step.before);
    await step.undo.run();
    expect(await storedBoard(home.board)).toEqual(step.before);
  }
});

test('any run of commands, undone newest first, gives each earlier board in turn', () =>
  fc.assert(
    fc.asyncProperty(anyBoard(), anyBoard(), anyRunOf(COMMANDS), async (records, other, [names, picks]) => {
      const home = await furnished(records, other);
      const files = [...home.disk];
      const steps = [];
      for (const [index, name] of names.entries()) steps.unshift(...(await run(home, name, picks[index])));
      for (let sweep = 0; sweep < 2; sweep++) await home.board.get(PhotoSweep).sweep();
      for (const { before, undo } of steps) {
        await undo.run();
        expect(await storedBoard(home.board)).toEqual(before);
      }
      expect([...home.disk]).toEqual(expect.arrayContaining(files));
    }),
    RUNS,
  ));

test('any run of deletions, brought back newest first after a restart, gives each earlier board in turn', () =>
  fc.assert(
    fc.asyncProperty(anyBoard(), anyRunOf(LISTED), async (records, [names, picks]) => {
      const home = await furnished(records, {});
      const steps = [];
      for (const [index, name] of names.entries()) steps.push(...(await run(home, name, picks[index])));
      const { board } = await home.restart();
      const bin = board.get(RecentlyDeleted);
      for (const entry of await bin.entries()) {
        await bin.bringBack(entry);
        expect(await storedBoard(board)).toEqual(steps.pop().before);
      }
      expect(steps).toEqual([]);
    }),
    RUNS,
  ));

const orphans = ({ records: { events, calendars } }) =>
  events.all.filter(
    ({ calendarId, seriesId }) => (calendarId && !calendars.get(calendarId)) || (seriesId && !events.get(seriesId)),
  );

test('any run of deletions, brought back in any order, orphans no event and in the end loses nothing', () =>
  fc.assert(
    fc.asyncProperty(
      anyBoard(),
      anyRunOf(LISTED),
      fc.infiniteStream(fc.nat()),
      async (records, [names, picks], dice) => {
        const home = await furnished({ ...records, events: [], calendars: [], importLedgers: [] }, {});
        const { board } = home;
        await COMMANDS['import a calendar'](home);
        const lesson = { event: board.records.events.get('lesson'), date: '2027-03-30' };
        await board.get(Events).edit(lesson, { title: 'Gala' }, 'one');
        const before = await storedBoard(board);
        for (const [index, name] of names.entries()) await run(home, name, picks[index]);
        await removingLesson('all', '2027-03-02')(home);

        const bin = board.get(RecentlyDeleted);
        for (let untried = await bin.entries(); untried.length > 0;) {
          const [entry] = untried.splice(dice.next().value % untried.length, 1);
          if ((await bin.bringBack(entry)).ok) untried = await bin.entries();
          expect(orphans(board)).toEqual([]);
        }
        const sorted = (event) => ({ ...event, skippedDates: [...event.skippedDates].sort() });
        const after = await storedBoard(board);
        expect({ ...after, events: after.events.map(sorted) }).toEqual({
          ...before,
          events: before.events.map(sorted),
          // A key that the reset made, and that was then deleted, can come back as well.
          shortcutKeys: expect.arrayContaining(before.shortcutKeys),
        });
      },
    ),
    RUNS,
  ));
