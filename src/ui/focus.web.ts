import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const elementOf = (view: RefObject<View | null>): HTMLElement | null => view.current as unknown as HTMLElement | null;

/** Moves the focus to what has just opened, and later gives it back. A field inside that has `autoFocus` keeps it. */
export function useArrivalFocus(view: RefObject<View | null>): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    const element = elementOf(view);
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true });
    return () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [view, opener]);
}

/** Takes the focus from what a layer covers, and makes Tab go round inside the layer. */
export function useLayerFocus(layer: RefObject<View | null>, _hasField = false): void {
  useArrivalFocus(layer);
  useEffect(() => {
    const element = elementOf(layer);
    function goRound(event: KeyboardEvent): void {
      if (event.key !== 'Tab' || !element) return;
      const stops = [...element.querySelectorAll<HTMLElement>('[tabindex="0"], input, textarea')];
      if (event.shiftKey) stops.reverse();
      const leaving = event.target === stops[stops.length - 1] || event.target === element;
      if (!leaving) return;
      event.preventDefault();
      stops[0]?.focus();
    }
    element?.addEventListener('keydown', goRound);
    return () => element?.removeEventListener('keydown', goRound);
  }, [layer]);
}
