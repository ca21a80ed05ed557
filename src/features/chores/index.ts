// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

const Nothing = (): ReactNode => null;
export const screens: Screens<'Chores' | 'ChoreSetup' | 'ChoreEditor'> = {
  Chores: loadable(async () => Nothing),
  ChoreSetup: loadable(async () => Nothing),
  ChoreEditor: loadable(async () => Nothing),
};
export const ChoresTile = (_props: TileSize): ReactNode => null;
export const ChoresSettings = loadable<object>(async () => Nothing);
export const useHasChoresTile = (): boolean => false;
