{
  const answer = (request) =>
    new Promise((done, failed) =>
      Object.assign(request, { onsuccess: () => done(request.result), onerror: () => failed(request.error) }),
    );

  async function reading(name, stores, read) {
    const db = await answer(indexedDB.open(name));
    return Promise.all(read(db.transaction(stores)).map(answer)).finally(() => db.close());
  }

  window.readRows = async (tables) => {
    const rows = await reading('board', tables, (all) => tables.map((table) => all.objectStore(table).getAll()));
    return JSON.stringify(Object.fromEntries(tables.map((table, index) => [table, rows[index]])));
  };

  /** Each file in base64, or null if it is missing. */
  window.readPhotos = async (names) => {
    const files = await reading('photos', 'files', (all) => names.map((name) => all.objectStore('files').get(name)));
    return files.map((bytes) => (bytes ? btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')) : null));
  };
}
