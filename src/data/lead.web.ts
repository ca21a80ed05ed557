/**
 * The tab that was opened or touched last leads, since that is the one a browser lets play sound. The others queue
 * for the lock, so one of them takes over when it closes or crashes.
 */
export function followLead(name: string, listener: (leads: boolean) => void): () => void {
  const locks = globalThis.navigator?.locks;
  // Plain http has no Web Locks. Ringing in every tab is better than ringing in none.
  if (!locks) {
    listener(true);
    return () => {};
  }

  let leads = false;
  let withdraw = (): void => {};

  function ask(steal: boolean): void {
    withdraw();
    const asking = new AbortController();
    withdraw = () => asking.abort();
    const hold = (): Promise<unknown> => {
      if (asking.signal.aborted) return Promise.resolve();
      listener((leads = true));
      return new Promise((release) => asking.signal.addEventListener('abort', release));
    };
    locks.request(`${name}:lead`, steal ? { steal } : { signal: asking.signal }, hold).catch((error: Error) => {
      if (asking.signal.aborted) return;
      const stolen = error.name === 'AbortError';
      listener((leads = !stolen));
      if (stolen) ask(false);
    });
  }

  function claim(): void {
    if (!leads) ask(true);
  }
  claim();
  document.addEventListener('pointerdown', claim, true);
  return () => {
    document.removeEventListener('pointerdown', claim, true);
    withdraw();
  };
}
