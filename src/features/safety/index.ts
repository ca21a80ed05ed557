// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

const Nothing = (): ReactNode => null;
export const screens: Screens<'RecentlyDeleted' | 'ChildLock'> = {
  RecentlyDeleted: loadable(async () => Nothing),
  ChildLock: loadable(async () => Nothing),
};
export const SafetyBanner = (_props: TileSize): ReactNode => null;
export const SafetySettings = loadable<object>(async () => Nothing);
export const SafetyOverlay = loadable<object>(async () => Nothing);
export const useHasSafetyBanner = (): boolean => false;
