import fc from 'fast-check';
import { RUNS } from '../../../test/arbitraries';
import { seed, testBoard } from '../../../test/board';
import { aRecord, anItem } from '../../../test/records';
import { CODE_BYTES } from '../../domain/lists/sharing';
import { checkText, matchKey, oneLine } from '../../domain/text';
import { Aisles } from './aisles';
import { ListContents } from './contents';
import { Lists } from './lists';
import { Purchases } from './purchases';
import { Rows } from './rows';
import { Shortcuts } from './shortcuts';
import { Trips } from './trips';

async function shop(records = {}, settings = {}) {
  const { board } = await testBoard();
  await seed(board, records);
  await board.preferences.change(settings);
  const [lists, trips, aisles, purchases] = [Lists, Trips, Aisles, Purchases].map((Store) => board.get(Store));
  const items = (list = 'shopping') => board.get(ListContents)[list];
  const brief = ({ text, quantity, done }) => `${done ? '✓' : ''}${text} ×${quantity}`;
  return {
    ...{ board, lists, trips, aisles, purchases, items },
    shown: (list) => items(list).map(brief),
    named: (text) => items().find((item) => item.text === text),
    bought: () => purchases.all.map(({ text, times }) => `${text} ${times}`),
  };
}

describe('entry', () => {
  test('a typed quantity merges, but a key, a known name and a to-do are taken as they are', async () => {
    const { lists, shown } = await shop({ listItems: [anItem('Milk'), anItem('3 Horses', { done: true })] });
    for (const typed of ['2 milk', 'MILK x96', '3 horses']) await lists.add('shopping', typed);
    await lists.addGrocery('4 Seasons pizza');
    await lists.add('todo', '2 letters to post');
    expect(shown()).toEqual(['Milk ×99', '✓3 Horses ×1', '3 horses ×1', '4 Seasons pizza ×1']);
    expect(shown('todo')).toEqual(['2 letters to post ×1']);
  });

  test.each(['\n', '\r\n', '\r', '\n \n'])('lines pasted with %j between them are several items', async (end) => {
    const { board, lists, shown } = await shop();
    await lists.add('shopping', ['For the soup:', '- 2 leeks', '[ ] Milk', '3. Leeks', '*', '• 7 Up', ''].join(end));
    expect(shown()).toEqual(['leeks ×3', 'Milk ×1', '7 Up ×1']);
    await board.notices.notice.action.run();
    expect(shown()).toEqual([]);
  });

  test('a paste that does not fit, or holds a long line or too many, adds nothing and says why', async () => {
    const { lists, items } = await shop({ listItems: Array.from({ length: 198 }, (_, n) => anItem(`Thing ${n}`)) });
    const refusal = async (text) => (await lists.add('shopping', text)).problem;
    expect(await refusal('Thing 1\nA\nB\nC')).toEqual({ code: 'noRoom', room: 2, wanted: 3 });
    expect(await refusal(`A\n${'b'.repeat(61)}`)).toEqual({ code: 'longLine', start: 'b'.repeat(20) });
    expect(await refusal('A\n'.repeat(100_000))).toEqual({ code: 'tooManyLines' });
    expect(await refusal(' \n ')).toEqual({ code: 'empty' });
    expect(items().map(({ quantity }) => quantity)).toEqual(Array(198).fill(1));
  });

  test('the share text, or its codes in turn, paste back as the same list', async () => {
    const awkward = fc.constantFrom('2 milk', 'Tea x2', '- dash', 'Colon:', '• dot', 'Shopping list', '1. one');
    const text = fc
      .oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 30 }).map(oneLine))
      .filter((typed) => !checkText(typed, 60));
    const list = fc.uniqueArray(fc.tuple(text, fc.constantFrom(1, 1, 2, 99)), {
      selector: ([typed]) => matchKey(typed),
      minLength: 1,
      maxLength: 60,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(list, fc.boolean(), async (pairs, groupByAisle) => {
        const from = await shop({ listItems: pairs.map(([t, quantity]) => anItem(t, { quantity })) }, { groupByAisle });
        const parcel = from.trips.parcel('shopping');
        for (const pasted of [parcel.text(), parcel.codes().join('\n')]) {
          const to = await shop();
          await to.lists.add('shopping', pasted);
          expect(to.shown().sort()).toEqual(from.shown().sort());
        }
        expect(Math.max(...parcel.codes().map((code) => Buffer.byteLength(code)))).toBeLessThanOrEqual(CODE_BYTES);
      }),
      RUNS,
    );
  });
});

describe('a trip', () => {
  test('ticks only what was sent, and can be undone', async () => {
    const { board, lists, trips, shown, bought } = await shop({ listItems: [anItem('Milk'), anItem('Tea')] });
    await trips.markSent(trips.parcel('shopping'));
    await lists.add('shopping', '2 milk\nJam');
    await trips.tickSent('shopping');
    expect([shown(), bought().sort()]).toEqual([
      ['Milk ×2', '✓Tea ×1', 'Jam ×1'],
      ['Milk 1', 'Tea 1'],
    ]);
    expect(trips.sent('shopping')).toEqual([]);
    await board.notices.notice.action.run();
    expect([shown(), bought()]).toEqual([['Milk ×3', 'Tea ×1', 'Jam ×1'], []]);
  });

  test('an item too large for one code runs on, with no emoji cut', async () => {
    const text = '👨‍👩‍👧‍👦'.repeat(60);
    const codes = (await shop({ listItems: [anItem(text)] })).trips.parcel('shopping').codes();
    const bodies = codes.map((code) => code.split('\n')[1]);
    expect(bodies.join('')).toBe(`• ${text}`);
    expect(bodies.every((body) => /^(?:• )?(?:👨‍👩‍👧‍👦)+$/u.test(body))).toBe(true);
  });
});

describe('what comes back', () => {
  const undoOf = async (board, command) => (await command, board.notices.notice.action.run);

  test('joins an open item of its name, even on a full list', async () => {
    const others = Array.from({ length: 199 }, (_, n) => anItem(`Thing ${n}`));
    const { board, lists, named, shown } = await shop({ listItems: [...others, anItem('Milk', { quantity: 2 })] });
    const undo = await undoOf(board, lists.remove(named('Milk')));
    await lists.add('shopping', 'milk');
    await undo();
    expect([shown().slice(199), board.notices.notice.text]).toEqual([['milk ×3'], 'Undone.']);
  });

  test('joins it when a trip is undone, and is still the part that was sent', async () => {
    const { board, lists, trips, shown } = await shop({ listItems: [anItem('Milk', { quantity: 2, sent: 2 })] });
    const undo = await undoOf(board, trips.tickSent('shopping'));
    await lists.add('shopping', 'Milk');
    await undo();
    expect(shown()).toEqual(['Milk ×3']);
    await trips.tickSent('shopping');
    expect(shown()).toEqual(['Milk ×1']);
  });

  test('stays apart if it is done, or a to-do', async () => {
    const listItems = [anItem('Milk', { done: true }), anItem('Sweep', { list: 'todo' })];
    const { board, lists, shown } = await shop({ listItems });
    for (const item of listItems) {
      const undo = await undoOf(board, lists.remove(item));
      await lists.add(item.list, item.text);
      await undo();
    }
    expect([shown().sort(), shown('todo')]).toEqual([
      ['Milk ×1', '✓Milk ×1'],
      ['Sweep ×1', 'Sweep ×1'],
    ]);
  });

  test('is not suggested twice if it was forgotten and then bought again', async () => {
    const hummus = aRecord('purchases', { text: 'Hummus', times: 4, position: 0 });
    const { board, lists, purchases, named, bought } = await shop({
      purchases: [hummus],
      listItems: [anItem('hummus')],
    });
    const undo = await undoOf(board, purchases.forget(hummus));
    await lists.tick(named('hummus'));
    await undo();
    expect(bought()).toEqual(['hummus 1']);
  });
});

describe('what the family buys', () => {
  test('a tick counts; taking it back at once does not, but reopening it days later does', async () => {
    const { lists, named, bought } = await shop({ listItems: [anItem('Hummus')] });
    const tick = () => lists.tick(named('Hummus'));
    await tick();
    await tick();
    expect(bought()).toEqual([]);
    await tick();
    jest.setSystemTime(new Date('2027-03-17'));
    await tick();
    await tick();
    expect(bought()).toEqual(['Hummus 2']);
  });

  test('a thing bought three times is offered as a key until it has one or is declined', async () => {
    const often = (text, times) => aRecord('purchases', { text, times, position: 0 });
    const { board, purchases } = await shop({
      purchases: [often('milk', 9), often('x'.repeat(21), 8), often('Hummus', 4), often('Jam', 3), often('Figs', 2)],
    });
    expect(purchases.offer.text).toBe('Hummus');
    await board.get(Shortcuts).save('Hummus');
    expect(purchases.offer.text).toBe('Jam');
    await purchases.declineKey(purchases.offer.id);
    expect(purchases.offer).toBeUndefined();
  });

  test('only the 400 things bought last are remembered', async () => {
    const old = Array.from({ length: 400 }, (_, n) => aRecord('purchases', { text: `T${n}`, times: 1, position: n }));
    const { lists, named, bought } = await shop({ purchases: old, listItems: [anItem('Figs')] });
    await lists.tick(named('Figs'));
    expect([bought().length, bought()[0], bought().at(-1)]).toEqual([400, 'Figs 1', 'T1 1']);
  });
});

describe('aisles', () => {
  const records = () => ({ listItems: ['Milk', 'Stamps', 'Apples', 'Eggs'].map((text) => anItem(text)) });

  test('are off by default', async () => {
    const { trips } = await shop(records());
    expect(trips.parcel('shopping').text()).toBe('Shopping list\n• Milk\n• Stamps\n• Apples\n• Eggs');
  });

  test('follow the family’s names, order and corrections, which outlive the item', async () => {
    const { board, lists, aisles, trips, named } = await shop(records(), { groupByAisle: true });
    await aisles.save('Fridges', 'dairy');
    await aisles.move('dairy', -3);
    await aisles.save('Till', 'till');
    await lists.edit(named('Stamps').id, { text: 'Stamps', aisleId: 'till' });
    await lists.remove(named('Stamps'));
    await lists.add('shopping', 'stamps');
    expect(trips.parcel('shopping').text()).toBe(
      'Shopping list\n\nFridges:\n• Milk\n• Eggs\n\nFruit and veg:\n• Apples\n\nTill:\n• stamps',
    );
    await aisles.remove(aisles.all.at(-1));
    const rows = board.get(Rows).of('shopping');
    expect(rows.slice(-2).map((row) => row.text ?? row)).toEqual(['Everything else', 'stamps']);
  });

  test('refuse a repeated name and a 25th', async () => {
    const { aisles } = await shop();
    expect((await aisles.save('BAKERY')).problem.code).toBe('duplicateAisle');
    for (let n = 0; n < 12; n++) await aisles.save(`Aisle ${n}`);
    expect((await aisles.save('One more')).problem.code).toBe('aislesFull');
  });
});

test('to-dos with a date come first, soonest at the top', async () => {
  const todo = (text, dueDate = null) => anItem(text, { list: 'todo', dueDate });
  const { items } = await shop({ listItems: [todo('A'), todo('B', '2027-04-01'), todo('C'), todo('D', '2027-03-01')] });
  expect(items('todo').map(({ text }) => text)).toEqual(['D', 'B', 'A', 'C']);
});
