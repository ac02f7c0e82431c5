import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from './clipboard.adapter';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('text goes to the system clipboard', async () => {
  await clipboard.copyText('DESK25');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('DESK25');
});
