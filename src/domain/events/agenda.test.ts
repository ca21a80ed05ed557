import fc from 'fast-check';
import { SEEDED, someDate, someZone } from '../../../test/arbitraryDates';
import { aBirthday, aLesson } from '../../../test/family';
import { anEvent } from '../../../test/records';
import { isRoutine, occurrencesBetween } from '../calendar/occurrences';
import { addDays, daysBetween, isDate, partsOf } from '../dates';
import { ageOn, countdowns, isOver, upcoming } from './agenda';
import { birthdayFields } from './birthday';

const around = { zone: 'Europe/London' };
const titles = (events, today = '2027-03-10') =>
  countdowns(events, today, around, (id) => events.find((event) => event.id === id)).map(({ event }) => event.title);

test('in every zone a birthday’s count and age are those of the spec', () => {
  const born = fc.oneof(someDate('1930-01-01', '2019-12-31'), fc.constant('2016-02-29'));
  const property = fc.property(born, someDate(), someZone, (birth, today, zone) => {
    const { year, month, day } = partsOf(birth);
    const inYear = (when) => (isDate(`${when}${birth.slice(4)}`) ? `${when}${birth.slice(4)}` : `${when}-02-28`);
    const next = [partsOf(today).year, partsOf(today).year + 1].map(inYear).find((date) => date >= today);
    const rows = upcoming([aBirthday('Gran', birth, birthdayFields(day, month, year))], today, { zone });
    expect(rows.map((one) => [one.startDate, ageOn(one)])).toEqual([[next, partsOf(next).year - year]]);
    expect(daysBetween(today, next)).toBeLessThanOrEqual(365);
  });
  fc.assert(property, SEEDED);
});

test('the countdowns are Upcoming’s first five after today, less routines', () => {
  const event = fc.record({
    date: someDate('2026-01-01', '2028-06-01'),
    rrule: fc.constantFrom(null, null, 'FREQ=YEARLY', 'FREQ=WEEKLY', 'FREQ=MONTHLY;INTERVAL=12'),
    startTime: fc.constantFrom(null, '00:30', '23:30'),
    zone: fc.option(someZone),
  });
  const property = fc.property(fc.array(event, { maxLength: 60, size: 'max' }), someZone, (fields, zone) => {
    const events = fields.map(anEvent);
    const rows = upcoming(events, '2027-03-10', { zone }).filter(
      (one) => one.startDate > '2027-03-10' && !isRoutine(one.event),
    );
    expect(countdowns(events, '2027-03-10', { zone }, () => undefined)).toEqual(rows.slice(0, 5));
  });
  fc.assert(property, SEEDED);
});

test('a pinned event keeps its place, be it years off or a routine', () => {
  const near = [1, 2, 3, 4, 5].map((days) => anEvent({ title: `+${days}`, date: addDays('2027-03-10', days) }));
  const pinned = [
    anEvent({ title: 'Wedding', date: '2029-06-01', pinned: true }),
    aLesson({ date: '2027-03-03', pinned: true }),
  ];
  expect(titles([...near, ...pinned])).toEqual(['+1', '+2', '+3', 'Swimming', 'Wedding']);
});

test('a moved lesson is no more a countdown than its series', () => {
  const series = aLesson();
  expect(titles([series, anEvent({ date: '2027-03-17', seriesId: series.id })])).toEqual([]);
});

test.each([
  [{ startTime: '09:00', endTime: '10:00' }, '09:59', '10:00'],
  [{ startTime: '09:30' }, '10:29', '10:30'],
  [{ startTime: '09:00', endTime: '09:00' }, '09:00', '09:01'],
  [{ date: '2027-03-09', endDate: '2027-03-10', startTime: '19:00', endTime: '01:00' }, '00:59', '01:00'],
  [{ endDate: '2027-03-11', startTime: '19:00', endTime: '00:00' }, '23:59', null],
  [{}, '23:59', null],
])('%j is still on at %s, and over at %s', (fields, on, over) => {
  const [one] = occurrencesBetween([anEvent(fields)], '2027-03-10', '2027-03-10', around);
  expect(isOver(one, '2027-03-10', on)).toBe(false);
  if (over) expect(isOver(one, '2027-03-10', over)).toBe(true);
});
