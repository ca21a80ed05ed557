import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { filesIn, read, readJson, readXml, unmet } from './tools.mjs';

const MAIN = 'android/app/src/main';
const MANIFEST = 'AndroidManifest.xml';
/** The JavaScript asks for these by name. */
const NAMED_IN_CODE = ['raw/alarm', 'raw/chime', 'drawable/ic_notification'];
const FROM_APPCOMPAT = /\/abc_/;
const KEEPS_ACTIVITY = [
  'orientation',
  'screenSize',
  'smallestScreenSize',
  'screenLayout',
  'fontScale',
  'density',
  'locale',
  'uiMode',
  'keyboard',
];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const manifestAt = (...folder) => readXml(...folder, MANIFEST).manifest[0];

/** Each resource of a file, as "type/name". */
function resourcesIn(path) {
  const type = basename(dirname(path)).split('-')[0];
  if (type !== 'values') return [`${type}/${basename(path).split('.')[0]}`];
  return Object.entries(readXml(path).resources[0])
    .filter(([, entries]) => Array.isArray(entries))
    .flatMap(([tag, entries]) => entries.map(({ name }) => `${tag}/${name}`));
}

export function androidFaults(root) {
  const files = filesIn(join(root, 'android/app/src'));
  const xml = files.filter((path) => path.endsWith('.xml'));
  xml.forEach((path) => readXml(path));
  const resources = new Set(filesIn(join(root, MAIN, 'res')).flatMap(resourcesIn));
  const named = xml.flatMap((path) =>
    [...read(path).matchAll(/"@(\w+\/\w+)"|>@(\w+\/\w+)</g)].map(([, a, b]) => a ?? b),
  );

  const [application] = manifestAt(root, MAIN).application;
  const [activity] = application.activity;
  const gradle = read(root, 'android/app/build.gradle');
  const namespace = /namespace "(.+)"/.exec(gradle)[1];
  const source = (element) => `${join(root, MAIN, 'java', ...(namespace + element['android:name']).split('.'))}.kt`;
  const { name } = readJson(root, 'app.json');
  const changes = activity['android:configChanges'].split('|');

  return unmet(
    ...[...new Set([...named, ...NAMED_IN_CODE])].map((id) => [
      resources.has(id) || FROM_APPCOMPAT.test(id),
      `There is no resource ${id}`,
    ]),
    ...[application, activity].map((element) => [
      existsSync(source(element)),
      `There is no class ${element['android:name']}`,
    ]),
    ...KEEPS_ACTIVITY.map((change) => [changes.includes(change), `A change of ${change} would recreate the activity`]),
    [
      existsSync(source(activity)) && read(source(activity)).includes(`"${name}"`),
      `The activity does not start ${name}`,
    ],
    [!gradle.includes('signingConfigs.debug'), 'A release would be signed with the debug key'],
    [existsSync(join(root, 'android/gradle/wrapper/gradle-wrapper.jar')), 'The Gradle wrapper is missing'],
  );
}

/** Merges as Gradle would, as far as npm packages go. The workflow checks a built APK, which adds Maven's. */
export function androidPrivacyFaults(root, { dependencies }) {
  const libraries = Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []);
  const folders = [
    join(root, MAIN),
    join(root, 'android/app/src/release'),
    ...libraries.map((folder) => join(folder, 'src/main')),
  ];
  const entries = folders
    .filter((folder) => existsSync(join(folder, MANIFEST)))
    .map((folder) => manifestAt(folder))
    .flatMap((manifest) => [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])]);
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const asked = [...new Set(entries.map((entry) => entry['android:name']))].filter((name) => !removed.includes(name));
  const allowed = read(root, 'android/allowed-permissions.txt').trim().split(/\s+/);
  const explained = read(root, 'docs/privacy.md');

  const [application] = manifestAt(root, MAIN).application;
  const rules = readXml(root, MAIN, 'res/xml/data_extraction_rules.xml')['data-extraction-rules'][0];
  const excludes = (way, domain) =>
    rules[way]?.[0].exclude?.some((rule) => rule.domain === domain && rule.path === '.');

  return unmet(
    ...asked.map((name) => [allowed.includes(name), `A release would ask for ${name}`]),
    ...allowed.map((name) => [asked.includes(name), `${name} is allowed but not asked for`]),
    ...allowed.map((name) => [explained.includes(name.split('.').pop()), `docs/privacy.md does not explain ${name}`]),
    [application['android:allowBackup'] === 'false', 'Cloud backup is on'],
    [application['android:dataExtractionRules'], 'The rules against backup and transfer are not used'],
    ...['cloud-backup', 'device-transfer'].flatMap((way) =>
      BACKUP_DOMAINS.map((domain) => [excludes(way, domain), `${way} includes ${domain}`]),
    ),
  );
}
