import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../../libs/theme';
import { SkeletonBlock } from '../Skeleton';

/** A thumbnail beside a title and a price, as in a nearby deal or a search result. */
export function RowSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={sizes.thumbnail} height={sizes.thumbnail} />
      <View style={styles.text}>
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="55%" height={spacing.xl} />
        <SkeletonBlock width="35%" />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
}));
