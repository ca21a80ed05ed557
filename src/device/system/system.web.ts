import type { System } from './types';
import { weekStartIn } from './weekStart';

let known: { zone: string; offsets: string } | null = null;

/** Asking `Intl` is slow and happens every minute, so it is asked again only when `Date` hints at a new zone. */
function zone(): string {
  const now = Date.now();
  const offsets = [0, 91, 182, 273].map((days) => new Date(now + days * 86_400_000).getTimezoneOffset()).join();
  if (known?.offsets !== offsets) known = { zone: new Intl.DateTimeFormat().resolvedOptions().timeZone, offsets };
  return known.zone;
}

// Linux browsers can report a tag such as "en-US@posix", which `Intl` refuses.
const locale = (): string => /^[a-z]{2,3}(-[a-z\d]{2,8})*/i.exec(navigator.language)?.[0] ?? 'en';

const isForeground = (): boolean => document.visibilityState === 'visible';

export const system: System = {
  platform: 'web',
  now: () => Date.now(),
  monotonic: () => performance.now(),
  zone,
  locale,
  habits: () => ({
    weekStart: weekStartIn(new Intl.Locale(locale()).maximize().region),
    use24h: !new Intl.DateTimeFormat(locale(), { hour: 'numeric' }).resolvedOptions().hour12,
  }),
  isForeground,
  onForegroundChange(listener) {
    const report = (): void => listener(isForeground());
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
  openSettings: async () => 'unsupported',
  describe: () => ({ device: `${navigator.userAgent} (${location.protocol.slice(0, -1)})`, errors: [] }),
};
