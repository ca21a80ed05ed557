/** Set `state.answer` for a browser that cannot stay awake. */
export function fakeScreen() {
  const state = { awake: false, filled: false, answer: 'done', fullScreen: 'automatic' };
  return {
    state,
    async keepAwake(on) {
      state.awake = on && state.answer === 'done';
      return on ? state.answer : 'done';
    },
    async fillScreen() {
      state.filled = true;
      return 'done';
    },
    fullScreen: () => state.fullScreen,
  };
}
