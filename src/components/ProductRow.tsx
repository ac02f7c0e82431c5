import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SearchResult } from '../api';
import { useConditionLabel } from '../libs/hooks/useConditionLabel';
import { useIsNarrow } from '../libs/hooks/useIsNarrow';
import { createStyles, sizes, spacing, type ColorName } from '../libs/theme';
import { formatPrice } from '../libs/utils/money';
import { joinDetails, joinLabel } from '../libs/utils/text';
import { Icon, type IconName } from './Icon';
import { Price } from './Price';
import { RatingLabel, useRatingLabel } from './PriceRating/RatingLabel';
import { ProductImage } from './ProductImage';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ProductRowProps {
  product: SearchResult;
  /** Ends the row and indicates what a press does. */
  icon?: IconName;
  iconColor?: ColorName;
  /** Must be stable, or every row re-renders with its list. */
  onPress: (product: SearchResult) => void;
}

export const ProductRow = memo(function ProductRowContent({
  product,
  icon = 'chevron-right',
  iconColor = 'textMuted',
  onPress,
}: ProductRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('catalog');
  const isNarrow = useIsNarrow();
  const condition = useConditionLabel(product.lowest_condition);
  const ratingLabel = useRatingLabel(product.price_rating);
  const { lowest_price_cents: lowestCents, offer_count: offerCount } = product;
  const identifiers = joinDetails(product.brand, product.part_number);
  const availability =
    lowestCents === null
      ? t('nothingInStock')
      : joinDetails(
          condition,
          product.lowest_local && t('inStore'),
          t('offerCount', { count: offerCount }),
        );
  return (
    <Touchable
      role="button"
      aria-label={joinLabel(
        product.title,
        lowestCents !== null && formatPrice(lowestCents),
        availability,
        ratingLabel,
      )}
      onPress={() => onPress(product)}
      style={styles.row}
    >
      <ProductImage
        url={product.image_url}
        category={product.category}
        size={isNarrow ? sizes.row : sizes.thumbnail}
      />
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={isNarrow ? 3 : 2}>
          {product.title}
        </Text>
        {!!identifiers && (
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {identifiers}
          </Text>
        )}
        <View style={styles.priceLine}>
          {lowestCents !== null && <Price cents={lowestCents} />}
          <Text
            variant="footnote"
            color="textMuted"
            weight={lowestCents === null ? 'semibold' : 'regular'}
          >
            {availability}
          </Text>
          <RatingLabel rating={product.price_rating} />
        </View>
      </View>
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
});

export function ProductRowSkeleton({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  const imageSize = useIsNarrow() ? sizes.row : sizes.thumbnail;
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={imageSize} height={imageSize} />
          <View style={[styles.text, styles.skeletonText]}>
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="40%" />
            <SkeletonBlock width="55%" height={spacing.xl} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listGutter,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  skeletonText: { gap: spacing.sm },
}));
