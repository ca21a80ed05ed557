import { statSync } from 'node:fs';
import { aNote } from '../test/records';
import { expectAccessible, expectTidy } from './support/audit';
import { SIZES, button, expect, goHome, homeShows, seed, test } from './support/board';
import { launchOptions } from './support/browser';
import { storePhotos } from './support/photos';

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

/** Chromium remembers how much room it last found, until a write needs more than that. */
async function noticeQuota(page, numbers) {
  await page.evaluate(async (length) => {
    const opening = indexedDB.open('board');
    await new Promise((opened) => (opening.onsuccess = opened));
    const transaction = opening.result.transaction('notes', 'readwrite');
    transaction.objectStore('notes').put({ id: 'ballast', text: Array.from({ length }, Math.random) });
    await new Promise((refused) => (transaction.onabort = refused));
  }, numbers);
}

test('full storage says so, keeps what was typed, and takes it once there is room', async ({ page, open, site }) => {
  const field = page.getByRole('textbox', { name: 'Add item' });
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(site);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1_000_000 });
  await open();
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await noticeQuota(page, 300_000);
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

test('over quota, photos can be deleted for good from both screens, and that makes room', async ({
  page,
  open,
  site,
}) => {
  const files = () =>
    page.evaluate(async () => {
      const opening = indexedDB.open('photos');
      await new Promise((opened) => (opening.onsuccess = opened));
      const counting = opening.result.transaction('files').objectStore('files').count();
      await new Promise((counted) => (counting.onsuccess = counted));
      opening.result.close();
      return counting.result;
    });
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(site);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 10_000_000 });
  await open();
  await seed(page, { photos: await storePhotos(page, 3) });
  await row(page, 'Settings').click();
  await expect(row(page, 'Back up now')).toBeVisible();
  await row(page, 'Photos').click();
  await page.getByRole('checkbox').first().click();
  await button(page, 'Delete photos').click();
  await expect(button(page, 'Undo')).toBeVisible();
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage - 100_000 });
  await noticeQuota(page, 1_500_000);
  const each = (await files()) / 3;

  await page.getByRole('checkbox').first().click();
  await button(page, 'Delete photos').click();
  await button(page, 'Delete for good').click();
  await expect.poll(files).toBe(2 * each);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await noticeQuota(page, 1_500_000);
  await button(page, 'Back').click();
  await row(page, 'Recently deleted').click();
  await button(page, 'Delete all').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Nothing has been deleted lately')).toBeVisible();
  await expect.poll(files).toBe(each);

  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage - 100_000 });
  await goHome(page);
  await row(page, 'Shopping').click();
  await page.getByRole('textbox', { name: 'Add item' }).fill('Saffron');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: /^Saffron/ })).toBeVisible();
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

/** Leaves the app, so that its connections close, deletes some of its databases, and opens it again. */
async function lose(page, site, names) {
  await page.goto(`${site}icon.svg`);
  for (const name of names)
    await page.evaluate((lost) => new Promise((gone) => (indexedDB.deleteDatabase(lost).onsuccess = gone)), name);
  await page.goto(site);
}

/** Waits until the Photos screen has drawn this many different pictures. */
async function expectPhotos(page, count) {
  await goHome(page);
  await row(page, 'Settings').click();
  await row(page, 'Photos').click();
  function drawn() {
    const pixel = Object.assign(document.createElement('canvas'), { width: 1, height: 1 }).getContext('2d');
    const colorOf = (image) => (pixel.drawImage(image, 0, 0, 1, 1), String(pixel.getImageData(0, 0, 1, 1).data));
    return new Set([...document.images].filter((image) => image.naturalWidth > 0).map(colorOf)).size;
  }
  await expect(page.getByRole('heading', { name: 'Photos', level: 1 })).toBeVisible();
  await expect.poll(() => page.evaluate(drawn)).toBe(count);
  await button(page, 'Back').click();
}

test('a lost database is offered the daily snapshot, which brings back records and photos', async ({
  page,
  open,
  site,
}) => {
  await open();
  await seed(page, { notes: [aNote('Plumber', { pinned: true })], photos: await storePhotos(page, 2) });
  await row(page, 'Settings').click();
  await expect(row(page, 'Back up now')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward('01:00');
    await page.keyboard.press('Shift');
    await expect(page.getByText('The last is from 10 March 2027')).toBeAttached({ timeout: 500 });
  }).toPass();

  await lose(page, site, ['board']);
  await expect(page.getByLabel('Notes: 1 in the copy, 0 on the board now')).toBeVisible();
  for (const [name, size] of Object.entries(SIZES).reverse()) {
    await page.setViewportSize(size);
    await expectTidy(page, name);
  }
  await expectAccessible(page, 'offer');
  await button(page, 'Restore the copy').click();
  await expect(page.getByText('The board is restored from its daily copy.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Plumber')).toBeVisible();
  await row(page, 'Settings').click();
  await expectPhotos(page, 2);
});

test('a backup brings photos to an erased board, and undoing a restore brings back those it took', async ({
  page,
  open,
  site,
}) => {
  async function backUp() {
    await row(page, 'Settings').click();
    const [download] = await Promise.all([page.waitForEvent('download'), row(page, 'Back up now').click()]);
    return download.path();
  }
  async function restore(file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), row(page, 'Restore from backup').click()]);
    await chooser.setFiles(file);
    await button(page, 'Restore').click();
    await expect(page.getByText('The board is restored.')).toBeVisible();
  }
  await open();
  const empty = await backUp();
  await seed(page, { photos: await storePhotos(page, 5) });
  const full = await backUp();
  // Large enough for part of it to have waited on disk.
  expect(statSync(full).size).toBeGreaterThan(2_100_000);

  await lose(page, site, ['board', 'photos']);
  await row(page, 'Settings').click();
  await restore(full);
  await expectPhotos(page, 5);
  await restore(empty);
  await button(page, 'Undo').click();
  await expect(page.getByText('Undone.')).toBeVisible();
  await expectPhotos(page, 5);
});
