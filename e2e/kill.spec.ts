import { chromium } from '@playwright/test';
import { launchOptions } from './support/browser';
import { button, expect, test } from './support/board';

const KILLS = 5;

test('a change that shows as done survives a killed browser', async ({ site }, { outputDir }) => {
  let shown = 0;
  for (let round = 0; round <= KILLS; round++) {
    const context = await chromium.launchPersistentContext(outputDir, { ...launchOptions, serviceWorkers: 'block' });
    const session = await context.browser().newBrowserCDPSession();
    const page = await context.newPage();
    await page.goto(site);
    await button(page, /^Shopping/).click();
    const milk = (quantity) => page.getByRole('checkbox', { name: `Milk ×${quantity}`, exact: true });
    if (shown > 0) await expect(milk(shown)).toBeVisible();

    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    await button(page, 'Milk').click();
    await milk(++shown).waitFor();
    const closed = new Promise((done) => context.once('close', done));
    process.kill(processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;
  }
});
