import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { listNotifications, type NotificationResponse } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useIsAppActive } from '../../libs/hooks/useDevice';
import {
  useMarkRead,
  useRevisedQueryKey,
} from '../../libs/hooks/useNotifications';
import {
  cursorPaging,
  flattenPages,
  getListState,
  type ListState,
} from '../../libs/utils/listState';

interface NotificationHistory {
  state: ListState<NotificationResponse>;
  /** The notifications that were unread when this visit first showed them. */
  newIds: ReadonlySet<string>;
  hasRefreshFailed: boolean;
  refetch: () => Promise<unknown>;
}

/** Viewing the history marks all of it read. */
export function useNotificationHistory(): NotificationHistory {
  const client = useApiClient();
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const query = useInfiniteQuery({
    ...cursorPaging,
    queryKey: useRevisedQueryKey('notifications'),
    staleTime: 0,
    queryFn: async ({ signal, pageParam: cursor }) =>
      (await listNotifications({ client, signal, query: { cursor } })).data,
  });
  const items = flattenPages(query.data);
  const unreadItems = items.filter(item => item.read_at === null);

  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  if (unreadItems.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadItems.map(({ id }) => id)]));
  }

  const hasUnread = (query.data?.pages[0]?.unread_count ?? 0) > 0;
  const latestSequence = items[0]?.sequence;
  useEffect(() => {
    if (isVisible && hasUnread) {
      markRead({ through_sequence: latestSequence });
    }
  }, [isVisible, hasUnread, latestSequence, markRead]);

  return {
    state: getListState(query, items),
    newIds,
    hasRefreshFailed: query.isRefetchError,
    refetch: query.refetch,
  };
}
