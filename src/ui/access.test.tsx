import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { control, maybe, openApp, press, screen, wait } from '../../test/app';

beforeEach(() => jest.clearAllMocks());

test('a screen reader is taken to each screen and dialog, and its escape gesture leaves them', async () => {
  await openApp();
  await press('Add a birthday');
  await press(/^Birth year/);
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([, event]) => event)).toEqual(['focus', 'focus']);
  expect(maybe('button', 'Save')).toBeNull();
  fireEvent(control('button', 'Done'), 'accessibilityEscape');
  await wait();
  fireEvent(control('button', 'Save'), 'accessibilityEscape');
  await wait();
  expect(screen.getByText('No events today')).toBeOnTheScreen();
});

test('changed values and refusals are heard: as live regions on Android, and as announcements on iOS', async () => {
  await openApp();
  await press('Add a birthday');
  await press('Save');
  expect(screen.getByText('Enter a title.')).toHaveProp('aria-live', 'assertive');
  await press(/^Birth year/);
  await press('2');
  expect(screen.getByText('2–––')).toHaveProp('aria-live', 'polite');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
    Platform.OS === 'ios' ? ['Enter a title.', '2–––'] : [],
  );
});
