// PLACEHOLDER
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

const Nothing = (): ReactNode => null;
export const screens: Screens<'DoorTest'> = { DoorTest: loadable(async () => Nothing) };
export const DoorSettings = loadable<object>(async () => Nothing);
