import { testBoard } from '../../../test/board';
import { Display } from './display';

const settle = () => jest.advanceTimersByTimeAsync(0);

test('the screen follows "Keep screen awake", and is set again on each return', async () => {
  const { board, fakes, system } = await testBoard();
  const { state } = fakes.screen;
  board.get(Display).start();
  await settle();
  expect(state).toMatchObject({ awake: true, filled: true });
  system.setForeground(false);
  Object.assign(state, { awake: false, filled: false });
  system.setForeground(true);
  await settle();
  expect(state).toMatchObject({ awake: true, filled: true });
  await board.preferences.change({ keepAwake: false });
  await settle();
  expect(state.awake).toBe(false);
});
