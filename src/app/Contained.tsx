import { useEffect, type ReactNode } from 'react';
import { MINUTE_MS } from '../domain/dates';
import { Boundary } from '../ui/Boundary';

function RetryLater({ retry, children }: { retry: () => void; children: ReactNode }): ReactNode {
  useEffect(() => {
    const timeout = setTimeout(retry, MINUTE_MS);
    return () => clearTimeout(timeout);
  }, [retry]);
  return children;
}

/** For a tile or an overlay: if it crashes the rest carries on, and it is tried again a minute later. */
export const Contained = ({ instead, children }: { instead?: ReactNode; children: ReactNode }): ReactNode => (
  <Boundary fallback={(reset) => <RetryLater retry={reset}>{instead}</RetryLater>}>{children}</Boundary>
);
