import { openApp, press, screen, tap, wait } from '../../test/app';
import { aFamily } from '../../test/family';
import { aChore, aDinner } from '../../test/kitchen';
import { aNote, anItem } from '../../test/records';

const drawn = () => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');

/** A view has new props exactly when the component that makes it has rendered again. */
async function redrawnBy(job) {
  const before = new Set(drawn().map(({ props }) => props));
  await job();
  const views = drawn().filter(({ props }) => !before.has(props));
  return { count: views.length, texts: views.filter(({ type }) => type === 'Text').map(({ children }) => children[0]) };
}

function openFullBoard() {
  const { people, events } = aFamily();
  const listItems = ['Milk', 'Tea', 'Jam'].map((text) => anItem(text));
  const chores = [aChore('Feed the cat', [people[0].id])];
  const rest = { notes: [aNote('Hello', { pinned: true })], dinners: [aDinner('2027-03-10', 'Soup')] };
  return openApp({ records: { people, events, listItems, chores, ...rest }, settings: { use24h: true } });
}

test('a minute on Home redraws the clock as it turns, and nothing before that', async () => {
  await openFullBoard();
  expect(await redrawnBy(() => wait(59_000))).toEqual({ count: 0, texts: [] });
  expect(await redrawnBy(() => wait(1000))).toEqual({ count: 2, texts: ['12:01'] });
});

test('a second of a running timer redraws only its digits', async () => {
  await openFullBoard();
  await press(/^Timer/);
  await press('5 min');
  await tap('tab', 'Home');
  await wait(1000);
  expect((await redrawnBy(() => wait(1000))).texts).toEqual([expect.stringMatching(/^4:5\d$/)]);
});

test('a tick redraws only its row, and a key only the row that it raises', async () => {
  await openFullBoard();
  await press(/^Shopping/);
  await tap('checkbox', 'Jam ×1');
  await wait(1000);
  expect((await redrawnBy(() => tap('checkbox', 'Tea ×1'))).texts).toEqual(['Tea ×1']);
  await wait(1000);
  expect((await redrawnBy(() => press('Milk'))).texts).toEqual(['Milk ×2']);
});
