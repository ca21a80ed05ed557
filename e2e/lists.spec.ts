import { anItem } from '../test/records';
import { expectTidy } from './support/audit';
import { SIZES, button, expect, test } from './support/board';

const shopping = (page) => button(page, /^Shopping/).click();

test('check 1: a fresh Home has empty list tiles', async ({ page, open }) => {
  await open();
  await expect(button(page, /^Shopping: Nothing to buy/)).toBeVisible();
  await expect(button(page, /^To-Do: Nothing to do/)).toBeVisible();
});

test('check 4: the Milk key raises an open “Milk ×1” and adds no duplicate', async ({ page, open }) => {
  await open();
  await shopping(page);
  await page.getByRole('textbox', { name: 'Add item' }).fill('Milk');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Milk ×1');
  await button(page, 'Milk').click();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Milk ×2');
});

test('check 5: an added and a deleted key are both so after a restart', async ({ page, open }) => {
  await open();
  await shopping(page);
  await button(page, 'Edit keys').click();
  await page.getByRole('textbox', { name: 'New key' }).fill('Oat milk');
  await page.keyboard.press('Enter');
  await button(page, 'Delete Eggs').click();
  await expect(button(page, 'Delete Eggs')).toBeHidden();
  await page.reload();
  await shopping(page);
  await expect(button(page, 'Oat milk')).toBeVisible();
  await expect(button(page, 'Eggs')).toBeHidden();
});

test('check 6: Send gives a title and only the open items', async ({ page, open }) => {
  await page.addInitScript(() => delete Navigator.prototype.share);
  await open({ listItems: [anItem('Milk', { quantity: 2 }), anItem('Eggs', { done: true }), anItem('Tea')] });
  await shopping(page);
  await button(page, 'Send').click();
  expect(await page.getByText(/^Shopping list/).textContent()).toBe('Shopping list\n• Milk ×2\n• Tea');
  await button(page, 'Copy').click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
});

test('ten rapid taps on one key give one row of ten', async ({ page, open }) => {
  await open();
  await shopping(page);
  await button(page, 'Milk').click({ clickCount: 10 });
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Milk ×10');
});

test('items typed faster than a slow tablet stores them stay apart', async ({ page, context, open }) => {
  await open();
  await shopping(page);
  await page.getByRole('textbox', { name: 'Add item' }).focus();
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await page.keyboard.type('milk\neggs\njam\ntea\n');
  await expect(page.getByRole('checkbox')).toHaveText(['milk ×1', 'eggs ×1', 'jam ×1', 'tea ×1']);
});

test('pasting the share text gives back the same list', async ({ page, open }) => {
  await open();
  await shopping(page);
  await page.getByRole('textbox', { name: 'Add item' }).focus();
  await page.keyboard.insertText('Shopping list\r\n• Milk ×2\r\n• 2 for 1 crisps');
  await expect(page.getByRole('checkbox')).toHaveText(['Milk ×2', '2 for 1 crisps ×1']);
  await expect(page.getByRole('textbox', { name: 'Add item' })).toBeEmpty();
});

for (const [name, size] of Object.entries(SIZES)) {
  test(`Lists and the Shortcut Editor fit the ${name} screen`, async ({ page, open }) => {
    await page.setViewportSize(size);
    await open({
      listItems: Array.from({ length: 200 }, (_, index) => anItem(`Something long and hard to find ${index}`)),
    });
    await shopping(page);
    await button(page, 'Milk').click();
    await expect(page.getByText('List is full – clear done items')).toBeVisible();
    await expectTidy(page);
    await button(page, 'Edit keys').click();
    await button(page, 'Edit Milk').click();
    await expectTidy(page);
  });
}

test('a double tap on “Clear done” does not reach the Undo that appears under it', async ({ page, open }) => {
  await page.setViewportSize(SIZES.phone);
  await open({ listItems: [anItem('Post the letter', { list: 'todo', done: true })] });
  await button(page, /^To-Do/).click();
  await expect(page.getByRole('checkbox')).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await button(page, 'Clear done').click();
  const { x, y, width, height } = await button(page, 'Undo').boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
  await expect(page.getByText('Nothing to do')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('checkbox')).toBeVisible();
});

test('a long list that changes under another page still draws only a screenful', async ({ page, open }) => {
  const listItems = Array.from({ length: 150 }, (_, index) => anItem(`Thing ${index}`));
  await open({ listItems });
  await shopping(page);
  await button(page, 'Aisles').click();
  await page.getByRole('switch', { name: 'Group by aisle' }).click();
  await expect(page.getByRole('switch', { name: 'Group by aisle' })).toBeChecked();
  await page.waitForTimeout(500);
  expect(await page.locator('[role=checkbox]').count()).toBeLessThan(40);
});
