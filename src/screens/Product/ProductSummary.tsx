import { View } from 'react-native';

import type { ProductResponse } from '../../api';
import { ProductRating } from '../../components/PriceRating/ProductRating';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../libs/hooks/useIsNarrow';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { joinDetails } from '../../libs/utils/text';

/** A longer title takes more than three lines beside the large image. */
const MAX_SHORT_TITLE_LENGTH = 64;

export function ProductSummary({ product }: { product: ProductResponse }) {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  const isNarrow = useIsNarrow();
  const isTitleLong = product.title.length > MAX_SHORT_TITLE_LENGTH;
  const imageSize =
    isNarrow || isTitleLong ? sizes.thumbnail : sizes.thumbnailLarge;
  const titleVariant = isTitleLong ? 'body' : 'headline';
  const identifiers = joinDetails(product.brand, product.part_number);
  return (
    <View style={styles.summary}>
      {!isWide && product.image_url !== null && (
        <ProductImage
          url={product.image_url}
          category={product.category}
          size={imageSize}
        />
      )}
      <View style={styles.text}>
        {!!identifiers && (
          <Text variant="footnote" color="textMuted" selectable>
            {identifiers}
          </Text>
        )}
        <Text
          role="heading"
          aria-level={2}
          variant={isWide ? 'title' : titleVariant}
          weight="bold"
          selectable
        >
          {product.title}
        </Text>
        <ProductRating product={product} />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  summary: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
}));
