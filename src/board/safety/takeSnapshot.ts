import { markAt } from '../../domain/safety/snapshotMark';
import { snapshotOf } from '../../formats/backup/snapshot';
import type { Board } from '../board';
import { lastCopy, lastReadable } from './lastCopy';
import { SeenTime } from './seenTime';
import type { Snapshot } from './snapshot';

export async function takeSnapshot(board: Board, snapshot: Snapshot): Promise<void> {
  const createdAt = board.clock.now();
  const { mark } = snapshot;
  // The mark goes first: after a kill, a snapshot without one would be offered to a board that has lost nothing.
  // Writing also shows up a database that a browser has deleted since the last write.
  const marked = await board.data.commit((writes) => {
    if (snapshot.boardIsEmpty || (mark && !snapshot.mark)) return 'lost';
    return writes.put('upkeep', { ...markAt(mark?.lastBackupAt ?? null), seenMs: board.get(SeenTime).now() });
  });
  if (!marked.ok) return;
  const { records } = await lastReadable(board, () => lastCopy(board));
  await (await board.capability('snapshots')).write(await snapshotOf(records, createdAt));
  await board.data.commit((writes) => snapshot.mark && writes.put('upkeep', markAt(createdAt)));
}
