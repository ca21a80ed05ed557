import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { ShoppingTile, TodoTile } from './ListTile';

export const ListsSettings = loadable<object>(async () => (await import('./ListsSettings')).ListsSettings);

export const screens: Screens<'Lists' | 'ShortcutEditor' | 'Aisles' | 'Purchases'> = {
  Lists: loadable(async () => (await import('./ListsScreen')).ListsScreen),
  ShortcutEditor: loadable(async () => (await import('./ShortcutEditor')).ShortcutEditor),
  Aisles: loadable(async () => (await import('./AislesScreen')).AislesScreen),
  Purchases: loadable(async () => (await import('./PurchasesScreen')).PurchasesScreen),
};
