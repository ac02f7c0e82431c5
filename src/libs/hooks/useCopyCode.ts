import { useTranslation } from 'react-i18next';

import { useAdapters } from './useDependencies';
import { useToast } from './useToast';

/** Returns a function that copies a coupon code and reports the result in a toast. */
export function useCopyCode(): (code: string) => Promise<void> {
  const { t } = useTranslation('catalog');
  const { clipboard, haptics } = useAdapters();
  const showToast = useToast();
  return async code => {
    try {
      await clipboard.copyText(code);
    } catch {
      showToast({ message: t('couponCode.copyFailed') });
      return;
    }
    haptics.playFeedback('success');
    showToast({ message: t('couponCode.copied', { code }) });
  };
}
