import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProductImage } from '../../../components/ProductImage';
import { Text } from '../../../components/Text';
import { useProduct } from '../../../libs/hooks/useCatalog';
import { createStyles, sizes, spacing } from '../../../libs/theme';
import { joinDetails } from '../../../libs/utils/text';

interface ProductHeadingProps {
  productId: string;
  trailing?: ReactNode;
}

export function ProductHeading({ productId, trailing }: ProductHeadingProps) {
  const styles = useStyles();
  const product = useProduct(productId).data;
  if (!product) {
    return null;
  }
  return (
    <View style={styles.heading}>
      <ProductImage url={product.image_url} size={sizes.row} />
      <View style={styles.text}>
        <Text
          role="heading"
          aria-level={2}
          variant="headline"
          numberOfLines={2}
        >
          {product.title}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={1}>
          {joinDetails(product.brand, product.part_number)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(() => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
