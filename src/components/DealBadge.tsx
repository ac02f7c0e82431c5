import { useTranslation } from 'react-i18next';

import type { DealResponse } from '../api';
import { useNow } from '../libs/hooks/useDevice';
import { isDealExpired } from '../libs/utils/deals';
import { Badge } from './Badge';

/** "Expired", "Hot" or nothing. */
export function DealBadge({
  deal,
}: {
  deal: Pick<DealResponse, 'state' | 'expires_at' | 'hot'>;
}) {
  const { t } = useTranslation('catalog');
  const now = useNow();
  if (isDealExpired(deal, now)) {
    return <Badge tone="inverse" label={t('expired')} />;
  }
  return deal.hot ? (
    <Badge tone="highlight" icon="fire" label={t('hot')} />
  ) : null;
}
