import { words } from './common';

export const screenWords = {
  keepAwake: 'Keep screen awake',
  keepAwakeDetail: {
    done: 'The board stays on while the app is open.',
    needsHttps: 'A browser can do this only over https. Turn off auto-lock in this device’s settings instead.',
    unsupported: 'This browser cannot do this. Turn off auto-lock in this device’s settings instead.',
    refused: 'The browser refused, perhaps to save battery. Turn off battery saving, or auto-lock.',
    failed: words.capabilityFailed.screen,
  },
  fullScreen: 'Full screen',
  fullScreenDetail: 'Hides the browser’s bars.',
  fullScreenRefused: 'This browser would not fill the screen. Add the board to the Home Screen instead.',
};
