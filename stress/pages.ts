import type { BrowserContext } from '@playwright/test';
import { join } from 'node:path';

export const TABLET = {
  viewport: { width: 1280, height: 800 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  serviceWorkers: 'block',
} as const;

/** Runs scripts of `page/` ahead of the app. They are plain files, as tsx adds calls that a page does not have. */
export async function inject(context: BrowserContext, ...names: string[]): Promise<void> {
  for (const name of names) await context.addInitScript({ path: join(__dirname, 'page', `${name}.js`) });
}
