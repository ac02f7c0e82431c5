import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../components/BackButton';
import { ContentColumn } from '../../components/ContentColumn';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListFooter } from '../../components/ListFooter';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { ProductRowSkeleton } from '../../components/ProductRow';
import { RefreshControl } from '../../components/RefreshControl';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePullToRefresh } from '../../libs/hooks/usePullToRefresh';
import type { StackScreenProps } from '../../types/routes';
import { NotificationRow } from './NotificationRow';
import { useNotificationHistory } from './useNotificationHistory';

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>) {
  const { t } = useTranslation('alerts', { keyPrefix: 'notifications' });
  const paddingBottom = useSafeAreaInsets().bottom;
  const { state, newIds, hasRefreshFailed, refetch } = useNotificationHistory();
  const pullToRefresh = usePullToRefresh(refetch);
  const openAlerts = () =>
    navigation.popTo('Tabs', {
      screen: 'Saved',
      params: { segment: 'alerts' },
    });

  return (
    <Screen>
      <ScreenHeader title={t('title')} left={<BackButton />} />
      {state.status === 'ready' && (
        <OutdatedBanner hasRefreshFailed={hasRefreshFailed} />
      )}
      <ContentColumn>
        {state.status === 'loading' && <ProductRowSkeleton rowCount={5} />}
        {state.status === 'error' && (
          <ErrorState error={state.error} onRetry={state.retry} />
        )}
        {state.status === 'empty' && (
          <EmptyState
            icon="bell-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('viewAlerts'), onPress: openAlerts }}
          />
        )}
        {state.status === 'ready' && (
          <FlashList
            data={state.items}
            extraData={newIds}
            keyExtractor={item => item.id}
            renderItem={({ item }) => (
              <NotificationRow
                notification={item}
                isNew={newIds.has(item.id)}
              />
            )}
            // A new notification must scroll into view at the top.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            refreshControl={<RefreshControl {...pullToRefresh} />}
            onEndReached={state.loadNextPage}
            ListFooterComponent={
              <ListFooter
                status={state.nextPageStatus}
                skeleton={<ProductRowSkeleton rowCount={1} />}
                endMessage={t('end')}
                onRetry={state.loadNextPage}
              />
            }
          />
        )}
      </ContentColumn>
    </Screen>
  );
}
