import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DealResponse } from '../../api';
import { Banner } from '../../components/Banner';
import { CouponCode } from '../../components/CouponCode';
import { PublishedDealCheck } from '../../components/DealCheck/PublishedDealCheck';
import { PriceHistory } from '../../components/PriceHistory/PriceHistory';
import { DealRating } from '../../components/PriceRating/DealRating';
import { DealCodeReports } from '../../components/Reports/CodeReports';
import { EndedReport } from '../../components/Reports/EndedReport';
import { useNow } from '../../libs/hooks/useDevice';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { isDealExpired } from '../../libs/utils/deals';
import { AllOffersLink } from './AllOffersLink';
import { CuratorNote } from './CuratorNote';
import { DealActionBar } from './DealActionBar';
import { DealSummary } from './DealSummary';

export function DealDetails({ deal }: { deal: DealResponse }) {
  const { t } = useTranslation(['deal', 'catalog']);
  const isExpired = isDealExpired(deal, useNow());
  const isComparable =
    !isExpired && deal.product_id !== null && !deal.price_changed;
  const { isWide } = useWindowLayout();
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
      {isComparable && <DealRating deal={deal} />}
      {!isExpired && deal.price_changed && (
        <Banner
          tone="danger"
          icon="trending-up"
          title={t('catalog:priceChanged')}
          message={t('priceChangedMessage')}
        />
      )}
      {!isExpired && !!deal.coupon_code && (
        <View>
          <CouponCode code={deal.coupon_code} />
          <DealCodeReports dealId={deal.id} code={deal.coupon_code} />
        </View>
      )}
      {isWide && <DealActionBar deal={deal} />}
      {deal.product_id !== null && (
        <>
          {!isWide && <PriceHistory productId={deal.product_id} />}
          {isComparable && <PublishedDealCheck dealId={deal.id} />}
          <AllOffersLink productId={deal.product_id} />
        </>
      )}
      <CuratorNote deal={deal} />
      {!isExpired && <EndedReport dealId={deal.id} />}
    </>
  );
}
