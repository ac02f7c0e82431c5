import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocatedOffer, ProductResponse } from '../../api';
import { Badge } from '../../components/Badge';
import { FactRow } from '../../components/FactRow';
import { ProductImage } from '../../components/ProductImage';
import { StoreAvatar } from '../../components/StoreAvatar';
import { Text } from '../../components/Text';
import { useDeal } from '../../libs/hooks/useDeal';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import { joinDetails, joinLabel } from '../../libs/utils/text';
import { getSecureHost } from '../../libs/utils/urls';

interface OfferProofProps {
  product: ProductResponse;
  offer: LocatedOffer;
  now: number;
}

/** "Mar 5, 2027, 2:30 PM". */
function formatDateTime(timestamp: string | number): string {
  return new Date(timestamp).toLocaleString('en-US', {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function OfferProof({ product, offer, now }: OfferProofProps) {
  const styles = useStyles();
  const { t } = useTranslation('priceCheck');
  const couponCode = useDeal(offer.deal_id).data?.coupon_code;
  const { location, shipping_cents: shippingCents } = offer;
  const shipping = shippingCents
    ? formatPrice(shippingCents)
    : t(shippingCents === 0 ? 'match.freeShipping' : 'match.unlistedShipping');
  return (
    <>
      <View style={styles.card}>
        <View style={styles.row}>
          <StoreAvatar store={offer.store} />
          <Text variant="title" weight="bold" style={styles.shrink}>
            {offer.store.name}
          </Text>
        </View>
        <Text
          variant="poster"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
        >
          {formatPrice(offer.total_cents)}
        </Text>
        <Badge
          tone="success"
          label={joinDetails(
            t('match.availability'),
            offer.local && t('match.local'),
          )}
        />
      </View>
      <View style={styles.row}>
        <ProductImage
          url={product.image_url}
          category={product.category}
          size={sizes.thumbnail}
        />
        <View style={styles.shrink}>
          <Text role="heading" aria-level={2} variant="headline" weight="bold">
            {product.title}
          </Text>
          <Text color="textMuted">
            {joinDetails(product.brand, product.part_number)}
          </Text>
          {!!product.upc && (
            <Text color="textMuted">
              {t('match.upc', { upc: product.upc })}
            </Text>
          )}
        </View>
      </View>
      <View>
        <FactRow
          label={t('match.checked')}
          value={formatDateTime(offer.seen_at)}
        />
        <FactRow label={t('match.today')} value={formatDateTime(now)} />
        {offer.ends_at !== null && (
          <FactRow
            label={t('match.ends')}
            value={formatDateTime(offer.ends_at)}
          />
        )}
        <FactRow
          label={t('match.price')}
          value={formatPrice(offer.price_cents)}
        />
        {!offer.local && (
          <FactRow label={t('match.shipping')} value={shipping} />
        )}
        {location && (
          <FactRow
            label={t('match.location')}
            value={joinLabel(location.address, location.city)}
          />
        )}
        {!!couponCode && (
          <FactRow label={t('match.couponCode')} value={couponCode} />
        )}
        <FactRow label={t('match.website')} value={getSecureHost(offer.url)} />
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: sizes.borderThick,
    borderColor: colors.success,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shrink: { flexShrink: 1 },
}));
