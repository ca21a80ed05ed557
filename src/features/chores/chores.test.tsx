import { control, maybe, openApp, press, screen, tap, wait } from '../../../test/app';
import { aChore } from '../../../test/kitchen';
import { aPerson } from '../../../test/records';
import { CHORE_PICTURES } from './pictures';

const [ana, ben] = [aPerson('Ana', 'pink'), aPerson('Ben', 'green')];
const people = [ana, ben];

test('Chores stays off Home until a parent sets one up, and leaves when hidden', async () => {
  await openApp({ records: { people } });
  expect(maybe('button', /^Chores/)).toBeNull();
  await press('Settings');
  await tap('tab', 'Chores');
  await press('Set up chores');
  await press('Add chore');
  await tap('radio', 'Feed the cat');
  await press('Save');
  expect(screen.getByText('Choose who does it.')).toBeOnTheScreen();
  await tap('checkbox', 'Ana');
  await tap('checkbox', 'Ben');
  await tap('radio', 'Ben goes next');
  expect(screen.getByLabelText('Today: Ben')).toBeOnTheScreen();
  await press('Save');
  await press('Back');
  await tap('checkbox', 'Feed the cat, Ben');
  await tap('tab', 'Home');
  expect(control('button', 'Chores. Ben: 1 of 1 done')).toBeOnTheScreen();
  await press('Settings');
  await tap('switch', 'Show Chores');
  await tap('tab', 'Home');
  expect(maybe('button', /^Chores/)).toBeNull();
});

test('a double tap leaves a chore ticked, and a later tap unticks it', async () => {
  await openApp({ records: { people, chores: [aChore('Bins', [ana.id])] } });
  await press(/^Chores/);
  await tap('checkbox', 'Bins, Ana');
  await tap('checkbox', 'Bins, Ana');
  expect(control('checkbox', 'Bins, Ana')).toBeChecked();
  await wait(1000);
  await tap('checkbox', 'Bins, Ana');
  expect(control('checkbox', 'Bins, Ana')).not.toBeChecked();
});

test('the tick that reaches the reward throws a party, and the next does not', async () => {
  const chores = ['Bed', 'Teeth', 'Toys'].map((title) => aChore(title, [ana.id]));
  const rewards = [{ id: ana.id, title: 'Ice cream', icon: 'iceCream', goal: 2 }];
  await openApp({ records: { people, chores, rewards } });
  await press(/^Chores/);
  await tap('checkbox', 'Bed, Ana');
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  await tap('checkbox', 'Teeth, Ana');
  expect(screen.getByText('Well done, Ana!')).toBeOnTheScreen();
  await press('Hooray!');
  await tap('checkbox', 'Toys, Ana');
  expect(screen.queryByText('Well done, Ana!')).toBeNull();
  expect(screen.getByText('All done!')).toBeOnTheScreen();
});

test.each([
  ['Monday', '15', 'Previous day', ['2 stars last week', 'The week before: 1 star']],
  ['Sunday', '14', 'Next day', ['0 stars next week', 'This week: 2 stars']],
])('on a %s, a day of another week names its stars’ week', async (_, day, arrow, texts) => {
  const chore = aChore('Bins', [ana.id], { date: '2027-03-01' });
  const choreDays = ['2027-03-07', '2027-03-14'].map((id, position) => ({
    id,
    position,
    ticks: [{ choreId: chore.id, personId: ana.id, stars: position + 1 }],
  }));
  await openApp({ now: `2027-03-${day}T12:00:00Z`, records: { people, chores: [chore], choreDays } });
  await press(/^Chores/);
  await press(arrow);
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a tick redraws its own card and no other', async () => {
  const chores = [
    aChore('Bed', [ana.id, ben.id], { icon: 'bed' }),
    aChore('Toys', [ana.id, ben.id], { icon: 'toys', takesTurns: false }),
  ];
  await openApp({ records: { people, chores } });
  await press(/^Chores/);
  const drawn = jest.spyOn(CHORE_PICTURES, 'of');
  await tap('checkbox', 'Bed, Ana');
  expect(new Set(drawn.mock.calls.flat())).toEqual(new Set(['bed']));
  drawn.mockRestore();
});
