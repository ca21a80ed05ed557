import ICAL from 'ical.js';
import { seed, testBoard } from '../../../test/board';
import { CONTACTS, SCHOOL, ics, vevent } from '../../../test/calendarFiles';
import { aPerson, anEvent } from '../../../test/records';
import { holidaysOf, occurrencesBetween } from '../../domain/calendar/occurrences';
import { Events } from '../calendar/events';
import { Calendars } from './calendars';
import { exportCalendar } from './exportCalendar';
import { Importer } from './importer';

async function open() {
  const { board, fakes } = await testBoard({ zone: 'Europe/London' });
  const importer = board.get(Importer);
  async function read(text) {
    fakes.files.offer('file.ics', text);
    await importer.choose();
    return importer.stage.job;
  }
  async function bringIn(text, choice = {}) {
    const job = await read(text);
    const choices = job.suggestions().map((suggested) => ({ ...suggested, ...choice }));
    const preview = job.preview(choices[0]);
    expect((await job.store(choices)).ok).toBe(true);
    return preview;
  }
  const events = () => board.records.events.all;
  const shown = (from = '2027-03-01', to = '2027-03-31') =>
    occurrencesBetween(events(), from, to, { zone: board.clock.zone, holidays: holidaysOf(events()) }).map((one) =>
      [one.startDate, one.startTime, one.endDate, one.endTime, one.event.title].join(' '),
    );
  const titles = () =>
    events()
      .map(({ title }) => title)
      .sort();
  return {
    board,
    fakes,
    importer,
    read,
    bringIn,
    shown,
    titles,
    named: (title) => events().find((event) => event.title === title),
  };
}

const withEvent = (lines) => SCHOOL.replace('END:VCALENDAR', `${vevent(lines)}\r\nEND:VCALENDAR`);

test('an import is a named calendar with a person, leaves old events out, and goes in one step', async () => {
  const { board, fakes, bringIn, titles, named } = await open();
  const maya = aPerson('Maya', 'pink');
  await seed(board, { people: [maya], events: [anEvent({ title: 'Own' })] });
  expect(await bringIn(SCHOOL, { personId: maya.id, color: 'pink' })).toMatchObject({ old: 1 });
  expect(titles()).toEqual(['Farm trip', 'Own', 'Spring play', 'Swimming']);
  expect(named('Swimming')).toMatchObject({ people: [maya.id], color: 'pink', place: 'Leisure centre' });
  await bringIn(SCHOOL, { includeOld: true, color: 'gold' });
  expect([named('Summer fair').color, named('Swimming').color]).toEqual(['gold', 'gold']);
  const [calendar] = board.get(Calendars).all;
  expect(calendar.name).toBe('Oakfield School');
  await board.get(Calendars).remove(calendar);
  expect([titles(), await board.data.readCold('importLedgers'), fakes.files.state.unreleased]).toEqual([
    ['Own'],
    [],
    0,
  ]);
});

test('a newer copy updates the calendar and keeps what was set on the board', async () => {
  const { board, bringIn, titles, named } = await open();
  await bringIn(SCHOOL);
  const own = {
    title: 'Swim club',
    color: 'red',
    pinned: true,
    reminder: 30,
    skipsHolidays: true,
    skippedDates: ['2027-03-17'],
  };
  const swimming = { ...named('Swimming'), ...own };
  await seed(board, { events: [swimming, anEvent({ title: 'Moved here', seriesId: swimming.id })] });
  await board.commit((writes) => writes.remove('events', named('Farm trip').id));

  const newer = withEvent('UID:swim|RECURRENCE-ID:20270317T160000Z|DTSTART:20270318T160000Z')
    .replace('Leisure centre', 'Lido')
    .replace('Swimming', 'Swim')
    .replace('UID:play', 'UID:concert')
    .replace('Spring play', 'Concert');
  const { added, changed, removed, kept, deleted } = await bringIn(newer);
  expect([added, changed, removed, kept, deleted].map((list) => list.map(({ title }) => title))).toEqual([
    ['Concert'],
    ['Swim club'],
    ['Spring play'],
    ['Swim club'],
    ['Swim', 'Farm trip'],
  ]);
  expect(named('Swim club')).toMatchObject({ ...own, place: 'Lido' });
  await bringIn(SCHOOL);
  expect(titles()).toEqual(['Moved here', 'Spring play', 'Swim club']);
  expect(named('Swim club').skippedDates).toEqual(['2027-03-17']);
});

const MOVED = 'UID:swim|RECURRENCE-ID:20270324T160000Z|DTSTART:20270326T160000Z';

async function withSwimming() {
  const app = await open();
  await app.bringIn(SCHOOL);
  const lessons = () => app.shown().flatMap((line) => (line.endsWith('Swimming') ? line.slice(8, 16) : []));
  return {
    ...app,
    lessons,
    events: app.board.get(Events),
    opened: { event: app.named('Swimming'), date: '2027-03-17' },
  };
}

test('a newer copy reaches both halves of a series that was changed from one day on', async () => {
  const { board, bringIn, events, lessons, opened, titles } = await withSwimming();
  await events.edit(opened, { reminder: 30 }, 'later');
  const newer = withEvent(MOVED)
    .replace('20270303T160000', '20270303T170000')
    .replace('FREQ=WEEKLY', 'FREQ=WEEKLY\r\nEXDATE;VALUE=DATE:20270331');
  await bringIn(newer);
  expect(lessons()).toEqual(['03 17:00', '10 17:00', '17 17:00', '26 16:00']);
  const on = (day) => board.records.events.all.find(({ date }) => date === day);
  expect(on('2027-03-26').reminder).toBe(30);
  expect(await bringIn(newer)).toMatchObject({ added: [], changed: [], removed: [], kept: [] });
  await bringIn(SCHOOL.replace('FREQ=WEEKLY', 'FREQ=WEEKLY;COUNT=4'));
  expect(lessons()).toEqual(['03 16:00', '10 16:00', '17 16:00', '24 16:00']);
  await events.edit({ event: on('2027-03-17'), date: '2027-03-24' }, { note: 'Gala' }, 'one');
  await bringIn(SCHOOL.replace('FREQ=WEEKLY', 'FREQ=WEEKLY;COUNT=2'));
  expect(lessons()).toEqual(['03 16:00', '10 16:00', '24 16:00']);
  await bringIn(SCHOOL.replace('UID:swim', 'UID:swim\r\nSTATUS:CANCELLED'));
  expect(titles()).toEqual(['Farm trip', 'Spring play']);
});

test('a lesson that the file moves is not brought back after “this and later ones” were deleted', async () => {
  const { bringIn, events, lessons, opened } = await withSwimming();
  await events.remove(opened, 'later');
  await bringIn(withEvent(MOVED));
  expect(lessons()).toEqual(['03 16:00', '10 16:00']);
});

test('new UIDs make no duplicates, an unreadable event stays, and a namesake is another calendar', async () => {
  const { board, bringIn, titles } = await open();
  await bringIn(SCHOOL);
  expect(await bringIn(SCHOOL.replace('20270312', 'soon'))).toMatchObject({ removed: [] });
  expect(await bringIn(SCHOOL.replace(/UID:/g, 'UID:new-'))).toMatchObject({ added: [], removed: [], unchanged: 3 });
  await bringIn(ics('X-WR-CALNAME:Oakfield School', vevent('UID:x|SUMMARY:Other|DTSTART:20270401')));
  expect([board.get(Calendars).all.length, titles().length]).toEqual([2, 4]);
});

test('one event shared from an imported calendar does not replace the rest of it', async () => {
  const { bringIn, titles } = await open();
  const matches = [1, 2, 3, 4, 5].map((day) => vevent(`UID:${day}|SUMMARY:Match ${day}|DTSTART:2027040${day}`));
  await bringIn(ics('X-WR-CALNAME:Football', ...matches));
  expect(await bringIn(ics('X-WR-CALNAME:Football', matches[0]))).toMatchObject({ removed: [] });
  expect(titles()).toEqual(expect.arrayContaining(['Match 2', 'Match 5']));
  expect((await bringIn(ics('X-WR-CALNAME:Football', ...matches.slice(1, 4)))).removed).toHaveLength(2);
});

test('a cancelled or refused file changes nothing', async () => {
  const { board, fakes, importer, read, titles } = await open();
  const file = {
    name: 'a.ics',
    size: SCHOOL.length,
    release: jest.fn(),
    read: async () => (importer.cancel(), Buffer.from(SCHOOL)),
  };
  jest
    .spyOn(fakes.files, 'pick')
    .mockResolvedValueOnce(file)
    .mockResolvedValueOnce({ ...file, size: 2 ** 30 });
  await importer.choose();
  expect(importer.stage).toEqual({ at: 'start' });
  await importer.choose();
  expect(importer.stage).toMatchObject({ at: 'refused', problem: 'tooBig' });
  const job = await read(SCHOOL + ics('X-WR-CALNAME:Second', vevent('SUMMARY:B|DTSTART:20270401')));
  const [first, second] = job.suggestions();
  expect(await job.store([first, { ...second, name: ' ' }])).toEqual({ ok: false, problem: { code: 'empty' } });
  expect([titles(), board.records.calendars.all, file.release.mock.calls.length]).toEqual([[], [], 2]);
});

test('ticked birthdays are stored once, even after being renamed', async () => {
  const { board, read, named, titles, shown } = await open();
  const job = await read(CONTACTS);
  await job.store(new Set(job.offered.slice(0, 2).map(({ event }) => event.id)));
  expect(named('Nana Rose')).toMatchObject({ kind: 'birthday', birthYear: 1951 });
  expect(shown('2027-02-01', '2027-02-28')).toEqual(['2027-02-28  2027-02-28  Leo']);
  await seed(board, { events: [{ ...named('Nana Rose'), title: 'Nana' }] });
  const again = await read(CONTACTS);
  await again.store(new Set(again.offered.map(({ event }) => event.id)));
  expect(titles()).toEqual(['Leo', 'Nana', 'The plumber']);
});

const FAMILY = [
  { title: 'Half-term', date: '2027-02-15', endDate: '2027-02-19', schoolHoliday: true },
  {
    title: 'Swimming',
    date: '2027-01-05',
    startTime: '16:00',
    endTime: '17:00',
    rrule: 'FREQ=WEEKLY;UNTIL=20270629',
    skipsHolidays: true,
    skippedDates: ['2027-03-02'],
  },
  { title: 'Leo', date: '2016-02-29', kind: 'birthday', birthYear: 2016, rrule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' },
  {
    title: 'Call',
    date: '2027-01-04',
    startTime: '19:30',
    zone: 'America/New_York',
    rrule: 'FREQ=WEEKLY;BYDAY=SU;COUNT=20',
    extraDates: ['2027-08-04'],
  },
  {
    title: `Tea; cake, \\ ${'🎂'.repeat(30)}`,
    note: 'Two\nlines',
    date: '2027-03-27',
    startTime: '22:00',
    endDate: '2027-03-28',
    endTime: '00:00',
  },
].map(anEvent);

test('an export gives the same occurrences when imported, and no duplicates on its own board', async () => {
  const first = await open();
  await seed(first.board, { events: FAMILY });
  await exportCalendar(first.board);
  const { text } = first.fakes.files.state.saved[0];
  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(await first.bringIn(text)).toMatchObject({ added: [], unchanged: FAMILY.length });
  for (const file of [text, text.replace(/^X-FRIDGE.*\r\n/gm, '').replace(/America\/New_York/g, 'Elsewhere')]) {
    const second = await open();
    await second.bringIn(file);
    expect(second.shown('2026-01-01', '2032-12-31')).toEqual(first.shown('2026-01-01', '2032-12-31'));
    expect(second.named('Leo').birthYear).toBe(file === text ? 2016 : null);
  }
});

test.each(['America/New_York', 'Australia/Lord_Howe', 'Asia/Jerusalem', 'America/Sao_Paulo', 'Asia/Kolkata'])(
  'another library reads the exported zone %s as Intl does',
  async (zone) => {
    const { board, fakes } = await open();
    await seed(board, {
      events: [anEvent({ date: '2005-01-02', startTime: '12:00', zone, rrule: 'FREQ=WEEKLY;COUNT=2000' })],
    });
    await exportCalendar(board);
    const calendar = new ICAL.Component(ICAL.parse(fakes.files.state.saved[0].text));
    const starts = new ICAL.Event(calendar.getFirstSubcomponent('vevent')).iterator();
    const clock = new Intl.DateTimeFormat('en-GB', { timeZone: zone, timeStyle: 'short' });
    const times = Array.from({ length: 2000 }, () => clock.format(starts.next().toUnixTime() * 1000));
    expect([...new Set(times)]).toEqual(['12:00']);
  },
);
