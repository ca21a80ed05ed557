import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(__dirname, '..');

/** Runs each Jest file that takes its number of cases from `RUNS` in test/arbitraries.ts, with `size` cases. */
export async function properties({ size, seed }): Promise<void> {
  const files = readdirSync(join(ROOT, 'src'), { recursive: true, encoding: 'utf8' })
    .map((name) => join(ROOT, 'src', name))
    .filter((path) => path.endsWith('.test.ts') && /\bRUNS\b/.test(readFileSync(path, 'utf8')));
  assert(files.length > 0, 'No property tests were found');
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), '--maxWorkers=2', '--testTimeout=3600000', '--runTestsByPath', ...files],
    { cwd: ROOT, stdio: 'inherit', env: { ...process.env, STRESS_RUNS: String(size), STRESS_SEED: String(seed) } },
  );
  assert.equal(status, 0, 'A property does not hold');
  console.log(`${size} cases for each property in ${files.length} files: all hold.`);
}
