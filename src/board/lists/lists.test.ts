import { seed, testBoard } from '../../../test/board';
import { anItem } from '../../../test/records';
import { Lists } from './lists';
import { Rows } from './rows';
import { Shortcuts } from './shortcuts';

async function done(command) {
  await jest.advanceTimersByTimeAsync(10);
  return command;
}

test('a ticked row keeps its place for 600 ms, and reopened it joins its open twin', async () => {
  const { board } = await testBoard();
  await done(seed(board, { listItems: [anItem('Milk'), anItem('Tea')] }));
  const lists = board.get(Lists);
  const rows = () =>
    board
      .get(Rows)
      .of('shopping')
      .map(({ text, quantity }) => `${text} ${quantity}`);
  await done(lists.tick(board.get(Rows).of('shopping')[0]));
  expect(rows()).toEqual(['Milk 1', 'Tea 1']);
  await jest.advanceTimersByTimeAsync(600);
  expect(rows()).toEqual(['Tea 1', 'Milk 1']);
  await done(lists.add('shopping', 'milk'));
  await done(lists.tick(board.get(Rows).of('shopping')[2]));
  expect(rows()).toEqual(['Tea 1', 'milk 2']);
});

test('keys refuse an empty or repeated label and a 49th, move, and reset to the starter 24', async () => {
  const keys = (await testBoard()).board.get(Shortcuts);
  const refusal = async (label) => (await done(keys.save(label))).problem?.code;
  expect([await refusal(' '), await refusal('MILK'), await refusal('x'.repeat(21))]).toEqual([
    'empty',
    'duplicate',
    'tooLong',
  ]);
  for (let extra = 0; extra < 24; extra++) await done(keys.save(`Key ${extra}`));
  expect(await refusal('One more')).toBe('keysFull');
  await done(keys.move(keys.all[0].id, 1));
  expect(keys.all[1].label).toBe('Milk');
  await done(keys.reset());
  expect([keys.all.length, keys.all[0].label]).toEqual([24, 'Milk']);
});
