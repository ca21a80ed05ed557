import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** For `useNativeDriver`. The web has no native driver. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

const watchers = new Set<() => void>();
let reduced = false;
let subscription: { remove(): void } | undefined;

function change(next: boolean): void {
  reduced = next;
  watchers.forEach((watcher) => watcher());
}

/** However many rows watch, the device is asked once. */
function watch(watcher: () => void): () => void {
  if (watchers.size === 0) {
    void AccessibilityInfo.isReduceMotionEnabled().then(change);
    subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', change);
  }
  watchers.add(watcher);
  return () => {
    watchers.delete(watcher);
    if (watchers.size === 0) subscription?.remove();
  };
}

/** Whether the device asks for less motion. */
export const useReducedMotion = (): boolean => useSyncExternalStore(watch, () => reduced);
