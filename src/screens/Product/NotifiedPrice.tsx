import { useTranslation } from 'react-i18next';

import type { ProductResponse } from '../../api';
import { Banner } from '../../components/Banner';
import { formatPrice } from '../../libs/utils/money';

interface NotifiedPriceProps {
  product: ProductResponse;
  /** The link's parameter: a price or a total, depending on the alert. */
  notifiedPriceCents: string | undefined;
}

/** Compares the price in the notification or email that opened the product with today's. */
export function NotifiedPrice({
  product,
  notifiedPriceCents = '',
}: NotifiedPriceProps) {
  const { t } = useTranslation('alerts', { keyPrefix: 'notified' });
  if (!/^[1-9]\d{0,9}$/.test(notifiedPriceCents)) {
    return null;
  }
  const cents = Number(notifiedPriceCents);
  const notified = formatPrice(cents);
  const matchingOffer = product.offers.find(
    offer =>
      offer.in_stock && [offer.price_cents, offer.total_cents].includes(cents),
  );

  if (matchingOffer) {
    const store = matchingOffer.store.name;
    return (
      <Banner
        tone="success"
        icon="bell-check-outline"
        title={t('unchanged', { price: notified, store })}
      />
    );
  }
  if (product.lowest_price_cents === null) {
    return (
      <Banner
        icon="bell-alert-outline"
        title={t('soldOut')}
        message={t('soldOutNote', { notified })}
      />
    );
  }
  const current = formatPrice(product.lowest_price_cents);
  return (
    <Banner
      tone={product.lowest_price_cents < cents ? 'success' : 'accent'}
      icon="bell-alert-outline"
      title={t('changed')}
      message={t('changedNote', { notified, current })}
    />
  );
}
