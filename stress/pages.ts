import type { BrowserContext } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const TABLET = {
  viewport: { width: 1280, height: 800 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  serviceWorkers: 'block',
} as const;

/** Runs scripts of `page/`, in order, ahead of the app. They are plain files, as tsx adds calls that a page lacks. */
export async function inject(context: BrowserContext, names: string[], startsAt = 0): Promise<void> {
  const scripts = names.map((name) => readFileSync(join(__dirname, 'page', `${name}.js`), 'utf8'));
  await context.addInitScript(
    `if (location.protocol === 'http:') { window.startsAt = ${startsAt}; ${scripts.join('')} }`,
  );
}

/** Not the app's doing: the tests turn service workers off, so that every run has the build under test. */
const EXPECTED = /service worker|start offline/i;

/** Collects errors, warnings, and requests for anything but the app's own files. */
export function faultsIn(context: BrowserContext, site: string): string[] {
  const faults: string[] = [];
  context.on('weberror', (report) => faults.push(`Uncaught: ${report.error().stack ?? report.error()}`));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !EXPECTED.test(message.text()))
      faults.push(`Console ${message.type()}: ${message.text()}`);
  });
  context.on('request', (request) => {
    const url = request.url();
    const isOwn =
      url.startsWith(site) && /^(assets\/[\w.-]+|[\w-]+\.(svg|png|webmanifest))?$/.test(url.slice(site.length));
    if (!/^(blob|data):/.test(url) && !(isOwn && request.method() === 'GET')) faults.push(`Request: ${url}`);
  });
  context.on('page', (page) => page.on('crash', () => faults.push('The page crashed')));
  return faults;
}
