import { fireEvent } from '@testing-library/react-native';
import { control, maybe, openApp, press, screen, tap, type, wait } from '../../../test/app';
import { aDinner, aDish } from '../../../test/kitchen';

test('Dinners stays off Home until one is planned, and leaves when hidden', async () => {
  await openApp();
  expect(maybe('button', /^Dinners/)).toBeNull();
  await press('Settings');
  await tap('tab', 'Dinners');
  await press('Tonight 10 Mar: Plan dinner');
  await press('Save');
  expect(screen.getByText('Enter a meal.')).toBeOnTheScreen();
  await type('Dinner', 'Fish pie', { enter: true });
  await tap('tab', 'Home');
  expect(control('button', 'Dinners. Tonight: Fish pie')).toBeOnTheScreen();
  await press('Settings');
  await tap('switch', 'Show Dinners');
  await tap('tab', 'Home');
  expect(maybe('button', /^Dinners/)).toBeNull();
});

test('a typed dinner gains ingredients, and what is not in the cupboard goes to shopping once', async () => {
  const { board } = await openApp({ records: { dinners: [aDinner('2027-03-10', 'Soup')] } });
  await press(/^Dinners/);
  await press('Add ingredients: Soup');
  await type('Ingredients', 'Leeks\nSalt');
  await press('Save');
  await press('Add to shopping');
  await tap('checkbox', 'Salt');
  fireEvent.press(control('button', 'Add 1 item'));
  await press('Add 1 item');
  await wait();
  expect(board.records.listItems.all).toMatchObject([{ text: 'Leeks', quantity: 1 }]);
  await press('Add to shopping: Soup');
  expect(control('checkbox', 'Leeks')).not.toBeChecked();
});

test('a dish is picked in one tap, then moved to another day', async () => {
  const { board } = await openApp({ records: { dishes: [aDish('Tacos')], dinners: [aDinner('2027-03-10', 'Soup')] } });
  await press(/^Dinners/);
  await press(/^Friday/);
  await press('Tacos');
  await press(/^Friday.*Tacos/);
  await press('Move');
  await press('Tonight 10 Mar');
  expect(board.records.dinners.get('2027-03-10').name).toBe('Tacos');
  expect(control('button', /^Friday.*Soup/)).toBeOnTheScreen();
});

test('on the last day of the week, Move offers the days to come', async () => {
  const { board } = await openApp({
    now: '2027-03-14T12:00:00Z',
    records: { dinners: [aDinner('2027-03-14', 'Soup')] },
  });
  await press(/^Dinners/);
  await press(/^Tonight/);
  await press('Move');
  expect(control('button', /^Saturday/)).toHaveAccessibleName('Saturday 20 Mar');
  await press('Tomorrow 15 Mar');
  expect(board.records.dinners.all).toMatchObject([{ id: '2027-03-15', name: 'Soup' }]);
});
