import { newId } from '../src/domain/ids';
import { TABLES } from '../src/domain/records/tables';

/** A whole record from the fields that a test cares about. */
export const aRecord = (table, fields) => ({
  id: newId(),
  ...Object.fromEntries(Object.entries(TABLES[table].fields).map(([name, field]) => [name, field.fallback])),
  ...fields,
});

export const anEvent = (fields) =>
  aRecord('events', {
    title: 'Dentist',
    date: '2027-03-10',
    allDay: !fields.startTime,
    color: 'blue',
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  });

let position = 0;

export const anItem = (text, fields = {}) =>
  aRecord('listItems', { list: 'shopping', text, quantity: 1, position: position++, createdAt: 0, ...fields });

export const aPerson = (name, color = 'blue') =>
  aRecord('people', { name, initial: name[0], color, position: position++ });

export const aNote = (text, fields = {}) => aRecord('notes', { text, color: 'gold', updatedAt: position++, ...fields });
