/** `state.answer` is what the family says to the system's prompt. `state.alerts` holds those waiting or showing. */
export function fakeNotifications() {
  const state = { status: 'granted', answer: 'granted', prompts: 0, opened: [], alerts: new Map() };
  return {
    state,
    status: async () => state.status,
    async request() {
      if (state.status === 'unasked') {
        state.prompts++;
        state.status = state.answer;
      }
      return state.status;
    },
    async openSettings(status) {
      state.opened.push(status);
      return 'opened';
    },
    schedule: async (alert) => void state.alerts.set(alert.id, alert),
    cancel: async (id) => void state.alerts.delete(id),
    ids: async () => [...state.alerts.keys()],
  };
}
