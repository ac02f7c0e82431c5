import { Platform, Share } from 'react-native';

import type { Sharing } from '../types/adapters';

export const sharing: Sharing = {
  async shareLink({ title, url }) {
    // Android ignores `url`, so the link goes in the message.
    const content =
      Platform.OS === 'ios'
        ? { message: title, url }
        : { title, message: `${title}\n${url}` };
    const { action } = await Share.share(content, { subject: title });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
};
