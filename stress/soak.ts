import { chromium } from '@playwright/test';
import assert from 'node:assert/strict';
import { SIZES, homeShows, seed as seedBoard } from '../e2e/support/board';
import { launchOptions } from '../e2e/support/browser';
import { storePhotos } from '../e2e/support/photos';
import { aBirthday, aLesson } from '../test/family';
import { anItem } from '../test/records';
import { TABLET, faultsIn, inject } from './pages';
import { many, randomFrom } from './random';

const MEGABYTE = 1_000_000;

/** The long month takes in the start of summer time on 28 March, and the short one is only that weekend. */
const LONG = { start: '2027-03-10T11:30:00Z', photos: 200, slides: 4, doors: 8, timers: 2 };
const SHORT = { start: '2027-03-27T11:30:00Z', photos: 4, slides: 2, doors: 2, timers: 1 };

/** Leaves a board running for `size` days, and compares what it holds at each noon with the first. */
export async function soak({ size, seed, short, folder, site }): Promise<void> {
  const plan = short ? SHORT : LONG;
  const random = randomFrom(seed);
  // V8's compilers add over 1 MB of machine code to the heap as functions grow hot. Hermes has no such compiler.
  const args = [...launchOptions.args, '--js-flags=--jitless'];
  // With a profile, photos are kept on disk as on a tablet.
  const context = await chromium.launchPersistentContext(folder, {
    ...launchOptions,
    ...TABLET,
    args,
    viewport: SIZES.small,
  });
  try {
    await inject(context, ['clock', 'camera', 'household'], Date.parse(plan.start));
    const faults = faultsIn(context, site);
    const [page] = context.pages();
    await page.goto(site);
    await homeShows(page);
    await seedBoard(page, {
      photos: await storePhotos(page, plan.photos),
      // Each noon looks the same, or a busier day would count as a leak.
      events: [aLesson({ rrule: 'FREQ=DAILY' }), aBirthday('Grandma', '1947-06-12')],
      listItems: [anItem('Milk')],
      settings: { idleMinutes: 1, slideIntervalSec: 5, doorTriggerOn: true },
    });
    await page.evaluate('clock.until("the effects", () => clock.timers() > 4, 100).then(household.leaveAlone)');
    const session = await context.newCDPSession(page);

    async function measure() {
      // What a collection frees in the DOM can keep script objects alive until the next one.
      for (let pass = 0; pass < 3; pass++) await session.send('HeapProfiler.collectGarbage');
      const { usedSize } = await session.send('Runtime.getHeapUsage');
      const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
      return { heap: usedSize, nodes, listeners: jsEventListeners, ...(await page.evaluate('household.held()')) };
    }

    const noons = {};
    for (let day = 1; day <= size; day++) {
      // The last hours stay quiet, so that passing messages have gone when it is measured.
      const visits = many(22, (hour) => ({ hour, order: random.share() })).sort((a, b) => a.order - b.order);
      for (let hour = 0; hour < 24; hour++) {
        const turn = visits.findIndex((visit) => visit.hour === hour);
        const wanted = { slides: plan.slides, door: turn >= 0 && turn < plan.doors, timer: turn < plan.timers };
        await page.evaluate(`household.hour(${JSON.stringify(wanted)})`);
        assert.deepEqual(faults, []);
      }
      const held = await measure();
      noons[`day ${day}`] = held;
      console.log(
        `Day ${day}: ${Object.entries(held)
          .map(([name, amount]) => `${name} ${amount}`)
          .join(', ')}`,
      );
    }

    const days = Object.entries(noons);
    const { slides, photos, doors, timers, liveMs } = await page.evaluate('household.figures()');
    const first = noons['day 1'];
    const growth = Math.max(...days.map(([, { heap }]) => heap - first.heap));
    console.log(
      `${size} days, ${(liveMs / 3_600_000).toFixed(1)} hours of them unskipped: ${slides} slides of ${photos} photos, ` +
        `${doors} door openings, ${timers} timers. The heap rose by at most ${Math.round(growth / 1000)} kB.`,
    );
    assert.equal(photos, plan.photos, 'Not every photo had its turn');
    const grown = Object.keys(first).filter((name) =>
      days.some(([, held]) => held[name] - first[name] > (name === 'heap' ? MEGABYTE : 0)),
    );
    assert(grown.length === 0, `Grown since day 1: ${grown.join(', ')}`);
  } finally {
    await context.close();
  }
}
