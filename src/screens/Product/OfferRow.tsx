import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocatedOffer, OfferResponse } from '../../api';
import { Badge } from '../../components/Badge';
import { Price } from '../../components/Price';
import { StoreAvatar } from '../../components/StoreAvatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { useNow } from '../../libs/hooks/useDevice';
import { useIsNarrow } from '../../libs/hooks/useIsNarrow';
import { usePreference } from '../../libs/hooks/usePreference';
import {
  createStyles,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import {
  joinDetails,
  joinLabel,
  preventLineBreaks,
} from '../../libs/utils/text';
import { formatTimeAgo } from '../../libs/utils/time';
import { useOfferChannel } from './useOfferChannel';

interface OfferRowProps {
  offer: LocatedOffer;
  /** The product's lowest in-stock total. */
  lowestCents: number | null;
  /** Of several offers at the lowest total, only the first is. */
  isHighlighted: boolean;
  onPress: () => void;
}

function formatShipping(t: TFunction<'product'>, offer: OfferResponse): string {
  if (offer.shipping_cents === null) {
    return t('unlistedShipping');
  }
  return offer.shipping_cents === 0
    ? t('freeShipping')
    : t('paidShipping', {
        shipping: formatPrice(offer.shipping_cents),
      });
}

function formatRank(
  t: TFunction<['product', 'catalog']>,
  offer: OfferResponse,
  lowestCents: number | null,
): string {
  if (!offer.in_stock || lowestCents === null) {
    return t('catalog:outOfStock');
  }
  return offer.total_cents === lowestCents
    ? t('lowest')
    : t('difference', { price: formatPrice(offer.total_cents - lowestCents) });
}

export function OfferRow({
  offer,
  lowestCents,
  isHighlighted,
  onPress,
}: OfferRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['product', 'catalog', 'store']);
  const { t: translateCommon } = useTranslation();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const condition = useConditionLabel(offer.condition);
  const isLowest = offer.in_stock && offer.total_cents === lowestCents;
  const textColor = offer.in_stock ? 'text' : 'textMuted';
  const { channel, pickup } = useOfferChannel(offer);
  const shipping = offer.in_stock && (pickup ?? formatShipping(t, offer));
  const age = formatTimeAgo(translateCommon, offer.seen_at, now);
  const checked = t('checked', { age });
  // A store can have both its regular offer and a deal.
  const dealLabel = offer.deal_id !== null && t('deal');
  const preferredLabel =
    usePreference('preferred_stores').includes(offer.store.id) &&
    t('preferred');
  const rank = formatRank(t, offer, lowestCents);
  return (
    <Touchable
      role="button"
      accessibilityHint={t('store:goToStore')}
      onPress={onPress}
      testID="offer"
      aria-label={joinLabel(
        offer.store.name,
        formatPrice(offer.total_cents),
        rank,
        preferredLabel,
        dealLabel,
        condition,
        channel,
        shipping,
        checked,
      )}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      {!isNarrow && (
        <View style={!offer.in_stock && styles.dimmed}>
          <StoreAvatar store={offer.store} />
        </View>
      )}
      <View style={styles.details}>
        <View style={styles.store}>
          <Text variant="callout" weight="bold" color={textColor}>
            {offer.store.name}
          </Text>
          {preferredLabel && (
            <Badge size="sm" tone="accent" icon="star" label={preferredLabel} />
          )}
          <Badge size="sm" label={channel} />
          {condition && <Badge size="sm" label={condition} />}
        </View>
        <Text variant="footnote" color="textMuted">
          {shipping
            ? joinDetails(dealLabel, shipping, preventLineBreaks(age))
            : checked}
        </Text>
      </View>
      <View style={styles.total}>
        <Price cents={offer.total_cents} variant="headline" color={textColor} />
        <Text
          variant="footnote"
          weight={isLowest ? 'bold' : 'regular'}
          color={isLowest ? 'success' : 'textMuted'}
        >
          {rank}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    borderBottomColor: colors.border,
  },
  highlighted: {
    marginBottom: spacing.xxs,
    borderRadius: radii.md,
    borderColor: colors.success,
    borderBottomColor: colors.success,
    backgroundColor: colors.successSurface,
  },
  dimmed: { opacity: opacities.disabled },
  // With large text the total wraps to a line of its own instead of squeezing this column.
  details: { flex: 1, minWidth: '42%' },
  store: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    marginBottom: spacing.xxs,
  },
  total: { marginLeft: 'auto', alignItems: 'flex-end' },
}));
