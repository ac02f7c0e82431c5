import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listProductOffers, type CuratorOffer } from '../../../api';
import { BackButton } from '../../../components/BackButton';
import { Badge } from '../../../components/Badge';
import { ContentWidth } from '../../../components/ContentWidth';
import { IconButton } from '../../../components/IconButton';
import { Price } from '../../../components/Price';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StoreAvatar } from '../../../components/StoreAvatar';
import { useConditionLabel } from '../../../libs/hooks/useConditionLabel';
import { useNow } from '../../../libs/hooks/useDevice';
import { createStyles, spacing } from '../../../libs/theme';
import { formatPrice } from '../../../libs/utils/money';
import { joinDetails } from '../../../libs/utils/text';
import { formatTimeAgo } from '../../../libs/utils/time';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { RecordList } from '../lists/RecordList';
import { RecordRow } from '../lists/RecordRow';
import { useRecordList } from '../lists/useRecordList';
import { ProductHeading } from './ProductHeading';

export function OffersScreen({
  route,
  navigation,
}: CuratorScreenProps<'Offers'>) {
  const styles = useStyles();
  const { t } = useTranslation('curator');
  const { productId } = route.params;
  const list = useRecordList(['offers', productId], options =>
    listProductOffers({ ...options, path: { product_id: productId } }),
  );
  const openForm = (offerId?: string) =>
    navigation.navigate('OfferForm', { productId, offerId });
  const addOffer = { label: t('offers.add'), onPress: () => openForm() };
  return (
    <Screen>
      <ScreenHeader title={t('offers.title')} left={<BackButton />} />
      <ContentWidth>
        <View style={styles.heading}>
          <ProductHeading
            productId={productId}
            trailing={
              <IconButton
                icon="pencil-outline"
                label={t('products.edit')}
                onPress={() =>
                  navigation.navigate('ProductForm', { productId })
                }
              />
            }
          />
        </View>
      </ContentWidth>
      <RecordList
        list={list}
        renderRow={offer => (
          <OfferCard offer={offer} onPress={() => openForm(offer.id)} />
        )}
        addAction={addOffer}
        emptyState={{
          icon: 'currency-usd',
          ...t('offers.empty', { returnObjects: true }),
        }}
      />
    </Screen>
  );
}

function OfferCard({
  offer,
  onPress,
}: {
  offer: CuratorOffer;
  onPress: () => void;
}) {
  const { t } = useTranslation(['common', 'curator', 'catalog']);
  const now = useNow();
  const condition = useConditionLabel(offer.condition);
  return (
    <RecordRow
      leading={<StoreAvatar store={offer.store} size="lg" />}
      title={joinDetails(offer.store.name, offer.location_name)}
      caption={joinDetails(
        !!offer.shipping_cents &&
          t('curator:offers.shipping', {
            price: formatPrice(offer.shipping_cents),
          }),
        t('curator:offers.seen', { age: formatTimeAgo(t, offer.seen_at, now) }),
      )}
      onPress={onPress}
    >
      <Price cents={offer.price_cents} variant="headline" />
      {condition && <Badge size="sm" label={condition} />}
      {!offer.in_stock && <Badge size="sm" label={t('catalog:outOfStock')} />}
    </RecordRow>
  );
}

const useStyles = createStyles(() => ({
  heading: { padding: spacing.listGutter, paddingBottom: spacing.xs },
}));
