import { chooseFiles } from './chooser.web';
import { Spool, removeAbandoned } from './spool.web';
import type { Files, PickedFile } from './types';

/** Safari reads a download only once its own question has been answered. */
const DOWNLOAD_MS = 5 * 60_000;
const IN_MEMORY_BYTES = 2_000_000;

void removeAbandoned();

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
    const spool = new Spool();
    const parts: Blob[] = [];
    let recent: Blob[] = [];
    try {
      await produce(async (chunk) => {
        const part = new Blob([chunk as Uint8Array<ArrayBuffer>]);
        // Reading waits until the browser has taken the bytes, and rejects if it had no room for them.
        await part.slice(-1).arrayBuffer();
        recent.push(part);
        if (recent.reduce((sum, { size }) => sum + size, 0) < IN_MEMORY_BYTES) return;
        parts.push(await spool.keep(new Blob(recent)));
        recent = [];
      });
    } catch (error) {
      await spool.empty();
      throw error;
    }
    const href = URL.createObjectURL(new Blob([...parts, ...recent], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => {
      URL.revokeObjectURL(href);
      void spool.empty();
    }, DOWNLOAD_MS);
    return 'saved';
  },
};
