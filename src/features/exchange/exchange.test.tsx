import { maybe, openApp, press, screen, tap, type } from '../../../test/app';
import { CONTACTS, SCHOOL } from '../../../test/calendarFiles';

async function pick(contents) {
  const app = await openApp();
  await press(/^Settings/);
  app.fakes.files.offer('export.ics', contents);
  await press('Import calendar or contacts');
  return { ...app, titles: () => app.board.records.events.all.map(({ title }) => title).sort() };
}

test('a calendar is previewed, named, imported, exported and removed', async () => {
  const { titles, fakes } = await pick(SCHOOL);
  expect(screen.getByText('3 events to add')).toBeTruthy();
  expect(screen.getByText('It repeats by the hour or more often')).toBeTruthy();
  expect(titles()).toEqual([]);
  await type('Calendar name', 'School');
  await press('Import');
  expect(titles()).toEqual(['Farm trip', 'Spring play', 'Swimming']);
  await press('Export calendar');
  expect(fakes.files.state.saved[0].text).toContain('SUMMARY:Farm trip');
  await press('Imported calendars');
  await press('Remove School');
  expect(titles()).toEqual([]);
});

test('only ticked birthdays are imported', async () => {
  const { titles } = await pick(CONTACTS);
  await tap('checkbox', /^The plumber/);
  await press('Import');
  expect(titles()).toEqual(['Leo', 'Nana Rose']);
});

test('a cut-off file says so, and another can be chosen', async () => {
  const { fakes } = await pick(SCHOOL.slice(0, 200));
  expect(screen.getByText(/cut off before its end/)).toBeTruthy();
  expect(maybe('button', 'Import')).toBeNull();
  fakes.files.offer('again.ics', SCHOOL);
  await press('Choose another file');
  expect(maybe('button', 'Import')).toBeTruthy();
});
