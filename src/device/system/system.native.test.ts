import { AppState, Linking, Platform } from 'react-native';
import type * as Localize from 'react-native-localize';
import { system } from './system';
import { surviveUncaughtErrors } from './uncaught';

const localize: jest.Mocked<typeof Localize> = require('react-native-localize');

test.each([
  ['US', false, 0],
  ['DE', true, 1],
  ['EG', false, 6],
])('the habits of %s come from the device', (country, use24h, weekStart) => {
  jest.spyOn(localize, 'getCountry').mockReturnValue(country);
  jest.spyOn(localize, 'uses24HourClock').mockReturnValue(use24h);
  expect(system.habits()).toEqual({ weekStart, use24h });
});

test('a device that names no language gets English', () => {
  jest.spyOn(localize, 'getLocales').mockReturnValue([]);
  expect(system.locale()).toBe('en');
});

test('a permission prompt over the app does not count as leaving it', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const heard = [];
  const stop = system.onForegroundChange((foreground) => heard.push(foreground));
  ['inactive', 'background', 'active'].forEach((state) => listen.mock.lastCall[1](state));
  stop();
  expect(heard).toEqual([true, false, true]);
  expect(remove).toHaveBeenCalled();
});

test('the system’s settings open, or the caller is told that they cannot', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce().mockRejectedValueOnce(new Error('No Activity found'));
  expect([await system.openSettings(), await system.openSettings()]).toEqual(['opened', 'unsupported']);
});

test('the report names the device', () => {
  const constants = { Manufacturer: 'Amazon', Model: 'KFMAWI', Release: '9', interfaceIdiom: 'pad', osVersion: '15.8' };
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);
  expect(system.describe().device).toBe(Platform.OS === 'ios' ? 'iPad, iOS 15.8' : 'Amazon KFMAWI, Android 9');
});

test('an uncaught error is logged as not fatal, and the last five are kept for the report', () => {
  const original = ErrorUtils.getGlobalHandler();
  const reactNative = jest.fn();
  ErrorUtils.setGlobalHandler(reactNative);
  surviveUncaughtErrors();
  for (let n = 1; n <= 7; n++) ErrorUtils.reportFatalError(new Error(`number ${n}`));
  ErrorUtils.setGlobalHandler(original);
  expect(reactNative.mock.calls.map(([, fatal]) => fatal)).toEqual(Array(7).fill(false));
  expect(system.describe().errors).toEqual([3, 4, 5, 6, 7].map((n) => `Error: number ${n}`));
});
