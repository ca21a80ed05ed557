import { Clipboard, Share as Sheet } from 'react-native';
import type { Share } from './types';

export const share: Share = {
  // With no anchor, React Native centres an iPad's sheet on the screen. Android never reports a cancellation.
  text: async (message) => ((await Sheet.share({ message })).action === Sheet.dismissedAction ? 'cancelled' : 'shared'),
  async copy(text) {
    Clipboard.setString(text);
    return 'copied';
  },
};
