import { AppState, Linking, Platform } from 'react-native';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { System } from './types';
import { uncaughtErrors } from './uncaught';
import { weekStartIn } from './weekStart';

// React Native provides this global but does not declare it.
declare const performance: { now(): number };

function model(): string {
  if (Platform.OS !== 'android')
    return `${Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'}, iOS ${Platform.Version}`;
  const { Manufacturer, Model, Release } = Platform.constants;
  return `${Manufacturer} ${Model}, Android ${Release}`;
}

export const system: System = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  now: () => Date.now(),
  monotonic: () => performance.now(),
  zone: getTimeZone,
  locale: () => getLocales()[0]?.languageTag ?? 'en',
  habits: () => ({ weekStart: weekStartIn(getCountry()), use24h: uses24HourClock() }),
  // iOS is "inactive" under a permission prompt or Control Centre, where the app still shows and runs.
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
  openSettings: () =>
    Linking.openSettings().then(
      () => 'opened',
      () => 'unsupported',
    ),
  describe: () => ({ device: model(), errors: uncaughtErrors() }),
};
