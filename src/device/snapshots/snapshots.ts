import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Snapshots } from './types';

const DRAFT = `${DocumentDirectoryPath}/snapshot-draft.zip`;
const LATEST = `${DocumentDirectoryPath}/snapshot.zip`;
/** iOS will not move a file onto another, and nothing here forces a file to disk. So the one before stays too. */
const EARLIER = `${DocumentDirectoryPath}/snapshot-earlier.zip`;

export const snapshots: Snapshots = {
  async read() {
    const kept: Uint8Array[] = [];
    for (const path of [LATEST, EARLIER])
      if (await exists(path)) kept.push(toByteArray(await readFile(path, 'base64')));
    return kept;
  },

  async write(bytes) {
    await writeFile(DRAFT, fromByteArray(bytes), 'base64');
    if ((await stat(DRAFT)).size !== bytes.length) throw new Error('The snapshot was not written whole');
    if (await exists(LATEST)) {
      if (await exists(EARLIER)) await unlink(EARLIER);
      await moveFile(LATEST, EARLIER);
    }
    await moveFile(DRAFT, LATEST);
  },
};
