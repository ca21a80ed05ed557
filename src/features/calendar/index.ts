import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { CountdownsTile } from './home/CountdownsTile';
export { TodayTile } from './home/TodayTile';

export const screens: Screens<'Calendar' | 'Upcoming' | 'EventEditor'> = {
  Calendar: loadable(async () => (await import('./CalendarScreen')).CalendarScreen),
  Upcoming: loadable(async () => (await import('./UpcomingScreen')).UpcomingScreen),
  EventEditor: loadable(async () => (await import('./editor/EventEditor')).EventEditor),
};
export const ReminderOverlay = loadable<object>(async () => (await import('./ReminderOverlay')).ReminderOverlay);
export const TodayGlance = loadable<{ large: boolean }>(async () => (await import('./home/TodayGlance')).TodayGlance);
