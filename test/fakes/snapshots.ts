/** `state.kept` holds every snapshot written, newest first. `state.full` refuses the next ones. */
export function fakeSnapshots() {
  const state = { kept: [], full: false };
  return {
    state,
    read: async () => state.kept.slice(0, 2),
    async write(bytes) {
      if (state.full) throw new Error('ENOSPC');
      state.kept.unshift(bytes);
    },
  };
}
