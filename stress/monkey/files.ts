import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONTACTS, SCHOOL, ics, vcard, vevent } from '../../test/calendarFiles';
import { picture } from '../kills/inputs';
import type { Random } from '../random';
import { MARKUP } from './texts';

const file = (name: string, contents: string | Buffer) => ({ name, mimeType: '', buffer: Buffer.from(contents) });

const AWKWARD = [...MARKUP, 'عيد ميلاد 🎂', 'Long '.repeat(600)];

const CALENDARS = [
  file('school.ics', SCHOOL),
  file('school.ics', SCHOOL.replace('Farm trip', 'Zoo trip').replace('UID:play', 'UID:concert')),
  file(
    'contacts.vcf',
    CONTACTS + AWKWARD.map((name) => vcard('VERSION:3.0', `FN:${name}`, 'BDAY:1990-03-11')).join(''),
  ),
  file(
    `${MARKUP[0]}.ics`,
    ics(
      `X-WR-CALNAME:${MARKUP[2]}`,
      ...AWKWARD.map((text, day) =>
        vevent(`UID:${day}|SUMMARY:${text}|LOCATION:${text}|DESCRIPTION:${text}|DTSTART:2027031${day}T170000`),
      ),
    ),
  ),
];

export const FIRST_BACKUP = readFileSync(join(__dirname, '../../test/fixtures/backup-v1.zip'));

/** What the monkey gives a file chooser: mostly what the control asked for, and sometimes rubbish. */
export function filesFor(wanted: 'photos' | 'backup' | 'calendar', backups: readonly Buffer[], random: Random) {
  const backup = random.pick(backups);
  if (random.chance(0.2))
    return [
      random.pick([file(`${MARKUP[0]}.jpg`, 'Soup'), file('empty', ''), file('cut.zip', backup.subarray(0, -30))]),
    ];
  if (wanted === 'photos') return [1, 2].map((count) => file(`${count}.png`, picture(random.below(1000))));
  return [wanted === 'backup' ? file('board.zip', backup) : random.pick(CALENDARS)];
}
