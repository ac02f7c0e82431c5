import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../libs/hooks/useDevice';
import { Banner } from './Banner';

interface OutdatedBannerProps {
  /** Whether the last request for the visible data failed. */
  hasRefreshFailed: boolean;
  trailing?: ReactNode;
}

/** Place it above cached prices. It renders only while they can't be refreshed. */
export function OutdatedBanner({
  hasRefreshFailed,
  trailing,
}: OutdatedBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) {
    return null;
  }
  return (
    <Banner
      variant="strip"
      icon="cloud-off-outline"
      title={t('states.outdated')}
      trailing={trailing}
    />
  );
}
