import { act } from '@testing-library/react-native';
import { openApp, press, tap, type } from '../../test/app';
import { seed } from '../../test/board';
import { aChore, aDinner, aDish } from '../../test/kitchen';
import { aNote, aPerson, anItem } from '../../test/records';

const ana = aPerson('Ana');
const RECORDS = {
  notes: [aNote('Bins out')],
  people: [ana],
  chores: [aChore('Bins', [ana.id])],
  rewards: [{ id: ana.id, title: 'Zoo', icon: 'other', goal: 2 }],
  dishes: [aDish('Soup', ['Leeks'])],
  dinners: [aDinner('2027-03-10', 'Pie')],
  listItems: [anItem('Sweep', { list: 'todo' })],
  shortcutKeys: [{ id: 'starter-0', label: 'Milk', icon: null, position: 0 }],
};

test.each([
  ['notes', [/^Notes/, 'Bins out'], { text: 'Bins in' }, () => tap('switch', /^Pin/), { pinned: true }],
  ['people', ['Settings', /^People/, 'Edit Ana'], { name: 'Anna' }, () => tap('radio', 'Pink'), { color: 'pink' }],
  ['chores', [/^Chores/, 'Set up chores', /Bins/], { stars: 3 }, () => type('Chore', 'Dust'), { title: 'Dust' }],
  [
    'rewards',
    [/^Chores/, 'Set up chores', /^Reward for/],
    { goal: 9 },
    () => type('Reward', 'Pool'),
    { title: 'Pool' },
  ],
  [
    'dishes',
    [/^Dinners/, 'Our dishes', /Soup/],
    { ingredients: ['Peas'] },
    () => type('Name', 'Stew'),
    { name: 'Stew' },
  ],
  ['listItems', [/^To-Do/, 'Edit Sweep'], { text: 'Mop' }, () => tap('checkbox', 'Ana'), { personId: ana.id }],
  [
    'shortcutKeys',
    [/^Shopping/, 'Edit keys', 'Edit Milk'],
    { label: 'Lollies' },
    () => tap('radio', 'Ice cream'),
    { icon: 'iceCream' },
  ],
])('a form for %s keeps what another tab changed while it was open', async (table, path, theirs, edit, ours) => {
  const { board } = await openApp({ records: RECORDS });
  const [record] = RECORDS[table];
  for (const name of path) await press(name);
  await act(() => seed(board, { [table]: [{ ...record, ...theirs }] }));
  await edit();
  await press('Save');
  expect(board.records[table].get(record.id)).toMatchObject({ ...theirs, ...ours });
});

test('a note deleted while its editor was open comes back whole on Save', async () => {
  const { board } = await openApp({ records: RECORDS });
  await press(/^Notes/);
  await press('Bins out');
  await act(() => board.commit((writes) => writes.remove('notes', RECORDS.notes[0].id)));
  await tap('switch', /^Pin/);
  await press('Save');
  expect(board.records.notes.all).toMatchObject([{ text: 'Bins out', pinned: true }]);
});
