import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { DinnerTile, useHasDinnerTile } from './DinnerTile';

export const screens: Screens<'Dinners' | 'Dishes' | 'DishEditor'> = {
  Dinners: loadable(async () => (await import('./DinnersScreen')).DinnersScreen),
  Dishes: loadable(async () => (await import('./DishesScreen')).DishesScreen),
  DishEditor: loadable(async () => (await import('./DishEditor')).DishEditor),
};
export const DinnersSettings = loadable<object>(async () => (await import('./DinnersSettings')).DinnersSettings);
export const DinnerGlance = loadable<{ large: boolean }>(async () => (await import('./DinnerGlance')).DinnerGlance);
