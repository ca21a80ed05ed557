import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

/** What Metro's own runtime answers for an `import()` of a module that throws. */
function importBrokenModule() {
  const global = { __DEV__: false, __METRO_GLOBAL_PREFIX__: '', ErrorUtils: { reportFatalError() {} } };
  global.global = global;
  runInNewContext(readFileSync(require.resolve('metro-runtime/src/polyfills/require.js'), 'utf8'), global);
  global.__d(
    () => {
      throw new Error('TurboModuleRegistry.getEnforcing(...): could not be found');
    },
    1,
    [],
  );
  return global.__r.importAll(1);
}

beforeEach(() => jest.resetModules());

test.each(['camera', 'files', 'notifications', 'photos', 'screen', 'share', 'sound'])(
  'when the %s module throws as it loads, asking for it rejects',
  async (name) => {
    jest.doMock(`./${name}/${name}`, importBrokenModule);
    await expect(require('./device').device[name]()).rejects.toThrow(`The ${name} module did not load`);
  },
);

test('a broken capability leaves the others working', async () => {
  const screen = { keepAwake: jest.fn() };
  jest.doMock('./sound/sound', importBrokenModule);
  jest.doMock('./screen/screen', () => ({ screen }));
  const { device } = require('./device');
  await expect(device.sound()).rejects.toThrow();
  expect(await device.screen()).toBe(screen);
});
