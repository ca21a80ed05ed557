import { testBoard } from '../../test/board';

const reading = ({ clock, preferences }) => [clock.today, clock.minute, preferences.isNight ? 'night' : 'day'];

test('night ends by the wall clock on the morning that the clocks go forward', async () => {
  const { board } = await testBoard({ now: '2027-03-28T00:59:00Z' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(reading(board)).toEqual(['2027-03-28', '02:00', 'night']);
  await jest.advanceTimersByTimeAsync(5 * 3_600_000);
  expect(reading(board)).toEqual(['2027-03-28', '07:00', 'day']);
});

test('the hour that happens twice is shown twice', async () => {
  const { board } = await testBoard({ now: '2027-10-31T00:59:00Z' });
  expect(board.clock.minute).toBe('01:59');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(board.clock.minute).toBe('01:00');
});

test.each([
  ['backwards', '2026-12-24T22:30:00Z', ['2026-12-24', '22:31', 'night']],
  ['forwards', '2031-01-01T08:00:00Z', ['2031-01-01', '08:01', 'day']],
])('a clock set %s is followed within a minute', async (_, now, expected) => {
  const { board } = await testBoard();
  jest.setSystemTime(new Date(now));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(reading(board)).toEqual(expected);
});

test('a new zone is followed on return to the app, within the same minute', async () => {
  const { board, system } = await testBoard();
  system.state.zone = 'Pacific/Auckland';
  system.setForeground(true);
  expect(reading(board)).toEqual(['2027-03-11', '01:00', 'night']);
});

test('a zone that has no rules does not stop the clock', async () => {
  const { board, system } = await testBoard({ zone: 'Europe/Paris' });
  system.state.zone = 'Etc/Unknown';
  await jest.advanceTimersByTimeAsync(120_000);
  expect(board.clock.minute).toBe('13:02');
});
