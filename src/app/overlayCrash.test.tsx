import { control, openApp, screen, wait } from '../../test/app';

jest.mock('../features/slideshow/clocks', () => ({
  LargeClock() {
    throw new Error('Broken clock');
  },
}));

test('a slide show that crashes leaves Home on screen, each time that it is tried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp({ settings: { idleMinutes: 2 } });
  for (let round = 0; round < 3; round++) {
    await wait(60_000);
    await wait(61_000);
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(control('button', /^Calendar/)).toBeOnTheScreen();
  }
});
