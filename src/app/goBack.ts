import { useCallback } from 'react';
import { useLayers } from '../ui/Layers';
import { useGo } from '../ui/navigation';

/** One step back: whatever covers the screen, or else the screen itself. */
export function useGoBack(): () => void {
  const layers = useLayers();
  const go = useGo();
  return useCallback(() => {
    const top = layers.top();
    if (top) top[1].onBack?.();
    else go.back();
  }, [layers, go]);
}
