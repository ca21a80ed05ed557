import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** For `useNativeDriver`. The web has no native driver. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

/** Whether the device asks for less motion. */
export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription?.remove();
  }, []);
  return reduced;
}
