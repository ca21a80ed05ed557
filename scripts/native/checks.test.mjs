import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { runInNewContext } from 'node:vm';
import jestConfig from '../../jest.config.js';
import { androidFaults, androidPrivacyFaults } from './android.mjs';
import { builtInFaults, compile, webOnlyFaults } from './bundles.mjs';
import { iosFaults, iosPrivacyFaults } from './ios.mjs';
import { noticeFaults, notices } from './licences.mjs';
import { androidCodegen, autolink, linkingFaults } from './linking.mjs';
import { read } from './tools.mjs';
import babel from '@babel/core';
import { createRequire } from 'node:module';

const linked = await autolink();
mkdirSync('.cache', { recursive: true });
const scratch = mkdtempSync('.cache/broken-');
after(() => rmSync(scratch, { recursive: true }));

function folderWith(files) {
  const root = mkdtempSync(join(scratch, 'case-'));
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), text);
  }
  return root;
}

function copyOfProject() {
  const root = folderWith({});
  const filter = (path) => !/[/\\](build|Pods|\.gradle|\.cxx)$/.test(path);
  for (const path of ['android', 'ios', 'assets', 'docs/privacy.md', 'app.json', 'package.json'])
    cpSync(path, join(root, path), { recursive: true, filter });
  return root;
}

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const APP = 'ios/FamilyFridgeDisplay';
const PROJECT = `${APP}.xcodeproj/project.pbxproj`;
const privacy = (root) => androidPrivacyFaults(root, linked);

// The check, the file, what it should then say, and the edit. With no edit the file is deleted.
const BREAKAGES = [
  [androidFaults, MANIFEST, /AndroidManifest/, '</application>', ''],
  [androidFaults, MANIFEST, /no class .Missing/, '.MainApplication', '.Missing'],
  [androidFaults, MANIFEST, /fontScale would recreate/, 'fontScale|', ''],
  [androidFaults, `${MAIN}/res/raw/alarm.wav`, /no resource raw\/alarm/],
  [androidFaults, `${MAIN}/res/values/strings.xml`, /no resource string\/app_name/],
  [androidFaults, 'android/app/build.gradle', /debug key/, 'signingConfigs.release', 'signingConfigs.debug'],
  [privacy, MANIFEST, /would ask for .*READ_CONTACTS/, 'VIBRATE', 'READ_CONTACTS'],
  [privacy, MANIFEST, /CAMERA is allowed but/, 'permission.CAMERA', 'permission.VIBRATE'],
  [privacy, 'android/app/src/release/AndroidManifest.xml', /would ask for .*INTERNET/, /.*INTERNET.*/, ''],
  [privacy, 'android/app/src/release/AndroidManifest.xml', /would ask for .*WRITE_EXTERNAL/, /.*WRITE_EXTERNAL.*/, ''],
  [privacy, MANIFEST, /Cloud backup is on/, 'allowBackup="false"', 'allowBackup="true"'],
  [privacy, `${MAIN}/res/xml/data_extraction_rules.xml`, /includes root/, 'domain="root"', 'domain="file"'],
  [privacy, 'docs/privacy.md', /does not explain .*WAKE_LOCK/, /WAKE_LOCK/g, ''],
  [iosFaults, `${APP}/Info.plist`, /Info.plist/, '</dict>', ''],
  [iosFaults, `${APP}/Info.plist`, /No scene delegate/, '.SceneDelegate', '.Other'],
  [iosFaults, PROJECT, /Expected/, 'objects = {', 'objects = '],
  [iosFaults, PROJECT, /no object/, /.*SceneDelegate.swift in Sources \*\/ = .*\n/, ''],
  [iosFaults, PROJECT, /alarm.wav is not copied/, /.*alarm.wav in Resources \*\/,\n/, ''],
  [iosFaults, 'assets/sounds/chime.wav', /no file .*chime.wav/],
  [iosFaults, `${APP}/Images.xcassets/AppIcon.appiconset/icon.png`, /no file .*icon.png/],
  [iosFaults, 'ios/Podfile', /simdjson/, /pod 'simdjson'.*/, ''],
  [iosFaults, 'package.json', /MARKETING_VERSION/, /"version": ".*?"/, '"version": "99.0.0"'],
  [iosPrivacyFaults, `${APP}/Info.plist`, /could ask for NSMicrophone/, 'NSCamera', 'NSMicrophone'],
  [iosPrivacyFaults, `${APP}/PrivacyInfo.xcprivacy`, /tracking/, '<false/>', '<true/>'],
  [iosPrivacyFaults, `${APP}/AppDelegate.swift`, /backed up/, 'isExcludedFromBackup = true', ''],
];

function verdict(check, root) {
  try {
    return check(root).join('\n');
  } catch (error) {
    return error.message;
  }
}

for (const [check, file, complaint, from, to] of BREAKAGES) {
  test(`a broken ${file} is reported as ${complaint}`, () => {
    const root = copyOfProject();
    assert.equal(verdict(check, root), '');
    if (from) writeFileSync(join(root, file), read(root, file).replace(from, to));
    else rmSync(join(root, file));
    assert.match(verdict(check, root), complaint);
  });
}

test('a library that autolinking misses is reported', () => {
  const { 'react-native-sound': _, ...dependencies } = linked.dependencies;
  assert.match(linkingFaults({ ...linked, dependencies }).join(), /react-native-sound is not linked on Android.*iOS/);
});

test('a specification that codegen cannot read is reported', async () => {
  const root = folderWith({
    'package.json': '{ "codegenConfig": { "name": "Broken", "jsSrcsDir": "." } }',
    'NativeBroken.ts': `export interface Spec extends TurboModule { go(when: Date): void }
      export default TurboModuleRegistry.getEnforcing<Spec>('Broken');`,
  });
  await assert.rejects(androidCodegen(root, root), /Date/);
});

test('a bundle that Hermes cannot compile is reported', async () => {
  await assert.rejects(
    compile(join(folderWith({ 'bundle.js': 'var pattern = /(?<a/;' }), 'bundle.js')),
    /regular expression/,
  );
});

test('web code in a native bundle is reported', () => {
  const web = ['/app/src/ui/Pager.web.tsx', '/app/src/app/web/main.tsx', '/app/node_modules/idb/build/index.js'];
  assert.equal(webOnlyFaults([...web, '/web/app/src/ui/Pager.tsx']).length, web.length);
});

test('native tests that keep all of Node’s built-ins are reported', () => {
  const projects = jestConfig.projects.map((project) => ({ ...project, setupFiles: [] }));
  assert.match(builtInFaults({ projects }).join(), /ios tests can use \[\].toSorted/);
});

test('licence notices for other packages than those that ship are reported', () => {
  assert.match(noticeFaults(notices(['/app/node_modules/rrule/index.js'], linked)).join(), /out of date/);
});

for (const profile of ['default', 'hermes-stable']) {
  test(`Babel’s ${profile} output compiles for Hermes and keeps MobX, generators, Unicode and worklets working`, async () => {
    const source = `
      import { autorun, computed, makeObservable, observableRef, runInAction } from 'mobx';
      class Counter {
        count = 1;
        constructor(private readonly step: number) { makeObservable(this, { count: observableRef, next: computed }); }
        get next() { return this.count + this.step; }
      }
      async function* letters(text: string) { yield* text.match(/\\p{L}/gu); }
      function double(n: number) { 'worklet'; return n * 2; }
      export async function probe() {
        const seen = [];
        const counter = new Counter(10);
        autorun(() => seen.push(counter.next));
        runInAction(() => counter.count++);
        for await (const letter of letters('é1𐐷')) seen.push(letter);
        return [...seen, double(2), typeof double.__workletHash].join();
      }`;
    const root = folderWith({ 'probe.ts': source });
    const caller = { name: 'metro', unstable_transformProfile: profile };
    const { code } = await babel.transformFileAsync(join(root, 'probe.ts'), { envName: 'production', caller });
    writeFileSync(join(root, 'probe.js'), code);
    await compile(join(root, 'probe.js'));
    const exports = {};
    runInNewContext(code, { exports, require: createRequire(import.meta.url), global: { Error } });
    assert.equal(await exports.probe(), '11,12,é,𐐷,4,number');
  });
}
