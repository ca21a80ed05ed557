import { cpSync, appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchOptions } from './support/browser';
import { button, expect, goHome, homeShows, tab, test } from './support/board';
import { DIST, serveSite } from './support/site';

const TABS = ['Calendar', 'Upcoming', 'Lists', 'Chores', 'Dinners', 'Timer', 'Notes', 'Settings'];

async function tour(page) {
  await button(page, /^Settings/).click();
  for (const name of TABS) {
    await tab(page, name).click();
    await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
  }
  await page.getByRole('radio', { name: '12-hour' }).click();
  await expect(page.getByRole('radio', { name: '12-hour' })).toBeChecked();
  await goHome(page);
  await homeShows(page);
}

test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--host-resolver-rules=MAP fridge.test 127.0.0.1'] },
});

test('a tour of every screen asks no other origin for anything, and the policy forbids it', async ({
  page,
  open,
  site,
}) => {
  const origins = new Set();
  page.on('request', (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin));
  await open();
  await tour(page);
  expect([...origins]).toEqual([new URL(site).origin]);
  await expect(page.locator('meta[http-equiv="Content-Security-Policy"]')).toHaveAttribute(
    'content',
    /^default-src 'self';/,
  );
});

test('the board works on plain http, without the built-ins that Safari 14.5 and Chrome 87 lack', async ({
  page,
  site,
}) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.addInitScript(() => {
    for (const name of ['at', 'findLast', 'findLastIndex', 'toSorted', 'toReversed', 'toSpliced', 'with'])
      Reflect.deleteProperty(Array.prototype, name);
    for (const name of ['structuredClone', 'BroadcastChannel', 'requestIdleCallback', 'reportError'])
      Reflect.deleteProperty(window, name);
    delete Object.hasOwn;
    delete Object.groupBy;
    delete String.prototype.at;
    delete Intl.Segmenter;
    delete Promise.withResolvers;
  });
  await page.goto(site.replace('127.0.0.1', 'fridge.test'));
  await tour(page);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  expect(errors).toEqual([]);
});

test('two tabs see each other’s changes', async ({ context, site }) => {
  const [first, second] = [await context.newPage(), await context.newPage()];
  for (const page of [first, second]) {
    await page.goto(site);
    await homeShows(page);
  }
  await button(first, /^Settings/).click();
  await first.getByRole('radio', { name: '12-hour' }).click();
  await expect(second.getByText(/^[AP]M$/)).toBeVisible();
});

test('an older app that meets newer data says so and touches nothing', async ({ page, site }) => {
  await page.goto(`${site}icon.svg`);
  await page.evaluate(
    () => new Promise((made) => (indexedDB.open('board', 99).onsuccess = ({ target }) => made(target.result.close()))),
  );
  await page.goto(site);
  await expect(page.getByText('Update the app', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => indexedDB.databases())).toContainEqual({ name: 'board', version: 99 });
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });
  let folder, site;
  test.beforeEach(async ({ page }) => {
    folder = mkdtempSync(join(tmpdir(), 'fridge-site-'));
    cpSync(DIST, join(folder, 'any/sub-path'), { recursive: true });
    site = await serveSite(folder);
    await page.clock.install();
    await page.goto(`${site.url}any/sub-path/`);
    await expect
      .poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)), { timeout: 60_000 })
      .toBe(true);
  });
  test.afterEach(async () => {
    await site.stop();
    rmSync(folder, { recursive: true });
  });

  test('after one visit, from a sub-path, every screen starts with the server stopped', async ({ page }) => {
    await site.stop();
    await page.reload();
    await tour(page);
    await expect(page.getByText(/^[AP]M$/)).toBeVisible();
  });

  test('an update waits until the board is idle', async ({ page }) => {
    await page.evaluate(() => (window.firstRun = true));
    appendFileSync(join(folder, 'any/sub-path/sw.js'), '\n// A later release.');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
      .toBe(true);
    await tour(page);
    expect(await page.evaluate(() => window.firstRun)).toBe(true);
    await Promise.all([page.waitForEvent('load'), page.clock.fastForward('06:00')]);
    expect(await page.evaluate(() => window.firstRun)).toBeUndefined();
  });
});
