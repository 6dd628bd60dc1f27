import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Schema } from '@/data';
import {
  fetchNotifications,
  fetchUnreadCount,
  markAllNotificationsRead,
  type NotificationPage,
} from '@/data/services/notifications';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';

const LIST_QUERY_KEY = ['notifications', 'list'] as const;
const COUNT_QUERY_KEY = ['notifications', 'unread-count'] as const;

export function useNotifications(): PagedQuery<NotificationPage> {
  return usePagedQuery({
    fetchPage: fetchNotifications,
    queryKey: LIST_QUERY_KEY,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryFn: ({ signal }) => fetchUnreadCount(signal),
    queryKey: COUNT_QUERY_KEY,
  });
  return data?.unreadCount ?? 0;
}

/** Clears the badge. The open list is not refetched, so it keeps showing which items are new. */
export function useMarkAllRead(): UseMutationResult<
  Schema<'UnreadCount'>,
  Error,
  void
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: async (count) => {
      queryClient.setQueryData(COUNT_QUERY_KEY, count);
      await queryClient.invalidateQueries({
        queryKey: LIST_QUERY_KEY,
        refetchType: 'none',
      });
    },
  });
}
