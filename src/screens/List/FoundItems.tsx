import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListRecord, SearchResult } from '../../api';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListFooter } from '../../components/ListFooter';
import { ProductRow, ProductRowSkeleton } from '../../components/ProductRow';
import { useAddToList } from '../../libs/hooks/useAddToList';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { useListItems } from '../../libs/hooks/useLists';
import { useToast } from '../../libs/hooks/useToast';
import type { ListState } from '../../libs/utils/listState';
import { summarizeProduct } from '../../libs/utils/productSummary';

interface FoundItemsProps {
  list: ListRecord;
  query: string;
  results: ListState<SearchResult>;
}

export function FoundItems({
  list: { id, name },
  query,
  results,
}: FoundItemsProps) {
  const { t } = useTranslation(['lists', 'search']);
  const paddingBottom = useSafeAreaInsets().bottom;
  const listedIds = new Set(useListItems(id).map(item => item.product_id));
  const addToList = useAddToList();
  const showToast = useToast();
  const showEditError = useEditErrorToast();
  const addProduct = useCallback(
    (product: SearchResult) =>
      addToList(id, summarizeProduct(product)).then(
        isNew =>
          showToast({
            message: t(isNew ? 'add.added' : 'add.alreadyListed', { name }),
          }),
        showEditError,
      ),
    [addToList, id, name, showEditError, showToast, t],
  );
  const renderRow: ListRenderItem<SearchResult> = ({ item }) => (
    <ProductRow
      product={item}
      icon={listedIds.has(item.id) ? 'check-circle' : 'plus-circle-outline'}
      iconColor={listedIds.has(item.id) ? 'success' : 'text'}
      onPress={addProduct}
    />
  );

  switch (results.status) {
    case 'loading':
      return <ProductRowSkeleton rowCount={6} />;
    case 'error':
      return (
        <ErrorState
          error={results.error}
          offlineMessage={t('search:offline')}
          onRetry={results.retry}
        />
      );
    case 'empty':
      return (
        <EmptyState
          icon="magnify"
          title={t('search:empty.title')}
          message={t('search:empty.message')}
        />
      );
    case 'ready':
      return (
        <FlashList
          // Each query starts at the top.
          key={query}
          testID="found-items"
          data={results.items}
          keyExtractor={product => product.id}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          onEndReached={results.loadNextPage}
          onEndReachedThreshold={1}
          ListFooterComponent={
            <ListFooter
              status={results.nextPageStatus}
              skeleton={<ProductRowSkeleton rowCount={1} />}
              endMessage={t('search:end')}
              onRetry={results.loadNextPage}
            />
          }
        />
      );
  }
}
