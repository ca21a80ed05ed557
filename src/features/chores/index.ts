import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { ChoresTile, useHasChoresTile } from './ChoresTile';

export const screens: Screens<'Chores' | 'ChoreSetup' | 'ChoreEditor'> = {
  Chores: loadable(async () => (await import('./ChoresScreen')).ChoresScreen),
  ChoreSetup: loadable(async () => (await import('./ChoreSetup')).ChoreSetup),
  ChoreEditor: loadable(async () => (await import('./ChoreEditor')).ChoreEditor),
};
export const ChoresSettings = loadable<object>(async () => (await import('./ChoresSettings')).ChoresSettings);
