import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listRelatedCoupons,
  type CouponResponse,
  type ProductResponse,
} from '../../api';
import { Button } from '../../components/Button';
import { CouponCard } from '../../components/Coupons/CouponCard';
import { CouponSheet } from '../../components/Coupons/CouponSheet';
import { Section } from '../../components/Section';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useNow } from '../../libs/hooks/useDevice';
import { isDealExpired } from '../../libs/utils/deals';

const COLLAPSED_COUPON_COUNT = 2;

/** In the order of the stores' offers, so the cheapest store's coupons come first. */
function useRelatedCoupons(product: ProductResponse): CouponResponse[] {
  const client = useApiClient();
  const now = useNow();
  const { data } = useQuery({
    queryKey: ['products', product.id, 'coupons'],
    queryFn: async ({ signal }) => {
      const path = { product_id: product.id };
      return (await listRelatedCoupons({ client, signal, path })).data.items;
    },
  });
  const findOfferIndex = (coupon: CouponResponse) =>
    product.offers.findIndex(offer => offer.store.id === coupon.store.id);
  return (data ?? [])
    .filter(coupon => !isDealExpired(coupon, now))
    .sort((a, b) => findOfferIndex(a) - findOfferIndex(b));
}

/** The coupons of the stores that have the product. Without any, it renders nothing. */
export function RelatedCoupons({ product }: { product: ProductResponse }) {
  const { t } = useTranslation(['coupons', 'product']);
  const coupons = useRelatedCoupons(product);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openCoupon, setOpenCoupon] = useState<CouponResponse | null>(null);
  if (coupons.length === 0) {
    return null;
  }
  const visibleCoupons = isExpanded
    ? coupons
    : coupons.slice(0, COLLAPSED_COUPON_COUNT);
  return (
    <Section title={t('title')}>
      {visibleCoupons.map(coupon => (
        <CouponCard
          key={coupon.id}
          coupon={coupon}
          hasStoreName
          onOpen={setOpenCoupon}
        />
      ))}
      {visibleCoupons.length < coupons.length && (
        <Button
          variant="text"
          label={t('product:allCoupons', { count: coupons.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {openCoupon && (
        <CouponSheet coupon={openCoupon} onClose={() => setOpenCoupon(null)} />
      )}
    </Section>
  );
}
