import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { LONGEST_SIDE } from '../../domain/records/photos';
import type { Photos, PickedPhoto } from './types';

// Worked out at each start, because iOS moves the app's folder on update.
const FOLDER = `${DocumentDirectoryPath}/photos`;
/** The picker decodes every pick at full size. */
const AT_ONCE = 20;

const pathOf = (name: string): string => `${FOLDER}/${name}`;
const makeFolder = (): Promise<void> => mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

const picked = ({ uri, fileName, width }: Asset): PickedPhoto => ({
  name: fileName ?? '',
  async keepAs(localUri) {
    // The picker's copy lies in a cache that the system purges.
    const source = decodeURIComponent((uri ?? '').replace('file://', ''));
    if (!source || !width || width < 0 || !(await exists(source)) || (await stat(source)).size === 0)
      return 'unreadable';
    await makeFolder();
    await moveFile(source, pathOf(localUri));
    return 'kept';
  },
});

export const photos: Photos = {
  async pick() {
    const {
      didCancel,
      errorCode,
      errorMessage,
      assets = [],
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: AT_ONCE,
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
      quality: 0.8,
      // Otherwise iOS can return HEIC bytes named .jpg.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') return 'denied';
    if (errorCode) throw new Error(errorMessage ?? errorCode);
    return didCancel || assets.length === 0 ? 'cancelled' : assets.map(picked);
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
};
