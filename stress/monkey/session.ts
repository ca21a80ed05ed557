import type { Browser } from '@playwright/test';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { homeShows, seed } from '../../e2e/support/board';
import { shellWords } from '../../src/i18n/en/shell';
import { TABLET, faultsIn, inject } from '../pages';
import type { Random } from '../random';
import { recordsIn, rowsIn } from '../stored';
import { kindOf, type Control, type View } from './choice';
import { FIRST_BACKUP, filesFor } from './files';
import { brokenRules } from './rules';
import { MARK, entry } from './texts';

export interface Session {
  readonly site: string;
  readonly steps: number;
  readonly viewport: { width: number; height: number };
  readonly board: object;
  readonly random: Random;
  choose(view: View): Control;
  count(group: 'routes' | 'dialogs' | 'actions' | 'entries' | 'seen', name: string): void;
}

const CRASH_WORDS = [shellWords.crashTitle, shellWords.tileCrashed, shellWords.screenNotLoaded];
const RULES_EVERY = 20;
const MINUTE_MS = 60_000;
/** "Wipe the screen" has no controls for 20 seconds. Any longer, and the family would be stuck. */
const MOST_EMPTY_LOOKS = 300;

/** One board, from its first start, under a number of taps and entries. */
export async function runSession(browser: Browser, session: Session): Promise<void> {
  const { site, steps, viewport, board, random, choose, count } = session;
  const context = await browser.newContext({ ...TABLET, viewport, permissions: ['clipboard-write'] });
  const trail: string[] = [];
  const page = await context.newPage();
  try {
    await inject(context, ['clock', 'camera', 'stored', 'look'], Date.parse('2027-03-10T12:00:00Z'));
    const faults = faultsIn(context, site);
    const typed = new Map<string, string>();
    const backups = [FIRST_BACKUP];
    const input = await context.newCDPSession(page);
    let opened = null;
    page.on('filechooser', (chooser) => (opened = chooser));
    page.on('download', async (download) => {
      count('seen', 'files saved');
      const bytes = await download.path().then(readFile, () => null);
      if (bytes && download.suggestedFilename().endsWith('.zip')) backups.push(bytes);
    });
    await page.goto(site);
    await homeShows(page);
    await seed(page, board);

    async function run(expression: string) {
      const { result, exceptionDetails } = await input.send('Runtime.evaluate', {
        expression,
        awaitPromise: true,
        returnByValue: true,
      });
      assert(!exceptionDetails, exceptionDetails?.exception?.description);
      return result.value;
    }

    async function look(ms: number): Promise<View> {
      const view = JSON.parse(await run(`look(${ms}, ${JSON.stringify(CRASH_WORDS)})`));
      assert(!view.crashed, `The board says "${view.crashed}"\n${faults.join('\n')}`);
      assert(!view.injected, 'Text was taken as markup');
      assert(faults.length === 0, faults.join('\n'));
      if (view.showsMarkup) count('seen', 'looks with markup shown as text');
      return view;
    }

    async function checkRules(): Promise<void> {
      const broken = [...brokenRules(recordsIn(await rowsIn(page)), typed)];
      assert(broken.length === 0, `Broken rules:\n${broken.join('\n')}`);
    }

    const mouse = (type: string, point: object) =>
      input.send('Input.dispatchMouseEvent', { type, button: 'left', clickCount: 1, ...point });
    const tap = (point: object) => Promise.all([mouse('mousePressed', point), mouse('mouseReleased', point)]);

    async function type(control: Control): Promise<string> {
      const { kind, text } = entry(trail.length, random, control.invalid);
      if (MARK.test(text)) typed.set(MARK.exec(text)[0], text);
      count('entries', kind);
      await (text === '' ? page.keyboard.press('Delete') : page.keyboard.insertText(text));
      if (random.chance(0.4)) await page.keyboard.press('Enter');
      return `entry ${JSON.stringify(text.slice(0, 50))}`;
    }

    async function press(point: object): Promise<string> {
      const gesture = random.weighted(['tap', 'double', 'long', 'swipe'], (name) => (name === 'tap' ? 36 : 1));
      if (gesture === 'tap') await tap(point);
      else if (gesture === 'double') await Promise.all([tap(point), tap(point)]);
      else {
        const end = { ...point, x: point.x + (gesture === 'swipe' ? random.pick([-150, 150]) : 0) };
        await mouse('mousePressed', point);
        if (gesture === 'long') await run('clock.live(700)');
        else for (const x of [(point.x + end.x) / 2, end.x]) await mouse('mouseMoved', { ...end, x, buttons: 1 });
        await mouse('mouseReleased', end);
      }
      return gesture;
    }

    /** What else befalls a board. Answers how much time then passes. */
    async function interrupt(): Promise<number> {
      const odds = { none: 985, escape: 5, wait: 5, turn: 2, restart: 1, 'clock change': 2 };
      const event = random.weighted(Object.keys(odds), (name) => odds[name]);
      if (event === 'none') return random.pick([50, 300, 700, 1500]);
      count('seen', event);
      trail.push(event);
      const { width, height } = page.viewportSize();
      if (event === 'escape') await page.keyboard.press('Escape');
      if (event === 'turn') await page.setViewportSize({ width: height, height: width });
      if (event === 'restart') await page.reload();
      if (event === 'clock change') await run(`clock.set(Date.now() + ${(random.below(144) - 48) * 60 * MINUTE_MS})`);
      return event === 'wait' ? random.pick([2, 31, 600]) * MINUTE_MS : 0;
    }

    async function answerChooser(): Promise<void> {
      const chooser = opened;
      opened = null;
      const wanted = chooser.isMultiple() ? 'photos' : /Restore/.test(trail.slice(-2).join()) ? 'backup' : 'calendar';
      count('seen', 'files offered');
      await chooser.setFiles(filesFor(wanted, backups, random));
    }

    for (let step = 0, misses = 0; step < steps;) {
      const view = await look(misses > 0 ? 1000 : await interrupt());
      if (opened) {
        await answerChooser();
        continue;
      }
      const control = view.controls.length > 0 && choose(view);
      const point = control && (await run(`reach(${view.controls.indexOf(control)}, ${random.share()})`));
      if (!point) {
        assert(++misses < MOST_EMPTY_LOOKS, 'Nothing on the screen can be tapped');
        await run('clock.sleep(10)');
        continue;
      }
      misses = 0;
      const place = view.layer ? kindOf(view.layer) : (view.route ?? 'Home');
      count(view.layer ? 'dialogs' : 'routes', place);
      const action = await (control.role === 'textbox' ? type(control) : press(point));
      count('actions', action.split(' ')[0]);
      trail.push(`${place}: ${action} on ${control.role} "${control.name}"`);
      if (++step % RULES_EVERY === 0) await checkRules();
    }
    await look(1000);
    await checkRules();
  } catch (error) {
    const picture = 'test-results/monkey.png';
    await page.screenshot({ path: picture }).catch(() => {});
    console.error(`The last steps before ${picture}:\n  ${trail.slice(-RULES_EVERY - 5).join('\n  ')}`);
    throw error;
  } finally {
    await context.close();
  }
}
