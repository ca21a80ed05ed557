import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { aNote } from '../test/records';
import { expectAccessible, expectTidy } from './support/audit';
import { SIZES, button, expect, goHome, homeShows, test } from './support/board';

const FIXTURE = join(__dirname, '../test/fixtures/backup-v1.zip');
const dialog = (page) => page.getByRole('dialog').last();
const row = (page, name) => button(page, new RegExp(`^${name}`));
const plumber = (page) => button(page, /Plumber/).first();

async function enter(page, pin) {
  for (const [index, digit] of [...pin].entries()) {
    await expect(page.getByRole('img', { name: `${index % 4} of 4 digits entered` })).toBeVisible();
    await button(dialog(page), digit).click();
  }
}

async function offer(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await row(page, 'Restore from backup').click();
  await (await choosing).setFiles(file);
}

async function deleteNote(page) {
  await row(page, 'Notes').click();
  await expect(page.getByRole('heading', { name: 'Notes', level: 1 })).toBeVisible();
  await button(page, /^Delete Plumber/).click();
}

async function lock(page) {
  await row(page, 'Child lock').click();
  await page.getByRole('switch', { name: 'Ask for a PIN' }).click();
  await enter(page, '25802580');
  await expect(button(page, 'Lock now')).toBeVisible();
}

test('a deleted note comes back by Undo, or from Recently deleted after the clock has jumped', async ({
  page,
  open,
}) => {
  await open({ notes: [aNote('Plumber')] });
  await deleteNote(page);
  await button(page, 'Undo').click();
  await expect(plumber(page)).toBeVisible();
  await goHome(page);
  await deleteNote(page);
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.setSystemTime(new Date('2031-01-01T12:00:00Z'));
  await page.reload();
  await row(page, 'Settings').click();
  await row(page, 'Recently deleted').click();
  await expect(page.getByText('30 days left')).toBeVisible();
  await button(page, /^Bring back/).click();
  await expect(page.getByText('Nothing has been deleted lately')).toBeVisible();
  await goHome(page);
  await row(page, 'Notes').click();
  await expect(plumber(page)).toBeVisible();
});

test('a downloaded backup restores the board, and a cut-off one changes nothing', async ({ page, open }) => {
  await open({ notes: [aNote('Plumber')] });
  await row(page, 'Settings').click();
  const downloading = page.waitForEvent('download');
  await row(page, 'Back up now').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('family-board-2027-03-10.zip');
  await expect(page.getByText('Last backup: 10 March 2027')).toBeVisible();
  const file = { name: 'board.zip', mimeType: 'application/zip', buffer: readFileSync(await download.path()) };

  await goHome(page);
  await deleteNote(page);
  await expect(button(page, 'Undo')).toBeVisible();
  await goHome(page);
  await row(page, 'Settings').click();
  await offer(page, { ...file, buffer: file.buffer.subarray(0, -30) });
  await expect(dialog(page)).toContainText('damaged or incomplete');
  await button(dialog(page), 'Close').click();
  await offer(page, file);
  await expect(page.getByLabel('Notes: 1 in the backup, 0 on the board now')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('The board is restored.')).toBeVisible();
  await page.reload();
  await row(page, 'Notes').click();
  await expect(plumber(page)).toBeVisible();
});

test('a picker that closes with no "cancel" event can be opened again', async ({ page, open }) => {
  await open();
  await row(page, 'Settings').click();
  const abandoned = page.waitForEvent('filechooser');
  await row(page, 'Restore from backup').click();
  await abandoned;
  await page.clock.runFor(2000);
  await offer(page, FIXTURE);
  await expect(button(page, 'Restore')).toBeVisible();
});

test('the child lock guards deleting and Settings, but not timers', async ({ page, open }) => {
  await open({ notes: [aNote('Plumber')] });
  await row(page, 'Settings').click();
  await lock(page);
  await page.reload();
  await row(page, 'Timer').click();
  await button(page, '5 min').click();
  await expect(button(page, /^Pause/)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await enter(page, '1111');
  await expect(page.getByText('That is not the PIN.')).toBeVisible();
  await page.keyboard.press('Escape');
  await goHome(page);
  await deleteNote(page);
  await enter(page, '2580');
  await expect(button(page, 'Undo')).toBeVisible();
});

test('a wait after wrong PINs is over for good once the board has slept a whole day', async ({ page, open }) => {
  await open();
  await row(page, 'Settings').click();
  await lock(page);
  await page.reload();
  await row(page, 'Settings').click();
  await enter(page, '1111'.repeat(4));
  await expect(page.getByText('Too many tries')).toBeVisible();
  await page.keyboard.press('Escape');
  await page.clock.fastForward('24:00:00');
  await button(page, 'Wake the board').click();
  await homeShows(page);
  await page.reload();
  await row(page, 'Settings').click();
  await expect(page.getByText('Enter the PIN')).toBeVisible();
  expect(await page.getByText('Too many tries').count()).toBe(0);
});

test('when the lock shuts on a page opened from an editor, the editor keeps its draft', async ({ page, open }) => {
  const title = page.getByRole('textbox', { name: 'Title' });
  await open();
  await row(page, 'Settings').click();
  await lock(page);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await button(page, 'Add event').first().click();
  await title.fill('Dentist');
  await row(page, 'More options').click();
  await button(page, 'Add people').click();
  await expect(button(page, 'Add person')).toBeVisible();
  await page.clock.fastForward('02:05');
  await expect(page.getByText('Enter the PIN')).toBeVisible();
  await button(dialog(page), 'Cancel').click();
  await expect(title).toHaveValue('Dentist');
  await expect(button(page, 'Add person')).toBeHidden();
});

test('"Wipe the screen" ignores touches for 20 seconds', async ({ page, open }) => {
  await open();
  await row(page, 'Settings').click();
  const home = await page.getByRole('tab', { name: 'Home' }).boundingBox();
  await row(page, 'Wipe the screen').click();
  await expect(page.getByText('Wipe away')).toBeVisible();
  await page.mouse.click(home.x + 20, home.y + 20);
  await page.keyboard.press('Escape');
  await expect(page.getByText('Wipe away')).toBeVisible();
  await page.clock.runFor(20_000);
  await expect(row(page, 'Back up now')).toBeVisible();
});

for (const [name, size] of Object.entries(SIZES)) {
  test(`the safety screens fit the ${name} screen`, async ({ page, open }) => {
    const large = name === 'small' || name === 'phone';
    async function audit(where) {
      await expectTidy(page, where);
      await expectAccessible(page, where);
    }
    await page.setViewportSize(size);
    if (large) {
      await page.addInitScript(() =>
        document.addEventListener('readystatechange', () => (document.documentElement.style.fontSize = '130%')),
      );
    }
    const text = 'Plumber is coming on Friday between eight and twelve, so somebody has to be in';
    await open({ notes: [aNote(text)], settings: { themeMode: name === 'portrait' ? 'night' : 'day' } });
    await deleteNote(page);
    await expect(button(page, 'Undo')).toBeVisible();
    await goHome(page);
    await row(page, 'Settings').click();
    await offer(page, FIXTURE);
    await expect(button(page, 'Restore')).toBeVisible();
    await audit('preview');
    await button(dialog(page), 'Cancel').click();
    await row(page, 'Wipe the screen').click();
    await audit('wipe');
    await page.clock.runFor(20_000);
    await row(page, 'Recently deleted').click();
    await expect(button(page, /^Bring back/)).toBeVisible();
    await audit('deleted');
    await button(page, 'Back').click();
    await lock(page);
    await audit('lock');
    await page.clock.runFor(10_000);
    await button(page, 'Lock now').click();
    await homeShows(page);
    await row(page, 'Settings').click();
    await enter(page, '11112');
    await audit('pin');
    await button(page, 'Forgot PIN').click();
    await button(page, 'Start countdown').click();
    await expect(row(page, 'The child lock turns off in 24 hours')).toBeVisible();
    await audit('banner');
  });
}
