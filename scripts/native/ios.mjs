import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import { PNG } from 'pngjs';
import xcode from 'xcode';
import { readFileSync } from 'node:fs';
import { filesIn, read, readJson, readXml, unmet } from './tools.mjs';

const NAME = 'FamilyFridgeDisplay';
const APP = `ios/${NAME}`;
const RESOURCES = ['Images.xcassets', 'PrivacyInfo.xcprivacy', 'alarm.wav', 'chime.wav'];
const PROMPTS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const unquoted = (text) => String(text).replace(/^"|"$/g, '');

/** The plist library forgives broken XML, and Xcode does not. */
function readPlist(...path) {
  readXml(...path);
  return plist.parse(read(...path));
}

function projectFaults(root) {
  const text = read(root, `${APP}.xcodeproj/project.pbxproj`);
  const sections = xcode.project(join(root, `${APP}.xcodeproj/project.pbxproj`)).parseSync().hash.project.objects;
  const objects = Object.assign({}, ...Object.values(sections));
  const all = (kind) => Object.values(sections[kind]).filter((object) => object.isa);
  const built = (phase) =>
    all(phase).flatMap(({ files }) =>
      files.map(({ value }) => basename(unquoted(objects[objects[value]?.fileRef]?.path))),
    );
  // What is not relative to its group is made by Xcode, and "Target Support Files" by CocoaPods.
  const ours = all('PBXFileReference').filter(
    ({ sourceTree, path }) => sourceTree === '"<group>"' && !path.includes('Target Support'),
  );
  const settings = all('XCBuildConfiguration')
    .map(({ buildSettings }) => buildSettings)
    .filter((each) => each.INFOPLIST_FILE);
  const swift = filesIn(join(root, APP))
    .filter((path) => path.endsWith('.swift'))
    .map((path) => basename(path));
  const scheme = `${APP}.xcodeproj/xcshareddata/xcschemes/${NAME}.xcscheme`;
  readXml(root, scheme);
  const { version } = readJson(root, 'package.json');

  return unmet(
    ...[...new Set((text + read(root, scheme)).match(/\b[\dA-F]{24}\b/g))].map((id) => [
      objects[id],
      `The Xcode project has no object ${id}`,
    ]),
    ...[...ours.map(({ path }) => path), ...settings.map((each) => each.INFOPLIST_FILE)].map((path) => [
      existsSync(join(root, 'ios', unquoted(path))),
      `There is no file ${path}`,
    ]),
    ...swift.map((name) => [built('PBXSourcesBuildPhase').includes(name), `${name} is not compiled`]),
    ...RESOURCES.map((name) => [built('PBXResourcesBuildPhase').includes(name), `${name} is not copied into the app`]),
    [settings.every((each) => unquoted(each.MARKETING_VERSION) === version), `MARKETING_VERSION is not ${version}`],
  );
}

export function iosFaults(root) {
  const info = readPlist(root, APP, 'Info.plist');
  const scene = info.UIApplicationSceneManifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication[0];
  const delegate = join(root, APP, `${scene?.UISceneDelegateClassName.split('.').pop()}.swift`);
  const catalogue = join(root, APP, 'Images.xcassets');
  const images = filesIn(catalogue)
    .filter((path) => path.endsWith('Contents.json'))
    .flatMap((path) => (readJson(path).images ?? []).map(({ filename }) => join(dirname(path), filename)));
  const launch = [`${info.UILaunchScreen.UIColorName}.colorset`, `${info.UILaunchScreen.UIImageName}.imageset`];
  const icon = join(catalogue, 'AppIcon.appiconset/icon.png');
  const simdjson = /pod 'simdjson', :path => '(.+?)'/.exec(read(root, 'ios/Podfile'))?.[1];
  const { name } = readJson(root, 'app.json');

  return [
    ...projectFaults(root),
    ...unmet(
      [
        existsSync(delegate) && read(delegate).includes(`withModuleName: "${name}"`),
        `No scene delegate starts ${name}`,
      ],
      ...[...images, ...launch.map((set) => join(catalogue, set))].map((path) => [
        existsSync(path),
        `There is no file ${path}`,
      ]),
      [
        existsSync(icon) && !PNG.sync.read(readFileSync(icon)).alpha,
        'The app icon must be there, with no alpha channel',
      ],
      ...['', '~ipad'].map((device) => [
        info[`UISupportedInterfaceOrientations${device}`].length === 4,
        'An orientation is missing',
      ]),
      [simdjson && existsSync(join('ios', simdjson, 'simdjson.podspec')), 'The Podfile does not lead to simdjson'],
    ),
  ];
}

export function iosPrivacyFaults(root) {
  const info = readPlist(root, APP, 'Info.plist');
  const privacy = readPlist(root, APP, 'PrivacyInfo.xcprivacy');
  const prompts = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  return unmet(
    ...prompts.map((key) => [PROMPTS.includes(key), `The app could ask for ${key}`]),
    ...PROMPTS.map((key) => [info[key], `${key} is empty`]),
    [privacy.NSPrivacyCollectedDataTypes.length === 0, 'The privacy manifest declares collected data'],
    [privacy.NSPrivacyTracking === false, 'The privacy manifest declares tracking'],
    [read(root, APP, 'AppDelegate.swift').includes('isExcludedFromBackup = true'), 'Documents would be backed up'],
  );
}
