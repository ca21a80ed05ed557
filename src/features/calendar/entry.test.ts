import { anEvent } from '../../../test/records';
import { occurrencesBetween } from '../../domain/calendar/occurrences';
import { Wording } from '../../i18n/wording';
import { entryOf } from './entry';

test.each([
  ['2027-03-14', '2027-03-12', '18:00 – Sun 14 Mar 00:00'],
  ['2027-03-15', '2027-03-13', 'Until Mon 15 Mar 00:00'],
  ['2027-03-14', '2027-03-13', 'Until 00:00'],
  ['2027-03-13', '2027-03-12', '18:00 – 00:00'],
])('from 18:00 on 12 March until %s begins, seen on %s', (endDate, day, when) => {
  const event = anEvent({ date: '2027-03-12', startTime: '18:00', endDate, endTime: '00:00' });
  const [one] = occurrencesBetween([event], day, day, { zone: 'UTC' });
  expect(entryOf(one, day, new Wording('en-GB', true), []).when).toBe(when);
});
