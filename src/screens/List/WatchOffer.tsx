import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertSheet } from '../../components/Alerts/AlertSheet';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { WATCH_DAY_COUNT } from '../../libs/utils/alerts';
import type { WatchOfferState } from './useWatchOffer';

/** A strip under the list, so that it neither covers nor moves the next row to check off. */
export function WatchOffer({ offer }: { offer: WatchOfferState }) {
  const styles = useStyles();
  const { t } = useTranslation('alerts', { keyPrefix: 'watch' });
  const { products, selectedProduct, selectProduct } = offer;
  const sheet = selectedProduct && (
    <AlertSheet
      isNewWatch
      product={selectedProduct}
      onClose={() => selectProduct(undefined)}
    />
  );
  return (
    <>
      {products.length > 0 && (
        <Banner
          variant="strip"
          icon="cash-refund"
          title={t('offer', { count: products.length })}
          trailing={
            <View style={styles.actions}>
              <Button
                variant="text"
                label={t('accept')}
                onPress={offer.acceptOffer}
              />
              <IconButton
                icon="close"
                size="sm"
                color="accentText"
                label={t('dismiss')}
                onPress={offer.dismissOffer}
              />
            </View>
          }
        />
      )}
      {offer.isPicking ? (
        <BottomSheet isVisible title={t('title')} onClose={offer.closePicker}>
          <Text color="textMuted">
            {t('offerNote', { count: WATCH_DAY_COUNT })}
          </Text>
          <View>
            {products.map(product => (
              <ListRow
                key={product.id}
                title={product.title}
                leading={
                  <ProductImage
                    url={product.image_url}
                    category={product.category}
                    size={sizes.touchTarget}
                  />
                }
                onPress={() => selectProduct(product)}
              />
            ))}
          </View>
          {sheet}
        </BottomSheet>
      ) : (
        sheet
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    marginRight: -spacing.md,
  },
}));
