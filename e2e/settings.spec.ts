import { expectAccessible, expectTidy } from './support/audit';
import { SIZES, button, expect, goHome, test } from './support/board';

test('a setting that shows as changed survives an immediate reload', async ({ page, open }) => {
  await open({ now: '2027-03-10T15:04:00Z' });
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: '12-hour' }).click();
  await expect(page.getByRole('radio', { name: '12-hour' })).toBeChecked();
  await page.reload();
  await expect(page.getByText('PM', { exact: true })).toBeVisible();
});

for (const [name, size] of Object.entries(SIZES)) {
  test(`the time control fits the ${name} screen, and Escape closes it`, async ({ page, open }) => {
    await page.setViewportSize(size);
    await open();
    await button(page, 'Settings').click();
    await button(page, /^Night starts/).click();
    await expectTidy(page);
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await goHome(page);
    await expect(button(page, 'Settings')).toBeVisible();
  });
}
