import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { createStyles, sizes, spacing } from '../../libs/theme';

export function DealSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="45%" height={spacing.xxl} />
      <SkeletonBlock height={spacing.lg} />
      <SkeletonBlock width="65%" height={spacing.lg} />
      <SkeletonBlock width="40%" height={sizes.chip} />
      <SkeletonBlock height={sizes.row} />
      <SkeletonBlock height={sizes.chart} />
    </Skeleton>
  );
}

const useStyles = createStyles(() => ({
  skeleton: { gap: spacing.md },
}));
