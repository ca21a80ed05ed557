import { seed, testBoard } from '../../../test/board';
import { startSlideshowEffects } from './effects';
import { Show } from './show';

test('a photo that failed loses only its own turn, and is tried again within six hours', async () => {
  const { board } = await testBoard();
  const photos = [0, 1, 2].map((n) => ({ id: `p${n}`, localUri: `p${n}.jpg`, position: n, addedAt: 0 }));
  await seed(board, { photos });
  startSlideshowEffects(board);
  const show = board.get(Show);
  show.turnTo(1);
  show.markUnavailable(photos[1]);
  expect([0, 1, 2].map((turn) => show.photoAt(turn).id)).toEqual(['p0', 'p2', 'p0']);
  jest.advanceTimersByTime(6 * 3_600_000);
  expect(show.readable).toEqual(photos);
});
