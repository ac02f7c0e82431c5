import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  listNotifications,
  markNotificationsRead,
  type MarkReadRequest,
} from '../../api';
import { REVISED_QUERY_KEY } from '../../services/query.service';
import { useApiClient } from './useDependencies';
import { useUser } from './useSession';

/** The key of one of the user's queries. Each new sync revision refetches it. */
export function useRevisedQueryKey(name: string): unknown[] {
  return [REVISED_QUERY_KEY, name, useUser()?.id];
}

/** Returns 0 for a guest. */
export function useUnreadCount(): number {
  const client = useApiClient();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: useRevisedQueryKey('unreadCount'),
    enabled: useUser() !== null,
    queryFn: async ({ signal }) =>
      (await listNotifications({ client, signal, query: { limit: 1 } })).data
        .unread_count,
  });
  return unreadCount;
}

/** After a failure the notifications stay unread, and the next visit repeats the request. */
export function useMarkRead(): (selection: MarkReadRequest) => void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const unreadCountKey = useRevisedQueryKey('unreadCount');
  return useMutation({
    mutationFn: (body: MarkReadRequest) =>
      markNotificationsRead({ client, body }),
    onSuccess: ({ data }) =>
      queryClient.setQueryData(unreadCountKey, data.unread_count),
  }).mutate;
}

/** For a screen that a notification opened: marks it read and refreshes the cached prices. */
export function useOpenedNotification(
  notificationId: string | undefined,
  refetch: (options: { cancelRefetch: boolean }) => unknown,
): void {
  const markRead = useMarkRead();
  const isSignedIn = useUser() !== null;
  useEffect(() => {
    if (notificationId && isSignedIn) {
      markRead({ ids: [notificationId] });
      refetch({ cancelRefetch: false });
    }
  }, [notificationId, isSignedIn, markRead, refetch]);
}
