import fc from 'fast-check';
import { SEEDED, someDate } from '../../../test/arbitraryDates';
import { describeRule } from '../../i18n/en/repeats';
import { Wording } from '../../i18n/wording';
import { parseRule, ruleDays } from '../calendar/rule';
import { fromDay, toDay } from '../dates';
import { landingsFor, newRepeat, patternOf, reanchored, repeatOf, ruleFor, yearlyRule } from './repeats';

const firstDays = (rrule, start, count) =>
  ruleDays(parseRule(rrule), toDay(start), toDay(start), toDay(start) + 4000, count).map(fromDay);

test('a repeat begins on its start, reads back from its rule, and follows the start when it moves', () => {
  const frequency = fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY');
  const property = fc.property(
    frequency,
    fc.integer({ min: 1, max: 4 }),
    fc.nat(),
    someDate(),
    someDate(),
    (freq, interval, pick, start, moved) => {
      const landings = landingsFor(start);
      const rrule = ruleFor({ ...newRepeat(freq, start), interval, landing: landings[pick % landings.length] }, start);
      expect(firstDays(rrule, start, 1)).toEqual([start]);
      expect(patternOf(ruleFor(repeatOf(rrule, start), start), start)).toBe(patternOf(rrule, start));
      expect(firstDays(reanchored(rrule, start, moved), moved, 1)).toEqual([moved]);
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});

test('a date that a month lacks falls on its last day', () => {
  const monthly = (start) => firstDays(ruleFor(newRepeat('MONTHLY', start), start), start, 3);
  expect(monthly('2027-01-30')).toEqual(['2027-01-30', '2027-02-28', '2027-03-30']);
  expect(monthly('2027-01-31')).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  expect(firstDays(yearlyRule('2028-02-29'), '2028-02-29', 2)).toEqual(['2028-02-29', '2029-02-28']);
});

test.each(['FREQ=WEEKLY;BYDAY=MO,TH', 'FREQ=WEEKLY;BYDAY=MO', 'FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=1', 'nonsense', null])(
  '%s stays as it is when the start moves from a Wednesday',
  (rrule) => expect(reanchored(rrule, '2027-03-10', '2027-03-13')).toBe(rrule),
);

test.each([
  [null, 'Does not repeat'],
  ['FREQ=SOMETIMES', 'Does not repeat'],
  ['FREQ=DAILY;INTERVAL=3', 'Every 3 days'],
  ['FREQ=WEEKLY;COUNT=10', 'Every Wednesday, 10 times'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TH,MO;UNTIL=20270605',
    'Every 2 weeks on Monday, Thursday and Sunday, until 5 June 2027',
  ],
  ['FREQ=MONTHLY', 'Every month on the 10th'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,12,22,-1', 'Every month on the 1st, the 12th, the 22nd and the last day'],
  ['FREQ=MONTHLY;BYDAY=2TU', 'Every month on the second Tuesday'],
  ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
  ['FREQ=YEARLY', 'Every year on 10 March'],
  ['FREQ=YEARLY;BYMONTH=5;BYDAY=2SU', 'Every year on the second Sunday in May'],
  ['FREQ=YEARLY;BYWEEKNO=20', 'Every year on set days'],
])('%s reads “%s”', (rrule, sentence) =>
  expect(describeRule(rrule, '2027-03-10', new Wording('en-GB', true))).toBe(sentence),
);
