import { act } from '@testing-library/react-native';
import { control, openApp, press, screen, tap, wait } from '../../../test/app';
import { Album } from '../../board/slideshow/album';

const show = () => screen.queryByLabelText('Slide show');

test('check 1 and case 10: the idle board shows a clock, follows midnight, and wakes at a tap', async () => {
  await openApp({ now: '2027-03-10T23:54:00Z' });
  await wait(5 * 60_000);
  expect(show()).toHaveTextContent(/23:59Wednesday 10 March/);
  await wait(2 * 60_000);
  expect(show()).toHaveTextContent(/00:01Thursday 11 March/);
  await press('Wake the board');
  expect(control('button', /^Calendar/)).toBeOnTheScreen();
});

test('check 9: light on the camera shows Home, and the camera runs only during the show', async () => {
  const { camera } = (await openApp({ settings: { doorTriggerOn: true } })).fakes;
  expect(camera.state.watcher).toBeNull();
  await wait(5 * 60_000);
  for (const level of [10, 10, 10, 10, 10, 10, 150]) {
    expect(show()).toBeOnTheScreen();
    act(() => camera.see(level));
    await wait(500);
  }
  expect(control('button', /^Calendar/)).toBeOnTheScreen();
  expect(camera.state.watcher).toBeNull();
});

test('check 10: with the camera refused, the toggle stays off and the notice appears', async () => {
  (await openApp()).fakes.camera.state.outcome = 'denied';
  await press('Settings');
  await tap('switch', 'Door trigger');
  expect(control('switch', 'Door trigger')).not.toBeChecked();
  expect(screen.getByText('Camera access needed for door detection.')).toBeOnTheScreen();
});

test('a file that is no picture is named, a lost one is unavailable, and only stray files are swept', async () => {
  const { board, fakes } = await openApp();
  const { state } = fakes.photos;
  state.picks = ['cat.jpg', 'menu.pdf', 'dog.jpg'];
  await press('Choose family photos');
  await press('Add photos');
  await wait(50);
  expect(screen.getByText(/menu\.pdf/)).toBeOnTheScreen();
  const [lost, binned] = board.records.photos.all;
  await press('Delete photo 2');
  state.files.delete(lost.localUri);
  state.files.set('stray.jpg', new Uint8Array(1));
  await tap('tab', 'Home');
  await press('Choose family photos');
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  await board.get(Album).sweep();
  await board.get(Album).sweep();
  expect([...state.files.keys()]).toEqual([binned.localUri]);
});

test('refused photo access links to the system’s settings', async () => {
  const { fakes, system } = await openApp();
  fakes.photos.state.picks = 'denied';
  await press('Choose family photos');
  await press('Add photos');
  await press('Open system settings');
  expect(system.state.settingsOpened).toBe(1);
});
