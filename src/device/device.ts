import { system } from './system/system';
import type { Device } from './types';

export const device: Device = {
  system,
  camera: async () => (await import('./camera/camera')).camera,
  files: async () => (await import('./files/files')).files,
  notifications: async () => (await import('./notifications/notifications')).notifications,
  photos: async () => (await import('./photos/photos')).photos,
  screen: async () => (await import('./screen/screen')).screen,
  share: async () => (await import('./share/share')).share,
  sound: async () => (await import('./sound/sound')).sound,
};
