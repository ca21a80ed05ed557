import { fireEvent } from '@testing-library/react-native';
import { control, maybe, openApp, press, screen, tap, type, wait } from '../../../../test/app';
import { aBirthday, aLesson } from '../../../../test/family';
import { aPerson, anEvent } from '../../../../test/records';

async function startEvent(title, options) {
  const app = await openApp(options);
  await press(/^Upcoming/);
  await press('Add event');
  await type('Title', title);
  return app;
}

async function pick(field, ...radios) {
  await press(new RegExp(`^${field}:`));
  for (const radio of radios) await tap('radio', radio);
  await press('Done');
}

async function typeYear(year) {
  for (const digit of year) await press(digit);
  await press('Done');
}

const counts = () =>
  screen.getAllByRole('button', { name: /in \d+ days/ }).map(({ props }) => props.accessibilityLabel);

test('check 2: on 10 March a birthday on 22 March is first in Upcoming, in 12 days', async () => {
  await startEvent('Nana', { records: { events: [anEvent({ date: '2027-04-01' })] } });
  await tap('radio', 'Birthday');
  await pick('Date', '22');
  await press('Save');
  expect(counts()).toEqual([expect.stringMatching(/^Nana.*in 12 days/), expect.stringMatching(/^Dentist/)]);
});

test('check 3: a yearly event on 1 March counts to next year', async () => {
  await startEvent('Anniversary');
  await tap('switch', 'Repeats yearly');
  await press(/^Date:/);
  await press(/ 1 March 2027/);
  await press('Save');
  expect(counts()).toEqual([expect.stringMatching(/1 March 2028.*in 357 days/)]);
});

test('case 5: born on 29 February 2016, she turns 11 on 28 February 2027', async () => {
  await startEvent('Ava', { now: '2027-01-06T12:00:00Z' });
  await tap('radio', 'Birthday');
  await pick('Date', 'February', '29');
  await press(/^Birth year/);
  await typeYear('2028');
  expect(screen.getByText('That year is in the future.')).toBeOnTheScreen();
  await typeYear('2016');
  await press('Save');
  expect(counts()).toEqual([expect.stringMatching(/28 February · turns 11, in 53 days/)]);
});

test('case 6: a birth year that is cleared leaves no age', async () => {
  await openApp({ records: { events: [aBirthday('Leo', '2020-03-22')] } });
  await press(/^Upcoming/);
  await press(/^Leo.*turns 7/);
  await press('Birth year: 2020');
  await press('No year');
  await press('Save');
  expect(counts()).toEqual([expect.stringMatching(/22 March · Birthday, in 12 days/)]);
});

test('case 7: 19:00 to 01:00 is offered “Ends next day”, stays timed and sorts second', async () => {
  await startEvent('Party', { now: '2027-03-10T08:00:00Z', records: { events: [anEvent({ startTime: '09:00' })] } });
  await tap('switch', 'All day');
  await pick('Start time', '19');
  await pick('End time', '01');
  await press('Save');
  expect(screen.getByText('The end is before the start.')).toBeOnTheScreen();
  await press('Ends next day');
  await press('Save');
  await tap('tab', 'Home');
  expect(control('button', /^Calendar. Today. Dentist, 09:00. Party, 19:00 – Thu,? 11 Mar 01:00$/)).toBeOnTheScreen();
});

test('an empty title blocks saving, and a double tap on Save stores one event on the chosen day', async () => {
  const { board } = await openApp();
  await press(/^Calendar/);
  await press('Next day');
  await press('Add event');
  await press('Save');
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  await type('Title', '<b>Vet</b>');
  const save = control('button', 'Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await wait();
  expect(board.records.events.all).toMatchObject([{ title: '<b>Vet</b>', date: '2027-03-11' }]);
  expect(control('tab', 'Week')).toBeOnTheScreen();
});

test('repeats, people, place, note and reminder are one tap away', async () => {
  const ava = aPerson('Ava', 'green');
  const { board } = await startEvent('Swimming', { records: { people: [ava] } });
  expect(maybe('button', /^Repeats:/)).toBeNull();
  await press(/^More options/);
  await pick('Repeats', 'Monthly', 'the second Wednesday', 'After a count');
  expect(control('button', 'Repeats: Every month on the second Wednesday, 10 times')).toBeOnTheScreen();
  await tap('switch', /^Skip school holidays/);
  await tap('checkbox', 'Ava');
  await type('Place', 'Lido');
  await type('Note', 'Goggles');
  await press(/^Reminder:/);
  await tap('radio', 'The day before at 18:00');
  await press('Save');
  const [saved] = board.records.events.all;
  expect(saved).toMatchObject({ rrule: 'FREQ=MONTHLY;BYDAY=2WE;COUNT=10', skipsHolidays: true, reminder: 840 });
  expect(saved).toMatchObject({ people: [ava.id], color: 'green', place: 'Lido', note: 'Goggles' });
});

test('an imported rule and zone survive being looked at and renamed', async () => {
  const event = aLesson({ zone: 'America/New_York', rrule: 'FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=1' });
  const { board } = await openApp({ records: { events: [event] } });
  await press(/^Upcoming/);
  await press(/^Swimming/);
  expect(screen.getByText(/^These times are for New York. Here it starts Mon,? 5 Apr at 21:00/)).toBeOnTheScreen();
  await pick('Repeats');
  await type('Title', 'Diving');
  await press('Save');
  await press(/^All of them/);
  expect(board.records.events.all).toEqual([{ ...event, title: 'Diving', updatedAt: expect.any(Number) }]);
});
