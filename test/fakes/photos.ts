/** Picks are named in `state.picks`. Only those ending in .jpg are pictures. */
export function fakePhotos() {
  const state = { files: new Map(), picks: 'cancelled', bookmarks: [] };
  const picked = (name) => ({
    name,
    keepAs: async (localUri) =>
      name.endsWith('.jpg') && state.files.set(localUri, new Uint8Array(1)) ? 'kept' : 'unreadable',
  });
  return {
    state,
    pick: async () => (Array.isArray(state.picks) ? state.picks.map(picked) : state.picks),
    open: async (name) => (state.files.has(name) ? { uri: `file:///${name}`, release() {} } : null),
    read: async (name) => state.files.get(name) ?? null,
    write: async (name, bytes) => void state.files.set(name, bytes),
    remove: async (name) => void state.files.delete(name),
    list: async () => [...state.files.keys()],
    readBookmark: async () => state.bookmarks.at(-1) ?? null,
    writeBookmark: async (id) => void state.bookmarks.push(id),
  };
}
