import { aPerson, anEvent } from '../test/records';
import { button, expect, goHome, tab, test } from './support/board';
import { scan } from './support/qr';

const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });
const press = async (page, ...names) => {
  for (const name of names) await button(page, name).click();
};

/** Monday to Sunday. Wednesday is a school holiday, so Ana's turn with the school bags waits until Thursday. */
const WEEK = [
  { day: 8, dinner: 'Bolognese', cat: 'Ana', bags: 'Ana' },
  { day: 9, dinner: 'Fish pie', cat: 'Leo', bags: 'Leo' },
  { day: 10, dinner: 'Leftovers', cat: 'Ana' },
  { day: 11, dinner: 'Omelette', cat: 'Leo', bags: 'Ana' },
  { day: 12, dinner: 'Pizza', cat: 'Ana', bags: 'Leo' },
  { day: 13, dinner: 'Eating out', cat: 'Leo' },
  { day: 14, dinner: 'Roast chicken', cat: 'Ana' },
];

test('one family’s week: plan dinners, shop from the code, take turns and skip a holiday', async ({ page, open }) => {
  await open({
    now: '2027-03-08T08:00:00Z',
    people: [aPerson('Ana', 'pink'), aPerson('Leo', 'green')],
    events: [anEvent({ title: 'Training day', date: '2027-03-10', schoolHoliday: true })],
  });
  await expect(button(page, /^(Chores|Dinners)/)).toHaveCount(0);

  async function wakeOn(day) {
    await goHome(page);
    await page.clock.setSystemTime(new Date(Date.UTC(2027, 2, day, 8)));
    await page.clock.fastForward(60_000);
  }

  await test.step('plan the dinners', async () => {
    await press(page, /^Shopping/);
    await press(page, 'Milk');
    await tab(page, 'Dinners').click();
    await press(page, 'Our dishes');
    for (const [name, ingredients] of [
      ['Bolognese', '2 onions\n500 g mince\nOlive oil'],
      ['Fish pie', 'Cod\nOnions\nmilk\nCrème fraîche'],
    ]) {
      await press(page, 'Add dish');
      await textbox(page, 'Name').fill(name);
      await textbox(page, 'Ingredients').fill(ingredients);
      await press(page, 'Save');
    }
    await press(page, 'Back');
    for (const [index, { day, dinner }] of WEEK.entries()) {
      await press(page, new RegExp(` ${day} Mar: Plan dinner`));
      if (index < 2) await button(page.getByRole('dialog'), dinner).click();
      else {
        await textbox(page, 'Dinner').fill(dinner);
        await page.keyboard.press('Enter');
      }
      await expect(button(page, new RegExp(` ${day} Mar: ${dinner}`))).toBeVisible();
    }
  });

  await test.step('shop from the code', async () => {
    await press(page, 'Add to shopping');
    await checkbox(page, 'Olive oil').click();
    await press(page, 'Add 6 items');
    await expect(page.getByText('Added 6 items to Shopping')).toBeVisible();
    await tab(page, 'Lists').click();
    await page.clock.runFor(10_000);
    await press(page, 'Show QR code');
    const [, ...lines] = (await scan(page)).split('\n');
    expect(lines.map((line) => line.toLowerCase()).sort()).toEqual([
      '• 500 g mince',
      '• cod',
      '• crème fraîche',
      '• milk ×2',
      '• onions ×3',
    ]);
    await press(page, 'Tick everything sent');
    await expect(checkbox(page, 'Milk ×2')).toBeChecked();
  });

  await test.step('set up the chores', async () => {
    await tab(page, 'Chores').click();
    await press(page, 'Set up chores');
    for (const picture of ['Feed the cat', 'Pack school bag']) {
      await press(page, 'Add chore');
      await page.getByRole('radio', { name: picture }).click();
      await checkbox(page, 'Ana').click();
      await checkbox(page, 'Leo').click();
      if (picture === 'Pack school bag') {
        await press(page, 'Repeat: Every day');
        await page.getByRole('radio', { name: 'Weekly' }).click();
        for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday']) await checkbox(page, day).click();
        await press(page, 'Done');
        await page.getByRole('switch', { name: 'Skip school holidays' }).click();
      }
      await press(page, 'Save');
    }
    await press(page, /^Reward for Ana/);
    await page.getByRole('radio', { name: 'Ice cream' }).click();
    await expect(page.getByText('Ana can earn 6 stars in a week.')).toBeVisible();
    await press(page, 'Increase Stars needed', 'Save');
    await expect(button(page, 'Reward for Ana: Ice cream · 6 stars')).toBeVisible();
  });

  for (const { day, dinner, cat, bags } of WEEK) {
    await test.step(`${day} March`, async () => {
      await wakeOn(day);
      await expect(button(page, `Dinners. Tonight: ${dinner}`)).toBeVisible();
      await press(page, /^Chores \w+: 0 of/);
      const duties = [`Feed the cat, ${cat}`, ...(bags ? [`Pack school bag, ${bags}`] : [])];
      await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(duties.length);
      for (const duty of duties) await checkbox(page, duty).click();
      if (day === 14) {
        await expect(page.getByRole('dialog', { name: 'Well done, Ana!' })).toContainText('Ice cream');
        await press(page, 'Hooray!');
      }
      await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(duties.length);
    });
  }

  await test.step('the next Monday starts afresh', async () => {
    await wakeOn(15);
    await page.reload();
    await press(page, 'Chores Ana: 0 of 1 done Leo: 0 of 1 done');
    await expect(page.getByRole('group', { name: 'Ana’s chores' })).toContainText(
      /0 of 6.*Pack school bag.*Last week: 6 stars/,
    );
    await expect(page.getByRole('group', { name: 'Leo’s chores' })).toContainText(/Feed the cat.*Last week: 5 stars/);
  });
});
