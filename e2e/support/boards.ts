import { aFamily } from '../../test/family';
import { aChore, aDinner, aDish } from '../../test/kitchen';
import { aNote, aRecord, anItem } from '../../test/records';
import { aTimer } from '../../test/timers';

const LONG = 'Something with a name that goes on for sixty whole letters';
const SHOPPING = ['Milk', 'Eggs', 'Tomatoes', 'Washing-up liquid', 'Bananas', 'Pasta'];
const TO_DO = ['Call the plumber', 'Return books', 'Water the plants'];
const many = (length, make) => Array.from({ length }, (_, index) => make(index));

/** A family that uses everything, on Wednesday 10 March 2027. `overfull` gives each part more than fits. */
export function aBoard({ overfull = false } = {}) {
  const { people, events } = aFamily({ crowded: overfull });
  const [mum, jack, ava, leo] = people.map(({ id }) => id);
  const board = {
    people,
    events,
    listItems: [
      ...SHOPPING.map((text, index) => anItem(text, { quantity: [2, 1, 6][index] ?? 1 })),
      ...TO_DO.map((text) => anItem(text, { list: 'todo' })),
    ],
    notes: [],
    timers: [aTimer(1500, { label: 'Pasta' })],
    chores: [
      aChore('Brush teeth', [ava, leo, jack], { icon: 'teeth', time: '07:30', takesTurns: false }),
      aChore('Make the bed', [ava, leo], { icon: 'bed', stars: 2, takesTurns: false }),
      aChore('Feed the cat', [leo, jack, ava], { icon: 'cat', time: '18:00', stars: 2 }),
      aChore('Take out the bins and rinse the food box', [mum], { icon: 'bins', time: '19:30', stars: 5 }),
    ],
    rewards: [
      { id: ava, title: 'Ice cream', icon: 'iceCream', goal: 2 },
      { id: leo, title: 'A whole afternoon at the swimming pool', icon: 'swimming', goal: 12 },
    ],
    dishes: [aDish('Spaghetti bolognese', ['2 onions', 'Minced beef']), aDish('Fish pie', ['Cod', 'Potatoes', 'Milk'])],
    dinners: [
      aDinner('2027-03-10', overfull ? 'Slow-roasted lamb with rosemary potatoes and minted peas' : 'Chicken curry'),
      aDinner('2027-03-11', 'Fish pie'),
    ],
  };
  if (overfull) {
    // Its reminder falls due at 21:00 today.
    events.push({ ...events.at(-1), id: 'reminded', date: '2027-03-11', reminder: 1440 });
    board.listItems.push(
      ...many(40, (index) => anItem(`${index} ${LONG}`.slice(0, 60), { list: index % 2 ? 'todo' : 'shopping' })),
    );
    board.shortcutKeys = many(24, (index) =>
      aRecord('shortcutKeys', { label: `Wholemeal muffins ${index}`, position: 24 + index }),
    );
    board.notes = ['W'.repeat(500), 'line\n'.repeat(90), 'שלום 👨‍👩‍👧', LONG].map((text) => aNote(text, { pinned: true }));
    board.timers.push(aTimer(35_999, { label: 'W'.repeat(30) }), aTimer(3600));
  }
  board.notes.push(
    aNote('Grandma arrives at 4', { pinned: true, color: 'pink' }),
    aNote('Spare key is with Mrs Patel next door', { pinned: true }),
  );
  return board;
}
