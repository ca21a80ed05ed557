import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Lock } from '../../board/safety/lock';
import { Wipe } from '../../board/safety/wipe';
import { Layer } from '../../ui/Layers';
import { loadable } from '../../ui/loadable';
import { WipeCover } from './WipeCover';

/** It brings the hashing code, which a board with no lock never needs. */
const PinDialog = loadable(async () => (await import('./PinDialog')).PinDialog);

export const SafetyOverlay = observer(function SafetyOverlay(): ReactNode {
  const { asking } = useStore(Lock);
  const wiping = useStore(Wipe).secondsLeft > 0;
  return (
    <>
      {asking && <PinDialog />}
      {wiping && (
        <Layer level="wipe">
          <WipeCover />
        </Layer>
      )}
    </>
  );
});
