import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListRecord, SearchResult } from '../../api';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ProductRow, ProductRowSkeleton } from '../../components/ProductRow';
import { useAddToList } from '../../libs/hooks/useAddToList';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { useListItems } from '../../libs/hooks/useLists';
import { useToast } from '../../libs/hooks/useToast';
import { summarizeProduct } from '../../libs/utils/productSummary';

interface FoundItemsProps {
  list: ListRecord;
  results: UseQueryResult<SearchResult[]>;
}

export function FoundItems({ list: { id, name }, results }: FoundItemsProps) {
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

  if (results.isError) {
    return (
      <ErrorState
        error={results.error}
        offlineMessage={t('search:offline')}
        onRetry={results.refetch}
      />
    );
  }
  if (results.isPending) {
    return <ProductRowSkeleton rowCount={6} />;
  }
  if (results.data.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search:empty.title')}
        message={t('search:empty.message')}
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    >
      {results.data.map(product => (
        <ProductRow
          key={product.id}
          product={product}
          icon={
            listedIds.has(product.id) ? 'check-circle' : 'plus-circle-outline'
          }
          iconColor={listedIds.has(product.id) ? 'success' : 'text'}
          onPress={addProduct}
        />
      ))}
    </ScrollView>
  );
}
