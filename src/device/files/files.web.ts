import type { Files, PickedFile } from './types';

/** The second half of a double tap lands before the picker has opened. */
const OPENING_MS = 1000;
const ABANDONED_MS = 10 * 60_000;
/** Safari reads a download only once its own question has been answered. */
const DOWNLOAD_MS = 5 * 60_000;

const picked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  release: async () => {},
});

export const files: Files = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      // Before Safari 16.4 and Chrome 113 there is no "cancel" event. The next use of the page stands in for it.
      const signs = ['pointerdown', 'keydown'];
      const timeouts = [
        setTimeout(() => signs.forEach((sign) => addEventListener(sign, finish, true)), OPENING_MS),
        setTimeout(finish, ABANDONED_MS),
      ];
      function finish(): void {
        timeouts.forEach((timeout) => clearTimeout(timeout));
        signs.forEach((sign) => removeEventListener(sign, finish, true));
        input.remove();
        const file = input.files?.[0];
        resolve(file ? picked(file) : 'cancelled');
      }
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      // Safari sends no "change" to an input outside the document.
      document.body.append(input);
      input.click();
    }),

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
