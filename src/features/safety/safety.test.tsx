import { act } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { control, maybe, openApp, press, screen, tap, type, wait } from '../../../test/app';
import { seed } from '../../../test/board';
import { aNote } from '../../../test/records';
import { Notes } from '../../board/notes/notes';
import { Pin } from '../../board/safety/pin';
import { Snapshot } from '../../board/safety/snapshot';

const enter = async (pin) => {
  for (const digit of pin) await press(digit);
};
const texts = (board) => board.records.notes.all.map((note) => note.text);
const starting = (name) => new RegExp(`^${name}`);

test('a board that has lost its database offers the daily copy, and Settings keeps an offer that is put off', async () => {
  const first = await openApp({ records: { notes: [aNote('Plumber')] } });
  for (let minute = 0; minute < 5; minute++) await wait(50_000);
  rmSync(first.file);
  const { board } = await first.restart();
  await wait(100);
  expect(screen.getByLabelText('Notes: 1 in the copy, 0 on the board now')).toBeTruthy();
  act(() => board.get(Snapshot).ask(false));
  await press('Settings');
  await press(starting('Repair the board'));
  await press('Restore the copy');
  await wait(100);
  expect([texts(board), maybe('button', starting('Repair the board'))]).toEqual([['Plumber'], null]);
});

test('a deletion can be undone at once, or brought back after a restart', async () => {
  const note = aNote('Plumber');
  const app = await openApp({ records: { notes: [note] } });
  await act(() => app.board.get(Notes).remove(note));
  await press('Undo');
  expect(texts(app.board)).toEqual(['Plumber']);
  await act(() => app.board.get(Notes).remove(note));
  await wait(10_000);
  const { board } = await app.restart();
  await press('Settings');
  await press(starting('Recently deleted'));
  expect(screen.getByText('Today, 12:00 · 30 days left')).toBeTruthy();
  await press(/^Bring back.*Plumber/);
  expect(texts(board)).toEqual(['Plumber']);
  expect(screen.getByText('Nothing has been deleted lately')).toBeTruthy();
});

test('a backup is made, previewed and restored, and a wrong file changes nothing', async () => {
  const { board, fakes } = await openApp({ records: { notes: [aNote('Plumber 👩‍👧')] } });
  await press('Settings');
  await press(starting('Back up now'));
  expect(screen.getByText('Last backup: 10 March 2027')).toBeTruthy();
  await act(() => seed(board, { notes: [aNote('Later')] }));
  fakes.files.offer('shopping.txt', 'Milk, eggs, bread and some more milk');
  await press(starting('Restore from backup'));
  expect(screen.getByText(/not a backup of this board/)).toBeTruthy();
  await press('Close');
  fakes.files.offer('board.zip', fakes.files.state.saved[0].bytes);
  await press(starting('Restore from backup'));
  expect(screen.getByLabelText('Notes: 1 in the backup, 2 on the board now')).toBeTruthy();
  await press('Restore');
  expect(texts(board)).toEqual(['Plumber 👩‍👧']);
});

test('the PIN is chosen twice, and then guards Settings', async () => {
  await openApp();
  await press('Settings');
  await press(starting('Child lock'));
  await tap('switch', starting('Ask for a PIN'));
  await enter('25801111');
  expect(screen.getByText(/did not match/)).toBeTruthy();
  await enter('25802580');
  await press('Lock now');
  await press('Settings');
  await enter('0000000000000000');
  expect(screen.getByText('Too many tries. Wait 15 seconds.')).toBeTruthy();
  expect(control('button', '2')).toBeDisabled();
  await wait(16_000);
  await enter('2580');
  expect(control('button', starting('Back up now'))).toBeTruthy();
});

describe('with the lock on', () => {
  const asks = () => screen.queryByText('Enter the PIN') !== null;
  async function locked() {
    const app = await openApp({ settings: { idleMinutes: 30 } });
    await act(() => app.board.get(Pin).choose('2580'));
    return app.restart();
  }

  test('"Edit keys" needs the PIN', async () => {
    await locked();
    await press(starting('Shopping'));
    await wait(100);
    await press('Edit keys');
    expect(asks()).toBe(true);
  });

  test('Settings stays open to a parent at work, asks again after a pause, and closes when left alone', async () => {
    const { board } = await locked();
    await press('Settings');
    await enter('2580');
    for (let touch = 0; touch < 10; touch++) {
      board.presence.touch();
      await wait(20_000);
    }
    expect(asks()).toBe(false);
    await wait(15_000);
    expect([asks(), maybe('button', starting('Back up now'))]).toEqual([true, null]);
    await enter('2580');
    await press(starting('Recently deleted'));
    await wait(125_000);
    expect([asks(), maybe('tab', 'Home')]).toEqual([false, null]);
    expect(control('button', starting('Calendar'))).toBeTruthy();
  });

  test('a draft outlasts the question, and "Keep editing" does not get round it', async () => {
    await locked();
    await press('Settings');
    await enter('2580');
    await press(starting('People'));
    await press('Add person');
    await type('Name', 'Maya');
    await wait(150_000);
    await press('Cancel');
    await press('Keep editing');
    await enter('2580');
    expect(screen.getByDisplayValue('Maya')).toBeTruthy();
    await wait(125_000);
    await press('Cancel');
    await press('Discard');
    expect([asks(), maybe('tab', 'Home')]).toEqual([false, null]);
  });
});

test('"Forgot PIN" counts down on Home until the PIN is entered', async () => {
  const app = await openApp();
  await act(() => app.board.get(Pin).choose('2580'));
  await app.restart();
  await press('Settings');
  await press('Forgot PIN');
  await press('Start countdown');
  await press(/^The child lock turns off in 24 hours/);
  await enter('2580');
  expect(maybe('button', /^The child lock turns off/)).toBeNull();
});

test('"Wipe the screen" puts every control out of reach for 20 seconds', async () => {
  await openApp();
  await press('Settings');
  await press(starting('Wipe the screen'));
  await wait(19_000);
  expect(screen.queryAllByRole('button')).toEqual([]);
  await wait(1000);
  expect(control('button', starting('Back up now'))).toBeTruthy();
});
