import fc from 'fast-check';
import { seed, testBoard } from '../../../test/board';
import { aChore } from '../../../test/kitchen';
import { aPerson, anEvent } from '../../../test/records';
import { draftOfChore, newChoreDraft } from '../../domain/chores/drafts';
import { dueDays, whoseTurn } from '../../domain/chores/turns';
import { addDays, daysFrom, toDay } from '../../domain/dates';
import { Roster } from '../people/roster';
import { RecentlyDeleted } from '../safety/recentlyDeleted';
import { Chores } from './chores';
import { Rota } from './rota';

const MONDAY = '2027-03-08';
const [ana, ben, cat] = ['Ana', 'Ben', 'Cat'].map((name) => ({ ...aPerson(name), id: name }));

async function family(fields = {}, records = {}) {
  const context = await testBoard({ now: `${MONDAY}T12:00:00Z` });
  const { board } = context;
  await seed(board, { people: [ana, ben, cat], ...records });
  const [chores, rota] = [board.get(Chores), board.get(Rota)];
  await chores.save('bins', { ...newChoreDraft(MONDAY), title: 'Bins', people: ['Ana', 'Ben', 'Cat'], ...fields });
  const whoOn = (date) =>
    rota
      .dutiesOn(date)
      .map(({ personId }) => personId)
      .join('+') || '-';
  return {
    ...context,
    chores,
    rota,
    turns: (count, from = board.clock.today) => daysFrom(from, count).map(whoOn).join(' '),
    tick: (personId, done = true, date = board.clock.today) => chores.tick({ choreId: 'bins', personId, date, done }),
    edit: (changes) => chores.save('bins', { ...draftOfChore(board.records.chores.get('bins')), ...changes }),
    stars: (personId) => chores.starsInWeekOf(board.clock.today, personId),
    async goTo(date) {
      jest.setSystemTime(new Date(`${date}T12:00:00Z`));
      await jest.advanceTimersByTimeAsync(60_000);
    },
  };
}

describe('turns', () => {
  test('go round in order, whether or not anyone ticks', async () => {
    const { turns, tick, goTo } = await family();
    expect(turns(7)).toBe('Ana Ben Cat Ana Ben Cat Ana');
    await tick('Ana');
    await goTo('2027-03-11');
    expect(turns(7, MONDAY)).toBe('Ana Ben Cat Ana Ben Cat Ana');
  });

  test('a school holiday uses up nobody’s turn', async () => {
    const events = [anEvent({ date: '2027-03-09', endDate: '2027-03-10', schoolHoliday: true })];
    expect((await family({ skipsHolidays: true }, { events })).turns(6)).toBe('Ana - - Ben Cat Ana');
    expect((await family({}, { events })).turns(3)).toBe('Ana Ben Cat');
  });

  test('deleting last week’s holiday does not shift this week’s turns', async () => {
    const holiday = anEvent({ date: '2027-03-09', schoolHoliday: true });
    const { board, turns, tick, goTo } = await family({ skipsHolidays: true }, { events: [holiday] });
    await goTo('2027-03-10');
    await tick('Ben');
    await board.commit((writes) => writes.remove('events', holiday.id));
    expect(turns(4)).toBe('Ben Cat Ana Ben');
  });

  test('a removed person’s turn passes to the next in line, and comes back with them', async () => {
    const { board, turns, tick } = await family();
    await tick('Ana');
    await board.commit((writes) => writes.remove('people', 'Ben'));
    expect(turns(4)).toBe('Ana Cat Ana Cat');
    await seed(board, { people: [ben] });
    expect(turns(4)).toBe('Ana Ben Cat Ana');
  });

  test('a turn done by someone since removed is not handed to anyone else', async () => {
    const { board, turns, tick } = await family();
    await tick('Ana');
    await board.commit((writes) => writes.remove('people', 'Ana'));
    expect(turns(3)).toBe('- Ben Cat');
  });

  test('removing someone who missed a turn leaves today’s alone, and so does Undo', async () => {
    const { board, turns, tick, goTo } = await family();
    await tick('Ana');
    await goTo('2027-03-10');
    await board.get(Roster).remove(ben);
    expect(turns(5, MONDAY)).toBe('Ana - Cat Ana Cat');
    await board.notices.notice.action.run();
    expect(turns(5, MONDAY)).toBe('Ana Ben Cat Ana Ben');
  });

  test.each([
    ['ticked', ({ tick }) => tick('Cat')],
    ['deleted', ({ chores, rota }) => chores.remove(rota.all[0])],
  ])('someone who was removed comes back whole though their chore has been %s since', async (_name, since) => {
    const home = await family();
    const { board } = home;
    await home.goTo('2027-03-10');
    await board.get(Roster).remove(ben);
    const bin = board.get(RecentlyDeleted);
    const [entry] = await bin.entries();
    expect((await since(home)).ok).toBe(true);
    await bin.bringBack(entry);
    expect(board.notices.notice.text).toBe('Brought back “Ben”.');
    expect((await bin.entries()).map(({ name }) => name)).not.toContain('Ben');
  });

  test('adding someone leaves past turns alone, so a forgotten tick can still be made', async () => {
    const { turns, tick, edit, goTo } = await family({ people: ['Ana', 'Ben'] });
    await tick('Ana');
    await goTo('2027-03-10');
    await edit({ people: ['Ana', 'Ben', 'Cat'] });
    expect(turns(6, MONDAY)).toBe('Ana Ben Ana Ben Cat Ana');
    await tick('Ana');
    await edit({ title: 'Recycling' });
    expect((await tick('Ben', true, '2027-03-09')).ok).toBe(true);
    expect(turns(6, MONDAY)).toBe('Ana Ben Ana Ben Cat Ana');
  });

  test('a turn that is unticked after a change stays with whoever had it', async () => {
    const { turns, tick, edit } = await family();
    await tick('Ana');
    await edit({ next: 'Cat' });
    await tick('Ana', false);
    expect(turns(3)).toBe('Ana Cat Ana');
  });

  test('whoever was next stays next when the chore is edited', async () => {
    const { turns, edit, goTo } = await family();
    await goTo('2027-03-09');
    await edit({ title: 'Recycling', rrule: 'FREQ=WEEKLY;BYDAY=WE,FR' });
    expect(turns(4)).toBe('- Ben - Cat');
    await edit({ people: ['Ana', 'Cat'] });
    expect(turns(4)).toBe('- Cat - Ana');
  });

  test('a parent can say who is next, which leaves a turn already done alone', async () => {
    const { turns, tick, edit } = await family();
    await tick('Ana');
    await edit({ next: 'Cat' });
    expect(turns(4)).toBe('Ana Cat Ana Ben');
  });

  test('a chore for each of them is ticked by each', async () => {
    const { rota, turns, tick } = await family({ takesTurns: false });
    await tick('Ben');
    expect(turns(1)).toBe('Ana+Ben+Cat');
    expect(rota.progressToday.map(({ done }) => done)).toEqual([0, 1, 0]);
  });

  test('at any age they match counting every day from the first', () => {
    const rules = [
      'DAILY',
      'DAILY;INTERVAL=3',
      'WEEKLY;BYDAY=MO,TH',
      'WEEKLY;INTERVAL=2;BYDAY=SA,SU',
      'MONTHLY',
      'YEARLY',
    ];
    const household = { isHoliday: () => false, isPresent: () => true };
    fc.assert(
      fc.property(
        fc.constantFrom(...rules),
        fc.nat(4000),
        fc.nat(6),
        fc.integer({ min: 2, max: 5 }),
        (rule, age, shift, size) => {
          const chore = aChore('Bins', [...'abcde'.slice(0, size)], {
            date: addDays(MONDAY, shift),
            rrule: `FREQ=${rule}`,
          });
          const [first, day] = [toDay(chore.date), toDay(chore.date) + age];
          const before = dueDays(chore, first, day - 1, household).length;
          expect(whoseTurn(chore, day, household)).toBe(chore.people[before % size]);
        },
      ),
    );
  });

  test('a chore that nobody has ticked for fifty years looks back less than half a year', () => {
    const isHoliday = jest.fn(() => false);
    const chore = aChore('Bins', ['a', 'b'], { date: '1977-03-08', skipsHolidays: true });
    whoseTurn(chore, toDay(MONDAY), { isHoliday, isPresent: () => true });
    expect(isHoliday.mock.calls.length).toBeLessThan(182);
  });
});

describe('ticks and stars', () => {
  test('a new day starts unticked with no write', async () => {
    const { board, rota, tick, goTo } = await family({ people: ['Ana'] });
    await tick('Ana');
    expect(rota.progressToday).toMatchObject([{ done: 1, total: 1 }]);
    const commit = jest.spyOn(board.data, 'commit');
    await goTo('2027-03-09');
    expect(rota.progressToday).toMatchObject([{ done: 0, total: 1 }]);
    expect(commit).not.toHaveBeenCalled();
  });

  test('quick taps earn once, and unticking takes the stars back but not the turn', async () => {
    const { tick, stars, turns } = await family({ stars: 3 });
    // Queued writes wait on a timer.
    jest.useFakeTimers({
      now: Date.now(),
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    await Promise.all([tick('Ana'), tick('Ana'), tick('Ana')]);
    expect(stars('Ana')).toBe(3);
    await tick('Ana', false);
    expect(stars('Ana')).toBe(0);
    expect(turns(2)).toBe('Ana Ben');
  });

  test('yesterday can be ticked late; tomorrow and another’s turn cannot', async () => {
    const { tick, stars, goTo, turns } = await family();
    await goTo('2027-03-09');
    await tick('Ana', true, MONDAY);
    expect(stars('Ana')).toBe(1);
    expect(turns(2)).toBe('Ben Cat');
    expect((await tick('Cat', true, '2027-03-10')).problem).toEqual({ code: 'notYet' });
    expect((await tick('Ana')).problem).toEqual({ code: 'notTheirs' });
  });

  test('stars survive editing and deleting the chore, and a restart', async () => {
    const { board, chores, tick, edit, stars, restart } = await family({ stars: 3 });
    await tick('Ana');
    await edit({ stars: 1, people: ['Ben'] });
    expect(stars('Ana')).toBe(3);
    await chores.remove(board.records.chores.get('bins'));
    expect(chores.takingPart).toEqual([ana]);
    expect((await restart()).board.get(Chores).starsInWeekOf(MONDAY, 'Ana')).toBe(3);
  });

  test('the reward is earned at its goal, and stars start again with the family’s week', async () => {
    const { board, chores, tick, stars, goTo } = await family({ people: ['Ana'] });
    await chores.setReward('Ana', { title: 'Ice cream', icon: 'iceCream', goal: 2 });
    await tick('Ana');
    expect(chores.hasEarned(MONDAY, 'Ana')).toBe(false);
    await goTo('2027-03-14');
    await tick('Ana');
    expect(chores.hasEarned(MONDAY, 'Ana')).toBe(true);
    await board.preferences.change({ weekStart: 0 });
    expect(stars('Ana')).toBe(1);
  });

  test('after a tick under a clock set years ahead, a holiday again uses up nobody’s turn', async () => {
    const events = [anEvent({ date: addDays(MONDAY, 2), schoolHoliday: true })];
    const { tick, turns, goTo } = await family({ people: ['Ana', 'Ben'], skipsHolidays: true }, { events });
    for (const date of ['2037-03-09', MONDAY]) {
      await goTo(date);
      await tick(turns(1));
    }
    const [first, second] = turns(2).split(' ');
    expect(turns(5)).toBe(`${first} ${second} - ${first} ${second}`);
  });

  test('only 28 days are kept, and ticks under a wrong clock leave this week’s stars', async () => {
    const { board, tick, stars, goTo } = await family({ people: ['Ana'], date: '1999-01-01' });
    for (const date of [...daysFrom(addDays(MONDAY, -35), 38), '2099-01-01', '2000-01-01']) {
      await goTo(date);
      await tick('Ana');
    }
    await goTo('2027-03-10');
    expect(board.records.choreDays.all).toHaveLength(28);
    expect(stars('Ana')).toBe(3);
  });
});

describe('setting up', () => {
  test.each([
    [{ title: '  ' }, 'empty'],
    [{ title: '🧹'.repeat(41) }, 'tooLong'],
    [{ people: [] }, 'nobody'],
    [{ people: ['gone'] }, 'nobody'],
  ])('refuses %j', async (changes, code) => {
    const { board, edit } = await family();
    expect((await edit(changes)).problem.code).toBe(code);
    expect(board.records.chores.get('bins').title).toBe('Bins');
  });

  test('a 61st chore is refused, while the others can still be edited', async () => {
    const { chores, edit } = await family({}, { chores: Array.from({ length: 59 }, () => aChore('Dust', ['Ana'])) });
    const extra = { ...newChoreDraft(MONDAY), title: 'More', people: ['Ana'] };
    expect((await chores.save('more', extra)).problem).toEqual({ code: 'full', limit: 60 });
    expect((await edit({ stars: 2 })).ok).toBe(true);
  });

  test('a restored chore with an unreadable rule or no people breaks nothing', async () => {
    const chores = [aChore('Odd', ['Ana', 'Ana'], { rrule: 'FREQ=NEVER', date: MONDAY }), aChore('Orphan', ['gone'])];
    expect((await family({}, { chores })).turns(2)).toBe('Ana+Ana Ben');
  });
});
