import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListItemRecord } from '../../api';
import { ContentColumn } from '../../components/ContentColumn';
import { EmptyState } from '../../components/EmptyState';
import { RefreshControl } from '../../components/RefreshControl';
import { SyncBanner } from '../../components/SyncBanner';
import { Text } from '../../components/Text';
import {
  useListItems,
  useListPriceRefresh,
  useListProducts,
} from '../../libs/hooks/useLists';
import { usePullToRefresh } from '../../libs/hooks/usePullToRefresh';
import { useSynchronize } from '../../libs/hooks/useSync';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { MAX_ITEM_COUNT } from '../../stores/lists.actions';
import { ItemRow } from './ItemRow';
import { TotalCard } from './TotalCard';

interface ListItemsProps {
  listId: string;
  isRemoving: boolean;
}

export function ListItems({ listId, isRemoving }: ListItemsProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const items = useListItems(listId);
  const products = useListProducts();
  const prices = useListPriceRefresh(listId);
  const synchronize = useSynchronize();
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all([synchronize(), prices.refreshPrices()]),
  );
  const renderRow = useCallback<ListRenderItem<ListItemRecord>>(
    ({ item }) => (
      <ItemRow
        item={item}
        product={products.get(item.product_id)}
        isRemoving={isRemoving}
      />
    ),
    [isRemoving, products],
  );

  return (
    <>
      <SyncBanner hasRefreshFailed={prices.isOutdated} />
      {items.length === 0 ? (
        <EmptyState
          icon="playlist-plus"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      ) : (
        <ContentColumn>
          <FlashList
            testID="item-list"
            data={items}
            keyExtractor={item => item.product_id}
            renderItem={renderRow}
            refreshControl={<RefreshControl {...pullToRefresh} />}
            ListHeaderComponent={<TotalCard listId={listId} />}
            ListFooterComponent={
              <View style={styles.footer}>
                {items.length >= MAX_ITEM_COUNT && (
                  <Text variant="footnote" color="textMuted" align="center">
                    {t('list.full', { count: MAX_ITEM_COUNT })}
                  </Text>
                )}
              </View>
            }
          />
        </ContentColumn>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  // The last row can scroll clear of the Undo toast.
  footer: { minHeight: sizes.actionBar, padding: spacing.listGutter },
}));
