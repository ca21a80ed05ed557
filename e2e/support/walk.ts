import { join } from 'node:path';
import { CONTACTS, SCHOOL } from '../../test/calendarFiles';
import { SIZES, button, expect, homeShows } from './board';
import { TOUR } from './tour';

const ROOT = join(__dirname, '../..');
const text = (content) => ({ name: 'export.ics', mimeType: 'text/plain', buffer: Buffer.from(content) });
const FILES = {
  letter: text('Dear parents'),
  calendar: text(SCHOOL),
  contacts: text(CONTACTS),
  photos: [join(ROOT, 'docs/images/home.png'), join(ROOT, 'package.json')],
  backup: join(ROOT, 'test/fixtures/backup-v1.zip'),
};

async function take(page, step) {
  if (step.tap) return page.getByRole(step.tap, { name: step.name, exact: true }).click();
  if (step.type) return page.getByRole('textbox', { name: step.into }).fill(step.type);
  if (step.waitFor) return expect(page.getByText(step.waitFor, { exact: true }).first()).toBeVisible();
  if (step.shrinkTo) return page.setViewportSize(SIZES[step.shrinkTo]);
  if (step.minutes) return page.clock.fastForward(step.minutes * 60_000);
  if (!step.pick) return button(page, step).click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, step.with).click()]);
  return chooser.setFiles(FILES[step.pick]);
}

/** Calls `check` at each stop of the tour, on a board made by `aBoard`. */
export async function walk(page, check, tour = TOUR) {
  for (const [route, visit] of Object.entries(tour)) {
    await page.reload();
    await homeShows(page);
    for (const [index, steps] of visit.entries()) {
      for (const step of steps) {
        await take(page, step);
        // Home stays until the screen that was asked for has loaded.
        if (route !== 'Overlays') await expect(page.locator('[role=tablist]').first()).toBeAttached();
      }
      await check(`${route} ${index + 1}`);
    }
  }
}

/** Resizes the window, with the system's text at `scale`, and waits for the board to follow. */
export async function showAt(page, size, scale = 1) {
  await page.evaluate((percent) => (document.documentElement.style.fontSize = percent), `${scale * 100}%`);
  await page.setViewportSize(size);
  await page.evaluate(() => window.dispatchEvent(new Event('resize')));
  await expect(page.locator('#root > div').first()).toHaveCSS('height', `${size.height}px`);
}
