import { NIGHT } from '../src/ui/palette';
import { aNote } from '../test/records';
import { button, expect, test } from './support/board';

const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

const groundOf = (locator) =>
  locator.evaluate((element) => {
    while (getComputedStyle(element).backgroundColor === 'rgba(0, 0, 0, 0)') element = element.parentElement;
    return getComputedStyle(element).backgroundColor;
  });

test('check 11: with night from 21:00 to 07:00, Notes is dark at 22:00', async ({ page, open }) => {
  await open({
    now: '2027-03-10T22:00:00Z',
    settings: { themeMode: 'auto', nightStart: '21:00', nightEnd: '07:00' },
    notes: [aNote('Bins out', { color: 'green' })],
  });
  await button(page, /^Notes/).click();
  expect(await groundOf(page.getByRole('heading', { name: 'Notes' }))).toBe(rgb(NIGHT.background));
  expect(await groundOf(button(page, 'Bins out'))).toBe(rgb(NIGHT.hues.green.tint));
});

test('a note added far down a full grid comes into view, and shows on Home as plain text', async ({ page, open }) => {
  await open({ notes: Array.from({ length: 199 }, (_, index) => aNote(`Note ${index}`)) });
  await button(page, /^Notes/).click();
  await button(page, 'Note 198').hover();
  await page.mouse.wheel(0, 5000);
  await expect(button(page, 'Note 198')).toBeHidden();
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('<b>Key</b> is with Jo');
  await page.getByRole('switch', { name: /^Pin to Home/ }).click();
  await button(page, 'Save').dblclick();
  await expect(button(page, '<b>Key</b> is with Jo')).toBeInViewport();
  await page.reload();
  await expect(button(page, /^Notes/)).toContainText('<b>Key</b> is with Jo');
});

test('pinning a note keeps the text that another tab saved meanwhile', async ({ page, context, site, open }) => {
  await open({ notes: [aNote('Bins out')] });
  const other = await context.newPage();
  await other.goto(site);
  for (const one of [page, other]) {
    await button(one, /^Notes/).click();
    await button(one, 'Bins out').click();
  }
  await other.getByRole('textbox', { name: 'Note' }).fill('Bins in');
  await button(other, 'Save').click();
  await expect(button(other, 'Bins in')).toBeVisible();
  await page.getByRole('switch', { name: /^Pin to Home/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Pin Bins in to Home' })).toBeChecked();
});
