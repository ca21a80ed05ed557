import { useEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

/** Takes the focus from what a layer covers. A field inside it that has `autoFocus` keeps it. */
export function useLayerFocus(_layer: RefObject<View | null>, hasField = false): void {
  useEffect(() => {
    if (!hasField) Keyboard.dismiss();
  }, [hasField]);
}
