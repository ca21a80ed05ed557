import { fromByteArray, toByteArray } from 'base64-js';
import type { Snapshots } from './types';

/** Not in IndexedDB: a browser that finds one of a site's databases corrupt may delete them all. */
const KEY = 'snapshot';

export const snapshots: Snapshots = {
  async read() {
    const text = localStorage.getItem(KEY);
    // The decoder throws on text that has been cut short.
    return text && text.length % 4 === 0 ? [toByteArray(text)] : [];
  },
  write: async (bytes) => localStorage.setItem(KEY, fromByteArray(bytes)),
};
