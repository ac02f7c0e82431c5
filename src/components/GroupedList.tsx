import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePullToRefresh } from '../libs/hooks/usePullToRefresh';
import { avatarSizes, createStyles, sizes, spacing } from '../libs/theme';
import type { ListState } from '../libs/utils/listState';
import { ErrorState } from './ErrorState';
import { ListFooter } from './ListFooter';
import { RefreshControl } from './RefreshControl';
import { Skeleton, SkeletonBlock } from './Skeleton';

const SKELETON_GROUP_COUNT = 4;

interface GroupedListProps<Item> {
  list: ListState<Item>;
  /** Consecutive items with the same key share one header. */
  getGroupKey: (item: Item) => string | undefined;
  renderHeader: (item: Item) => ReactElement;
  renderItem: (item: Item) => ReactElement;
  /** Skeleton blocks in the shape of one item. */
  itemSkeleton: ReactElement;
  emptyState: ReactElement;
  endMessage: string;
  onRefresh: () => Promise<unknown>;
}

/** A paged list under store headers, with its loading, error and empty states. */
export function GroupedList<Item extends { id: string }>({
  list,
  getGroupKey,
  renderHeader,
  renderItem,
  itemSkeleton,
  emptyState,
  endMessage,
  onRefresh,
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  if (list.status === 'loading') {
    return <GroupedListSkeleton itemSkeleton={itemSkeleton} />;
  }
  if (list.status === 'error') {
    return <ErrorState error={list.error} onRetry={list.retry} />;
  }
  if (list.status === 'empty') {
    return emptyState;
  }
  const isFirstOfGroup = (item: Item, index: number) => {
    const previous = list.items[index - 1];
    return !previous || getGroupKey(previous) !== getGroupKey(item);
  };
  return (
    <FlashList
      ref={listRef}
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          {isFirstOfGroup(item, index) && renderHeader(item)}
          {renderItem(item)}
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <ListFooter
          status={list.nextPageStatus}
          skeleton={
            <GroupedListSkeleton itemSkeleton={itemSkeleton} groupCount={1} />
          }
          endMessage={endMessage}
          onRetry={list.loadNextPage}
        />
      }
    />
  );
}

interface GroupedListSkeletonProps {
  itemSkeleton: ReactElement;
  groupCount?: number;
}

export function GroupedListSkeleton({
  itemSkeleton,
  groupCount = SKELETON_GROUP_COUNT,
}: GroupedListSkeletonProps) {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: groupCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={styles.skeletonHeader}>
            <SkeletonBlock width={avatarSizes.md} height={avatarSizes.md} />
            <SkeletonBlock width="45%" />
          </View>
          {itemSkeleton}
          {itemSkeleton}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(() => ({
  cell: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.listGutter,
    paddingBottom: spacing.sm,
  },
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  skeletonHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
  },
}));
