import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Takes the focus from what a layer covers, and gives it back. A field inside it that has `autoFocus` keeps it. */
export function useLayerFocus(layer: RefObject<View | null>, _hasField = false): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    const element = layer.current as unknown as HTMLElement | null;
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true });
    return () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [layer, opener]);
}
