import { test as base, expect } from '@playwright/test';
import { firstSettings } from '../../src/domain/records/settings';
import { rowFrom } from '../../src/domain/records/rows';
import { serveSite } from './site';

export { expect };

export const SIZES = {
  landscape: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  small: { width: 960, height: 600 },
  phone: { width: 390, height: 844 },
};

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (scope, name) => scope.getByRole('tab', { name, exact: typeof name === 'string' });
export const homeShows = (page) => expect(button(page, /^Settings/)).toBeVisible();
export const goHome = (page) => tab(page, 'Home').click();

/** Writes records straight into the page's database, as `{ events: [...], settings: { themeMode } }`, and reloads. */
export async function seed(page, { settings, ...tables }) {
  if (settings) tables.settings = [{ ...firstSettings({ weekStart: 1, use24h: true }), ...settings }];
  const rows = Object.entries(tables).map(([table, records]) => [
    table,
    records.map((record) => rowFrom(table, record)),
  ]);
  await page.evaluate(
    (json) =>
      new Promise((stored, failed) => {
        const opening = indexedDB.open('board');
        opening.onsuccess = () => {
          const db = opening.result;
          const transaction = db.transaction(db.objectStoreNames, 'readwrite');
          for (const [table, list] of JSON.parse(json)) for (const row of list) transaction.objectStore(table).put(row);
          transaction.oncomplete = () => stored(db.close());
          transaction.onabort = () => failed(transaction.error);
        };
      }),
    JSON.stringify(rows),
  );
  await page.reload();
  await homeShows(page);
}

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const site = await serveSite();
      await use(site.url);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  /** `await open({ now, ...records })` shows Home. The clock runs on from `now`; move it with `page.clock`. */
  open: async ({ page, site }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(async ({ now = '2027-03-10T12:00:00Z', ...records } = {}) => {
      await page.clock.install({ time: new Date(now) });
      await page.goto(site);
      await homeShows(page);
      if (Object.keys(records).length > 0) await seed(page, records);
    });
    expect(errors).toEqual([]);
  },
});
