import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductResponse } from '../../api';
import { Banner } from '../../components/Banner';
import { useGoToStore } from '../../components/GoToStore/useGoToStore';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocatedOffers } from '../../libs/hooks/useLocatedOffers';
import { OfferRow } from './OfferRow';
import { ShowDistancesButton } from './ShowDistancesButton';

/** The server sorts the offers: in stock by total, then out of stock. */
export function OfferList({ product }: { product: ProductResponse }) {
  const { t } = useTranslation(['product', 'catalog']);
  const { goToStore, storeNotice } = useGoToStore();
  const { offers, needsArea } = useLocatedOffers(product);
  const lowestCents = product.lowest_price_cents;

  if (offers.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="storefront-outline"
        title={t('catalog:noOffers')}
        message={t('noOffersMessage')}
      />
    );
  }
  return (
    <Section
      title={t('catalog:offerCount', { count: offers.length })}
      accessory={
        <Text variant="footnote" color="textMuted">
          {t('totalsNote')}
        </Text>
      }
    >
      {lowestCents === null && (
        <Banner
          icon="package-variant-closed-remove"
          title={t('outOfStockEverywhere')}
        />
      )}
      <View>
        {offers.map((offer, index) => (
          <OfferRow
            key={offer.id}
            offer={offer}
            lowestCents={lowestCents}
            isHighlighted={index === 0 && offer.in_stock}
            onPress={() => goToStore(offer)}
          />
        ))}
      </View>
      {storeNotice}
      {needsArea && <ShowDistancesButton />}
    </Section>
  );
}
