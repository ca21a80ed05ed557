import { seed, testBoard } from '../../../test/board';
import { aDinner, aDish } from '../../../test/kitchen';
import { anItem } from '../../../test/records';
import { addDays, daysFrom } from '../../domain/dates';
import { ideasMatching } from '../../domain/dinners/menu';
import { Lock } from '../safety/lock';
import { Pin } from '../safety/pin';
import { Dinners } from './dinners';
import { Dishes } from './dishes';
import { Tonight } from './tonight';

const [WED, THU, FRI] = daysFrom('2027-03-10', 3);

async function kitchen(records = {}) {
  const { board } = await testBoard();
  await seed(board, records);
  return {
    board,
    dinners: board.get(Dinners),
    dishes: board.get(Dishes),
    menu: () => [WED, THU, FRI].map((day) => board.records.dinners.get(day)?.name ?? '-').join(),
    shopping: () => board.records.listItems.all.map(({ text, quantity }) => `${text} ×${quantity}`).sort(),
  };
}

test('a typed dinner takes its dish’s spelling, follows a rename and outlives the dish', async () => {
  const dish = aDish('Fish pie');
  const { dinners, dishes, menu } = await kitchen({ dishes: [dish] });
  await dinners.plan(WED, '  fish   PIE ');
  expect(menu()).toBe('Fish pie,-,-');
  await dishes.save(dish.id, { name: 'Gran’s pie', ingredients: '' });
  await dishes.remove(dish);
  expect(menu()).toBe('Gran’s pie,-,-');
});

test('an empty or over-long dinner is refused', async () => {
  const { dinners, menu } = await kitchen();
  expect((await dinners.plan(WED, ' ')).problem.code).toBe('empty');
  expect((await dinners.plan(WED, 'x'.repeat(61))).problem).toEqual({ code: 'tooLong', limit: 60 });
  expect(menu()).toBe('-,-,-');
});

test('tonight follows midnight, and hiding Dinners', async () => {
  const { board } = await kitchen({ dinners: [aDinner(WED, 'Soup'), aDinner(THU, 'Tacos')] });
  expect(board.get(Tonight).name).toBe('Soup');
  await jest.advanceTimersByTimeAsync(12 * 3_600_000);
  expect(board.get(Tonight).name).toBe('Tacos');
  await board.preferences.change({ hideDinners: true });
  expect(board.get(Tonight).name).toBeUndefined();
});

test('moving a dinner swaps it with one that is there', async () => {
  const { dinners, menu } = await kitchen({ dinners: [aDinner(WED, 'Soup'), aDinner(THU, 'Tacos')] });
  await dinners.move(WED, THU);
  await dinners.move(WED, FRI);
  expect(menu()).toBe('-,Soup,Tacos');
});

test('copying the week before fills only the free days, as not yet shopped for', async () => {
  const earlier = [aDinner('2027-03-03', 'Pie'), aDinner('2027-03-04', 'Stew', { shopped: true })];
  const { board, dinners, menu } = await kitchen({ dinners: [...earlier, aDinner(WED, 'Soup')] });
  await dinners.copyWeekBefore([WED, THU, FRI]);
  expect(menu()).toBe('Soup,Stew,-');
  expect(board.records.dinners.get(THU).shopped).toBe(false);
});

test('typing with no accent finds a dish that has one', () => {
  const ideas = ['Crème brûlée', 'Soup'].map((name) => ({ key: name.toLowerCase(), name, last: null }));
  expect(ideasMatching(ideas, 'CREME')).toEqual([ideas[0]]);
});

test('ideas begin with what the family has gone longest without', async () => {
  const { dinners } = await kitchen({
    dishes: [aDish('Soup'), aDish('Tart')],
    dinners: [aDinner('2027-03-01', 'soup'), aDinner('2027-03-02', 'Pie'), aDinner('2027-03-05', 'Soup')],
  });
  expect(dinners.ideas.map(({ name }) => name)).toEqual(['Tart', 'Pie', 'Soup']);
});

test('only 120 dinners are kept, and planning under a wrong clock leaves this week’s', async () => {
  const history = daysFrom('2026-11-11', 120).map((day) => aDinner(day, 'Soup'));
  const { board, dinners, menu } = await kitchen({ dinners: history });
  for (const day of ['2099-01-01', '2000-01-01', '2000-01-02']) await dinners.plan(day, 'Pie');
  expect(board.records.dinners.all).toHaveLength(120);
  expect(board.records.dinners.get('2000-01-01').name).toBe('Pie');
  expect(menu()).toBe('Soup,-,-');
});

test('copying a week is not listed as a deletion when old dinners make room for it', async () => {
  const { board, dinners, menu } = await kitchen({
    dinners: daysFrom(addDays(WED, -120), 120).map((day) => aDinner(day, 'Soup')),
  });
  await dinners.copyWeekBefore([WED, THU]);
  expect([menu(), await board.data.readCold('binEntries')]).toEqual(['Soup,Soup,-', []]);
  await board.notices.notice.action.run();
  expect([menu(), board.records.dinners.all.length]).toEqual(['-,-,-', 120]);
});

describe('overwriting', () => {
  const soup = aDish('Soup', ['Leeks', 'Salt']);
  const planned = () => kitchen({ dishes: [soup], dinners: [aDinner(WED, 'Soup', { shopped: true })] });
  const stored = ({ records }) => [...records.dinners.all, ...records.dishes.all];
  const lock = async (board) => {
    await board.get(Pin).choose('1234');
    board.get(Lock).shut();
  };

  describe.each([
    ['a dinner', ({ dinners }) => dinners.plan(WED, 'Tacos')],
    ['a dish’s ingredients', ({ dishes }) => dishes.save(soup.id, { name: 'Soup', ingredients: 'Leeks' })],
  ])('%s', (_, overwrite) => {
    test('can be undone, even after a double tap', async () => {
      const home = await planned();
      const before = stored(home.board);
      await Promise.all([overwrite(home), overwrite(home), jest.advanceTimersByTimeAsync(100)]);
      expect(stored(home.board)).not.toEqual(before);
      expect(await home.board.data.readCold('binEntries')).toHaveLength(1);
      await home.board.notices.notice.action.run();
      expect(stored(home.board)).toEqual(before);
    });

    test('needs the PIN', async () => {
      const home = await planned();
      const before = stored(home.board);
      await lock(home.board);
      const outcome = overwrite(home);
      await jest.advanceTimersByTimeAsync(100);
      expect(home.board.get(Lock).asking).toBe(true);
      home.board.get(Lock).answer(false);
      expect([(await outcome).ok, stored(home.board)]).toEqual([false, before]);
    });
  });

  test('what loses nothing, or is refused anyway, needs no PIN', async () => {
    const { board, dinners, dishes, menu } = await planned();
    await lock(board);
    await dinners.plan(WED, 'soup');
    await dinners.plan(THU, 'Tacos');
    await dishes.save(soup.id, { name: 'Broth', ingredients: 'salt\nLeeks\nPeas' });
    expect((await dinners.plan(WED, '')).problem.code).toBe('empty');
    expect(menu()).toBe('Broth,Tacos,-');
  });
});

describe('adding to shopping', () => {
  const planned = () => ({
    dishes: [aDish('Soup', ['2 onions', 'Milk']), aDish('Tacos', ['Onions', '500 g mince'])],
    dinners: [aDinner(WED, 'Soup'), aDinner(THU, 'Tacos'), aDinner(FRI, 'Leftovers')],
  });

  test('merges by the list’s own rule, and marks the dinners', async () => {
    const { board, dinners, shopping } = await kitchen({ ...planned(), listItems: [anItem('milk')] });
    await dinners.shopFor(dinners.mealsToShopFor([WED, THU, FRI]));
    expect(shopping()).toEqual(['500 g mince ×1', 'milk ×2', expect.stringMatching(/^onions ×3$/i)]);
    expect([WED, THU, FRI].map((day) => board.records.dinners.get(day).shopped)).toEqual([true, true, false]);
  });

  test('can be undone, which leaves the dinners to be shopped for', async () => {
    const { board, dinners, shopping } = await kitchen({ ...planned(), listItems: [anItem('milk')] });
    await dinners.shopFor(dinners.mealsToShopFor([WED, THU]));
    await board.notices.notice.action.run();
    expect(shopping()).toEqual(['milk ×1']);
    expect(board.records.dinners.all.filter(({ shopped }) => shopped)).toEqual([]);
  });

  test('a list without room for all of it takes none', async () => {
    const listItems = Array.from({ length: 199 }, (_, index) => anItem(`Thing ${index}`));
    const { board, dinners, shopping } = await kitchen({ ...planned(), listItems });
    expect((await dinners.shopFor(dinners.mealsToShopFor([WED]))).ok).toBe(false);
    expect(shopping()).toHaveLength(199);
    expect(board.records.dinners.get(WED).shopped).toBe(false);
  });
});

describe('dishes', () => {
  test('pasted ingredients lose their headings, bullets and blank lines', async () => {
    const { dishes } = await kitchen();
    await dishes.save('pie', {
      name: 'Pie',
      ingredients: 'For the pastry:\n• Flour\r\n\n- 2 eggs\n  Self-raising  flour ',
    });
    expect(dishes.named('PIE').ingredients).toEqual(['Flour', '2 eggs', 'Self-raising flour']);
  });

  test.each([
    ['no name', { name: '' }, { code: 'empty' }],
    ['a name in use', { name: 'soup' }, { code: 'duplicate' }],
    ['41 ingredients', { ingredients: 'Salt\n'.repeat(41) }, { code: 'tooManyIngredients', limit: 40 }],
    ['a long line', { ingredients: `Salt\n\n${'x'.repeat(61)}` }, { code: 'longIngredient', line: 3, limit: 60 }],
  ])('refuses %s', async (_, draft, problem) => {
    const { dishes } = await kitchen({ dishes: [aDish('Soup')] });
    expect((await dishes.save('new', { name: 'Pie', ingredients: '', ...draft })).problem).toEqual(problem);
  });

  test('a 201st is refused, while the others can still be edited', async () => {
    const { dishes } = await kitchen({ dishes: Array.from({ length: 200 }, (_, index) => aDish(`Dish ${index}`)) });
    const draft = { name: 'Pie', ingredients: '' };
    expect((await dishes.save('new', draft)).problem).toEqual({ code: 'full', limit: 200 });
    expect((await dishes.save(dishes.all[0].id, draft)).ok).toBe(true);
  });
});
