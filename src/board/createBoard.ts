import type { Data } from '../data/data';
import type { Device } from '../device/types';
import { SETTINGS_ID } from '../domain/records/settings';
import { SNAPSHOT_MARK } from '../domain/safety/snapshotMark';
import { defaultShortcuts } from '../domain/shortcutDefaults';
import { Board } from './board';

/** Ready to draw as soon as it resolves. Nothing runs in the background until `startEffects`. */
export async function createBoard({ data, device }: { data: Data; device: Device }): Promise<Board> {
  const board = new Board(data, device);
  const isNew = (): boolean => !board.records.settings.get(SETTINGS_ID);
  if (isNew()) {
    await board.commit((writes) => {
      if (!isNew()) return;
      writes.put('settings', board.preferences.settings);
      // If the board is not new but has lost its settings, it may have lost more.
      writes.remove('upkeep', SNAPSHOT_MARK);
      if (board.records.shortcutKeys.all.length === 0)
        defaultShortcuts().forEach((key) => writes.put('shortcutKeys', key));
    });
  }
  return board;
}
