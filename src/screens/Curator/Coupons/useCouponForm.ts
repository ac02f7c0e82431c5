import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createCoupon,
  getCoupon,
  updateCoupon,
  type CouponFields,
  type CouponResponse,
} from '../../../api';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useEditor } from '../forms/useEditor';
import { useVersionedRecord } from '../forms/useVersionedRecord';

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
  const { t } = useTranslation(['common', 'curator']);
  const client = useApiClient();
  const fields = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        store_id: fields.requiredChoice,
        description: fields.requiredText,
        code: fields.optionalText,
        printable_url: fields.optionalText,
        expires_at: fields.optionalChoice,
        local: z.boolean(),
        featured: z.boolean(),
      }),
    ),
    defaultValues: toCouponValues(initialCoupon),
  });
  const versions = useVersionedRecord({
    form,
    initialRecord: initialCoupon,
    conflictCode: 'coupon_changed',
    toValues: toCouponValues,
    fetchRecord: id => getCoupon({ client, path: { coupon_id: id } }),
  });
  const { record: coupon } = versions;
  const saveCoupon = async (body: CouponFields) => {
    await (coupon
      ? updateCoupon({
          client,
          path: { coupon_id: coupon.id },
          body: { ...body, version: coupon.version },
        })
      : createCoupon({ client, body }));
    return { message: t('curator:coupons.saved') };
  };
  const editor = useEditor(form, body =>
    saveCoupon(body).catch(versions.handleSaveError),
  );
  return { form, editor, versions };
}
