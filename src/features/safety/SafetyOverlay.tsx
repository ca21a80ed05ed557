import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Lock } from '../../board/safety/lock';
import type { Offer } from '../../board/safety/rescue';
import { Snapshot } from '../../board/safety/snapshot';
import { Wipe } from '../../board/safety/wipe';
import { Layer } from '../../ui/Layers';
import { loadable } from '../../ui/loadable';
import { WipeCover } from './WipeCover';

/** It brings the hashing code, which a board with no lock never needs. */
const PinDialog = loadable(async () => (await import('./PinDialog')).PinDialog);
const SnapshotDialog = loadable<{ offer: Offer }>(async () => (await import('./SnapshotDialog')).SnapshotDialog);

export const SafetyOverlay = observer(function SafetyOverlay(): ReactNode {
  const { asking } = useStore(Lock);
  const snapshot = useStore(Snapshot);
  const wiping = useStore(Wipe).secondsLeft > 0;
  return (
    <>
      {snapshot.offer && snapshot.asking && <SnapshotDialog offer={snapshot.offer} />}
      {asking && <PinDialog />}
      {wiping && (
        <Layer level="wipe">
          <WipeCover />
        </Layer>
      )}
    </>
  );
});
