import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoard } from '../../board/context';
import { Layer } from '../../ui/Layers';
import { Running, type ShowProps } from './Running';

/** After a waking tap, a second one this soon presses nothing. */
const SHIELD_MS = 450;

export const SlideShowOverlay = observer(function SlideShowOverlay({ glance }: ShowProps): ReactNode {
  const { presence } = useBoard();
  const [shielding, setShielding] = useState(false);
  useEffect(() => {
    if (!shielding) return;
    const timeout = setTimeout(() => setShielding(false), SHIELD_MS);
    return () => clearTimeout(timeout);
  }, [shielding]);

  function wake(): void {
    setShielding(true);
    presence.wake();
  }
  if (!presence.idle)
    return (
      shielding && <View collapsable={false} onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
    );
  return (
    <Layer level="slideShow" onBack={wake}>
      <Running glance={glance} onTap={wake} />
    </Layer>
  );
});
