import { screens as about } from '../features/about';
import { screens as calendar } from '../features/calendar';
import { screens as chores } from '../features/chores';
import { screens as dinners } from '../features/dinners';
import { screens as door } from '../features/door';
import { screens as exchange } from '../features/exchange';
import { screens as lists } from '../features/lists';
import { screens as notes } from '../features/notes';
import { screens as people } from '../features/people';
import { screens as safety } from '../features/safety';
import { screens as slideshow } from '../features/slideshow';
import { screens as timers } from '../features/timers';
import { loadable } from '../ui/loadable';
import type { RouteName, Screens, Tabs } from '../ui/navigation';

export const SCREENS: Screens<RouteName> = {
  ...about,
  ...calendar,
  ...chores,
  ...dinners,
  ...exchange,
  ...lists,
  ...notes,
  ...people,
  ...safety,
  ...slideshow,
  ...door,
  ...timers,
  Settings: loadable(async () => (await import('./SettingsScreen')).loadSettingsScreen()),
};

export type TabName = keyof Tabs;

/** In the rail's order. */
export const TABS: readonly TabName[] = [
  'Calendar',
  'Upcoming',
  'Lists',
  'Chores',
  'Dinners',
  'Timer',
  'Notes',
  'Settings',
];

export const isTab = (route: RouteName): route is TabName => (TABS as readonly string[]).includes(route);

/** The child lock guards Settings, and those of its pages that can be reached from elsewhere or can do most harm. */
export const GUARDED: ReadonlySet<RouteName> = new Set([
  'Settings',
  'Import',
  'Calendars',
  'People',
  'Photos',
  'ShortcutEditor',
  'Aisles',
  'ChoreSetup',
  'RecentlyDeleted',
  'ChildLock',
]);
