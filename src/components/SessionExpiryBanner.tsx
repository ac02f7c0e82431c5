import { useTranslation } from 'react-i18next';

import { useHasInterruptedForms } from '../libs/hooks/useInterruptedForms';
import { useSession } from '../libs/hooks/useSession';
import { Banner } from './Banner';

export function SessionExpiryBanner() {
  const { t } = useTranslation('authentication');
  const hasInterruptedForms = useHasInterruptedForms();
  return useSession().hasExpired ? (
    <Banner
      icon="account-clock-outline"
      title={t('expiry.title')}
      message={t(hasInterruptedForms ? 'expiry.formMessage' : 'expiry.message')}
    />
  ) : null;
}
