import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from './motion';

/** Fills its parent, unseen until `shown`. */
export function FadeIn({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0));
  const duration = useReducedMotion() ? 0 : 900;
  useEffect(() => {
    if (shown) Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true }).start();
  }, [opacity, shown, duration]);
  // Otherwise Android fades each child by itself, and a photo's black ground shows through it.
  return (
    <Animated.View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, { opacity }]}>
      {children}
    </Animated.View>
  );
}
