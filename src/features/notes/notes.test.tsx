import { fireEvent } from '@testing-library/react-native';
import { control, maybe, openApp, press, screen, tap, type, wait } from '../../../test/app';
import { aNote } from '../../../test/records';
import { Notes } from '../../board/notes/notes';
import { NIGHT } from '../../ui/palette';

function groundOf(element) {
  const { backgroundColor } = Object.assign({}, ...[element.props.style].flat(Infinity));
  return backgroundColor ?? groundOf(element.parent);
}

test('check 11: with night from 21:00 to 07:00, Notes is dark at 22:00', async () => {
  await openApp({
    now: '2027-03-10T22:00:00Z',
    settings: { themeMode: 'auto', nightStart: '21:00', nightEnd: '07:00' },
    records: { notes: [aNote('Bins out', { color: 'green' })] },
  });
  await press(/^Notes/);
  expect(groundOf(control('heading', 'Notes'))).toBe(NIGHT.background);
  expect(groundOf(screen.getByText('Bins out'))).toBe(NIGHT.hues.green.tint);
  expect(screen.getByText('Bins out')).toHaveStyle({ color: NIGHT.text });
});

test('a note is written once, edited, pinned to Home, and still there after a restart', async () => {
  const app = await openApp();
  await press(/^Notes/);
  await press('Add note');
  await type('Note', '  Key is\nwith Jo ');
  await tap('radio', 'Pink');
  fireEvent.press(control('button', 'Save'));
  await press('Save');
  await press(/^Key is/);
  await type('Note', 'Key is\nwith Sam');
  await press('Save');
  await tap('checkbox', 'Pin Key is · with Sam to Home');
  const { board } = await app.restart();
  expect(board.records.notes.all).toMatchObject([{ text: 'Key is\nwith Sam', color: 'pink', pinned: true }]);
  expect(control('button', 'Notes: Key is · with Sam')).toBeVisible();
});

test('empty and over-long text is refused inline and kept; 500 emoji fit', async () => {
  const { board } = await openApp();
  await press(/^Notes/);
  await press('Add note');
  await press('Save');
  expect(screen.getByText('Enter a note.')).toBeVisible();
  await type('Note', 'x'.repeat(501));
  await press('Save');
  expect(screen.getByText(/at most 500 characters/)).toBeVisible();
  expect(screen.getByDisplayValue('x'.repeat(501))).toBeVisible();
  await type('Note', '👨‍👩‍👧'.repeat(500));
  await press('Save');
  expect(board.records.notes.all).toHaveLength(1);
});

test('a deleted note comes back with Undo', async () => {
  await openApp({ records: { notes: [aNote('Bins out')] } });
  await press(/^Notes/);
  await press('Delete Bins out');
  await wait();
  expect(maybe('button', 'Bins out')).toBeNull();
  await press('Undo');
  expect(control('button', 'Bins out')).toBeVisible();
});

test('a 201st note is refused, while the others can still be edited', async () => {
  const notes = Array.from({ length: 200 }, (_, index) => aNote(`Note ${index}`, { pinned: true }));
  const { board } = await openApp({ records: { notes } });
  await press(/^Notes: Note 199; .*\+\d+ more$/);
  await press('Add note');
  expect(screen.getByText(/^The board holds 200 notes/)).toBeVisible();
  await press('Note 199');
  await type('Note', 'Changed');
  await press('Save');
  expect(control('button', 'Changed')).toBeVisible();
  expect(await board.get(Notes).save('another', notes[0])).toEqual({ ok: false, problem: { code: 'full' } });
});
