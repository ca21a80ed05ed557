import { useRef } from 'react';

/** A handler that ignores taps while its job is still running, so that a double tap on Save saves and leaves once. */
export function useOnce<A extends unknown[]>(job: (...given: A) => Promise<unknown>): (...given: A) => void {
  const running = useRef(false);
  return (...given) => {
    if (running.current) return;
    running.current = true;
    void job(...given).finally(() => (running.current = false));
  };
}
