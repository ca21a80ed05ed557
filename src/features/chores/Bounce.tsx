import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../ui/motion';

/** Makes its child jump whenever `level` rises. */
export function Bounce({ level, children }: { level: number; children: ReactNode }): ReactNode {
  const calm = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const last = useRef(level);
  useEffect(() => {
    const rose = level > last.current;
    last.current = level;
    if (!rose || calm) return undefined;
    scale.setValue(1.5);
    Animated.spring(scale, { toValue: 1, friction: 4, tension: 120, useNativeDriver: NATIVE_DRIVER }).start();
    return () => scale.setValue(1);
  }, [level, calm, scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
