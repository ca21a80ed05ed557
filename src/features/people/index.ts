// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

const Nothing = (): ReactNode => null;
export const screens: Screens<'People'> = {
  People: loadable(async () => Nothing),
};
export const PeopleSettings = loadable<object>(async () => Nothing);
