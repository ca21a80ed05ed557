import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { build } from 'vite';
import { read, readJson, unmet } from './tools.mjs';

export const NOTICES = 'src/features/about/licences.generated.json';

/** These ship without being in a bundle: they go into the iOS app, the service worker and the page. */
const UNBUNDLED = ['node_modules/@nozbe/simdjson', 'node_modules/workbox-core', 'node_modules/systemjs'];
const COPYRIGHT = /^\W*(Copyright|©)\s*(\(c\)|©|\d|[A-Z@])(?!.*\[yyyy\]).*$/gm;

/** The files that go into the web build. */
export async function webSources(outDir) {
  const sources = [];
  const collect = (_, chunks) =>
    void sources.push(...Object.values(chunks).flatMap(({ moduleIds }) => moduleIds ?? []));
  await build({
    logLevel: 'silent',
    build: { outDir: resolve(outDir) },
    plugins: [{ name: 'sources', generateBundle: collect }],
  });
  return sources;
}

function noticeOf(folder) {
  const { name, license } = readJson(folder, 'package.json');
  const file = readdirSync(folder)
    .sort()
    .find((each) => /^licen[cs]e/i.test(each));
  const whole = file ? read(folder, file).replaceAll('\r', '') : '';
  const paragraphs = whole
    .replace(COPYRIGHT, '')
    .split(/\n\s*\n/)
    .map((text) => text.replace(/\s+/g, ' ').trim());
  return {
    name,
    licence: license?.type ?? license ?? 'See its text',
    copyright: (whole.match(COPYRIGHT) ?? []).map((line) => line.trim()).join('\n'),
    paragraphs: paragraphs.filter(Boolean),
  };
}

/** Each package that ships. Most licences share their paragraphs, so each is stored once and named by its index. */
export function notices(sources, { dependencies }) {
  const bundled = sources.flatMap((path) => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
  const linked = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const found = [...new Set([...bundled, ...linked, ...UNBUNDLED])].sort().map(noticeOf);
  const packages = [...new Map(found.map((notice) => [notice.name, notice])).values()].sort((a, b) =>
    a.name.localeCompare(b.name, 'en'),
  );
  const paragraphs = [...new Set(packages.flatMap((notice) => notice.paragraphs))];
  const indexed = packages.map((notice) => ({
    ...notice,
    paragraphs: notice.paragraphs.map((text) => paragraphs.indexOf(text)),
  }));
  const lines = (list) => list.map((entry) => JSON.stringify(entry)).join(',\n');
  return `{"packages": [\n${lines(indexed)}\n], "paragraphs": [\n${lines(paragraphs)}\n]}\n`;
}

export const noticeFaults = (current) =>
  unmet([
    JSON.stringify(readJson(NOTICES)) === JSON.stringify(JSON.parse(current)),
    'They are out of date. Run: npm run check:native -- --write-licences',
  ]);
