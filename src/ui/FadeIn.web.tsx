import type { ReactNode } from 'react';
import { useReducedMotion } from './motion';

/** A CSS transition runs off the main thread, which Animated on the web does not. */
export function FadeIn({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  const transition = useReducedMotion() ? 'none' : 'opacity 900ms';
  return <div style={{ position: 'absolute', inset: 0, opacity: shown ? 1 : 0, transition }}>{children}</div>;
}
