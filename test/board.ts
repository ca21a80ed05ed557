import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createBoard } from '../src/board/createBoard';
import { openData } from '../src/data/data';
import { openStorage } from '../src/data/storage';
import { fakeCamera } from './fakes/camera';
import { fakeFiles } from './fakes/files';
import { fakeNotifications } from './fakes/notifications';
import { fakePhotos } from './fakes/photos';
import { fakeScreen } from './fakes/screen';
import { fakeShare } from './fakes/share';
import { fakeSnapshots } from './fakes/snapshots';
import { fakeSound } from './fakes/sound';
import { fakeSystem } from './fakes/system';

const cleanUps: (() => void)[] = [];

export const closeBoards = () =>
  cleanUps
    .splice(0)
    .reverse()
    .forEach((cleanUp) => cleanUp());

export function scratchDatabase() {
  const folder = mkdtempSync(join(tmpdir(), 'fridge-'));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true }));
  return join(folder, 'board.db');
}

/** Stops the clock at an instant. Move it with `jest.advanceTimersByTimeAsync`. */
export const freezeTime = (now: string) =>
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

export function fakeDevice(options = {}) {
  const fakes = {
    camera: fakeCamera(),
    files: fakeFiles(),
    notifications: fakeNotifications(),
    photos: fakePhotos(),
    screen: fakeScreen(),
    share: fakeShare(),
    snapshots: fakeSnapshots(),
    sound: fakeSound(),
  };
  const system = fakeSystem(options);
  const loaders = Object.fromEntries(Object.keys(fakes).map((name) => [name, async () => fakes[name]]));
  return { fakes, system, device: { system, ...loaders } };
}

/**
 * A board on a real SQLite file, with fake hardware and a stopped clock.
 * `restart()` answers a new board on the same file and hardware. Effects run only after `startEffects(board)`.
 */
export async function testBoard({
  now = '2027-03-10T12:00:00Z',
  file = scratchDatabase(),
  open = openStorage,
  ...options
} = {}) {
  freezeTime(now);
  const { fakes, system, device } = fakeDevice(options);
  async function start() {
    const board = await createBoard({ data: await openData(await open(file)), device });
    cleanUps.push(() => board.close());
    const restart = () => {
      board.close();
      return start();
    };
    return { board, fakes, system, file, restart };
  }
  return start();
}

/** Stores records directly, as `{ events: [...], listItems: [...] }`. */
export const seed = (board, tables) =>
  board.data.commit((writes) => {
    for (const [table, records] of Object.entries(tables)) for (const record of records) writes.put(table, record);
  });
