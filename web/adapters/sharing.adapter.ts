import type { Clipboard, Sharing } from '../../src/types/adapters';

export const clipboard: Clipboard = {
  copyText: text => navigator.clipboard.writeText(text),
};

export const sharing: Sharing = {
  async shareLink(link) {
    if (!navigator.canShare?.(link)) {
      await clipboard.copyText(link.url);
      return 'copied';
    }
    try {
      await navigator.share(link);
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') {
        return 'dismissed';
      }
      throw error;
    }
  },
};
