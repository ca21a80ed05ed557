import { chooseFiles } from './chooser.web';
import type { Files, PickedFile } from './types';

/** Safari reads a download only once its own question has been answered. */
const DOWNLOAD_MS = 5 * 60_000;

const picked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  release: async () => {},
});

export const files: Files = {
  async pick() {
    const [file] = await chooseFiles();
    return file ? picked(file) : 'cancelled';
  },

  async save(name, mimeType, produce) {
    // A Blob's bytes belong to the browser, outside the page's heap.
    const parts: Blob[] = [];
    await produce(async (chunk) => {
      const part = new Blob([chunk as Uint8Array<ArrayBuffer>]);
      // Reading waits until the browser has taken the bytes, and rejects if it had no room for them.
      await part.slice(-1).arrayBuffer();
      parts.push(part);
    });
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
    return 'saved';
  },
};
