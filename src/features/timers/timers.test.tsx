import { act, fireEvent, render, within } from '@testing-library/react-native';
import { control, maybe, openApp, press, screen, tap, type, wait } from '../../../test/app';
import { notifyKit, onNotifyKit } from '../../../test/notifyKit';
import { aTimer } from '../../../test/timers';
import { BoardContext } from '../../board/context';
import { TimersGlance } from '.';
import * as texts from '../../ui/Text';

const digits = () => screen.getAllByRole('timer').map((element) => element.props.children);
const dismissButtons = () => screen.queryAllByRole('button', { name: 'Dismiss' });

async function startPreset(name = '1 min') {
  await press(/^Timer/);
  await press(name);
}

async function lockFor(system, ms, meanwhile = () => {}) {
  act(() => system.setForeground(false));
  await wait();
  // No timeout runs under a locked screen.
  jest.setSystemTime(Date.now() + ms);
  meanwhile();
  act(() => system.setForeground(true));
  await wait();
}

test('check 8: a one-minute timer notifies under a locked screen, and is ringing on unlock', async () => {
  const { system, fakes } = await openApp();
  Object.assign(fakes.notifications, onNotifyKit());
  await startPreset();
  const [{ trigger }] = notifyKit.waiting.values();
  expect(trigger.timestamp - Date.now()).toBeGreaterThanOrEqual(60_000);
  expect(trigger.timestamp - Date.now()).toBeLessThan(61_500);

  await lockFor(system, 70_000, () => {
    notifyKit.deliver();
    expect([...notifyKit.showing.values()]).toMatchObject([{ title: '1-minute timer', body: 'Time’s up' }]);
  });
  expect(screen.getByText('Finished 10 seconds ago')).toBeVisible();
  expect([fakes.sound.state.ringing, notifyKit.showing.size]).toEqual([true, 0]);
  await press('Dismiss');
  expect(fakes.sound.state.ringing).toBe(false);
  expect(screen.getByText('No timers running')).toBeVisible();
});

test.each([
  ['denied', /^Notifications are off/],
  ['inexact', /^Timers may ring late/],
  ['silent', /^Notification sounds are off/],
])('case 19: with notifications %s, starting a timer warns and leads to the fix', async (status, warning) => {
  const { fakes, system } = await openApp();
  const { state } = fakes.notifications;
  Object.assign(state, { status: 'unasked', answer: status });
  await startPreset();
  expect(screen.getByText(warning)).toBeVisible();
  await press('Open system settings');
  expect(state.opened).toEqual([status]);
  await lockFor(system, 5000, () => (state.status = 'granted'));
  expect(screen.queryByText(warning)).toBeNull();
});

test('case 19: with the volume off, starting a timer warns', async () => {
  const { fakes } = await openApp();
  fakes.sound.state.readiness = 'muted';
  await startPreset();
  expect(screen.getByText(/^The volume is off/)).toBeVisible();
});

test('a preset is two taps from Home, and a fourth timer is refused', async () => {
  await openApp();
  await startPreset('5 min');
  expect(digits()).toEqual(['5:00']);
  for (const name of ['10 min', '15 min', '3 min']) await press(name);
  expect(digits()).toEqual(['5:00', '10:00', '15:00']);
  expect(screen.getByText(/^Only 3 timers/)).toBeVisible();
  await tap('tab', 'Home');
  expect(control('button', /^Timer: 5-minute timer 5:00, 10-minute timer 10:00/)).toBeVisible();
});

test('a custom timer refuses bad entries inline, starts once, and can be paused and relabelled', async () => {
  const app = await openApp();
  await press(/^Timer/);
  await press('Custom timer');
  await press('Start');
  expect(screen.getByText('Enter a time.')).toBeVisible();
  for (const key of '96000') await press(key);
  await type('Label (optional)', 'Stock');
  await press('Start');
  expect(screen.getByText(/^The longest timer/)).toBeVisible();
  await press('Clear');
  for (const key of '95959') await press(key);
  fireEvent.press(control('button', 'Start'));
  await press('Start');
  await press('Pause Stock');
  await press('Stock: change label');
  await type('Label (optional)', 'Soup', { enter: true });
  await wait(30_000);
  await app.restart();
  expect(control('button', 'Timer: Soup 9:59:59, Soup is paused')).toBeVisible();
});

test('timers that ring together share one alert, and the sound lasts until the last is answered', async () => {
  const { fakes } = await openApp({ records: { timers: [aTimer(10, { label: 'Eggs' }), aTimer(130)] } });
  await wait(140_000);
  expect(maybe('button', /^Settings/)).toBeNull();
  expect(within(screen.getByLabelText('Eggs')).getByText('Finished 2 minutes ago')).toBeVisible();
  fireEvent.press(dismissButtons()[1]);
  await wait();
  expect([dismissButtons().length, fakes.sound.state.ringing]).toEqual([1, true]);
  await press('+1 min Eggs');
  expect([digits(), fakes.sound.state.ringing]).toEqual([['1:00'], false]);
});

test('a second’s tick redraws only the digits, on Home and on the Timer screen', async () => {
  const drawn = jest.spyOn(texts, 'Text');
  await openApp({ records: { timers: [aTimer(300), aTimer(90, { state: 'paused', endsAt: null })] } });
  async function redrawn() {
    drawn.mockClear();
    await wait(1000);
    return drawn.mock.calls.map(([props]) => props.children);
  }
  expect(await redrawn()).toEqual(['4:59']);
  await press(/^Timer/);
  expect(await redrawn()).toEqual(['4:58']);
});

test('the slide show’s glance counts down', async () => {
  const { board } = await openApp({ records: { timers: [aTimer(300, { label: 'Rice' })] } });
  screen.unmount();
  render(
    <BoardContext value={board}>
      <TimersGlance large />
    </BoardContext>,
  );
  await wait(2000);
  expect(screen.getByText('Rice')).toBeVisible();
  expect(digits()).toEqual(['4:58']);
});

describe.each(['as it loads', 'as it runs'])('a capability that throws %s', (when) => {
  test.each([
    ['sound', /^Sound is not working/],
    ['notifications', /^Notifications are not working/],
    ['screen', /^The screen could not be kept awake/],
  ])('%s turns off with a message, and the alert still shows', async (name, message) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { board, fakes, system } = await openApp();
    const fail = () => {
      throw new Error('broken');
    };
    const load = board.capability.bind(board);
    if (when === 'as it loads') board.capability = async (wanted) => (wanted === name ? fail() : load(wanted));
    else for (const method of Object.keys(fakes[name]).filter((key) => key !== 'state')) fakes[name][method] = fail;
    await lockFor(system, 0);
    await startPreset();
    expect(screen.getAllByText(message)[0]).toBeVisible();
    await wait(60_000);
    if (name === 'sound') expect(within(screen.getByLabelText('Time’s up')).getByText(message)).toBeVisible();
    await press('Dismiss');
    expect(dismissButtons()).toEqual([]);
  });
});

test('Settings tests the sound and lets the screen sleep', async () => {
  const { fakes } = await openApp();
  await press('Settings');
  await press(/^Test sound/);
  await tap('switch', /^Keep screen awake/);
  expect([fakes.sound.state.samples, fakes.screen.state.awake]).toEqual([1, false]);
});
