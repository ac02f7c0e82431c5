import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../types/adapters';

export const clipboard: Clipboard = {
  copyText: async text => NativeClipboard.setString(text),
};
