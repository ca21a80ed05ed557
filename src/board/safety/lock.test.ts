import { seed, testBoard } from '../../../test/board';
import { runFor } from '../../../test/runFor';
import { aNote } from '../../../test/records';
import { MINUTE_MS } from '../../domain/dates';
import { Bin } from './bin';
import { startSafetyEffects } from './effects';
import { Lock } from './lock';
import { Pin } from './pin';

async function restarted(context) {
  const next = await context.restart();
  startSafetyEffects(next.board);
  return { ...next, lock: next.board.get(Lock), pin: next.board.get(Pin) };
}

async function locked() {
  const context = await testBoard();
  await context.board.get(Pin).choose('2580');
  return restarted(context);
}

const pass = (board, minutes) => runFor(board, minutes * MINUTE_MS);

test('the lock is off by default, and only four digits can turn it on', async () => {
  const { board } = await testBoard();
  for (const text of ['', '123', '12345', '12a4']) expect((await board.get(Pin).choose(text)).ok).toBe(false);
  expect(await board.get(Lock).allow()).toBe(true);
});

test('the PIN is stored only as a salted hash', async () => {
  const [first, second] = [(await locked()).lock.record, (await locked()).lock.record];
  expect(Object.values(first)).not.toContain('2580');
  expect(first.hash).toMatch(/^[\da-f]{64}$/);
  expect(first.hash).not.toBe(second.hash);
});

test('deleting waits for the PIN, and a double tap deletes once', async () => {
  const { board, lock, pin } = await locked();
  const note = aNote('Plumber');
  await seed(board, { notes: [note] });
  const discard = () => board.get(Bin).discard({ name: 'x', table: 'notes' }, (w) => w.remove('notes', note.id));
  const declined = discard();
  lock.answer(false);
  expect([(await declined).ok, board.records.notes.all]).toEqual([false, [note]]);
  const taps = [discard(), discard()];
  expect([await pin.enter('1111'), lock.asking]).toEqual(['wrong', true]);
  await pin.enter('2580');
  expect((await Promise.all(taps)).map((outcome) => outcome.ok)).toEqual([false, true]);
});

test.each([
  ['after two minutes', (board) => pass(board, 2)],
  ['when the board goes idle', (board) => board.presence.rest()],
  ['when the tablet has slept', () => jest.setSystemTime(Date.now() + 60 * MINUTE_MS)],
  ['though the clock is set back', (board) => (jest.setSystemTime(0), pass(board, 2))],
])('an open lock shuts %s', async (_name, happen) => {
  const { board, lock, pin } = await locked();
  await pin.enter('2580');
  await pass(board, 1);
  expect(await lock.allow()).toBe(true);
  await happen(board);
  void lock.allow();
  expect(lock.asking).toBe(true);
});

test('the slide show cancels the question', async () => {
  const { board, lock } = await locked();
  const asked = lock.allow();
  board.presence.rest();
  expect([await asked, lock.asking]).toEqual([false, false]);
});

test('wrong tries slow down, whatever is done to the app or the clock', async () => {
  let context = await locked();
  const waits = [];
  for (let tries = 0; tries < 10; tries++) {
    await pass(context.board, 5);
    await context.pin.enter('0000');
    waits.push(context.pin.waitSeconds());
  }
  expect(waits).toEqual([0, 0, 0, 15, 30, 60, 120, 300, 300, 300]);
  jest.setSystemTime(new Date('2030-01-01'));
  context = await restarted(context);
  expect(await context.pin.enter('2580')).toBe('wait');
  await pass(context.board, 5);
  expect([await context.pin.enter('2580'), context.lock.record.failures]).toEqual(['right', 0]);
});

test('a wait that has been served does not start again after a restart', async () => {
  const context = await locked();
  for (let tries = 0; tries < 8; tries++) {
    await pass(context.board, 5);
    await context.pin.enter('0000');
  }
  await pass(context.board, 2);
  const next = await restarted(context);
  expect(next.pin.waitSeconds()).toBeLessThanOrEqual(181);
  await pass(next.board, 4);
  expect((await restarted(next)).pin.waitSeconds()).toBe(0);
});

test('"Forgot PIN" opens the lock after 24 hours that really passed, and erases nothing', async () => {
  let context = await locked();
  await seed(context.board, { notes: [aNote('Plumber')] });
  await context.pin.forgot();
  await pass(context.board, 12 * 60);
  jest.setSystemTime(new Date('2030-01-01'));
  context = await restarted(context);
  await context.pin.forgot();
  await pass(context.board, 12 * 60 - 2);
  expect(context.lock.record).toBeDefined();
  for (let minute = 0; minute < 4; minute++) await pass(context.board, 1);
  expect(context.lock.record).toBeUndefined();
  expect(context.board.records.notes.all).toHaveLength(1);
});

test('the PIN cancels the countdown', async () => {
  const { board, lock, pin } = await locked();
  await pin.forgot();
  await pin.enter('2580');
  await pass(board, 25 * 60);
  expect(lock.record.opensAt).toBeNull();
});

test('the right PIN opens the lock when storage is full', async () => {
  const { board, lock, pin } = await locked();
  await pin.enter('0000');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(board.data, 'commit').mockRejectedValue(new Error('full'));
  await pin.enter('2580');
  expect(await lock.allow()).toBe(true);
});

test('wrong tries slow down when storage is full', async () => {
  const { board, pin } = await locked();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(board.data, 'commit').mockRejectedValue(new Error('full'));
  for (const guess of ['0000', '1111', '2222', '3333']) await pin.enter(guess);
  expect([pin.waitSeconds(), await pin.enter('2580')]).toEqual([15, 'wait']);
});
