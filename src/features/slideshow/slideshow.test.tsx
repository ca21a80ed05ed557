import { act, fireEvent } from '@testing-library/react-native';
import { control, openApp, press, screen, tap, wait } from '../../../test/app';
import { Image, StyleSheet } from 'react-native';
import { Album } from '../../board/slideshow/album';
import { Show } from '../../board/slideshow/show';
import { PhotoSweep } from '../../board/slideshow/sweep';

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
  // The reason outlasts the notice.
  await wait(60_000);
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
  await tap('checkbox', 'Photo 2');
  await press('Delete photos');
  state.files.delete(lost.localUri);
  state.files.set('stray.jpg', new Uint8Array(1));
  await tap('tab', 'Home');
  await wait(100);
  await press('Choose family photos');
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  await board.get(PhotoSweep).sweep();
  await board.get(PhotoSweep).sweep();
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

async function withPhotos(count) {
  const app = await openApp({ settings: { slideIntervalSec: 60, idleMinutes: 30 } });
  app.fakes.photos.state.picks = Array.from({ length: count }, (_, n) => `${n}.jpg`);
  await press('Choose family photos');
  await press('Add photos');
  await wait(50);
  return { ...app, photos: app.board.get(Show).all };
}

const pictures = () => screen.UNSAFE_getAllByType(Image).filter(({ props }) => props.style === StyleSheet.absoluteFill);
const showing = () => pictures().map(({ props }) => props.source.uri.replace('file:///', ''));

test('a ticked photo moves, and several are deleted together', async () => {
  const { board, photos } = await withPhotos(4);
  const order = () => board.get(Show).all.map(({ id }) => photos.findIndex((photo) => photo.id === id));
  await tap('checkbox', 'Photo 4');
  await press('Move photo to the start');
  await press('Move photo later');
  expect(order()).toEqual([0, 3, 1, 2]);
  await tap('checkbox', 'Photo 3');
  await press('Delete photos');
  expect(order()).toEqual([0, 2]);
});

test('the show keeps its place through changes and a restart, and notes it only every five minutes', async () => {
  const { board, fakes, photos, restart } = await withPhotos(9);
  await press('Play the slide show');
  for (let slide = 0; slide < 7; slide++) await wait(60_000);
  expect(fakes.photos.state.bookmarks).toEqual([photos[5].id]);
  await act(() => board.get(Album).remove(photos[0]));
  expect(showing().at(-1)).toBe(photos[7].localUri);
  await restart();
  await wait(100);
  expect(showing()).toEqual([photos[5].localUri]);
});

test('an unreadable photo is passed over with the last one still showing', async () => {
  const { photos } = await withPhotos(3);
  await press('Play the slide show');
  fireEvent(pictures()[0], 'load', { nativeEvent: { source: { width: 4, height: 3 } } });
  await press('Next photo');
  fireEvent(pictures()[1], 'error');
  await wait();
  expect(showing()).toEqual([photos[0].localUri, photos[2].localUri]);
});

test('no photo loses its turn while the board is out of sight', async () => {
  const { photos, system } = await withPhotos(9);
  await press('Play the slide show');
  act(() => system.setForeground(false));
  for (let slide = 0; slide < 3; slide++) await wait(60_000);
  act(() => system.setForeground(true));
  expect(showing().at(-1)).toBe(photos[0].localUri);
  await wait(60_000);
  expect(showing().at(-1)).toBe(photos[1].localUri);
});
