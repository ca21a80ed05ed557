import { act } from '@testing-library/react-native';
import { control, maybe, openApp, press, screen, wait } from '../../../../test/app';
import { aBirthday, aFamily, aLesson } from '../../../../test/family';
import { anEvent } from '../../../../test/records';
import { DAY } from '../../../ui/palette';
import * as tile from '../../../ui/Tile';

const today = () => control('button', /^Calendar/).props.accessibilityLabel;
const AWAKE = { idleMinutes: 30 };

test('check 1: a fresh Home says “No events today”, and invites a birthday and an import', async () => {
  await openApp();
  expect(screen.getByText('No events today')).toBeOnTheScreen();
  expect(control('button', 'Import a calendar')).toBeOnTheScreen();
  await press('Add a birthday');
  expect(control('radio', 'Birthday')).toBeChecked();
});

test('the invitations outlast the first birthday', async () => {
  await openApp({ records: { events: [aBirthday('Nana', '1950-03-22')] } });
  expect(control('button', 'Add a birthday')).toBeOnTheScreen();
  expect(control('button', 'Import a calendar')).toBeOnTheScreen();
});

test('a quiet day is large, with who, where and what to bring, and five countdowns', async () => {
  await openApp({ now: '2027-03-10T08:00:00Z', records: aFamily() });
  expect(screen.getByText('Dentist')).toHaveStyle({ fontSize: 44 });
  expect(screen.getByText('Bring goggles')).toBeOnTheScreen();
  expect(today()).toContain('Dentist, 15:30 – 16:00, High Street, Jack');
  expect(screen.getAllByText(/^\d+ days$/)).toHaveLength(5);
  expect(control('button', /^Upcoming. Grandma turns 80 – 2 days. School trip – 12 days/)).toBeOnTheScreen();
  expect(maybe('button', 'Add a birthday')).toBeNull();
});

test('on a busy day finished events are dimmed, and give way first', async () => {
  const events = Array.from({ length: 12 }, (_, index) =>
    anEvent({ title: `Job ${index}`, startTime: `${10 + index}:00` }),
  );
  await openApp({ now: '2027-03-10T17:00:00Z', records: { events } });
  expect(screen.getByText('Job 11')).toHaveStyle({ fontSize: 28, color: DAY.text });
  expect(screen.getByText('Job 6')).toHaveStyle({ color: DAY.muted });
  expect(screen.queryByText('Job 0')).toBeNull();
  expect(screen.getByText(`+${12 - screen.getAllByText(/^Job/).length} more`)).toBeOnTheScreen();
});

test('a birthday is celebrated on its day', async () => {
  await openApp({ records: { events: [aBirthday('Ava', '2018-03-10')] } });
  expect(screen.getByText('Happy birthday!')).toBeOnTheScreen();
  expect(screen.getByText('turns 9')).toBeOnTheScreen();
});

test('minutes redraw the tiles only when something in them changes, as when tomorrow appears', async () => {
  const events = [anEvent({ startTime: '17:00', endTime: '17:50' }), aLesson({ date: '2027-03-11' })];
  await openApp({ now: '2027-03-10T17:40:00Z', records: { events }, settings: AWAKE });
  const drawn = jest.spyOn(tile, 'Tile');
  const redrawn = () => drawn.mock.calls.splice(0).map(([{ title }]) => title);
  await wait(9 * 60_000);
  expect(redrawn()).toEqual([]);
  await wait(10 * 60_000);
  expect(redrawn()).toEqual(['Today']);
  expect(today()).toMatch(/finished$/);
  await wait(60_000);
  expect(redrawn()).toEqual(['Today']);
  expect(today()).toMatch(/Tomorrow. Swimming, 16:00 – 16:45$/);
});

test('a reminder chimes and covers the board, resting or not, until it is dismissed', async () => {
  const events = [aLesson({ reminder: 30, note: 'Bring goggles' })];
  const { board, fakes } = await openApp({ now: '2027-03-09T15:29:00Z', records: { events } });
  act(() => board.presence.rest());
  await wait(60_000);
  expect(screen.getByText('In 30 minutes · 16:00')).toBeOnTheScreen();
  expect(screen.getByText('Bring goggles')).toBeOnTheScreen();
  await press('Dismiss');
  await wait(60_000);
  expect(screen.queryByText('Reminder')).toBeNull();
  expect(fakes.sound.state.chimes).toBe(1);
});
