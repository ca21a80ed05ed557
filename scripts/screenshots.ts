import { chromium } from '@playwright/test';
import { SIZES, button, goHome, homeShows, seed, tab } from '../e2e/support/board';
import { aBoard } from '../e2e/support/boards';
import { launchOptions } from '../e2e/support/browser';
import { storePhotos } from '../e2e/support/photos';
import { serveSite } from '../e2e/support/site';

/** Pictures of the production build, with an invented family, for the README and the guide. */
async function main(): Promise<void> {
  const site = await serveSite();
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: SIZES.landscape, locale: 'en-GB', timezoneId: 'Europe/London' });
  const picture = async (name: string, type = 'png'): Promise<void> => {
    await page.waitForTimeout(2000);
    await page.screenshot({ path: `docs/images/${name}.${type}` });
  };

  await page.clock.install({ time: new Date('2027-03-10T12:48:00Z') });
  await page.goto(site.url);
  await homeShows(page);
  await seed(page, { ...aBoard(), timers: [], photos: await storePhotos(page, 3) });
  await button(page, /^Timer/).click();
  await button(page, '10 min').click();
  await picture('timer');
  await tab(page, 'Calendar').click();
  await tab(page, 'Month').click();
  await picture('month');
  await tab(page, 'Lists').click();
  await picture('lists');
  await tab(page, 'Dinners').click();
  await picture('dinners');
  await tab(page, 'Chores').click();
  for (const name of ['Brush teeth, Ava', 'Brush teeth, Leo', 'Make the bed, Leo'])
    await page.getByRole('checkbox', { name }).click();
  await picture('chores');
  await goHome(page);
  await picture('home');
  await page.clock.fastForward('06:00');
  await picture('slide-show', 'jpg');

  await browser.close();
  await site.stop();
}

void main();
