import { aRecord } from './records';

let position = 0;

/** A daily chore, taken in turns by the people with these ids. */
export const aChore = (title, people, fields = {}) =>
  aRecord('chores', {
    title,
    icon: 'other',
    date: '2027-03-08',
    rrule: 'FREQ=DAILY',
    stars: 1,
    people,
    takesTurns: true,
    position: position++,
    ...fields,
  });

export const aDish = (name, ingredients = []) => aRecord('dishes', { name, ingredients });

export const aDinner = (date, name, fields = {}) =>
  aRecord('dinners', { id: date, name, position: position++, ...fields });
