import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export interface Loadable<P> {
  (props: P): ReactNode;
  load(): Promise<unknown>;
}

/**
 * A component whose code loads on demand. It draws nothing until then, and at once afterwards:
 * `React.lazy` would suspend even when loaded, and React holds a suspended tree back by 300 ms.
 */
export function loadable<P extends object = object>(fetchCode: () => Promise<ComponentType<P>>): Loadable<P> {
  let Loaded: ComponentType<P> | null = null;
  const load = async (): Promise<void> => {
    Loaded ??= await fetchCode();
    // Metro answers a module that throws with one that has no exports.
    if (!Loaded) throw new Error('The screen did not load');
  };

  function Component(props: P): ReactNode {
    const [, redraw] = useState(0);
    const waiting = !Loaded;
    useEffect(() => {
      if (!waiting) return;
      // Throwing from the updater hands a failed load to the nearest error boundary.
      const fail = (error: unknown): void =>
        redraw(() => {
          throw error;
        });
      load().then(() => redraw(1), fail);
    }, [waiting]);
    return Loaded && <Loaded {...props} />;
  }
  return Object.assign(Component, { load });
}
