import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createCoupon,
  getCoupon,
  updateCoupon,
  type CouponResponse,
} from '../../../api';
import type { Client } from '../../../api/client';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useRecordForm } from '../forms/useRecordForm';

export function fetchCoupon(client: Client, id: string) {
  return getCoupon({ client, path: { coupon_id: id } });
}

function toCouponValues(coupon?: CouponResponse) {
  return {
    store_id: coupon?.store_id ?? null,
    description: coupon?.description ?? '',
    code: coupon?.code ?? '',
    printable_url: coupon?.printable_url ?? '',
    expires_at: coupon?.expires_at ?? null,
    local: coupon?.local ?? false,
    featured: coupon?.featured ?? false,
  };
}

export function useCouponForm(initialCoupon: CouponResponse | undefined) {
  const { t } = useTranslation('curator');
  const client = useApiClient();
  const fields = useFieldSchemas();
  return useRecordForm({
    schema: z.object({
      store_id: fields.requiredChoice,
      description: fields.requiredText,
      code: fields.optionalText,
      printable_url: fields.optionalText,
      expires_at: fields.optionalChoice,
      local: z.boolean(),
      featured: z.boolean(),
    }),
    initialRecord: initialCoupon,
    conflictCode: 'coupon_changed',
    toValues: toCouponValues,
    fetchRecord: fetchCoupon,
    async saveRecord(body, coupon) {
      await (coupon
        ? updateCoupon({
            client,
            path: { coupon_id: coupon.id },
            body: { ...body, version: coupon.version },
          })
        : createCoupon({ client, body }));
      return { message: t('coupons.saved') };
    },
  });
}
