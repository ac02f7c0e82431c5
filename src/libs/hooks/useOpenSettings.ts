import { useTranslation } from 'react-i18next';

import { useAdapters } from './useDependencies';
import { useToast } from './useToast';

/** Returns a function that opens the app's system settings, or null where there are none. */
export function useOpenSettings(): (() => Promise<void>) | null {
  const { t } = useTranslation();
  const { openSettings } = useAdapters().externalApps;
  const showToast = useToast();
  const reportFailure = () =>
    showToast({ message: t('states.settingsFailed') });
  return openSettings && (() => openSettings().catch(reportFailure));
}
