import { system } from './system/system';
import type { Device } from './types';

/** When a module throws as it loads, Metro reports the error elsewhere and resolves the import with no exports. */
async function loaded<K extends string, C>(name: K, module: Promise<Record<K, C>>): Promise<C> {
  const capability = (await module)[name];
  if (!capability) throw new Error(`The ${name} module did not load`);
  return capability;
}

export const device: Device = {
  system,
  camera: () => loaded('camera', import('./camera/camera')),
  files: () => loaded('files', import('./files/files')),
  notifications: () => loaded('notifications', import('./notifications/notifications')),
  photos: () => loaded('photos', import('./photos/photos')),
  screen: () => loaded('screen', import('./screen/screen')),
  share: () => loaded('share', import('./share/share')),
  snapshots: () => loaded('snapshots', import('./snapshots/snapshots')),
  sound: () => loaded('sound', import('./sound/sound')),
};
