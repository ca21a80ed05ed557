export function fakeShare() {
  const state = { outcome: 'shared', shared: [], copied: [] };
  return {
    state,
    async text(text) {
      state.shared.push(text);
      return state.outcome;
    },
    async copy(text) {
      state.copied.push(text);
      return 'copied';
    },
  };
}
