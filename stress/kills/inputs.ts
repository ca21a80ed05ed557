import { PNG } from 'pngjs';
import { addDays } from '../../src/domain/dates';
import { firstSettings } from '../../src/domain/records/settings';
import { FAMILY_TABLES } from '../../src/domain/records/tables';
import { writeBackup } from '../../src/formats/backup/write';
import { ics, vevent } from '../../test/calendarFiles';
import { aNote, aRecord, anEvent, anItem } from '../../test/records';
import { many, randomFrom } from '../random';

export const CALENDAR = 'School';

const today = new Date().toISOString().slice(0, 10);

/** Each edition of the calendar adds events, changes some and drops others. Every title names its edition. */
export const lessonsIn = (edition: number) =>
  many(300 + (edition % 7), (index) => ({ uid: index + (edition % 50), title: `Lesson ${index} of ${edition}` }));

export const calendarFile = (edition: number): Buffer =>
  Buffer.from(
    ics(
      `X-WR-CALNAME:${CALENDAR}`,
      ...lessonsIn(edition).map(({ uid, title }) =>
        vevent(`UID:${uid}|SUMMARY:${title}|DTSTART;VALUE=DATE:${addDays(today, uid).replaceAll('-', '')}`),
      ),
    ),
  );

/** Every backup uses the same ids and file names for other contents, so a restore has to overwrite and rename. */
export const boardIn = (edition: number) => ({
  settings: [firstSettings({ weekStart: 1, use24h: true })],
  events: many(300 + (edition % 7), (index) =>
    anEvent({ id: `event${index}`, title: `Outing ${index} of ${edition}`, date: addDays(today, index) }),
  ),
  notes: many(20, (index) => aNote(`Note ${index} of ${edition}`, { id: `note${index}` })),
  listItems: many(3, (index) =>
    anItem(`Item ${index} of ${edition}`, { id: `item${index}`, ...(index > 0 && { done: true, doneAt: 0 }) }),
  ),
  photos: many(2, (position) =>
    aRecord('photos', { id: `photo${position}`, localUri: `photo${position}.png`, position, addedAt: 0 }),
  ),
});

export function picture(seed: number): Buffer {
  const random = randomFrom(seed);
  const png = new PNG({ width: 64, height: 48 });
  png.data = png.data.map(() => random.below(256));
  return PNG.sync.write(png);
}

export const photoIn = (edition: number, position: number): Buffer => picture(edition * 10 + position);

export async function backupFile(edition: number): Promise<Buffer> {
  const board = boardIn(edition);
  const chunks: Uint8Array[] = [];
  await writeBackup({
    records: new Map(FAMILY_TABLES.map((table) => [table, board[table] ?? []])),
    createdAt: Date.now(),
    readPhoto: async (name) => photoIn(edition, Number(/\d+/.exec(name))),
    write: async (chunk) => void chunks.push(chunk),
    step: async () => {},
  });
  return Buffer.concat(chunks);
}
