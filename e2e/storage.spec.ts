import { button, expect, homeShows, test } from './support/board';
import { launchOptions } from './support/browser';

test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--host-resolver-rules=MAP fridge.test 127.0.0.1'] },
});

const row = (page, name) => button(page, new RegExp(`^${name}`));

test('on plain http a timer rings in one tab: the one touched last, or the next if that one dies', async ({
  context,
  site,
}) => {
  await context.clock.install();
  await context.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.players = new Set();
    HTMLMediaElement.prototype.play = function () {
      window.players.add(this);
      return play.call(this);
    };
  });
  const tabs = [];
  for (const place of ['Notes', 'Notes', 'Timer']) {
    const page = await context.newPage();
    await page.goto(site.replace('127.0.0.1', 'fridge.test'));
    await homeShows(page);
    await row(page, place).click();
    tabs.push(page);
  }
  const rings = (page) => page.evaluate(() => [...window.players].some((player) => player.loop && !player.paused));
  const ringing = () => Promise.all(tabs.map(rings));
  expect(await tabs[0].evaluate(() => 'locks' in navigator)).toBe(false);

  await button(tabs[2], '1 min').click();
  await expect(tabs[2].getByRole('timer')).toBeVisible();
  await context.clock.fastForward(61_000);
  for (const page of tabs) await expect(button(page, 'Dismiss')).toBeVisible();
  await expect.poll(ringing).toEqual([false, false, true]);

  await tabs[0].mouse.click(5, 5);
  await expect.poll(ringing).toEqual([true, false, false]);

  await tabs.shift().close();
  await expect.poll(async () => (await ringing()).sort()).toEqual([false, true]);
});

test('full storage says so, keeps what was typed, and takes it once there is room', async ({ page, open, site }) => {
  const field = page.getByRole('textbox', { name: 'Add item' });
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(site);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1_000_000 });
  await open();
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  // Chromium remembers how much room it last found, until a write needs more than that.
  await page.evaluate(async () => {
    const opening = indexedDB.open('board');
    await new Promise((opened) => (opening.onsuccess = opened));
    const transaction = opening.result.transaction('notes', 'readwrite');
    transaction.objectStore('notes').put({ id: 'ballast', text: Array.from({ length: 300_000 }, Math.random) });
    await new Promise((refused) => (transaction.onabort = refused));
  });
  await row(page, 'Shopping').click();
  await field.fill('Saffron');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('That was not saved');
  await expect(field).toHaveValue('Saffron');
  await expect(page.getByRole('checkbox', { name: /^Saffron/ })).toBeHidden();

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await field.press('Enter');
  await expect(page.getByRole('checkbox', { name: /^Saffron/ })).toBeVisible();
  await page.reload();
  await expect(page.getByText(/Saffron/)).toBeVisible();
});

test('storage that will not open says so, and the board starts by itself once it does', async ({ page, site }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Storage is turned off', 'SecurityError');
    };
  });
  await page.goto(site);
  await expect(page.getByRole('alert')).toContainText('The board cannot open its storage');
  await page.evaluate(() => delete indexedDB.open);
  await page.clock.runFor(30_000);
  await homeShows(page);
});
