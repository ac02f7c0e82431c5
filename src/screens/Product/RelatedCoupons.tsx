import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listRelatedCoupons, type CouponResponse } from '../../api';
import { CouponCard } from '../../components/Coupons/CouponCard';
import { CouponSheet } from '../../components/Coupons/CouponSheet';
import { Section } from '../../components/Section';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useNow } from '../../libs/hooks/useDevice';
import { isDealExpired } from '../../libs/utils/deals';

function useRelatedCoupons(productId: string): CouponResponse[] {
  const client = useApiClient();
  const now = useNow();
  const { data } = useQuery({
    queryKey: ['products', productId, 'coupons'],
    queryFn: async ({ signal }) => {
      const path = { product_id: productId };
      return (await listRelatedCoupons({ client, signal, path })).data.items;
    },
  });
  return data?.filter(coupon => !isDealExpired(coupon, now)) ?? [];
}

/** The coupons of the stores that have the product. Without any, it renders nothing. */
export function RelatedCoupons({ productId }: { productId: string }) {
  const { t } = useTranslation('coupons');
  const coupons = useRelatedCoupons(productId);
  const [openCoupon, setOpenCoupon] = useState<CouponResponse | null>(null);
  if (coupons.length === 0) {
    return null;
  }
  return (
    <Section title={t('title')}>
      {coupons.map(coupon => (
        <CouponCard
          key={coupon.id}
          coupon={coupon}
          hasStoreName
          onOpen={setOpenCoupon}
        />
      ))}
      {openCoupon && (
        <CouponSheet coupon={openCoupon} onClose={() => setOpenCoupon(null)} />
      )}
    </Section>
  );
}
