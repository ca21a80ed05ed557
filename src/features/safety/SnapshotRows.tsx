import Wrench from 'lucide-react-native/icons/wrench';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Snapshot } from '../../board/safety/snapshot';
import { snapshotWords as say } from '../../i18n/en/snapshot';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { instantWords } from './instantWords';

/** What needs repair, if anything, and the date of the daily snapshot. */
export const SnapshotRows = observer(function SnapshotRows(): ReactNode {
  const snapshot = useStore(Snapshot);
  const board = useBoard();
  const { offer, unreadable } = snapshot;
  const takenAt = snapshot.mark?.lastBackupAt ?? null;
  if (offer) {
    const detail = offer.damaged ? say.damagedTitle : say.emptyTitle;
    return <LinkRow icon={Wrench} label={say.pending} detail={detail} onPress={() => snapshot.ask(true)} />;
  }
  return (
    <>
      {unreadable > 0 && (
        <LinkRow
          icon={Wrench}
          label={say.pending}
          detail={say.unreadable(unreadable)}
          onPress={async () => (await snapshot.rescue()).mend()}
        />
      )}
      {takenAt !== null && (
        <Text size="caption" tone="muted">
          {say.kept(instantWords(board, takenAt).date)}
        </Text>
      )}
    </>
  );
});
