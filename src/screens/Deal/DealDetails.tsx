import { useTranslation } from 'react-i18next';

import type { DealResponse } from '../../api';
import { Banner } from '../../components/Banner';
import { CouponCode } from '../../components/CouponCode';
import { PriceHistory } from '../../components/PriceHistory/PriceHistory';
import { useNow } from '../../libs/hooks/useDevice';
import { isDealExpired } from '../../libs/utils/deals';
import { AllOffersLink } from './AllOffersLink';
import { CuratorNote } from './CuratorNote';
import { DealSummary } from './DealSummary';

export function DealDetails({ deal }: { deal: DealResponse }) {
  const { t } = useTranslation('deal');
  const isExpired = isDealExpired(deal, useNow());
  return (
    <>
      <DealSummary deal={deal} isExpired={isExpired} />
      {isExpired && (
        <Banner
          icon="clock-alert-outline"
          title={t('expiredTitle')}
          message={t('expiredMessage')}
        />
      )}
      {!isExpired && !!deal.coupon_code && (
        <CouponCode code={deal.coupon_code} />
      )}
      {deal.product_id !== null && (
        <>
          <PriceHistory productId={deal.product_id} />
          <AllOffersLink productId={deal.product_id} />
        </>
      )}
      <CuratorNote deal={deal} />
    </>
  );
}
