import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { ShoppingTile, TodoTile } from './ListTile';

export const ListsSettings = loadable<object>(async () => (await import('./ListsSettings')).ListsSettings);

export const screens: Screens<'Lists' | 'ShortcutEditor'> = {
  Lists: loadable(async () => (await import('./ListsScreen')).ListsScreen),
  ShortcutEditor: loadable(async () => (await import('./ShortcutEditor')).ShortcutEditor),
};
