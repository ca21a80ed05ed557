import { chromium } from '@playwright/test';
import { SIZES, button, goHome, homeShows, seed, tab } from '../e2e/support/board';
import { launchOptions } from '../e2e/support/browser';
import { serveSite } from '../e2e/support/site';
import { aFamily } from '../test/family';
import { aNote, anItem } from '../test/records';

const SHOPPING = ['Milk', 'Eggs', 'Tomatoes', 'Washing-up liquid', 'Bananas', 'Pasta'];
const TO_DO = ['Call the plumber', 'Return books', 'Water the plants'];

/** Pictures of the production build, with an invented family, for the README and the guide. */
async function main(): Promise<void> {
  const site = await serveSite();
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: SIZES.landscape, locale: 'en-GB', timezoneId: 'Europe/London' });
  const picture = async (name: string): Promise<void> => {
    await page.waitForTimeout(700);
    await page.screenshot({ path: `docs/images/${name}.png` });
  };

  await page.clock.install({ time: new Date('2027-03-10T12:48:00Z') });
  await page.goto(site.url);
  await homeShows(page);
  await seed(page, {
    ...aFamily(),
    listItems: [
      ...SHOPPING.map((text, index) => anItem(text, { quantity: [2, 1, 6][index] ?? 1 })),
      ...TO_DO.map((text) => anItem(text, { list: 'todo' })),
    ],
    notes: [aNote('Spare key is with Mrs Patel next door', { pinned: true })],
  });
  await button(page, /^Timer/).click();
  await button(page, '10 min').click();
  await picture('timer');
  await tab(page, 'Calendar').click();
  await tab(page, 'Month').click();
  await picture('month');
  await tab(page, 'Lists').click();
  await picture('lists');
  await goHome(page);
  await picture('home');
  await page.clock.fastForward('06:00');
  await picture('slide-show');

  await browser.close();
  await site.stop();
}

void main();
