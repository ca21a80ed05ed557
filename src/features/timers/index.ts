import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { TimerTile } from './TimerTile';

export const screens: Screens<'Timer'> = {
  Timer: loadable(async () => (await import('./TimerScreen')).TimerScreen),
};
export const AlarmOverlay = loadable<object>(async () => (await import('./AlarmOverlay')).AlarmOverlay);
export const SoundSettings = loadable<object>(async () => (await import('./SoundSettings')).SoundSettings);
export const TimersGlance = loadable<{ large: boolean }>(async () => (await import('./TimersGlance')).TimersGlance);
