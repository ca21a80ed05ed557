import fc from 'fast-check';
import { RRule } from 'rrule';
import { anEvent } from '../../../test/records';
import { DAY_MS, addDays, fromDay, toDay, weekdayOfDay } from '../dates';
import { inZone, wallClockAt } from '../zones';
import { holidaysOf, isRoutine, nextOccurrence, occurrencesBetween, repeatsYearly } from './occurrences';
import { formatRule, makeRule, parseRule, ruleDays } from './rule';

const shown = (events, from, to, zone = 'Europe/London') =>
  occurrencesBetween(events, from, to, { zone, holidays: holidaysOf(events) }).map(
    ({ startDate, startTime }) => `${startDate} ${startTime ?? 'all day'}`,
  );

test('case 2: a weekly lesson stays at 16:00 after the clocks change', () => {
  for (const zone of [null, 'Europe/London']) {
    const lesson = anEvent({ date: '2027-03-23', startTime: '16:00', rrule: 'FREQ=WEEKLY', zone });
    expect(shown([lesson], '2027-03-20', '2027-03-31')).toEqual(['2027-03-23 16:00', '2027-03-30 16:00']);
  }
});

test('case 9: every second Thursday keeps its step over New Year', () => {
  const bins = anEvent({ date: '2026-12-31', rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TH' });
  expect(shown([bins], '2027-01-01', '2027-01-20')).toEqual(['2027-01-14 all day']);
});

test('a series in another zone follows both zones’ clock changes', () => {
  const call = anEvent({ date: '2027-03-07', startTime: '19:30', rrule: 'FREQ=WEEKLY', zone: 'America/New_York' });
  expect(shown([call], '2027-03-01', '2027-03-29')).toEqual([
    '2027-03-08 00:30',
    '2027-03-14 23:30',
    '2027-03-21 23:30',
    '2027-03-29 00:30',
  ]);
  expect(shown([{ ...call, skippedDates: ['2027-03-07'] }], '2027-03-08', '2027-03-08')).toEqual([]);
});

test('an event covers its last day, unless it ends at midnight', () => {
  const party = anEvent({ date: '2027-03-10', startTime: '19:00', endDate: '2027-03-11', endTime: '01:00' });
  expect(shown([party], '2027-03-11', '2027-03-11')).toEqual(['2027-03-10 19:00']);
  expect(shown([{ ...party, endTime: '00:00' }], '2027-03-11', '2027-03-11')).toEqual([]);
});

test('a series skips school holidays and takes extra dates', () => {
  const halfTerm = anEvent({ date: '2027-02-15', endDate: '2027-02-19', schoolHoliday: true });
  const swimming = anEvent({
    date: '2027-02-09',
    startTime: '16:00',
    rrule: 'FREQ=WEEKLY',
    skipsHolidays: true,
    extraDates: ['2027-02-06'],
  });
  expect(shown([swimming, halfTerm], '2027-02-01', '2027-02-24')).toEqual([
    '2027-02-06 16:00',
    '2027-02-09 16:00',
    '2027-02-15 all day',
    '2027-02-23 16:00',
  ]);
  const next = nextOccurrence(swimming, '2027-02-10', '2028-02-10', { zone: 'UTC', holidays: holidaysOf([halfTerm]) });
  expect(next.startDate).toBe('2027-02-23');
});

test('an unreadable rule shows once, and an unknown zone is the board’s', () => {
  const restored = anEvent({ startTime: '09:00', rrule: 'FREQ=OFTEN', zone: 'Mars/Olympus' });
  expect(shown([restored], '2027-01-01', '2027-12-31')).toEqual(['2027-03-10 09:00']);
});

test.each([
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5',
  'FREQ=WEEKLY;BYSETPOS=3;COUNT=2',
  'FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=31',
])('%s never occurs', (rrule) => {
  expect(shown([anEvent({ rrule })], '2027-01-01', '2127-01-01')).toEqual([]);
});

test.each([
  ['FREQ=YEARLY', false, true],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1', false, true],
  ['FREQ=YEARLY;BYMONTH=3,9', true, false],
  ['FREQ=MONTHLY;INTERVAL=12', false, false],
  ['FREQ=MONTHLY', true, false],
  [null, false, false],
])('%s: routine %s, yearly %s', (rrule, routine, yearly) => {
  expect([isRoutine(anEvent({ rrule })), repeatsYearly(anEvent({ rrule }))]).toEqual([routine, yearly]);
});

const some = (item, maxLength = 3) =>
  fc.oneof(fc.constant([]), fc.uniqueArray(item, { minLength: 1, maxLength, selector: JSON.stringify }));
const signed = (most) => fc.integer({ min: -most, max: most }).filter(Boolean);
const weekday = fc.integer({ min: 0, max: 6 });
const every = some(
  weekday.map((day) => ({ weekday: day, nth: 0 })),
  5,
);
const nth = some(fc.record({ weekday, nth: signed(5) }));
const byMonth = some(fc.integer({ min: 1, max: 12 }));
const rules = fc
  .tuple(
    fc.oneof(
      fc.record({ freq: fc.constant('DAILY'), byDay: every }),
      fc.record({ freq: fc.constant('WEEKLY'), byDay: every, byMonth }),
      // rrule gives a day twice if two positions name it, and misreads positions beyond the matches.
      fc.record({
        freq: fc.constant('MONTHLY'),
        byDay: every.filter((days) => days.length > 0),
        bySetPos: some(signed(2)),
      }),
      fc.record({ freq: fc.constantFrom('MONTHLY', 'YEARLY'), byDay: nth, byMonth }),
      fc.record({ freq: fc.constantFrom('MONTHLY', 'YEARLY'), byMonthDay: some(signed(31)), byMonth, byDay: every }),
      fc.record({ freq: fc.constant('YEARLY'), byYearDay: some(signed(366)) }),
      fc.record({ freq: fc.constant('YEARLY'), byWeekNo: some(signed(51)), byDay: every }),
    ),
    fc.record({
      interval: fc.integer({ min: 1, max: 5 }),
      weekStart: weekday,
      count: fc.option(fc.integer({ min: 1, max: 200 }), { freq: 2 }),
    }),
  )
  .map(([parts, more]) => makeRule(parts.freq, { ...parts, ...more }));

test('rules give the same days as the rrule library, in any window', () => {
  const days = (max) => fc.integer({ min: 0, max });
  fc.assert(
    fc.property(rules, days(20_000), days(3000), days(800), (rule, start, wait, length) => {
      const text = formatRule(rule);
      const [from, to] = [start + wait - 30, start + wait + length];
      const theirs = new RRule({ ...RRule.parseString(text), dtstart: new Date(start * DAY_MS) }).between(
        new Date(from * DAY_MS),
        new Date(to * DAY_MS),
        true,
      );
      expect(parseRule(text)).toEqual(rule);
      expect(ruleDays(rule, start, from, to).map(fromDay)).toEqual(
        theirs.map((date) => date.toISOString().slice(0, 10)),
      );
    }),
    { seed: 5545, numRuns: 600 },
  );
});

test('BYSETPOS counts from the start of the first week, not from the first day', () => {
  const wednesday = toDay('2027-03-10');
  const days = ruleDays(parseRule('FREQ=WEEKLY;BYDAY=MO,WE,FR;BYSETPOS=2'), wednesday, wednesday, wednesday + 13);
  expect(days.map(weekdayOfDay)).toEqual([3, 3]);
});

test('cached offsets agree with Intl, and the next occurrence is the first of the window', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/New_York',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  fc.assert(
    fc.property(fc.integer({ min: 25e6, max: 32e6 }), zones, zones, rules, (instant, zone, own, rule) => {
      const { date, time } = wallClockAt(instant * 60_000, zone);
      expect(new Date(inZone(instant, 'UTC', zone) * 60_000).toISOString().slice(0, 16)).toBe(`${date}T${time}`);
      const event = anEvent({ date: addDays(date, -40), startTime: time, zone: own, rrule: formatRule(rule) });
      const window = [date, addDays(date, 365), { zone }];
      expect(nextOccurrence(event, ...window)).toEqual(occurrencesBetween([event], ...window)[0] ?? null);
    }),
    { seed: 2, numRuns: 200 },
  );
});
