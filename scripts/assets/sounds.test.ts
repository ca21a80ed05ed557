import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { scratchDatabase } from '../../test/board';
import { makeSounds } from './sounds.mjs';

const samplesOf = (bytes) => Array.from({ length: (bytes.length - 44) / 2 }, (_, at) => bytes.readInt16LE(44 + at * 2));

test('the sounds in the project are the script’s, loud, and silent at both ends', () => {
  for (const path of makeSounds(dirname(scratchDatabase()))) {
    const samples = samplesOf(readFileSync(path));
    const kept = samplesOf(readFileSync(join('assets/sounds', basename(path))));
    // `Math.sin` may differ in its last bit between machines.
    expect(kept.length === samples.length && kept.every((value, at) => Math.abs(value - samples[at]) <= 1)).toBe(true);
    expect(samples.some((value) => Math.abs(value) > 31_000)).toBe(true);
    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  }
});
