/**
 * The system's file dialogs. `offer(name, contents)` queues the file that the next `pick` answers; with none queued it
 * is cancelled. `state.saved` collects `{ name, mimeType, bytes, text }`. `state.onSave` can be 'cancelled' or 'failed'.
 */
export function fakeFiles() {
  const state = { offered: [], saved: [], unreleased: 0, onSave: 'saved' };
  return {
    state,
    offer(name: string, contents: string | Uint8Array) {
      state.offered.push({ name, bytes: Buffer.from(contents) });
    },
    async pick() {
      const file = state.offered.shift();
      if (!file) return 'cancelled';
      state.unreleased++;
      return {
        name: file.name,
        size: file.bytes.length,
        read: async (offset, length) => new Uint8Array(file.bytes.subarray(offset, offset + length)),
        release: async () => void state.unreleased--,
      };
    },
    async save(name, mimeType, produce) {
      const chunks = [];
      await produce(async (chunk) => {
        if (state.onSave === 'failed') throw new Error('ENOSPC');
        chunks.push(Buffer.from(chunk));
      });
      if (state.onSave === 'cancelled') return 'cancelled';
      const bytes = Buffer.concat(chunks);
      state.saved.push({
        name,
        mimeType,
        bytes: new Uint8Array(bytes),
        get text() {
          return bytes.toString();
        },
      });
      return 'saved';
    },
  };
}
