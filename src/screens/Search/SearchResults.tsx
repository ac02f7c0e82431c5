import { useNavigation } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { SearchResult } from '../../api';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListFooter } from '../../components/ListFooter';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { ProductRow, ProductRowSkeleton } from '../../components/ProductRow';
import { useStores } from '../../libs/hooks/useDependencies';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { wideSizes } from '../../libs/theme/layout';
import { hasFilters, NO_FILTERS } from '../../libs/utils/searchCriteria';
import { ResultsHeader } from './ResultsHeader';
import { SaveSearchButton } from './SaveSearchButton';
import type { Search } from './useSearch';

export function SearchResults({ search }: { search: Search }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const addRecentQuery = useStore(
    useStores().recentSearches,
    state => state.addQuery,
  );
  const { list, criteria } = search;
  const { contentWidth } = useWindowLayout();
  const columnCount = Math.max(
    1,
    Math.floor(contentWidth / wideSizes.rowMinWidth),
  );

  const listRef = useRef<FlashListRef<SearchResult>>(null);
  // `openProduct` reads the query from a ref, so that a new query re-renders no row.
  const queryRef = useRef(criteria.q);
  useEffect(() => {
    queryRef.current = criteria.q;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  const openProduct = useCallback(
    (product: SearchResult) => {
      Keyboard.dismiss();
      addRecentQuery(queryRef.current ?? '');
      navigation.navigate('Product', { productId: product.id });
    },
    [addRecentQuery, navigation],
  );
  const renderRow = useCallback<ListRenderItem<SearchResult>>(
    ({ item }) => <ProductRow product={item} onPress={openProduct} />,
    [openProduct],
  );

  switch (list.status) {
    case 'loading':
      return <ProductRowSkeleton rowCount={6} />;
    case 'error':
      return (
        <ErrorState
          error={list.error}
          offlineMessage={t('offline')}
          onRetry={list.retry}
        />
      );
    case 'empty':
      return <NoResults search={search} />;
    case 'ready':
      return (
        <>
          <OutdatedBanner hasRefreshFailed={search.hasRefreshFailed} />
          <ResultsHeader search={search} />
          <FlashList
            ref={listRef}
            testID="result-list"
            data={list.items}
            keyExtractor={product => product.id}
            renderItem={renderRow}
            numColumns={columnCount}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={list.loadNextPage}
            onEndReachedThreshold={1}
            ListFooterComponent={
              <ListFooter
                status={list.nextPageStatus}
                skeleton={<ProductRowSkeleton rowCount={1} />}
                endMessage={t('end')}
                onRetry={list.loadNextPage}
              />
            }
          />
        </>
      );
  }
}

function NoResults({
  search: { criteria, updateCriteria },
}: {
  search: Search;
}) {
  const { t } = useTranslation('search');
  const isFiltered = hasFilters(criteria);
  return (
    <EmptyState
      icon="magnify"
      title={t('empty.title')}
      message={isFiltered ? t('empty.filteredMessage') : t('empty.message')}
      action={
        isFiltered
          ? {
              label: t('empty.clearFilters'),
              onPress: () => updateCriteria(NO_FILTERS),
            }
          : {
              label: t('empty.newSearch'),
              onPress: () => updateCriteria({ q: undefined }),
            }
      }
    >
      <SaveSearchButton criteria={criteria} />
    </EmptyState>
  );
}
