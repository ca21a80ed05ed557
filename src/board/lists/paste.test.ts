import { seed, testBoard } from '../../../test/board';
import { anItem } from '../../../test/records';
import { Aisles } from './aisles';
import { ListContents } from './contents';
import { Lists } from './lists';
import { Trips } from './trips';

const shown = (board) => board.get(ListContents).shopping.map(({ text, quantity }) => `${text} ×${quantity}`);

async function pasted(...texts) {
  const { board } = await testBoard();
  for (const text of texts) await board.get(Lists).add('shopping', text);
  return board;
}

async function buyEverything(board) {
  for (const item of board.get(ListContents).shopping) await board.get(Lists).tick(item);
  await board.get(Lists).clearDone('shopping');
}

describe('numbers', () => {
  test.each(['Shopping list\n- 2 milk\n- eggs x6', 'Shopping List\n• 2 milk\n• eggs x6'])(
    'are quantities in %j, which a person wrote',
    async (text) => {
      const board = await pasted(text);
      expect(shown(board)).toEqual(['milk ×2', 'eggs ×6']);
      await buyEverything(board);
      await board.get(Lists).add('shopping', '2 milk');
      expect(shown(board)).toEqual(['milk ×2']);
    },
  );

  test('become part of a name by the pencil, and not by a to-do', async () => {
    const board = await pasted('3 Horses');
    const lists = board.get(Lists);
    await lists.edit(board.records.listItems.all[0].id, { text: '3 Horses' });
    await buyEverything(board);
    await lists.add('todo', '2 milk');
    await lists.add('shopping', '3 horses\n2 milk');
    expect(shown(board)).toEqual(['3 horses ×1', 'milk ×2']);
  });
});

describe('the share text comes back the same on another board', () => {
  test('with names that look like quantities', async () => {
    const board = await pasted();
    const names = ['3 Horses', 'Oats x2', 'Oats×2', '7 Up'];
    await seed(board, { listItems: names.map((name) => anItem(name)) });
    const text = board.get(Trips).parcel('shopping').text();
    expect(text).toBe('Shopping list\n• 3 Horses\n• Oats x2\n• Oats×2\n• 7 Up');
    expect(shown(await pasted(text))).toEqual(shown(board));
  });

  test.each(['1. Fruit', '4) Dairy', '- Fruit', '• Fruit'])('with an aisle named “%s”', async (name) => {
    const board = await pasted('apples', '2 milk');
    await board.preferences.change({ groupByAisle: true });
    await board.get(Aisles).save(name, 'produce');
    expect(shown(await pasted(board.get(Trips).parcel('shopping').text()))).toEqual(['apples ×1', 'milk ×2']);
  });
});

describe('bullets', () => {
  test.each(['-', '*', '- ', '● ', '▪ ', '▪\ufe0f', '○ ', '— ', '✓ ', '- [x] ', '[X] ', '\uf0b7\t', '•\u2060  \u2060'])(
    '%j is left out, from one line or several',
    async (bullet) => {
      const board = await pasted(`${bullet}milk\n---\n${bullet}2 eggs`, `${bullet}milk`);
      expect(shown(board)).toEqual(['milk ×2', 'eggs ×2']);
    },
  );

  test.each(['-18°C bags', '*fresh* basil', '*\ufe0f\u20e3 stickers'])('“%s” has none', async (text) => {
    expect(shown(await pasted(`${text}\nTea`, text))).toEqual([`${text} ×2`, 'Tea ×1']);
  });

  test.each(['3. Advent candle', '-5 screenwash'])('a lone “%s” keeps its number', async (text) => {
    expect(shown(await pasted(text))).toEqual([`${text} ×1`]);
  });
});

describe('invisible characters', () => {
  test('hide no match or quantity, and make no row', async () => {
    const board = await pasted('milk\n\u200bmilk\n\u200b\n\u200e\n\u200e• 2 milk\nmilk x2\u200e', '\u200b', '\u200d');
    expect(shown(board)).toEqual(['milk ×6']);
  });

  test.each(['👨‍👩‍👧 pack', 'تخم\u200cمرغ', '\u200f7UP בקבוק', '\u2067חלב 3%\u2069'])('stay in %j', async (text) => {
    expect(shown(await pasted(`- ${text}\nTea`))).toEqual([`${text} ×1`, 'Tea ×1']);
  });
});
