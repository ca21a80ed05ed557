// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

const Nothing = (): ReactNode => null;
export const screens: Screens<'Photos' | 'DoorTest'> = {
  Photos: loadable(async () => Nothing),
  DoorTest: loadable(async () => Nothing),
};
export const PhotoTile = (_props: TileSize): ReactNode => null;
export const SlideShowSettings = loadable<object>(async () => Nothing);
export const DoorSettings = loadable<object>(async () => Nothing);
export const SlideShowOverlay = loadable<{ glance: (large: boolean) => ReactNode }>(async () => Nothing);
