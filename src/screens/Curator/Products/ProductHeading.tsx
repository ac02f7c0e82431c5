import { View } from 'react-native';

import { ProductImage } from '../../../components/ProductImage';
import { Text } from '../../../components/Text';
import { useProduct } from '../../../libs/hooks/useCatalog';
import { createStyles, sizes, spacing } from '../../../libs/theme';
import { joinDetails } from '../../../libs/utils/text';

export function ProductHeading({ productId }: { productId: string }) {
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
    </View>
  );
}

const useStyles = createStyles(() => ({
  heading: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listGutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
}));
