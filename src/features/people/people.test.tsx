import { control, openApp, press, screen, tap, type } from '../../../test/app';
import { aPerson, anEvent } from '../../../test/records';
import { People } from '../../board/people/people';
import { Roster } from '../../board/people/roster';

async function openPeople(records) {
  const app = await openApp({ records });
  await press('Settings');
  await press(/^People/);
  return app;
}

test('a new person gets a free colour and an initial of their own, and a doubled name is refused', async () => {
  const { board } = await openPeople({ people: [aPerson('Mum')] });
  await press('Add person');
  await type('Name', ' mum', { enter: true });
  expect(screen.getByText('Someone here already has this name.')).toBeOnTheScreen();
  await type('Name', 'Max');
  await press('Save');
  await press('Move Max earlier');
  expect(board.get(People).all).toMatchObject([{ name: 'Max', initial: 'Ma', color: 'pink' }, { name: 'Mum' }]);
});

test('there is room for twelve', async () => {
  const { board } = await openPeople({ people: [...'ABCDEFGHIJKL'].map((name) => aPerson(name)) });
  expect(control('button', 'Add person')).toBeDisabled();
  expect(await board.get(Roster).save('new', { name: 'Max', initial: '', color: 'red' })).toMatchObject({
    problem: { code: 'full' },
  });
});

test('removing a person keeps their events, and Undo gives them back', async () => {
  const ava = aPerson('Ava');
  await openPeople({ people: [ava], events: [anEvent({ people: [ava.id] })] });
  await press('Edit Ava');
  await press('Remove');
  await press('Remove');
  await tap('tab', 'Home');
  expect(control('button', /^Calendar.*Dentist, All day$/)).toBeOnTheScreen();
  await press('Undo');
  expect(control('button', /^Calendar.*Dentist, All day, Ava$/)).toBeOnTheScreen();
});
