import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export const screens: Screens<'People'> = {
  People: loadable(async () => (await import('./PeopleScreen')).PeopleScreen),
};
export const PeopleSettings = loadable<object>(async () => (await import('./PeopleSettings')).PeopleSettings);
