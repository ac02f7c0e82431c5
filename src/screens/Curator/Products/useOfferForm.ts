import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  addOffer,
  correctOffer,
  getCuratorOffer,
  type Condition,
  type CuratorOffer,
} from '../../../api';
import type { Client } from '../../../api/client';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { formatPriceInput } from '../../../libs/utils/money';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useRecordForm } from '../forms/useRecordForm';

export function fetchOffer(client: Client, id: string) {
  return getCuratorOffer({ client, path: { offer_id: id } });
}

function toOfferValues(offer?: CuratorOffer) {
  return {
    store_id: offer?.store.id ?? null,
    condition: offer?.condition ?? 'new',
    url: '',
    price_cents: formatPriceInput(offer?.price_cents),
    shipping_cents: formatPriceInput(offer?.shipping_cents),
    in_stock: offer?.in_stock ?? true,
  };
}

export function useOfferForm(
  productId: string,
  initialOffer: CuratorOffer | undefined,
) {
  const { t } = useTranslation('curator');
  const client = useApiClient();
  const fields = useFieldSchemas();
  return useRecordForm({
    schema: z.object({
      store_id: fields.requiredChoice.pipe(z.string()),
      condition: z.custom<Condition>(),
      url: fields.optionalText,
      price_cents: fields.requiredPrice.pipe(z.number()),
      shipping_cents: fields.priceOrZero,
      in_stock: z.boolean(),
    }),
    initialRecord: initialOffer,
    conflictCode: 'offer_changed',
    toValues: toOfferValues,
    fetchRecord: fetchOffer,
    async saveRecord(body, offer) {
      await (offer
        ? correctOffer({
            client,
            path: { offer_id: offer.id },
            body: { ...body, expected: offer },
          })
        : addOffer({ client, path: { product_id: productId }, body }));
      return { message: t('offers.saved') };
    },
  });
}
