/** The device's clock and locale. Time comes from `Date`, so Jest's fake timers drive it. */
export function fakeSystem({ zone = 'Europe/London', locale = 'en-GB', platform = 'android' } = {}) {
  const listeners = new Set<(foreground: boolean) => void>();
  const state = { zone, foreground: true, settingsOpened: 0 };
  return {
    state,
    platform,
    now: () => Date.now(),
    monotonic: () => performance.now(),
    zone: () => state.zone,
    locale: () => locale,
    habits: () => (locale === 'en-US' ? { weekStart: 0, use24h: false } : { weekStart: 1, use24h: true }),
    isForeground: () => state.foreground,
    onForegroundChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSettings() {
      state.settingsOpened++;
      return 'opened';
    },
    describe: () => ({ device: 'Test tablet', errors: [] }),
    setForeground(foreground: boolean) {
      state.foreground = foreground;
      listeners.forEach((listener) => listener(foreground));
    },
  };
}
