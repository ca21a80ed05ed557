import fc from 'fast-check';
import { SEEDED, someDate, someZone } from '../../../test/arbitraryDates';
import { aBirthday, aLesson } from '../../../test/family';
import { anEvent } from '../../../test/records';
import { occurrencesBetween } from '../calendar/occurrences';
import { addDays } from '../dates';
import { changesIn } from '../edits';
import { birthdayFields } from './birthday';
import { draftOf, withDate, withKind, withStartTime } from './drafts';
import { deleteScopes, deleted, editScopes, edited } from './series';

const LONDON = 'Europe/London';
const between = (events, from, to, zone = LONDON) => occurrencesBetween(events, from, to, { zone });
const days = (events, to = '2027-03-31') =>
  between(events, '2027-01-01', to)
    .map(({ startDate }) => startDate.slice(5))
    .join(' ');

function edit(event, date, change, scope, { detached = [], zone = LONDON } = {}) {
  const draft = draftOf(event, date, zone);
  return edited({ event, date }, { changes: changesIn(change(draft), draft), scope, detached, zone, newId: 'new' });
}
const retitled = (draft) => ({ ...draft, title: 'Changed' });
const movedTo = (date) => (draft) => withDate(draft, date);

test('whatever the series and zones, an edit or a deletion reaches just the occurrences that were meant', () => {
  const rrule = fc.tuple(
    fc.constantFrom(
      'DAILY;INTERVAL=5',
      'WEEKLY',
      'WEEKLY;INTERVAL=2;BYDAY=SU,WE',
      'MONTHLY',
      'MONTHLY;BYDAY=MO,FR;BYSETPOS=-1',
    ),
    fc.constantFrom('', ';COUNT=9', ';UNTIL=20280301'),
  );
  const series = fc.record({
    date: someDate('2027-01-01', '2027-06-01'),
    rrule: rrule.map((parts) => `FREQ=${parts.join('')}`),
    zone: fc.option(someZone),
    skippedDates: fc.array(someDate('2027-01-01', '2027-06-01')),
    extraDates: fc.uniqueArray(someDate('2027-01-01', '2028-06-01'), { maxLength: 2 }),
  });
  const property = fc.property(series, someZone, fc.nat(), fc.nat(), (fields, zone, pick, pickScope) => {
    const event = aLesson(fields);
    const all = (events) => between(events, '2026-12-01', '2028-12-31', zone);
    const shown = ({ event: { title }, startDate, startTime, endTime }) =>
      `${title} ${startDate} ${startTime} ${endTime}`;
    const before = all([event]);
    const date = before[pick % before.length].seriesDate;
    const scopes = deleteScopes({ event, date });
    const scope = scopes[pickScope % scopes.length];
    const meant = ({ seriesDate }) => ({ one: seriesDate === date, later: seriesDate >= date, all: true })[scope];
    expect(all(edit(event, date, retitled, scope, { zone })).map(shown)).toEqual(
      before.map((one) => shown(meant(one) ? { ...one, event: retitled(event) } : one)),
    );
    expect(all(deleted({ event, date }, scope, []).put).map(shown)).toEqual(
      before.filter((one) => !meant(one)).map(shown),
    );
  });
  fc.assert(property, SEEDED);
});

test('a series that moves by some days takes every occurrence along, and keeps its gaps', () => {
  const rrule = fc.constantFrom('FREQ=WEEKLY', 'FREQ=WEEKLY;INTERVAL=3;COUNT=7', 'FREQ=DAILY;INTERVAL=7');
  const property = fc.property(
    someDate(),
    rrule,
    fc.nat(5),
    fc.integer({ min: -9, max: 9 }),
    (start, rule, pick, by) => {
      const event = aLesson({ date: start, rrule: rule, skippedDates: [addDays(start, 21)] });
      const firstSix = (events) =>
        between(events, addDays(start, -30), addDays(start, 300))
          .slice(0, 6)
          .map((one) => one.startDate);
      const before = firstSix([event]);
      const after = edit(event, before[pick], movedTo(addDays(before[pick], by)), 'all');
      expect(firstSix(after)).toEqual(before.map((date) => addDays(date, by)));
    },
  );
  fc.assert(property, SEEDED);
});

test('moving this and later ones keeps the number of lessons', () => {
  const event = aLesson({ rrule: 'FREQ=WEEKLY;COUNT=4' });
  expect(days(edit(event, '2027-03-16', movedTo('2027-03-18'), 'later'), '2027-12-31')).toBe('03-02 03-09 03-18 03-25');
});

test('“second Tuesday” moved to a third Wednesday moves every month', () => {
  const event = aLesson({ date: '2027-01-12', rrule: 'FREQ=MONTHLY;BYDAY=2TU', skippedDates: ['2027-02-09'] });
  expect(days(edit(event, '2027-03-09', movedTo('2027-03-17'), 'all'), '2027-04-30')).toBe('01-20 03-17 04-21');
});

test('a new pattern for the whole series keeps the opened occurrence', () => {
  const fortnightly = (draft) => ({ ...draft, rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU' });
  expect(days(edit(aLesson(), '2027-03-23', fortnightly, 'all'))).toBe('03-09 03-23');
  expect(days(edit(aLesson(), '2027-03-23', (draft) => ({ ...draft, rrule: null }), 'all'))).toBe('03-23');
});

test('a moved lesson follows its series’ new name, keeps its own note, and goes with the series', () => {
  const event = aLesson({ note: 'Goggles' });
  const [skipping, moved] = edit(
    event,
    '2027-03-16',
    (draft) => ({ ...withDate(draft, '2027-03-17'), note: 'Gala' }),
    'one',
  );
  const change = (draft) => ({ ...retitled(draft), note: 'Towel' });
  expect(edit(skipping, '2027-03-09', change, 'later', { detached: [moved] })[2]).toMatchObject({
    title: 'Changed',
    note: 'Gala',
    seriesId: 'new',
  });
  expect(deleted({ event: skipping, date: '2027-03-09' }, 'later', [moved]).remove).toEqual([moved]);
  expect(deleted({ event: skipping, date: '2027-03-23' }, 'later', [moved]).remove).toEqual([]);
});

test.each(['all', 'later'])('a lesson with only a note of its own follows the day and time of “%s”', (scope) => {
  const [once, noted] = edit(aLesson(), '2027-03-16', (draft) => ({ ...draft, note: 'Gala' }), 'one');
  const [twice, late] = edit(once, '2027-03-23', (draft) => withStartTime(draft, '19:00'), 'one');
  const [event, moved] = edit(twice, '2027-03-30', movedTo('2027-04-02'), 'one');
  const change = (draft) => withStartTime(withDate(draft, '2027-03-10'), '17:00');
  expect(edit(event, '2027-03-09', change, scope, { detached: [noted, late, moved] }).slice(-3)).toMatchObject([
    { date: '2027-03-17', startTime: '17:00', endTime: '17:45', note: 'Gala' },
    { date: '2027-03-23', startTime: '19:00' },
    { date: '2027-04-02', startTime: '16:00' },
  ]);
});

test('a moved lesson stands alone once its series stops repeating', () => {
  const [event, moved] = edit(aLesson(), '2027-03-16', movedTo('2027-03-17'), 'one');
  const once = (draft) => ({ ...draft, rrule: null });
  expect(edit(event, '2027-03-09', once, 'all', { detached: [moved] })[1].seriesId).toBeNull();
});

test.each([
  ['TU', 'TH', '03-04 03-11 03-25'],
  ['TU,FR', 'WE,FR', '03-03 03-05 03-10 03-12 03-19 03-24 03-26 03-31'],
])('a deleted lesson stays deleted when Repeats goes from %s to %s', (from, to, expected) => {
  const event = aLesson({ rrule: `FREQ=WEEKLY;BYDAY=${from}`, skippedDates: ['2027-03-16'] });
  const change = (draft) => ({ ...draft, rrule: `FREQ=WEEKLY;BYDAY=${to}` });
  expect(days(edit(event, '2027-03-09', change, 'all'))).toBe(expected);
});

test.each([
  {
    zone: 'America/New_York',
    rrule: 'FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=1',
    extraDates: ['2027-03-20'],
    calendarId: 'school',
  },
  { zone: 'Asia/Tokyo', rrule: null, startTime: '03:00', note: ' As it\n came ' },
  { rrule: 'FREQ=FORTNIGHTLY' },
])('an imported event keeps all that was not changed: %j', (fields) => {
  const event = aLesson(fields);
  expect(edit(event, '2027-04-05', retitled, 'all')).toEqual([{ ...event, title: 'Changed' }]);
});

test('a one-off from another zone is edited in the board’s time, and a series in its own', () => {
  const call = anEvent({ date: '2027-07-01', startTime: '23:30', zone: 'UTC' });
  expect(draftOf(call, call.date, LONDON)).toMatchObject({ date: '2027-07-02', startTime: '00:30' });
  expect(edit(call, call.date, (draft) => withStartTime(draft, '09:00'), 'all')).toMatchObject([
    { date: '2027-07-02', startTime: '09:00', zone: null },
  ]);
  expect(
    edit(aLesson({ zone: 'America/New_York' }), '2027-03-16', (draft) => withStartTime(draft, '23:30'), 'all'),
  ).toMatchObject([
    { date: '2027-03-02', startTime: '23:30', endDate: '2027-03-03', endTime: '00:15', zone: 'America/New_York' },
  ]);
});

test('a birthday made into an event keeps its day', () => {
  const birthday = aBirthday('Leo', '2020-03-22');
  expect(edit(birthday, '2027-03-22', (draft) => withKind(draft, 'event', '2027-03-22'), 'all')).toMatchObject([
    { kind: 'event', date: '2027-03-22', rrule: 'FREQ=YEARLY', birthYear: null },
  ]);
});

test('29 February survives a change of type in a year that lacks it', () => {
  const birthday = aBirthday('Leo', '2016-02-29', birthdayFields(29, 2, 2016));
  const asEvent = (draft) => withKind(draft, 'event', '2027-02-28');
  const events = edit(birthday, '2027-02-28', asEvent, 'all');
  expect(days(events, '2028-12-31')).toBe('02-28 02-29');
  expect(withKind(asEvent(draftOf(birthday, '2027-02-28', LONDON)), 'birthday').date).toMatch(/02-29$/);
});

test('only the choices that make sense are offered', () => {
  const at = (event, date = '2027-03-16') => ({ event, date });
  const yearly = anEvent({ date: '2020-03-16', rrule: 'FREQ=YEARLY' });
  expect(deleteScopes(at(yearly))).toEqual(['all']);
  expect(deleteScopes(at(aLesson(), '2027-03-02'))).toEqual(['one', 'all']);
  expect(editScopes(at(yearly), { title: 'Changed' })).toEqual(['all']);
  expect(editScopes(at(aLesson()), { rrule: 'FREQ=DAILY' })).toEqual(['later', 'all']);
  expect(editScopes(at(aLesson()), { date: '2027-03-17', rrule: 'FREQ=WEEKLY;BYDAY=WE' })).toEqual([
    'one',
    'later',
    'all',
  ]);
  expect(editScopes(at(aLesson({ rrule: 'FREQ=WEEKLY;BYDAY=TU,FR' })), { date: '2027-03-17' })).toEqual(['one']);
});
