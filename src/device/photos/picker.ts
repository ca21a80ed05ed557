import { CachesDirectoryPath, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { AppState, Platform } from 'react-native';
import { launchImageLibrary, type Asset, type ImagePickerResponse } from 'react-native-image-picker';
import { LONGEST_SIDE } from '../../domain/records/photos';

export interface PickedFile {
  readonly name: string;
  /** The shrunken copy. Null if the pick is no picture. */
  readonly path: string | null;
}

const ANDROID = Platform.OS === 'android';
/** The picker decodes every pick at full size. */
const AT_ONCE = 20;
/** How long Android's picker may work on a batch after it has closed. */
const PATIENCE_MS = 3 * 60_000;
const COPY_PREFIX = 'rn_image_picker_lib_temp_';

const launch = (): Promise<ImagePickerResponse> =>
  launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: AT_ONCE,
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    quality: 0.8,
    // Otherwise iOS can return HEIC bytes named .jpg.
    assetRepresentationMode: 'compatible',
    // Android then offers nothing that would fail the whole batch.
    restrictMimeTypes: ['jpeg', 'png', 'webp', 'gif', 'bmp', 'heic', 'heif', 'avif'].map((kind) => `image/${kind}`),
  });

/** Android's picker never answers if it runs out of memory, which would hold off the slide show for good. */
function launchWithPatience(): Promise<ImagePickerResponse> {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let listener: { remove(): void } | undefined;
  const silence = new Promise<ImagePickerResponse>((giveUp) => {
    listener = AppState.addEventListener('change', (state) => {
      clearTimeout(timeout);
      if (state === 'active') timeout = setTimeout(() => giveUp({ errorCode: 'others' }), PATIENCE_MS);
    });
  });
  return Promise.race([launch(), silence]).finally(() => {
    clearTimeout(timeout);
    listener?.remove();
  });
}

function fileOf({ uri, fileName = '', fileSize, width = 0, duration }: Asset): PickedFile {
  // What cannot be decoded comes back all the same, 0 or -1 pixels wide.
  const picture = uri && fileSize && width > 0 && duration === undefined;
  // iOS makes up a random name.
  return { name: ANDROID ? fileName : '', path: picture ? decodeURIComponent(uri.replace('file://', '')) : null };
}

/** Android's picker leaves a full-size copy of every pick in the cache, where it would outlive the photo. */
async function removeCopies(wanted: readonly PickedFile[]): Promise<void> {
  for (const name of await readdir(CachesDirectoryPath)) {
    const spare = name.startsWith(COPY_PREFIX) && !wanted.some(({ path }) => path?.endsWith(name));
    if (spare) await unlink(`${CachesDirectoryPath}/${name}`);
  }
}

export async function pickFiles(): Promise<PickedFile[] | 'cancelled' | 'denied' | 'spoilt'> {
  const { errorCode, assets = [] } = await (ANDROID ? launchWithPatience() : launch());
  const files = assets.map(fileOf);
  // What cannot be removed now goes after the next pick.
  if (ANDROID) await removeCopies(files).catch(() => {});
  if (errorCode) return errorCode === 'permission' ? 'denied' : 'spoilt';
  return files.length === 0 ? 'cancelled' : files;
}
