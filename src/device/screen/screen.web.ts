import type { Screen } from './types';

/** Safari had only this name before 16.4. */
const page: HTMLElement & { webkitRequestFullscreen?: () => void } = document.documentElement;
const requestFullscreen = page.requestFullscreen ?? page.webkitRequestFullscreen;

let wanted = false;
let lock: WakeLockSentinel | null = null;
let turn: Promise<unknown> = Promise.resolve();

async function follow(): Promise<'done' | 'refused'> {
  if (!wanted) await lock?.release();
  else if (!lock || lock.released) lock = await navigator.wakeLock.request('screen').catch(() => null);
  return wanted && !lock ? 'refused' : 'done';
}

/** One request at a time, or a second lock would be taken and never released. */
const inTurn = (): ReturnType<typeof follow> => (turn = turn.then(follow, follow));

// Safari grants the lock only after a tap, and any browser may take it back.
document.addEventListener('click', () => wanted && (!lock || lock.released) && void inTurn(), true);

export const screen: Screen = {
  async keepAwake(on) {
    if (!window.isSecureContext) return 'needsHttps';
    if (!('wakeLock' in navigator)) return 'unsupported';
    wanted = on;
    return inTurn();
  },

  async fillScreen() {
    try {
      await requestFullscreen.call(page, { navigationUI: 'hide' });
      return 'done';
    } catch {
      return 'refused';
    }
  },

  fullScreen: () => (typeof requestFullscreen === 'function' ? 'onTap' : 'unavailable'),
};
