import { aFamily } from '../../test/family';
import { aNote, aPerson, aRecord, anItem } from '../../test/records';
import { many } from '../random';

function household(items: number, notes: number, chores: number, dishes: number, guests: number) {
  const { people, events } = aFamily({ crowded: guests > 0 });
  const chore = { icon: 'star', date: '2027-03-01', rrule: 'FREQ=DAILY', stars: 1 };
  return {
    events,
    people: [...people, ...many(guests, (index) => aPerson(`Guest ${index}`))],
    listItems: ['shopping', 'todo'].flatMap((list) => many(items, (index) => anItem(`Thing ${index}`, { list }))),
    notes: many(notes, (index) => aNote(`Note ${index}`, { pinned: index < 2 })),
    chores: many(chores, (position) =>
      aRecord('chores', { ...chore, title: `Chore ${position}`, people: [people[position % 4].id], position }),
    ),
    dishes: many(dishes, (index) => aRecord('dishes', { name: `Dish ${index}`, ingredients: ['Milk', '2 onions'] })),
  };
}

/** Random taps would never fill a list, so some boards start one short of their limits. */
export const BOARDS = {
  usual: () => household(5, 3, 4, 3, 0),
  'nearly full': () => household(199, 199, 59, 199, 7),
  empty: () => ({}),
};
