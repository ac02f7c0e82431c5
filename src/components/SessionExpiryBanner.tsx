import { useTranslation } from 'react-i18next';

import { useSession } from '../libs/hooks/useSession';
import { Banner } from './Banner';

export function SessionExpiryBanner() {
  const { t } = useTranslation('authentication');
  return useSession().hasExpired ? (
    <Banner
      icon="account-clock-outline"
      title={t('expiry.title')}
      message={t('expiry.message')}
    />
  ) : null;
}
