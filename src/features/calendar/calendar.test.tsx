import { fireEvent } from '@testing-library/react-native';
import { control, maybe, openApp, press, screen, tap, wait } from '../../../test/app';
import { aBirthday, aFamily, aLesson } from '../../../test/family';
import { anEvent } from '../../../test/records';

const day = (date) =>
  control('button', new RegExp(` ${date} \\d{4}, `)).props.accessibilityLabel.match(/\w+ events?/)[0];
const rows = (name) => screen.getAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);

async function openView(view, events, options = {}) {
  const app = await openApp({ records: { events }, ...options });
  await press(view === 'Upcoming' ? /^Upcoming/ : /^Calendar/);
  if (view !== 'Upcoming') await tap('tab', view);
  return app;
}

test('check 7: an event deleted in Month loses its dot, and leaves Home and Upcoming', async () => {
  await openView('Month', [anEvent({ date: '2027-03-12' })]);
  expect(day('12 March')).toBe('1 event');
  await press(/ 12 March 2027/);
  await press('Delete Dentist');
  await press('Cancel');
  expect(day('12 March')).toBe('1 event');
  await press('Delete Dentist');
  await press('Delete');
  expect(day('12 March')).toBe('no events');
  await tap('tab', 'Upcoming');
  expect(screen.queryByText('Dentist')).toBeNull();
  await tap('tab', 'Home');
  expect(screen.queryByText('Dentist')).toBeNull();
});

test('case 1: in New York an all-day event on 22 March is on 22 March in every view', async () => {
  await openApp({
    zone: 'America/New_York',
    now: '2027-03-23T02:00:00Z',
    records: { events: [anEvent({ date: '2027-03-22' })] },
  });
  await press(/^Calendar. Today. Dentist/);
  expect(control('button', 'Dentist, All day')).toBeOnTheScreen();
  for (const view of ['Week', 'Month']) {
    await tap('tab', view);
    expect([day('22 March'), day('23 March')]).toEqual(['1 event', 'no events']);
  }
  await tap('tab', 'Upcoming');
  expect(control('button', /^Dentist, Monday,? 22 March, Today/)).toBeOnTheScreen();
});

test('case 3: at noon on 23 December the 25th is in 2 days', async () => {
  await openView('Upcoming', [anEvent({ date: '2027-12-25' })], { now: '2027-12-23T12:00:00Z' });
  expect(screen.getByText('in 2 days')).toBeOnTheScreen();
});

test('case 4: in December 2027 a child born on 22 March 2020 turns 8 next', async () => {
  await openView('Upcoming', [aBirthday('Leo', '2020-03-22')], { now: '2027-12-13T12:00:00Z' });
  expect(control('button', /^Leo, .*22 March 2028 · turns 8/)).toBeOnTheScreen();
});

test('case 8: a holiday from 15 to 19 February shows on all five days', async () => {
  await openView('Month', [anEvent({ title: 'Half-term', date: '2027-02-15', endDate: '2027-02-19' })]);
  await press('Previous month');
  expect([14, 15, 16, 17, 18, 19, 20].map((date) => day(`${date} February`) === '1 event')).toEqual([
    false,
    true,
    true,
    true,
    true,
    true,
    false,
  ]);
  await press(/ 17 February/);
  await tap('tab', 'Week');
  expect(rows(/^Half-term/)).toHaveLength(5);
});

test('case 10: Month left open over midnight moves to the new day, and its month', async () => {
  await openView('Month', [anEvent({ date: '2027-03-01' })], { now: '2027-02-28T23:59:00Z' });
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  await wait(120_000);
  expect(screen.getByText('March 2027')).toBeOnTheScreen();
  expect(control('button', 'Dentist, All day')).toBeOnTheScreen();
});

test('a swipe turns the page, and Today turns back', async () => {
  await openView('Week', []);
  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position: 2 } });
  fireEvent(screen.getByTestId('pager'), 'pageScrollStateChanged', { nativeEvent: { pageScrollState: 'idle' } });
  await wait();
  expect(screen.getByText('15 Mar – 21 Mar 2027')).toBeOnTheScreen();
  await press('Back to today');
  expect(screen.getByText('8 Mar – 14 Mar 2027')).toBeOnTheScreen();
});

test('the filter shows only the chosen people’s events, which still skip the holidays', async () => {
  await openApp({ records: aFamily() });
  await press(/^Calendar/);
  await tap('checkbox', 'Mum');
  expect(rows(/^Delete/)).toEqual(['Delete School drop-off']);
  await tap('tab', 'Month');
  expect([day('26 March'), day('29 March')]).toEqual(['1 event', 'no events']);
});

test('deleting a lesson asks which ones, and a birthday goes from every year', async () => {
  const { board } = await openView('Month', [aLesson(), aBirthday('Leo', '2020-03-16')]);
  await press(/ 16 March/);
  await press('Delete Swimming');
  await press(/^This and later ones/);
  expect([day('9 March'), day('23 March')]).toEqual(['1 event', 'no events']);
  await press('Delete Leo');
  expect(maybe('button', /^Only this one/)).toBeNull();
  await press('Delete');
  expect(board.records.events.all).toMatchObject([{ title: 'Swimming' }]);
});
