import { aChore, aDinner, aDish } from '../test/kitchen';
import { aPerson } from '../test/records';
import { expectAccessible, expectTidy } from './support/audit';
import { SIZES, button, expect, goHome, test } from './support/board';

const people = [
  aPerson('Ana', 'pink'),
  aPerson('Leo', 'green'),
  aPerson('Maximiliana', 'blue'),
  aPerson('Dad', 'orange'),
];
const [ana, leo, max, dad] = people.map(({ id }) => id);

const family = {
  people,
  chores: [
    aChore('Brush teeth', [ana, leo, max], { icon: 'teeth', time: '07:30', takesTurns: false }),
    aChore('Make the bed', [ana, leo], { icon: 'bed', takesTurns: false }),
    aChore('Feed the cat', [leo, max, ana], { icon: 'cat', time: '18:00', stars: 2 }),
    aChore('Take out the bins and rinse the food box', [max], { icon: 'bins', time: '19:30', stars: 5 }),
    aChore('Wash the car', [dad], { icon: 'car', rrule: 'FREQ=WEEKLY;BYDAY=SA' }),
  ],
  rewards: [
    { id: ana, title: 'Ice cream', icon: 'iceCream', goal: 2 },
    { id: leo, title: 'A whole afternoon at the swimming pool', icon: 'swimming', goal: 12 },
  ],
  dishes: [
    aDish('Spaghetti bolognese', ['2 onions', 'Minced beef', '500 g spaghetti']),
    aDish('Fish pie', ['Cod', 'Potatoes', 'Milk']),
  ],
  dinners: [
    aDinner('2027-03-08', 'Chicken curry'),
    aDinner('2027-03-10', 'Spaghetti bolognese'),
    aDinner('2027-03-11', 'Fish pie'),
    aDinner('2027-03-13', 'Slow-roasted lamb with rosemary potatoes and minted peas'),
  ],
};

const VIEWS = Object.entries(SIZES).flatMap(([name, size]) => [
  { name: `${name} by day`, size, themeMode: 'day', text: '100%' },
  { name: `${name} by night with large text`, size, themeMode: 'night', text: '130%' },
]);

for (const { name, size, themeMode, text } of VIEWS) {
  test(`chores and dinners are tidy and accessible: ${name}`, async ({ page, open }) => {
    await page.setViewportSize(size);
    await page.addInitScript((fontSize) => {
      new MutationObserver(() => document.documentElement?.style.setProperty('font-size', fontSize)).observe(document, {
        childList: true,
      });
    }, text);
    await open({ ...family, settings: { themeMode } });
    async function visit(...names) {
      for (const control of names) await button(page, control).click();
      await expectTidy(page, names.join());
      await expectAccessible(page, names.join());
    }

    await expectTidy(page, 'Home');
    await button(page, /^Chores/).click();
    await expect(button(page, 'Set up chores')).toBeVisible();
    await visit();
    await page.getByRole('checkbox', { name: 'Brush teeth, Ana' }).click();
    await page.getByRole('checkbox', { name: 'Make the bed, Ana' }).press('Space');
    await expect(page.getByRole('dialog', { name: 'Well done, Ana!' })).toBeVisible();
    await visit();
    await visit('Hooray!');
    await visit('Set up chores');
    await visit(/^Reward for Leo/);
    await visit('Cancel', /^Edit Feed the cat/);
    await goHome(page);
    await button(page, /^Dinners/).click();
    await expect(button(page, 'Our dishes')).toBeVisible();
    await visit();
    await visit(/11 Mar: Fish pie/);
    await visit('Move');
    await visit('Close', 'Cancel', 'Add to shopping');
    await visit('Cancel', 'Our dishes');
    await visit(/^Edit Fish pie/);
  });
}
