import { observable, reaction, runInAction, when } from 'mobx';
import type { Board } from '../../board/board';

const CHECK_MS = 6 * 3_600_000;
/** The slide show loads its code as it starts, and a worker that is answering requests holds back its successor. */
const SETTLE_MS = 4000;

/** Makes the board start with no server, and takes an update only when nobody would notice. Returns its stop. */
export function keepOffline(board: Board): () => void {
  // Both are missing on plain http.
  void navigator.storage?.persist?.();
  const workers = navigator.serviceWorker;
  if (!workers || import.meta.env.DEV) return () => {};

  const update = observable.box<ServiceWorker | null>(null, { deep: false });
  let checking: ReturnType<typeof setInterval> | undefined;

  function follow(registration: ServiceWorkerRegistration): void {
    const note = (): void => {
      if (registration.waiting && registration.active) runInAction(() => update.set(registration.waiting));
    };
    const watch = (): void => registration.installing?.addEventListener('statechange', note);
    registration.addEventListener('updatefound', watch);
    watch();
    note();
    // The server may be off for months; the board then simply stays as it is.
    checking = setInterval(() => void registration.update().catch(() => {}), CHECK_MS);
  }
  workers
    .register('./sw.js')
    .then(follow)
    .catch((error: unknown) => console.warn('The board cannot start offline', error));

  const { presence, records } = board;
  const isCalm = (): boolean => presence.idle && presence.drafts === 0 && records.timers.all.length === 0;
  const reloadWhenCalm = (): void => void when(isCalm, () => location.reload());
  const stopWaiting = reaction(
    () => isCalm() && update.get(),
    (worker) => {
      if (!worker) return;
      // Another tab may have switched to the update already.
      if (worker.state !== 'installed') return reloadWhenCalm();
      workers.addEventListener('controllerchange', reloadWhenCalm, { once: true });
      worker.postMessage({ type: 'SKIP_WAITING' });
    },
    { delay: SETTLE_MS },
  );
  return () => {
    stopWaiting();
    clearInterval(checking);
  };
}
