import { expect, test } from './support/board';

test('a browser too old for the board is told what it needs', async ({ page, site }) => {
  const message = page.getByText('This browser is too old for the board.');
  // Such a browser cannot parse the scripts, and does not know the property that the page asks about.
  await page.route('**/*.js', (route) => route.abort());
  await page.goto(site);
  await expect(message).toBeAttached();
  await expect(message).toBeHidden();

  await page.route(site, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace(/@supports\s*\(inset/, '@supports (unknown'),
    });
  });
  await page.reload();
  await expect(message).toBeVisible();
  await expect(message).toContainText('Safari 14.5, Chrome 87');
});
