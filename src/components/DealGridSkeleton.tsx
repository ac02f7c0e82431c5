import { View } from 'react-native';

import { useColumnCount } from '../libs/hooks/useColumnCount';
import { createStyles, sizes, spacing } from '../libs/theme';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** Rows of placeholder cards. Each has the padding of a grid cell. */
export function DealGridSkeleton({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  const columnCount = useColumnCount();
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (__, columnIndex) => (
            <View key={columnIndex} style={styles.card}>
              <SkeletonBlock aspectRatio={sizes.cardImageRatio} />
              <SkeletonBlock width="50%" />
              <SkeletonBlock />
              <SkeletonBlock width="75%" />
              <SkeletonBlock width="45%" height={spacing.xl} />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row' },
  card: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gridCell,
    paddingBottom: spacing.xxl,
  },
}));
