import {
  useMutation,
  useQuery,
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

export function useNotifications(): PagedQuery<NotificationPage> {
  return usePagedQuery({
    fetchPage: fetchNotifications,
    queryKey: ['notifications', 'list'],
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryFn: ({ signal }) => fetchUnreadCount(signal),
    queryKey: ['notifications', 'unread-count'],
  });
  return data?.unreadCount ?? 0;
}

export function useMarkAllRead(): UseMutationResult<
  Schema<'UnreadCount'>,
  Error,
  void
> {
  return useMutation({
    meta: { invalidates: ['notifications'] },
    mutationFn: markAllNotificationsRead,
  });
}
