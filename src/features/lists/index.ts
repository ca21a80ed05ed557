// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

const Nothing = (): ReactNode => null;
export const screens: Screens<'Lists' | 'ShortcutEditor' | 'Aisles'> = {
  Lists: loadable(async () => Nothing),
  ShortcutEditor: loadable(async () => Nothing),
  Aisles: loadable(async () => Nothing),
};
export const ShoppingTile = (_props: TileSize): ReactNode => null;
export const TodoTile = (_props: TileSize): ReactNode => null;
export const ListsSettings = loadable<object>(async () => Nothing);
