import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard } from '../../board/context';
import { Layer } from '../../ui/Layers';
import { useTapShield } from '../../ui/useTapShield';
import { Running, type ShowProps } from './Running';

export const SlideShowOverlay = observer(function SlideShowOverlay({ glance }: ShowProps): ReactNode {
  const { presence } = useBoard();
  const [shield, raiseShield] = useTapShield();

  function wake(): void {
    raiseShield();
    presence.wake();
  }
  if (!presence.idle) return shield;
  return (
    <Layer level="slideShow" onBack={wake}>
      <Running glance={glance} onTap={wake} />
    </Layer>
  );
});
