import { act } from '@testing-library/react-native';
import { control, maybe, openApp, press, screen, tap, wait } from '../../test/app';
import { DAY, NIGHT } from '../ui/palette';

const clockColor = (time) => screen.getByText(time);

test('the clock follows the 12-hour setting, across a restart', async () => {
  const app = await openApp({ now: '2027-03-10T15:04:00Z' });
  expect(screen.getByText('15:04')).toBeOnTheScreen();
  await press('Settings');
  expect(maybe('button', 'Settings')).toBeNull();
  await tap('radio', '12-hour');
  await tap('tab', 'Home');
  expect(screen.getByText('3:04')).toBeOnTheScreen();
  await app.restart();
  expect(screen.getByText('PM')).toBeOnTheScreen();
});

test('the first run takes the clock and the week start from the device', async () => {
  await openApp({ locale: 'en-US' });
  expect(screen.getByText('Wednesday, March 10')).toBeOnTheScreen();
  await press('Settings');
  expect(control('radio', 'Sunday')).toBeChecked();
  expect(control('radio', '12-hour')).toBeChecked();
});

test('case 11: with night from 02:00 to 08:00 it is day at 23:00 and night at 03:00', async () => {
  const { board } = await openApp({
    now: '2027-03-10T23:00:00Z',
    settings: { nightStart: '02:00', nightEnd: '08:00' },
  });
  expect(clockColor('23:00')).toHaveStyle({ color: DAY.text });
  jest.setSystemTime(new Date('2027-03-11T02:59:00Z'));
  await wait(60_000);
  expect(board.preferences.isNight).toBe(true);
  expect(clockColor('03:00')).toHaveStyle({ color: NIGHT.text });
});

test('the night schedule is set with the board’s own time control', async () => {
  const { board } = await openApp();
  await press('Settings');
  await press('Night starts: 21:00');
  await tap('radio', '22');
  await tap('radio', ':30');
  await press('One minute later');
  await press('Done');
  expect(board.preferences.settings.nightStart).toBe('22:31');
  expect(control('button', 'Night starts: 22:31')).toBeOnTheScreen();
});

test('Home keeps time after the theme has changed and another screen has been open', async () => {
  const { board } = await openApp();
  await act(() => board.preferences.change({ themeMode: 'night' }));
  await press('Settings');
  await tap('tab', 'Home');
  await wait(60_000);
  expect(screen.getByText('12:01')).toBeOnTheScreen();
});
