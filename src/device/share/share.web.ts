import { Clipboard } from 'react-native';
import type { Share } from './types';

export const share: Share = {
  async text(text) {
    if (!navigator.share) return 'unsupported';
    return navigator.share({ text }).then(
      () => 'shared',
      (error: Error) => (error.name === 'AbortError' ? 'cancelled' : 'unsupported'),
    );
  },
  // react-native-web copies by selection, which also works on plain http, and answers whether it could.
  copy: async (text) => ((Clipboard.setString(text) as unknown) ? 'copied' : 'unsupported'),
};
