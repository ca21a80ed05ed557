import * as keepAwake from '@sayem314/react-native-keep-awake';
import type { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { screen } from './screen';

const mockDevice = { awake: false, barHidden: false, lastSent: undefined };

jest.mock(
  '@sayem314/react-native-keep-awake',
  () =>
    ({
      activateKeepAwake: jest.fn(() => void (mockDevice.awake = true)),
      deactivateKeepAwake: () => void (mockDevice.awake = false),
    }) satisfies Partial<typeof keepAwake>,
);

jest.mock('@zoontek/react-native-navigation-bar', () => ({
  NavigationBar: {
    // Like the library, it passes on only a value that differs from the last.
    setHidden(hidden) {
      if (hidden !== mockDevice.lastSent) mockDevice.barHidden = hidden;
      mockDevice.lastSent = hidden;
    },
  } satisfies Partial<typeof NavigationBar>,
}));

test('the screen stays awake until told otherwise', async () => {
  expect([await screen.keepAwake(true), mockDevice.awake]).toEqual(['done', true]);
  expect([await screen.keepAwake(false), mockDevice.awake]).toEqual(['done', false]);
});

test('the navigation bar is hidden again in a new Activity', async () => {
  await screen.fillScreen();
  mockDevice.barHidden = false;
  await screen.fillScreen();
  expect(mockDevice.barHidden).toBe(true);
});

test('a native failure rejects', async () => {
  keepAwake.activateKeepAwake.mockImplementationOnce(() => {
    throw new Error('no module');
  });
  await expect(screen.keepAwake(true)).rejects.toThrow('no module');
});
