// PLACEHOLDER: keep these exports; their owner replaces the bodies.
import type { ReactNode } from 'react';
import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

const Nothing = (): ReactNode => null;
export const screens: Screens<'SelfTest' | 'About'> = {
  SelfTest: loadable(async () => Nothing),
  About: loadable(async () => Nothing),
};
export const AboutSettings = loadable<object>(async () => Nothing);
