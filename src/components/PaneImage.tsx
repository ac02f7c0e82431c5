import { createStyles, spacing } from '../libs/theme';
import { wideSizes } from '../libs/theme/layout';
import { ProductImage } from './ProductImage';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** The large image in a detail screen's leading pane. `item` is undefined while loading. */
export function PaneImage({ item }: { item?: { image_url: string | null } }) {
  const styles = useStyles();
  return item ? (
    <ProductImage url={item.image_url} style={styles.image} />
  ) : (
    <Skeleton>
      <SkeletonBlock aspectRatio={wideSizes.paneImageRatio} />
    </Skeleton>
  );
}

const useStyles = createStyles(() => ({
  image: { aspectRatio: wideSizes.paneImageRatio, padding: spacing.lg },
}));
