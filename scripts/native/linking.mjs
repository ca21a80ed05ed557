import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { filesIn, reactNative, read, readJson, run, unmet } from './tools.mjs';

const SCRIPTS = 'node_modules/react-native/scripts';
const ANDROID_ONLY = ['@zoontek/react-native-navigation-bar'];
// These run a check on the version of the other, or call into it, without declaring it as a dependency.
const PEERS = { 'react-native-vision-camera': ['react-native-nitro-modules', 'react-native-nitro-image'] };

/** What Gradle and CocoaPods will be told to link. */
export const autolink = async () => JSON.parse(await reactNative('config'));

export function linkingFaults({ project, dependencies }) {
  const hasNativeCode = (name) =>
    ['android', 'ios', 'apple', 'native/android'].some((folder) => existsSync(join('node_modules', name, folder)));
  const wanted = Object.keys(readJson('package.json').devDependencies).filter(hasNativeCode);
  const peers = wanted.flatMap((name) => PEERS[name] ?? []);
  return [
    ...unmet(
      [project.android, 'No Android project was found'],
      [project.ios?.xcodeProject, 'No Xcode project was found'],
    ),
    ...[...new Set([...wanted, ...peers])].flatMap((name) => {
      const { android, ios } = dependencies[name]?.platforms ?? {};
      return unmet(
        [android && existsSync(android.sourceDir), `${name} is not linked on Android`],
        [ANDROID_ONLY.includes(name) || (ios && existsSync(ios.podspecPath)), `${name} is not linked on iOS`],
      );
    }),
  ];
}

/** The two commands that Gradle runs for a library. */
export async function androidCodegen(root, out) {
  const { name, jsSrcsDir } = readJson(root, 'package.json').codegenConfig;
  const schema = join(out, name, 'schema.json');
  mkdirSync(join(out, name), { recursive: true });
  const combine = 'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
  await run(process.execPath, combine, '--platform', 'android', schema, join(root, jsSrcsDir));
  const options = [
    '--platform',
    'android',
    '--schemaPath',
    schema,
    '--outputDir',
    join(out, name),
    '--libraryName',
    name,
  ];
  await run(process.execPath, join(SCRIPTS, 'generate-specs-cli.js'), ...options);
  return unmet([Object.keys(readJson(schema).modules).length > 0, `Codegen found no specification in ${name}`]);
}

export async function codegenFaults({ dependencies }, out) {
  rmSync(out, { recursive: true, force: true });
  const libraries = Object.values(dependencies)
    .map((library) => ({ ...library, codegen: readJson(library.root, 'package.json').codegenConfig }))
    .filter(({ codegen }) => codegen && !codegen.includesGeneratedCode);
  const android = await Promise.all(libraries.map(({ root }) => androidCodegen(root, join(out, 'android'))));

  await run(
    process.execPath,
    join(SCRIPTS, 'generate-codegen-artifacts.js'),
    '-p',
    '.',
    '-t',
    'ios',
    '-o',
    join(out, 'ios'),
  );
  const generated = filesIn(join(out, 'ios'));
  const made = ({ name }) => generated.some((path) => path.includes(name));
  const provider = generated.find((path) => path.endsWith('RCTThirdPartyComponentsProvider.mm'));
  return unmet(...libraries.map(({ name, codegen }) => [made(codegen), `Codegen made nothing for ${name} on iOS`]), [
    provider && read(provider).includes('NSClassFromString'),
    'Codegen registered no iOS views',
  ]).concat(android.flat());
}
