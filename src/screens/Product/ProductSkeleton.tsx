import { View } from 'react-native';

import { PaneImage } from '../../components/PaneImage';
import { ScreenContent } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TwoPanes } from '../../components/TwoPanes';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { createStyles, sizes, spacing } from '../../libs/theme';

const ROW_COUNT = 4;

export function ProductSkeleton() {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  const offerRows = Array.from({ length: ROW_COUNT }, (_, index) => (
    <SkeletonBlock key={index} height={sizes.row} />
  ));
  if (isWide) {
    return (
      <TwoPanes leading={<PaneImage />}>
        <Skeleton style={styles.column}>{offerRows}</Skeleton>
      </TwoPanes>
    );
  }
  return (
    <ScreenContent>
      <Skeleton style={styles.column}>
        <View style={styles.summary}>
          <SkeletonBlock
            width={sizes.thumbnailLarge}
            height={sizes.thumbnailLarge}
          />
          <View style={[styles.column, styles.text]}>
            <SkeletonBlock width="50%" />
            <SkeletonBlock height={spacing.lg} />
            <SkeletonBlock width="70%" height={spacing.lg} />
          </View>
        </View>
        <SkeletonBlock width="25%" height={spacing.lg} />
        {offerRows}
      </Skeleton>
    </ScreenContent>
  );
}

const useStyles = createStyles(() => ({
  column: { gap: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  text: { flex: 1 },
}));
