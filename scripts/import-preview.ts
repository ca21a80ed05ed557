import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { addDays, isDate } from '../src/domain/dates';
import { IMPORT_LIMITS, RefusedFile } from '../src/domain/exchange/incoming';
import { isZone, wallClockAt } from '../src/domain/zones';
import { exchangeWords as say } from '../src/i18n/en/exchange';
import { readWhole, shownBetween } from './preview';

const USAGE = `Usage: npm run -s import:preview -- FILE [--from YYYY-MM-DD --to YYYY-MM-DD]
Prints what the board would show for an .ics, .vcf or .zip file, in the zone given by TZ.
The range is a year from today unless given. Anything left out or altered is listed on standard error.`;

function preview(): string {
  const { values, positionals } = parseArgs({
    options: { from: { type: 'string' }, to: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (values.help) return USAGE;
  if (file === undefined || positionals.length > 1) throw new Error(USAGE);
  const timeZone = process.env.TZ?.replace(/^:/, '') || Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (!isZone(timeZone)) throw new Error(`TZ is "${timeZone}", which is not a zone such as Europe/London.`);
  const today = wallClockAt(Date.now(), timeZone).date;
  for (const date of [values.from, values.to])
    if (date !== undefined && !isDate(date)) throw new Error(`"${date}" is not a date such as 2027-03-22.`);
  const from = values.from ?? (values.to && values.to < today ? addDays(values.to, -365) : today);
  const to = values.to ?? addDays(from, 365);
  if (to < from) throw new Error('--to is before --from.');

  // npm runs scripts in the project's folder, and says here where it was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found || found.isDirectory()) throw new Error(`There is no file at ${path}.`);
  if (found.size > IMPORT_LIMITS.bytes) throw new RefusedFile('tooBig');
  const incoming = readWhole(file, readFileSync(path), timeZone, today);

  const remarks = incoming.kind === 'contacts' ? incoming.remarks : incoming.calendars.flatMap((one) => one.remarks);
  for (const { title, reason } of remarks) console.error(`${title || say.untitled}: ${say.reasons[reason]}.`);
  const answer =
    incoming.kind === 'contacts'
      ? incoming.birthdays
      : { timeZone, from, to, occurrences: shownBetween(incoming.calendars, from, to, timeZone) };
  return JSON.stringify(answer, null, 1);
}

try {
  console.log(preview());
} catch (error) {
  console.error(error instanceof RefusedFile ? say.refused[error.problem] : (error as Error).message);
  process.exitCode = 1;
}
