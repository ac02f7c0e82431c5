import { FlashList } from '@shopify/flash-list';
import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListFooter } from '../../../components/ListFooter';
import { OutdatedBanner } from '../../../components/OutdatedBanner';
import { RefreshControl } from '../../../components/RefreshControl';
import { usePullToRefresh } from '../../../libs/hooks/usePullToRefresh';
import { createStyles, sizes } from '../../../libs/theme';
import { AddButton, type AddButtonProps } from './AddButton';
import { RecordRowSkeleton } from './RecordRow';
import type { RecordListState } from './useRecordList';

interface RecordListProps<Item> {
  list: RecordListState<Item>;
  renderRow: (item: Item) => ReactElement;
  /** For rows that are not a `RecordRow`. */
  RowSkeleton?: typeof RecordRowSkeleton;
  emptyState: ComponentProps<typeof EmptyState>;
  /** The empty state's next step, and a floating button over the rows. */
  addAction?: AddButtonProps;
}

export function RecordList<Item extends { id: string }>(
  props: RecordListProps<Item>,
) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <ListContent {...props} />
      {props.addAction && props.list.state.status === 'ready' && (
        <AddButton {...props.addAction} />
      )}
    </View>
  );
}

function ListContent<Item extends { id: string }>({
  list: { state, hasRefreshFailed, refresh },
  renderRow,
  emptyState,
  addAction,
  RowSkeleton = RecordRowSkeleton,
}: RecordListProps<Item>) {
  const { t } = useTranslation('curator');
  const pullToRefresh = usePullToRefresh(refresh);
  // Leaves room for the add button.
  const paddingBottom = useSafeAreaInsets().bottom + sizes.row;
  switch (state.status) {
    case 'loading':
      return <RowSkeleton rowCount={6} />;
    case 'error':
      return <ErrorState error={state.error} onRetry={state.retry} />;
    case 'empty':
      return <EmptyState action={addAction} {...emptyState} />;
    case 'ready':
      return (
        <>
          <OutdatedBanner hasRefreshFailed={hasRefreshFailed} />
          <FlashList
            testID="record-list"
            data={state.items}
            keyExtractor={item => item.id}
            // The key keeps a recycled row's open dialog from passing to another record.
            renderItem={({ item }) => (
              <Fragment key={item.id}>{renderRow(item)}</Fragment>
            )}
            contentContainerStyle={{ paddingBottom }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<RefreshControl {...pullToRefresh} />}
            onEndReached={state.loadNextPage}
            ListFooterComponent={
              <ListFooter
                status={state.nextPageStatus}
                skeleton={<RowSkeleton rowCount={1} />}
                endMessage={t('listEnd')}
                onRetry={state.loadNextPage}
              />
            }
          />
        </>
      );
  }
}

const useStyles = createStyles(() => ({
  list: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
  },
}));
