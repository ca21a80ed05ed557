import { findBrowser, installBrowser } from './commands/browser.mjs';
import { buildWeb, installPackages } from './commands/prepare.mjs';
import { run, succeeds } from './commands/run.mjs';

const CHECKS = ['lint', 'types', 'imports', 'test:unit', 'check:native', 'test:browser', 'test:stress'];

installPackages();
if (!succeeds(`node -e "new (require('better-sqlite3'))(':memory:')"`, 'ignore')) {
  console.log('Installing SQLite for the tests…');
  run('npm rebuild better-sqlite3');
}
installBrowser();
const browser = findBrowser();
if (browser) process.env.CHROMIUM = browser;
buildWeb();

for (const check of CHECKS) {
  console.log(`\n== ${check}`);
  run(`npm run -s ${check}`);
}
