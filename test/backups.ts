import { Backup } from '../src/board/safety/backup';
import { photoFiles } from '../src/domain/records/photos';
import { seed, testBoard } from './board';

/** A board with some records, and with files for its photos whose bytes tell whose they are. */
export async function boardOf(records, { mark = 'ours', ...options } = {}) {
  const context = await testBoard(options);
  const disk = new Map();
  Object.assign(context.fakes.photos, {
    read: async (name) => disk.get(name) ?? null,
    write: async (name, bytes) => void disk.set(name, new Uint8Array(bytes)),
    remove: async (name) => void disk.delete(name),
    list: async () => [...disk.keys()],
  });
  await seed(context.board, records);
  // These hold the signatures that mislead a zip reader which searches for them.
  for (const name of (records.photos ?? []).flatMap(photoFiles))
    disk.set(name, new Uint8Array(Buffer.from(`PK\x07\x08PK\x03\x04PK\x05\x06 ${mark} ${name}`)));
  return { ...context, disk, backup: context.board.get(Backup) };
}

export async function reopened(context) {
  const { board } = await context.restart();
  return { ...context, board, backup: board.get(Backup) };
}

export async function backUp({ backup, fakes }) {
  await backup.backUp();
  return fakes.files.state.saved.at(-1).bytes;
}

export async function choose({ backup, fakes }, bytes) {
  fakes.files.offer('backup.zip', bytes);
  await backup.choose();
  return backup.state;
}

export async function restore(context, bytes) {
  expect(await choose(context, bytes)).toMatchObject({ step: 'preview' });
  await context.backup.restore();
}
