import { control, maybe, openApp, press, screen, tap, type } from '../../test/app';
import { anItem } from '../../test/records';

test.each([
  ['a frequent grocery', /^Shopping/, ['button', 'Bread'], () => control('checkbox', 'Bread ×1')],
  ['a preset timer', /^Timer/, ['button', '5 min'], () => control('button', /^Pause/)],
  ['a tick', /^Shopping/, ['checkbox', 'Tea ×1'], () => screen.getByRole('checkbox', { checked: true })],
  ['the list’s QR code', /^Shopping/, ['button', 'Show QR code'], () => control('img', 'QR code')],
])('%s is two taps from Home', async (_, tile, second, result) => {
  await openApp({ records: { listItems: [anItem('Tea')] } });
  await press(tile);
  await tap(...second);
  expect(result()).toBeOnTheScreen();
});

test('going back asks only about the form that it would close', async () => {
  await openApp();
  await press('Add a birthday');
  await type('Title', 'Gran');
  await press('Add people');
  await press('Back');
  expect(maybe('button', 'Keep editing')).toBeNull();
  await press('Back');
  expect(control('button', 'Keep editing')).toBeOnTheScreen();
});
