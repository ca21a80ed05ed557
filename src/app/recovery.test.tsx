import { control, openApp, press, screen, wait } from '../../test/app';

jest.mock('../features/appearance', () => ({
  ...jest.requireActual('../features/appearance'),
  ThemeSettings() {
    throw new Error('Broken screen');
  },
}));

test('a screen that crashes shows a recovery page, which returns to Home by itself', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp();
  await press('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await wait(8000);
  expect(control('button', /^Calendar/)).toBeOnTheScreen();
});
