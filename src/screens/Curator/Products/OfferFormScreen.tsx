import { useTranslation } from 'react-i18next';

import type { CuratorOffer } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { StoreAvatar } from '../../../components/StoreAvatar';
import { Text } from '../../../components/Text';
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
import { FormLoader } from '../forms/FormLoader';
import { ProductHeading } from './ProductHeading';
import { fetchOffer, useOfferForm } from './useOfferForm';

interface OfferEditorProps {
  productId: string;
  offer?: CuratorOffer;
}

export function OfferFormScreen({ route }: CuratorScreenProps<'OfferForm'>) {
  const { t } = useTranslation('curator');
  return (
    <FormLoader
      title={t('offers.edit')}
      recordId={route.params.offerId}
      fetchRecord={fetchOffer}
    >
      {offer => (
        <OfferEditor productId={route.params.productId} offer={offer} />
      )}
    </FormLoader>
  );
}

function OfferEditor({ productId, offer }: OfferEditorProps) {
  const { t } = useTranslation(['curator', 'catalog']);
  const editor = useOfferForm(productId, offer);
  const { control } = editor.form;
  return (
    <EditorLayout
      title={t(offer ? 'offers.edit' : 'offers.add')}
      editor={editor}
    >
      <ProductHeading productId={productId} />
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
