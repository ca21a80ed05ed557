import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export const screens: Screens<'Import' | 'Calendars'> = {
  Import: loadable(async () => (await import('./ImportScreen')).ImportScreen),
  Calendars: loadable(async () => (await import('./CalendarsScreen')).CalendarsScreen),
};

export const ExchangeSettings = loadable<object>(async () => (await import('./ExchangeSettings')).ExchangeSettings);
