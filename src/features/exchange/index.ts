// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

const Nothing = (): ReactNode => null;
export const screens: Screens<'Import' | 'Calendars'> = {
  Import: loadable(async () => Nothing),
  Calendars: loadable(async () => Nothing),
};
export const ExchangeSettings = loadable<object>(async () => Nothing);
