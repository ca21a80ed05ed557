import { act, fireEvent } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { control, maybe, openApp, press, screen, tap, type, wait } from '../../../test/app';
import { aPerson, aRecord, anItem } from '../../../test/records';

async function openShopping(...listItems) {
  const app = await openApp({ records: { listItems } });
  await press(/^Shopping/);
  return app;
}

test('check 1: a fresh Home has empty list tiles', async () => {
  await openApp();
  expect(control('button', /^Shopping: Nothing to buy/)).toBeOnTheScreen();
  expect(control('button', /^To-Do: Nothing to do/)).toBeOnTheScreen();
});

test('check 4: the Milk key raises an open “Milk ×1” and adds no duplicate', async () => {
  await openShopping(anItem('Milk'));
  await press('Milk');
  expect(control('checkbox', /Milk/)).toHaveAccessibleName('Milk ×2');
});

test('check 5: an added and a deleted key are both so after a restart', async () => {
  const app = await openShopping();
  await press('Edit keys');
  await type('New key', 'Oat milk', { enter: true });
  await press('Delete Eggs');
  await app.restart();
  await press(/^Shopping/);
  expect(control('button', 'Oat milk')).toBeOnTheScreen();
  expect(maybe('button', 'Eggs')).toBeNull();
});

test('check 6: Send shares a title and only the open items', async () => {
  const { fakes } = await openShopping(anItem('Milk', { quantity: 2 }), anItem('Eggs', { done: true }), anItem('Tea'));
  await press('Send');
  expect(fakes.share.state.shared).toEqual(['Shopping list\n• Milk ×2\n• Tea']);
});

test('ten rapid taps on one key give one row of ten', async () => {
  await openShopping();
  for (let taps = 0; taps < 10; taps++) fireEvent.press(control('button', 'Milk'));
  await wait(100);
  expect(control('checkbox', /Milk/)).toHaveAccessibleName('Milk ×10');
});

test('“Clear done” deletes ticked rows only', async () => {
  const { board } = await openShopping(anItem('Milk'), anItem('Tea'));
  await tap('checkbox', 'Milk ×1');
  expect(control('checkbox', 'Milk ×1')).toBeChecked();
  await press('Clear done');
  expect(board.records.listItems.all.map(({ text }) => text)).toEqual(['Tea']);
});

test('refused text and a failed write each say so, and keep what was typed', async () => {
  const { file, board } = await openShopping();
  await type('Add item', 'x'.repeat(61), { enter: true });
  expect(screen.getByText(/at most 60 characters/)).toBeOnTheScreen();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  new Sqlite(file).exec(`create trigger full before insert on listItems begin select raise(abort, 'disk full'); end`);
  await type('Add item', 'Jam', { enter: true });
  expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Jam')).toBeOnTheScreen();
  expect(board.records.listItems.all).toEqual([]);
});

describe('typing on before an item is stored', () => {
  const field = () => screen.getByPlaceholderText('Add item');
  const typeOn = (text) => fireEvent.changeText(field(), field().props.value + text);
  const enter = () => fireEvent(field(), 'submitEditing');

  test('starts a new item, and a second Enter adds nothing', async () => {
    const { board } = await openShopping();
    for (const word of ['milk', 'eggs', 'eggs', 'jam']) {
      typeOn(word);
      enter();
    }
    enter();
    await wait(100);
    const items = board.records.listItems.all.map(({ text, quantity }) => `${text} ×${quantity}`);
    expect(items.sort()).toEqual(['eggs ×2', 'jam ×1', 'milk ×1']);
    expect(screen.queryByText(/^Enter /)).toBeNull();
  });

  const stored = (board) => board.records.listItems.all.map(({ text, quantity }) => `${text} ×${quantity}`).sort();

  // A native field ignores new text from JavaScript while any of its own key presses are still on their way there.
  test.each([
    ['typed', ['milk', '\n', 'milke', 'milkegg', '\n', 'milkeggj', 'jam', '\n']],
    ['typed, when the field catches up for a moment', ['milk', '\n', 'milkegg', '\n', 'eggjam', '\n']],
    ['pasted', ['milk\negg', 'milk\neggj', 'jam', '\n']],
  ])('a field that was not emptied in time doubles nothing %s', async (_name, events) => {
    const { board } = await openShopping();
    for (const text of events) {
      if (text === '\n') enter();
      else fireEvent.changeText(field(), text);
    }
    await wait(100);
    expect(stored(board)).toEqual(['egg ×1', 'jam ×1', 'milk ×1']);
  });

  test('a whole word that later begins like the last item stays whole', async () => {
    const { board } = await openShopping();
    for (const word of ['milk', 'milkshake']) {
      typeOn(word);
      enter();
      await wait(1000);
    }
    expect(stored(board)).toEqual(['milk ×1', 'milkshake ×1']);
  });

  test('keeps letters that arrive together with Enter', async () => {
    const { board } = await openShopping();
    typeOn('mil');
    act(() => {
      typeOn('k');
      enter();
    });
    await wait(100);
    expect(stored(board)).toEqual(['milk ×1']);
  });

  test('gives back what was refused, above what has been typed since', async () => {
    await openShopping();
    const refused = ['x'.repeat(61), 'y'.repeat(61)];
    for (const text of refused) {
      typeOn(text);
      enter();
    }
    typeOn('ja');
    await wait(100);
    expect(field().props.value).toBe([...refused, 'ja'].join('\n'));
  });
});

test('pasted lines are added at once, and a suggestion keeps the typed quantity', async () => {
  await openApp({ records: { purchases: [aRecord('purchases', { text: 'Crème fraîche', times: 1, position: 0 })] } });
  await press(/^Shopping/);
  await type('Add item', '2 leeks\nJam');
  await type('Add item', '3 creme');
  await press('Add Crème fraîche ×3');
  for (const name of ['leeks ×2', 'Jam ×1', 'Crème fraîche ×3']) expect(control('checkbox', name)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('')).toBeOnTheScreen();
});

test('a list shown as a code can be ticked after a restart; a cancelled share sheet changes nothing', async () => {
  const app = await openShopping(anItem('Milk'));
  app.fakes.share.state.outcome = 'cancelled';
  await press('Send');
  expect(maybe('button', 'Tick everything sent')).toBeNull();
  await press('Show QR code');
  expect(control('img', 'QR code')).toBeOnTheScreen();
  await app.restart();
  await press(/^Shopping/);
  await press('Tick everything sent');
  expect(control('checkbox', 'Milk ×1')).toBeChecked();
});

test('a to-do takes a person and a due date, and Home says when it is due', async () => {
  await openApp({ records: { people: [aPerson('Ana')], listItems: [anItem('Bins', { list: 'todo' })] } });
  await press(/^To-Do/);
  await press('Edit Bins');
  await tap('checkbox', 'Ana');
  await press('Due: No date');
  await press('Today');
  await press('Save');
  for (const text of ['Ana', 'Due today']) expect(screen.getByText(text)).toBeOnTheScreen();
  await tap('tab', 'Home');
  expect(control('button', /^To-Do.*Bins, Today/)).toBeOnTheScreen();
});

test('a key keeps a picture chosen for it', async () => {
  const { board } = await openShopping();
  await press('Edit keys');
  await press('Edit Milk');
  expect(control('radio', 'Milk')).toBeChecked();
  await tap('radio', 'Ice cream');
  await press('Save');
  expect(board.records.shortcutKeys.get('starter-0').icon).toBe('iceCream');
});
