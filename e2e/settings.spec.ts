import { button, expect, test } from './support/board';

test('a setting that shows as changed survives an immediate reload', async ({ page, open }) => {
  await open({ now: '2027-03-10T15:04:00Z' });
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: '12-hour' }).click();
  await expect(page.getByRole('radio', { name: '12-hour' })).toBeChecked();
  await page.reload();
  await expect(page.getByText('PM', { exact: true })).toBeVisible();
});
