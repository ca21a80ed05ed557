import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children straight after the frame that it first appears in, so that this frame need not wait for them. */
export const Later = ({ children, meanwhile }: { children: ReactNode; meanwhile?: ReactNode }): ReactNode =>
  useDeferredValue(true, false) ? children : meanwhile;
