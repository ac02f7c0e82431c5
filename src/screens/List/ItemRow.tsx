import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ListItemRecord, ProductSummary } from '../../api';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  RatingLabel,
  useRatingLabel,
} from '../../components/PriceRating/RatingLabel';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import { joinDetails, joinLabel } from '../../libs/utils/text';
import { QuantityStepper } from './QuantityStepper';
import { SwipeToRemove } from './SwipeToRemove';
import { useItemActions } from './useItemActions';

const CHECKBOX_WIDTH = sizes.touchTarget + spacing.sm;

interface ItemRowProps {
  item: ListItemRecord;
  /** Undefined until the product of an item from another device has been fetched. */
  product: ProductSummary | undefined;
  /** Replaces the quantity with a remove button. */
  isRemoving: boolean;
}

function usePriceLine(product: ProductSummary | undefined): string {
  const { t } = useTranslation(['lists', 'catalog']);
  const condition = useConditionLabel(product?.lowest_condition ?? null);
  if (!product) {
    return '';
  }
  if (product.lowest_price_cents === null) {
    return t('catalog:nothingInStock');
  }
  const price = formatPrice(product.lowest_price_cents);
  const store = product.lowest_store?.name;
  return joinDetails(
    store ? t('item.price', { price, store }) : price,
    condition,
    product.lowest_local && t('item.local'),
  );
}

export const ItemRow = memo(function ItemRowContent({
  item,
  product,
  isRemoving,
}: ItemRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const title = product?.title ?? t('item.unknownTitle');
  const priceLine = usePriceLine(product);
  const rating = item.checked ? null : product?.price_rating;
  const ratingLabel = useRatingLabel(rating);
  const actions = useItemActions(item);
  // Below this width, the quantity wraps under the product.
  const flexBasis =
    CHECKBOX_WIDTH + sizes.cardMinWidth * useWindowDimensions().fontScale;

  return (
    <SwipeToRemove onRemove={actions.removeItem}>
      <View style={styles.row}>
        <View style={[styles.item, { flexBasis }]}>
          <Touchable
            role="checkbox"
            aria-label={t('item.check', { title })}
            aria-checked={item.checked}
            onPress={actions.toggleChecked}
            style={styles.checkbox}
          >
            <Icon
              name={item.checked ? 'check-circle' : 'circle-outline'}
              color={item.checked ? 'success' : 'textMuted'}
            />
          </Touchable>
          <Touchable
            role="button"
            aria-label={joinLabel(title, priceLine, ratingLabel)}
            onPress={() =>
              navigation.navigate('Product', { productId: item.product_id })
            }
            style={styles.product}
          >
            <ProductImage
              url={product?.image_url}
              category={product?.category}
              size={sizes.row}
            />
            <View style={styles.text}>
              <Text
                weight="semibold"
                color={item.checked ? 'textMuted' : 'text'}
                numberOfLines={3}
                style={item.checked && styles.checkedTitle}
              >
                {title}
              </Text>
              {!!priceLine && (
                <Text variant="footnote" color="textMuted">
                  {priceLine}
                </Text>
              )}
              <RatingLabel rating={rating} />
            </View>
          </Touchable>
        </View>
        {isRemoving ? (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('item.removeLabel', { title })}
            onPress={actions.removeItem}
          />
        ) : (
          <QuantityStepper
            title={title}
            quantity={item.qty}
            onStep={actions.adjustQuantity}
          />
        )}
      </View>
    </SwipeToRemove>
  );
});

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  item: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  checkbox: {
    width: CHECKBOX_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  product: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  checkedTitle: { textDecorationLine: 'line-through' },
}));
