import { button, expect, homeShows, tab, test } from './support/board';
import { aBoard } from './support/boards';

/** Presses Tab until the control has the focus, which must then show. */
async function tabTo(page, control) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
  await expect(control).toHaveCSS('outline-width', '3px');
}

async function use(page, control, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

test('an event is added with the keyboard alone, and the focus is never lost', async ({ page, open }) => {
  await open();
  await use(page, button(page, /^Calendar/));
  await expect(page.locator(':focus').getByRole('heading', { name: 'Calendar' })).toBeVisible();
  await use(page, tab(page, 'Today'), 'ArrowLeft');
  await page.keyboard.press('Space');
  await expect(tab(page, 'Month')).toHaveAttribute('aria-selected', 'true');

  await use(page, button(page, 'Add event'));
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Concert');
  await use(page, page.getByRole('radio', { name: 'Blue' }), 'ArrowRight');
  await expect(page.getByRole('radio', { name: 'Purple' })).toBeChecked();
  await use(page, page.getByRole('switch', { name: 'Repeats yearly' }), 'Space');

  await use(page, button(page, /^Date:/));
  const dialog = page.getByRole('dialog', { name: 'Date' });
  await expect(dialog).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(dialog, 'Today')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(dialog.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(button(page, /^Date:/)).toBeFocused();

  await page.keyboard.press('Escape');
  await use(page, button(page, 'Keep editing'));
  await expect(button(page, /^Date:/)).toBeFocused();
  await use(page, button(page, 'Save'));
  await expect(button(page, 'Add event')).toBeFocused();
  await page.keyboard.press('Escape');
  await homeShows(page);
  await expect(button(page, /^Calendar/)).toHaveAccessibleName(/^Calendar Today .*Concert/);
});

test('a row’s detail is its description, and a message lands in a live region that was already there', async ({
  page,
  open,
}) => {
  await open();
  await button(page, 'Settings').click();
  await expect(button(page, 'Export calendar')).toHaveAccessibleDescription('An .ics file for other calendar apps');
  const region = await page.locator('[aria-live]:empty').elementHandle();
  await button(page, 'Export calendar').click();
  await expect.poll(() => region.textContent()).toBe('There are no events to export yet.');
});

test('stars fly for a reward, unless the device asks for less motion', async ({ page, open }) => {
  await open(aBoard());
  await button(page, /^Chores/).click();
  await page.getByRole('checkbox', { name: 'Make the bed, Ava' }).click();
  const pictures = () => page.getByRole('dialog', { name: 'Well done, Ava!' }).locator('svg').count();
  await expect.poll(pictures).toBeGreaterThan(20);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(pictures).toBe(2);
});
