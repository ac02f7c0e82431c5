import { useTranslation } from 'react-i18next';

import { getCuratorOffer, type CuratorOffer } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { StoreAvatar } from '../../../components/StoreAvatar';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../libs/utils/text';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { ConflictSheet } from '../forms/ConflictSheet';
import { EditorLayout, FieldPair } from '../forms/EditorLayout';
import {
  ConditionField,
  PriceField,
  StoreField,
  SwitchField,
  UrlField,
} from '../forms/fields';
import { useCuratorQuery } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import { useOfferForm } from './useOfferForm';
import { useLinkedProduct } from './useProductSearch';

interface OfferEditorProps {
  productId: string;
  offer?: CuratorOffer;
}

export function OfferFormScreen({ route }: CuratorScreenProps<'OfferForm'>) {
  const { productId, offerId } = route.params;
  return offerId ? (
    <SavedOfferEditor key={offerId} productId={productId} offerId={offerId} />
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
  const query = useCuratorQuery(['offers', offerId], options =>
    getCuratorOffer({ ...options, path: { offer_id: offerId } }),
  );
  return (
    <RecordLoader title={t('offers.edit')} query={query}>
      {offer => <OfferEditor productId={productId} offer={offer} />}
    </RecordLoader>
  );
}

function OfferEditor({ productId, offer }: OfferEditorProps) {
  const { t } = useTranslation(['curator', 'catalog']);
  const product = useLinkedProduct(productId);
  const { form, editor, versions } = useOfferForm(productId, offer);
  const { control } = form;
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
      <ConflictSheet
        form={form}
        conflict={versions.conflict}
        onClose={versions.closeConflict}
      />
    </EditorLayout>
  );
}
