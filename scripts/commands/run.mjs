import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs one of this project's own fixed command lines, and says whether it worked. */
export const succeeds = (command, stdio = 'inherit') =>
  spawnSync(command, { cwd: ROOT, shell: true, stdio }).status === 0;

export function run(command) {
  if (!succeeds(command)) fail(`Failed: ${command}`);
}
