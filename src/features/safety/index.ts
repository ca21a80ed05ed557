import { useStore } from '../../board/context';
import { Lock } from '../../board/safety/lock';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';
import type { TileSize } from '../../ui/Tile';

export const screens: Screens<'RecentlyDeleted' | 'ChildLock'> = {
  RecentlyDeleted: loadable(async () => (await import('./RecentlyDeletedScreen')).RecentlyDeletedScreen),
  ChildLock: loadable(async () => (await import('./ChildLockScreen')).ChildLockScreen),
};

/** Almost no start needs it, so unlike the tiles it loads on demand. */
export const SafetyBanner = loadable<TileSize>(async () => (await import('./SafetyBanner')).SafetyBanner);
export const SafetySettings = loadable(async () => (await import('./SafetySettings')).SafetySettings);
export const SafetyOverlay = loadable(async () => (await import('./SafetyOverlay')).SafetyOverlay);

/** For an observer. */
export const useHasSafetyBanner = (): boolean => typeof useStore(Lock).record?.opensAt === 'number';
