import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  addOffer,
  correctOffer,
  getCuratorOffer,
  type Condition,
  type CuratorOffer,
  type NewOffer,
} from '../../../api';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { formatPriceInput } from '../../../libs/utils/money';
import { useEditor } from '../forms/useEditor';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useVersionedRecord } from '../forms/useVersionedRecord';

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
  const { t } = useTranslation(['common', 'curator']);
  const client = useApiClient();
  const fields = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        store_id: fields.requiredChoice.pipe(z.string()),
        condition: z.custom<Condition>(),
        url: fields.optionalText,
        price_cents: fields.requiredPrice.pipe(z.number()),
        shipping_cents: fields.priceOrZero,
        in_stock: z.boolean(),
      }),
    ),
    defaultValues: toOfferValues(initialOffer),
  });
  const versions = useVersionedRecord({
    form,
    initialRecord: initialOffer,
    conflictCode: 'offer_changed',
    toValues: toOfferValues,
    fetchRecord: id => getCuratorOffer({ client, path: { offer_id: id } }),
  });
  const { record: offer } = versions;
  const saveOffer = async (body: NewOffer) => {
    await (offer
      ? correctOffer({
          client,
          path: { offer_id: offer.id },
          body: { ...body, expected: offer },
        })
      : addOffer({ client, path: { product_id: productId }, body }));
    return { message: t('curator:offers.saved') };
  };
  const editor = useEditor(form, body =>
    saveOffer(body).catch(versions.handleSaveError),
  );
  return { form, editor, versions };
}
