import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { createBoard } from '../../src/board/createBoard';
import { Importer } from '../../src/board/exchange/importer';
import { Lists } from '../../src/board/lists/lists';
import { Backup } from '../../src/board/safety/backup';
import { openData } from '../../src/data/data';
import { openStorage } from '../../src/data/storage';
import { TABLE_NAMES } from '../../src/domain/records/tables';
import { backupWords } from '../../src/i18n/en/backup';
import { fakeDevice } from '../../test/board';
import { recordsIn, type Rows } from '../stored';
import { backupFile, calendarFile } from './inputs';
import { storedFacts, type Operation } from './model';

const [file, photoFolder] = process.argv.slice(2);

/** Written at once, since the process may not live to flush a stream. */
const signal = (name: string): number => writeSync(1, `${name}\n`);

const readPhoto = (name: string): Buffer | null =>
  existsSync(join(photoFolder, name)) ? readFileSync(join(photoFolder, name)) : null;

/** The process that gets killed: the headless board on SQLite, with its photos in real files. */
async function main(): Promise<void> {
  const { device, fakes } = fakeDevice();
  fakes.photos.read = async (name) => readPhoto(name);
  fakes.photos.write = async (name, bytes) => writeFileSync(join(photoFolder, name), bytes);
  const storage = await openStorage(file);
  const board = await createBoard({ data: await openData(storage), device });
  await board.data.warmUp();
  const lists = board.get(Lists);

  /** Goes as far as the last tap, and answers that tap. */
  async function prepare(operation: Operation): Promise<() => Promise<{ ok: boolean }>> {
    switch (operation.name) {
      case 'add':
        return () => lists.add('shopping', operation.text);
      case 'tick':
        return () => lists.tick(board.records.listItems.all.find(({ text }) => text === operation.text));
      case 'clear':
        return () => lists.clearDone('shopping');
      case 'import': {
        const importer = board.get(Importer);
        fakes.files.offer('school.ics', calendarFile(operation.edition));
        await importer.choose();
        const { job } = importer.stage;
        return () => job.store(job.suggestions());
      }
      case 'restore':
        fakes.files.offer('backup.zip', await backupFile(operation.edition));
        await board.get(Backup).choose();
        return async () => {
          await board.get(Backup).restore();
          return { ok: board.notices.notice?.text === backupWords.restored };
        };
    }
  }

  process.on('message', async (operation: Operation) => {
    const tap = await prepare(operation);
    signal('begun');
    assert((await tap()).ok, `"${operation.name}" was refused`);
    signal('done');
  });
  process.on('disconnect', () => process.exit());

  const rows = await storage.read(TABLE_NAMES);
  const stored = recordsIn(Object.fromEntries(TABLE_NAMES.map((table, index) => [table, rows[index]])) as Rows);
  const files = stored.photos.map(({ localUri }) => readPhoto(localUri)?.toString('base64') ?? null);
  process.send(storedFacts(stored, files));
}

void main();
