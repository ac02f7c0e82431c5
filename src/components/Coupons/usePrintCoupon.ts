import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getCouponPage, type CouponResponse } from '../../api';
import { useAdapters, useApiClient } from '../../libs/hooks/useDependencies';
import { useToast } from '../../libs/hooks/useToast';

/** Prints the store's own document, or else the server's layout. */
export function usePrintCoupon(coupon: CouponResponse) {
  const { t } = useTranslation('coupons');
  const client = useApiClient();
  const { printer } = useAdapters();
  const showToast = useToast();

  const fetchLayout = async () => {
    const expiry = new Date(coupon.expires_at ?? 0);
    const { data } = await getCouponPage({
      client,
      path: { coupon_id: coupon.id },
      query: { utc_offset_minutes: -expiry.getTimezoneOffset() },
    });
    return data;
  };
  const { mutate, isPending } = useMutation({
    gcTime: 0,
    mutationFn: async () =>
      printer.printDocument({
        title: t('sheet.printTitle', { store: coupon.store.name }),
        ...(coupon.printable_url
          ? { url: coupon.printable_url }
          : { html: await fetchLayout() }),
      }),
    onError: () => showToast({ message: t('sheet.printFailed') }),
  });
  return { printCoupon: () => mutate(), isPrinting: isPending };
}
