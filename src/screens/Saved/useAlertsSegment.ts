import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { listAlertStatuses } from '../../api';
import { useAlerts } from '../../libs/hooks/useAlerts';
import { useApiClient, useStores } from '../../libs/hooks/useDependencies';
import { useIsOnline, useNow } from '../../libs/hooks/useDevice';
import { useListProducts } from '../../libs/hooks/useLists';
import { useRevisedQueryKey } from '../../libs/hooks/useNotifications';
import { usePullToRefresh } from '../../libs/hooks/usePullToRefresh';
import { useSynchronize, useSyncState } from '../../libs/hooks/useSync';
import { isAlertEnabled } from '../../libs/utils/alerts';

export function useAlertsSegment() {
  const client = useApiClient();
  const { listProducts } = useStores();
  const alerts = useAlerts();
  const products = useListProducts();
  const synchronize = useSynchronize();
  const now = useNow();
  const isOnline = useIsOnline();
  const hasSyncFailed = useSyncState(state => state.hasFailed);
  const statuses = useQuery({
    queryKey: useRevisedQueryKey('alertStatuses'),
    enabled: useIsFocused() && alerts.length > 0,
    staleTime: 0,
    async queryFn({ signal }) {
      const { data } = await listAlertStatuses({ client, signal });
      // The stored summaries are what the rows show after an offline launch.
      await listProducts
        .getState()
        .fetchProducts(data.items.map(status => status.product_id));
      return new Map(data.items.map(status => [status.product_id, status]));
    },
  });
  const enabledAlerts = alerts.filter(alert => isAlertEnabled(alert, now));

  return {
    /** Newest first. */
    rows: [...alerts].reverse().map(alert => ({
      alert,
      product: products.get(alert.product_id),
      status: statuses.data?.get(alert.product_id),
    })),
    /** The screen's `SyncBanner` reports the other two failures. */
    hasRefreshFailed: statuses.isError && isOnline && !hasSyncFailed,
    enabledCount: enabledAlerts.length,
    hasPushAlerts: enabledAlerts.some(alert => alert.channel !== 'email'),
    pullToRefresh: usePullToRefresh(() =>
      Promise.all([synchronize(), statuses.refetch()]),
    ),
  };
}
