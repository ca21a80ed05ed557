export function fakeCamera() {
  const state = { outcome: 'started', watcher: null };
  return {
    state,
    async start(watcher) {
      if (state.outcome === 'started') state.watcher = watcher;
      return state.outcome;
    },
    async stop() {
      state.watcher = null;
    },
    see: (level) => state.watcher.onSample(new Array(16).fill(level)),
  };
}
