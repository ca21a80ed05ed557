import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { reactNative, read, readJson, run, unmet } from './tools.mjs';

export const BYTECODE_TARGET = 3_500_000;

const HERMESC = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const WEB_ONLY =
  /node_modules\/(react-native-web|react-dom|idb|core-js|lokijs|@nozbe\/lokijs)\/|^(?!.*node_modules).*\/src\/.*(\.web\.|\/web\/|indexedDb)/;

/** Compiles with the flags of a release build, and answers the bytecode's size. */
export async function compile(script) {
  const hermesc = join('node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);
  await run(hermesc, '-w', '-O', '-emit-binary', '-output-source-map', '-out', `${script}.hbc`, script);
  return statSync(`${script}.hbc`).size;
}

/** Makes the bundle that Gradle or Xcode would, and answers its path and the files that went into it. */
export async function bundle(platform, out, entry = 'index.js') {
  mkdirSync(out, { recursive: true });
  const script = join(out, `${platform}.js`);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': entry,
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
  };
  await reactNative('bundle', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]));
  return { script, sources: readJson(`${script}.map`).sources.map((path) => path.replaceAll('\\', '/')) };
}

export const webOnlyFaults = (sources) =>
  sources.filter((path) => WEB_ONLY.test(path)).map((path) => `${path} is for the web`);

/** Runs each native Jest project's set-up on fresh built-ins, and looks at what is left. */
export function builtInFaults({ projects }) {
  const uses = [
    '[].toSorted',
    'Object.groupBy',
    'globalThis.structuredClone',
    'globalThis.TextDecoder',
    'Intl.Segmenter',
    'Intl.PluralRules',
  ];
  return ['ios', 'android'].flatMap((name) => {
    const { setupFiles = [] } = projects.find(({ displayName }) => displayName === name);
    const setUp = setupFiles
      .filter((path) => path.endsWith('hermes.js'))
      .map((path) => read(path.replace('<rootDir>', '.')));
    const left = runInNewContext(`${setUp.join('\n')};[${uses}]`, { structuredClone, TextDecoder });
    return unmet(...uses.map((use, index) => [!left[index], `The ${name} tests can use ${use}, which Hermes lacks`]));
  });
}
