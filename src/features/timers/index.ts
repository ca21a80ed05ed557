// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

const Nothing = (): ReactNode => null;
export const screens: Screens<'Timer'> = {
  Timer: loadable(async () => Nothing),
};
export const TimerTile = (_props: TileSize): ReactNode => null;
export const AlarmOverlay = loadable<object>(async () => Nothing);
export const SoundSettings = loadable<object>(async () => Nothing);
export const TimersGlance = loadable<{ large: boolean }>(async () => Nothing);
