import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  addOffer,
  correctOffer,
  listProductOffers,
  type Condition,
  type CuratorOffer,
} from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { StoreAvatar } from '../../../components/StoreAvatar';
import { Text } from '../../../components/Text';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { formatPriceInput } from '../../../libs/utils/money';
import { joinDetails } from '../../../libs/utils/text';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { EditorLayout, FieldPair } from '../forms/EditorLayout';
import {
  ConditionField,
  PriceField,
  StoreField,
  SwitchField,
  UrlField,
} from '../forms/fields';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useEditor } from '../forms/useEditor';
import { useCuratorQuery } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import { useLinkedProduct } from './useProductSearch';

interface OfferEditorProps {
  productId: string;
  offer?: CuratorOffer;
}

export function OfferFormScreen({ route }: CuratorScreenProps<'OfferForm'>) {
  const { productId, offerId } = route.params;
  return offerId ? (
    <SavedOfferEditor productId={productId} offerId={offerId} />
  ) : (
    <OfferEditor productId={productId} />
  );
}

function SavedOfferEditor({
  productId,
  offerId,
}: {
  productId: string;
  offerId: string;
}) {
  const { t } = useTranslation('curator');
  const query = useCuratorQuery(['offers', productId], options =>
    listProductOffers({ ...options, path: { product_id: productId } }),
  );
  return (
    <RecordLoader title={t('offers.edit')} query={query}>
      {({ items }) => {
        const offer = items.find(({ id }) => id === offerId);
        return offer && <OfferEditor productId={productId} offer={offer} />;
      }}
    </RecordLoader>
  );
}

function useOfferForm({ productId, offer }: OfferEditorProps) {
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
    defaultValues: {
      store_id: offer?.store.id ?? null,
      condition: offer?.condition ?? 'new',
      url: '',
      price_cents: formatPriceInput(offer?.price_cents),
      shipping_cents: formatPriceInput(offer?.shipping_cents),
      in_stock: offer?.in_stock ?? true,
    },
  });
  const editor = useEditor(form, async body => {
    await (offer
      ? correctOffer({ client, path: { offer_id: offer.id }, body })
      : addOffer({ client, path: { product_id: productId }, body }));
    return { message: t('curator:offers.saved') };
  });
  return { control: form.control, editor };
}

function OfferEditor({ productId, offer }: OfferEditorProps) {
  const { t } = useTranslation(['curator', 'catalog']);
  const product = useLinkedProduct(productId);
  const { control, editor } = useOfferForm({ productId, offer });
  return (
    <EditorLayout
      title={t(offer ? 'offers.edit' : 'offers.add')}
      editor={editor}
    >
      <Text variant="headline" numberOfLines={3}>
        {product?.title}
      </Text>
      {offer ? (
        <ListRow
          leading={<StoreAvatar store={offer.store} />}
          title={offer.store.name}
          subtitle={joinDetails(
            offer.location_name,
            t(`catalog:conditions.${offer.condition}`),
          )}
        />
      ) : (
        <>
          <StoreField control={control} name="store_id" />
          <ConditionField control={control} name="condition" />
          <UrlField control={control} name="url" label={t('fields.url')} />
        </>
      )}
      <FieldPair>
        <PriceField
          control={control}
          name="price_cents"
          label={t('fields.price_cents')}
        />
        <PriceField
          control={control}
          name="shipping_cents"
          label={t('fields.shipping_cents')}
          hint={t('offers.shippingHint')}
        />
      </FieldPair>
      <SwitchField
        control={control}
        name="in_stock"
        label={t('fields.in_stock')}
      />
      <Text variant="footnote" color="textMuted">
        {t('offers.effect')}
      </Text>
    </EditorLayout>
  );
}
