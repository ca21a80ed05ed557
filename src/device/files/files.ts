import { CachesDirectoryPath, appendFile, mkdir, read, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { newId } from '../../domain/ids';
import type { Files, PickedFile } from './types';

/** Android's `read` turns its position into a 32-bit integer. */
const READABLE_BYTES = 2 ** 31 - 1;
const OUTBOX = `${CachesDirectoryPath}/outbox`;

/** How many saves have a file in the outbox. */
let saving = 0;
/** The removal of what a killed app left there. */
let emptying = Promise.resolve();

/** `unlink` rejects a missing path. Whatever it leaves is in the cache, which the system empties. */
const discard = (path: string): Promise<void> => unlink(path).catch(() => {});

function asCancelled(error: unknown): 'cancelled' {
  // A double tap asks for a second picker while the first is opening.
  const harmless: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
  if (isErrorWithCode(error) && harmless.includes(error.code)) return 'cancelled';
  throw error;
}

/** Android refuses to copy an empty file, and a huge one would fill the tablet only to be turned down. */
const uncopied = (name: string, size: number): PickedFile => ({
  name,
  size,
  async read() {
    if (size > 0) throw new RangeError('The file is too large to read');
    return new Uint8Array(0);
  },
  release: async () => {},
});

/** A picked address may be a stream from a cloud drive, which cannot seek. */
async function copied(name: string, uri: string, statedSize: number | null): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  // Some drives state a size of 0 when they do not know it, so the copy is tried first.
  if (copy.status === 'error' && statedSize === 0) return uncopied(name, 0);
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  // The picker makes a folder for each copy.
  const release = (): Promise<void> => discard(path.slice(0, path.lastIndexOf('/')));
  const { size } = await stat(path);
  return {
    name,
    size,
    release,
    async read(offset, length) {
      // A length of 0 means the whole file on iOS, and reading at the end throws on Android.
      const wanted = Math.min(length, size - offset);
      return wanted > 0 ? toByteArray(await read(path, wanted, offset, 'base64')) : new Uint8Array(0);
    },
  };
}

export const files: Files = {
  async pick() {
    const picked = await pick({ mode: 'import' }).catch(asCancelled);
    const file = picked === 'cancelled' ? undefined : picked.at(0);
    if (!file) return 'cancelled';
    const name = file.name ?? '';
    const { size } = file;
    return size !== null && size > READABLE_BYTES ? uncopied(name, size) : copied(name, file.uri, size);
  },

  async save(name, mimeType, produce) {
    // iOS suggests the name of the file itself, and Android the `fileName` option.
    const fileName = name.replace(/[/\\:]/g, '-');
    // A folder each, since an earlier save's dialog may still be open.
    const folder = `${OUTBOX}/${newId()}`;
    const path = `${folder}/${fileName}`;
    if (saving++ === 0) emptying = discard(OUTBOX);
    try {
      await emptying;
      await mkdir(folder);
      await writeFile(path, '', 'base64');
      let written = 0;
      await produce(async (chunk) => {
        await appendFile(path, fromByteArray(chunk), 'base64');
        written += chunk.length;
      });
      // On iOS `appendFile` reports success even when it could not open the file.
      if ((await stat(path)).size !== written) throw new Error('The file was not written whole');
      const uri = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
      const saved = await saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }).catch(asCancelled);
      if (saved === 'cancelled') return saved;
      if (saved[0].error) throw new Error(saved[0].error);
      return 'saved';
    } finally {
      saving--;
      await discard(folder);
    }
  },
};
