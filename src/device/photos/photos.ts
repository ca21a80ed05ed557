import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { pickFiles, type PickedFile } from './picker';
import type { Photos, PickedPhoto } from './types';

// Worked out at each start, because iOS moves the app's folder on update.
const FOLDER = `${DocumentDirectoryPath}/photos`;
const BOOKMARK = `${CachesDirectoryPath}/slide-show-bookmark`;

const pathOf = (name: string): string => `${FOLDER}/${name}`;
const makeFolder = (): Promise<void> => mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

const picked = ({ name, path }: PickedFile): PickedPhoto => ({
  name,
  async keepAs(localUri) {
    // The picker's copy lies in a cache that the system purges.
    if (!path || !(await exists(path))) return 'unreadable';
    await makeFolder();
    await moveFile(path, pathOf(localUri));
    return 'kept';
  },
});

export const photos: Photos = {
  async pick() {
    const files = await pickFiles();
    return typeof files === 'string' ? files : files.map(picked);
  },
  // The system decodes a picture at the size it is shown in, so a tablet needs no thumbnail files.
  open: async (localUri) =>
    (await exists(pathOf(localUri))) ? { uri: `file://${pathOf(localUri)}`, release() {} } : null,
  read: async (name) => ((await exists(pathOf(name))) ? toByteArray(await readFile(pathOf(name), 'base64')) : null),
  async write(name, bytes) {
    await makeFolder();
    await writeFile(pathOf(name), fromByteArray(bytes), 'base64');
  },
  async remove(name) {
    if (await exists(pathOf(name))) await unlink(pathOf(name));
  },
  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),
  readBookmark: async () => ((await exists(BOOKMARK)) ? readFile(BOOKMARK, 'utf8') : null),
  writeBookmark: (id) => writeFile(BOOKMARK, id, 'utf8'),
};
