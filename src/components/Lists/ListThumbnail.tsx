import { View } from 'react-native';

import type { ListItemRecord } from '../../api';
import { useListProducts } from '../../libs/hooks/useLists';
import { createStyles, radii, spacing } from '../../libs/theme';
import { Icon } from '../Icon';
import { ProductImage } from '../ProductImage';

const MAX_IMAGE_COUNT = 4;

interface ListThumbnailProps {
  items: readonly ListItemRecord[];
  size: number;
}

/** A mosaic of the list's first product images. */
export function ListThumbnail({ items, size }: ListThumbnailProps) {
  const styles = useStyles();
  const products = useListProducts();
  const urls = items
    .flatMap(item => products.get(item.product_id)?.image_url ?? [])
    .slice(0, MAX_IMAGE_COUNT);
  const imageSize = urls.length === 1 ? size : size / 2;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        urls.length === 0 && styles.emptyFrame,
        { width: size, height: size },
      ]}
    >
      {urls.length === 0 && (
        <Icon name="playlist-check" size="lg" color="textMuted" />
      )}
      {urls.map((url, index) => (
        <ProductImage
          key={index}
          url={url}
          size={imageSize}
          style={styles.image}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.imageBackground,
  },
  emptyFrame: { backgroundColor: colors.surface },
  image: { padding: spacing.xxs },
}));
