import { chromium, type Page } from '@playwright/test';
import { EventEmitter } from 'node:events';
import { button, homeShows, tab } from '../../e2e/support/board';
import { launchOptions } from '../../e2e/support/browser';
import { backupWords } from '../../src/i18n/en/backup';
import { exchangeWords } from '../../src/i18n/en/exchange';
import { shellWords } from '../../src/i18n/en/shell';
import { TABLET, inject } from '../pages';
import { recordsIn, rowsIn } from '../stored';
import { CALENDAR, backupFile, calendarFile } from './inputs';
import { storedFacts, type Operation } from './model';
import { killRounds, type Victim } from './rounds';

const TICKED = '[role=checkbox][aria-checked=true]';
const itemRow = (text: string): string => `[role=checkbox][aria-label^="${text} ×"]`;

/** Goes as far as the last tap. Answers that tap, and what shows the family that it worked. */
async function prepare(page: Page, operation: Operation) {
  // Sent straight to the control, since the next tap's path is not what is under test.
  const press = (control) => control.dispatchEvent('click');
  const message = button(page, shellWords.dismissMessage);
  await message.evaluateAll((shown) => shown.forEach((close) => close.click()));
  await tab(page, 'Home').evaluateAll((shown) => shown.forEach((home) => home.click()));
  await homeShows(page);

  async function offer(row: string, name: string, buffer: Buffer, confirm: string, text: string) {
    await press(button(page, /^Settings/));
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(button(page, new RegExp(`^${row}`)))]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
    const control = button(page, confirm).and(page.locator(':not([aria-disabled=true])'));
    return { tap: () => press(control), result: { selector: '[role=status]', text } };
  }
  if (operation.name === 'import') {
    const text = exchangeWords.imported(`“${CALENDAR}”`);
    return offer('Import calendar', 'school.ics', calendarFile(operation.edition), 'Import', text);
  }
  if (operation.name === 'restore')
    return offer('Restore from', 'backup.zip', await backupFile(operation.edition), 'Restore', backupWords.restored);

  await press(button(page, /^Shopping/));
  if (operation.name === 'clear') {
    await page.locator(TICKED).first().waitFor();
    return { tap: () => press(button(page, 'Clear done')), result: { selector: TICKED, gone: true } };
  }
  const row = itemRow(operation.text);
  if (operation.name === 'tick') return { tap: () => press(page.locator(row)), result: { selector: row + TICKED } };
  await page.getByRole('textbox', { name: 'Add item' }).fill(operation.text);
  return { tap: () => page.keyboard.press('Enter'), result: { selector: row } };
}

async function openBoard(profile: string, site: string): Promise<Victim> {
  const context = await chromium.launchPersistentContext(profile, { ...launchOptions, ...TABLET });
  const closed = new Promise((done) => context.once('close', done));
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser');
  await inject(context, ['stored', 'signals']);
  const [page] = context.pages();
  const signals = new EventEmitter();
  let transactions = 0;
  let alive = true;
  signals.on('opened', () => transactions++).on('closed', () => transactions--);
  page.on('console', (message) => message.type() === 'debug' && signals.emit(message.text().replace('signal ', '')));
  await page.goto(site);

  return {
    signals,
    async facts() {
      await button(page, /^Settings/).waitFor();
      const stored = recordsIn(await rowsIn(page));
      const names = stored.photos.map(({ localUri }) => localUri);
      return storedFacts(stored, await page.evaluate((wanted) => window.readPhotos(wanted), names));
    },
    async start(operation) {
      const { tap, result } = await prepare(page, operation);
      await page.evaluate((wanted) => window.awaitResult(wanted), result);
      // Waiting for the tap to return would keep every kill out of the operation's first steps.
      tap().catch((error: Error) => alive && signals.emit('error', error));
    },
    async kill() {
      // Playwright makes the browser the leader of a new process group, so this ends all its processes at once.
      if (alive) process.kill(process.platform === 'win32' ? id : -id, 'SIGKILL');
      alive = false;
      await closed;
      return transactions > 0;
    },
  };
}

export const browserKills = ({ size, seed, folder, site }): Promise<void> =>
  killRounds(() => openBoard(folder, site), size, seed);
