import { aLesson } from '../test/family';
import { anEvent } from '../test/records';
import { expectAccessible } from './support/audit';
import { button, expect, goHome, tab, test } from './support/board';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const day = (page, date, holds = '') => button(page, new RegExp(` ${date} 2027, ${holds}`));

async function openMonth(page) {
  await button(page, /^Calendar/).click();
  await tab(page, 'Month').click();
}

async function startEvent(page, title) {
  await button(page, /^Upcoming/).click();
  await button(page, 'Add event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

async function dragLeft(page, target, distance) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('check 1: a fresh Home says “No events today”, and its invitations lead straight there', async ({
  page,
  open,
}) => {
  await open();
  await expect(page.getByText('No events today')).toBeVisible();
  await expectAccessible(page);
  for (const [invitation, there] of [
    ['Import a calendar', button(page, 'Choose a file')],
    ['Add a birthday', page.getByRole('radio', { name: 'Birthday', checked: true })],
    ['Choose family photos', button(page, 'Add photos')],
  ]) {
    await button(page, invitation).click();
    await expect(there).toBeVisible();
    await goHome(page);
  }
});

test('check 2: on 10 March a birthday on 22 March is first in Upcoming, in 12 days', async ({ page, open }) => {
  await open({ events: [anEvent({ date: '2027-04-01' })] });
  await startEvent(page, 'Nana');
  await radio(page, 'Birthday').click();
  await button(page, /^Date:/).click();
  await radio(page, '22').click();
  await button(page, 'Done').click();
  await button(page, 'Save').dblclick();
  await expect(button(page, /in \d+ days/)).toHaveText([/Nana.*in 12 days/, /Dentist/]);
  await page.reload();
  await expect(button(page, /^Upcoming. Nana – 12 days. Dentist/)).toBeVisible();
});

test('check 3: a yearly event on 1 March counts to next year', async ({ page, open }) => {
  await open();
  await startEvent(page, 'Anniversary');
  await button(page, /^Date:/).click();
  await button(page, / 1 March 2027/).click();
  await page.getByRole('switch', { name: 'Repeats yearly' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Anniversary/)).toHaveText(/1 March 2028.*in 357 days/);
});

test('check 7: an event deleted in Month loses its dot, and leaves Home and Upcoming', async ({ page, open }) => {
  await open({ events: [anEvent({ date: '2027-03-12' })] });
  await openMonth(page);
  const marks = () => day(page, '12 March').locator('div > div').count();
  await expect.poll(marks).toBeGreaterThan(0);
  await day(page, '12 March', '1 event').click();
  await button(page, 'Delete Dentist').click();
  await button(page, 'Delete').click();
  await expect.poll(marks).toBe(0);
  await tab(page, 'Upcoming').click();
  await expect(page.getByText('Nothing in the next year')).toBeVisible();
  await goHome(page);
  await expect(button(page, /^Upcoming. Nothing/)).toBeVisible();
});

test('one lesson of a weekly series moves, and the others stay', async ({ page, open }) => {
  await open({ events: [aLesson()] });
  await openMonth(page);
  await day(page, '16 March').click();
  await button(page, /^Swimming/).click();
  await button(page, /^Date:/).click();
  await button(page, / 18 March 2027$/).click();
  await button(page, /^Start time/).click();
  await radio(page, '17').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, /^Only this one/).click();
  await expect(day(page, '16 March', 'no events')).toBeVisible();
  await page.reload();
  await openMonth(page);
  await expect(button(page, /2027, 1 event/)).toHaveText(['2', '9', '18', '23', '30']);
  await day(page, '18 March').click();
  await expect(button(page, 'Swimming 17:00 – 17:45')).toBeVisible();
});

test('a swipe on a row asks to delete it, and one on the grid turns the page', async ({ page, open }) => {
  await open({ events: [anEvent({})] });
  await openMonth(page);
  await dragLeft(page, button(page, /^Dentist/), 200);
  await expect(page.getByRole('dialog', { name: 'Delete “Dentist”?' })).toBeVisible();
  await button(page, 'Cancel').click();
  await dragLeft(page, day(page, '13 March'), 300);
  await expect(page.getByText('April 2027')).toBeVisible();
});
