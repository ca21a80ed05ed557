import { deepStrictEqual } from 'node:assert';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fromDay } from '../src/domain/dates';
import { readWhole, shownBetween, type Shown } from './preview';

const RULES = 'rfc5545-recurrences.json';
const folder = process.argv[2] ?? '';
if (![RULES, 'calendars', 'contacts'].every((name) => existsSync(join(folder, name)))) {
  console.error(`Usage: npx tsx scripts/check-samples.ts DIR\nDIR holds calendars/, contacts/ and ${RULES}.`);
  process.exit(2);
}

const today = fromDay(Math.floor(Date.now() / 86_400_000));
const json = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
let passed = 0;
let failed = 0;

function check(name: string, actual: () => unknown, expected: unknown): void {
  try {
    deepStrictEqual(actual(), expected);
    passed++;
  } catch (error) {
    failed++;
    console.error(`FAILED ${name}\n${(error as Error).message}`);
  }
}

function shown(contents: Uint8Array, zone: string, from: string, to: string): Shown[] {
  const incoming = readWhole('sample', contents, zone, today);
  return incoming.kind === 'calendars' ? shownBetween(incoming.calendars, from, to, zone) : [];
}

function samples(kind: string, ending: string) {
  const names = readdirSync(join(folder, kind)).filter((name) => name.endsWith(ending));
  return names.map((name) => ({
    name,
    contents: readFileSync(join(folder, kind, name)),
    expected: json(join(folder, kind, name.replace(ending, '.expected.json'))),
  }));
}

for (const { name, contents, expected } of samples('calendars', '.ics'))
  check(name, () => shown(contents, expected.timeZone, expected.from, expected.to), expected.occurrences);

for (const { name, contents, expected } of samples('contacts', '.vcf')) {
  const birthdays = () => {
    const incoming = readWhole(name, contents, 'UTC', today);
    return incoming.kind === 'contacts' && incoming.birthdays;
  };
  check(name, birthdays, expected);
}

const { timeZone, time, examples } = json(join(folder, RULES));
for (const { dtstart, rrule, exdates, complete, dates } of examples) {
  const lines = [
    `DTSTART;TZID=${timeZone}:${dtstart}`,
    `RRULE:${rrule}`,
    ...exdates.map((date: string) => `EXDATE;TZID=${timeZone}:${date}`),
  ];
  const file = Buffer.from(['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...lines, 'END:VEVENT', 'END:VCALENDAR'].join('\r\n'));
  check(
    rrule,
    () =>
      shown(file, timeZone, '1900-01-01', complete ? '2100-01-01' : dates.at(-1)).map(
        (one) => `${one.startDate} ${one.startTime}`,
      ),
    dates.map((date: string) => `${date} ${time}`),
  );
}

console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
