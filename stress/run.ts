import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { serveSite } from '../e2e/support/site';
import { browserKills } from './kills/browser';
import { sqliteKills } from './kills/sqlite';
import { monkey } from './monkey/monkey';
import { properties } from './properties';
import { soak } from './soak';

/** Each part's size in the long form and in the short one. */
const PARTS = {
  'browser-kills': { run: browserKills, long: 200, short: 3 },
  'sqlite-kills': { run: sqliteKills, long: 200, short: 6 },
  monkey: { run: monkey, long: 10_000, short: 150 },
  soak: { run: soak, long: 30, short: 2 },
  // Jest runs the short form of these.
  properties: { run: properties, long: 100, short: 0 },
};

const USAGE = `Usage: npm run stress -- [${Object.keys(PARTS).join(' | ')}]… [--seed N] [--size N] [--short]`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { seed: { type: 'string', default: '1' }, size: { type: 'string' }, short: { type: 'boolean' } },
  });
  const names = positionals.length > 0 ? positionals : Object.keys(PARTS);
  const isCount = (text = '1'): boolean => /^[1-9]\d*$/.test(text);
  if (!names.every((name) => Object.hasOwn(PARTS, name)) || !isCount(values.seed) || !isCount(values.size))
    throw new Error(USAGE);

  const site = await serveSite();
  const failed: string[] = [];
  for (const name of names) {
    const part = PARTS[name];
    const size = Number(values.size ?? (values.short ? part.short : part.long));
    if (size === 0) continue;
    const command = `npm run stress -- ${name} --seed ${values.seed} --size ${size}${values.short ? ' --short' : ''}`;
    const folder = mkdtempSync(join(tmpdir(), 'fridge-stress-'));
    const from = performance.now();
    console.log(`\n${command}`);
    await part.run({ size, seed: Number(values.seed), short: values.short, folder, site: site.url }).catch((error) => {
      console.error(error.code === 'ERR_ASSERTION' ? error.message : error);
      failed.push(command);
    });
    console.log(
      `${failed.includes(command) ? 'FAILED' : 'Passed'} in ${Math.round((performance.now() - from) / 1000)} s.`,
    );
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }
  await site.stop();
  if (failed.length > 0) throw new Error(`\nFailed:\n${failed.join('\n')}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
