import { loadable } from '../../ui/loadable';

export { PhotoTile } from './PhotoTile';
export { screens } from './screens';

export const SlideShowOverlay = loadable(async () => (await import('./SlideShowOverlay')).SlideShowOverlay);
export const SlideShowSettings = loadable<object>(async () => (await import('./SlideShowSettings')).SlideShowSettings);
