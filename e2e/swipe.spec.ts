import { aRecord } from '../test/records';
import { SIZES, button, expect, test } from './support/board';
import { drag } from './support/finger';

test.use({ hasTouch: true });

test('a sideways wipe does not make the browser go back', async ({ page, open, site }) => {
  await open();
  for (const next of ['Settings', 'People']) {
    await button(page, new RegExp(`^${next}`)).waitFor();
    await drag(page, { x: 300, y: 140 }, { x: 1100, y: 145 });
    await page.waitForTimeout(1000);
    expect(page.url()).toBe(site);
    await button(page, new RegExp(`^${next}`)).click();
  }
});

test('suggestions scroll sideways', async ({ page, open }) => {
  await page.setViewportSize(SIZES.phone);
  await open({
    purchases: [1, 2, 3, 4].map((position) =>
      aRecord('purchases', { text: `Marmalade ${position}`, times: 1, position }),
    ),
  });
  await button(page, /^Shopping/).click();
  await page.getByRole('textbox', { name: 'Add item' }).fill('mar');
  const strip = page.getByRole('group').filter({ hasText: 'Marmalade' });
  const { y } = await strip.boundingBox();
  await drag(page, { x: 350, y: y + 20 }, { x: 50, y: y + 20 });
  await expect.poll(() => strip.evaluate((element) => element.scrollLeft)).toBeGreaterThan(50);
});
