import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { buildWeb, installPackages } from './commands/prepare.mjs';
import { ROOT } from './commands/run.mjs';

// npm runs this before it packs the project, and twice when it installs from a git URL.
//
// To prepare a git URL, npm runs `npm install` in a temporary clone, and lets it inherit `--global`. That installs
// nothing in the clone and replaces the package's global folder with a link to it. npm then runs this again, packs the
// clone, unpacks it through the link and deletes the clone.
const { env } = process;

function replaceLinkToClone() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const installed = join(env.npm_config_global_prefix ?? '', modules, env.npm_package_name ?? '');
  // `npm link` makes the same link to a real checkout, and means it.
  if (!basename(ROOT).startsWith('git-clone') || !existsSync(installed)) return;
  if (realpathSync(installed) !== realpathSync(ROOT)) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

delete env.npm_config_global;
delete env.npm_config_location;
installPackages();
buildWeb();
// Set during the first run only, when the inner install still needs its link.
if (!env._PACOTE_NO_PREPARE_) replaceLinkToClone();
