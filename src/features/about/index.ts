import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export const screens: Screens<'SelfTest' | 'About'> = {
  SelfTest: loadable(async () => (await import('./SelfTestScreen')).SelfTestScreen),
  About: loadable(async () => (await import('./AboutScreen')).AboutScreen),
};

export const AboutSettings = loadable<object>(async () => (await import('./AboutSettings')).AboutSettings);
