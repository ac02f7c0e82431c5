import { View } from 'react-native';

import type { Category } from '../api';
import { createStyles, spacing } from '../libs/theme';
import { wideSizes } from '../libs/theme/layout';
import { ProductImage } from './ProductImage';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface PaneImageProps {
  /** Undefined while loading. */
  item?: { image_url: string | null; category: Category };
}

/** The large image in a detail screen's leading pane. */
export function PaneImage({ item }: PaneImageProps) {
  const styles = useStyles();
  return item ? (
    <ProductImage
      url={item.image_url}
      category={item.category}
      imageSize="detail"
      style={styles.image}
    />
  ) : (
    // The other pane's skeleton announces the loading state.
    <View aria-hidden>
      <Skeleton>
        <SkeletonBlock aspectRatio={wideSizes.paneImageRatio} />
      </Skeleton>
    </View>
  );
}

const useStyles = createStyles(() => ({
  image: { aspectRatio: wideSizes.paneImageRatio, padding: spacing.lg },
}));
