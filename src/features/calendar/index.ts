// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

const Nothing = (): ReactNode => null;
export const screens: Screens<'Calendar' | 'Upcoming' | 'EventEditor'> = {
  Calendar: loadable(async () => Nothing),
  Upcoming: loadable(async () => Nothing),
  EventEditor: loadable(async () => Nothing),
};
export const TodayTile = (_props: TileSize): ReactNode => null;
export const CountdownsTile = (_props: TileSize): ReactNode => null;
export const ReminderOverlay = loadable<object>(async () => Nothing);
export const TodayGlance = loadable<{ large: boolean }>(async () => Nothing);
