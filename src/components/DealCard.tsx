import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category, DealResponse } from '../api';
import { useColumnCount } from '../libs/hooks/useColumnCount';
import { useConditionLabel } from '../libs/hooks/useConditionLabel';
import { useNow } from '../libs/hooks/useDevice';
import { useIsNarrow } from '../libs/hooks/useIsNarrow';
import { createStyles, sizes, spacing } from '../libs/theme';
import { getDiscountedListPrice } from '../libs/utils/deals';
import { formatPrice } from '../libs/utils/money';
import { joinLabel } from '../libs/utils/text';
import { formatAge, formatTimeAgo } from '../libs/utils/time';
import { DealBadge } from './DealBadge';
import { AddToListCardButton } from './Lists/AddToListActions';
import { ListPrice, Price } from './Price';
import { RatingLabel, useRatingLabel } from './PriceRating/RatingLabel';
import { ProductImage } from './ProductImage';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DealCardProps {
  deal: DealResponse;
  /** Must be stable, or every card re-renders with its list. */
  onPress: (deal: DealResponse) => void;
}

export const DealCard = memo(function PressableDealCard({
  deal,
  onPress,
}: DealCardProps) {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'catalog']);
  const now = useNow();
  const condition = useConditionLabel(deal.condition);
  const ratingLabel = useRatingLabel(deal.price_rating);
  const listPriceCents = getDiscountedListPrice(deal);
  const percentOff =
    deal.percent_off === null
      ? undefined
      : t('catalog:percentOff', { percent: deal.percent_off });
  const label = joinLabel(
    deal.title,
    formatPrice(deal.deal_price_cents),
    condition,
    listPriceCents !== null &&
      t('catalog:listPrice', { price: formatPrice(listPriceCents) }),
    percentOff,
    ratingLabel,
    deal.price_changed && t('catalog:priceChanged'),
    deal.hot && t('catalog:hot'),
    deal.store.name,
    formatTimeAgo(t, deal.published_at, now),
  );
  return (
    <View>
      <Touchable
        role="button"
        aria-label={label}
        onPress={() => onPress(deal)}
        style={styles.card}
      >
        <DealCardContent deal={deal} />
      </Touchable>
      <AddToListCardButton deal={deal} />
    </View>
  );
});

/** What a card shows. A curator's unsaved form can supply it. */
type CardValues = Pick<
  DealResponse,
  | 'title'
  | 'image_url'
  | 'deal_price_cents'
  | 'list_price_cents'
  | 'percent_off'
  | 'hot'
  | 'price_rating'
  | 'price_changed'
  | 'condition'
  | 'state'
  | 'published_at'
  | 'expires_at'
> & { store: { name: string }; category?: Category };

export function DealCardContent({ deal }: { deal: CardValues }) {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'catalog']);
  const now = useNow();
  const condition = useConditionLabel(deal.condition);
  const listPriceCents = getDiscountedListPrice(deal);
  const isNarrow = useIsNarrow();
  // At full height, a single column's placeholder would fill half the screen.
  const hasShortImage = useColumnCount() === 1 && !deal.image_url;
  return (
    <>
      <View style={styles.picture}>
        <ProductImage
          url={deal.image_url}
          category={deal.category}
          style={[styles.image, hasShortImage && styles.shortImage]}
        />
        <View style={styles.badge}>
          <DealBadge deal={deal} />
        </View>
      </View>
      <View style={styles.source}>
        <Text
          variant="footnote"
          color="textMuted"
          numberOfLines={1}
          style={styles.storeName}
        >
          {deal.store.name}
        </Text>
        <Text variant="footnote" color="textMuted" style={styles.age}>
          {` · ${formatAge(t, deal.published_at, now)}`}
        </Text>
      </View>
      <Text weight="semibold" numberOfLines={isNarrow ? 3 : 2}>
        {deal.title}
      </Text>
      <View style={styles.line}>
        <Price
          cents={deal.deal_price_cents}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        {listPriceCents !== null && <ListPrice cents={listPriceCents} />}
      </View>
      <View style={styles.line}>
        {deal.percent_off !== null && (
          <Text variant="footnote" weight="semibold" color="accentText">
            {t('catalog:percentOff', { percent: deal.percent_off })}
          </Text>
        )}
        <RatingLabel rating={deal.price_rating} />
        {condition && (
          <Text variant="footnote" weight="semibold" color="textMuted">
            {condition}
          </Text>
        )}
      </View>
      {deal.price_changed && (
        <Text variant="footnote" weight="semibold" color="danger">
          {t('catalog:priceChanged')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  card: { paddingBottom: spacing.lg },
  picture: { marginBottom: spacing.sm },
  image: { width: '100%', aspectRatio: sizes.cardImageRatio },
  shortImage: { aspectRatio: sizes.cardPlaceholderRatio },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  source: { flexDirection: 'row' },
  age: { flexShrink: 0 },
  storeName: { flexShrink: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
