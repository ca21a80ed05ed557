import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import type { Screen } from './types';

export const screen: Screen = {
  async keepAwake(on) {
    if (on) activateKeepAwake();
    else deactivateKeepAwake();
    return 'done';
  },

  /** `Window` hides the status bar, and iOS has no other. */
  async fillScreen() {
    // The library skips a value that it has sent before, even if Android has since made a new Activity with its bar.
    NavigationBar.setHidden(false);
    NavigationBar.setHidden(true);
    return 'done';
  },

  fullScreen: () => 'automatic',
};
