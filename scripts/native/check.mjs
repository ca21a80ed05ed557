import { writeFileSync } from 'node:fs';
import jestConfig from '../../jest.config.js';
import { androidFaults, androidPrivacyFaults } from './android.mjs';
import { BYTECODE_TARGET, builtInFaults, bundle, compile, webOnlyFaults } from './bundles.mjs';
import { iosFaults, iosPrivacyFaults } from './ios.mjs';
import { NOTICES, noticeFaults, notices, webSources } from './licences.mjs';
import { autolink, codegenFaults, linkingFaults } from './linking.mjs';
import { run } from './tools.mjs';

const OUT = '.cache/native';
const megabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

/** A check answers its faults. One that throws has failed too. */
async function check(title, faultsOf) {
  const faults = await (async () => faultsOf())().catch((error) => [`${error.message}${error.stdout ?? ''}`]);
  console.log(`${faults.length > 0 ? '✗' : '✓'} ${title}`);
  faults.forEach((fault) => console.log(`    ${fault}`));
  if (faults.length > 0) process.exitCode = 1;
}

const linked = await autolink();
await check('Autolinking finds every native library', () => linkingFaults(linked));
await check('Codegen runs for both platforms', () => codegenFaults(linked, `${OUT}/codegen`));
await check('The Android project parses and has what it names', () => androidFaults('.'));
await check('The Xcode project parses and has what it names', () => iosFaults('.'));
await check('Android permissions equal the allow-list, and backup is off', () => androidPrivacyFaults('.', linked));
await check('iOS asks for no more than it should, and backup is off', () => iosPrivacyFaults('.'));
await check('Native tests run without the built-ins that Hermes lacks', () => builtInFaults(jestConfig));

const shipped = [];
await Promise.all(
  ['android', 'ios'].map((platform) =>
    check(`The ${platform} bundle compiles for Hermes and holds no web code`, async () => {
      const { script, sources } = await bundle(platform, OUT);
      shipped.push(...sources);
      console.log(`  ${platform} bytecode: ${megabytes(await compile(script))} (target ${megabytes(BYTECODE_TARGET)})`);
      return webOnlyFaults(sources);
    }),
  ),
);

await check('The licence notices match the packages that ship', async () => {
  const current = notices([...shipped, ...(await webSources(`${OUT}/web`))], linked);
  if (process.argv.includes('--write-licences') && !process.exitCode) writeFileSync(NOTICES, current);
  return noticeFaults(current);
});

await check('Each check fails when its subject is broken', async () => {
  await run(process.execPath, '--test', 'scripts/native/checks.test.mjs');
  return [];
});
