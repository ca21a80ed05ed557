import fc from 'fast-check';
import { SEEDED, someDate, someZone } from '../../test/arbitraryDates';
import { DAY_MS, addDays, addMonths, daysBetween, fromDay, isDate, isWithin, minutesOf } from './dates';
import { monthGrid, partsOf, startOfWeek, timeOf, toDay, weekdayOf } from './dates';
import { wallClockAt } from './zones';

const holds = (...parts) => fc.assert(fc.property(...parts), SEEDED);
const anyDate = someDate('0001-02-01', '9990-01-01');
const weekday = fc.integer({ min: 0, max: 6 });
const minutes = fc.integer({ min: 0, max: 1439 });

test('day numbers and weekdays agree with the engine’s own calendar', () =>
  holds(anyDate, (date) => {
    const reference = new Date(`${date}T00:00:00Z`);
    expect([toDay(date), weekdayOf(date)]).toEqual([reference.getTime() / DAY_MS, reference.getUTCDay()]);
    expect(fromDay(toDay(date))).toBe(date);
  }));

test('adding days and counting them undo each other, and dates sort as text', () =>
  holds(anyDate, fc.integer({ min: 1, max: 3000 }), (date, days) => {
    const later = addDays(date, days);
    expect([daysBetween(date, later), isDate(later), later > date]).toEqual([days, true, true]);
  }));

test('adding months keeps the day, or takes the last of a shorter month', () =>
  holds(someDate(), fc.integer({ min: -60, max: 60 }), (date, months) => {
    const [from, to] = [partsOf(date), partsOf(addMonths(date, months))];
    expect((to.year - from.year) * 12 + to.month - from.month + 0).toBe(months + 0);
    const isLast = addDays(addMonths(date, months), 1).endsWith('-01');
    expect(to.day === from.day || (to.day < from.day && isLast)).toBe(true);
  }));

test('a month’s grid is whole weeks, each with a day of that month', () =>
  holds(someDate(), weekday, (date, weekStart) => {
    const grid = monthGrid(date, weekStart);
    const month = date.slice(0, 7);
    expect([grid.length % 7, weekdayOf(grid[0])]).toEqual([0, weekStart]);
    expect([grid[6].slice(0, 7), grid.at(-7).slice(0, 7)]).toEqual([month, month]);
    expect(addDays(grid.at(-1), 1).slice(0, 7)).not.toBe(month);
    expect(grid).toContain(startOfWeek(date, weekStart));
  }));

test('in every zone the date moves on by one day at a time, through clock changes', () =>
  holds(someDate(), minutes, someZone, (date, minute, zone) => {
    const instant = toDay(date) * DAY_MS + minute * 60_000;
    const [now, soon] = [wallClockAt(instant, zone), wallClockAt(instant + 3 * 3_600_000, zone)];
    expect(now.date).toBe(new Date(instant).toLocaleDateString('sv', { timeZone: zone }));
    expect(daysBetween(now.date, soon.date)).toBe(soon.time < now.time ? 1 : 0);
  }));

test('every time lies in a window or in its opposite, unless the window is empty', () =>
  holds(minutes, minutes, minutes, (...three) => {
    const [time, start, end] = three.map(timeOf);
    expect(minutesOf(time)).toBe(three[0]);
    expect(isWithin(time, start, end) !== isWithin(time, end, start)).toBe(start !== end);
  }));

test.each(['2027-02-29', '2100-02-29', '2027-04-31', '2027-13-01', '2027-3-1', ''])('“%s” is not a date', (text) =>
  expect(isDate(text)).toBe(false),
);
