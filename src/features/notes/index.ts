// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

const Nothing = (): ReactNode => null;
export const screens: Screens<'Notes' | 'NoteEditor'> = {
  Notes: loadable(async () => Nothing),
  NoteEditor: loadable(async () => Nothing),
};
export const NotesTile = (_props: TileSize): ReactNode => null;
