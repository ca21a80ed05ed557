// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

const Nothing = (): ReactNode => null;
export const screens: Screens<'Dinners' | 'Dishes' | 'DishEditor'> = {
  Dinners: loadable(async () => Nothing),
  Dishes: loadable(async () => Nothing),
  DishEditor: loadable(async () => Nothing),
};
export const DinnerTile = (_props: TileSize): ReactNode => null;
export const DinnersSettings = loadable<object>(async () => Nothing);
export const useHasDinnerTile = (): boolean => false;
export const DinnerGlance = loadable<{ large: boolean }>(async () => Nothing);
