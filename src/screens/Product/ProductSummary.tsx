import { View } from 'react-native';

import type { ProductResponse } from '../../api';
import { ProductRating } from '../../components/PriceRating/ProductRating';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { joinDetails } from '../../libs/utils/text';
import { useIsNarrow } from './useIsNarrow';

export function ProductSummary({ product }: { product: ProductResponse }) {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  const imageSize = useIsNarrow() ? sizes.thumbnail : sizes.thumbnailLarge;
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
        <Text variant="footnote" color="textMuted" selectable>
          {joinDetails(product.brand, product.part_number)}
        </Text>
        <Text
          role="heading"
          aria-level={2}
          variant={isWide ? 'title' : 'headline'}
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
