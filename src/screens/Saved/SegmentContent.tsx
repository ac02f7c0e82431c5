import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { RefreshControl } from '../../components/RefreshControl';
import { usePullToRefresh } from '../../libs/hooks/usePullToRefresh';
import { useSynchronize } from '../../libs/hooks/useSync';
import { createStyles, sizes, spacing } from '../../libs/theme';

/** The scrolling rows of a segment. Pulling down syncs. */
export function SegmentContent({ children }: PropsWithChildren) {
  const styles = useStyles();
  const pullToRefresh = usePullToRefresh(useSynchronize());
  return (
    <ScrollView
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.listGutter,
    paddingBottom: spacing.xxl,
  },
}));
