import { testBoard } from '../../test/board';

test('a return to the app starts the idle countdown afresh, though the system has lost its timeout', async () => {
  const { board, system } = await testBoard();
  board.presence.start();
  system.setForeground(false);
  jest.clearAllTimers();
  system.setForeground(true);
  await jest.advanceTimersByTimeAsync(5 * 60_000 - 1);
  expect(board.presence.idle).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(board.presence.idle).toBe(true);
});
