import { useNavigation, useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DealResponse } from '../../api';
import { DealCard } from '../../components/DealCard';
import { DealGridSkeleton } from '../../components/DealGridSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListFooter } from '../../components/ListFooter';
import { RefreshControl } from '../../components/RefreshControl';
import { useColumnCount } from '../../libs/hooks/useColumnCount';
import { usePullToRefresh } from '../../libs/hooks/usePullToRefresh';
import { createStyles, spacing } from '../../libs/theme';
import { NewDealsPill } from './NewDealsPill';
import type { Feed } from './useFeed';

interface FeedContentProps {
  feed: Feed;
  onSearch: () => void;
}

export function FeedContent({ feed, onSearch }: FeedContentProps) {
  const styles = useStyles();
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const columnCount = useColumnCount();
  const pullToRefresh = usePullToRefresh(feed.refresh);
  const listRef = useRef<FlashListRef<DealResponse>>(null);
  useScrollToTop(listRef);
  const { list } = feed;

  const openDeal = useCallback(
    (deal: DealResponse) => navigation.navigate('Deal', { dealId: deal.id }),
    [navigation],
  );
  const renderCard = useCallback<ListRenderItem<DealResponse>>(
    ({ item }) => (
      <View style={styles.cell}>
        <DealCard deal={item} onPress={openDeal} />
      </View>
    ),
    [openDeal, styles],
  );
  const showNewDeals = () => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    pullToRefresh.onRefresh();
  };

  return (
    <View style={styles.content}>
      {list.status === 'loading' && (
        <View style={styles.grid}>
          <DealGridSkeleton rowCount={4} />
        </View>
      )}
      {list.status === 'error' && (
        <ErrorState error={list.error} onRetry={list.retry} />
      )}
      {list.status === 'empty' && <EmptyFeed feed={feed} onSearch={onSearch} />}
      {list.status === 'ready' && (
        <FlashList
          ref={listRef}
          testID="deal-list"
          data={list.items}
          keyExtractor={deal => deal.id}
          renderItem={renderCard}
          numColumns={columnCount}
          contentContainerStyle={styles.grid}
          // Otherwise a refresh inserts the new deals above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<RefreshControl {...pullToRefresh} />}
          onEndReached={list.loadNextPage}
          onEndReachedThreshold={1}
          ListFooterComponent={
            <ListFooter
              status={list.nextPageStatus}
              skeleton={<DealGridSkeleton rowCount={1} />}
              endMessage={t('end')}
              onRetry={list.loadNextPage}
            />
          }
        />
      )}
      {feed.hasNewDeals && !pullToRefresh.refreshing && (
        <NewDealsPill onPress={showNewDeals} />
      )}
    </View>
  );
}

function EmptyFeed({
  feed: { filter, setFilter },
  onSearch,
}: FeedContentProps) {
  const { t } = useTranslation('feed');
  if (filter.category || filter.isForYou || filter.isTodayOnly) {
    return (
      <EmptyState
        icon="tag-off-outline"
        title={t('emptyFiltered.title')}
        message={t('emptyFiltered.message')}
        action={{
          label: t('emptyFiltered.action'),
          onPress: () => setFilter({}),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="tag-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: onSearch }}
    />
  );
}

const useStyles = createStyles(() => ({
  content: { flex: 1, overflow: 'hidden' },
  grid: { paddingHorizontal: spacing.gridEdge },
  cell: { paddingHorizontal: spacing.gridCell },
}));
