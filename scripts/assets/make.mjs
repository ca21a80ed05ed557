import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { icons } from './icons.mjs';
import { makeSounds } from './sounds.mjs';

const files = [
  ...icons(readFileSync('assets/icon.svg', 'utf8')),
  // The Xcode project names the sounds where they are. Android takes resources only from its own folder.
  ...makeSounds().map((path) => [`android/app/src/main/res/raw/${basename(path)}`, readFileSync(path)]),
];

for (const [path, contents] of files) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}
console.log(`Wrote ${files.length} icons and sounds.`);
