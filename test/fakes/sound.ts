/** Set `state.readiness` to 'blocked' or 'muted' for a device that would not be heard. */
export function fakeSound() {
  const state = { ringing: false, rings: 0, chimes: 0, samples: 0, readiness: 'ready' };
  const waiting = [];
  const played = () => (state.readiness === 'blocked' ? 'blocked' : 'played');
  return {
    state,
    async chime() {
      state.chimes++;
      return played();
    },
    async sample() {
      state.samples++;
      return played();
    },
    async ring() {
      if (!state.ringing) state.rings++;
      state.ringing = true;
      return played();
    },
    async silence() {
      state.ringing = false;
    },
    readiness: async () => state.readiness,
    unblocked: () => new Promise((resolve) => waiting.push(resolve)),
    tap() {
      state.readiness = 'ready';
      waiting.splice(0).forEach((resume) => resume());
    },
  };
}
