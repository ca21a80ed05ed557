import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { DinnerTile, useHasDinnerTile } from './DinnerTile';

// PLACEHOLDER: the screens.
export const screens: Screens<'Dinners' | 'Dishes' | 'DishEditor'> = {
  Dinners: loadable(async () => () => null),
  Dishes: loadable(async () => () => null),
  DishEditor: loadable(async () => () => null),
};
export const DinnersSettings = loadable<object>(async () => (await import('./DinnersSettings')).DinnersSettings);
export const DinnerGlance = loadable<{ large: boolean }>(async () => (await import('./DinnerGlance')).DinnerGlance);
