import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export const DoorSettings = loadable<object>(async () => (await import('./DoorSettings')).DoorSettings);

export const screens: Screens<'DoorTest'> = { DoorTest: loadable(async () => (await import('./DoorTest')).DoorTest) };
