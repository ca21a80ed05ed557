import { useEffect } from 'react';
import { useGoBack } from './goBack';

const handled = new WeakSet<Event>();

/** Escape does what Android's back button does. */
export function useBackButton(): void {
  const goBack = useGoBack();
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      if (event.key !== 'Escape' || event.isComposing || handled.has(event)) return;
      handled.add(event);
      goBack();
    }
    // Captured, because text fields stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [goBack]);
}
