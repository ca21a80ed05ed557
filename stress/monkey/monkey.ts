import { chromium } from '@playwright/test';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SIZES } from '../../e2e/support/board';
import { launchOptions } from '../../e2e/support/browser';
import { randomFrom } from '../random';
import { BOARDS } from './boards';
import { chooser } from './choice';
import { runSession } from './session';

const SESSION_STEPS = 1000;
/** A shorter run may miss a screen by chance. */
const ENOUGH_FOR_EVERY_ROUTE = 10_000;

/** Read from the types, since the table of screens cannot be loaded without React Native. */
function allRoutes(): string[] {
  const source = readFileSync(join(__dirname, '../../src/ui/navigation.ts'), 'utf8');
  const routes = [...source.matchAll(/^ {2}([A-Z]\w+): /gm)].map(([, name]) => name);
  assert(routes.includes('Settings'), 'The routes could not be read');
  return ['Home', ...routes];
}

/** Makes `size` taps and entries, on a new board and at another screen size after each thousand. */
export async function monkey({ size, seed, site }): Promise<void> {
  const figures = { actions: {}, entries: {}, seen: {}, routes: {}, dialogs: {} };
  const count = (group: string, name: string): void => void (figures[group][name] = (figures[group][name] ?? 0) + 1);
  const random = randomFrom(seed);
  const choose = chooser(random);
  const inTurn = (options: object, turn: number) => Object.values(options)[turn % Object.keys(options).length];
  const browser = await chromium.launch(launchOptions);
  try {
    for (let turn = 0; turn * SESSION_STEPS < size; turn++) {
      const steps = Math.min(SESSION_STEPS, size - turn * SESSION_STEPS);
      const [viewport, board] = [inTurn(SIZES, turn + seed - 1), inTurn(BOARDS, turn + seed - 1)()];
      await runSession(browser, { site, steps, viewport, board, random, choose, count });
    }
  } finally {
    await browser.close();
    for (const [group, counts] of Object.entries(figures)) {
      const sorted = Object.entries<number>(counts).sort((a, b) => b[1] - a[1]);
      console.log(`${group} (${sorted.length}): ${sorted.map(([name, times]) => `${name} ${times}`).join(', ')}`);
    }
  }
  const routes = allRoutes();
  const missed = routes.filter((route) => !figures.routes[route]);
  assert(size < ENOUGH_FOR_EVERY_ROUTE || missed.length === 0, `Never reached: ${missed.join(', ')}`);
  console.log(
    `${size} taps and entries on ${routes.length - missed.length} of ${routes.length} screens: ` +
      'no crash, no broken rule, no text taken as markup, no request.',
  );
}
