import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export const screens: Screens<'Photos'> = {
  Photos: loadable(async () => (await import('./PhotosScreen')).PhotosScreen),
};
