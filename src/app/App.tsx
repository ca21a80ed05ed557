import { useEffect, useState, type ReactNode } from 'react';
import type { Board } from '../board/board';
import { loadable } from '../ui/loadable';
import { boot } from './boot';
import { Root } from './Root';

const CannotOpen = loadable(async () => (await import('./Recovery')).CannotOpen);

export type Start = { board: Board } | { error: unknown };

export const start = (): Promise<Start> =>
  boot().then(
    (board) => ({ board }),
    (error: unknown) => ({ error }),
  );

/** The one gate: nothing draws until the records are in memory, so no screen has a loading state. */
export function App({ started }: { started?: Start }): ReactNode {
  const [state, setState] = useState(started);
  useEffect(() => {
    if (!state) void start().then(setState);
    // Android can unmount the app and mount it again in the same JavaScript runtime.
    return state && 'board' in state ? () => state.board.close() : undefined;
  }, [state]);

  if (!state) return null;
  return 'board' in state ? (
    <Root board={state.board} />
  ) : (
    <CannotOpen error={state.error} onRetry={() => void start().then(setState)} />
  );
}
