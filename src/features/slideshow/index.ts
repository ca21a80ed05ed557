import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { PhotoTile } from './PhotoTile';

export const SlideShowOverlay = loadable(async () => (await import('./SlideShowOverlay')).SlideShowOverlay);
export const SlideShowSettings = loadable<object>(async () => (await import('./SlideShowSettings')).SlideShowSettings);

export const screens: Screens<'Photos'> = {
  Photos: loadable(async () => (await import('./PhotosScreen')).PhotosScreen),
};
