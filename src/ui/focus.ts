import { useEffect, type RefObject } from 'react';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/** Moves the focus to what has just opened. */
export function useArrivalFocus(view: RefObject<View | null>): void {
  useEffect(() => {
    if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [view]);
}

/** Takes the focus from what a layer covers. A field inside it that has `autoFocus` keeps it. */
export function useLayerFocus(layer: RefObject<View | null>, hasField = false): void {
  useArrivalFocus(layer);
  useEffect(() => {
    if (!hasField) Keyboard.dismiss();
  }, [hasField]);
}
