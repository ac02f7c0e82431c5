import { useTranslation } from 'react-i18next';

import type { CouponResponse } from '../../api';
import { useNow } from '../../libs/hooks/useDevice';
import { joinDetails } from '../../libs/utils/text';
import { formatExpiry } from '../../libs/utils/time';

/** Where and until when a coupon is valid: "In store · Ends in 2 days". */
export function useCouponTerms(coupon: CouponResponse): string {
  const { t } = useTranslation('coupons');
  const { t: translateCommon } = useTranslation();
  const now = useNow();
  return joinDetails(
    t(coupon.local ? 'inStore' : 'online'),
    coupon.expires_at === null
      ? t('noExpiry')
      : formatExpiry(translateCommon, coupon.expires_at, now),
  );
}
