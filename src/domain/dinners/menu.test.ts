import { daysToMoveTo } from './menu';

test.each([
  ['tonight', '2027-03-10', '2027-03-08', '2027-03-11', '2027-03-17'],
  ['last week', '2027-03-02', '2027-03-01', '2027-03-10', '2027-03-16'],
  ['a later Monday', '2027-03-22', '2027-03-22', '2027-03-21', '2027-03-28'],
  ['a later Sunday', '2027-03-28', '2027-03-22', '2027-03-22', '2027-03-29'],
  ['the last day that can be planned', '2027-04-11', '2027-04-05', '2027-04-05', '2027-04-10'],
])('on Wednesday 10 March, the dinner of %s can move within reach', (_, date, weekFrom, first, last) => {
  const days = daysToMoveTo(date, weekFrom, '2027-03-10', 1);
  expect([days[0], days.at(-1), days.includes(date)]).toEqual([first, last, false]);
});
